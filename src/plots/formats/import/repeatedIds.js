import { sameValue } from '../../farm/fields.js';
import { plotIdKey } from '../../farm/plotIds.js';
import { eachInSteps } from '../../steps.js';

const ROWS_NAMED = 5;
// Each corner has its own.
const OF_A_CORNER = ['point', 'accuracyM', 'lowAccuracy', 'capturedAt', 'ownColumns'];

const rowOf = (entry) => entry.sources[0].row;

const isBlank = (value) => value === undefined || value === null || value === '';

/** What each row claims: its farm, and the plot ID that it would have here. */
function claimsOf({
  known, plot, id, isElsewhere, isDeleted,
}, { restoreDeleted, keepDuplicates }) {
  const claims = known || id ? [`farm ${known?.id ?? id}`] : [];
  const isApart = isElsewhere || (isDeleted && !restoreDeleted) || (keepDuplicates && id);
  if (plot.plotId && plot.plotId !== known?.plotId && !isApart) claims.push(plotIdKey(plot.plotId));
  return claims;
}

/** The one plot that a group's rows are the corners of, or null where they disagree in anything else. */
function joinedPlot(group) {
  const plots = group.map((entry) => entry.plot);
  if (!plots.every(({ point }) => point) || new Set(plots.map(({ point }) => String(point))).size < 3) {
    return null;
  }
  const valuesOf = (read) => plots.map(read).filter((value) => !isBlank(value));
  const joined = {};
  for (const key of Object.keys(plots[0])) {
    const values = valuesOf((plot) => plot[key]);
    const isFree = OF_A_CORNER.includes(key) || key === 'plotId';
    if (!isFree && values.some((value) => !sameValue(value, values[0]))) return null;
    joined[key] = values[0] ?? plots[0][key];
  }
  const allOf = (header) => Array.from(new Set(valuesOf((plot) => plot.ownColumns[header]))).join(', ');
  return {
    ...joined,
    point: null,
    polygon: plots.map(({ point }) => point),
    accuracyM: plots.reduce((worst, { accuracyM }) => Math.max(worst, accuracyM ?? 0), 0) || null,
    lowAccuracy: plots.some(({ lowAccuracy }) => lowAccuracy),
    ownColumns: joined.ownColumns && Object.fromEntries(Object.keys(joined.ownColumns).map((header) => (
      [header, allOf(header)]
    ))),
  };
}

function holdAll(group, couldJoin) {
  const named = group.slice(0, ROWS_NAMED).map(rowOf).join(', ');
  const params = { rows: group.length > ROWS_NAMED ? `${named}…` : named };
  const finding = { code: 'id-repeated', variant: couldJoin ? 'corners' : 'values', params };
  group.forEach(({ findings }) => (
    findings.some(({ code }) => code === finding.code) || findings.push(finding)
  ));
}

/**
 * Settles the rows that share an id or a plot ID. Exact repeats get `repeats`, the first one's row. Rows
 * that differ are all held, or with `rowsAreCorners` joined; the later corners are then `skipped`.
 * @returns {{entries: Entry[], skipped: object[], joinable: number}} `joinable` counts plots
 */
export function* settleRepeatedIds(entries, choices) {
  const firsts = new Map();
  const groups = new Map();
  yield* eachInSteps(entries, (entry) => claimsOf(entry, choices).forEach((claim) => {
    if (!firsts.has(claim)) firsts.set(claim, entry);
    else if (groups.has(claim)) groups.get(claim).push(entry);
    else groups.set(claim, [firsts.get(claim), entry]);
  }), 0, 0.5);

  const laterCorners = new Map();
  let joinable = 0;
  yield* eachInSteps(Array.from(groups.values()), (group) => {
    const [first, ...others] = group;
    if (others.some((entry) => laterCorners.has(entry))) return;
    if (others.every(({ plot, known }) => known === first.known && sameValue(plot, first.plot))) {
      others.forEach((entry) => Object.assign(entry, { repeats: rowOf(first) }));
      return;
    }
    const plot = joinedPlot(group);
    if (plot) joinable += 1;
    if (!plot || !choices.rowsAreCorners) {
      holdAll(group, Boolean(plot));
      return;
    }
    Object.assign(first, {
      plot,
      fallbackName: plot.farmerName || first.fallbackName,
      sources: group.map((entry) => entry.sources[0]),
      findings: group.find(({ findings }) => findings.length > 0)?.findings ?? [],
    });
    others.forEach((entry) => laterCorners.set(entry, { row: rowOf(entry), reason: 'corner', text: plot.plotId }));
  }, 0.5, 1);

  return {
    entries: laterCorners.size > 0 ? entries.filter((entry) => !laterCorners.has(entry)) : entries,
    skipped: Array.from(laterCorners.values()),
    joinable,
  };
}
