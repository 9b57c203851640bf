import { unitNamed } from '../../units.js';
import { excerpt, remembering } from '../../words.js';
import { isEuFile, sampleRows, valueText } from '../table/cells.js';
import { readHeader } from '../table/readHeader.js';
import { plainDigits, readPlainNumber, readingsOf } from '../values/numbers.js';

// A spreadsheet saves about ten digits of a number.
const RESPELT_WITHIN = 1e-8;
const EXPORTED_MARKS = { ',': 'point', ';': 'comma' };
const NO_UNIT = { unit: null, finding: null };

/** "2,5 ha" as the readings of its number and the word after it. */
function splitSize(text) {
  const [, number, word] = /^([^a-z]*(?:e[-+]?\d+)?)(.*)$/i.exec(plainDigits(text).slice(0, 80)) ?? ['', '', ''];
  return { ...readingsOf(number), word };
}

/** A cell's `text`, the readings of its number, and the word after it. */
function readSizeCell(cell) {
  const text = valueText(cell);
  const mayBeThousands = typeof cell !== 'number' && text[text.length - 4] === '.';
  const plain = mayBeThousands ? NaN : readPlainNumber(text);
  const { point, comma, word } = Number.isNaN(plain) ? splitSize(text) : { point: plain, comma: plain, word: '' };
  return {
    text, point, comma, word,
  };
}

/** The decimal marks that the sizes of a file prove, of 'point' and 'comma'. */
function provenMarks(table, columns) {
  const marks = new Set();
  new Set(table.rows.map(({ cells, fault }) => !fault && cells[columns.size])).forEach((text) => {
    if (typeof text !== 'string') return;
    // Splitting is slow, and a cell with only a mark that is proven already has little to add.
    const isNews = (text.includes('.') && !marks.has('point')) || (text.includes(',') && !marks.has('comma'));
    if (!isNews) return;
    const { point, comma } = splitSize(text);
    if (Number.isNaN(point) !== Number.isNaN(comma)) marks.add(Number.isNaN(comma) ? 'point' : 'comma');
  });
  return Array.from(marks);
}

/** The one decimal mark that a file's sizes prove, else null. */
export function provenMark(table, columns) {
  const marks = provenMarks(table, columns);
  return marks.length === 1 ? marks[0] : null;
}

/** Whether a file's coordinates have decimal commas. */
function hasDecimalCommas(table, columns) {
  const column = columns.latitude ?? columns.point ?? columns.polygon;
  return sampleRows(table, column).some(({ cells }) => (
    typeof cells[column] === 'string' && !cells[column].includes('.') && /\d,\d/.test(cells[column]) && cells[column] !== '0,0'
  ));
}

/**
 * Makes the reader of a row's `{ size, unit }`, either of them null when not given, or its
 * `{ finding, text }`. `known` is the farm that the row would update.
 */
export function sizeReader(table, choices, questions) {
  const { columns } = choices;
  const header = table.headers[columns.size];
  const unitColumn = columns.size_unit;
  const isEuArea = header === 'Area' && isEuFile(table) && unitColumn === undefined;
  const headerWord = isEuArea ? 'ha' : header && readHeader(header).unit;
  const readingsIn = remembering(readSizeCell);
  const isAnswered = choices.decimalMark || choices.unitWords;
  const defaultUnit = choices.unit ?? choices.defaultUnit;
  const unitOfWord = remembering(unitNamed);
  const evidence = remembering(() => (
    { marks: provenMarks(table, columns), commasBeside: hasDecimalCommas(table, columns) }
  ));

  /** The one unit that a cell, its unit column and its header name between them. */
  function readUnit(words) {
    let unit = null;
    for (let index = 0; index < words.length; index += 1) {
      const word = words[index];
      const named = word ? unitOfWord(word) ?? questions.meaningOf(word, 'unitWords', choices) : unit;
      if (word && (!named || named === 'foreign')) return { finding: { code: 'unit-unknown', params: { text: excerpt(word) } } };
      if (unit && named !== unit) return { finding: { code: 'unit-unknown', variant: 'conflict', params: { first: unit, second: named } } };
      unit = named;
    }
    return { unit, finding: null };
  }

  /** The mark that the file vouches for in "1.234" or "1,234". */
  function markByFile(text, unit) {
    const written = text.includes(',') ? 'comma' : 'point';
    if (columns.export_key !== undefined && written === EXPORTED_MARKS[table.delimiter]) return written;
    const { marks, commasBeside } = evidence();
    if (marks.length > 0) return marks.length === 1 ? marks[0] : null;
    if (written === 'comma') return commasBeside ? 'comma' : null;
    // The point is the decimal mark of our own files, so "1.234" is doubted only where "1,234" is at home.
    return !commasBeside && (table.delimiter === ',' || unit !== 'm2') ? 'point' : null;
  }

  function chooseReading({ point, comma }, text, unit, known) {
    if (point === comma || Number.isNaN(point)) return comma;
    if (Number.isNaN(comma)) return point;
    const readings = { point, comma };
    const vouched = markByFile(text, unit);
    const decimal = Math.min(point, comma);
    // A spreadsheet changes the decimal mark of what it saves, but adds no thousands separator.
    const isRespelt = decimal === known?.declaredSize && (!vouched || evidence().commasBeside);
    if (!choices.decimalMark && (isRespelt || readings[vouched] === decimal)) return decimal;
    return readings[questions.answerTo('decimalMark', () => ({
      choice: 'decimalMark', header, example: excerpt(text), readings, answer: choices.decimalMark ?? vouched,
    }))] ?? null;
  }

  return (cells, known) => {
    const readings = readingsIn(cells[columns.size]);
    const { text } = readings;
    if (text === '') return { size: null, unit: null };
    // An export gives back what could not be read, among other numbers that say nothing about it.
    if (text === known?.unreadSize?.text && !isAnswered) return known.unreadSize;
    const beside = unitColumn === undefined ? '' : valueText(cells[unitColumn]);
    // With its unit, which is not kept otherwise.
    const unusable = (finding) => ({ finding, text: `${text} ${beside || (!readings.word && headerWord) || ''}`.trim() });
    if (!(readings.point > 0 || readings.comma > 0)) {
      return { finding: { code: 'size-invalid', variant: 'text', params: { text: excerpt(text) } }, text };
    }

    const hasWord = readings.word || beside || headerWord;
    const { unit, finding } = hasWord ? readUnit([readings.word, beside, headerWord]) : NO_UNIT;
    if (finding) return unusable(finding);
    const size = chooseReading(readings, text, unit ?? defaultUnit, known);
    if (size === null) {
      const [small, large] = [readings.point, readings.comma].sort((a, b) => a - b);
      return unusable({ code: 'number-ambiguous', params: { text: excerpt(text), small, large: String(large) } });
    }
    const isRespelt = known && Math.abs(size / known.declaredSize - 1) < RESPELT_WITHIN;
    return { size: isRespelt ? known.declaredSize : size, unit };
  };
}
