import { FileProblem } from '../../FileProblem.js';
import { cellText } from './cells.js';
import { csvTable } from '../csv/csvTable.js';
import { geoJsonTable } from './geoJsonTable.js';

/**
 * @typedef {object} Table A CSV or GeoJSON file. Every line under the header that is not blank is in `rows`
 *   or in `skipped`, under the number that a spreadsheet shows; features are numbered from 1.
 * @property {'csv'|'geojson'} format told by the content, never by the file's name
 * @property {?string} delimiter of a CSV
 * @property {string[]} headers a GeoJSON's first column is its geometry
 * @property {Array<{row: number, cells: Array, fault: ?Finding}>} rows a CSV's cells are text and a GeoJSON's
 *   any JSON; `fault` says why they cannot be trusted
 * @property {object} [choices] in a file of refused rows, those with which they were read. Each row then
 *   has its `ordinal` among the rows of the first file
 * @property {number} rowCount the length of `rows`
 * @property {Array<{row: number, reason: string, text: string}>} skipped `reason` is a variant of the message
 *   'line-skipped'
 */

const START_LENGTH = 10000;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;

// GeoJSON under a comment or a title is broken GeoJSON, not a table without columns.
const isJson = (start) => /^(\{|\[\s*([[\]{]|$))/.test(start) || /^\{\s*"type": ?"Feature/m.test(start);

/**
 * Opens the text of a CSV or GeoJSON file. Throws a FileProblem when the file as a whole is unusable.
 * @returns {Generator<number, Table>}
 */
export function* openTable(fileText) {
  const text = fileText[0] === '\ufeff' ? fileText.slice(1) : fileText;
  const start = text.slice(0, START_LENGTH).trimStart();
  // UTF-16 without its mark passes for UTF-8 with a NUL beside every letter.
  if (start.slice(0, 4).includes('\0')) throw new FileProblem('not-utf8');
  if (/^<[?a-z!]/i.test(start)) throw new FileProblem('format-unknown');
  return yield* (isJson(start) ? geoJsonTable(text) : csvTable(text));
}

/** The first few different values of a column, for a person to recognise it by. */
export function sampleValues(table, column) {
  const values = new Set();
  table.rows.some((row) => {
    const text = cellText(row.cells[column]);
    if (text !== '') values.add(text.length > SAMPLE_LENGTH ? `${text.slice(0, SAMPLE_LENGTH)}…` : text);
    return values.size === SAMPLE_COUNT;
  });
  return Array.from(values);
}
