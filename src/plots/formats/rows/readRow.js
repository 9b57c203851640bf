import { readCommodity } from '../../commodities.js';
import { readCountry } from '../../countries.js';
import { TEXT_FIELDS } from '../../farm/fields.js';
import { ACCURACY_GATE_M } from '../../limits.js';
import {
  excerpt, fold, meansNothing, remembering, wordsOf,
} from '../../words.js';
import { shiftedCellsTest } from '../csv/shiftedCells.js';
import { cellText, unguardFormula, valueText } from '../table/cells.js';
import { readDecimal } from '../values/numbers.js';
import { dateReader } from './readDate.js';
import { positionReader } from './readPosition.js';
import { sizeReader } from './readSize.js';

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

/**
 * Makes the reader of what a row itself says: `plot`, the inputs of checkPlot, and the `findings` met on
 * the way. An input is undefined without a column, and '' or null for an empty cell. `known`, the farm
 * that the row updates, only settles how a cell is spelt. `fallbackName` serves a new farm without a name.
 */
export function rowReader(table, choices) {
  const { columns } = choices;
  const readPosition = positionReader(table, choices);
  const readSize = sizeReader(table, choices);
  const readDate = dateReader(table, choices);
  const isShifted = shiftedCellsTest(table, columns);
  const commodityOf = remembering(readCommodity);
  const countryOf = remembering(readCountry);
  const textAt = textReader(table);
  const textFields = TEXT_FIELDS.filter((field) => columns[field.column] !== undefined);
  // EU files may name the place where they name no producer.
  const placeColumn = table.headers.findIndex((header) => fold(header) === 'productionplace');

  function readWords(cell, stored) {
    const text = textAt(cell);
    return isRespeltNumber(text, stored) ? stored : text;
  }

  function withRestOfName(name, cells) {
    const rest = valueText(cells[columns.name_rest]);
    if (!name || !rest) return name || rest;
    // Some files give the whole name beside its parts.
    const words = wordsOf(name);
    const isWhole = words.length > 1 && wordsOf(rest).every((word) => words.includes(word));
    return isWhole ? name : `${name} ${rest}`;
  }

  function readCommodityOf(cells, known) {
    const named = commodityOf(readWords(cells[columns.commodity], known?.commodityOther));
    if (named.commodity !== 'other' || named.commodityOther) return named;
    return { commodity: 'other', commodityOther: textAt(cells[columns.commodity_other]) };
  }

  function readCountryOf(cells) {
    const text = textAt(cells[columns.country]);
    const country = countryOf(text);
    if (country || meansNothing(text)) return { country };
    const finding = { code: 'country-unknown', params: { text: excerpt(text) } };
    return { country, unreadCountry: { text: excerpt(text), finding } };
  }

  function readAccuracy(cells, shape) {
    // Beside a boundary, a form's accuracy column belongs to some point.
    if (shape?.corners && table.format === 'csv') return null;
    const metres = columns.accuracy === undefined
      ? shape?.accuracyM
      : readDecimal(valueText(cells[columns.accuracy]).replace(/ ?m$/i, ''));
    return metres > 0 && metres < Infinity ? metres : null;
  }

  const unread = (read) => (read?.finding ? { text: read.text ?? '', finding: read.finding } : null);

  return ({ cells, fault }, ordinal, known) => {
    const shape = readPosition(cells);
    const measure = readSize(cells, known);
    const when = readDate(cells, known);
    const accuracyM = readAccuracy(cells, shape);
    const plot = {
      declaredSize: measure.size ?? null,
      sizeUnit: measure.unit ?? null,
      unreadSize: unread(measure),
      point: shape?.point ?? null,
      polygon: shape?.corners ?? null,
      unreadShape: unread(shape),
      accuracyM,
      lowAccuracy: accuracyM > ACCURACY_GATE_M,
      capturedAt: when.date ?? null,
      source: 'imported',
    };
    textFields.forEach(({ name, column }) => {
      plot[name] = readWords(cells[columns[column]], known?.[name]);
    });
    if (columns.name_rest !== undefined) plot.farmerName = withRestOfName(plot.farmerName, cells);
    if (columns.commodity !== undefined) Object.assign(plot, readCommodityOf(cells, known));
    if (columns.country !== undefined) Object.assign(plot, readCountryOf(cells));

    const findings = when.finding ? [when.finding] : [];
    const unreadable = fault ?? (isShifted(cells) && { code: 'row-unreadable', variant: 'cells' });
    const fallbackName = plot.farmerName || textAt(cells[placeColumn]) || (choices.numberPlots ? `Plot ${ordinal}` : '');
    return { plot, findings: unreadable ? [unreadable] : findings, fallbackName };
  };
}
