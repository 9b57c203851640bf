import { distanceM } from '../geometry/distance.js';
import { localPlane } from '../geometry/localPlane.js';
import { areaWithin } from './flat.js';
import {
  isAutomatic, pointsOf, stepTo, withGap,
} from './sketch.js';
import { turnsOf } from './turns.js';
import { GAP_M, leavesGap } from './unwalked.js';

// Corners closer together than the GPS error would record its noise. The turns between them are kept too.
const SPACING_M = { least: 5, most: 10, perAccuracy: 1.5 };
const TRAIL = { leastStepM: 0.3, length: 60 };
// A loop within this reach may be the position drifting around someone who stands or turns.
const DRIFT_M = 40;
const DRIFT_M2 = { least: 50, most: 300 };
const RECENT_CORNERS = 40;

// The trail after fixes were seen to fail. Then a shorter jump is a gap already.
const MISSED = [];
const MISSED_GAP_M = 15;

const HERE = [0, 0];
const lengthOf = (xy) => Math.hypot(...xy);
const sideOf = ([ax, ay], [bx, by], [x, y]) => Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax));
const meet = (a, b, c, d) => sideOf(a, b, c) !== sideOf(a, b, d) && sideOf(c, d, a) !== sideOf(c, d, b);

/** A loop that holds more than the walk before it may be the whole of a small plot. */
const isDrift = (track, side) => {
  const before = areaWithin(track.slice(0, side + 1));
  const limit = Math.min(Math.max(before, DRIFT_M2.least), DRIFT_M2.most);
  return areaWithin([...track.slice(side + 1), HERE]) <= limit;
};

/** How many of the `track`'s last corners to drop so that the line on to here does not cross it nearby. */
const cornersInLoop = (track) => {
  let last = track.length - 1;
  for (let side = last - 2; side >= 0 && lengthOf(track[side + 1]) <= DRIFT_M; side -= 1) {
    const crosses = side < last - 1 && meet(track[side], track[side + 1], track[last], HERE);
    if (crosses && isDrift(track, side)) last = side;
  }
  return track.length - 1 - last;
};

/** One reading far out, with the next back at the walk, is a reflection off a hill or a roof. */
const endsInStray = (track) => {
  if (track.length < 2) return false;
  const [before, last] = track.slice(-2).map(lengthOf);
  return last > GAP_M && before < Math.min(DRIFT_M, last / 3);
};

const extended = (corners, corner) => {
  // Only recorded corners are ever dropped: the track starts at the last one that the user placed.
  const recent = corners.slice(-RECENT_CORNERS);
  const start = Math.max(0, recent.map(isAutomatic).lastIndexOf(false));
  const track = pointsOf(recent.slice(start)).map(localPlane(corner.point).toXY);
  const strays = endsInStray(track) ? 1 : 0;
  const dropped = strays + cornersInLoop(track.slice(0, track.length - strays));
  if (dropped === 0) return [...corners, corner];
  const kept = corners.slice(0, corners.length - dropped);
  const hasJumped = corner.gap || corners.slice(kept.length).some(({ gap }) => gap);
  return [...kept, withGap(corner, hasJumped && leavesGap(kept.at(-1), corner))];
};

/** The corners up to the end of the trail, with the turns on the way. */
export const cornersWithTrail = ({ corners, trail = [] }) => {
  if (trail.length === 0) return corners;
  const path = [corners.at(-1), ...trail];
  const turns = turnsOf(pointsOf(path).map(localPlane(path[0].point).toXY));
  return [...turns.map((index) => path[index]), trail.at(-1)].reduce(extended, corners);
};

/** Ends a stretch of recording where the walker stands. */
export const endRecording = ({ trail, ...sketch }) => (
  trail?.length > 0 ? stepTo(sketch, cornersWithTrail({ ...sketch, trail })) : sketch
);

/** Notes that a recording runs without a usable fix, so that the way gone meanwhile counts as not walked. */
export const missFix = (sketch) => ({ ...endRecording(sketch), trail: MISSED });

/** Extends an open sketch with a fix from a walk. Most fixes only join its `trail`. */
export const recordFix = (sketch, { point, accuracyM }) => {
  const { corners, closed, trail = [] } = sketch;
  if (closed) return sketch;
  const corner = { point, accuracyM, walked: true };
  const goOn = (next) => ({ ...stepTo(sketch, next), trail: [] });
  if (corners.length === 0) return goOn([corner]);

  const last = corners.at(-1);
  const stepM = distanceM((trail.at(-1) ?? last).point, point);
  if (stepM > (trail === MISSED ? MISSED_GAP_M : GAP_M)) {
    // From a corner that the user placed, the line to where a recording starts is meant to be straight.
    const isMeant = !last.walked && !sketch.trail;
    return goOn(extended(cornersWithTrail(sketch), withGap(corner, !isMeant)));
  }

  const longer = stepM < TRAIL.leastStepM ? trail : [...trail, corner].slice(-TRAIL.length);
  const spacing = Math.min(Math.max(accuracyM * SPACING_M.perAccuracy, SPACING_M.least), SPACING_M.most);
  if (distanceM(last.point, point) < spacing) return { ...sketch, trail: longer };
  return goOn(cornersWithTrail({ corners, trail: longer }));
};
