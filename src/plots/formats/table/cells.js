import { meansNothing } from '../../words.js';

// A spreadsheet runs a cell that starts with one of these. An apostrophe before it keeps it text.
const FORMULA_STARTS = '=+-@\t\r＝＋－＠';

function startsFormula(text) {
  let index = 0;
  while (text[index] === "'") index += 1;
  return index < text.length && FORMULA_STARTS.includes(text[index]);
}

export const guardFormula = (text) => (startsFormula(text) ? `'${text}` : text);

export const unguardFormula = (text) => (text[0] === "'" && startsFormula(text) ? text.slice(1) : text);

/** Any cell as trimmed text. A GeoJSON property can be of any JSON type. */
export function cellText(cell) {
  if (typeof cell === 'string') return cell.trim();
  if (cell === undefined || cell === null) return '';
  if (typeof cell !== 'object') return String(cell);
  if (Array.isArray(cell) && cell.every((item) => typeof item === 'string')) return cell.join(', ').trim();
  try {
    return JSON.stringify(cell);
  } catch {
    // Nested too deeply to write out.
    return '…';
  }
}

/** The same for a number, keyword or position, where "N/A" and "null" are blanks too. */
export function valueText(cell) {
  const text = unguardFormula(cellText(cell));
  return meansNothing(text) ? '' : text;
}

export function parsedOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Whether a cell has the look of a coordinate, which no header or title has. */
export const looksLikeCoordinate = (cell) => /(^|[^\d.,])\d{1,3}[.,]\d{3}/.test(cell);

const SAMPLE_SIZE = 200;

/** Items spread over a list: enough to tell what it is like, and few enough to look at in one step. */
export function sampleOf(items) {
  const stride = Math.ceil(items.length / SAMPLE_SIZE) || 1;
  return Array.from({ length: Math.ceil(items.length / stride) }, (_, index) => items[index * stride]);
}

/** A sample of the rows that have something in a column. */
export const sampleRows = (table, column) => sampleOf(table.rows.filter(({ cells, fault }) => (
  !fault && (cells[column] ?? '') !== ''
)));

export const isEuFile = ({ headers }) => headers.includes('ProducerName') || headers.includes('ProductionPlace');
