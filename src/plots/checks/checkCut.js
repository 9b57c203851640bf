import { waysToCutAt180 } from '../geometry/antimeridian.js';
import { checkBoundary } from './checkBoundary.js';

/**
 * Left in one piece, a boundary across 180° would be read as a band round the earth. Gives its sound parts as
 * rings, none when it cannot be cut whole, and null when it lies on one side.
 */
export function partsAt180(polygon) {
  const ways = waysToCutAt180(polygon)?.map((rings) => rings.map(checkBoundary));
  if (!ways) return null;
  return ways.find((parts) => parts.every((part) => part.centroid))?.map((part) => part.ring) ?? [];
}

/** The findings of a sound boundary that the EU file cannot hold. */
export const checkCut = (polygon) => (partsAt180(polygon)?.length === 0 ? [{ code: 'not-cut-at-180' }] : []);
