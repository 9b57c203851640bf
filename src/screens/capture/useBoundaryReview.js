import { useMemo } from 'react';
import { checkBoundary } from '../../plots/checks/checkBoundary';
import { isRefusal } from '../../plots/checks/catalogue';
import { sharedRings } from '../../plots/checks/overlapShape';
import { distanceM } from '../../plots/geometry/distance';
import { MIN_CORNERS } from '../../plots/walk/cornerEdits';
import { withoutOvershoot } from '../../plots/walk/overshoot';
import { pointsOf } from '../../plots/walk/sketch';

const liesOnClosingSide = (points, at) => {
  const [first, last] = [points[0], points[points.length - 1]];
  return distanceM(first, at) + distanceM(at, last) - distanceM(first, last) < 0.01;
};

/** What saving the sketch now would give: its area, findings (with its neighbours' too) and shared ground. */
const useBoundaryReview = ({ survey, draft }, { sketch: { corners, closed }, recording }) => useMemo(() => {
  if (corners.length < MIN_CORNERS) return { areaHa: null, canSave: false, findings: [] };
  const points = pointsOf(closed ? corners : withoutOvershoot(corners));
  const {
    ring, areaHa, centroid, findings,
  } = checkBoundary(points);

  if (findings.some(isRefusal)) {
    // Part of the way round, a straight side or a line home across the path is no mistake yet.
    const isPassing = ({ code, at }) => code === 'zero-area' || (at && liesOnClosingSide(points, at));
    return { areaHa, canSave: false, findings: recording && findings.every(isPassing) ? [] : findings };
  }

  const plot = {
    id: draft.id, geometryType: 'polygon', polygon: ring, computedAreaHa: areaHa, longitude: centroid[0], latitude: centroid[1],
  };
  const overlaps = survey.probe(plot).filter(({ code }) => code === 'overlap');
  return {
    areaHa,
    canSave: true,
    findings: [...(recording ? [] : findings), ...overlaps],
    shared: overlaps.flatMap(({ otherId }) => sharedRings(plot, survey.get(otherId))),
  };
}, [survey, draft.id, corners, closed, recording]);

export default useBoundaryReview;
