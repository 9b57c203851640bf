import { UNITS, roundHectares, toHectares } from '../units.js';
import { excerpt } from '../words.js';
import { checkArea } from './checkBoundary.js';

// Article 2(28) of the regulation. It exempts cattle.
const MAX_POINT_HA = 4;
const MAX_MISMATCH = 0.2;

function sizeRefusal(size, unit) {
  if (!(Number.isFinite(size) && size > 0)) return { code: 'size-invalid' };
  return UNITS.includes(unit) ? null : { code: 'unit-unknown', params: { text: excerpt(String(unit)) } };
}

export function checkPointSize(size, unit, commodity) {
  const refusal = size === null ? { code: 'size-missing' } : sizeRefusal(size, unit);
  if (refusal) return [refusal];
  const hectares = toHectares(size, unit);
  if (hectares > MAX_POINT_HA && commodity !== 'cattle') return [{ code: 'polygon-required' }];
  return checkArea(hectares);
}

/** `areaHa` is null when the boundary is refused. */
export function checkBoundarySize(size, unit, areaHa) {
  if (size === null) return [];
  const refusal = sizeRefusal(size, unit);
  if (refusal) return [refusal];
  const declared = toHectares(size, unit);
  const mismatch = Math.abs(areaHa - declared) / declared;
  if (areaHa === null || mismatch <= MAX_MISMATCH) return [];
  const params = {
    computed: roundHectares(areaHa), declared: roundHectares(declared), percent: Math.ceil(mismatch * 100),
  };
  return [{ code: 'size-mismatch', params }];
}
