// WGS84.
const FLATTENING = 1 / 298.257223563;
export const EQUATOR_RADIUS_M = 6378137;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
export const RADIANS = Math.PI / 180;

/** The length of a degree of longitude (`east`) and of latitude (`north`) at a latitude. */
export function metresPerDegree(lat) {
  const sin = Math.sin(lat * RADIANS);
  const squash = 1 - ECCENTRICITY_SQUARED * sin * sin;
  const across = (EQUATOR_RADIUS_M * RADIANS) / Math.sqrt(squash);
  return { east: across * Math.cos(lat * RADIANS), north: (across * (1 - ECCENTRICITY_SQUARED)) / squash };
}
