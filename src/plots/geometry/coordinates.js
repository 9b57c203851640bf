export const MICRO = 1e6;

/** Degrees as a whole number of millionths, on which geometry can be exact. */
export function toMicro(degrees) {
  const scaled = degrees * MICRO;
  const rounded = Math.round(scaled);
  const gap = rounded - scaled;
  // On a half the product has been rounded already; toFixed decides on the number itself.
  if (gap > 0.499999 || gap < -0.499999) return Math.round(Number(degrees.toFixed(6)) * MICRO) + 0;
  // Adding 0 turns -0 into 0.
  return rounded + 0;
}

export const roundCoordinate = (degrees) => toMicro(degrees) / MICRO;

/** A longitude, or a difference of two, brought into -180 to 180. */
export function wrapLongitude(degrees) {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

export const roundPosition = (lon, lat) => [roundCoordinate(wrapLongitude(lon)), roundCoordinate(lat)];

/** A farm's point, or the centroid of its boundary, as [lon, lat]. */
export const positionOf = (farm) => [farm.longitude, farm.latitude];

export const swapPosition = (position) => [position[1], position[0]];

/** Either may be null. */
export function sameRing(ring, other) {
  if (ring === other) return true;
  if (!ring || ring.length !== other?.length) return false;
  for (let index = 0; index < ring.length; index += 1) {
    if (ring[index][0] !== other[index][0] || ring[index][1] !== other[index][1]) return false;
  }
  return true;
}

export const inRange = (lon, lat) => lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90;

/** Latitude first, as people read it and as map apps take it. */
export const placeText = (position) => `${position[1].toFixed(6)}, ${position[0].toFixed(6)}`;
