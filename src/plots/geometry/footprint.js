import { wrapLongitude } from './coordinates.js';

export function ringFootprint(ring) {
  const originX = ring[0][0];
  const originY = ring[0][1];
  let west = originX;
  let east = originX;
  let south = originY;
  let north = originY;
  for (let index = 1, { length } = ring; index < length; index += 1) {
    const corner = ring[index];
    const lon = corner[0];
    const lat = corner[1];
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
  }
  return {
    west, south, east, north, ring, band: null,
  };
}

export const pointFootprint = ({ longitude, latitude }) => ({
  west: longitude, south: latitude, east: longitude, north: latitude, ring: null, band: null,
});

/**
 * The box round a farm, in degrees, and its `ring` (null for a point). A boundary that crosses 180°
 * is kept in one piece, so its longitudes may pass that line. The survey gives some a `band` (band.js).
 */
export function footprintOf(farm) {
  const { polygon } = farm;
  if (!polygon) return pointFootprint(farm);
  const footprint = ringFootprint(polygon);
  if (footprint.east - footprint.west <= 180) return footprint;
  const start = polygon[0][0];
  return ringFootprint(polygon.map(([lon, lat]) => [start + wrapLongitude(lon - start), lat]));
}

/** What to add to the longitudes of `other` to bring it to the same side of 180° as `footprint`. */
export function turnBetween(footprint, other) {
  const gap = (footprint.west + footprint.east - other.west - other.east) / 2;
  return gap > 180 || gap < -180 ? Math.sign(gap) * 360 : 0;
}

/** The longitudes at which a ring's edges pass a parallel, in no order. */
export function passesAt(ring, lat) {
  const passes = [];
  let from = ring[0];
  let wasAbove = from[1] > lat;
  for (let index = 1, { length } = ring; index < length; index += 1) {
    const to = ring[index];
    const isAbove = to[1] > lat;
    if (isAbove !== wasAbove) {
      passes.push(from[0] + ((lat - from[1]) * (to[0] - from[0])) / (to[1] - from[1]));
    }
    from = to;
    wasAbove = isAbove;
  }
  return passes;
}

export function containsPoint(boundary, point) {
  const lon = point.west + turnBetween(boundary, point);
  return passesAt(boundary.ring, point.south).filter((pass) => pass > lon).length % 2 === 1;
}

/** Where two boxes meet, with `turn` added to the longitudes of the second. */
export function commonBox(a, b, turn) {
  const west = Math.max(a.west, b.west + turn);
  const south = Math.max(a.south, b.south);
  return {
    west, south, width: Math.min(a.east, b.east + turn) - west, height: Math.min(a.north, b.north) - south,
  };
}
