import { givenCommodity } from '../../farm/fields.js';
import { eachInSteps } from '../../steps.js';

const COUNTS = [
  'valid', 'needFixing', 'warned', 'repaired', 'invalid', 'duplicate', 'update', 'newErrors', 'unchanged', 'stays',
  'elsewhere', 'deleted',
];
const CONCERNS = [
  'commodity', 'size', 'unit', 'unitOfUpdates', 'keepRefused', 'repair', 'pointsReplaceBoundaries', 'preferFile',
  'otherSites', 'restoreDeleted',
];

/** `counts` of what happens, and of the rows that each choice `concerns`, whichever way it is made. */
export function* countRows(rows) {
  const [counts, concerns] = [COUNTS, CONCERNS].map((names) => (
    Object.fromEntries(names.map((name) => [name, 0]))
  ));
  yield* eachInSteps(rows, (row, index) => {
    const { status, validation, entry: { plot, known } } = row;
    counts[status] += 1;
    if (status === 'valid' && validation === 'error') counts.needFixing += 1;
    if (status === 'valid' && validation === 'warning') counts.warned += 1;
    if (row.createsError) counts.newErrors += 1;
    if (row.repairOf && row.farm?.repaired) counts.repaired += 1;
    if (row.stays?.length > 0) counts.stays += 1;

    if (row.farm && !plot.commodity && !(known && givenCommodity(known))) concerns.commodity += 1;
    if (plot.declaredSize > 0 && !plot.sizeUnit && plot.declaredSize !== known?.declaredSize) {
      concerns[known ? 'unitOfUpdates' : 'unit'] += 1;
    }
    if (plot.point && plot.declaredSize === null && !plot.unreadSize && !known?.declaredSize) {
      concerns.size += 1;
    }
    if (row.couldKeep) concerns.keepRefused += 1;
    if (row.repairOf && row.row !== rows[index - 1]?.row) concerns.repair += 1;
    if (row.overBoundary) concerns.pointsReplaceBoundaries += 1;
    if (row.isContested) concerns.preferFile += 1;
    if (row.entry.isFromOtherSite) concerns.otherSites += 1;
    if (row.entry.isDeleted) concerns.restoreDeleted += 1;
  }, 1, 1);
  return { counts, concerns };
}
