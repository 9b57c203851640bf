import { MICRO, toMicro } from './coordinates.js';

const HALF_TURN = 180 * MICRO;

/**
 * Rounds corners to six decimals, drops repeats, closes the ring and turns it counter-clockwise.
 * Beside `ring`, `xs` and `ys` hold the same corners as whole millionths of a degree from the first one,
 * unbroken across 180°. `reach` is the largest of them, and `centre` their planar centroid.
 * @returns {?object} null when a corner is not a position on earth
 */
export function snapRing(corners) {
  const ring = [];
  const xs = [];
  const ys = [];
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
    const corner = corners[index];
    const lon = corner[0];
    const lat = corner[1];
    const microLon = toMicro(lon);
    const microLat = toMicro(lat);
    if (!(microLon >= -180e6 && microLon <= 180e6 && microLat >= -90e6 && microLat <= 90e6)) return null;
    let x = microLon - originX;
    const y = microLat - originY;
    if (x > 180e6 || x < -180e6) x -= Math.sign(x) * 2 * HALF_TURN;
    if (x === lastX && y === lastY && count > 0) continue;

    const isTidy = microLon / 1e6 === lon && microLat / 1e6 === lat && corner.length === 2;
    ring[count] = isTidy ? corner : [microLon / 1e6, microLat / 1e6];
    xs[count] = x;
    ys[count] = y;
    count += 1;
    if (x > reach || -x > reach) reach = Math.abs(x);
    if (y > reach || -y > reach) reach = Math.abs(y);
    const cross = lastX * y - x * lastY;
    twiceArea += cross;
    momentX += (lastX + x) * cross;
    momentY += (lastY + y) * cross;
    lastX = x;
    lastY = y;
  }

  if (lastX === 0 && lastY === 0 && count > 1) ring.pop();
  else {
    xs.push(0);
    ys.push(0);
  }
  ring.push([ring[0][0], ring[0][1]]);
  if (twiceArea < 0) [ring, xs, ys].forEach((list) => list.reverse());
  const centre = twiceArea === 0 ? [0, 0] : [momentX / (3 * twiceArea), momentY / (3 * twiceArea)];
  return {
    ring, xs, ys, reach, centre,
  };
}
