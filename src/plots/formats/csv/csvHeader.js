import { FileProblem } from '../../FileProblem.js';
import { MAX_COLUMNS } from '../../limits.js';
import { looksLikeCoordinate } from '../table/cells.js';
import { CsvRecords } from './csvRecords.js';
import { refusedDelimiter } from './refusedColumns.js';
import { readHeader } from '../table/readHeader.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 40;
const DATA_ROWS_SEEN = 3;

const filledCells = (cells) => cells.map((cell) => cell.trim()).filter(Boolean);

const isWord = (cell) => /[a-z\u00c0-\uffff]/i.test(cell) && !looksLikeCoordinate(cell);

/** The rows at the top of a file that could be its header, when it is cut at `delimiter`. */
function candidates(lines, delimiter, start) {
  const records = new CsvRecords(lines, { delimiter, start });
  const found = [];
  let dataRows = 0;
  let row = records.skipEmpty();
  while (!records.isDone && found.length < MAX_TITLE_ROWS && dataRows < DATA_ROWS_SEEN) {
    const { cells } = records.next();
    const place = { delimiter, row: row + 1, nextLine: records.position };
    row += 1 + records.skipEmpty();
    if (cells.length > MAX_COLUMNS) {
      if (found.length === 0) throw new FileProblem('too-many-columns', { params: { limit: MAX_COLUMNS } });
      break;
    }
    const filled = filledCells(cells);
    if (filled.length === 0) continue;
    const isData = filled.some(looksLikeCoordinate);
    const fields = new Set(isData ? [] : filled.map((cell) => readHeader(cell).field).filter(Boolean));
    if (isData) dataRows += 1;
    found.push({
      ...place,
      cells,
      isData,
      fields: fields.size,
      words: dataRows > 0 ? 0 : filled.filter(isWord).length,
      width: filled.length,
    });
  }
  return found;
}

const firstBest = (list, score) => list.reduce((best, item) => (score(item) > score(best) ? item : best));

/**
 * Finds the separator and the header row together, under any title rows: it is the row that names the
 * most fields or, in a file whose headers we do not know, the first row of words that fills the table.
 * @returns {{delimiter: string, row: number, cells: string[], nextLine: number}}
 */
export function findHeader(lines) {
  const ours = refusedDelimiter(lines[0]);
  if (ours) return candidates(lines, ours, 0)[0];
  // Excel obeys this line and does not show it as a row.
  const declared = /^"?sep=(.)/i.exec(lines[0])?.[1];
  const delimiters = DELIMITERS.includes(declared) ? [declared] : DELIMITERS;
  const rows = delimiters.flatMap((delimiter) => candidates(lines, delimiter, declared ? 1 : 0));
  if (rows.length === 0) throw new FileProblem('file-empty');

  const mostWords = firstBest(rows, (row) => row.words).words;
  // A title such as "Farmer: all, District: north" names fields too, but is narrow.
  const wide = rows.filter((row) => !row.isData && 2 * row.width > mostWords);
  if (wide.length === 0) throw new FileProblem('header-missing');
  const named = firstBest(wide, (row) => row.fields + row.words / MAX_COLUMNS);
  return named.fields > 1 ? named : firstBest(wide, (row) => row.words);
}
