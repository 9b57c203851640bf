import { FileProblem } from '../FileProblem.js';
import { productionPlaceOf } from '../formats/export/euNames.js';
import { MAX_ROWS } from '../limits.js';

/**
 * @typedef {object} Entry One item of a lot's list.
 * @property {string} code a member ID or plot ID as it was listed; empty for a row that gives none
 * @property {'member'|'plot'} [kind] which of the two its column's header called it
 * @property {string} [farmId] a farm that was selected, and is followed whatever becomes of its code
 * @property {boolean} [mayBeSplit] that farm's shape could not be used, so a repair may yet make parts of it
 * @property {string[]} [chosen] the keys of the holders that the user chose, where several fit
 * @property {number} [row] the number of a row without a code
 * @property {string} [text] what that row said
 */

/** The same for two entries when one repeats the other. */
export const entryKey = ({
  farmId, code, kind, row, text,
}) => farmId ?? (code ? `${kind} ${code}` : `${row} ${text}`);

/** Some entries, and those of `more` that they lack. Throws a FileProblem past the limit of a lot. */
export function withEntries(entries, more) {
  const byKey = new Map();
  entries.concat(more).forEach((entry) => byKey.has(entryKey(entry)) || byKey.set(entryKey(entry), entry));
  if (byKey.size > MAX_ROWS) throw new FileProblem('list-too-long', { params: { limit: MAX_ROWS } });
  return Array.from(byKey.values());
}

export const entryOfFarm = (farm, siteName) => ({
  code: productionPlaceOf(farm, siteName), farmId: farm.id, ...(farm.unreadShape && { mayBeSplit: true }),
});

/** Gives each entry of some lines to `change(entry, line)`, which returns another, or null to take it out. */
function withLinesChanged(entries, lines, change) {
  const lineOf = new Map(lines.flatMap((line) => line.entries.map((entry) => [entryKey(entry), line])));
  const changed = entries.map((entry) => {
    const line = lineOf.get(entryKey(entry));
    return line ? change(entry, line) : entry;
  });
  return withEntries([], changed.filter(Boolean));
}

export const withoutLine = (entries, line) => withLinesChanged(entries, [line], () => null);

export const withCode = (entries, line, code) => withLinesChanged(entries, [line], () => ({ code }));

/** Settles that `line` means `holders`, and that each of the `others` means its match in the same sites. */
export function withAnswer(entries, line, holders, others) {
  const siteIds = new Set(holders.map(({ siteId }) => siteId));
  const inSites = ({ choices }) => choices.filter(({ siteId }) => siteIds.has(siteId));
  // A site says nothing about two members of that same site.
  const isSettled = (other) => Array.from(siteIds)
    .every((id) => other.choices.filter(({ siteId }) => siteId === id).length === 1);
  return withLinesChanged(entries, [line, ...others.filter(isSettled)], (entry, other) => (
    { ...entry, chosen: (other === line ? holders : inSites(other)).map(({ key }) => key) }
  ));
}
