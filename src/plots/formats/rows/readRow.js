import { readCommodity } from '../../commodities.js';
import { readCountry } from '../../countries.js';
import { TEXT_FIELDS } from '../../farm/fields.js';
import { ACCURACY_GATE_M } from '../../limits.js';
import {
  excerpt, meansNothing, remembering, wordsOf,
} from '../../words.js';
import { shiftedCellsTest } from '../csv/shiftedCells.js';
import { cellText, unguardFormula, valueText } from '../table/cells.js';
import { placeColumnOf } from '../table/matchColumns.js';
import { readDecimal } from '../values/numbers.js';
import { Questions } from './questions.js';
import { dateReader } from './readDate.js';
import { positionReader } from './readPosition.js';
import { sizeReader } from './readSize.js';

const NAME_PARTS = ['name_middle', 'name_rest', 'name_last'];

/** A spreadsheet turns "00123" into 123, and a long number into 1.23457E+15. */
export function isRespeltNumber(text, stored) {
  if (!stored || text === stored || !/^\+?\d+(\.\d+)?$/.test(stored)) return false;
  const number = readDecimal(text);
  return /e\+/i.test(text) ? Math.abs(number / stored - 1) < 0.005 : number === Number(stored) && text.length < stored.length;
}

/** Makes the reader of a cell as the user's own text. */
export const textReader = (table) => (
  table.format === 'csv' ? (cell) => unguardFormula(cellText(cell)) : cellText
);

/** The same for a cell that may only respell what is `stored`. */
export function wordsReader(table) {
  const textAt = textReader(table);
  return (cell, stored) => {
    const text = textAt(cell);
    return stored && isRespeltNumber(text, stored) ? stored : text;
  };
}

/**
 * Makes the reader of what a row itself says: `plot`, the inputs of checkPlot, and the `findings` met on
 * the way. A text is '' for an empty cell, and null or undefined without a column. `known`, the farm
 * that the row updates, only settles how a cell is spelt. `fallbackName` serves a new farm without a name.
 * The reader's `questions()` gives what the rows read so far have left open.
 */
export function rowReader(table, choices, siteFarms) {
  const { columns } = choices;
  const questions = new Questions();
  const readPosition = positionReader(table, choices, questions, siteFarms);
  const readSize = sizeReader(table, choices, questions);
  const readDate = dateReader(table, choices, questions);
  const isShifted = shiftedCellsTest(table, columns);
  const commodityOf = remembering(readCommodity);
  const countryOf = remembering(readCountry);
  const textAt = textReader(table);
  const readWords = wordsReader(table);
  const textColumns = TEXT_FIELDS.map(({ name, column }) => ({ name, column: columns[column] }))
    .filter(({ column }) => column !== undefined);
  const { accuracy: accuracyColumn, country: countryColumn, commodity: commodityColumn } = columns;
  const nameColumns = NAME_PARTS.map((field) => columns[field]).filter((column) => column !== undefined);
  const placeColumn = placeColumnOf(table, choices);

  function wholeName(name, cells) {
    // Some files give the whole name beside its parts.
    const words = name.includes(' ') ? wordsOf(name) : [];
    const isInName = (part) => words.length > 1 && wordsOf(part).every((word) => words.includes(word));
    const parts = nameColumns.map((column) => valueText(cells[column])).filter((part) => !isInName(part));
    return [name, ...parts].filter(Boolean).join(' ');
  }

  function readCommodityOf(cells, known) {
    const named = commodityOf(readWords(cells[commodityColumn], known?.commodityOther));
    if (named.commodity !== 'other') return named;
    const word = named.commodityOther ?? textAt(cells[columns.commodity_other]);
    const isUnknown = word && commodityOf(word).commodityOther;
    const meaning = isUnknown && questions.meaningOf(word, 'words', choices);
    return meaning && meaning !== 'other'
      ? { commodity: meaning, commodityOther: null }
      : { commodity: 'other', commodityOther: word };
  }

  function readCountryOf(cells) {
    const text = textAt(cells[countryColumn]);
    // NA is Namibia.
    const isBlank = meansNothing(text) && text !== 'NA';
    const country = isBlank ? null : countryOf(text) ?? questions.meaningOf(text, 'countryWords', choices);
    if (country || isBlank) return { country };
    const finding = { code: 'country-unknown', params: { text: excerpt(text) } };
    return { country, unreadCountry: { text: excerpt(text), finding } };
  }

  function readAccuracy(cells, shape) {
    // Beside a boundary, a form's accuracy column belongs to some point.
    const isOwn = accuracyColumn !== undefined && !(shape?.corners && table.format === 'csv');
    const inColumn = isOwn ? readDecimal(valueText(cells[accuracyColumn]).replace(/ ?m$/i, '')) : NaN;
    const metres = inColumn || shape?.accuracyM;
    return metres > 0 && metres < Infinity ? metres : null;
  }

  const unread = (read) => (read?.finding ? { text: read.text ?? '', finding: read.finding } : null);

  function readRow({ cells, fault, ordinal }, place, known) {
    const shape = readPosition(cells);
    const measure = readSize(cells, known);
    const when = readDate(cells, known);
    const accuracyM = readAccuracy(cells, shape);
    const crop = commodityColumn === undefined ? undefined : readCommodityOf(cells, known);
    const plot = {
      plotId: null,
      farmerName: null,
      memberId: null,
      village: null,
      district: null,
      source: 'imported',
      declaredSize: measure.size ?? null,
      sizeUnit: measure.unit ?? null,
      unreadSize: unread(measure),
      point: shape?.point ?? null,
      polygon: shape?.corners ?? null,
      unreadShape: unread(shape),
      accuracyM,
      lowAccuracy: accuracyM > ACCURACY_GATE_M,
      capturedAt: when.date ?? null,
      commodity: crop?.commodity,
      commodityOther: crop?.commodityOther,
    };
    for (let index = 0; index < textColumns.length; index += 1) {
      const { name, column } = textColumns[index];
      plot[name] = readWords(cells[column], known?.[name]);
    }
    if (nameColumns.length > 0) plot.farmerName = wholeName(plot.farmerName ?? '', cells);
    if (countryColumn !== undefined) Object.assign(plot, readCountryOf(cells));

    const findings = when.finding ? [when.finding] : [];
    const unreadable = fault ?? (isShifted(cells) && { code: 'row-unreadable', variant: 'cells' });
    const fallbackName = plot.farmerName || textAt(cells[placeColumn]) || (choices.numberPlots ? `Plot ${ordinal ?? place}` : '');
    return { plot, findings: unreadable ? [unreadable] : findings, fallbackName };
  }

  return Object.assign(readRow, { questions: () => questions.list() });
}
