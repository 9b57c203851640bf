// Rows that no ID ties to a farm, but that are the same plot as one.
import { DuplicateIndex, duplicateFinding } from '../../checks/duplicates.js';
import { changedFields } from '../../farm/fields.js';
import { findDoubles, lostFields, mergeFarms } from '../../mend/doubles.js';
import { eachInSteps } from '../../steps.js';

const hasPlotId = ({ plotId }) => Boolean(plotId);

/**
 * Skips duplicates. A row that brings a plot ID to its twin in the site is an update, which `update`
 * checks.
 */
export function* settleDuplicates(rows, siteFarms, update) {
  // Two plot IDs tell any two farms apart.
  if (siteFarms.every(hasPlotId) && rows.every(({ farm }) => !farm || hasPlotId(farm))) return;
  const index = new DuplicateIndex();
  const claimed = new Set(rows.map((row) => row.before).filter(Boolean));
  yield* eachInSteps(siteFarms, (farm) => index.add(farm, null), 0, 0.5);
  yield* eachInSteps(rows, (row) => {
    const twin = row.status === 'valid' && index.admit(row.farm, row.row);
    if (!twin) return;
    if (!row.farm.plotId) {
      const before = twin.row === null ? twin.farm : undefined;
      Object.assign(row, { status: 'duplicate', findings: [duplicateFinding(twin.row)], before });
    } else if (twin.row === null && !claimed.has(twin.farm)) {
      claimed.add(twin.farm);
      Object.assign(row, update({ ...row.entry, known: twin.farm }));
    }
  }, 0.5, 1);
}

/**
 * Counts the new rows that are doubles of another row or of one of `siteFarms`, and merges them if asked.
 * The site's farm then takes the row as an update. A merged row `stays` out of what both have filled.
 */
export function* settleDoubles(rows, siteFarms, merges) {
  const added = rows.filter((row) => row.status === 'valid');
  const farms = siteFarms.concat(added.map((row) => row.farm));
  if (farms.every(hasPlotId)) return 0;
  const rowOf = new Map();
  yield* eachInSteps(added, (row) => rowOf.set(row.farm, row), 0, 0);
  const pairs = yield* findDoubles(farms, (one, other) => rowOf.has(one) || rowOf.has(other));
  if (!merges) return pairs.length;

  yield* eachInSteps(pairs, (pair) => {
    const [keep, drop] = rowOf.has(pair.drop) ? [pair.keep, pair.drop] : [pair.drop, pair.keep];
    const farm = mergeFarms(keep, drop);
    const stays = lostFields(keep, drop).map((field) => ({ field, reason: 'merged', proposed: drop }));
    const dropped = Object.assign(rowOf.get(drop), { stays, before: keep });
    const row = rowOf.get(keep) ?? dropped;
    Object.assign(row, { farm, findings: farm.findings.concat(row.entry.findings) });
    if (row === dropped) {
      row.changes = changedFields(keep, farm);
      row.status = row.changes.length > 0 ? 'update' : 'unchanged';
    } else {
      dropped.status = 'duplicate';
      dropped.findings = [{ code: 'duplicate', variant: 'merged', params: { row: String(row.row) } }];
    }
  }, 1, 1);
  return pairs.length;
}
