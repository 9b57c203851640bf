import { wrapLongitude } from './coordinates.js';
import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M, RADIANS } from './ellipsoid.js';

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const MAX_ORIGIN_LATITUDE = 89.9;

const flatteningTerm = (sinLat) => ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLat);
const isometricOf = (sinLat) => Math.atanh(sinLat) - flatteningTerm(sinLat);

function latitudeOf(isometric) {
  let sinLat = Math.tanh(isometric);
  // Each round gains two digits.
  for (let round = 0; round < 7; round += 1) sinLat = Math.tanh(isometric + flatteningTerm(sinLat));
  return Math.asin(sinLat) / RADIANS;
}

/**
 * Metres east and north of a [lon, lat]. The ellipsoid is laid on the sphere that fits it best there
 * (Gauss's), where geodesics stay great circles for hundreds of kilometres, and that sphere is
 * projected stereographically.
 */
export function localPlane(origin) {
  const sinLat = Math.sin(Math.max(-MAX_ORIGIN_LATITUDE, Math.min(MAX_ORIGIN_LATITUDE, origin[1])) * RADIANS);
  const squash = 1 - ECCENTRICITY_SQUARED * sinLat ** 2;
  const radius = (EQUATOR_RADIUS_M * Math.sqrt(1 - ECCENTRICITY_SQUARED)) / squash;
  const gain = Math.sqrt(1 + (ECCENTRICITY_SQUARED * (1 - sinLat ** 2) ** 2) / (1 - ECCENTRICITY_SQUARED));
  const sinOrigin = sinLat / gain;
  const cosOrigin = Math.sqrt(1 - sinOrigin ** 2);
  const offset = Math.atanh(sinOrigin) - gain * isometricOf(sinLat);

  function toXY(position) {
    const isometric = gain * isometricOf(Math.sin(position[1] * RADIANS)) + offset;
    const turn = gain * wrapLongitude(position[0] - origin[0]) * RADIANS;
    const sin = Math.tanh(isometric);
    const cos = 1 / Math.cosh(isometric);
    const toward = cos * Math.cos(turn);
    const scale = (2 * radius) / (1 + sin * sinOrigin + toward * cosOrigin);
    return [scale * cos * Math.sin(turn), scale * (sin * cosOrigin - toward * sinOrigin)];
  }

  function toLonLat(xy) {
    const x = xy[0] / radius;
    const y = xy[1] / radius;
    const spread = (x * x + y * y) / 4;
    const sin = ((1 - spread) * sinOrigin + y * cosOrigin) / (1 + spread);
    const turn = Math.atan2(x, (1 - spread) * cosOrigin - y * sinOrigin);
    return [wrapLongitude(origin[0] + turn / gain / RADIANS), latitudeOf((Math.atanh(sin) - offset) / gain)];
  }

  return { radius, toXY, toLonLat };
}
