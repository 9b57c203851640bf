import { MICRO, roundPosition } from './coordinates.js';
import { ECCENTRICITY_SQUARED, RADIANS, metresPerDegree } from './ellipsoid.js';
import { localPlane } from './localPlane.js';

// About 550 m. Within it a second-order series is as good as the projection, and needs no trigonometry.
const SMALL_REACH = 5000;

function measureSmall({
  ring, count, xs, ys, centre,
}) {
  const origin = ring[0];
  const { east, north } = metresPerDegree(origin[1]);
  const sin = Math.sin(origin[1] * RADIANS);
  const cos = Math.cos(origin[1] * RADIANS);
  const step = RADIANS / MICRO;
  // Meridians converge, parallels bend toward the pole, and degrees of latitude grow longer.
  const converge = (north / east) * sin * step;
  const bend = ((east / north) * sin * step) / 2;
  const grow = (1.5 * ECCENTRICITY_SQUARED * sin * cos * step) / (1 - ECCENTRICITY_SQUARED * sin * sin);

  let twiceArea = 0;
  let lastX = 0;
  let lastY = 0;
  for (let index = 1; index < count; index += 1) {
    const lon = xs[index];
    const lat = ys[index];
    const x = lon - converge * lon * lat;
    const y = lat + grow * lat * lat + bend * lon * lon;
    twiceArea += lastX * y - x * lastY;
    lastX = x;
    lastY = y;
  }
  return {
    areaM2: (Math.abs(twiceArea) * east * north) / (2 * MICRO * MICRO),
    centroid: roundPosition(origin[0] + centre[0] / MICRO, origin[1] + centre[1] / MICRO),
  };
}

// A fan of spherical triangles from the plane's origin, each measured by its excess.
function measureLarge({ ring, centre }) {
  const origin = roundPosition(ring[0][0] + centre[0] / MICRO, ring[0][1] + centre[1] / MICRO);
  const { radius, toXY, toLonLat } = localPlane(origin);
  let excess = 0;
  let momentX = 0;
  let momentY = 0;
  let from = toXY(ring[0]);
  for (let index = 1; index < ring.length; index += 1) {
    const to = toXY(ring[index]);
    const cross = from[0] * to[1] - to[0] * from[1];
    const triangle = 2 * Math.atan2(cross, 4 * radius * radius + from[0] * to[0] + from[1] * to[1]);
    excess += triangle;
    momentX += ((from[0] + to[0]) * triangle) / 3;
    momentY += ((from[1] + to[1]) * triangle) / 3;
    from = to;
  }
  const centroid = excess === 0 ? origin : toLonLat([momentX / excess, momentY / excess]);
  return { areaM2: Math.abs(excess) * radius * radius, centroid: roundPosition(centroid[0], centroid[1]) };
}

/** Area and centroid of a snapped ring on the WGS84 ellipsoid, with geodesics for edges. */
export const measureRing = (snapped) => (
  snapped.reach <= SMALL_REACH ? measureSmall(snapped) : measureLarge(snapped)
);
