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
export const sameRing = (ring, other) => ring === other || (ring?.length === other?.length
  && ring.every((corner, index) => corner[0] === other[index][0] && corner[1] === other[index][1]));

export const inRange = (lon, lat) => lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90;

/** Latitude first, as people read it and as map apps take it. */
export const placeText = (position) => `${position[1].toFixed(6)}, ${position[0].toFixed(6)}`;
