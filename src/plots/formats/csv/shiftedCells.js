const isDigits = (cell) => /^\d+$/.test(cell?.trim());

const NEVER_DIGITS = ['country', 'size_unit', 'polygon', 'point'];
const SELDOM_DIGITS = ['farmer_name', 'village', 'district', 'commodity'];

/**
 * Makes the test for an unquoted decimal comma. "4,8" pushes the rest of its row to the right, which
 * goes unseen when only an empty cell falls off the end, and would be read as 4.
 */
export function shiftedCellsTest({ delimiter, headers, rows }, columns) {
  if (delimiter !== ',' || columns.size === undefined) return () => false;
  const next = columns.size + 1;
  const isNext = (field) => columns[field] === next;
  const isSplit = (cells) => isDigits(cells[next]) && isDigits(cells[columns.size]);
  if (!headers[next] || NEVER_DIGITS.some(isNext)) return isSplit;

  const isLong = (cells) => cells.length > headers.length;
  const holdsWords = SELDOM_DIGITS.some(isNext);
  // Where rows stop short, a shifted one need not be long.
  if (holdsWords && rows.some(({ cells }) => cells.length === next)) return isSplit;
  // Some programs end every row with a separator.
  if (!holdsWords && rows.every(({ cells }) => isLong(cells))) return () => false;
  return (cells) => isLong(cells) && isSplit(cells);
}
