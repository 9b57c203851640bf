import { withFieldsOf, withValues } from '../checks/revise.js';
import { fieldNamed, fieldsOf } from '../farm/fields.js';
import { plotIdKey } from '../farm/plotIds.js';
import { AXIS_MENDS } from '../geometry/axisMends.js';
import { eachInSteps, withinProgress } from '../steps.js';
import { lostFields, mergeFarms } from './doubles.js';
import { findLoops, isCrossed } from './loops.js';
import { piecesOf } from './pieces.js';
import { safeRepairs } from './safeRepairs.js';

/**
 * @typedef {object} Mend A change to stored farms that can be shown before it is made.
 * @property {string} kind what the `repaired` finding calls it, or 'merge'
 * @property {Farm[]} before the farms that it takes
 * @property {Farm[]} after what they become, in the same order; any beyond those are new, any short are
 *   deleted
 * @property {Array<number[]>} [marks] the [lon, lat] to look at
 * @property {Array<{field: Field, kept: Farm, lost: Farm}>} [losses] the values that a merge cannot keep
 */

/** A mend as edits (models/edits.js). */
export const editsOf = ({ before, after }) => (before.length > after.length ? before : after)
  .map((_, index) => ({ before: before[index] ?? null, after: after[index] ?? null }));

const [GEOMETRY, SIZE, PLOT_ID] = ['geometry', 'size', 'plotId'].map(fieldNamed);

/** A farm with other corners, and all that is known of how it was captured. */
export const withGeometry = (farm, changes) => (
  withValues(farm, [[GEOMETRY, { ...GEOMETRY.valueOf(farm), ...changes }]])
);

/** A farm whose every position is put right by one of AXIS_MENDS. */
export function withAxesMended(farm, name) {
  const move = AXIS_MENDS[name];
  const [{ point, rings }] = piecesOf(farm);
  return withGeometry(farm, {
    point: point && move(point),
    polygon: rings?.[0].map(move),
    unreadShape: null,
    unwalkedSides: farm.unwalkedSides?.map((side) => side.map(move)),
  });
}

const repairs = new WeakMap();

function safeRepairsOf(farm) {
  if (!farm.unreadShape && !isCrossed(farm)) return null;
  if (!repairs.has(farm)) {
    repairs.set(farm, safeRepairs({ ...GEOMETRY.valueOf(farm), ...SIZE.valueOf(farm), plotId: farm.plotId }));
  }
  return repairs.get(farm);
}

export const hasSafeRepair = (farm) => safeRepairsOf(farm) !== null;

/** The mend of a farm that has a safe repair. `isTaken(plotId)` keeps the IDs of its parts unique. */
export function safeRepairOf(farm, isTaken) {
  const parts = safeRepairsOf(farm);
  const freeId = (plotId) => (parts.length > 1 && plotId && isTaken(plotId) ? freeId(`${plotId}+`) : plotId);
  const after = parts.map(({
    plotId, declaredSize, sizeUnit, unreadSize, ...geometry
  }, index) => {
    const part = withValues(farm, [
      [GEOMETRY, geometry], [SIZE, { declaredSize, sizeUnit, unreadSize }], [PLOT_ID, freeId(plotId)],
    ]);
    return index === 0 ? part : withFieldsOf({}, part, fieldsOf(part));
  });
  const marks = farm.findings.map(({ at }) => at).filter(Boolean);
  return {
    kind: parts[0].repaired, before: [farm], after, marks,
  };
}

/** Makes the `isTaken` of a site, which reads its farms only when it is first asked. */
export function takenPlotIds(survey) {
  let taken = null;
  return (plotId) => {
    taken ??= new Set(survey.farms().map((farm) => farm.plotId && plotIdKey(farm.plotId)));
    return taken.has(plotIdKey(plotId));
  };
}

/** The mend of a double. Where both fill a field the older record's value stays, unless it `prefersNewer`. */
export function mergeOf({ keep, drop }, prefersNewer = false) {
  const fields = lostFields(keep, drop);
  const merged = mergeFarms(keep, drop);
  const [kept, lost] = prefersNewer ? [drop, keep] : [keep, drop];
  return {
    kind: 'merge',
    before: [keep, drop],
    after: [prefersNewer ? withFieldsOf(merged, drop, fields) : merged],
    losses: fields.map((field) => ({ field, kept, lost })),
  };
}

/** The farms that have a safe repair. */
export function* findRepairable(farms) {
  for (const { polygon } of farms.filter(isCrossed)) {
    yield* withinProgress(findLoops(polygon), 0, 0);
  }
  const repairable = [];
  yield* eachInSteps(farms, (farm) => hasSafeRepair(farm) && repairable.push(farm));
  return repairable;
}
