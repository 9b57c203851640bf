import { FileProblem } from '../../FileProblem.js';
import { cellText } from './cells.js';
import { csvTable } from '../csv/csvTable.js';
import { geoJsonTable } from './geoJsonTable.js';

const START_LENGTH = 10000;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;

// GeoJSON under a comment or a title is broken GeoJSON, not a table without columns.
const isJson = (start) => /^(\{|\[\s*([[\]{]|$))/.test(start) || /^\{\s*"type": ?"Feature/m.test(start);

/**
 * Opens the text of a CSV or GeoJSON file as one kind of table: `{ format, headers, rowCount }`, and
 * `rows` of `{ row, cells, fault }`. Throws a FileProblem when the file as a whole is unusable.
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
