import { fold } from '../../words.js';
import { readShape } from '../values/readShape.js';
import { cellText, sampleOf, valueText } from './cells.js';
import { isFalseFriend } from './falseFriends.js';
import { GEOMETRY_COLUMN } from './geoJsonTable.js';
import { IMPORT_FIELDS, RANKS, readHeader } from './readHeader.js';

export { IMPORT_FIELDS };

// Not worth a question: of several, the first is taken.
const INCIDENTAL_FIELDS = ['captured_at', 'accuracy'];
const SHORTEST_BOUNDARY = 30;

const isFilled = (table, column) => table.rows.some((row) => cellText(row.cells[column]) !== '');

const isCopy = (table, column, other) => table.rows.every(({ cells }) => (
  cellText(cells[column]) === cellText(cells[other])
));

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
  const sample = sampleOf(table.rows);
  const isBoundary = (cell) => valueText(cell).length > SHORTEST_BOUNDARY
    && readShape(cell)?.corners?.length > 2;
  return table.headers.map((_, column) => column)
    .filter((column) => !taken.includes(column) && sample.some((row) => isBoundary(row.cells[column])));
}

/**
 * Matches a table's headers to IMPORT_FIELDS. A field that several columns name equally well is
 * `contested` and left for the user to settle.
 * @returns {{columns: {[field: string]: number}, contested: {[field: string]: number[]}}}
 */
export function matchColumns(table) {
  if (table.choices) return { columns: table.choices.columns, contested: {} };
  const byHeader = table.headers.map((header, column) => ({ ...readHeader(header), header, column }))
    .filter(({ field }) => field);
  const matches = byHeader.filter((match) => !isFalseFriend(match, table, byHeader));
  const columns = {};
  const contested = {};
  const settle = (field, rivals) => {
    if (rivals.length > 1 && !INCIDENTAL_FIELDS.includes(field)) contested[field] = rivals;
    else if (rivals.length > 0) [columns[field]] = rivals;
  };
  IMPORT_FIELDS.forEach((field) => {
    const named = matches.filter((match) => match.field === field);
    const hasGeometry = field === 'polygon' && table.format === 'geojson' && table.rows.some((row) => row.cells[GEOMETRY_COLUMN]);
    if (hasGeometry) settle(field, [GEOMETRY_COLUMN]);
    else if (named.length > 0) settle(field, bestColumns(table, named));
  });
  // A file with plot IDs may update farms, and the plot's name is not to replace their farmer's.
  const nameRank = matches.find(({ column }) => column === columns.farmer_name)?.rank;
  if (nameRank === RANKS.place && columns.plot_id !== undefined) delete columns.farmer_name;
  // Beside the ID of a plot, that of a farm is the member's.
  const farmId = matches.find(({ field, column, header }) => field === 'plot_id' && column !== columns.plot_id
    && /^farm(id|code)$|finca$|propriedade$/.test(fold(header)));
  if (farmId && !contested.plot_id && !contested.member_id) columns.member_id ??= farmId.column;
  if (columns.polygon === undefined && !contested.polygon && columns.export_key === undefined) {
    settle('polygon', columnsOfBoundaries(table, Object.values(columns)));
  }
  if (columns.latitude !== undefined && columns.longitude !== undefined) delete contested.point;
  return { columns, contested };
}

/** The column that names a new farm whose row names no farmer, as EU files may. Else -1. */
export function placeColumnOf(table, { columns }) {
  const isNameless = !Number.isInteger(columns.farmer_name);
  const namesPlace = (header) => readHeader(header).rank === RANKS.place;
  const column = isNameless && Number.isInteger(columns.plot_id) ? table.headers.findIndex(namesPlace) : -1;
  return column === -1 ? table.headers.findIndex((header) => fold(header) === 'productionplace') : column;
}

/**
 * Which of 'farmer_name', 'position' and 'size' the matched columns do not give. `asksSize` says that the
 * user will be asked for the size of points that have none.
 */
export function missingFields(table, columns, {
  numberPlots, keepRefused, hasFarms, size, asksSize, rowsAreCorners,
} = {}) {
  const has = (field) => Number.isInteger(columns[field]);
  // An update needs only an ID and what changes.
  if (hasFarms && (has('plot_id') || has('id'))) return [];
  const hasBoundaries = () => table.rows.some(({ cells }) => ['polygon', 'point'].some((field) => {
    const shape = has(field) && readShape(cells[columns[field]]);
    return shape?.corners || (field === 'polygon' && shape?.finding);
  }));
  const given = {
    farmer_name: has('farmer_name') || has('name_rest') || numberPlots
      || placeColumnOf(table, { columns }) !== -1,
    position: keepRefused || has('polygon') || has('point') || (has('latitude') && has('longitude')),
    size: keepRefused || size || asksSize || rowsAreCorners || has('size') || hasBoundaries(),
  };
  return Object.keys(given).filter((field) => !given[field]);
}
