// A ring is the signed sum of the strips under its edges, so the area that two rings share is the signed
// sum of what their strips share. That has no special cases: a common border or corner just adds nothing.
import { metresPerDegree } from './ellipsoid.js';
import { commonBox, ringFootprint, turnBetween } from './footprint.js';

// Pairs of strips. Past the first, a better direction is sought; past the second, none is good enough.
const FEW_PAIRS = 100000;
const MAX_PAIRS = 1000000;
const SAMPLED_EDGES = 48;
const FEW_STRIPS = 64;
// A strip takes this much longer to make and sort than a pair of them takes to measure.
const STRIP_WORK = 20;

/** Whether a box lies wholly outside a ring. */
function missesBox(ring, west, south, width, height) {
  const centreX = west + width / 2;
  const centreY = south + height / 2;
  let isInside = false;
  let fromX = ring[0][0] - centreX;
  let fromY = ring[0][1] - centreY;
  for (let index = 1, { length } = ring; index < length; index += 1) {
    const toX = ring[index][0] - centreX;
    const toY = ring[index][1] - centreY;
    const isAboveOrBelow = (2 * fromY > height && 2 * toY > height)
      || (2 * fromY < -height && 2 * toY < -height);
    if (!isAboveOrBelow) {
      const cross = fromX * toY - toX * fromY;
      const isAside = (2 * fromX > width && 2 * toX > width) || (2 * fromX < -width && 2 * toX < -width);
      const reach = width * Math.abs(toY - fromY) + height * Math.abs(toX - fromX);
      if (!isAside && 2 * Math.abs(cross) <= reach) return false;
      if ((fromY > 0) !== (toY > 0) && (cross > 0) === (toY > fromY)) isInside = !isInside;
    }
    fromX = toX;
    fromY = toY;
  }
  return !isInside;
}

/**
 * The edges that run through or over the box that two rings have in common, from its south-west corner. One
 * that runs under it lies under both sides of the other ring, whose strips then cancel.
 */
function stripsOf(ring, west, south, width) {
  const strips = [];
  let count = 0;
  let from = ring[0];
  let fromX = from[0] - west;
  for (let index = 1, { length } = ring; index < length; index += 1) {
    const to = ring[index];
    const toX = to[0] - west;
    if ((fromX > 0 || toX > 0) && (fromX < width || toX < width) && fromX !== toX
      && (from[1] >= south || to[1] >= south)) {
      const fromY = from[1] - south;
      const slope = (to[1] - south - fromY) / (toX - fromX);
      const runsEast = fromX < toX;
      strips[count] = {
        left: runsEast ? fromX : toX,
        right: runsEast ? toX : fromX,
        base: fromY - slope * fromX,
        slope,
        sign: runsEast ? -1 : 1,
      };
      count += 1;
    }
    from = to;
    fromX = toX;
  }
  return strips;
}

/** The signed area under the lower of two edges, for `first` and each strip that starts within it. */
function areaWithLater(first, others, start, meter) {
  let sum = 0;
  let index = start;
  for (; index < others.length && others[index].left < first.right; index += 1) {
    const other = others[index];
    const { left } = other;
    const right = first.right < other.right ? first.right : other.right;
    const gapLeft = first.base - other.base + (first.slope - other.slope) * left;
    const gapRight = first.base - other.base + (first.slope - other.slope) * right;
    let meanExcess = 0;
    if (gapLeft >= 0 && gapRight >= 0) meanExcess = (gapLeft + gapRight) / 2;
    else if (gapLeft > 0) meanExcess = (gapLeft * gapLeft) / (2 * (gapLeft - gapRight));
    else if (gapRight > 0) meanExcess = (gapRight * gapRight) / (2 * (gapRight - gapLeft));
    sum += other.sign * (right - left) * (first.base + (first.slope * (left + right)) / 2 - meanExcess);
  }
  meter.add(index - start);
  return first.sign * sum;
}

