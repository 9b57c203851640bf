import { validationOf } from '../../checks/catalogue.js';
import { surveyFarms } from '../../checks/survey.js';
import { isMapped } from '../../farm/fields.js';
import { medianPlace } from '../../geometry/medianPlace.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { isEuFile, sampleOf } from '../table/cells.js';
import { checkRow } from './checkRow.js';
import { countRows } from './countRows.js';
import { recogniseExport } from './exportedRows.js';
import { FarmFinder } from './FarmFinder.js';
import { matchRows } from './matchRows.js';
import { settleRepeatedIds } from './repeatedIds.js';
import { settleDoubles, settleDuplicates } from './twins.js';

export const isStored = ({ status }) => status === 'valid' || status === 'update';

/** Adds the comparisons to the rows that would be stored in the site. */
function* compareRows(rows, otherFarms) {
  if (rows.length === 0) return;
  const farms = rows.map((row) => row.farm).concat(otherFarms);
  const survey = yield* withinProgress(surveyFarms(farms, { idOf: (farm, index) => index }), 0, 0.9);
  yield* eachInSteps(rows, (entry, index) => {
    const row = entry;
    const compared = survey.comparisonsOf(index);
    if (compared.length > 0) row.findings = row.findings.concat(compared);
  }, 0.9, 1);
}

/** Gives the rows that would be stored their worst finding. */
const rateRows = (rows) => eachInSteps(rows, (rated) => {
  const row = rated;
  row.validation = validationOf(row.findings);
  row.createsError = row.status === 'update' && row.validation === 'error' && row.before.validation !== 'error';
}, 1, 1);

/** The site's farms that no row speaks of, where the file speaks of any. */
function absentFarms(rows, siteFarms) {
  if (siteFarms.length === 0) return [];
  const named = new Set(rows.map((row) => (row.before ?? row.entry.known)?.id));
  const absent = siteFarms.filter(({ id }) => !named.has(id));
  return absent.length < siteFarms.length ? absent : [];
}

/**
 * What importing a table into a site would do, row by row. Nothing is changed.
 * @param {Table} table from openTable
 * @param {object} chosen the `columns`, the answers to the readers' questions, and optionally:
 *   - for rows without one, a `commodity`, `country`, `size` and `unit`; `defaultUnit` gives way to a known
 *     farm's
 *   - `keepColumns` and `droppedColumns`; `otherSites`, 'update' or 'copy'
 *   - the switches `keepRefused`, `repair`, `rowsAreCorners`, `mergeDoubles`, `pointsReplaceBoundaries`,
 *     `preferFile`, `restoreDeleted` and `keepDuplicates`
 * @param {Farm[]} siteFarms
 * @param {object} [world] the `siteId`, all `sites` of the device, the `otherFarms` that rows may speak of,
 *   whether it `offersMends` that were not chosen, and whether it `compares` the farms
 */
export function* previewImport(table, chosen, siteFarms = [], world = {}) {
  const {
    siteId, sites = [], otherFarms = [], offersMends = false, compares = true,
  } = world;
  const matched = Object.entries(chosen.columns).filter(([, column]) => Number.isInteger(column));
  const ignoresPlotIds = 'plot_id' in chosen.columns && !Number.isInteger(chosen.columns.plot_id);
  const choices = {
    ...chosen, ignoresPlotIds, isEuFile: isEuFile(table), columns: Object.fromEntries(matched),
  };
  const finder = new FarmFinder({ siteId, siteIds: sites.map(({ id }) => id) });
  yield* withinProgress(finder.index(siteFarms, otherFarms), 0, 0.05);
  const countryOfSite = (id) => sites.find((site) => site.id === id)?.country ?? null;
  const context = {
    finder,
    offersMends,
    countryOfSite,
    siteCountry: countryOfSite(siteId),
    ...recogniseExport(table, choices.columns, finder),
  };

  const read = yield* withinProgress(matchRows(table, choices, siteFarms, context), 0.05, 0.3);
  const { entries, skipped, joinable } = yield* withinProgress(
    settleRepeatedIds(read.entries, choices),
    0.3,
    0.32,
  );
  const rows = [];
  yield* eachInSteps(entries, (entry) => {
    const parts = checkRow(entry, choices, context);
    // Spreading is slow on Hermes, and nearly every row is one plot.
    if (parts.length === 1) rows.push(parts[0]);
    else rows.push(...parts);
  }, 0.32, 0.6);

  const untouchedFarms = () => {
    const updated = new Set(rows.filter(({ status }) => status === 'update').map(({ before }) => before.id));
    return siteFarms.filter(({ id }) => !updated.has(id));
  };
  const hasNewFarms = rows.some(({ status }) => status === 'valid');
  const update = (entry) => checkRow(entry, choices, context)[0];
  if (hasNewFarms && !choices.keepDuplicates) {
    yield* withinProgress(settleDuplicates(rows, siteFarms, update), 0.6, 0.65);
  }
  const doubles = (offersMends || choices.mergeDoubles) && hasNewFarms
    ? yield* withinProgress(settleDoubles(rows, untouchedFarms(), choices.mergeDoubles), 0.65, 0.7)
    : 0;

  const stored = rows.filter((row) => isStored(row) && !row.entry.isElsewhere);
  if (compares) yield* withinProgress(compareRows(stored, untouchedFarms()), 0.7, 1);
  yield* rateRows(rows.filter(isStored));
  const { counts, concerns } = yield* countRows(rows);
  const skippedLines = [...table.skipped, ...skipped].sort((one, other) => one.row - other.row);
  const absent = absentFarms(rows, siteFarms);
  return {
    rows,
    counts: { ...counts, skipped: skippedLines.length, absent: absent.length },
    concerns: { ...concerns, rowsAreCorners: joinable, mergeDoubles: doubles },
    skipped: skippedLines,
    absent,
    questions: read.questions,
    ownColumns: read.ownColumns,
    centre: medianPlace(sampleOf(stored.filter((row) => isMapped(row.farm))).map((row) => row.farm)),
  };
}
