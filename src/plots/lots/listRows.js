import { FileProblem } from '../FileProblem.js';
import { CsvRecords } from '../formats/csv/csvRecords.js';
import { unguardFormula } from '../formats/table/cells.js';
import { refuseOversized } from '../formats/table/fileSize.js';
import { MAX_ROWS } from '../limits.js';

// A member may deliver many times.
const MAX_LIST_ROWS = 5 * MAX_ROWS;
// On a tie the earlier wins, since a comma may be a decimal mark.
const DELIMITERS = ['\t', ';', '|', ','];
const LINES_SEEN = 200;
// How a spreadsheet is made to keep zeros: '007 and ="007".
const KEPT_AS_TEXT = /^(?:'|=")([^'"]+)['"]?$/;
// A workbook, UTF-16, JSON or XML.
// eslint-disable-next-line no-control-regex
const NOT_A_LIST = /[\0-\x08]|^\s*(\{|\[\s*[{["]|<[?!a-z]|%PDF)/i;

function delimiterOf(lines, index) {
  const seen = lines.filter((line) => line.trim()).slice(0, LINES_SEEN);
  const count = (test) => seen.filter(test).length;
  const [delimiter, found] = DELIMITERS.map((mark) => [mark, count((line) => line.includes(mark))])
    .reduce((best, next) => (next[1] > best[1] ? next : best));
  if (found > 0) return delimiter;
  // A space separates codes only where it is not part of them.
  const whole = count((line) => index.has(line));
  const byWords = count((line) => !index.has(line) && line.split(/\s+/).some((word) => index.has(word)));
  return byWords > whole ? ' ' : ',';
}

/**
 * A pasted list or a CSV as `{ row, cells }`, without its blank rows. Throws a FileProblem when it is no
 * list.
 */
export function* listRows(text, index) {
  refuseOversized(text.length);
  if (NOT_A_LIST.test(text.slice(0, 10000))) throw new FileProblem('list-unreadable');
  const lines = text.replace(/^\ufeff?("?sep=.*(\r\n?|\n))?/i, '').split(/\r\n?|\n/);
  const delimiter = delimiterOf(lines, index);
  const records = new CsvRecords(lines, { delimiter });
  const rows = [];
  let row = 0;
  const take = (record) => {
    row += 1;
    const cells = record.cells.map((cell) => unguardFormula(cell.trim()).replace(KEPT_AS_TEXT, '$1'));
    if (cells.some(Boolean)) rows.push({ row, cells: delimiter === ' ' ? cells.filter(Boolean) : cells });
  };
  while (!records.isDone) {
    records.nextBatch().forEach(take);
    if (rows.length > MAX_LIST_ROWS) throw new FileProblem('too-many-rows', { params: { limit: MAX_LIST_ROWS } });
    yield records.position / lines.length;
  }
  if (rows.length === 0) throw new FileProblem('list-empty');
  return rows;
}
