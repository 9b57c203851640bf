import { MICRO, toMicro } from './coordinates.js';

// New arrays for every ring would add 3% to a whole import on Hermes.
let sharedXs = new Float64Array(0);
let sharedYs = new Float64Array(0);

function makeRoom(length) {
  if (sharedXs.length >= length) return;
  sharedXs = new Float64Array(2 * length);
  sharedYs = new Float64Array(2 * length);
}

const isSamePlace = (corner, lon, lat) => corner[1] === lat
  && (corner[0] === lon || (corner[0] === -lon && Math.abs(lon) === 180));

/** Corners as a tidy ring: closed, of pairs at six decimals, without repeats. */
function tidied(corners) {
  const ring = corners.slice();
  let count = 0;
  let last = null;
  for (let index = 0, { length } = corners; index < length; index += 1) {
    const lon = toMicro(corners[index][0]) / MICRO;
    const lat = toMicro(corners[index][1]) / MICRO;
    if (last === null || !isSamePlace(last, lon, lat)) {
      last = [lon, lat];
      ring[count] = last;
      count += 1;
    }
  }
  if (count > 1 && isSamePlace(ring[0], last[0], last[1])) count -= 1;
  ring[count] = ring[0].slice();
  ring.length = count + 1;
  return ring;
}

/** A ring in whole numbers, or null unless it is tidy and on earth. */
function traced(ring) {
  const count = ring.length - 1;
  const first = ring[0];
  if (count === 0 || first.length !== 2 || first[0] !== ring[count][0] || first[1] !== ring[count][1]) {
    return null;
  }
  makeRoom(count + 1);
  const xs = sharedXs;
  const ys = sharedYs;
  const { round } = Math;
  const originX = round(first[0] * 1e6);
  const originY = round(first[1] * 1e6);
  let lastX = 0;
  let lastY = 0;
  let reachSquared = 0;
  let sideSquared = 0;
  let twiceArea = 0;
  let momentX = 0;
  let momentY = 0;

  for (let index = 1; index <= count; index += 1) {
    const corner = ring[index];
    const lon = corner[0];
    const lat = corner[1];
    const microLon = round(lon * 1e6);
    const microLat = round(lat * 1e6);
    if (microLon / 1e6 !== lon || microLat / 1e6 !== lat || corner.length !== 2) return null;
    if (lon < -180 || lon > 180 || lat < -90 || lat > 90) return null;
    let x = microLon - originX;
    const y = microLat - originY;
    if (x > 180e6 || x < -180e6) x -= Math.sign(x) * 360e6;
    const stepSquared = (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY);
    if (stepSquared === 0 && count > 1) return null;
    if (stepSquared > sideSquared) sideSquared = stepSquared;

    xs[index] = x;
    ys[index] = y;
    if (x * x > reachSquared) reachSquared = x * x;
    if (y * y > reachSquared) reachSquared = y * y;
    const cross = lastX * y - x * lastY;
    twiceArea += cross;
    momentX += (lastX + x) * cross;
    momentY += (lastY + y) * cross;
    lastX = x;
    lastY = y;
  }

  const centre = twiceArea === 0 ? [0, 0] : [momentX / (3 * twiceArea), momentY / (3 * twiceArea)];
  const reach = Math.sqrt(reachSquared);
  return {
    ring, count, xs, ys, reach, longestSide: Math.sqrt(sideSquared), centre, isClockwise: twiceArea < 0,
  };
}

/**
 * Rounds corners to six decimals, drops repeats, closes the ring and turns it counter-clockwise. Corners that
 * need none of this are the `ring` themselves.
 * Beside `ring`, `xs` and `ys` hold its `count` corners and the first one again, as whole millionths of
 * a degree from the first, unbroken across 180°; they are good until the next call. `reach` is the
 * largest of them, `longestSide` is in the same unit, and `centre` is their planar centroid.
 * @returns {?object} null when a corner is not a position on earth
 */
export function snapRing(corners) {
  const snapped = traced(corners) ?? traced(tidied(corners));
  if (snapped?.isClockwise) {
    snapped.ring = (snapped.ring === corners ? corners.slice() : snapped.ring).reverse();
    snapped.xs.subarray(1, snapped.count).reverse();
    snapped.ys.subarray(1, snapped.count).reverse();
  }
  return snapped;
}
