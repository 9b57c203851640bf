import { COMMODITIES, readCommodity } from '../src/plots/commodities.js';
import { readCountry } from '../src/plots/countries.js';
import { IMPORT_FIELDS, matchColumns, missingFields } from '../src/plots/formats/table/matchColumns.js';
import { readDecimal } from '../src/plots/formats/values/numbers.js';
import { UNITS, unitNamed } from '../src/plots/units.js';
import { excerpt, fold } from '../src/plots/words.js';

const HEADERS_LISTED = 60;
const MISSING = {
  farmer_name: 'No column holds the name: use --column farmer_name=HEADER, or --number-plots.',
  position: 'No column holds the position: use --column for latitude and longitude, point or polygon.',
  size: 'No column holds the size, which points need: use --column size=HEADER, or give them all one with --size.',
};

function readColumnOption(text) {
  const [, name, header] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
  const field = name?.trim().toLowerCase();
  if (!IMPORT_FIELDS.includes(field)) {
    throw new Error(`Write --column FIELD=HEADER, where FIELD is one of: ${IMPORT_FIELDS.join(', ')}.`);
  }
  return [field, header.trim()];
}

function readUnitOption(word, option) {
  const unit = unitNamed(word);
  if (!UNITS.includes(unit)) throw new Error(`Give ${option} one of: ${UNITS.join(', ')}.`);
  return unit;
}

function readCountryOption(word, option) {
  const country = readCountry(word);
  if (!country) throw new Error(`Give ${option} a two-letter ISO code, such as GH.`);
  return country;
}

function readCommodityOption(word, option) {
  const { commodity, commodityOther } = readCommodity(word.trim());
  if (!commodity || commodityOther) throw new Error(`Give ${option} one of: ${COMMODITIES.join(', ')}.`);
  return commodity;
}

function readSizeOption(text) {
  const size = readDecimal(text.trim());
  // "2,500" could be either of two sizes.
  if (!(size > 0) || /,\d{3}$/.test(text)) throw new Error('Give --size a number above 0, such as 2.5.');
  return size;
}

/** Reads the uses of an option that takes WORD=MEANING. */
const wordsOption = (option, readMeaning) => (texts) => Object.fromEntries(texts.map((text) => {
  const [, word, meaning] = /^(.+)=([^=]+)$/s.exec(text) ?? [];
  if (!word) throw new Error(`Write ${option} WORD=MEANING.`);
  return [word.trim(), readMeaning(meaning, `${option} ${word}=`)];
}));

/** For each option that needs reading, its choice and its reader. */
const READERS = {
  commodity: ['commodity', (word) => word.trim()],
  unit: ['unit', (word) => readUnitOption(word, '--unit')],
  country: ['country', (word) => readCountryOption(word, '--country')],
  size: ['size', readSizeOption],
  word: ['words', wordsOption('--word', readCommodityOption)],
  countryWord: ['countryWords', wordsOption('--country-word', readCountryOption)],
  unitWord: ['unitWords', wordsOption('--unit-word', readUnitOption)],
};

export const quoted = (headers) => headers.slice(0, HEADERS_LISTED).map((header) => `"${header.length > 100 ? excerpt(header) : header}"`).join(', ');

const headerList = (table) => `The file's columns are ${quoted(table.headers)}.`;

function columnNamed(table, header) {
  if (table.headers.includes(header)) return table.headers.indexOf(header);
  const column = table.headers.findIndex((name) => fold(name) === fold(header));
  if (column === -1) throw new Error(`There is no column "${header}". ${headerList(table)}`);
  return column;
}

function chooseColumns(table, options) {
  const asked = Object.fromEntries((options.column ?? []).map(readColumnOption));
  const matched = matchColumns(table);
  const chosen = Object.fromEntries(Object.entries(asked).map(([field, header]) => (
    [field, header === '' ? undefined : columnNamed(table, header)]
  )));
  // A point column that the user names is not to be outvoted by axes that were only matched.
  const isSettled = (field) => field in asked || Boolean(asked.point && ['latitude', 'longitude'].includes(field));
  const kept = Object.entries(matched.columns)
    .filter(([field, column]) => !isSettled(field) && !Object.values(chosen).includes(column));
  const columns = { ...Object.fromEntries(kept), ...chosen };

  const questions = Object.entries(matched.contested).filter(([field]) => !isSettled(field));
  if (questions.length > 0) {
    throw new Error(questions.map(([field, rivals]) => (
      `Several columns could hold ${field} (${quoted(rivals.map((column) => table.headers[column]))}): choose with --column ${field}=HEADER.`
    )).join(' '));
  }
  const missing = missingFields(table, columns, options).map((field) => MISSING[field]);
  if (missing.length > 0) throw new Error([...missing, headerList(table)].join(' '));
  return columns;
}

/** The command's options as previewImport's choices. `options.hasFarms` says that rows may be updates. */
export function readingChoices(table, options) {
  const read = Object.entries(READERS).filter(([option]) => options[option] !== undefined)
    .map(([option, [choice, readOption]]) => {
      const [value, saved] = [readOption(options[option]), table.choices?.[choice]];
      return [choice, typeof value === 'object' ? { ...saved, ...value } : value];
    });
  const choices = { ...table.choices, ...options, ...Object.fromEntries(read) };
  return {
    ...choices,
    pointOrder: options.pointOrder ?? options.pairOrder ?? choices.pointOrder,
    columns: chooseColumns(table, choices),
  };
}
