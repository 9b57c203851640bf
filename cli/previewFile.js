import { readFileSync, statSync } from 'node:fs';
import { FileProblem } from '../src/plots/FileProblem.js';
import { refuseOversized } from '../src/plots/formats/table/fileSize.js';
import { matchColumns, missingFields } from '../src/plots/formats/table/matchColumns.js';
import { openTable } from '../src/plots/formats/table/openTable.js';
import { previewImport } from '../src/plots/formats/import/previewImport.js';
import { finish } from '../src/plots/steps.js';
import { excerpt, fold } from '../src/plots/words.js';
import { EXIT_FINDINGS } from './terminal.js';

const HEADERS_LISTED = 60;
const MISSING = {
  farmer_name: 'No column holds the name: use --column farmer_name=HEADER, or --number-plots.',
  position: 'No column holds the position: use --column for latitude and longitude, point or polygon.',
  size: 'No column holds the size, which points need: use --column size=HEADER.',
};

function readText(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error(`There is no such file: ${path}`);
  if (!stats.isFile()) throw new Error(`${path} is ${stats.isDirectory() ? 'a folder, ' : ''}not a file.`);
  refuseOversized(stats.size);
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem('not-utf8');
  }
}

const quoted = (headers) => headers.slice(0, HEADERS_LISTED).map((header) => `"${header.length > 100 ? excerpt(header) : header}"`).join(', ');

const headerList = (table) => `The file's columns are ${quoted(table.headers)}.`;

function columnNamed(table, header) {
  if (table.headers.includes(header)) return table.headers.indexOf(header);
  const column = table.headers.findIndex((name) => fold(name) === fold(header));
  if (column === -1) throw new Error(`There is no column "${header}". ${headerList(table)}`);
  return column;
}

function chooseColumns(table, { column: asked = {}, numberPlots }) {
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
  const missing = missingFields(table, columns, { numberPlots }).map((field) => MISSING[field]);
  if (missing.length > 0) throw new Error([...missing, headerList(table)].join(' '));
  return columns;
}

/** Runs a file through the app's own import, and sets the exit code by what it finds. */
export function previewFile(path, options) {
  const table = finish(openTable(readText(path)));
  const columns = chooseColumns(table, options);
  // A row without a date gets none, so that the same file always gives the same result.
  const preview = finish(previewImport(table, { ...options, columns, now: null }));
  if (preview.counts.invalid > 0 || preview.counts.needFixing > 0) process.exitCode = EXIT_FINDINGS;
  return { table, columns, preview };
}
