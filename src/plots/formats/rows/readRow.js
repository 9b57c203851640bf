import { readCommodity } from '../../commodities.js';
import { readCountry } from '../../countries.js';
import { givenCommodity } from '../../farm/fields.js';
import { ACCURACY_GATE_M } from '../../limits.js';
import {
  excerpt, fold, meansNothing, remembering, wordsOf,
} from '../../words.js';
import { cellText, unguardFormula, valueText } from '../table/cells.js';
import { readDecimal } from '../values/numbers.js';
import { dateReader } from './readDate.js';
import { positionReader } from './readPosition.js';
import { sizeReader } from './readSize.js';
import { shiftedCellsTest } from '../csv/shiftedCells.js';

/** A spreadsheet turns "00123" into 123, and a long number into 1.23457E+15. */
function isRespeltNumber(text, stored) {
  if (!stored || !/^\+?\d+(\.\d+)?$/.test(stored)) return false;
  const number = readDecimal(text);
  return /e\+/i.test(text) ? Math.abs(number / stored - 1) < 0.005 : number === Number(stored) && text.length < stored.length;
}

/**
 * Makes the reader that turns a row into checkPlot's input, `plot`, and the `findings` met on the way.
 * Where a column is not matched, the `known` farm that the row updates keeps its value.
 */
export function rowReader(table, choices) {
  const { columns } = choices;
  const readPosition = positionReader(table, choices);
  const readSize = sizeReader(table, choices);
  const readDate = dateReader(table, choices);
  const isShifted = shiftedCellsTest(table, columns);
  const commodityOf = remembering(readCommodity);
  const countryOf = remembering(readCountry);
  const fileCommodity = readCommodity(choices.commodity ?? '');
  // EU files may name the place where they name no producer.
  const placeColumn = table.headers.findIndex((header) => fold(header) === 'productionplace');

  const textAt = table.format === 'csv' ? (cell) => unguardFormula(cellText(cell)) : cellText;

  function readWords(cells, column, stored) {
    if (column === undefined) return stored;
    const text = textAt(cells[column]);
    return stored && text !== stored && isRespeltNumber(text, stored) ? stored : text;
  }

  function readName(cells, known) {
    const name = readWords(cells, columns.farmer_name, known?.farmerName);
    const rest = columns.name_rest === undefined ? '' : valueText(cells[columns.name_rest]);
    if (!name || !rest) return name || rest;
    // Some files give the whole name beside its parts.
    const words = wordsOf(name);
    const isWhole = words.length > 1 && wordsOf(rest).every((word) => words.includes(word));
    return isWhole ? name : `${name} ${rest}`;
  }

  /** The row's own commodity, else null. */
  function readCommodityOf(cells, known) {
    if (columns.commodity === undefined) return known && givenCommodity(known) ? known : null;
    const named = commodityOf(readWords(cells, columns.commodity, known?.commodityOther));
    if (named.commodity !== 'other' || named.commodityOther) return named.commodity ? named : null;
    return { commodity: 'other', commodityOther: textAt(cells[columns.commodity_other]) };
  }

  function readCountryOf(cells, known, findings) {
    if (columns.country === undefined) return known ? known.country : choices.country;
    const text = cellText(cells[columns.country]);
    const country = countryOf(text);
    // An export fills in the site's country, which is no change to the farm.
    if (known && !known.country && country === choices.siteCountry) return null;
    if (country || meansNothing(text)) return country ?? (known ? null : choices.country);
    findings.push({ code: 'country-unknown', params: { text: excerpt(text) } });
    return known ? known.country : choices.country;
  }

  function readAccuracy(cells, shape) {
    // Beside a boundary, a form's accuracy column belongs to some point.
    if (shape?.corners && table.format === 'csv') return null;
    const metres = columns.accuracy === undefined
      ? shape?.accuracyM
      : readDecimal(valueText(cells[columns.accuracy]).replace(/ ?m$/i, ''));
    return metres > 0 && metres < Infinity ? metres : null;
  }

  return ({ cells, fault }, ordinal, known) => {
    const farmerName = readName(cells, known) || textAt(cells[placeColumn])
      || (choices.numberPlots ? known?.farmerName ?? `Plot ${ordinal}` : '');
    if (fault || isShifted(cells)) {
      return { name: farmerName, plot: null, findings: [fault ?? { code: 'row-unreadable', variant: 'cells' }] };
    }
    const shape = readPosition(cells);
    const measure = readSize(cells, known);
    const when = readDate(cells, known);
    const findings = [shape?.finding, measure.finding, when.finding].filter(Boolean);
    const ownCommodity = readCommodityOf(cells, known);
    const { commodity, commodityOther } = ownCommodity ?? fileCommodity;
    const accuracyM = readAccuracy(cells, shape);
    const plot = {
      farmerName,
      memberId: readWords(cells, columns.member_id, known?.memberId),
      village: readWords(cells, columns.village, known?.village),
      district: readWords(cells, columns.district, known?.district),
      country: readCountryOf(cells, known, findings),
      commodity,
      commodityOther,
      declaredSize: measure.size,
      sizeUnit: measure.unit ?? known?.sizeUnit ?? choices.unit,
      point: shape?.point,
      polygon: shape?.corners,
      accuracyM,
      lowAccuracy: accuracyM > ACCURACY_GATE_M,
      capturedAt: when.date ?? known?.capturedAt ?? choices.now,
      source: 'imported',
    };
    return {
      name: farmerName,
      plot,
      findings,
      lacksCommodity: !ownCommodity,
      lacksUnit: measure.size > 0 && !measure.unit,
    };
  };
}
