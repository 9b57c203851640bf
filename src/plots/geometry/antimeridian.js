import { intersection } from 'polyclip-ts';
import { footprintOf } from './footprint.js';

const WORLD = [[-180, -90], [180, -90], [180, 90], [-180, 90], [-180, -90]];

/** The rings of a boundary's parts on either side of 180°, or null when it lies on one side. */
export function partsAcross180(farm) {
  if (Math.abs(farm.longitude) < 170) return null;
  const { ring } = footprintOf(farm);
  if (ring === farm.polygon) return null;
  return [-360, 0, 360]
    .flatMap((turn) => intersection([ring.map(([lon, lat]) => [lon + turn, lat])], [WORLD]))
    .map(([outer]) => outer);
}
