import { useMemo } from 'react';
import { checkBoundary } from '../../plots/checks/checkBoundary';
import { isRefusal } from '../../plots/checks/catalogue';
import { checkPlot, keepsAll } from '../../plots/checks/checkPlot';
import { reviseFarm } from '../../plots/checks/revise';
import { distanceM } from '../../plots/geometry/distance';
import { closedCorners, MIN_CORNERS } from '../../plots/walk/cornerEdits';
import { gapsToMend } from '../../plots/walk/gapEdits';
import { pointsOf } from '../../plots/walk/sketch';
import { gapsOf } from '../../plots/walk/unwalked';

const liesOnClosingSide = (points, at) => {
  const [first, last] = [points[0], points[points.length - 1]];
  return distanceM(first, at) + distanceM(at, last) - distanceM(first, last) < 0.01;
};

/** One farmer's two crops may share their ground, so the form's farmer and commodity count too. */
const farmWith = (polygon, survey, { id, preset, fields: { declaredSize, sizeUnit, ...typed } }) => {
  const stored = survey.get(id);
  const changes = { ...typed, polygon };
  if (stored) return reviseFarm(stored, changes, keepsAll).farm;
  return checkPlot({ ...preset, ...changes }, keepsAll).farm;
};

const reviewRing = (points, recording, survey, draft) => {
  if (points.length < MIN_CORNERS) return { areaHa: null, canSave: false, findings: [] };
  const { areaHa, findings } = checkBoundary(points);

  if (findings.some(isRefusal)) {
    // Part of the way round, a straight side or a line home across the path is no mistake yet.
    const isPassing = ({ code, at }) => code === 'zero-area' || (at && liesOnClosingSide(points, at));
    return recording && findings.every(isPassing)
      ? { areaHa, canSave: false, findings: [] }
      : { areaHa: null, canSave: false, findings };
  }
  if (findings.some(({ code }) => code === 'area-too-large')) return { areaHa, canSave: false, findings };

  const overlaps = survey.probe(farmWith(points, survey, draft)).filter(({ code }) => code === 'overlap');
  return {
    areaHa,
    canSave: true,
    findings: [...(recording ? [] : findings), ...overlaps],
    overlapped: overlaps.map(({ otherId }) => survey.get(otherId).polygon),
  };
};

/**
 * What saving the sketch now would give: its area, its findings, the rings that it overlaps, the `gaps`
 * that were not walked, and those of them `toMend` next.
 */
const useBoundaryReview = ({ survey, draft: { id, preset, fields } }, { sketch, mode }) => useMemo(() => {
  const isRecording = mode === 'record';
  const corners = closedCorners(sketch);
  const review = reviewRing(pointsOf(corners), isRecording, survey, { id, preset, fields });
  // While the walk goes on, its way home is still to come.
  const gaps = gapsOf(corners).filter(({ index }) => index > 0 || !isRecording);
  const length = Math.round(gaps.reduce((sum, { lengthM }) => sum + lengthM, 0));
  const unwalked = gaps.length > 0 ? [{ code: 'side-not-walked', params: { length } }] : [];
  return {
    ...review,
    findings: review.canSave ? [...unwalked, ...review.findings] : [...review.findings, ...unwalked],
    gaps,
    toMend: isRecording ? [] : gapsToMend(sketch, corners),
  };
}, [survey, id, preset, fields, sketch, mode]);

export default useBoundaryReview;
