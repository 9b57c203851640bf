// What only our own exports say: which farm a row was, and what it held on that day.
import { eachInSteps } from '../../steps.js';
import { FIRST_HEADERS } from '../export/plainFile.js';
import { isComputedSize, readExportKey } from '../exportKey.js';
import { readAccepted, readCaptureNotes } from '../jsonCells.js';
import { cellText } from '../table/cells.js';

const NONE = [];
const NOT_EXPORTED = { id: '', versions: NONE };
const UUID_LENGTH = 36;

/**
 * What a table is to this site. `hasIds` says that its `id` column holds ours; any other is one of the user's
 * own. `isKeyless` is an export of release 0.1.0, or one whose key column was removed.
 * @returns {{hasIds: boolean, hasKnownIds: boolean, isExport: boolean, isKeyless: boolean}}
 */
export function recogniseExport({ headers, rows }, columns, finder) {
  const anyId = (test) => (
    columns.id !== undefined && rows.some(({ cells }) => test(cellText(cells[columns.id])))
  );
  const hasKey = columns.export_key !== undefined;
  const hasKnownIds = anyId((id) => finder.exported(id, NONE));
  const isKeyless = !hasKey && FIRST_HEADERS.every((header) => header === 'polygon' || headers.includes(header))
    && (hasKnownIds || anyId((id) => id.length === UUID_LENGTH));
  return {
    hasIds: hasKey || isKeyless || hasKnownIds, hasKnownIds, isExport: hasKey || isKeyless, isKeyless,
  };
}

/**
 * A row's `{ id, versions }`. An emptied `id` makes it a new farm, but without that column the key has it.
 */
export function exportedAs(cells, columns) {
  if (columns.id === undefined && columns.export_key === undefined) return NOT_EXPORTED;
  const versions = readExportKey(cellText(cells[columns.export_key]));
  const id = columns.id === undefined ? versions[0]?.id ?? '' : cellText(cells[columns.id]);
  return { id, versions: id.toLowerCase() === versions[0]?.id.toLowerCase() ? versions : NONE };
}

/** The ids in an export that are not the site's: other sites may have those farms. */
export function* idsFromElsewhere(table, columns, siteFarms) {
  if (columns.id === undefined && columns.export_key === undefined) return [];
  const known = new Set(siteFarms.map(({ id }) => id));
  const ids = [];
  yield* eachInSteps(table.rows, ({ cells }) => {
    const { id, versions } = exportedAs(cells, columns);
    if (!known.has(id) && id.length >= UUID_LENGTH) {
      ids.push(id, ...versions.slice(1).map((version) => version.id));
    }
  });
  return ids;
}

/** Adds the accepted warnings and the notes on capture to an entry. */
export function readExportCells(entry, cells, columns) {
  const { plot, versions } = entry;
  const accepted = cellText(cells[columns.accepted_warnings]);
  if (columns.accepted_warnings !== undefined) plot.accepted = accepted && readAccepted(accepted);
  if (plot.accepted === null) entry.findings.push({ code: 'accepted-unreadable' });
  if (versions.length === 0) return;
  if (isComputedSize(plot, versions[0])) plot.declaredSize = null;
  Object.assign(entry, { captureNotes: readCaptureNotes(cellText(cells[columns.capture_notes]) || 'null') });
}
