// A column that is matched to a field overwrites that field, so a header is not believed against its cells.
import { readCommodity } from '../../commodities.js';
import { unitNamed } from '../../units.js';
import { fold } from '../../words.js';
import { EXPORT_HEADERS } from '../export/plainFile.js';
import { cellText, sampleRows, valueText } from './cells.js';
import { HEADER_WORDS } from './headerWords.js';
import { RANKS } from './readHeader.js';

const POSITION_FIELDS = ['latitude', 'point', 'polygon'];
// Whisp numbers the rows of its results in a column of this name.
const WHISP_HEADERS = ['plotId', 'Geometry_type', 'Centroid_lon'];

const textsOf = (table, column) => sampleRows(table, column)
  .map(({ cells }) => valueText(cells[column])).filter(Boolean);

/** Whether a column has something in it, but nothing that passes the test. */
function holdsOnlyOther(table, column, test) {
  const texts = textsOf(table, column);
  return texts.length > 0 && !texts.some(test);
}

/** "Plot" may as well hold names, and "ProductionPlace" a place with many plots. */
function holdsCodes(table, column) {
  const texts = textsOf(table, column);
  const codes = texts.filter((text) => /\d/.test(text) && !text.includes(' '));
  const isPlace = fold(table.headers[column]) === 'productionplace';
  return 2 * (isPlace ? new Set(codes).size : codes.length) > texts.length;
}

/** The rows of each value that a column holds more than once. */
function repeatsIn(table, column) {
  const rowsWith = new Map();
  table.rows.forEach((row) => {
    const code = valueText(row.cells[column]);
    if (rowsWith.has(code)) rowsWith.get(code).push(row);
    else if (code) rowsWith.set(code, [row]);
  });
  return Array.from(rowsWith).filter(([, rows]) => rows.length > 1);
}

const shareOfRows = (table, repeats) => (
  repeats.reduce((sum, [, rows]) => sum + rows.length, 0) / table.rows.length
);

/** Whether plots are counted afresh under each name or village. Such numbers tell no plot apart. */
function countsAfresh(table, column, nameColumns) {
  const nameOf = ({ cells }) => nameColumns.map((part) => cellText(cells[part])).join(' ').trim();
  const isShared = ([code, rows]) => (
    /^(\d\d?|[a-z])$/i.test(code) && new Set(rows.map(nameOf).filter(Boolean)).size > 1
  );
  return shareOfRows(table, repeatsIn(table, column).filter(isShared)) >= 0.5;
}

/**
 * A "Farm ID" that two rows at a time share is the farm's, not a plot's. More may be a boundary's corners.
 */
const spansPlots = (table, column) => (
  shareOfRows(table, repeatsIn(table, column).filter(([, rows]) => rows.length === 2)) >= 0.2
);

function isNoPlotId({ column, rank }, table, matchOf, matches) {
  const isFromWhisp = WHISP_HEADERS.every((header) => table.headers.includes(header));
  if (isFromWhisp && table.headers[column] === WHISP_HEADERS[0]) return true;
  if (rank === RANKS.lastResort && !holdsCodes(table, column)) return true;
  if (matchOf('member_id') || rank === RANKS.own) return false;
  const isOnlyId = !matches.some((other) => other.field === 'plot_id' && other.column !== column);
  if (rank === RANKS.vague && isOnlyId && spansPlots(table, column)) return true;
  const nameColumns = matches.filter(({ field }) => /^(farmer_name$|name_)/.test(field)).map((match) => match.column);
  return countsAfresh(table, column, nameColumns);
}

// "location" may hold the names of places, and "has_polygon" yes or no.
const holdsNoShapes = ({ column }, table) => (
  holdsOnlyOther(table, column, (text) => /\d[\s.,°]+-?\d/.test(text))
);

// "Area" may be a part of the district.
const holdsNoSizes = ({ column, rank }, table) => rank >= RANKS.vague
  && holdsOnlyOther(table, column, (text) => /^\W*\d/.test(text));

const updatesNoPosition = (table, matchOf) => table.format === 'csv' && Boolean(matchOf('plot_id'))
  && !POSITION_FIELDS.some(matchOf);

const TESTS = {
  point: holdsNoShapes,
  polygon: holdsNoShapes,
  plot_id: isNoPlotId,
  // In a list of payments or inputs, "Total area" and "Product" are no news of the plot.
  size: (match, table, matchOf) => holdsNoSizes(match, table)
    || (match.rank >= RANKS.ending && /total/i.test(match.header) && updatesNoPosition(table, matchOf)),
  commodity: ({ rank, column }, table, matchOf) => rank >= RANKS.vague && updatesNoPosition(table, matchOf)
    && holdsOnlyOther(table, column, (text) => readCommodity(text).commodity !== 'other'),
  // These describe another column, and without it they are the user's own.
  size_unit: ({ column }, table, matchOf) => (!matchOf('size') || holdsNoSizes(matchOf('size'), table))
    && holdsOnlyOther(table, column, unitNamed),
  accuracy: (match, table, matchOf) => updatesNoPosition(table, matchOf),
  captured_at: ({ rank }, table, matchOf) => rank >= RANKS.vague && updatesNoPosition(table, matchOf),
};

/**
 * Whether a header only seems to name a field.
 * @param {object} match from readHeader, with its `header` and `column`
 * @param {Table} table
 * @param {object[]} matches those of all the headers
 */
export function isFalseFriend(match, table, matches) {
  const { field, header, column } = match;
  const matchOf = (name) => matches.find((other) => other.field === name);
  // In our own export, the user's columns follow the key.
  const keyColumn = table.headers.indexOf('export_key');
  if (keyColumn !== -1 && EXPORT_HEADERS.includes(header)) return false;
  if (keyColumn !== -1 && column > keyColumn) return true;
  if (Object.keys(HEADER_WORDS[field]).length === 0) return header !== field;
  if (header === field && field !== 'plot_id') return false;
  return TESTS[field]?.(match, table, matchOf, matches) ?? false;
}
