import { checkPlot } from '../plots/checks/checkPlot.js';
import { describe } from '../plots/messages.js';
import { tidySite } from './site.js';

// The server checks little more than a record's shape, and other programs may write to it.

const FARM_TEXTS = ['memberId', 'village', 'district', 'country', 'commodity', 'commodityOther'];

export const receivedSite = (site) => ({
  createdAt: site.updatedAt,
  ...site,
  ...tidySite({ ...site, name: site.name?.trim() || site.id.slice(0, 8) }),
  deleted: site.deleted === true,
});

const checked = (farm) => {
  const fields = {
    ...farm,
    ...Object.fromEntries(FARM_TEXTS.map((name) => [name, String(farm[name] ?? '') || null])),
    capturedAt: farm.capturedAt ?? null,
  };
  const result = checkPlot({ ...fields, point: [farm.longitude, farm.latitude] });
  if (result.farm) return result.farm;
  // One that the form would refuse is kept as an error, for the user to mend.
  return {
    computedAreaHa: null,
    declaredSize: 0,
    sizeUnit: 'ha',
    polygon: null,
    ...fields,
    commodity: fields.commodity ?? 'other',
    geometryType: farm.polygon ? 'polygon' : 'point',
    findings: result.findings,
    validation: 'error',
    validationNotes: result.findings.map(describe),
  };
};

export const receivedFarm = (farm) => {
  if (farm.deleted) return farm;
  return {
    createdAt: farm.updatedAt, ...farm, ...(!Array.isArray(farm.findings) && checked(farm)), deleted: false,
  };
};
