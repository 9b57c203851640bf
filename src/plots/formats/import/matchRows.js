import { ownField } from '../../farm/fields.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { FIRST_HEADERS } from '../export/plainFile.js';
import { isComputedSize, readExportKey } from '../exportKey.js';
import { readAccepted, readCaptureNotes } from '../jsonCells.js';
import { isRespeltNumber, rowReader, textReader } from '../rows/readRow.js';
import { cellText, sampleOf } from '../table/cells.js';
import { RANKS, readHeader } from '../table/readHeader.js';
import { findOwnColumns } from './ownColumns.js';
import { numbersWithinMembers, plotIdReader, takenFinding } from './plotNumbers.js';

/**
 * @typedef {object} Entry A row as it was read, and the farm that it speaks of.
 * @property {object[]} sources the table's row; several where rows are corners
 * @property {object} plot what it says, as inputs of checkPlot
 * @property {Finding[]} findings what reading it found
 * @property {string} fallbackName for a new farm
 * @property {string} id its `id` cell, in one of our exports
 * @property {object[]} versions from its export key
 * @property {Farm} [known] the farm that it updates
 * @property {object[]} [bases] present when that was found by id: see FarmFinder
 * @property {boolean} [isCopy] `known` was copied from the row's farm
 * @property {boolean} [isElsewhere] `known` lies in another site
 * @property {boolean} [isFromOtherSite] so does the row's farm, though it may be added here as a copy
 * @property {boolean} [isDeleted] its farm was here, and is gone
 */

const NONE = [];
const UUID_LENGTH = 36;

/** Release 0.1.0 wrote no export key, and a user may remove that column. */
export const isKeylessExport = ({ headers }) => !headers.includes('export_key')
  && FIRST_HEADERS.every((header) => header === 'polygon' || headers.includes(header));

/**
 * A row's `{ id, versions }`. An emptied `id` makes it a new farm, but without that column the key has it.
 */
