import { eachInSteps } from '../../steps.js';
import { cellText, guardFormula, unguardFormula } from '../table/cells.js';
import { BYTE_ORDER_MARK, csvLine } from '../csv/csvText.js';
import { readDecimal } from '../values/numbers.js';

// They come first, so that they stay readable beside a row whose cells have shifted.
const ADDED_HEADERS = ['refused_row', 'refused_because'];

function safeCell(cell) {
  const text = unguardFormula(cellText(cell));
  return Number.isNaN(readDecimal(text)) ? guardFormula(text) : text;
}

/** The invalid rows of a preview as CSV, with their own cells and the reason, to mend and import again. */
export function* writeRefusedRows(table, preview, describeFinding) {
  const delimiter = table.delimiter ?? ',';
  const stale = table.headers[0] === ADDED_HEADERS[0] ? ADDED_HEADERS.length : 0;
  const line = (added, cells) => csvLine([...added, ...cells.slice(stale)].map(safeCell), delimiter);
  const lines = [BYTE_ORDER_MARK, line(ADDED_HEADERS, table.headers)];
  yield* eachInSteps(preview.rows, ({ row, status, findings }, index) => {
    if (status === 'invalid') lines.push(line([row, findings.map(describeFinding).join(' ')], table.rows[index].cells));
  });
  return lines.join('');
}
