import { excerpt, remembering } from '../../words.js';
import { valueText } from '../table/cells.js';
import { datesReader } from '../values/dates.js';

const HALF_MINUTE = 30000;

const isOurSpelling = (text) => text.length === 24 && new Date(text).toJSON() === text;

/** 'day-first' or 'month-first' when a file's dates prove one and never the other, else null. */
export function provenDateOrder(table, columns) {
  const days = new Set(table.rows.map(({ cells }) => valueText(cells[columns.captured_at]).split(' ')[0]));
  // Only a date that starts with its day or month can tell.
  const orders = Array.from(days).filter((day) => /^\d\d?\D/.test(day)).map(datesReader())
    .filter(({ dayFirst, monthFirst }) => Number.isNaN(dayFirst) !== Number.isNaN(monthFirst))
    .map(({ dayFirst }) => (Number.isNaN(dayFirst) ? 'month-first' : 'day-first'));
  return new Set(orders).size === 1 ? orders[0] : null;
}

/**
 * Makes the reader of a row's `{ date }` as ISO text, its `{ finding }`, or `{}` when blank. The date of
 * the `known` farm stands where the cell is just a shorter spelling of it.
 */
export function dateReader(table, choices, questions) {
  const { columns } = choices;
  if (columns.captured_at === undefined) return () => ({});
  const readingsOf = remembering(datesReader());

  function orderQuestion(text, { dayFirst, monthFirst }) {
    const proven = choices.dateOrder ? null : provenDateOrder(table, columns);
    return {
      choice: 'dateOrder',
      header: table.headers[columns.captured_at],
      example: excerpt(text),
      readings: { 'day-first': dayFirst, 'month-first': monthFirst },
      answer: choices.dateOrder ?? proven,
      isSettled: Boolean(proven),
    };
  }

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
    const isSure = times.length === 1 || times[0] === times[1];
    const order = isSure || questions.answerTo('dateOrder', () => orderQuestion(text, readings));
    if (!order) return { finding: { code: 'date-ambiguous', params } };
    return { date: new Date(times[order === 'month-first' ? 1 : 0]).toISOString() };
  };
}
