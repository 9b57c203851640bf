import { COVERED_COMMODITIES } from '../commodities.js';
import { MAX_NAME_LENGTH } from '../limits.js';

/**
 * @typedef {object} Lot One shipment. Its list of members is kept beside it, as entries.
 * @property {string} name also in the names of its files
 * @property {string} commodity one of COVERED_COMMODITIES
 * @property {?string} [buyer] free text
 * @property {?string} [harvestFrom] year-month-day
 * @property {?string} [harvestTo] likewise; both or neither
 * @property {?string} [country] for the plots that have none, and whose site has none
 * @property {string} [producerNames] 'name' or 'member-id'
 */

/** A typed day as year-month-day, or null. Any separator will do, or none, since keypads differ. */
export function readDay(text) {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text.trim()) ?? /^(\d{4})\D(\d\d?)\D(\d\d?)$/.exec(text.trim());
  if (!parts) return null;
  const day = `${parts[1]}-${parts[2].padStart(2, '0')}-${parts[3].padStart(2, '0')}`;
  return new Date(day).toJSON()?.startsWith(day) ? day : null;
}

const lengthProblem = (text) => text.length > MAX_NAME_LENGTH
  && { code: 'lot-text-too-long', params: { limit: MAX_NAME_LENGTH } };

/**
 * Checks what the form or the command was given.
 * @returns {{lot: Lot, problems: object}} `problems` has a finding for each field that is wrong
 */
export function checkLot(fields) {
  const [name, buyer, from, to] = ['name', 'buyer', 'harvestFrom', 'harvestTo'].map((key) => fields[key]?.trim() ?? '');
  const [harvestFrom, harvestTo] = [readDay(from), readDay(to)];
  const dayProblem = (day) => Boolean(from || to) && !day && { code: 'lot-day' };
  const problems = Object.entries({
    name: name ? lengthProblem(name) : { code: 'lot-name-missing' },
    commodity: !COVERED_COMMODITIES.includes(fields.commodity) && { code: 'lot-commodity-missing' },
    buyer: lengthProblem(buyer),
    harvestFrom: dayProblem(harvestFrom),
    harvestTo: dayProblem(harvestTo) || (harvestTo < harvestFrom && { code: 'lot-day', variant: 'order' }),
  });
  return {
    lot: {
      name, commodity: fields.commodity, buyer: buyer || null, harvestFrom, harvestTo,
    },
    problems: Object.fromEntries(problems.filter(([, problem]) => problem)),
  };
}
