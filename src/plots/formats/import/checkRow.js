import { isRefusal } from '../../checks/catalogue.js';
import { checkPlot } from '../../checks/checkPlot.js';
import { reviseFarm } from '../../checks/revise.js';
import { sameRing } from '../../geometry/coordinates.js';

const COMPARED_FIELDS = [
  'farmerName', 'memberId', 'village', 'district', 'country', 'commodity', 'commodityOther', 'declaredSize',
  'sizeUnit', 'latitude', 'longitude', 'capturedAt', 'validation',
];

export const sameValues = (farm, other) => sameRing(farm.polygon, other.polygon)
  && COMPARED_FIELDS.every((field) => (farm[field] ?? null) === (other[field] ?? null));

/** How a farm was captured stays true for as long as its geometry stays. */
function checkUpdate(known, plot, keepsBoundary) {
  const {
    accuracyM, lowAccuracy, source, point, polygon, ...values
  } = plot;
  if (keepsBoundary && known.polygon && !polygon) return reviseFarm(known, values);
  const moved = reviseFarm(known, { ...plot, accuracyM: null, lowAccuracy: false });
  const isUnmoved = moved.farm && sameRing(moved.farm.polygon, known.polygon)
    && moved.farm.latitude === known.latitude && moved.farm.longitude === known.longitude;
  return isUnmoved ? reviseFarm(known, values) : moved;
}

// A cell that could not be read has said so, and is not missing as well.
const SAID_BY_READER = ['position-missing', 'size-missing'];

/**
 * Checks what was read from a row, as a new farm or as an update of the `known` one. `keepsBoundary`
 * is true when the file has no column for boundaries.
 * @returns {{farm: ?object, findings: object[]}}
 */
export function checkRow({ plot, findings: read }, known, keepsBoundary) {
  if (!plot) return { farm: null, findings: read };
  const checked = known ? checkUpdate(known, plot, keepsBoundary) : checkPlot(plot);
  if (read.length === 0) return checked;
  const refusals = read.filter(isRefusal);
  if (refusals.length === 0) return { farm: checked.farm, findings: [...checked.findings, ...read] };
  const others = checked.findings.filter(isRefusal).filter(({ code }) => !SAID_BY_READER.includes(code));
  return { farm: null, findings: [...refusals, ...others] };
}
