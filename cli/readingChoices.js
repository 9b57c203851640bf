import { readCountry } from '../src/plots/countries.js';
import { IMPORT_FIELDS, matchColumns, missingFields } from '../src/plots/formats/table/matchColumns.js';
import { UNITS, unitNamed } from '../src/plots/units.js';
import { excerpt, fold } from '../src/plots/words.js';

const HEADERS_LISTED = 60;
const MISSING = {
  farmer_name: 'No column holds the name: use --column farmer_name=HEADER, or --number-plots.',
  position: 'No column holds the position: use --column for latitude and longitude, point or polygon.',
  size: 'No column holds the size, which points need: use --column size=HEADER.',
};

function readColumnOption(text) {
  const [, name, header] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
  const field = name?.trim().toLowerCase();
  if (!IMPORT_FIELDS.includes(field)) {
    throw new Error(`Write --column FIELD=HEADER, where FIELD is one of: ${IMPORT_FIELDS.join(', ')}.`);
  }
  return [field, header.trim()];
}

function readUnitOption(word) {
  const unit = unitNamed(word);
  if (!UNITS.includes(unit)) throw new Error(`Give --unit one of: ${UNITS.join(', ')}.`);
  return unit;
}

function readCountryOption(word) {
  const country = readCountry(word);
  if (!country) throw new Error('Give --country a two-letter ISO code, such as GH.');
  return country;
}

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
export const readingChoices = (table, options) => ({
  ...options,
  commodity: options.commodity?.trim(),
  unit: options.unit && readUnitOption(options.unit),
  country: options.country && readCountryOption(options.country),
  columns: chooseColumns(table, options),
});
