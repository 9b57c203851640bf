// The three columns that a file of refused rows has before the user's own. They come first, so that they
// stay readable beside a row whose cells have shifted.
import { COMMODITIES } from '../../commodities.js';
import { UNITS } from '../../units.js';
import { parsedOrNull } from '../table/cells.js';
import { IMPORT_FIELDS } from '../table/readHeader.js';

const ROW = 'refused_row';
const REASON = 'refused_because';
// Its cells number the plots. Its header holds the choices, where sorting or deleting rows cannot lose them.
const READING = 'refused_reading';

const isText = (value) => typeof value === 'string';
const isSwitch = (value) => value === true;
const oneOf = (...values) => (value) => values.includes(value);
const isCountry = (value) => isText(value) && /^[A-Z]{2}$/.test(value);
const isOrder = oneOf('lat-lon', 'lon-lat');
const wordsFor = (isMeaning) => (words) => typeof words === 'object'
  && Object.values(words).every((meaning) => meaning === null || isMeaning(meaning));

/** The choices that say how cells are read, each with the test for a sound value. */
const READING_CHOICES = {
  numberPlots: isSwitch,
  swapAxes: isSwitch,
  rowsAreCorners: isSwitch,
  keepColumns: isSwitch,
  commodity: isText,
  country: isCountry,
  unit: oneOf(...UNITS),
  defaultUnit: oneOf(...UNITS),
  plotNumbers: oneOf('in-member', 'whole'),
  size: (size) => Number.isFinite(size) && size > 0,
  pairOrder: isOrder,
  pointOrder: isOrder,
  letterO: oneOf('east', 'west'),
  decimalMark: oneOf('point', 'comma'),
  dateOrder: oneOf('day-first', 'month-first'),
  words: wordsFor(oneOf(...COMMODITIES)),
  countryWords: wordsFor(isCountry),
  unitWords: wordsFor(oneOf(...UNITS)),
};

const soundChoices = (choices) => Object.fromEntries(Object.keys(READING_CHOICES)
  .filter((name) => choices[name] && READING_CHOICES[name](choices[name]))
  .map((name) => [name, choices[name]]));

// A column goes by its header and the count of its namesakes before it, so that others can be added or
// removed.
const labelsOf = (headers) => {
  const counts = new Map();
  return headers.map((header) => {
    counts.set(header, (counts.get(header) ?? 0) + 1);
    return counts.get(header) === 1 ? header : `${header}#${counts.get(header)}`;
  });
};

/** The headers of the added columns, for a table that is read with these choices. */
export function addedHeaders(table, choices) {
  const labels = labelsOf(table.headers);
  const columns = Object.fromEntries(Object.entries(choices.columns)
    .map(([field, column]) => [field, labels[column]]));
  const dropped = choices.droppedColumns?.map((column) => labels[column]);
  return [ROW, REASON, `${READING} ${JSON.stringify({ columns, dropped, ...soundChoices(choices) })}`];
}

/** The separator of a file of refused rows, from its first line; undefined for any other file. */
export const refusedDelimiter = (line) => new RegExp(`${ROW}"?([,;\\t|])`).exec(line)?.[1];

const readSaved = (header) => parsedOrNull(header.slice(READING.length)) ?? {};

/**
 * A file of refused rows as the table that they came from, with its `choices`. Any other table is left as
 * it is.
 */
export function withoutAddedColumns(table) {
  const isAdded = table.headers.map((header) => [ROW, REASON, READING].includes(header.split(' ')[0]));
  if (!isAdded.includes(true)) return table;
  const withoutAdded = (cells) => cells.filter((_, column) => !isAdded[column]);
  const headers = withoutAdded(table.headers);
  const reading = table.headers.findIndex((header) => header.startsWith(READING));
  const rows = table.rows.map((row) => (
    { ...row, cells: withoutAdded(row.cells), ordinal: parseInt(row.cells[reading], 10) || undefined }
  ));
  const saved = reading === -1 ? {} : readSaved(table.headers[reading]);
  if (!saved.columns) return { ...table, headers, rows };

  const labels = labelsOf(headers);
  const columns = Object.fromEntries(IMPORT_FIELDS.filter((field) => labels.includes(saved.columns[field]))
    .map((field) => [field, labels.indexOf(saved.columns[field])]));
  const droppedColumns = [saved.dropped].flat().filter((label) => labels.includes(label))
    .map((label) => labels.indexOf(label));
  return {
    ...table, headers, rows, choices: { ...soundChoices(saved), columns, droppedColumns },
  };
}
