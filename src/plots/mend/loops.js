import { checkBoundary, crossingOf } from '../checks/checkBoundary.js';
import { wrapLongitude } from '../geometry/coordinates.js';
import { finish } from '../steps.js';

// A ring with more is a scribble, and each one costs a check of the whole ring.
export const MAX_CROSSINGS = 200;

function gapToSide(from, to, spot) {
  const x = wrapLongitude(spot[0] - from[0]);
  const y = spot[1] - from[1];
  const dx = wrapLongitude(to[0] - from[0]);
  const dy = to[1] - from[1];
  const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x - along * dx, y - along * dy);
}

/** The two sides of a closed ring that meet at its crossing, each as the index of its first corner. */
export function sidesAt(ring, crossing) {
  const count = ring.length - 1;
  // Where the ring passes twice through one corner, four sides meet.
  let nearest = [];
  for (let side = 0; side < count; side += 1) {
    const gap = gapToSide(ring[side], ring[side + 1], crossing);
    if (nearest.length < 4 || gap < nearest[3].gap) {
      nearest = [...nearest, { side, gap }].sort((a, b) => a.gap - b.gap).slice(0, 4);
    }
  }
  const areApart = (a, b) => b.side - a.side > 1 && b.side - a.side < count - 1;
  return nearest
    .flatMap((a) => nearest.filter((b) => areApart(a, b)).map((b) => [a, b]))
    .sort(([a, b], [c, d]) => a.gap + b.gap - c.gap - d.gap)[0]
    .map(({ side }) => side);
}

/** A crossed ring has no inside, and so no area or centre. */
export const isCrossed = (farm) => Boolean(farm.polygon) && !farm.computedAreaHa;

function* cutIntoLoops(corners) {
  const loops = [];
  const uncut = [corners];
  let splits = 0;
  while (uncut.length > 0) {
    const checked = checkBoundary(uncut.pop());
    const crossing = crossingOf(checked);
    if (checked.centroid) loops.push(checked);
    if (!crossing) continue;
    splits += 1;
    if (splits > MAX_CROSSINGS) return null;
    yield splits / MAX_CROSSINGS;
    const { ring } = checked;
    const [first, second] = sidesAt(ring, crossing);
    uncut.push(
      [crossing, ...ring.slice(first + 1, second + 1)],
      [...ring.slice(0, first + 1), crossing, ...ring.slice(second + 1)],
    );
  }
  return loops.sort((a, b) => b.areaHa - a.areaHa);
}

const found = new WeakMap();

/**
 * Cuts a ring wherever it crosses or touches itself, and remembers the result.
 * @returns {?object[]} what checkBoundary says of each loop that has an area, the largest first; null when
 *   there are too many
 */
export function* findLoops(corners) {
  if (!found.has(corners)) found.set(corners, yield* cutIntoLoops(corners));
  return found.get(corners);
}

/** The same at once. A screen first finds the loops of a farm's crossed ring in steps. */
export const loopsOf = (corners) => finish(findLoops(corners));

export const totalHectares = (loops) => loops.reduce((sum, { areaHa }) => sum + areaHa, 0);
