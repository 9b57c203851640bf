import {
  FIELDS, NO_GEOMETRY, givenCommodity, givenSize, isMapped,
} from '../farm/fields.js';
import { positionOf } from '../geometry/coordinates.js';
import { roundHectares } from '../units.js';
import { RULES_VERSION, hasFinding } from './catalogue.js';
import { checkPlot, keepsAll } from './checkPlot.js';

const FIELD_KEYS = new Set([...FIELDS.flatMap((field) => field.keys), 'ownColumns']);

/** A farm as the inputs of checkPlot that give it again. */
const plotOf = (farm) => ({
  point: isMapped(farm) && !farm.polygon ? positionOf(farm) : null,
  ...farm,
  commodity: givenCommodity(farm),
  declaredSize: givenSize(farm),
  capturedAt: farm.capturedAt ?? null,
});

/** Checks `plot`, and keeps what else the record of `farm` holds: its id, site, times and so on. */
function checkAs(farm, plot, keeps, geometry) {
  const checked = checkPlot(plot, keeps, { geometry });
  if (!checked.farm) return checked;
  Object.keys(farm).forEach((key) => {
    if (checked.farm[key] === undefined && !FIELD_KEYS.has(key)) checked.farm[key] = farm[key];
  });
  return checked;
}

/** What today's rules measured of a boundary in which they found nothing, else null. */
function soundBoundaryOf(farm) {
  const isSound = farm.rules === RULES_VERSION && farm.polygon
    && farm.findings.length === 0 && !farm.accepted;
  return isSound ? {
    ring: farm.polygon, areaHa: farm.computedAreaHa, position: positionOf(farm), findings: [],
  } : null;
}

/**
 * Checks a stored farm again with some of checkPlot's inputs changed. A refusal that it already has does
 * not stop it, so that a plot that is still to be mapped can be given its name.
 * @returns {{farm: ?Farm, findings: Finding[]}}
 */
export function reviseFarm(farm, changes, keeps = ({ code }) => hasFinding(farm, code)) {
  const plot = plotOf(farm);
  // What was observed of one geometry says nothing of the next.
  if (changes.point || changes.polygon) Object.assign(plot, NO_GEOMETRY, { source: farm.source });
  if ('declaredSize' in changes) plot.unreadSize = null;
  if ('country' in changes) plot.unreadCountry = null;
  Object.assign(plot, changes);
  return checkAs(farm, plot, keeps, plot.polygon === farm.polygon && soundBoundaryOf(farm));
}

/**
 * A farm with some fields set, checked again. Nothing is refused: it becomes an error.
 * @param {Farm} farm
 * @param {Array} values `[field, value]` pairs, with values as `field.valueOf` gives them
 * @returns {Farm}
 */
export function withValues(farm, values) {
  const plot = plotOf(farm);
  values.forEach(([field, value]) => Object.assign(plot, field.inputsOf(value, plot)));
  return checkAs(farm, plot, keepsAll).farm;
}

/** A farm with `fields` as they are in `other`. */
export const withFieldsOf = (farm, other, fields) => (
  withValues(farm, fields.map((field) => [field, field.valueOf(other)]))
);

/** Release 0.1.0 kept these facts only as findings, or not at all. */
function withFacts(farm) {
  const had = (code) => (
    Array.isArray(farm.findings) && farm.findings.some((finding) => finding?.code === code)
  );
  return {
    ...farm,
    lowAccuracy: farm.lowAccuracy || had('low-accuracy'),
    commodityMissing: farm.commodity === 'other' && (farm.commodityMissing || had('commodity-missing')),
    sizeIsComputed: farm.sizeIsComputed || (farm.sizeUnit === 'ha'
      && farm.computedAreaHa > 0 && farm.declaredSize === roundHectares(farm.computedAreaHa)),
  };
}

/** A farm of any release, with findings that are today's and not taken on trust. */
export const recheckFarm = (farm) => withValues(farm.rules ? farm : withFacts(farm), []);

export const withCurrentRules = (farm) => (
  farm.rules === RULES_VERSION || farm.deleted ? farm : recheckFarm(farm)
);
