const isDigits = (cell) => /^\d+$/.test(cell?.trim());

const TEXT_FIELDS = ['farmer_name', 'village', 'district', 'country', 'commodity', 'size_unit', 'polygon'];

/**
 * Makes the test for an unquoted decimal comma. "4,8" pushes the rest of its row to the right, which
 * goes unseen when only an empty cell falls off the end, and would be read as 4.
 */
export function shiftedCellsTest({ delimiter, headers, rows }, columns) {
  if (delimiter !== ',' || columns.size === undefined) return () => false;
  const next = columns.size + 1;
  const isSplit = (cells) => isDigits(cells[columns.size]) && isDigits(cells[next]);
  if (!headers[next]) return isSplit;

  const isLong = ({ cells }) => cells.length > headers.length;
  const holdsWords = TEXT_FIELDS.some((field) => columns[field] === next);
  if (!holdsWords) {
    // Some programs end every row with a separator.
    return rows.every(isLong) ? () => false : (cells) => isLong({ cells }) && isSplit(cells);
  }
  const hasWords = rows.some(({ cells }) => cells[next]?.trim() && !isDigits(cells[next]));
  return (cells) => (hasWords || isLong({ cells })) && isSplit(cells);
}
