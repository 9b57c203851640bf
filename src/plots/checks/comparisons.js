// What two farms can have against each other: a clash, which is `{ code, variant, sharedM2, share }`.
import { givenCommodity } from '../farm/fields.js';
import { passEachOther } from '../geometry/band.js';
import { positionOf } from '../geometry/coordinates.js';
import { boxAround, distanceM } from '../geometry/distance.js';
import { containsPoint, turnBetween } from '../geometry/footprint.js';
import { sharedAreaM2 } from '../geometry/sharedArea.js';
import { estimateSharedM2, sharedSpot } from '../geometry/sharedSpans.js';
import { roundHectares } from '../units.js';
import { fold } from '../words.js';

const OVERLAP_SHARE = 0.01;
const OVERLAP_M2 = 10;
const SAME_PLACE_M = 1;
// An estimate must be this many times the least overlap to be believed.
const ESTIMATE_MARGIN = 3;
// What any two plots take to compare, and their owners and acceptances, as Meter counts it.
const PAIR_WORK = 30;
const CLASH_WORK = 300;

const SAME_POINT = { code: 'same-place', variant: 'point' };
const INSIDE = { code: 'same-place', variant: 'inside' };
const TOO_JAGGED = { code: 'not-compared', variant: 'jagged' };

export const atSamePlace = (farm, other) => distanceM(positionOf(farm), positionOf(other)) <= SAME_PLACE_M;

/** A box that holds every position at the same place as a farm's own. */
export const samePlaceBox = (farm) => boxAround(positionOf(farm), SAME_PLACE_M);

const cropOf = (farm) => (farm.commodityOther ? fold(farm.commodityOther) : farm.commodity);

// `fold` leaves nothing of some scripts and signs.
const sameWords = (text, other) => text === other || (fold(text) !== '' && fold(text) === fold(other));

/** Whether two farms are one member's, with a commodity each. They may share their ground. */
export function areTwoCrops(farm, other) {
  if (!givenCommodity(farm) || !givenCommodity(other) || cropOf(farm) === cropOf(other)) return false;
  if (farm.memberId && other.memberId) return farm.memberId.toLowerCase() === other.memberId.toLowerCase();
  return sameWords(farm.farmerName ?? '', other.farmerName ?? '');
}

/** Not a point, a crossed ring or a speck. */
export const canOverlap = (entry) => entry.farm.computedAreaHa * 1e4 > OVERLAP_M2;

function overlapOf(entry, other, meter) {
  const smallerM2 = Math.min(entry.farm.computedAreaHa, other.farm.computedAreaHa) * 1e4;
  const leastM2 = Math.max(OVERLAP_M2, OVERLAP_SHARE * smallerM2);
  const measuredM2 = sharedAreaM2(entry.box, other.box, leastM2, meter);
  const sharedM2 = Math.min(smallerM2, measuredM2 ?? estimateSharedM2(entry.box, other.box, meter));
  const share = sharedM2 / smallerM2;
  if (measuredM2 !== null) return sharedM2 > leastM2 ? { code: 'overlap', sharedM2, share } : null;
  return sharedM2 <= ESTIMATE_MARGIN * leastM2 ? TOO_JAGGED : {
    code: 'overlap', variant: 'about', sharedM2, share,
  };
}

function groundClash(entry, other, meter) {
  const { box } = entry;
  if (turnBetween(box, other.box) === 0 && passEachOther(box, other.box)) return null;
  meter.add(PAIR_WORK);
  if (!other.box.ring) return atSamePlace(entry.farm, other.farm) ? SAME_POINT : null;
  if (box.ring) return canOverlap(other) ? overlapOf(entry, other, meter) : null;
  meter.add(other.box.ring.length);
  return containsPoint(other.box, box) ? INSIDE : null;
}

/**
 * What a point has against any entry, or a boundary against a boundary; else null. `meter` counts the work.
 */
export function clashBetween(entry, other, meter) {
  const clash = groundClash(entry, other, meter);
  if (!clash) return null;
  meter.add(CLASH_WORK);
  return areTwoCrops(entry.farm, other.farm) ? null : clash;
}

/** The finding for a clash. `other` is null when it is with nobody in particular. */
export function clashFinding(entry, { other, clash }) {
  const { sharedM2, share, ...finding } = clash;
  if (!other) return finding;
  const { id: otherId, farmerName: name } = other.farm;
  if (clash.code !== 'overlap') {
    return Object.assign(finding, { params: { name }, at: positionOf(entry.farm), otherId });
  }
  const params = { name, percent: Math.round(share * 100), area: roundHectares(sharedM2 / 1e4) };
  return Object.assign(finding, { params, at: sharedSpot(entry.box, other.box), otherId });
}
