import { validationOf } from '../../checks/catalogue.js';
import { DuplicateIndex, duplicateFinding } from '../../checks/duplicates.js';
import { surveyFarms } from '../../checks/survey.js';
import { MedianPlace } from '../../geometry/MedianPlace.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { cellText } from '../table/cells.js';
import { checkRow, sameValues } from './checkRow.js';
import { rowReader } from '../rows/readRow.js';

/** The status of a row that has a known farm's id. `earlier` is the first row with that id. */
function settleKnown(row, known, earlier) {
  if (!earlier) {
    return sameValues(row.farm, known) ? { status: 'duplicate', findings: [duplicateFinding(null)] } : { status: 'update' };
  }
  if (sameValues(row.farm, earlier.farm)) return { status: 'duplicate', findings: [duplicateFinding(earlier.row)] };
  return { status: 'invalid', farm: null, findings: [{ code: 'id-repeated', params: { row: String(earlier.row) } }] };
}

function* checkRows(table, choices, siteFarms) {
  const { columns } = choices;
  const readRow = rowReader(table, choices);
  const farmsById = new Map(columns.id === undefined ? [] : siteFarms.map((farm) => [farm.id, farm]));
  const rowsById = new Map();
  const result = { rows: [], rowsWithoutCommodity: 0, rowsWithoutUnit: 0 };

  yield* eachInSteps(table.rows, (source, index) => {
    const id = farmsById.size > 0 ? cellText(source.cells[columns.id]) : '';
    const known = farmsById.get(id) ?? farmsById.get(id.toLowerCase());
    const read = readRow(source, index + 1, known);
    const { farm, findings } = checkRow(read, known, columns.polygon === undefined);
    const row = {
      row: source.row, status: farm ? 'valid' : 'invalid', name: read.name, findings, validation: null, farm,
    };
    if (farm && known) {
      Object.assign(row, settleKnown(row, known, rowsById.get(known.id)));
      if (!rowsById.has(known.id)) rowsById.set(known.id, row);
    }
    result.rows.push(row);
    if (farm && !known && read.lacksCommodity) result.rowsWithoutCommodity += 1;
    if (!known && read.lacksUnit) result.rowsWithoutUnit += 1;
  });
  return result;
}

function* markDuplicates(rows, siteFarms) {
  const index = new DuplicateIndex();
  yield* eachInSteps(siteFarms, (farm) => index.add(farm, null), 0, 0.5);
  yield* eachInSteps(rows, (row) => {
    const finding = row.status === 'valid' && index.admit(row.farm, row.row);
    if (finding) Object.assign(row, { status: 'duplicate', findings: [finding] });
  }, 0.5, 1);
}

/** Adds the comparisons to the rows that would be stored. */
function* compareRows(rows, otherFarms) {
  const farms = rows.map((row) => row.farm).concat(otherFarms);
  const survey = yield* withinProgress(surveyFarms(farms, { idOf: (farm, index) => index }), 0, 0.9);
  yield* eachInSteps(rows, (entry, index) => {
    const row = entry;
    const compared = survey.comparisonsOf(index);
    if (compared.length > 0) row.findings = row.findings.concat(compared);
    row.validation = validationOf(row.findings);
  }, 0.9, 1);
}

function countRows(rows) {
  const counts = {
    valid: 0, needFixing: 0, warned: 0, invalid: 0, duplicate: 0, update: 0,
  };
  rows.forEach(({ status, validation }) => {
    counts[status] += 1;
    if (status === 'valid' && validation === 'error') counts.needFixing += 1;
    if (status === 'valid' && validation === 'warning') counts.warned += 1;
  });
  return counts;
}

/**
 * What importing a table into a site would do, row by row. Nothing is changed.
 * @param {object} table from openTable
 * @param {object} choices `columns`, and optionally `numberPlots`, `swapAxes`, the `commodity`, `unit` and
 *   `country` of rows without one, the `siteCountry`, and `now` for rows without a date
 * @param {object[]} siteFarms
 */
export function* previewImport(table, choices, siteFarms = []) {
  const matched = Object.entries(choices.columns).filter(([, column]) => Number.isInteger(column));
  const settled = { now: new Date().toISOString(), ...choices, columns: Object.fromEntries(matched) };
  const { rows, ...lacking } = yield* withinProgress(checkRows(table, settled, siteFarms), 0, 0.6);

  const updates = rows.filter((row) => row.status === 'update').map((row) => row.farm);
  const updatedIds = new Set(updates.map((farm) => farm.id));
  const untouched = siteFarms.filter((farm) => !updatedIds.has(farm.id));
  yield* withinProgress(markDuplicates(rows, untouched.concat(updates)), 0.6, 0.7);

  const stored = rows.filter((row) => row.status === 'valid' || row.status === 'update');
  yield* withinProgress(compareRows(stored, untouched), 0.7, 1);
  const centre = new MedianPlace(stored.map((row) => row.farm)).place;
  return {
    counts: countRows(rows), rows, ...lacking, centre,
  };
}
