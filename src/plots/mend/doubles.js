import { isAccepted } from '../checks/accepted.js';
import { hasFinding } from '../checks/catalogue.js';
import { atSamePlace, clashBetween } from '../checks/comparisons.js';
import { withFieldsOf } from '../checks/revise.js';
import { changedFields, givenCommodity, isMapped } from '../farm/fields.js';
import { plotIdKey, zerolessKey } from '../farm/plotIds.js';
import { BoxTree } from '../geometry/BoxTree.js';
import { positionOf } from '../geometry/coordinates.js';
import { boxAround, distanceM } from '../geometry/distance.js';
import { containsPoint, footprintOf } from '../geometry/footprint.js';
import { Meter } from '../geometry/Meter.js';
import { ACCURACY_GATE_M } from '../limits.js';
import { eachInSteps } from '../steps.js';
import { hectaresOf } from '../units.js';
import { fold, wordsOf } from '../words.js';
import { isCrossed } from './loops.js';

// Two fixes of one spot may lie this far apart.
const CLOSE_M = ACCURACY_GATE_M;
// Where more plots of one name or member meet, nothing says which belong together.
const MAX_NEARBY = 20;
// Two surveys of one plot share more than this of the larger; two neighbours do not.
const SAME_GROUND = 0.6;

const identities = new WeakMap();

/** What tells one member's plot from another, without the differences of spelling. */
function identityOf(farm) {
  if (!identities.has(farm)) {
    identities.set(farm, {
      name: wordsOf(farm.farmerName ?? '').sort().join(' ') || null,
      member: farm.memberId && zerolessKey(farm.memberId),
      plot: farm.plotId && plotIdKey(farm.plotId),
      commodity: givenCommodity(farm) && `${farm.commodity} ${farm.commodityOther ? fold(farm.commodityOther) : ''}`,
    });
  }
  return identities.get(farm);
}

const contradict = (a, b) => ['member', 'plot', 'commodity'].some((key) => a[key] && b[key] && a[key] !== b[key]);

/** The finding whose acceptance says that two farms are different plots. */
export const SAME_PLACE = { code: 'same-place' };

/** A file that gives two points two sizes means two plots, however close they lie. */
const areListedApart = (farm, other) => farm.createdAt === other.createdAt && !farm.polygon && !other.polygon
  && hectaresOf(farm) > 0 && hectaresOf(other) > 0 && hectaresOf(farm) !== hectaresOf(other);

const areToldApart = (a, b) => contradict(a.identity, b.identity) || areListedApart(a.farm, b.farm)
  || isAccepted(a.farm, SAME_PLACE, b.farm) || isAccepted(b.farm, SAME_PLACE, a.farm);

function areSameGround(entry, other) {
  const areas = [entry, other].map(({ farm }) => 1e4 * farm.computedAreaHa);
  const leastM2 = SAME_GROUND * Math.max(...areas);
  return Math.min(...areas) > leastM2 && clashBetween(entry, other, new Meter())?.sharedM2 > leastM2;
}

/**
 * How far a point is from being the other plot, or a boundary from being the other boundary, in metres; null
 * when it is not that plot.
 */
function gapBetween(entry, other) {
  if (entry.box.ring) return areSameGround(entry, other) ? 0 : null;
  if (other.box.ring) {
    return containsPoint(other.box, entry.box) || atSamePlace(entry.farm, other.farm) ? 0 : null;
  }
  const gap = distanceM(positionOf(entry.farm), positionOf(other.farm));
  // Gardens lie closer together than two fixes do.
  const widthM = Math.sqrt(1e4 * Math.min(hectaresOf(entry.farm) || 1, hectaresOf(other.farm) || 1));
  return gap <= Math.min(CLOSE_M, widthM) ? gap : null;
}

/** A farm of a survey, and those that touch it or are close to it. */
export function farmsAround(survey, farm) {
  if (!isMapped(farm)) return [];
  const box = farm.polygon ? footprintOf(farm) : boxAround(positionOf(farm), CLOSE_M);
  return survey.within([box.west, box.south, box.east, box.north]);
}

/** Groups of two or more that share a member ID, or a name. Each entry learns its `trees`. */
function* indexByMember(farms) {
  const groups = new Map();
  const entries = [];
  yield* eachInSteps(farms, (farm, order) => {
    // A repair, and the values that a backup kept, must be settled first.
    if (!isMapped(farm) || isCrossed(farm) || farm.kept) return;
    const identity = identityOf(farm);
    const entry = {
      farm, order, identity, box: null, trees: [], matches: [], isCrowded: false,
    };
    entries.push(entry);
    [identity.member && `#${identity.member}`, identity.name].filter(Boolean).forEach((key) => {
      if (!groups.has(key)) {
        groups.set(key, { tree: null, first: entry });
        return;
      }
      const group = groups.get(key);
      const joining = group.tree ? [entry] : [group.first, entry];
      group.tree ??= new BoxTree();
      joining.forEach((member) => {
        Object.assign(member, { box: member.box ?? footprintOf(member.farm) }).trees.push(group.tree);
        group.tree.add(member);
      });
    });
  }, 0, 0.5);
  return entries;
}

