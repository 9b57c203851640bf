import { looksLikeCoordinate } from '../table/cells.js';
import * as Papa from './papa.cjs';

const BATCH_LINES = 100;
const BATCH_LENGTH = 50000;
const MAX_CELL_LINES = 150;

// Papa Parse is ten times slower on Hermes when it has to guess the line ending.
const parse = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' });

// In `a, "b, c"` the space hides the quote from the parser.
const hasSpacedQuote = (cells) => cells.some((cell) => cell[0] === ' ' && cell.trimStart()[0] === '"');

/**
 * Reads lines into records, `{ cells, hasOpenQuote }`, a batch at a time. Left to itself a CSV parser
 * lets one stray quote swallow the rows after it, so a batch that does not give one record for each
 * line is read again line by line.
 */
export class CsvRecords {
  /** `width` is the number of cells in a full row. */
  constructor(lines, { delimiter, start = 0, width = 3 }) {
    Object.assign(this, {
      lines, delimiter, width, position: start, openUntil: 0,
    });
    this.spacedQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g');
  }

  get isDone() {
    return this.position >= this.lines.length;
  }

  /** Passes over empty lines, and returns how many. */
  skipEmpty() {
    const start = this.position;
    while (this.lines[this.position] === '') this.position += 1;
    return this.position - start;
  }

  nextBatch() {
    const { lines, delimiter, position } = this;
    let end = position;
    let length = 0;
    while (end < lines.length && end < position + BATCH_LINES && length < BATCH_LENGTH) {
      length += lines[end].length;
      end += 1;
    }
    const { data, errors } = parse(lines.slice(position, end).join('\n'), delimiter);
    if (errors.length === 0 && data.length === end - position && !data.some(hasSpacedQuote)) {
      this.position = end;
      return data.map((cells) => ({ cells, hasOpenQuote: false }));
    }
    const records = [];
    while (this.position < end) records.push(this.next());
    return records;
  }

  next() {
    const line = this.lines[this.position];
    this.position += 1;
    if (!line.includes('"')) return { cells: line.split(this.delimiter), hasOpenQuote: false };
    const { cells, isOpen } = this.parseOne(line);
    const whole = cells ?? (isOpen ? this.continueFrom(line) : null);
    // Quotes that pair up without enclosing a cell, as in "Kofi" Boadu, are just letters.
    return { cells: whole ?? line.split(this.delimiter), hasOpenQuote: !whole && isOpen };
  }

  parseOne(text) {
    let { data, errors } = parse(text, this.delimiter);
    if (data.some(hasSpacedQuote)) ({ data, errors } = parse(text.replace(this.spacedQuote, '$1"'), this.delimiter));
    // Papa Parse takes spaces after a closing quote only before a separator or a line end.
    if (errors.length > 0 && text.endsWith(' ')) return this.parseOne(text.trimEnd());
    return {
      cells: errors.length === 0 && data.length === 1 ? data[0] : null,
      isOpen: errors.length > 0 && errors.every((error) => error.code === 'MissingQuotes'),
    };
  }

  /** The record of a quoted cell with line breaks in it, or null when the quote is a stray one. */
  continueFrom(firstLine) {
    const { lines, position } = this;
    if (position + 1 < this.openUntil) return null;
    // A line of figures alone is a corner in a list.
    const isFullRow = (line) => line.split(this.delimiter).length >= this.width && /[a-z]/i.test(line)
      && line.split(this.delimiter).some(looksLikeCoordinate);
    const startsFull = isFullRow(firstLine);
    const last = Math.min(lines.length, position + MAX_CELL_LINES);
    for (let end = position; end < last; end += 1) {
      if (startsFull && isFullRow(lines[end])) return null;
      if (!lines[end].includes('"')) continue;
      const { cells, isOpen } = this.parseOne(lines.slice(position - 1, end + 1).join('\n'));
      if (cells) this.position = end + 1;
      if (!isOpen) return cells;
    }
    // None of these lines closes a quote, so they need not be tried for the next stray one.
    this.openUntil = last;
    return null;
  }
}
