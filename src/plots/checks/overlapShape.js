import { intersection } from 'polyclip-ts';
import { footprintOf, turnBetween } from '../geometry/footprint.js';

/** The rings to draw where two boundaries overlap. For one pair at a time: it is exact, and slow. */
export function sharedRings(farm, other) {
  if (!farm.polygon || !other.polygon) return [];
  const ours = footprintOf(farm);
  const theirs = footprintOf(other);
  const turn = turnBetween(ours, theirs);
  const beside = theirs.ring.map(([lon, lat]) => [lon + turn, lat]);
  return intersection([ours.ring], [beside]).map(([outer]) => outer);
}
