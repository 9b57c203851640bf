import { intersection } from './clipping.cjs';
import { MICRO, toMicro } from './coordinates.js';
import { footprintOf } from './footprint.js';

// In millionths of a degree, so that a corner on the line stays exactly on it.
const EDGE = 180 * MICRO;
const WORLD = [[-EDGE, -EDGE], [EDGE, -EDGE], [EDGE, EDGE], [-EDGE, EDGE], [-EDGE, -EDGE]];

const isOnEdge = (x) => Math.abs(x) === EDGE;

/** Rounds the cuts north (1) or south (-1), but never two onto one: that would pinch a narrow part shut. */
function withRoundedCuts(parts, way) {
  const cuts = Array.from(new Set(parts.flat().filter(([x]) => isOnEdge(x)).map(([, y]) => y)));
  let last = -Infinity;
  const rounded = new Map(cuts.sort((a, b) => way * (a - b)).map((cut) => {
    last = Math.max(Math.ceil(way * cut), last + 1);
    return [cut, way * last];
  }));
  return parts.map((part) => part.map(([x, y]) => [x / MICRO, (isOnEdge(x) ? rounded.get(y) : y) / MICRO]));
}

/**
 * Two ways to cut a boundary at 180° on six decimals, each a list of rings; null when it lies on one side.
 * Rounding tilts a side, which may then touch a corner, so one way can fail where the other holds.
 */
export function waysToCutAt180(polygon) {
  const { ring } = footprintOf({ polygon });
  if (ring === polygon) return null;
  const parts = [-2 * EDGE, 0, 2 * EDGE]
    .flatMap((turn) => intersection([ring.map(([lon, lat]) => [toMicro(lon) + turn, toMicro(lat)])], [WORLD]))
    .map(([outer]) => outer);
  return [withRoundedCuts(parts, 1), withRoundedCuts(parts, -1)];
}
