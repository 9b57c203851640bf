import { space } from '../../../themes/theme';

export const BOX_WIDTH = 36;
const SCROLL_BAR_WIDTH = 16;
const CODE_LETTER_WIDTH = 9;
const WIDEST_CODE = 190;

// Each column's least width, and its share of what is left over. Where room is short, the last `rank` goes.
const COLUMNS = [
  ['plotId', 100, 0.05, 1],
  ['farmerName', 124, 0.35, 0],
  ['memberId', 84, 0.05, 5],
  ['village', 80, 0.15, 4],
  ['commodity', 108, 0, 3],
  ['size', 86, 0, 2],
  ['findings', 130, 0.4, 0],
].map(([name, least, share, rank]) => ({
  name, least, share, rank,
}));

/**
 * The columns that fit `width`, given the `longest` texts. Widths are set rather than flexed, so that the
 * rows' scroll bar does not shift them under the headings.
 */
export const columnsFor = (width, longest) => {
  // Codes differ at their ends, so they are not cut short.
  const leastOf = ({ name, least }) => (
    name.endsWith('Id') ? Math.max(least, Math.min(WIDEST_CODE, (longest[name] + 1) * CODE_LETTER_WIDTH)) : least
  );
  let room = width - BOX_WIDTH - SCROLL_BAR_WIDTH;
  const fitting = [];
  for (const column of COLUMNS.filter(({ name }) => longest[name] !== 0).sort((a, b) => a.rank - b.rank)) {
    if (leastOf(column) > room) break;
    room -= leastOf(column);
    fitting.push(column);
  }
  return COLUMNS.filter((column) => fitting.includes(column)).map((column) => ({
    name: column.name,
    style: column.name === 'findings'
      ? { flex: 1, marginLeft: space.xs }
      : { width: leastOf(column) + Math.floor(column.share * room) },
  }));
};
