import { sameRing } from '../geometry/coordinates.js';

/**
 * @typedef {object} Corner One corner of a sketch.
 * @property {number[]} point [lon, lat]
 * @property {number} [accuracyM] of the fix, if it came from the GPS
 * @property {true} [lowAccuracy] the fix was taken past the accuracy gate
 * @property {true} [walked] it is part of a recording
 * @property {true} [placed] the user added it to that recording
 * @property {true} [gap] the side that leads to it was not walked
 */

/**
 * @typedef {object} Sketch A boundary in the making.
 * @property {Corner[]} corners in order
 * @property {boolean} closed whether the last corner is joined to the first
 * @property {object[]} past the steps that Undo takes
 * @property {object[]} future the steps that Redo takes
 * @property {?string} acceptedAt set by Save, and cleared by any step
 * @property {true} [unchanged] its steps have led back to where it began
 * @property {Corner[]} [trail] while recording, the fixes since the last corner
 */

/** Starts from a stored ring and the sides of it that were not walked, or from nothing. */
export const sketchOf = (ring, unwalkedSides = []) => {
  // A stored ring may run the other way than its sides were walked.
  const gaps = new Set(unwalkedSides.flatMap(([from, to]) => [String([from, to]), String([to, from])]));
  const corners = (ring ?? []).slice(0, -1).map((point, index, points) => (
    gaps.has(String([points.at(index - 1), point])) ? { point, gap: true } : { point }
  ));
  return {
    corners, closed: Boolean(ring), past: [], future: [], acceptedAt: null,
  };
};

export const pointsOf = (corners) => corners.map(({ point }) => point);

export const isEdited = (sketch) => Boolean(sketch) && sketch.past.length > 0 && !sketch.unchanged;

export const sameCorners = (corners, others) => sameRing(pointsOf(corners), pointsOf(others))
  && corners.every(({ gap, accuracyM }, index) => (
    gap === others[index].gap && accuracyM === others[index].accuracyM
  ));

export const withGap = ({ gap, ...corner }, hasGap) => (hasGap ? { ...corner, gap: true } : corner);

/** Only these are ever dropped without the user's asking. */
export const isAutomatic = ({ walked, placed }) => Boolean(walked) && !placed;

// The history holds the splices that reverse each step, not copies: it is stored at every corner.
const perform = (sketch, {
  at = 0, remove = 0, insert = [], closed = sketch.closed,
}) => ({
  shape: {
    corners: [...sketch.corners.slice(0, at), ...insert, ...sketch.corners.slice(at + remove)],
    closed,
    acceptedAt: null,
  },
  reverse: {
    at, remove: insert.length, insert: sketch.corners.slice(at, at + remove), closed: sketch.closed,
  },
});

/** One step that can be undone: replaces `remove` corners from `at` with `insert`, and may set `closed`. */
export const takeStep = (sketch, step) => {
  const { shape, reverse } = perform(sketch, step);
  return { ...shape, past: [...sketch.past, reverse], future: [] };
};

/** One step to these corners. The history keeps only the stretch in which they differ. */
export const stepTo = (sketch, corners, closed = sketch.closed) => {
  const before = sketch.corners;
  const shortest = Math.min(before.length, corners.length);
  let head = 0;
  while (head < shortest && before[head] === corners[head]) head += 1;
  let tail = 0;
  while (head + tail < shortest && before.at(-1 - tail) === corners.at(-1 - tail)) tail += 1;
  return takeStep(sketch, {
    at: head, remove: before.length - head - tail, insert: corners.slice(head, corners.length - tail), closed,
  });
};

export const undo = (sketch) => {
  if (sketch.past.length === 0) return sketch;
  const { shape, reverse } = perform(sketch, sketch.past[sketch.past.length - 1]);
  return { ...shape, past: sketch.past.slice(0, -1), future: [...sketch.future, reverse] };
};

export const redo = (sketch) => {
  if (sketch.future.length === 0) return sketch;
  const { shape, reverse } = perform(sketch, sketch.future[sketch.future.length - 1]);
  return { ...shape, past: [...sketch.past, reverse], future: sketch.future.slice(0, -1) };
};
