import { validationOf } from '../checks/catalogue.js';
import { checkBoundary, crossingOf } from '../checks/checkBoundary.js';
import { checkPoint } from '../checks/checkPosition.js';
import { toMicro } from '../geometry/coordinates.js';
import { containsPoint, footprintOf } from '../geometry/footprint.js';
import { loopsOf, totalHectares } from './loops.js';
import { piecesOf } from './pieces.js';

const MAX_LOOP_SHARE = 0.05;
const MAX_PARTS = 100;

/** Whether what checkBoundary gave may go into the EU file. */
export const isSound = (checked) => validationOf(checked.findings) !== 'error';

/** The first and largest of some loops, where the others are small; else null. */
export const withoutScraps = ([main, ...scraps]) => (
  main && isSound(main) && totalHectares(scraps) <= MAX_LOOP_SHARE * main.areaHa ? main : null
);

export const mainLoop = (corners) => withoutScraps(loopsOf(corners) ?? []);

const isClosed = (line) => [0, 1].every((axis) => toMicro(line[0][axis]) === toMicro(line.at(-1)[axis]));

// Some programs write a plot's other parts as if they were holes, and those must not vanish.
function liesWithin(outer, hole) {
  const footprint = footprintOf({ polygon: outer });
  const inside = hole.filter(([longitude, latitude]) => (
    containsPoint(footprint, footprintOf({ longitude, latitude }))
  ));
  return 2 * inside.length >= hole.length;
}

function boundaryOf({ line, rings }) {
  if (line) return isClosed(line) ? mainLoop(line) : null;
  const outer = rings && mainLoop(rings[0]);
  return outer && rings.slice(1).every((hole) => liesWithin(outer.ring, hole)) ? outer : null;
}

function kindOf({ line, rings }) {
  if (line) return 'line';
  if (rings.length > 1) return 'hole';
  return crossingOf(checkBoundary(rings[0])) ? 'crossing' : 'unwrapped';
}

// Letters, since registers number a member's plots: M7-1 may well be taken.
const partLetters = (index) => (
  (index < 26 ? '' : partLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
);

/** The ID that a part's was made from, with the + of one that was taken. */
export const wholePlotIdOf = (partId) => partId.replace(/-[A-Z]+\+*$/, '');

function asParts(plot, boundaries) {
  const sizePerHectare = plot.declaredSize / totalHectares(boundaries);
  const plotId = plot.plotId?.trim();
  return boundaries.map(({ ring, areaHa }, index) => ({
    polygon: ring,
    repaired: 'parts',
    ...(plotId && { plotId: `${plotId}-${partLetters(index)}` }),
    ...(sizePerHectare > 0 && { declaredSize: Number((sizePerHectare * areaHa).toPrecision(6)) }),
  }));
}

function changesFor(plot) {
  const pieces = piecesOf(plot);
  if (pieces.length === 0 || pieces.length > MAX_PARTS) return null;
  if (pieces.length === 1 && pieces[0].point) {
    const { point } = checkPoint(pieces[0].point);
    return point && plot.unreadShape ? [{ point, repaired: 'unwrapped' }] : null;
  }
  const boundaries = pieces.map(boundaryOf);
  if (!boundaries.every(Boolean)) return null;
  if (pieces.length > 1) return asParts(plot, boundaries);
  const repaired = kindOf(pieces[0]);
  return plot.polygon && repaired !== 'crossing' ? null : [{ polygon: boundaries[0].ring, repaired }];
}

/**
 * Mends a geometry that the checks refuse, where nobody could want it otherwise.
 * @param {object} plot the inputs of checkPlot
 * @returns {?object[]} those inputs with a sound geometry, once for each of its parts, and with `repaired`
 *   as 'crossing', 'hole', 'line', 'unwrapped' or 'parts'; null when there is no such repair
 */
export const safeRepairs = (plot) => changesFor(plot)?.map((changes) => ({
  ...plot, point: null, polygon: null, unreadShape: null, ...changes,
})) ?? null;
