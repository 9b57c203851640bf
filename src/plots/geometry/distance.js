import { ECCENTRICITY_SQUARED, EQUATOR_RADIUS_M, RADIANS } from './ellipsoid.js';

const MEAN_DIAMETER_M = 2 * 6371008.8;
// No degree of latitude is shorter.
const SHORTEST_DEGREE_M = 110000;

function inSpace(position) {
  const lon = position[0] * RADIANS;
  const sin = Math.sin(position[1] * RADIANS);
  const normal = EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sin * sin);
  const fromAxis = normal * Math.cos(position[1] * RADIANS);
  return [fromAxis * Math.cos(lon), fromAxis * Math.sin(lon), normal * (1 - ECCENTRICITY_SQUARED) * sin];
}

/** Metres over the ground between two [lon, lat]: the chord, bent to the earth. Within 2 cm at 100 km. */
export function distanceM(from, to) {
  const a = inSpace(from);
  const b = inSpace(to);
  const chord = Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
  return MEAN_DIAMETER_M * Math.asin(Math.min(1, chord / MEAN_DIAMETER_M));
}

/** A box that holds every position within some metres of a [lon, lat]. */
export function boxAround(position, metres) {
  const lon = position[0];
  const lat = position[1];
  const tall = metres / SHORTEST_DEGREE_M;
  const wide = Math.min(180, tall / Math.cos(Math.min(90, Math.abs(lat) + tall) * RADIANS));
  return {
    west: lon - wide, south: lat - tall, east: lon + wide, north: lat + tall,
  };
}
