// Exact clipping, which is slow: for one plot at a time.
import { intersection } from 'polyclip-ts';
import { footprintOf, turnBetween } from './footprint.js';

const turned = (ring, turn) => ring.map(([lon, lat]) => [lon + turn, lat]);

const commonRings = (ring, other) => intersection([ring], [other]).map(([outer]) => outer);

export function ringsInCommon(farm, other) {
  const ours = footprintOf(farm);
  const theirs = footprintOf(other);
  return commonRings(ours.ring, turned(theirs.ring, turnBetween(ours, theirs)));
}

const WORLD = [[-180, -90], [180, -90], [180, 90], [-180, 90], [-180, -90]];

/** The parts of a boundary on either side of 180°, or null when it lies on one side. */
export function partsAcross180(farm) {
  if (Math.abs(farm.longitude) < 170) return null;
  const { ring } = footprintOf(farm);
  if (ring === farm.polygon) return null;
  return [-360, 0, 360].flatMap((turn) => commonRings(turned(ring, turn), WORLD));
}
