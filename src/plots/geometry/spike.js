import { MICRO } from './coordinates.js';
import { distanceM } from './distance.js';
import { RADIANS, metresPerDegree } from './ellipsoid.js';

// Of latitude, at a pole.
const LONGEST_DEGREE_M = 111700;

/**
 * The longest corner of a snapped ring that is sharper than `maxAngle` degrees between two sides
 * of `minSideM` or more.
 * @returns {?{at: number[], lengthM: number}}
 */
export function findSpike({
  ring, count, xs, ys, longestSide,
}, maxAngle, minSideM) {
  if ((longestSide / MICRO) * LONGEST_DEGREE_M < minSideM) return null;
  const { east, north } = metresPerDegree(ring[0][1]);
  const scaleX = east / MICRO;
  const scaleY = north / MICRO;
  const minSquare = minSideM * minSideM;
  const cosine = Math.cos(maxAngle * RADIANS);
  const leastTurnBack = cosine * minSquare;
  const isSpike = (inSquare, outSquare, turnBack) => inSquare >= minSquare && outSquare >= minSquare
    && turnBack > cosine * Math.sqrt(inSquare * outSquare);
  let spike = null;
  let inX = -xs[count - 1] * scaleX;
  let inY = -ys[count - 1] * scaleY;
  for (let index = 0; index < count; index += 1) {
    const outX = (xs[index + 1] - xs[index]) * scaleX;
    const outY = (ys[index + 1] - ys[index]) * scaleY;
    const turnBack = -(inX * outX + inY * outY);
    if (turnBack > leastTurnBack && isSpike(inX * inX + inY * inY, outX * outX + outY * outY, turnBack)) {
      const at = ring[index];
      const lengthM = Math.min(distanceM(at, ring[index + 1]), distanceM(at, ring[(index || count) - 1]));
      if (!spike || lengthM > spike.lengthM) spike = { at, lengthM };
    }
    inX = outX;
    inY = outY;
  }
  return spike;
}
