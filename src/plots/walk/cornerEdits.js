import { checkBoundary } from '../checks/checkBoundary.js';
import { roundPosition } from '../geometry/coordinates.js';
import { distanceM } from '../geometry/distance.js';
import { localPlane } from '../geometry/localPlane.js';
import { cornersWithTrail } from './recordFix.js';
import {
  pointsOf, sameCorners, stepTo, takeStep, withGap,
} from './sketch.js';
import { untangled } from './untangle.js';
import { leavesGap, withClosingGap } from './unwalked.js';

export const MIN_CORNERS = 3;
const SAME_CORNER_M = 1;
// Two readings of one corner. The share of area tells them from the two ends of a narrow strip.
const FIRST_AGAIN = { withinM: 5, crossingWithinM: 15, areaShare: 0.2 };

export const tappedCorner = (point) => ({ point: roundPosition(...point) });

/** The corners as closing the sketch would leave them. */
export const closedCorners = (sketch) => {
  if (sketch.closed) return sketch.corners;
  const corners = cornersWithTrail(sketch);
  return corners.length < MIN_CORNERS ? corners : withClosingGap(untangled(corners));
};

export const closeSketch = (sketch) => {
  const corners = closedCorners(sketch);
  return sketch.closed || corners.length < MIN_CORNERS ? sketch : stepTo(sketch, corners, true);
};

export const reopenSketch = (sketch) => (sketch.closed ? takeStep(sketch, { closed: false }) : sketch);

export const clearSketch = (sketch) => stepTo(sketch, [], false);

export const moveCorner = (sketch, index, corner) => {
  const before = sketch.corners[index];
  const moved = withGap(corner, before.gap);
  if (sameCorners([moved], [before])) return sketch;
  return takeStep(sketch, { at: index, remove: 1, insert: [moved] });
};

const isFirstAgain = (corners, { point, accuracyM = 0 }) => {
  if (corners.length < MIN_CORNERS) return false;
  const awayM = distanceM(point, corners[0].point);
  if (awayM < SAME_CORNER_M) return true;
  if (awayM > FIRST_AGAIN.crossingWithinM) return false;
  const without = checkBoundary(pointsOf(corners));
  const added = checkBoundary([...pointsOf(corners), point]);
  if (!added.centroid) return awayM <= Math.max(FIRST_AGAIN.withinM, accuracyM + (corners[0].accuracyM ?? 0));
  return awayM <= FIRST_AGAIN.withinM
    && Math.abs(added.areaHa - without.areaHa) <= FIRST_AGAIN.areaShare * without.areaHa;
};

/** A second reading of a corner replaces a weak one, if it is better. */
const remeasure = (sketch, index, corner) => {
  const { lowAccuracy, accuracyM } = sketch.corners[index];
  return lowAccuracy && corner.accuracyM < accuracyM ? moveCorner(sketch, index, corner) : sketch;
};

/** Adds a corner at the end. The last corner again adds none; the first one again closes the shape. */
export const addCorner = (sketch, corner) => {
  if (sketch.closed) return sketch;
  const walk = cornersWithTrail(sketch);
  if (isFirstAgain(walk, corner)) return remeasure(closeSketch(sketch), 0, corner);
  const last = sketch.corners.at(-1);
  if (last && distanceM(corner.point, last.point) < SAME_CORNER_M) {
    return remeasure(sketch, sketch.corners.length - 1, corner);
  }
  if (!sketch.trail) return stepTo(sketch, [...walk, corner]);

  // It takes the place of the fix that the recording has just seen.
  const before = walk.at(-1)?.point === corner.point ? walk.slice(0, -1) : walk;
  const placed = withGap({ ...corner, walked: true, placed: true }, last && leavesGap(before.at(-1), corner));
  return { ...stepTo(sketch, [...before, placed]), trail: [] };
};

export const deleteCorner = (sketch, index) => {
  const next = (index + 1) % sketch.corners.length;
  const corners = sketch.corners
    .map((corner, at) => (at === next && sketch.corners[index].gap ? withGap(corner, true) : corner))
    .filter((_, at) => at !== index);
  return stepTo(sketch, corners, sketch.closed && corners.length >= MIN_CORNERS);
};

export const middleOf = (from, to) => {
  const plane = localPlane(from);
  const [x, y] = plane.toXY(to);
  return plane.toLonLat([x / 2, y / 2]);
};

/** Adds a corner in the middle of the side that starts at `index`. */
export const splitSide = (sketch, index) => {
  const { corners } = sketch;
  const next = corners[(index + 1) % corners.length];
  const middle = withGap(tappedCorner(middleOf(corners[index].point, next.point)), next.gap);
  return takeStep(sketch, { at: index + 1, insert: [middle] });
};
