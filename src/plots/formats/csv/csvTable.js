import { FileProblem } from '../../FileProblem.js';
import { MAX_ROWS } from '../../limits.js';
import { unguardFormula } from '../table/cells.js';
import { extraRowTest, isUnitsRow } from './csvExtras.js';
import { findHeader } from './csvHeader.js';
import { CsvRecords } from './csvRecords.js';

const withUnits = (headers, units) => headers.map((header, column) => (
  units[column]?.trim() ? `${header} (${units[column].replace(/[()[\]]/g, '').trim()})` : header
));

function faultOf({ cells, hasOpenQuote }, width) {
  if (hasOpenQuote) return { code: 'row-unreadable', variant: 'quote' };
  const spills = cells.length > width && cells.slice(width).some((cell) => cell.trim() !== '');
  return spills ? { code: 'row-unreadable', variant: 'cells' } : null;
}

export function* csvTable(text) {
  const lines = (text.includes('\r') ? text.split('\r\n').join('\n').split('\r').join('\n') : text).split('\n');
  const header = findHeader(lines);
  const { delimiter } = header;
  let headers = header.cells.map((cell) => unguardFormula(cell.trim()));
  const isExtra = extraRowTest(headers);
  const records = new CsvRecords(lines, { delimiter, start: header.nextLine, width: headers.length });
  const rows = [];
  let { row } = header;

  const take = (record) => {
    row += 1;
    if (isExtra(record.cells, rows)) return;
    if (row === header.row + 1 && isUnitsRow(record.cells)) headers = withUnits(headers, record.cells);
    else rows.push({ row, cells: record.cells, fault: faultOf(record, headers.length) });
  };
  while (!records.isDone) {
    records.nextBatch().forEach(take);
    row += records.skipEmpty();
    if (rows.length > MAX_ROWS) throw new FileProblem('too-many-rows', { params: { limit: MAX_ROWS } });
    yield records.position / lines.length;
  }
  if (rows.length === 0) throw new FileProblem('file-empty', { variant: 'rows' });
  return {
    format: 'csv', headers, rowCount: rows.length, rows, delimiter,
  };
}
