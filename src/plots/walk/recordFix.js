import { localPlane } from '../geometry/localPlane.js';
import { takeStep } from './sketch.js';

// Corners closer together than the GPS error would record its noise; further apart they cut the bends.
const SPACING_M = { least: 5, most: 10, perAccuracy: 1.5 };
// A loop this small is the position drifting around someone who stands or turns, not a piece of border.
const DRIFT_M = 40;
const RECENT_CORNERS = 40;

const HERE = [0, 0];
const lengthOf = (xy) => Math.hypot(...xy);
const sideOf = ([ax, ay], [bx, by], [x, y]) => Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax));
const meet = (a, b, c, d) => sideOf(a, b, c) !== sideOf(a, b, d) && sideOf(c, d, a) !== sideOf(c, d, b);

/** How many of the `track`'s last corners to drop so that the line on to here does not cross it nearby. */
const cornersInLoop = (track) => {
  let last = track.length - 1;
  for (let side = last - 2; side >= 0 && lengthOf(track[side + 1]) <= DRIFT_M; side -= 1) {
    if (side < last - 1 && meet(track[side], track[side + 1], track[last], HERE)) last = side;
  }
  return track.length - 1 - last;
};

/** One reading far out, with the next back at the walk, is a reflection off a hill or a roof. */
const endsInStray = (track) => {
  if (track.length < 2) return false;
  const [before, last] = track.slice(-2).map(lengthOf);
  return last > DRIFT_M && before < Math.min(DRIFT_M, last / 3);
};

/** Extends an open sketch with a fix from a walk. Most fixes change nothing, and give the same sketch. */
export const recordFix = (sketch, { point, accuracyM }) => {
  const { corners } = sketch;
  const { toXY } = localPlane(point);
  const spacing = Math.min(Math.max(accuracyM * SPACING_M.perAccuracy, SPACING_M.least), SPACING_M.most);
  if (corners.length > 0 && lengthOf(toXY(corners[corners.length - 1].point)) < spacing) return sketch;

  // Only recorded corners are ever dropped: the track starts at the last one that the user placed.
  const recent = corners.slice(-RECENT_CORNERS);
  const start = Math.max(0, recent.map(({ walked }) => Boolean(walked)).lastIndexOf(false));
  const track = recent.slice(start).map((corner) => toXY(corner.point));

  const strays = endsInStray(track) ? 1 : 0;
  const remove = strays + cornersInLoop(track.slice(0, track.length - strays));
  const corner = { point, accuracyM, walked: true };
  return takeStep(sketch, { at: corners.length - remove, remove, insert: [corner] });
};
