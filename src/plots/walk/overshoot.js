import { checkBoundary } from '../checks/checkBoundary.js';
import { distanceM } from '../geometry/distance.js';
import { pointsOf } from './sketch.js';

const MOST_DROPPED = 12;
const ENDS_MEET_M = 30;
const AREA_TOLERANCE = 0.05;

const crosses = ({ findings }) => findings.some(({ code }) => code === 'self-intersection');

/**
 * Nobody ends a walk exactly where it began, so its two ends often tangle. This drops the fewest recorded
 * corners at the ends that untangle them. Corners that the user placed stay, and so does any other crossing.
 */
export const withoutOvershoot = (corners) => {
  const count = corners.length;
  if (!corners[0]?.walked && !corners[count - 1]?.walked) return corners;
  const whole = checkBoundary(pointsOf(corners));
  if (!crosses(whole)) return corners;

  for (let dropped = 1; dropped <= Math.min(MOST_DROPPED, count - 3); dropped += 1) {
    for (let start = 0; start <= dropped; start += 1) {
      const end = count - (dropped - start);
      const allWalked = [...corners.slice(0, start), ...corners.slice(end)].every(({ walked }) => walked);
      if (!allWalked || distanceM(corners[start].point, corners[end - 1].point) > ENDS_MEET_M) continue;
      const kept = corners.slice(start, end);
      const trimmed = checkBoundary(pointsOf(kept));
      const keepsArea = Math.abs(trimmed.areaHa - whole.areaHa) <= AREA_TOLERANCE * whole.areaHa;
      if (keepsArea && !crosses(trimmed)) return kept;
    }
  }
  return corners;
};
