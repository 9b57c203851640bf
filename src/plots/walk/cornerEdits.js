import { roundPosition } from '../geometry/coordinates.js';
import { distanceM } from '../geometry/distance.js';
import { localPlane } from '../geometry/localPlane.js';
import { withoutOvershoot } from './overshoot.js';
import { takeStep } from './sketch.js';

export const MIN_CORNERS = 3;
const SAME_CORNER_M = 1;

const isSameCorner = (corner, other) => distanceM(corner.point, other.point) < SAME_CORNER_M;

export const tappedCorner = (point) => ({ point: roundPosition(...point) });

export const closeSketch = (sketch) => {
  if (sketch.closed || sketch.corners.length < MIN_CORNERS) return sketch;
  const corners = withoutOvershoot(sketch.corners);
  return takeStep(sketch, corners === sketch.corners
    ? { closed: true }
    : { closed: true, remove: sketch.corners.length, insert: corners });
};

export const reopenSketch = (sketch) => (sketch.closed ? takeStep(sketch, { closed: false }) : sketch);

export const clearSketch = (sketch) => takeStep(sketch, { remove: sketch.corners.length, closed: false });

/** Adds a corner at the end. The last corner again changes nothing; the first one again closes the shape. */
export const addCorner = (sketch, corner) => {
  const { corners, closed } = sketch;
  if (closed || (corners.length > 0 && isSameCorner(corner, corners[corners.length - 1]))) return sketch;
  if (corners.length >= MIN_CORNERS && isSameCorner(corner, corners[0])) return closeSketch(sketch);
  return takeStep(sketch, { at: corners.length, insert: [corner] });
};

export const moveCorner = (sketch, index, corner) => (
  String(corner.point) === String(sketch.corners[index].point)
    ? sketch
    : takeStep(sketch, { at: index, remove: 1, insert: [corner] })
);

export const deleteCorner = (sketch, index) => takeStep(sketch, {
  at: index, remove: 1, closed: sketch.closed && sketch.corners.length > MIN_CORNERS,
});

/** The middle of the side that starts at this corner. */
export const middleOfSide = (corners, index) => {
  const plane = localPlane(corners[index].point);
  const [x, y] = plane.toXY(corners[(index + 1) % corners.length].point);
  return plane.toLonLat([x / 2, y / 2]);
};

export const splitSide = (sketch, index) => takeStep(sketch, {
  at: index + 1, insert: [tappedCorner(middleOfSide(sketch.corners, index))],
});
