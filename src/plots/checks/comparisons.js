import { inRange, positionOf } from '../geometry/coordinates.js';
import { distanceM } from '../geometry/distance.js';
import { RADIANS } from '../geometry/ellipsoid.js';
import { containsPoint } from '../geometry/footprint.js';
import { sharedAreaM2, sharedSpot } from '../geometry/sharedArea.js';
import { roundHectares } from '../units.js';

const OVERLAP_SHARE = 0.01;
const OVERLAP_M2 = 10;
const SAME_PLACE_M = 1;
const FAR_M = 100000;
const FAR_LEAST_PLOTS = 5;
// No degree of latitude is shorter, and no two degrees taken at right angles span more.
const SHORTEST_DEGREE_M = 110000;
const LONGEST_DIAGONAL_M = 158000;

export const atSamePlace = (farm, other) => distanceM(positionOf(farm), positionOf(other)) <= SAME_PLACE_M;

/** A box that holds every position at the same place as a farm's own. */
export function samePlaceBox({ longitude, latitude }) {
  const tall = SAME_PLACE_M / SHORTEST_DEGREE_M;
  const wide = Math.min(1, tall / Math.cos(latitude * RADIANS));
  return {
    west: longitude - wide, south: latitude - tall, east: longitude + wide, north: latitude + tall,
  };
}

export const canOverlap = (entry) => entry.farm.computedAreaHa * 1e4 > OVERLAP_M2;

/** How two boundaries overlap, or null when they share too little for it to count. */
export function overlapOf(entry, other) {
  const smallerM2 = Math.min(entry.farm.computedAreaHa, other.farm.computedAreaHa) * 1e4;
  const leastM2 = Math.max(OVERLAP_M2, OVERLAP_SHARE * smallerM2);
  const sharedM2 = Math.min(smallerM2, sharedAreaM2(entry.box, other.box, leastM2));
  return sharedM2 > leastM2 ? { sharedM2, share: sharedM2 / smallerM2 } : null;
}

export const liesAt = (point, other) => (
  other.box.ring ? containsPoint(other.box, point.box) : atSamePlace(point.farm, other.farm)
);

/** The finding for one of an entry's clashes. */
export function clashFinding(entry, { other, overlap }) {
  const { id: otherId, farmerName: name } = other.farm;
  if (!overlap) {
    const variant = other.box.ring ? 'inside' : 'point';
    return {
      code: 'same-place', variant, params: { name }, at: positionOf(entry.farm), otherId,
    };
  }
  const percent = Math.round(overlap.share * 100);
  const params = { name, percent, area: roundHectares(overlap.sharedM2 / 1e4) };
  return {
    code: 'overlap', params, at: sharedSpot(entry.box, other.box), otherId,
  };
}

/** The finding for a farm that lies far from the median of its site, else null. */
export function farFinding({ longitude, latitude }, { place, count }) {
  if (count < FAR_LEAST_PLOTS) return null;
  const surelyNear = FAR_M / LONGEST_DIAGONAL_M;
  if (Math.abs(longitude - place[0]) < surelyNear && Math.abs(latitude - place[1]) < surelyNear) return null;
  const distance = distanceM([longitude, latitude], place);
  if (distance <= FAR_M) return null;
  const finding = { code: 'far-from-site', params: { distance: Math.round(distance / 1000) } };
  const swapMends = inRange(latitude, longitude) && distanceM([latitude, longitude], place) <= FAR_M;
  return swapMends ? { ...finding, variant: 'swap', swapMends } : finding;
}
