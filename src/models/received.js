import { recheckFarm } from '../plots/checks/revise.js';
import { TEXT_FIELDS } from '../plots/farm/fields.js';
import { tidySite } from './site.js';

// The server checks little more than a record's shape, and other programs may write to it.

const FARM_TEXTS = [...TEXT_FIELDS.map(({ name }) => name), 'country', 'commodity', 'commodityOther'];

export const receivedSite = (site) => ({
  createdAt: site.updatedAt,
  ...site,
  ...tidySite({ ...site, name: site.name?.trim() || site.id.slice(0, 8) }),
  deleted: site.deleted === true,
});

/** Findings are never taken on trust. A farm that the form would refuse is kept as an error, to be mended. */
export const receivedFarm = (farm) => (farm.deleted ? farm : recheckFarm({
  createdAt: farm.updatedAt,
  ...farm,
  ...Object.fromEntries(FARM_TEXTS.map((name) => [name, String(farm[name] ?? '') || null])),
  deleted: false,
}));
