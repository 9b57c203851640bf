import { FileProblem } from '../../FileProblem.js';
import { MAX_ROWS } from '../../limits.js';
import { unguardFormula } from '../table/cells.js';
import { extraLineTest, isUnitsRow } from './csvExtras.js';
import { findHeader } from './csvHeader.js';
import { CsvRecords } from './csvRecords.js';
import { withoutAddedColumns } from './refusedColumns.js';

const MAX_SKIPPED_LENGTH = 200;
const PIECE_LENGTH = 200000;

const withUnits = (headers, units) => headers.map((header, column) => (
  units[column]?.trim() ? `${header} (${units[column].replace(/[()[\]]/g, '').trim()})` : header
));

function faultOf({ cells, hasOpenQuote }, width) {
  if (hasOpenQuote) return { code: 'row-unreadable', variant: 'quote' };
  const spills = cells.length > width && cells.slice(width).some((cell) => cell.trim() !== '');
  return spills ? { code: 'row-unreadable', variant: 'cells' } : null;
}

function* linesOf(text) {
  const pieces = [];
  for (let start = 0, end; start <= text.length; start = end + 1) {
    end = text.indexOf('\n', start + PIECE_LENGTH);
    if (end === -1) end = text.length;
    const piece = text.slice(start, text[end - 1] === '\r' && end < text.length ? end - 1 : end);
    pieces.push(piece.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n'));
    yield 0;
  }
  return [].concat(...pieces);
}

export function* csvTable(text) {
  const lines = yield* linesOf(text);
  const header = findHeader(lines);
  const { delimiter } = header;
  let headers = header.cells.map((cell) => unguardFormula(cell.trim()));
  const records = new CsvRecords(lines, { delimiter, start: header.nextLine, width: headers.length });
  const rows = [];
  const skipped = [];
  const whyExtra = extraLineTest(headers, rows);
  let { row } = header;

  const take = (record) => {
    row += 1;
    const { cells } = record;
    const reason = whyExtra(cells) ?? (row === header.row + 1 && isUnitsRow(cells, headers) ? 'units' : null);
    if (reason === 'units') headers = withUnits(headers, cells);
    if (!reason) rows.push({ row, cells, fault: faultOf(record, headers.length) });
    else if (reason !== 'blank') skipped.push({ row, reason, text: cells.join(delimiter).slice(0, MAX_SKIPPED_LENGTH) });
  };
  while (!records.isDone) {
    records.nextBatch().forEach(take);
    row += records.skipEmpty();
    if (Math.max(rows.length, skipped.length) > MAX_ROWS) {
      throw new FileProblem('too-many-rows', { params: { limit: MAX_ROWS } });
    }
    yield records.position / lines.length;
  }
  if (rows.length === 0) throw new FileProblem('file-empty', { variant: 'rows' });
  return withoutAddedColumns({
    format: 'csv', headers, rowCount: rows.length, rows, skipped, delimiter,
  });
}
