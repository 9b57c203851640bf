// A column that is matched to a field overwrites that field, so a header is not believed against its cells.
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

/** Whether plots are counted from 1 under each name. Without member IDs, such numbers tell no plot apart. */
function countsUnderNames(table, column, nameColumn) {
  const names = new Set();
  const namesWithFirst = new Set();
  table.rows.forEach(({ cells }) => {
    const code = cellText(cells[column]);
    const name = cellText(cells[nameColumn]);
    names.add(name);
    if (code === '1' || code === '01' || code === 'P1') namesWithFirst.add(name);
  });
  return namesWithFirst.size > 1 && 2 * namesWithFirst.size > names.size;
}

function isNoPlotId({ column, rank }, table, matchOf) {
  const isFromWhisp = WHISP_HEADERS.every((header) => table.headers.includes(header));
  if (isFromWhisp && table.headers[column] === WHISP_HEADERS[0]) return true;
  if (rank === RANKS.lastResort && !holdsCodes(table, column)) return true;
  return !matchOf('member_id') && countsUnderNames(table, column, matchOf('farmer_name')?.column);
}

// "location" may hold the names of places, and "has_polygon" yes or no.
const holdsNoShapes = ({ column }, table) => holdsOnlyOther(table, column, (text) => /\d[\s.,°]+-?\d/.test(text));

// "Area" may be a part of the district.
const holdsNoSizes = ({ column, rank }, table) => rank >= RANKS.vague
  && holdsOnlyOther(table, column, (text) => /^\W*\d/.test(text));

const updatesNoPosition = (table, matchOf) => table.format === 'csv' && Boolean(matchOf('plot_id'))
  && !POSITION_FIELDS.some(matchOf);

const TESTS = {
  point: holdsNoShapes,
  polygon: holdsNoShapes,
  plot_id: isNoPlotId,
  size: holdsNoSizes,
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
  return TESTS[field]?.(match, table, matchOf) ?? false;
}