function exportedAs(cells, columns) {
  const versions = columns.export_key === undefined
    ? NONE
    : readExportKey(cellText(cells[columns.export_key]));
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

/**
 * A column of plot IDs that only the site can tell: it holds the site's IDs, or numbers that need a member.
 */
function plotIdsBySite(table, columns, siteFarms, finder) {
  const taken = new Set(Object.values(columns));
  // A row number may equal a plot ID by chance.
  const isKnown = (text) => !/^\d{1,4}$/.test(text) && finder.withPlotId(text);
  const sample = sampleOf(table.rows);
  const column = table.headers.findIndex((header, index) => !taken.has(index) && (
    2 * sample.filter(({ cells }) => isKnown(cellText(cells[index]))).length >= sample.length
    || (readHeader(header).field === 'plot_id' && readHeader(header).rank < RANKS.vague && numbersWithinMembers(siteFarms))
  ));
  return column === -1 ? undefined : column;
}

/** The chosen columns, as far as the site bears them out. */
function columnsInSite(table, choices, siteFarms, finder, hasOurIds) {
  // Any other `id` column is one of the user's own.
  const columns = { ...choices.columns, id: hasOurIds ? choices.columns.id : undefined };
  if (columns.plot_id === undefined && !choices.ignoresPlotIds && finder.byPlotId.size > 0) {
    columns.plot_id = plotIdsBySite(table, columns, siteFarms, finder);
  }
  return columns;
}

/** Adds what only our own exports say. */
function readExportCells(entry, cells, columns) {
  const { plot, versions } = entry;
  const accepted = cellText(cells[columns.accepted_warnings]);
  if (columns.accepted_warnings !== undefined) plot.accepted = accepted && readAccepted(accepted);
  if (plot.accepted === null) entry.findings.push({ code: 'accepted-unreadable' });
  if (versions.length === 0) return;
  if (isComputedSize(plot, versions[0])) plot.declaredSize = null;
  Object.assign(entry, { captureNotes: readCaptureNotes(cellText(cells[columns.capture_notes]) || 'null') });
}

/**
 * Reads every row and finds its farm.
 * @returns {{entries: Entry[], ownColumns: object[]}}
 */
export function* matchRows(table, choices, siteFarms, finder) {
  const idAt = ({ cells }) => cellText(cells[choices.columns.id]);
  const isKeyless = isKeylessExport(table);
  const hasKnownIds = choices.columns.id !== undefined && table.rows.some((row) => (
    finder.exported(idAt(row), NONE)
  ));
  const isExport = isKeyless || choices.columns.export_key !== undefined;
  const columns = columnsInSite(table, choices, siteFarms, finder, isExport || hasKnownIds);
  const ownColumns = yield* withinProgress(
    findOwnColumns(table, { ...choices, columns }, siteFarms, isExport),
    0,
    0.05,
  );
  const kept = ownColumns.filter(({ isKept }) => isKept);
  const readRow = rowReader(table, choices, siteFarms);
  const readPlotId = columns.plot_id !== undefined
    && plotIdReader(table, { ...choices, columns }, siteFarms, finder);
  const placeColumn = table.headers.indexOf('ProductionPlace');
  const textAt = textReader(table);

  const readOwnCells = (cells, known) => Object.fromEntries(kept.map(({ column, header }) => {
    const text = textAt(cells[column]);
    const stored = known && ownField(header).valueOf(known);
    return [header, isRespeltNumber(text, stored) ? stored : text];
  }));

  function findFarm({ id, versions }, plotId, cells) {
    const exported = id && finder.exported(id, versions);
    if (exported) return exported;
    const known = finder.withPlotId(plotId)
      ?? (placeColumn !== -1 && finder.withPlace(cellText(cells[placeColumn])));
    if (known) return { known, bases: versions.length > 0 ? versions : undefined };
    const wasHere = versions.length > 0 ? finder.wasHere(versions) : id && isKeyless && hasKnownIds;
    return wasHere ? { isDeleted: true } : null;
  }

  const entries = [];
  yield* eachInSteps(table.rows, (source, index) => {
    const { cells } = source;
    const exported = exportedAs(cells, columns);
    const { id, versions } = exported;
    // An export's plot IDs are whole already.
    const identity = readPlotId
      && (versions.length > 0 ? { plotId: textAt(cells[columns.plot_id]) } : readPlotId(source));
    let match = findFarm(exported, identity?.plotId, cells);
    if (match?.isElsewhere) {
      match = { ...(choices.otherSites !== 'copy' && match), isFromOtherSite: true };
    }
    const { plot, findings, fallbackName } = readRow(source, index + 1, match?.known);
    const entry = {
      sources: [source], plot, findings, fallbackName, id, versions,
    };
    if (match) Object.assign(entry, match);
    if (plot.memberId && !id) plot.memberId = finder.memberSpelling(plot.memberId);
    // An EU file's place stands for a plot ID that the farm does not have.
    if (identity && columns.plot_id === placeColumn && entry.known && !entry.known.plotId) plot.plotId = '';
    else if (identity) {
      const isSame = entry.known?.plotId && finder.withPlotId(identity.plotId) === entry.known;
      // In its own export, a change of case in the ID is meant.
      plot.plotId = isSame && !entry.bases ? entry.known.plotId : identity.plotId;
      if (entry.bases && isRespeltNumber(plot.plotId, entry.known.plotId)) plot.plotId = entry.known.plotId;
      if (identity.finding && !entry.known) findings.push(identity.finding);
      const rival = entry.isFromOtherSite && !entry.known && finder.withPlotId(plot.plotId);
      if (rival) findings.push(takenFinding(plot.plotId, rival));
      if (!entry.bases && finder.allWithPlotId(plot.plotId).length > 1) {
        findings.push({ code: 'id-conflict', variant: 'twice', params: { text: plot.plotId } });
      }
    }
    if (kept.length > 0) plot.ownColumns = readOwnCells(cells, entry.known);
    if (isExport) readExportCells(entry, cells, columns);
    entries.push(entry);
  }, 0.05, 1);
  return { entries, ownColumns, questions: readRow.questions() };
}
