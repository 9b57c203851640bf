// A ring is the signed sum of the strips under its edges, so the area that two rings share is the signed
// sum of what their strips share. That has no special cases: a common border or corner just adds nothing.
import { roundPosition } from './coordinates.js';
import { metresPerDegree } from './ellipsoid.js';
import { passesAt, turnBetween } from './footprint.js';

const SCAN_LINES = 64;

function commonBox(a, b, turn) {
  const west = Math.max(a.west, b.west + turn);
  const south = Math.max(a.south, b.south);
  return {
    west, south, width: Math.min(a.east, b.east + turn) - west, height: Math.min(a.north, b.north) - south,
  };
}

/** Whether a box lies wholly outside a ring. A stray corner makes a ring's box cover plots far from it. */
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

/** The edges that run over or under a box, from its south-west corner and sorted from the west. */
function stripsOf(ring, west, south, width) {
  const strips = [];
  let fromX = ring[0][0] - west;
  for (let index = 1, { length } = ring; index < length; index += 1) {
    const toX = ring[index][0] - west;
    if ((fromX > 0 || toX > 0) && (fromX < width || toX < width) && fromX !== toX) {
      const fromY = ring[index - 1][1] - south;
      const slope = (ring[index][1] - south - fromY) / (toX - fromX);
      const base = fromY - slope * fromX;
      strips.push(fromX < toX
        ? {
          left: fromX, right: toX, base, slope, sign: -1,
        }
        : {
          left: toX, right: fromX, base, slope, sign: 1,
        });
    }
    fromX = toX;
  }
  return strips.sort((a, b) => a.left - b.left);
}

/** The signed area under the lower of two edges, for `first` and each strip that starts within it. */
function areaWithLater(first, others, start) {
  let sum = 0;
  for (let index = start; index < others.length && others[index].left < first.right; index += 1) {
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
  return first.sign * sum;
}

/** The square metres that two boundaries share, or 0 when that cannot be more than `leastM2`. */
export function sharedAreaM2(a, b, leastM2) {
  const turn = turnBetween(a, b);
  const {
    west, south, width, height,
  } = commonBox(a, b, turn);
  const { east, north } = metresPerDegree(south + height / 2);
  if (width <= 0 || height <= 0 || width * height * east * north <= leastM2) return 0;
  const isLarger = (a.east - a.west) * (a.north - a.south) > (b.east - b.west) * (b.north - b.south);
  if (missesBox((isLarger ? a : b).ring, isLarger ? west : west - turn, south, width, height)) return 0;

  const ours = stripsOf(a.ring, west, south, width);
  const theirs = stripsOf(b.ring, west - turn, south, width);
  let area = 0;
  let our = 0;
  let their = 0;
  while (our < ours.length && their < theirs.length) {
    if (ours[our].left <= theirs[their].left) {
      area += areaWithLater(ours[our], theirs, their);
      our += 1;
    } else {
      area += areaWithLater(theirs[their], ours, our);
      their += 1;
    }
  }
  return Math.abs(area) * east * north;
}

function widestSharedSpan(a, b, turn, lat) {
  const passes = [
    ...passesAt(a.ring, lat).map((lon) => ({ lon, ring: 0 })),
    ...passesAt(b.ring, lat).map((lon) => ({ lon: lon + turn, ring: 1 })),
  ].sort((first, second) => first.lon - second.lon);
  const inside = [false, false];
  let widest = { width: 0 };
  passes.forEach(({ lon, ring }, index) => {
    const width = inside[0] && inside[1] ? lon - passes[index - 1].lon : 0;
    if (width > widest.width) widest = { width, middle: lon - width / 2 };
    inside[ring] = !inside[ring];
  });
  return widest;
}

/** A [lon, lat] inside both of two overlapping boundaries, sought on ever closer parallels. */
export function sharedSpot(a, b) {
  const turn = turnBetween(a, b);
  const {
    west, south, width, height,
  } = commonBox(a, b, turn);
  for (let parts = 2; parts <= SCAN_LINES; parts *= 2) {
    for (let line = 1; line < parts; line += 2) {
      const lat = south + (height * line) / parts;
      const span = widestSharedSpan(a, b, turn, lat);
      if (span.width > 2e-6) return roundPosition(span.middle, lat);
    }
  }
  return roundPosition(west + width / 2, south + height / 2);
}