/** Notes on both entries each plot that one could be, and adds them to `pairs`. Points find boundaries. */
function match(entry, pairs) {
  const { ring } = entry.box;
  const box = ring ? entry.box : boxAround(positionOf(entry.farm), CLOSE_M);
  const nearby = new Set();
  const isOneTooMany = (other) => (!ring || other.box.ring) && nearby.add(other).size > MAX_NEARBY;
  const isCrowded = entry.trees.some((tree) => tree.some(box, isOneTooMany));
  Object.assign(entry, { isCrowded });
  if (isCrowded) return;
  nearby.forEach((other) => {
    if (other === entry || entry.matches.includes(other) || areToldApart(entry, other)) return;
    const gap = gapBetween(entry, other);
    if (gap === null) return;
    entry.matches.push(other);
    other.matches.push(entry);
    pairs.push({ both: [entry, other], gap });
  });
}

/** Whether a plot could be either of two that are not each other. */
function isInDoubt({ matches, isCrowded }) {
  if (isCrowded || matches.length > MAX_NEARBY) return true;
  const areTwo = (a, b) => areToldApart(a, b) || (a.box.ring && b.box.ring && !a.matches.includes(b));
  return matches.some((a, index) => matches.slice(0, index).some((b) => areTwo(a, b)));
}

// The first record stays, since lots and files that were sent know the plot by it.
function byAge(a, b) {
  const [since, otherSince] = [a, b].map(({ farm }) => farm.createdAt ?? (farm.id ? 'stored' : 'unstored'));
  if (since !== otherSince) return since < otherSince ? -1 : 1;
  return Boolean(a.box.ring) - Boolean(b.box.ring) || a.order - b.order;
}

/** Whether their plot IDs tell all farms apart, as in a register that is numbered throughout. */
function* haveOwnIds(farms) {
  if (!farms.every(({ plotId }) => plotId)) return false;
  const keys = new Set();
  yield* eachInSteps(farms, ({ plotId }) => keys.add(plotIdKey(plotId)), 0, 0);
  return keys.size === farms.length;
}

/**
 * The plots that are declared twice: a member's point inside that member's boundary or close to that
 * member's other point, or two boundaries of one member on the same ground. A farm is in one pair at most,
 * so a third copy shows once two are merged.
 * @param {Farm[]} farms with or without ids
 * @param {(farm: Farm, other: Farm) => boolean} [isWanted] limits the pairs
 * @returns {Array<{keep: Farm, drop: Farm}>} `keep` is the older record, and either may have the boundary
 */
export function* findDoubles(farms, isWanted = () => true) {
  if (yield* haveOwnIds(farms)) return [];
  const entries = yield* indexByMember(farms);
  const pairs = [];
  yield* eachInSteps(entries, (entry) => entry.box && match(entry, pairs), 0.5, 0.9);

  const paired = new Set();
  const doubles = [];
  yield* eachInSteps(pairs.sort((a, b) => a.gap - b.gap), ({ both }) => {
    if (both.some((entry) => paired.has(entry) || isInDoubt(entry))) return;
    if (!isWanted(both[0].farm, both[1].farm)) return;
    both.forEach((entry) => paired.add(entry));
    const [keep, drop] = both.sort(byAge).map(({ farm }) => farm);
    doubles.push({ keep, drop });
  }, 0.9, 1);
  return doubles;
}

const isWeak = (farm) => farm.lowAccuracy || hasFinding(farm, 'low-precision');

/** Of two boundaries the newer record has the later survey, unless their dates say otherwise. */
function hasBetterPlace(newer, older) {
  if (!older.polygon) return Boolean(newer.polygon) || (isWeak(older) && !isWeak(newer));
  return Boolean(newer.polygon) && !(newer.capturedAt && older.capturedAt > newer.capturedAt);
}

/** 0 for nothing, 1 for a cell that could not be read, 2 for a value. */
function worthOf(field, farm) {
  const value = field.valueOf(farm);
  if (value === null) return 0;
  return value.unreadSize || value.unreadCountry ? 1 : 2;
}

// These say something of one geometry, and go where it goes.
const WITH_THE_PLACE = ['geometry', 'capturedAt', 'accepted'];

/** One farm from two: the last boundary and every filled field. Where both are filled, `keep` decides. */
export function mergeFarms(keep, drop) {
  const takesPlace = hasBetterPlace(drop, keep);
  return withFieldsOf(keep, drop, changedFields(keep, drop).filter((field) => (
    (takesPlace && WITH_THE_PLACE.includes(field.name) && field.valueOf(drop) !== null)
    || worthOf(field, drop) > worthOf(field, keep)
  )));
}

/** The fields that both farms fill differently, so that merging them loses the value of `drop`. */
export const lostFields = (keep, drop) => changedFields(keep, drop).filter((field) => (
  !WITH_THE_PLACE.includes(field.name)
  && worthOf(field, drop) > 0 && worthOf(field, drop) <= worthOf(field, keep)
));
