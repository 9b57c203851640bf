import { isKeepable, isRefusal } from '../../checks/catalogue.js';
import { checkPlot, keepsAll } from '../../checks/checkPlot.js';
import { duplicateFinding } from '../../checks/duplicates.js';
import { FIELDS, NO_GEOMETRY, fieldNamed } from '../../farm/fields.js';
import { safeRepairs } from '../../mend/safeRepairs.js';
import { digestInFarm, digestInVersion, versionOf } from '../exportKey.js';
import { updateFarm } from './updateFarm.js';

/**
 * @typedef {object} PreviewRow What importing a row would do.
 * @property {number} row as a spreadsheet numbers it; the parts of one plot share it
 * @property {'valid'|'update'|'unchanged'|'duplicate'|'invalid'|'elsewhere'|'deleted'} status the first two
 *   are stored
 * @property {string} name to know it by
 * @property {Finding[]} findings its farm's, its comparisons' and the reader's; or why it is not stored
 * @property {?string} validation the worst of those, if it is stored
 * @property {?Farm} farm as it would be
 * @property {Entry} entry as it was read
 * @property {Farm} [before] the farm that it updates; updateFarm says what else such a row has
 * @property {boolean} [couldKeep] `keepRefused` decides whether it is stored
 * @property {object} [repairOf] the plot as it was read, where a safe repair fits
 */

// A farm remembers where it was copied from, and where that was copied from.
const ORIGINS_KEPT = 2;
const GEOMETRY = fieldNamed('geometry');

function newFarm({ plot, fallbackName }, choices) {
  const needsSize = plot.declaredSize === null && !plot.unreadSize && !plot.polygon;
  // A literal that starts with a spread gets a hidden class of its own on Node 20, which slows every check.
  const named = plot.farmerName === fallbackName ? plot : { source: null, ...plot, farmerName: fallbackName };
  const given = {
    commodity: plot.commodity ?? choices.commodity,
    country: plot.country ?? (plot.unreadCountry ? null : choices.country),
    declaredSize: needsSize ? choices.size : plot.declaredSize,
    sizeUnit: (needsSize ? null : plot.sizeUnit) ?? choices.unit ?? choices.defaultUnit,
  };
  const checked = checkPlot(named, choices.keepRefused ? isKeepable : undefined, { given });
  if (checked.findings.length === 0) return checked;
  const refusals = checked.findings.filter(isRefusal);
  return { ...checked, couldKeep: refusals.length > 0 && refusals.every(isKeepable) };
}

/** An export's notes on how a geometry was captured hold only for the geometry that it wrote. */
function withCaptureNotes(entry) {
  const { plot, captureNotes, versions } = entry;
  const { farm } = checkPlot(plot, keepsAll);
  const isUnedited = digestInFarm(GEOMETRY, farm) === digestInVersion(GEOMETRY, versions[0]);
  return {
    ...entry, plot: { ...plot, ...(isUnedited ? captureNotes : { accuracyM: null, lowAccuracy: false }) },
  };
}

function originOf({ id, versions }, farm) {
  return (versions.length > 0 ? versions : [{ ...versionOf(farm), id }]).slice(0, ORIGINS_KEPT);
}

const rowOf = (entry, status, findings, checked) => ({
  validation: null,
  createsError: false,
  row: entry.sources[0].row,
  status,
  name: entry.plot.farmerName || entry.known?.farmerName || entry.fallbackName,
  entry,
  findings,
  farm: checked?.farm ?? null,
  couldKeep: checked?.couldKeep,
});

function checkedRow(entry, choices, context) {
  const { known } = entry;
  const siteCountry = entry.isElsewhere ? context.countryOfSite(known.siteId) : context.siteCountry;
  const checked = known ? updateFarm(entry, choices, context, siteCountry) : newFarm(entry, choices);
  const { farm, findings } = checked;
  if (!farm) return rowOf(entry, 'invalid', findings, checked);
  if (entry.id && (!known || (entry.isCopy && checked.changes.length > 0))) {
    farm.origin = originOf(entry, farm);
  }
  const all = entry.findings.length > 0 ? findings.concat(entry.findings) : findings;
  if (!known) return rowOf(entry, 'valid', all, checked);

  const isChanged = checked.changes.length > 0;
  if (isChanged) farm.importedFrom = entry.id || undefined;
  const row = rowOf(entry, isChanged ? 'update' : 'unchanged', all, checked);
  row.before = known;
  row.changes = checked.changes;
  row.stays = checked.stays;
  row.overBoundary = checked.overBoundary;
  row.isContested = checked.isContested;
  return row;
}

/** The entries of a repair's plots. A part is matched by its own ID, or else is a new farm like the whole. */
function repairedEntries(entry, plots, finder) {
  if (plots.length === 1) {
    const geometry = Object.keys(NO_GEOMETRY).map((key) => [key, plots[0][key]]);
    return [{ ...entry, plot: { ...entry.plot, ...Object.fromEntries(geometry) } }];
  }
  return plots.map((plot, index) => {
    const known = finder.withPlotId(plot.plotId) ?? (index === 0 ? entry.known : undefined);
    return {
      sources: entry.sources, plot, findings: entry.findings, fallbackName: plot.farmerName || entry.fallbackName, id: '', versions: [], known,
    };
  });
}

/** The row's plot, with what its known farm adds, for a repair that shares the size among parts. */
function plotToRepair({ plot, known }) {
  if (!known) return plot;
  const said = Object.entries(plot).filter(([, value]) => value);
  const inherited = FIELDS.filter((field) => field !== GEOMETRY).map((field) => (
    field.inputsOf(field.valueOf(known))
  ));
  const ownColumns = { ...known.ownColumns, ...plot.ownColumns };
  return Object.assign({}, plot, ...inherited, Object.fromEntries(said), { ownColumns });
}

/**
 * Checks an entry as a new farm or as an update.
 * @returns {PreviewRow[]} one, or one for each part of a repaired plot
 */
export function checkRow(read, choices, context) {
  const refusals = read.findings.length > 0 && read.findings.filter(isRefusal);
  if (refusals?.length > 0) return [rowOf(read, 'invalid', refusals)];
  if (read.repeats) return [rowOf(read, 'duplicate', [duplicateFinding(read.repeats)])];
  if (read.isDeleted && !choices.restoreDeleted) return [rowOf(read, 'deleted', [{ code: 'farm-deleted' }])];
  if (read.isElsewhere && choices.otherSites !== 'update') {
    return [Object.assign(rowOf(read, 'elsewhere', [{ code: 'other-site' }]), { before: read.known })];
  }

  const entry = read.captureNotes ? withCaptureNotes(read) : read;
  const row = checkedRow(entry, choices, context);
  const isBroken = (choices.repair || context.offersMends) && row.findings.some(isKeepable)
    && (entry.plot.polygon || entry.plot.unreadShape);
  const repaired = isBroken && safeRepairs(plotToRepair(entry));
  if (!repaired) return [row];
  const rows = choices.repair
    ? repairedEntries(entry, repaired, context.finder).map((part) => checkedRow(part, choices, context))
    : [row];
  return rows.map((each) => Object.assign(each, { repairOf: entry.plot }));
}
