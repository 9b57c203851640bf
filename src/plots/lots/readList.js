import { FileProblem } from '../FileProblem.js';
import { MAX_TEXT_LENGTH } from '../limits.js';
import { eachInSteps, withinProgress } from '../steps.js';
import { excerpt, meansNothing } from '../words.js';
import { isNumeric } from './codeIndex.js';
import { withEntries } from './entries.js';
import { findListColumns, hasHeadingWord } from './listColumns.js';
import { listRows } from './listRows.js';

const TOTAL = /^((grand|sub|sous)[ -]?)?tota(l|ls|ux)\b/i;

/** Makes the function from a row's cells to its entries. Without a `main` column every cell is a code. */
function rowReader(main, columns, headerWidth, index) {
  const isCode = ({ code }) => index.has(code) || !meansNothing(code);
  if (!main) return (cells) => cells.map((code) => ({ code })).filter(isCode);
  // A sheet that is laid out for printing repeats its columns side by side.
  const repeats = columns.filter((other) => other === main || (main.header && other.header === main.header));
  // A row that leaves its plot ID empty may still give its member ID.
  const otherIdColumns = columns.filter((other) => main.kind && other.kind && !repeats.includes(other));
  const farmsOf = (entry) => index.holdersOf(entry).flatMap(({ farms }) => farms);
  // A row that gives one member another member's plot does not say who delivered.
  const contradict = (plot, member) => {
    if (plot.kind !== 'plot' || member.kind !== 'member') return false;
    const [plots, ofMember] = [plot, member].map(farmsOf);
    return plots.length > 0 && ofMember.length > 0
      && plots.every((farm) => farm.memberId && !ofMember.includes(farm));
  };
  return (cells) => {
    const entryIn = ({ value, kind }) => ({ code: cells[value] ?? '', kind });
    const own = repeats.map(entryIn).filter(isCode);
    const otherId = otherIdColumns.map(entryIn).find(isCode);
    if (own.length === 1 && otherId && contradict(own[0], otherId)) return [];
    const found = own.length === 0 && otherId ? [otherId] : own;
    // An unquoted "12,5" shifts the cells after it, and a piece of a weight must not pass for a member.
    const isShifted = main.value > 0 && cells.slice(headerWidth).some(Boolean);
    return isShifted ? found.filter(({ code }) => !isNumeric(code)) : found;
  };
}

/**
 * Reads a delivery list: pasted codes, or a CSV with other columns and with or without a header. Every row
 * gives entries or is `skipped`; a delivery without a code is an entry too, since its origin is unknown.
 * @param {string} text
 * @param {CodeIndex} index the register, which tells codes from headers and weights
 * @param {number|string} [chosen] the `value` of one of the `columns`, or EVERY_CELL
 * @returns {{entries: Entry[], skipped: object[], columns: object[], column: ?(number|string)}} while
 *   `column` is null the user has to choose one, and there are no entries
 */
export function* readList(text, index, chosen) {
  const rows = yield* withinProgress(listRows(text, index), 0, 0.5);
  const { headerRow, columns, column: likeliest } = findListColumns(rows, index);
  const column = chosen ?? likeliest;
  const list = {
    entries: [], skipped: [], columns, column,
  };
  if (column === null) return list;

  const main = columns.find(({ value }) => value === column);
  const headerWidth = rows.find(({ row }) => row === headerRow)?.cells.length ?? Infinity;
  const entriesOf = rowReader(main, columns, headerWidth, index);

  const entries = [];
  yield* eachInSteps(rows, ({ row, cells }) => {
    // A header that we do not know may be the first delivery, so it is listed.
    if (row === headerRow && (main?.kind || cells.some(hasHeadingWord))) return;
    const found = entriesOf(cells);
    const first = cells.find(Boolean);
    const code = found[0]?.code ?? first;
    const isHeading = (row <= headerRow || code === main?.header) && !index.has(code);
    // A total may count the deliveries in the column of the codes.
    const isTotal = TOTAL.test(first) && (isNumeric(code) || (code === first && !index.has(code)));
    const said = () => excerpt(cells.filter(Boolean).join(', '));
    if (isHeading || isTotal) list.skipped.push({ row, text: said() });
    else if (found.length === 0) entries.push({ code: '', row, text: said() });
    else found.forEach((entry) => entries.push({ ...entry, code: entry.code.slice(0, MAX_TEXT_LENGTH) }));
  }, 0.5, 1);
  if (!entries.some(({ code }) => code)) throw new FileProblem('list-empty');
  return { ...list, entries: withEntries([], entries) };
}
