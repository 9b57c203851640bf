import { eachInSteps } from '../../steps.js';
import { BYTE_ORDER_MARK, csvLine } from '../csv/csvText.js';
import { addedHeaders } from '../csv/refusedColumns.js';
import { provenDateOrder } from '../rows/readDate.js';
import { provenMark } from '../rows/readSize.js';
import { cellText, guardFormula } from '../table/cells.js';

// What a position or a telephone number is made of. It holds nothing that a spreadsheet could run.
const FIGURE = /^[-+]?[\d.°º'"′″:]*(?:e[-+]?\d+)?[NSEWO]?$/i;

const isFigures = (text) => text.split(/[\s,;]+/).every((piece) => FIGURE.test(piece));

/** A cell as it was, unless a spreadsheet would take it for a formula. */
function safeCell(cell) {
  const text = cellText(cell);
  const guarded = guardFormula(text);
  return guarded === text || text[0] === "'" || /^-+$/.test(text) || isFigures(text) ? text : guarded;
}

/** The choices with what the whole file has settled, which a few of its rows may not. */
function settledChoices(table, { questions, rows }, choices) {
  const isNumberedInMember = ({ entry: { plot, sources } }) => plot.plotId?.startsWith(`${plot.memberId}-`)
    && plot.plotId.length > cellText(sources[0].cells[choices.columns.plot_id]).length;
  const answers = questions.filter(({ word, answer }) => answer && !word)
    .map(({ choice, answer }) => [choice, answer]);
  return {
    ...choices,
    plotNumbers: choices.plotNumbers ?? (rows.some(isNumberedInMember) ? 'in-member' : 'whole'),
    decimalMark: choices.decimalMark ?? provenMark(table, choices.columns),
    dateOrder: choices.dateOrder ?? provenDateOrder(table, choices.columns),
    ...Object.fromEntries(answers),
  };
}

/**
 * The invalid rows of a preview as CSV, with their own cells and the reason. The file holds the `choices`
 * of the preview too, so that once mended its rows are read as they would have been in the first file.
 */
export function* writeRefusedRows(table, preview, describeFinding, choices) {
  const line = (cells) => csvLine(cells.map(safeCell), table.delimiter ?? ',');
  const reasons = new Map();
  yield* eachInSteps(preview.rows, ({ status, findings, entry }) => {
    if (status !== 'invalid') return;
    const reason = findings.map((finding) => describeFinding(finding)).join(' ');
    entry.sources.forEach((source) => reasons.set(source, reason));
  }, 0, 0.5);

  const added = addedHeaders(table, settledChoices(table, preview, choices));
  const lines = [BYTE_ORDER_MARK, line([...added, ...table.headers])];
  yield* eachInSteps(table.rows, (source, index) => {
    if (!reasons.has(source)) return;
    lines.push(line([source.row, reasons.get(source), source.ordinal ?? index + 1, ...source.cells]));
  }, 0.5, 1);
  return lines.join('');
}
