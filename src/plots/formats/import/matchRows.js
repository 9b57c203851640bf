import { ownField } from '../../farm/fields.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import {
  isRespeltNumber, rowReader, textReader, wordsReader,
} from '../rows/readRow.js';
import { cellText } from '../table/cells.js';
import { exportedAs, readExportCells } from './exportedRows.js';
import { findOwnColumns } from './ownColumns.js';
import { plotIdColumnBySite, plotIdReader, takenFinding } from './plotNumbers.js';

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

/** The chosen columns, as far as the site bears them out. */
function columnsInSite(table, choices, siteFarms, { finder, hasIds }) {
  const columns = { ...choices.columns, id: hasIds ? choices.columns.id : undefined };
  if (columns.plot_id === undefined && !choices.ignoresPlotIds && finder.byPlotId.size > 0) {
    columns.plot_id = plotIdColumnBySite(table, columns, siteFarms, finder);
  }
  return columns;
}

/** The plot ID that an entry stores. Only in its own export is another spelling of a farm's ID meant. */
function plotIdFor({ known, bases }, written, finder) {
  if (!known?.plotId) return written;
  const isRespelt = bases ? isRespeltNumber(written, known.plotId) : finder.withPlotId(written) === known;
  return isRespelt ? known.plotId : written;
}

/** Why an entry's plot ID cannot say which farm it is, if it cannot. */
function plotIdFinding({ known, bases, isFromOtherSite }, { plotId, finding }, finder) {
  if (!known && finding) return finding;
  const holders = finder.allWithPlotId(plotId);
  if (!known && isFromOtherSite && holders.length > 0) return takenFinding(plotId, holders[0]);
  return !bases && holders.length > 1 ? { code: 'id-conflict', variant: 'twice', params: { text: plotId } } : null;
}

/**
 * Reads every row and finds its farm. `context` has the `finder`, and what recogniseExport says.
 * @returns {{entries: Entry[], ownColumns: object[], questions: Question[]}}
 */
export function* matchRows(table, choices, siteFarms, context) {
  const {
    finder, isExport, isKeyless, hasKnownIds,
  } = context;
  const columns = columnsInSite(table, choices, siteFarms, context);
  const ownColumns = yield* withinProgress(
    findOwnColumns(table, { ...choices, columns }, siteFarms, isExport),
    0,
    0.05,
  );
  const kept = ownColumns.filter(({ isKept }) => isKept);
  const readRow = rowReader(table, choices, siteFarms);
  const readPlotId = columns.plot_id !== undefined
    && (yield* plotIdReader(table, { ...choices, columns }, siteFarms, finder));
  const placeColumn = table.headers.indexOf('ProductionPlace');
  const textAt = textReader(table);
  const readWords = wordsReader(table);

  const readOwnCells = (cells, known) => Object.fromEntries(kept.map(({ column, header }) => (
    [header, readWords(cells[column], known && ownField(header).valueOf(known))]
  )));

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
      && (versions.length > 0 ? { plotId: textAt(cells[columns.plot_id]) } : readPlotId(index));
    let match = findFarm(exported, identity?.plotId, cells);
    if (match?.isElsewhere) match = { ...(choices.otherSites !== 'copy' && match), isFromOtherSite: true };
    const { plot, findings, fallbackName } = readRow(source, index + 1, match?.known);
    const entry = {
      sources: [source], plot, findings, fallbackName, id, versions,
    };
    if (match) Object.assign(entry, match);
    if (plot.memberId && !id) plot.memberId = finder.memberSpelling(plot.memberId);
    if (identity) {
      // An EU file's place stands in for a plot ID that the farm does not have.
      const isPlace = columns.plot_id === placeColumn && entry.known && !entry.known.plotId;
      plot.plotId = isPlace ? '' : plotIdFor(entry, identity.plotId, finder);
      const finding = plotIdFinding(entry, identity, finder);
      if (finding) findings.push(finding);
    }
    if (kept.length > 0) plot.ownColumns = readOwnCells(cells, entry.known);
    if (isExport) readExportCells(entry, cells, columns);
    entries.push(entry);
  }, 0.05, 1);
  return { entries, ownColumns, questions: readRow.questions() };
}
