import { excerpt, remembering } from '../../words.js';
import { valueText } from '../table/cells.js';
import { dateReadings } from '../values/dates.js';

const HALF_MINUTE = 30000;

const isOurSpelling = (text) => text.length === 24 && new Date(text).toJSON() === text;

/** 'dayFirst' or 'monthFirst' when a column's cells prove one and never the other, else null. */
function provenOrder(table, column, readingsOf) {
  const orders = new Set();
  table.rows.forEach(({ cells }) => {
    const { dayFirst, monthFirst } = readingsOf(valueText(cells[column]));
    if (Number.isNaN(dayFirst) !== Number.isNaN(monthFirst)) orders.add(Number.isNaN(dayFirst) ? 'monthFirst' : 'dayFirst');
  });
  return orders.size === 1 ? Array.from(orders)[0] : null;
}

/**
 * Makes the reader of a row's `{ date }` as ISO text, its `{ finding }`, or `{}` when blank. The date of
 * the `known` farm stands where the cell is just a shorter spelling of it.
 */
export function dateReader(table, { columns }) {
  if (columns.captured_at === undefined) return () => ({});
  const readingsOf = remembering(dateReadings);
  const orderOf = remembering((column) => provenOrder(table, column, readingsOf));

  return (cells, known) => {
    const text = valueText(cells[columns.captured_at]);
    if (text === '') return {};
    if (isOurSpelling(text)) return { date: text };
    const readings = readingsOf(text);
    const times = [readings.dayFirst, readings.monthFirst].filter((time) => !Number.isNaN(time));
    const params = { text: excerpt(text) };
    if (times.length === 0) return { finding: { code: 'date-unreadable', params } };

    const { precision } = readings;
    const stored = Date.parse(known?.capturedAt);
    // A spreadsheet cuts a time short, or rounds its seconds up.
    const spellsStored = (time) => stored - time < precision
      && time - stored <= Math.min(precision / 2, HALF_MINUTE);
    if (times.some(spellsStored)) return { date: known.capturedAt };
    const time = times[0] === times[times.length - 1] ? times[0] : readings[orderOf(columns.captured_at)];
    return time === undefined ? { finding: { code: 'date-ambiguous', params } } : { date: new Date(time).toISOString() };
  };
}
