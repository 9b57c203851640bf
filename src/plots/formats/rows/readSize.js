import { unitNamed } from '../../units.js';
import { excerpt, remembering } from '../../words.js';
import { valueText } from '../table/cells.js';
import { plainDigits, readPlainNumber, readingsOf } from '../values/numbers.js';
import { readHeader } from '../table/readHeader.js';

// A spreadsheet saves about ten digits of a number.
const RESPELT_WITHIN = 1e-8;

/** "2,5 ha" as the readings of its number and the word after it. */
function splitSize(text) {
  const [, number, word] = /^([^a-z]*(?:e[-+]?\d+)?)(.*)$/i.exec(plainDigits(text).slice(0, 80)) ?? ['', '', ''];
  return { ...readingsOf(number), word };
}

/** The decimal mark that a column's cells prove, as 'point' or 'comma'; 'both' or null when they do not. */
function provenMark(table, column) {
  const marks = new Set();
  table.rows.forEach(({ cells, fault }) => {
    if (fault || typeof cells[column] !== 'string') return;
    const { point, comma } = splitSize(cells[column]);
    if (Number.isNaN(point) !== Number.isNaN(comma)) marks.add(Number.isNaN(comma) ? 'point' : 'comma');
  });
  return marks.size > 1 ? 'both' : Array.from(marks)[0] ?? null;
}

/** The one unit that a cell, its unit column and its header name between them. */
function readUnit(...given) {
  const words = given.filter(Boolean);
  const unknown = words.find((word) => (unitNamed(word) ?? 'foreign') === 'foreign');
  if (unknown) return { finding: { code: 'unit-unknown', params: { text: excerpt(unknown) } } };
  const [first = null, second] = new Set(words.map(unitNamed));
  if (second) return { finding: { code: 'unit-unknown', variant: 'conflict', params: { first, second } } };
  return { unit: first };
}

/**
 * Makes the reader of a row's `{ size, unit }`, either of them null when not given, or its `{ finding }`.
 * `known` is the farm that the row would update.
 */
export function sizeReader(table, { columns, unit: fileUnit }) {
  const headerWord = columns.size === undefined ? null : readHeader(table.headers[columns.size]).unit;
  const unitOf = remembering((inCell) => remembering((beside) => readUnit(inCell, beside, headerWord)));
  const markOf = remembering((column) => (column === undefined ? null : provenMark(table, column)));

  // The point is the decimal mark of our own files, so "1.234" is doubted only where "1,234" is at home.
  const trustsPoint = (unit) => !['comma', 'both'].includes(markOf(columns.latitude))
    && (table.delimiter === ',' || unit !== 'm2');

  function chooseReading({ point, comma }, unit, known) {
    if (Number.isNaN(point) || point === comma) return comma;
    if (Number.isNaN(comma)) return point;
    if (point === known?.declaredSize || comma === known?.declaredSize) return known.declaredSize;
    const mark = markOf(columns.size);
    if (mark === 'comma') return comma;
    return mark === 'point' || (mark === null && Math.abs(point) < Math.abs(comma) && trustsPoint(unit)) ? point : null;
  }

  return (cells, known) => {
    if (known && columns.size === undefined) return { size: known.declaredSize, unit: null };
    const cell = cells[columns.size];
    const text = valueText(cell);
    if (text === '') return { size: null, unit: null };
    const mayBeThousands = typeof cell !== 'number' && text[text.length - 4] === '.';
    const plain = mayBeThousands ? NaN : readPlainNumber(text);
    const readings = Number.isNaN(plain) ? splitSize(text) : { point: plain, comma: plain, word: '' };
    const invalid = () => ({ finding: { code: 'size-invalid', variant: 'text', params: { text: excerpt(text) } } });
    if (!(readings.point > 0 || readings.comma > 0)) return invalid();

    const beside = columns.size_unit === undefined ? '' : valueText(cells[columns.size_unit]);
    const { unit, finding } = unitOf(readings.word)(beside);
    if (finding) return { finding };
    const size = chooseReading(readings, unit ?? fileUnit, known);
    if (size === null) {
      const [small, large] = [readings.point, readings.comma].sort((a, b) => a - b);
      return { finding: { code: 'number-ambiguous', params: { text: excerpt(text), small, large } } };
    }
    const isRespelt = known && Math.abs(size / known.declaredSize - 1) < RESPELT_WITHIN;
    return { size: isRespelt ? known.declaredSize : size, unit };
  };
}
