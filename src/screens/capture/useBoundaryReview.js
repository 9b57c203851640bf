import { useMemo } from 'react';
import { checkBoundary } from '../../plots/checks/checkBoundary';
import { isRefusal } from '../../plots/checks/catalogue';
import { distanceM } from '../../plots/geometry/distance';
import { MIN_CORNERS } from '../../plots/walk/cornerEdits';
import { withoutOvershoot } from '../../plots/walk/overshoot';
import { pointsOf } from '../../plots/walk/sketch';

const liesOnClosingSide = (points, at) => {
  const [first, last] = [points[0], points[points.length - 1]];
  return distanceM(first, at) + distanceM(at, last) - distanceM(first, last) < 0.01;
};

/** What saving the sketch now would give: its area, its findings, and the rings that it overlaps. */
const useBoundaryReview = ({ survey, draft }, { sketch: { corners, closed }, recording }) => useMemo(() => {
  if (corners.length < MIN_CORNERS) return { areaHa: null, canSave: false, findings: [] };
  const points = pointsOf(closed ? corners : withoutOvershoot(corners));
  const { areaHa, findings } = checkBoundary(points);

  if (findings.some(isRefusal)) {
    // Part of the way round, a straight side or a line home across the path is no mistake yet.
    const isPassing = ({ code, at }) => code === 'zero-area' || (at && liesOnClosingSide(points, at));
    return recording && findings.every(isPassing)
      ? { areaHa, canSave: false, findings: [] }
      : { areaHa: null, canSave: false, findings };
  }

  const overlaps = survey.probe({ id: draft.id, polygon: points }).filter(({ code }) => code === 'overlap');
  return {
    areaHa,
    canSave: true,
    findings: [...(recording ? [] : findings), ...overlaps],
    overlapped: overlaps.map(({ otherId }) => survey.get(otherId).polygon),
  };
}, [survey, draft.id, corners, closed, recording]);

export default useBoundaryReview;