/** Sorts in place. For a few strips, insertion is several times quicker than `sort` with its callback. */
function westFirst(unsorted) {
  const strips = unsorted;
  const { length } = strips;
  if (length > FEW_STRIPS) return strips.sort((a, b) => a.left - b.left);
  for (let index = 1; index < length; index += 1) {
    const strip = strips[index];
    let place = index;
    for (; place > 0 && strips[place - 1].left > strip.left; place -= 1) strips[place] = strips[place - 1];
    strips[place] = strip;
  }
  return strips;
}

/** What two footprints share, in square degrees; null when that takes over `maxPairs`. */
function areaOfStrips(a, b, turn, maxPairs, meter) {
  const { west, south, width } = commonBox(a, b, turn);
  const ours = westFirst(stripsOf(a.ring, west, south, width));
  const theirs = westFirst(stripsOf(b.ring, west - turn, south, width));
  meter.add(STRIP_WORK * (ours.length + theirs.length));
  const limit = meter.work + maxPairs;
  let area = 0;
  let our = 0;
  let their = 0;
  while (our < ours.length && their < theirs.length) {
    if (meter.work > limit) return null;
    if (ours[our].left <= theirs[their].left) {
      area += areaWithLater(ours[our], theirs, their, meter);
      our += 1;
    } else {
      area += areaWithLater(theirs[their], ours, our, meter);
      their += 1;
    }
  }
  return Math.abs(area);
}

/** The ends of some edges, spread evenly round a ring. */
const sampleOf = (ring, offset) => Array.from({ length: SAMPLED_EDGES }, (_, sample) => {
  const index = Math.floor(((sample + offset) * (ring.length - 1)) / SAMPLED_EDGES);
  return [ring[index], ring[index + 1]];
});

/** Makes the function that turns a position about the origin, until a direction points north. */
function turnerFor([from, to]) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const [x, y] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  return (corner) => [corner[0] * y - corner[1] * x, corner[0] * x + corner[1] * y];
}

/** About how many pairs of strips two rings have once turned. */
function pairsWhenTurned(ring, other, turned) {
  const spansOf = (edges) => edges.map((edge) => edge.map((end) => turned(end)[0]).sort((a, b) => a - b));
  const theirs = spansOf(sampleOf(other, 0.5));
  const meetings = spansOf(sampleOf(ring, 0))
    .reduce((sum, our) => sum + theirs.filter((their) => their[0] < our[1] && our[0] < their[1]).length, 0);
  return (meetings * ring.length * other.length) / SAMPLED_EDGES ** 2;
}

/** Long teeth, or a side of noisy fixes, give many pairs of strips in one direction and few in another. */
function areaWhenTurned(ring, other, meter) {
  const directions = [[[0, 0], [1, 1]], ...sampleOf(ring, 0).filter((_, sample) => sample % 7 === 0)];
  const [best] = directions.map(turnerFor)
    .map((turned) => ({ turned, pairs: pairsWhenTurned(ring, other, turned) }))
    .sort((a, b) => a.pairs - b.pairs);
  meter.add(FEW_PAIRS);
  if (best.pairs > MAX_PAIRS) return null;
  const [a, b] = [ring, other].map((corners) => ringFootprint(corners.map(best.turned)));
  return areaOfStrips(a, b, 0, MAX_PAIRS, meter);
}

/**
 * The square metres that two boundaries share: 0 when that cannot be more than `leastM2`, and null when they
 * are too jagged to be measured in good time. `meter` counts the work.
 */
export function sharedAreaM2(a, b, leastM2, meter) {
  const turn = turnBetween(a, b);
  const {
    west, south, width, height,
  } = commonBox(a, b, turn);
  const { east, north } = metresPerDegree(south + height / 2);
  if (width <= 0 || height <= 0 || width * height * east * north <= leastM2) return 0;
  meter.add(a.ring.length + b.ring.length);
  const isLarger = (a.east - a.west) * (a.north - a.south) > (b.east - b.west) * (b.north - b.south);
  if (missesBox((isLarger ? a : b).ring, isLarger ? west : west - turn, south, width, height)) return 0;

  const area = areaOfStrips(a, b, turn, FEW_PAIRS, meter)
    ?? areaWhenTurned(a.ring, b.ring.map(([lon, lat]) => [lon + turn, lat]), meter);
  return area && area * east * north;
}
