// The two ways to mend a side that was not walked: confirm it, or walk it again.
import { closedCorners } from './cornerEdits.js';
import { stepTo, withGap } from './sketch.js';
import { gapsOf, nearestGapEnd } from './unwalked.js';

const AT_END_M = 10;

/** The gaps of its `ring` to mend next. An open sketch's way home comes last: the walk may yet go on. */
export const gapsToMend = (sketch, ring) => {
  const gaps = gapsOf(ring);
  return sketch.closed || gaps.length === 1 ? gaps : gaps.filter(({ index }) => index > 0);
};

/** Takes the first of them to be the border. If that is the way home, the shape closes. */
export const confirmGap = (sketch) => {
  const ring = closedCorners(sketch);
  const [gap] = gapsToMend(sketch, ring);
  if (!gap) return sketch;
  const closes = sketch.closed || gap.index === 0;
  const corners = (closes ? ring : sketch.corners)
    .map((corner) => (corner.point === gap.ends[1] ? withGap(corner, false) : corner));
  return stepTo(sketch, corners, closes);
};

const reversed = (ring) => ring
  .map((corner, index) => withGap(corner, ring[(index + 1) % ring.length].gap))
  .reverse();

/** Opens the shape at the gap at either end of which `point` lies, so that a recording goes on along it. */
export const openAtGap = (sketch, point) => {
  const ring = closedCorners(sketch);
  const end = nearestGapEnd(gapsToMend(sketch, ring), point);
  if (!end || end.awayM > AT_END_M) return sketch;
  const turned = [...ring.slice(end.index), ...ring.slice(0, end.index)];
  return { ...stepTo(sketch, end.isStart ? turned : reversed(turned), false), trail: [] };
};
