// Which plots lie far from their site. A site may span several districts, so distance alone says little:
// plots are put in groups, and a group is flagged when it is a stray or the mirror image of another.
import { AXIS_MENDS } from '../geometry/axisMends.js';
import { BoxTree } from '../geometry/BoxTree.js';
import { inRange } from '../geometry/coordinates.js';
import { boxAround, distanceM } from '../geometry/distance.js';
import { eachInSteps, withinProgress } from '../steps.js';

const FAR_M = 100000;
const LEAST_PLOTS = 3;
// Where all plots lie far apart, a stray's gap is this many times the usual one.
const USUAL_GAPS = 5;
const EXACT_FIT_M = 10000;
const CLOSE_FIT_M = 25000;
// Two slips at once are rare, and need a close fit.
const LOOSEST_FITS_M = { swap: 250000, 'negate-longitude': FAR_M, 'negate-latitude': FAR_M };
const COMPANY_M = 500000;
const HALF_EQUATOR_M = 20.1e6;

/** The nearest cell that passes `test`, and the `metres` to it; null when there is none within `reachM`. */
function nearest(tree, place, test, reachM = HALF_EQUATOR_M) {
  for (let radius = Math.min(reachM, FAR_M / 4); ; radius = Math.min(reachM, 2 * radius)) {
    const found = tree.within(boxAround(place, radius)).filter(test)
      .map((cell) => ({ cell, metres: distanceM(place, cell.place) }))
      .reduce((nearer, next) => (next.metres < nearer.metres ? next : nearer), { metres: Infinity });
    if (found.metres <= radius) return found;
    if (radius === reachM) return null;
  }
}

const countOf = (cells) => cells.reduce((sum, cell) => sum + cell.count, 0);

function* treeOf(cells) {
  const tree = new BoxTree();
  yield* eachInSteps(cells, (cell) => tree.add(cell));
  return tree;
}

/** Cells with gaps of at most FAR_M between them are a group. Its `heart` is the fullest. */
function* groupsOf(cells) {
  const ungrouped = yield* withinProgress(treeOf(cells), 0, 0.2);
  const groups = [];
  const waiting = [];
  let next = 0;
  const join = (cell, group) => {
    ungrouped.remove(cell);
    waiting.push(Object.assign(cell, { group }));
    Object.assign(group, { count: group.count + cell.count });
  };
  const fullestFirst = [...cells].sort((a, b) => b.count - a.count);
  // Each turn looks round one cell, so there are as many turns as cells.
  yield* eachInSteps(cells, () => {
    if (waiting.length === 0) {
      while (fullestFirst[next].group) next += 1;
      groups.push({ heart: fullestFirst[next], count: 0, finding: null });
      join(fullestFirst[next], groups[groups.length - 1]);
    }
    const { place, group } = waiting.pop();
    ungrouped.within(boxAround(place, FAR_M))
      .forEach((cell) => distanceM(place, cell.place) <= FAR_M && join(cell, group));
  }, 0.2, 1);
  return groups;
}

/** A group's plots, and those of third groups that lie within `reachM` of it. */
function companyOf(tree, group, other, reachM) {
  const { place } = group.heart;
  return group.count + countOf(tree.within(boxAround(place, reachM)).filter((cell) => (
    cell.group !== group && cell.group !== other && distanceM(place, cell.place) < reachM
  )));
}

/**
 * Of two groups that mirror each other, the one with less company is out of place; on a tie, both are. A
 * loose fit may be chance, and counts only beside most of the site.
 */
function isMirrorOf({ tree, count }, group, { cell, metres }) {
  const reachM = Math.min(COMPANY_M, distanceM(group.heart.place, cell.place) / 2);
  const atHome = companyOf(tree, cell.group, group, reachM);
  const fits = metres <= CLOSE_FIT_M || atHome > count / 2;
  return fits && companyOf(tree, group, cell.group, reachM) <= atHome;
}

/**
 * Real districts lie on both sides of the equator and of Greenwich, so the shorter the way home, the more
 * exactly a mend must land: within 10 km for a way of 200 km, and 50 km for one of 500.
 */
const fitFor = (mend, wayM) => (
  Math.min(LOOSEST_FITS_M[mend] ?? CLOSE_FIT_M, Math.max(EXACT_FIT_M, wayM ** 2 / 5e6))
);

const kilometres = (metres) => ({ distance: Math.round(metres / 1000) });

function mendFinding(site, group, isStray) {
  const { place } = group.heart;
  const isHome = (cell) => cell.group !== group && cell.group.count > 1;
  // Near an axis two mends may both fit. The likelier wins unless the other fits clearly better.
  const [best] = Object.entries(AXIS_MENDS).flatMap(([mend, apply]) => {
    const mended = apply(place);
    const reachM = fitFor(mend, distanceM(place, mended));
    const home = inRange(...mended) && nearest(site.tree, mended, isHome, reachM);
    return home && (isStray || isMirrorOf(site, group, home)) ? [{ mend, ...home }] : [];
  }).sort((a, b) => Math.max(a.metres, EXACT_FIT_M) - Math.max(b.metres, EXACT_FIT_M));
  if (!best) return null;
  const { mend } = best;
  return {
    code: 'far-from-site',
    variant: mend.startsWith('swap-') ? 'swap-negate' : mend,
    params: kilometres(distanceM(place, best.cell.place)),
    mend,
  };
}

/** The gap from a plot to the next that half of the plots do not pass. Within a cell it counts as none. */
function* usualGapM(tree, cells) {
  const gaps = [];
  const lone = cells.filter((cell) => cell.count === 1);
  const place = Math.floor((countOf(cells) - 1) / 2) - (countOf(cells) - lone.length);
  if (place < 0) return 0;
  yield* eachInSteps(lone, (cell) => gaps.push(nearest(tree, cell.place, (other) => other !== cell).metres));
  return gaps.sort((a, b) => a - b)[place];
}

/**
 * Gives each cell a `group`, whose `finding` holds for all of its plots.
 * @param {Array<{place: number[], count: number, box: object}>} cells
 * @returns {Generator<number, number>} the number of groups
 */
export function* findStrays(cells) {
  const groups = yield* withinProgress(groupsOf(cells), 0, 0.3);
  const count = countOf(cells);
  if (groups.length < 2 || count < LEAST_PLOTS) return groups.length;
  const tree = yield* withinProgress(treeOf(cells), 0.3, 0.4);
  const leastGapM = Math.max(FAR_M, USUAL_GAPS * (yield* withinProgress(usualGapM(tree, cells), 0.4, 0.6)));
  // One plot alone is a stray; so are two beside a group of ten, three beside a hundred, and so on.
  const mostStrays = 1 + Math.log10(groups.reduce((most, group) => Math.max(most, group.count), 0));
  yield* eachInSteps(groups, (group) => {
    const gapM = group.count <= mostStrays
      ? nearest(tree, group.heart.place, (cell) => cell.group !== group).metres
      : 0;
    const stray = gapM > leastGapM ? { code: 'far-from-site', params: kilometres(gapM) } : null;
    Object.assign(group, { finding: mendFinding({ tree, count }, group, stray !== null) ?? stray });
  }, 0.6, 1);
  return groups.length;
}
