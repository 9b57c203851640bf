import { inRange, roundCoordinate } from '../geometry/coordinates.js';

// No slip of a digit gives degrees this large.
const LIKELY_METRES = 1000;

const fits = (lon, lat) => inRange(roundCoordinate(lon), roundCoordinate(lat));

/** Why a list of [lon, lat] is not on earth, for a list in which some position is not. */
export function rangeFinding(positions) {
  const [lon, lat] = positions.find((position) => !fits(position[0], position[1]));
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) return { code: 'position-unreadable' };
  const axis = fits(0, lat) ? 'longitude' : 'latitude';
  const value = Number((axis === 'latitude' ? lat : lon).toFixed(6));
  const finding = { code: 'out-of-range', variant: axis, params: { value } };
  if (positions.every((position) => fits(position[1], position[0]))) {
    return { ...finding, variant: 'swap', mend: 'swap' };
  }
  return Math.abs(value) >= LIKELY_METRES ? { ...finding, variant: 'projected' } : finding;
}

/** @returns {{point: number[]}|{finding: object}} the point at six decimals, or why it is refused */
export function checkPoint(position) {
  const point = [roundCoordinate(position[0]), roundCoordinate(position[1])];
  if (!inRange(point[0], point[1])) return { finding: rangeFinding([position]) };
  return point[0] === 0 && point[1] === 0 ? { finding: { code: 'null-island' } } : { point };
}
