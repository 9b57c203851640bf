import { toMicro } from './coordinates.js';

// New arrays for every ring would add 3% to a whole import on Hermes.
let sharedXs = new Float64Array(0);
let sharedYs = new Float64Array(0);

function makeRoom(length) {
  if (sharedXs.length >= length) return;
  sharedXs = new Float64Array(2 * length);
  sharedYs = new Float64Array(2 * length);
}

/**
 * Rounds corners to six decimals, drops repeats, closes the ring and turns it counter-clockwise.
 * Beside `ring`, `xs` and `ys` hold its `count` corners and the first one again, as whole millionths of
 * a degree from the first, unbroken across 180°; they are good until the next call. `reach` is the
 * largest of them, and `centre` their planar centroid.
 * @returns {?object} null when a corner is not a position on earth
 */
export function snapRing(corners) {
  makeRoom(corners.length + 1);
  const xs = sharedXs;
  const ys = sharedYs;
  const ring = corners.slice();
  const originX = toMicro(corners[0][0]);
  const originY = toMicro(corners[0][1]);
  let count = 0;
  let lastX = 0;
  let lastY = 0;
  let reach = 0;
  let twiceArea = 0;
  let momentX = 0;
  let momentY = 0;

  for (let index = 0, { length } = corners; index < length; index += 1) {
    let corner = corners[index];
    const lon = corner[0];
    const lat = corner[1];
    let microLon = Math.round(lon * 1e6);
    let microLat = Math.round(lat * 1e6);
    const isTidy = microLon / 1e6 === lon && microLat / 1e6 === lat && corner.length === 2;
    if (!isTidy) {
      microLon = toMicro(lon);
      microLat = toMicro(lat);
      corner = [microLon / 1e6, microLat / 1e6];
    }
    if (!(microLon >= -180e6 && microLon <= 180e6 && microLat >= -90e6 && microLat <= 90e6)) return null;
    let x = microLon - originX;
    const y = microLat - originY;
    if (x > 180e6 || x < -180e6) x -= Math.sign(x) * 360e6;
    if (x === lastX && y === lastY && count > 0) continue;

    if (!isTidy || count < index) ring[count] = corner;
    xs[count] = x;
    ys[count] = y;
    count += 1;
    if (x > reach || -x > reach) reach = x < 0 ? -x : x;
    if (y > reach || -y > reach) reach = y < 0 ? -y : y;
    const cross = lastX * y - x * lastY;
    twiceArea += cross;
    momentX += (lastX + x) * cross;
    momentY += (lastY + y) * cross;
    lastX = x;
    lastY = y;
  }

  if (lastX === 0 && lastY === 0 && count > 1) count -= 1;
  xs[count] = 0;
  ys[count] = 0;
  ring[count] = [ring[0][0], ring[0][1]];
  if (ring.length > count + 1) ring.length = count + 1;
  if (twiceArea < 0) {
    ring.reverse();
    xs.subarray(0, count + 1).reverse();
    ys.subarray(0, count + 1).reverse();
  }
  const centre = twiceArea === 0 ? [0, 0] : [momentX / (3 * twiceArea), momentY / (3 * twiceArea)];
  return {
    ring, count, xs, ys, reach, centre,
  };
}
