// Rows that people and spreadsheets add to a table, and that are no plots.
import { unitNamed } from '../../units.js';
import { fold, foldList, meansNothing } from '../../words.js';
import { readDecimal } from '../values/numbers.js';

const TOTAL_WORDS = new Set(foldList(`total, totals, grand total, subtotal, sum, sous-total, total général,
  totaux, somme, total general, suma, total geral, soma, jumlah, jumlah total`));
const LONGEST_TOTAL_WORD = 20;
// A point or a boundary in one cell is longer.
const LONGEST_SUM = 13;
const DEGREE_WORDS = new Set(foldList('deg, degrees, decimal degrees, dd, degrés, grados, graus, derajat, m'));
const RULE = /^[-=_*+|`\s]+$/;

const numberIn = (cell) => readDecimal(cell.trim());

/** Makes the function that sums each column of a growing list of rows, each row once. */
function columnSums() {
  const sums = [];
  let summed = 0;
  return (rows) => {
    rows.slice(summed).forEach(({ cells }) => cells.forEach((cell, column) => {
      sums[column] = (sums[column] ?? 0) + (numberIn(cell) || 0);
    }));
    summed = rows.length;
    return sums;
  };
}

function isTotal(cells, first, rowsAbove, sumsOf) {
  const label = cells[first].trim();
  if (label.length > LONGEST_TOTAL_WORD || !TOTAL_WORDS.has(fold(label))) return false;
  const figures = cells.filter((cell) => /\d/.test(cell));
  if (figures.length < 3 && figures.every((cell) => cell.length < LONGEST_SUM)) return true;
  // A farm may be called Total, so a row with figures enough for a position has to add up.
  const sums = sumsOf(rowsAbove);
  const addsUp = (cell, column) => Math.abs(numberIn(cell) / sums[column] - 1) < 1e-6;
  return rowsAbove.length > 1 && cells.filter(addsUp).length > 1;
}

/**
 * Makes the test for a blank row, a rule of dashes, a # comment, a repeated header or a total.
 * Nearly every row is told from those by its first letter.
 */
export function extraRowTest(headers) {
  const sumsOf = columnSums();
  const foldedHeaders = headers.map(fold);
  const firstHeader = foldedHeaders.find(Boolean) ?? '';
  const initials = `tsgj#-=_*+|\`${headers.find(Boolean)[0].toLowerCase()}${firstHeader.slice(0, 1)}`;
  const isHeader = (cells, first) => fold(cells[first]) === firstHeader
    && foldedHeaders.every((header, column) => fold(cells[column] ?? '') === header);

  return (cells, rowsAbove) => {
    const first = cells.findIndex((cell) => cell.trim() !== '');
    if (first === -1) return true;
    const initial = cells[first].trim()[0].toLowerCase();
    if (!initials.includes(initial)) return false;
    if (initial === '#' && !cells.slice(1).some((cell) => /\d/.test(cell))) return true;
    return RULE.test(cells.join('')) || isHeader(cells, first) || isTotal(cells, first, rowsAbove, sumsOf);
  };
}

/** Whether a row under the header only gives the columns' units, such as "deg, deg, acres". */
export const isUnitsRow = (cells) => cells.every((cell) => (
  meansNothing(cell.trim()) || fold(cell) === '' || unitNamed(cell) || DEGREE_WORDS.has(fold(cell))
));
