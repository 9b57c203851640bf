import { cellText, valueText } from './cells.js';
import { GEOMETRY_COLUMN } from './geoJsonTable.js';
import { IMPORT_FIELDS, readHeader } from './readHeader.js';
import { readShape } from '../values/readShape.js';

export { IMPORT_FIELDS };

// Not worth a question: of several, the first is taken.
const INCIDENTAL_FIELDS = ['captured_at', 'accuracy'];
const ROWS_SAMPLED = 200;

const isFilled = (table, column) => table.rows.some((row) => cellText(row.cells[column]) !== '');

const isCopy = (table, column, other) => table.rows.every(({ cells }) => (
  cellText(cells[column]) === cellText(cells[other])
));

/** "location" may hold the names of places, and "has_polygon" yes or no. */
function isFalseFriend(table, { field, column }) {
  if ((field !== 'point' && field !== 'polygon') || table.headers[column] === field) return false;
  const anyText = (test) => table.rows.some((row) => test(valueText(row.cells[column])));
  return anyText(Boolean) && !anyText((text) => /\d[\s.,°]+-?\d/.test(text));
}

/** The columns that name a field most surely, less the empty ones and the copies. */
function bestColumns(table, matches) {
  const filled = matches.length > 1 ? matches.filter(({ column }) => isFilled(table, column)) : matches;
  const rivals = filled.length > 0 ? filled : matches.slice(0, 1);
  const rank = Math.min(...rivals.map((match) => match.rank));
  const [first, ...others] = rivals.filter((match) => match.rank === rank).map((match) => match.column);
  return [first, ...others.filter((column) => !isCopy(table, column, first))];
}

/** A form names its boundary question as it likes, but nothing else looks like a boundary. */
function columnsOfBoundaries(table, taken) {
  const sample = table.rows.slice(0, ROWS_SAMPLED);
  const isBoundary = (cell) => valueText(cell).length > 30 && readShape(cell)?.corners?.length > 2;
  return table.headers.map((_, column) => column)
    .filter((column) => !taken.includes(column) && sample.some((row) => isBoundary(row.cells[column])));
}

/**
 * Matches a table's headers to IMPORT_FIELDS. A field that several columns name equally well is
 * `contested` and left for the user to settle.
 * @returns {{columns: {[field: string]: number}, contested: {[field: string]: number[]}}}
 */
export function matchColumns(table) {
  const matches = table.headers.map((header, column) => ({ ...readHeader(header), column }));
  const columns = {};
  const contested = {};
  const settle = (field, rivals) => {
    if (rivals.length > 1 && !INCIDENTAL_FIELDS.includes(field)) contested[field] = rivals;
    else if (rivals.length > 0) [columns[field]] = rivals;
  };
  IMPORT_FIELDS.forEach((field) => {
    const named = matches.filter((match) => match.field === field && !isFalseFriend(table, match));
    const hasGeometry = field === 'polygon' && table.format === 'geojson' && table.rows.some((row) => row.cells[GEOMETRY_COLUMN]);
    if (hasGeometry) settle(field, [GEOMETRY_COLUMN]);
    else if (named.length > 0) settle(field, bestColumns(table, named));
  });
  if (columns.polygon === undefined && !contested.polygon) {
    settle('polygon', columnsOfBoundaries(table, Object.values(columns)));
  }
  if (columns.latitude !== undefined && columns.longitude !== undefined) delete contested.point;
  return { columns, contested };
}

/** Which of 'farmer_name', 'position' and 'size' the matched columns do not give. */
export function missingFields(table, columns, { numberPlots, keepRefused, hasFarms } = {}) {
  const has = (field) => Number.isInteger(columns[field]);
  // An update needs only an ID and what changes.
  if (hasFarms && (has('plot_id') || has('id'))) return [];
  const hasBoundaries = () => table.rows.some(({ cells }) => ['polygon', 'point'].some((field) => {
    const shape = has(field) && readShape(cells[columns[field]]);
    return shape?.corners || (field === 'polygon' && shape?.finding);
  }));
  const given = {
    farmer_name: has('farmer_name') || has('name_rest') || numberPlots,
    position: keepRefused || has('polygon') || has('point') || (has('latitude') && has('longitude')),
    size: keepRefused || has('size') || hasBoundaries(),
  };
  return Object.keys(given).filter((field) => !given[field]);
}
