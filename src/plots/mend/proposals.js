// The repairs that somebody must choose. Each gives a sound ring, or null where it cannot.
import { difference } from 'polyclip-ts';
import { checkBoundary } from '../checks/checkBoundary.js';
import { wrapLongitude } from '../geometry/coordinates.js';
import { footprintOf, turnBetween } from '../geometry/footprint.js';
import {
  MAX_CROSSINGS, crossingOf, loopsOf, sidesAt,
} from './loops.js';
import { withGeometry } from './mends.js';
import { isSound, mainLoop, withoutScraps } from './safeRepairs.js';

/** Turns round the run of corners between each two sides that cross, which always shortens the ring. */
function reordered(corners) {
  // A corner that was passed twice would touch itself in any order.
  let checked = checkBoundary([...new Map(corners.map((corner) => [String(corner), corner])).values()]);
  for (let turns = 0; turns < MAX_CROSSINGS && crossingOf(checked); turns += 1) {
    const { ring } = checked;
    const [first, second] = sidesAt(ring, crossingOf(checked));
    const run = ring.slice(first + 1, second + 1).reverse();
    checked = checkBoundary([...ring.slice(0, first + 1), ...run, ...ring.slice(second + 1)]);
  }
  return isSound(checked) ? checked.ring : null;
}

/** Where the other loops are small there is a safe repair, and nothing to choose. */
function largestLoop(corners) {
  const loops = loopsOf(corners) ?? [];
  return loops.length > 0 && isSound(loops[0]) && !withoutScraps(loops) ? loops[0].ring : null;
}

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

const CANDIDATES = {
  'self-intersection': (farm) => [
    { kind: 'reordered', farm, polygon: reordered(farm.polygon) },
    { kind: 'loop', farm, polygon: largestLoop(farm.polygon) },
  ],
  spike: (farm, { at }) => [{ kind: 'spike', farm, polygon: withoutCorner(farm.polygon, at) }],
  overlap: (farm, _, other) => [
    {
      kind: 'strip', farm, beside: other, polygon: outside(farm, other),
    },
    {
      kind: 'strip', farm: other, beside: farm, polygon: outside(other, farm),
    },
  ],
};

/**
 * The mends that could be chosen for a finding; `other` is the farm that it names. A mend's `beside` is the
 * neighbour that gets a strip.
 * @returns {Mend[]}
 */
export const proposalsFor = (plot, finding, other) => (CANDIDATES[finding.code]?.(plot, finding, other) ?? [])
  .filter(({ polygon }) => polygon)
  .map(({
    kind, farm, beside, polygon,
  }) => ({
    kind,
    beside,
    before: [farm],
    after: [withGeometry(farm, { polygon, repaired: kind })],
    marks: [finding.at],
  }));
