import { plotIdKey } from '../../farm/plotIds.js';
import { eachInSteps } from '../../steps.js';
import { meansNothing } from '../../words.js';
import { textReader } from '../rows/readRow.js';
import { cellText, sampleOf } from '../table/cells.js';
import { RANKS, readHeader } from '../table/readHeader.js';

// "2" or "02", as a spreadsheet may write it.
const PLAIN_NUMBER = /^0*(\d\d?)(?:[.,]0)?$/;
// "P2", "Parcelle 2", "2a", "B" or "II". These may as well be whole IDs, so only their use can tell.
const LABEL = /^(?:(?:p|plot|parc[a-z]*|talh[aã]o|lote?|field|kebun|lahan|n[o°º])[ .#-]*0*(\d\d?)|\d\d?[a-z]|[a-z]|[ivx]{2,4})$/i;
const STILL_TO_COME = /^(0+|tbd|tba|x{2,}|\?+)$/i;
const MOST_PLOTS_OF_MEMBER = 30;

/** The one spelling of a code that could count a member's plots, else null. */
function numberOf(code) {
  if (code.length > 14) return null;
  return PLAIN_NUMBER.exec(code)?.[1] ?? (LABEL.test(code) ? code : null);
}

/** Whether a file's numbers start again with each member, rather than run on through the register. */
function restartsWithEachMember(pairs) {
  const numbered = pairs.filter(({ number, memberId }) => number && memberId);
  if (numbered.length === 0 || 2 * numbered.length < pairs.filter(({ code }) => code).length) return false;
  const membersWith = new Map(numbered.map(({ number }) => [number.toLowerCase(), new Set()]));
  numbered.forEach(({ number, memberId }) => membersWith.get(number.toLowerCase()).add(memberId));
  const shared = numbered.filter(({ number }) => membersWith.get(number.toLowerCase()).size > 1);
  const members = new Set(numbered.map(({ memberId }) => memberId));
  return 2 * (membersWith.get('1')?.size ?? 0) > members.size
    || (shared.length > 0 && numbered.every(({ number }) => number <= MOST_PLOTS_OF_MEMBER))
    || (shared.length > 2 && 2 * shared.length >= numbered.length);
}

/** Whether a site's plot IDs are `<member ID>-<number>` more often than bare numbers. */
const numbersWithinMembers = (farms) => farms.reduce((lead, { plotId, memberId }) => {
  if (!plotId) return lead;
  if (memberId && plotIdKey(plotId).startsWith(plotIdKey(`${memberId}-`))) return lead + 1;
  return /^\d+$/.test(plotId) || numberOf(plotId) ? lead - 1 : lead;
}, 0) > 0;

/**
 * A column of plot IDs that only the site can tell: it holds the site's IDs, or numbers that need a member.
 */
export function plotIdColumnBySite(table, columns, siteFarms, finder) {
  const taken = new Set(Object.values(columns));
  // A row number may equal a plot ID by chance.
  const isKnown = (text) => !/^\d{1,4}$/.test(text) && finder.withPlotId(text);
  const sample = sampleOf(table.rows);
  const column = table.headers.findIndex((header, index) => !taken.has(index) && (
    2 * sample.filter(({ cells }) => isKnown(cellText(cells[index]))).length >= sample.length
    || (readHeader(header).field === 'plot_id' && readHeader(header).rank < RANKS.vague && numbersWithinMembers(siteFarms))
  ));
  return column === -1 ? undefined : column;
}

export const takenFinding = (plotId, rival) => (
  { code: 'id-conflict', variant: 'taken', params: { text: plotId, name: rival.farmerName } }
);

/**
 * Makes the reader of the nth row's `{ plotId, finding }`. A number within a member becomes `<member
 * ID>-<number>`. The site's own IDs decide that before the file does, so that a file of one row matches
 * too.
 */
export function* plotIdReader(table, { columns, plotNumbers }, siteFarms, finder) {
  const textAt = textReader(table);
  const codeAt = (cell) => {
    const text = textAt(cell);
    return meansNothing(text) || STILL_TO_COME.test(text) ? '' : text;
  };
  const pairOf = ({ cells }) => {
    const code = codeAt(cells[columns.plot_id]);
    return {
      code, memberId: finder.memberSpelling(codeAt(cells[columns.member_id])), number: numberOf(code),
    };
  };
  const pairs = [];
  yield* eachInSteps(table.rows, (row) => pairs.push(pairOf(row)), 0, 0);
  // A file of refused rows says how the whole file was numbered.
  let joins = plotNumbers && plotNumbers === 'in-member';
  const joinsNumbers = () => {
    joins ??= numbersWithinMembers(siteFarms) || restartsWithEachMember(pairs);
    return joins;
  };

  return (index) => {
    const { code, memberId, number } = pairs[index];
    if (!number) return { plotId: code };
    const joined = [number, LABEL.exec(code)?.[1]].filter(Boolean).map((each) => `${memberId}-${each}`);
    const known = memberId && joined.find((plotId) => finder.withPlotId(plotId));
    if (known) return { plotId: known };
    const bare = finder.withPlotId(code);
    const isOthers = memberId && bare?.memberId && plotIdKey(bare.memberId) !== plotIdKey(memberId);
    if (bare && !isOthers) return { plotId: code };
    if (!joinsNumbers()) {
      // It may be this member's own plot 2, and must not overwrite another's.
      const isDoubtful = isOthers && number <= MOST_PLOTS_OF_MEMBER;
      return isDoubtful ? { plotId: '', finding: takenFinding(code, bare) } : { plotId: code };
    }
    if (memberId) return { plotId: joined[0] };
    return { plotId: '', finding: { code: 'id-conflict', variant: 'number', params: { text: code } } };
  };
}
