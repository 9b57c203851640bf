// The sides that a recording missed. Each is marked as the `gap` of the corner that it leads to.
import { distanceM } from '../geometry/distance.js';
import { withGap } from './sketch.js';

/** Further than anyone goes between two fixes, and than a GPS drifts in the course of a walk. */
export const GAP_M = 25;
const SMALL_PLOT_GAP = { leastM: 15, shareOfWalk: 0.25 };

export const leavesGap = (from, to) => distanceM(from.point, to.point) > GAP_M;

/** Marks the gaps in a recording that was stored without them. */
export const withGapsFound = (corners) => corners.map((corner, index) => {
  const before = corners[index - 1];
  return withGap(corner, corner.walked && before?.walked && leavesGap(before, corner));
});

/** Marks the side from the last corner back to the first, if the walk stopped short of its start. */
export const withClosingGap = (corners) => {
  const [first, ...rest] = corners;
  const last = corners.at(-1);
  const walkM = rest.reduce((sum, { point }, index) => sum + distanceM(corners[index].point, point), 0);
  const limitM = Math.min(GAP_M, Math.max(SMALL_PLOT_GAP.leastM, SMALL_PLOT_GAP.shareOfWalk * walkM));
  const hasGap = Boolean(last.walked || first.gap) && distanceM(last.point, first.point) > limitM;
  return hasGap === Boolean(first.gap) ? corners : [withGap(first, hasGap), ...rest];
};

/** Each unwalked side, which leads to the corner at `index`, with the closing side last. */
export const gapsOf = (corners) => corners
  .flatMap(({ point, gap }, index) => {
    if (!gap) return [];
    const ends = [corners.at(index - 1).point, point];
    return [{ index, ends, lengthM: distanceM(...ends) }];
  })
  .sort((a, b) => Number(a.index === 0) - Number(b.index === 0));

/** The end of an unwalked side that is nearest to `point`. */
export const nearestGapEnd = (gaps, point) => gaps
  .flatMap(({ index, ends }) => ends.map((end, side) => ({
    index, isStart: side === 0, point: end, awayM: distanceM(end, point),
  })))
  .sort((a, b) => a.awayM - b.awayM)[0];
