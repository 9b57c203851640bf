// Lines that people and spreadsheets add to a table, and that are no plots.
import { unitNamed } from '../../units.js';
import {
  fold, foldList, meansNothing, remembering, wordsOf,
} from '../../words.js';
import { looksLikeCoordinate } from '../table/cells.js';
import { readHeader } from '../table/readHeader.js';
import { readDecimal } from '../values/numbers.js';

const TOTAL_WORDS = foldList('total, totals, totaux, totales, totais, grand total, subtotal, sous-total');
// People are called this too.
const SUM_WORDS = foldList('sum, somme, suma, soma, jumlah');
const LONGEST_LABEL = 40;
const DEGREE_WORDS = new Set(foldList('deg, degrees, decimal degrees, dd, degrés, grados, graus, derajat, m'));
const RULE_MARKS = '-=_*+|`';
const RULE = /^[-=_*+|`\s]+$/;
const WORD = /^[a-z\u00c0-\uffff]/i;

const isFilled = (cell) => cell.trim() !== '';

const startOf = (text) => text.slice(0, 3).toLowerCase();

/** 'total' for "Total" or "Subtotal Kibo", 'sum' for a word that may be a name, else null. */
function labelKind(label) {
  if (label.length > LONGEST_LABEL) return null;
  const words = wordsOf(label);
  if (TOTAL_WORDS.includes(words[0]) || TOTAL_WORDS.includes(words.slice(0, 2).join(''))) return 'total';
  return SUM_WORDS.includes(words.filter((word) => word !== 'total').join('')) ? 'sum' : null;
}

/** Makes the test for a total or subtotal of `rows`, a list that grows. Each row is summed once. */
function totalTest(rows) {
  const sums = [];
  let summed = 0;
  let lastTotal = { sums: [], summed };

  function addsUp(cell, column) {
    const matches = (sum) => Math.abs(readDecimal(cell.trim()) / sum - 1) < 1e-6;
    const sinceTotal = sums[column] - (lastTotal.sums[column] ?? 0);
    return (summed > 1 && matches(sums[column])) || (summed > lastTotal.summed + 1 && matches(sinceTotal));
  }

  return (cells, first) => {
    const kind = labelKind(cells[first]);
    const isWord = (cell, column) => column > first && WORD.test(cell.trim()) && !unitNamed(cell);
    const hasWords = kind && cells.some(isWord);
    if (!kind || (kind === 'sum' && hasWords)) return false;
    rows.slice(summed).forEach((row) => row.cells.forEach((cell, column) => {
      sums[column] = (sums[column] ?? 0) + (readDecimal(cell.trim()) || 0);
    }));
    summed = rows.length;
    // A farm may be called Total, so figures that could be its position have to add up.
    const isTotal = cells.every((cell, column) => !looksLikeCoordinate(cell) || addsUp(cell, column))
      && (cells.some(addsUp) || (kind === 'total' && !hasWords && cells.filter(isFilled).length < 4));
    if (isTotal) lastTotal = { sums: sums.slice(), summed };
    return isTotal;
  };
}

/**
 * Makes the function that says why a line is no plot: 'blank', 'comment', 'rule', 'header' or 'total',
 * else null. `rows` is the growing list of the plots above it.
 */
export function extraLineTest(headers, rows) {
  const isTotal = totalTest(rows);
  const foldedHeaders = headers.map(fold);
  const isHeader = (cells) => foldedHeaders.every((header, column) => fold(cells[column] ?? '') === header);
  // Folding is slow, and nearly every row is told from a header or a total by its first letters.
  const foldedStart = remembering(fold);
  const headerStart = fold(startOf(headers.find(Boolean)));
  const totalStarts = new Set([...TOTAL_WORDS, ...SUM_WORDS].map(startOf));

  return (cells) => {
    const first = cells.findIndex(isFilled);
    if (first === -1) return 'blank';
    const start = startOf(cells[first].trim());
    if (start[0] === '#' && !/^#\d/.test(start) && !/\d/.test(cells.slice(first + 1).join(''))) {
      return 'comment';
    }
    if (RULE_MARKS.includes(start[0]) && RULE.test(cells.join(''))) return 'rule';
    if (foldedStart(start) === headerStart && isHeader(cells)) return 'header';
    return totalStarts.has(start) && isTotal(cells, first) ? 'total' : null;
  };
}

/** Whether a row under the header only gives the columns' units, such as "deg, deg, acres". */
export const isUnitsRow = (cells, headers) => cells.every((cell, column) => {
  if (meansNothing(cell.trim()) || fold(cell) === '') return true;
  // Lima and Rai are surnames as well as units.
  return (unitNamed(cell) || DEGREE_WORDS.has(fold(cell))) && readHeader(headers[column] ?? '').field !== 'farmer_name';
});
