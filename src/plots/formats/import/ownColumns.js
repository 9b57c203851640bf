import { MAX_OWN_COLUMNS, MAX_TEXT_LENGTH } from '../../limits.js';
import { eachInSteps } from '../../steps.js';
import { excerpt, fold } from '../../words.js';
import { EXPORT_HEADERS } from '../export/plainFile.js';
import { cellText } from '../table/cells.js';
import { GEOMETRY_COLUMN } from '../table/geoJsonTable.js';

const MAX_HEADER_LENGTH = 200;

/** The headers of the own columns that any of these farms has, in the order met. */
export function ownHeadersOf(farms) {
  const headers = new Set();
  farms.forEach(({ ownColumns }) => (
    ownColumns && Object.keys(ownColumns).forEach((header) => headers.add(header))
  ));
  return Array.from(headers);
}

/** Makes the function that gives each column a header of its own, in the site's spelling where it has one. */
function headerNamer(siteHeaders) {
  const keyOf = (header) => fold(header) || header;
  const spellings = new Map(siteHeaders.map((header) => [keyOf(header), header]));
  const taken = new Set([...EXPORT_HEADERS, 'geometry'].map(keyOf));
  return (written, column) => {
    const stem = written.length > MAX_HEADER_LENGTH ? excerpt(written) : written || `column ${column + 1}`;
    let header = stem;
    for (let count = 2; taken.has(keyOf(header)); count += 1) header = `${stem} (${count})`;
    taken.add(keyOf(header));
    return spellings.get(keyOf(header)) ?? header;
  };
}

/**
 * The columns that hold no field but do hold something, as `{ column, header, isKept, problem }`. One is
 * kept if `keepColumns` is set or the site has it, unless it is among `droppedColumns` or has a `problem`.
 */
export function* findOwnColumns(table, { columns, keepColumns, droppedColumns = [] }, siteFarms, isExport) {
  const matched = new Set(Object.values(columns));
  const isOurs = (header, column) => (table.format === 'geojson' && column === GEOMETRY_COLUMN)
    || (isExport && EXPORT_HEADERS.includes(header));
  const rest = table.headers.map((_, column) => column)
    .filter((column) => !matched.has(column) && !isOurs(table.headers[column], column));
  if (rest.length === 0) return [];

  const siteHeaders = ownHeadersOf(siteFarms);
  const nameOf = headerNamer(siteHeaders);
  const found = [];
  let count = siteHeaders.length;
  yield* eachInSteps(rest, (column) => {
    const header = nameOf(table.headers[column], column);
    const isKnown = siteHeaders.includes(header);
    const lengthIn = ({ cells }) => cellText(cells[column]).length;
    if (!isKnown && !table.rows.some((row) => lengthIn(row) > 0)) return;
    const isWanted = Boolean(keepColumns || isKnown) && !droppedColumns.includes(column);
    let problem = null;
    if (isWanted && !isKnown && count >= MAX_OWN_COLUMNS) problem = { variant: 'count', limit: MAX_OWN_COLUMNS };
    else if (isWanted && table.rows.some((row) => lengthIn(row) > MAX_TEXT_LENGTH)) {
      problem = { variant: 'length', limit: MAX_TEXT_LENGTH };
    } else if (isWanted && !isKnown) count += 1;
    found.push({
      column,
      header,
      isKept: isWanted && !problem,
      problem: problem && { code: 'column-not-kept', variant: problem.variant, params: { limit: problem.limit } },
    });
  });
  return found;
}
