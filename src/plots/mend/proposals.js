// The repairs that somebody must choose. Each gives a sound ring, or null where it cannot.
import { checkBoundary, crossingOf } from '../checks/checkBoundary.js';
import { difference } from '../geometry/clipping.cjs';
import { wrapLongitude } from '../geometry/coordinates.js';
import { footprintOf, turnBetween } from '../geometry/footprint.js';
import { withinProgress } from '../steps.js';
import {
  MAX_CROSSINGS, findLoops, loopsOf, sidesAt,
} from './loops.js';
import { withGeometry } from './mends.js';
import { isSound, mainLoop, withoutScraps } from './safeRepairs.js';

/** Turns round the run of corners between each two sides that cross, which always shortens the ring. */
function* reordered(corners) {
  // A corner that was passed twice would touch itself in any order.
  let checked = checkBoundary([...new Map(corners.map((corner) => [String(corner), corner])).values()]);
  for (let turns = 0; turns < MAX_CROSSINGS && crossingOf(checked); turns += 1) {
    const { ring } = checked;
    const [first, second] = sidesAt(ring, crossingOf(checked));
    const run = ring.slice(first + 1, second + 1).reverse();
    checked = checkBoundary([...ring.slice(0, first + 1), ...run, ...ring.slice(second + 1)]);
    yield turns / MAX_CROSSINGS;
  }
  return isSound(checked) ? checked.ring : null;
}

/** Where the other loops are small there is a safe repair, and nothing to choose. */
const largestLoop = (loops) => (
  loops.length > 0 && isSound(loops[0]) && !withoutScraps(loops) ? loops[0].ring : null
);

const withoutCorner = (corners, [lon, lat]) => (
  mainLoop(corners.filter((corner) => corner[0] !== lon || corner[1] !== lat))?.ring ?? null
);

/** What is left of a farm's boundary outside another's, if that is one piece without a hole. */
function outside(farm, other) {
  const [own, theirs] = [farm, other].map(footprintOf);
  const turn = turnBetween(own, theirs);
  const pieces = difference([own.ring], [theirs.ring.map(([lon, lat]) => [lon + turn, lat])]);
  if (pieces.some((rings) => rings.length > 1)) return null;
  const loops = pieces.map(([ring]) => ring.map(([lon, lat]) => [wrapLongitude(lon), lat]))
    .flatMap((ring) => loopsOf(ring) ?? []);
  return withoutScraps(loops.sort((a, b) => b.areaHa - a.areaHa))?.ring ?? null;
}

const mendTo = (polygon, kind, farm, beside) => polygon && {
  kind, beside, before: [farm], after: [withGeometry(farm, { polygon, repaired: kind })],
};

function* candidatesFor(farm, { code, at }, other) {
  if (code === 'spike') return [mendTo(withoutCorner(farm.polygon, at), 'spike', farm)];
  if (code === 'overlap') {
    const given = mendTo(outside(farm, other), 'strip', farm, other);
    yield 0.5;
    return [given, mendTo(outside(other, farm), 'strip', other, farm)];
  }
  if (code !== 'self-intersection') return [];
  const loops = yield* withinProgress(findLoops(farm.polygon), 0, 0.5);
  const ring = yield* withinProgress(reordered(farm.polygon), 0.5, 1);
  return [mendTo(ring, 'reordered', farm), mendTo(largestLoop(loops ?? []), 'loop', farm)];
}

/**
 * The mends that could be chosen for a finding; `other` is the farm that it names. A mend's `beside` is the
 * neighbour that gets a strip.
 * @returns {Mend[]}
 */
export function* proposalsFor(farm, finding, other) {
  const mends = yield* candidatesFor(farm, finding, other);
  return mends.filter(Boolean).map((mend) => ({ ...mend, marks: [finding.at] }));
}
