import { plotIdKey } from '../../farm/plotIds.js';
import { meansNothing } from '../../words.js';
import { textReader } from '../rows/readRow.js';

// "2", "02", "P2", "Parcelle 2" or "B".
const NUMBER_IN_MEMBER = /^(?:([a-z]{1,10}\.? ?)?0*(\d\d?)(?:[.,]0)?|([a-z]))$/i;

/** The one spelling of a code that could count a member's plots, else null. */
function numberOf(code, memberId) {
  const match = code.length < 16 && code !== memberId && NUMBER_IN_MEMBER.exec(code);
  if (!match) return null;
  return match[1] || match[3] ? code : match[2];
}

/** Whether a file's numbers start again with each member, rather than run on through the register. */
function restartsWithEachMember(pairs) {
  const numbered = pairs.filter(({ number, memberId }) => number && memberId);
  if (numbered.length === 0 || 2 * numbered.length < pairs.filter(({ code }) => code).length) return false;
  const countOf = (list, keyOf) => new Set(list.map(keyOf)).size;
  const firsts = numbered.filter(({ number }) => /^(\D*0*1|a)$/i.test(number));
  return 2 * countOf(firsts, ({ memberId }) => memberId) > countOf(numbered, ({ memberId }) => memberId)
    || 2 * countOf(numbered, ({ number }) => number) <= countOf(numbered, (pair) => `${pair.memberId} ${pair.number}`);
}

/** Above 0 when a site's plot IDs are mostly `<member ID>-<number>`, below when they are bare numbers. */
const siteLeaning = (farms) => farms.reduce((sum, { plotId, memberId }) => {
  if (!plotId) return sum;
  if (memberId && plotIdKey(plotId).startsWith(plotIdKey(`${memberId}-`))) return sum + 1;
  return /^\d+$/.test(plotId) || numberOf(plotId, memberId) ? sum - 1 : sum;
}, 0);

/**
 * Makes the reader of a row's `{ plotId, finding }`. A number within a member becomes `<member ID>-<number>`.
 * The site's own IDs decide that before the file does, so that a file of one row matches too.
 */
export function plotIdReader(table, { columns, plotNumbers }, siteFarms, farmWithPlotId) {
  const textAt = textReader(table);
  const codeAt = (cell) => {
    const text = textAt(cell);
    return meansNothing(text) ? '' : text;
  };
  const pairOf = ({ cells }) => {
    const code = codeAt(cells[columns.plot_id]);
    const memberId = codeAt(cells[columns.member_id]);
    return { code, memberId, number: numberOf(code, memberId) };
  };
  // A file of refused rows says how the whole file was numbered.
  let joins = plotNumbers && plotNumbers === 'in-member';
  const joinsNumbers = () => {
    joins ??= siteLeaning(siteFarms) > 0 || restartsWithEachMember(table.rows.map(pairOf));
    return joins;
  };

  return (source) => {
    const { code, memberId, number } = pairOf(source);
    if (!number) return { plotId: code };
    const joined = `${memberId}-${number}`;
    if (memberId && farmWithPlotId(joined)) return { plotId: joined };
    const bare = farmWithPlotId(code);
    const isBare = bare && (!memberId || !bare.memberId || plotIdKey(bare.memberId) === plotIdKey(memberId));
    if (isBare || !joinsNumbers()) return { plotId: code };
    if (memberId) return { plotId: joined };
    return { plotId: '', finding: { code: 'id-conflict', variant: 'number', params: { text: code } } };
  };
}
