import { checkBoundary, crossingOf } from '../checks/checkBoundary.js';
import { localPlane } from '../geometry/localPlane.js';
import { areaWithin, distancesToSides, lengthBetween } from './flat.js';
import { isAutomatic, pointsOf } from './sketch.js';

// A crossing is known to six decimals, so the sides that make it pass this close to it.
const THROUGH_M = 0.2;
// How far a GPS strays from the border. A corner further out than this is another piece of land.
const DRIFT_M = 25;
// In the course of a walk, a loop of this share of the plot is half of a figure of eight.
const LARGEST_LOOP = 0.5;
const MOST_ROUNDS = 40;
// A walk can only come back once it has been this share of its greatest distance from the start.
const FAR_OUT = 0.8;
const RETRACED = { pastM: 1, meanOffsetM: 15 };
// On a plot this narrow, drift alone carries one side over the other for a part of its length.
const STRIP = { widthM: 20, swappedShare: 0.25 };

const offsetsFrom = (corners, others, toXY) => {
  const ring = pointsOf(corners).map(toXY);
  return others.map(({ point }) => Math.min(...distancesToSides(toXY(point), ring)));
};

const crossingIn = (corners) => crossingOf(checkBoundary(pointsOf(corners)));

/** Each way to cut a ring in two at a crossing: the corners between sides `from` and `to`, and the rest. */
const cutsAt = (ring, crossing) => {
  const sides = distancesToSides(crossing, ring).flatMap((away, side) => (away < THROUGH_M ? [side] : []));
  return sides.flatMap((from) => sides.filter((to) => to > from).map((to) => {
    const inner = areaWithin([crossing, ...ring.slice(from + 1, to + 1)]);
    const outer = areaWithin([crossing, ...ring.slice(to + 1), ...ring.slice(0, from + 1)]);
    return {
      from, to, dropsEnds: inner > outer, keptM2: Math.max(inner, outer), droppedM2: Math.min(inner, outer),
    };
  }));
};

/** The corners without the smaller loop of a crossing, or null if that loop is not the recording's doing. */
const withoutLoop = (corners, at, toXY) => {
  const ring = pointsOf(corners).map(toXY);
  const crossing = toXY(at);
  const options = cutsAt(ring, crossing).sort((a, b) => b.keptM2 - a.keptM2).map((cut) => {
    const { from, to, dropsEnds } = cut;
    if (!dropsEnds && cut.droppedM2 > LARGEST_LOOP * cut.keptM2) return null;
    const isInLoop = (index) => (index > from && index <= to) !== dropsEnds;
    const loop = corners.filter((_, index) => isInLoop(index));
    const dropped = loop.filter(isAutomatic);
    const hidesGap = loop.some(({ gap }) => gap) || corners[(to + 1) % corners.length].gap;
    if (dropped.length === 0 || hidesGap) return null;

    const kept = corners.filter((corner, index) => !isInLoop(index) || !isAutomatic(corner));
    const isNew = ring.every((place, index) => isInLoop(index) || lengthBetween(place, crossing) > THROUGH_M);
    if (isNew && dropped.length > 1 && dropped.length === loop.length) {
      kept.splice(dropsEnds ? kept.length : from + 1, 0, { ...dropped[0], point: at });
    }
    return kept;
  });
  return options.find(Boolean);
};

/** The corners without any crossing, or null where that would drop more than drift. */
const withoutLoops = (corners, toXY) => {
  let kept = corners;
  for (let round = 0, at = crossingIn(kept); at; round += 1, at = crossingIn(kept)) {
    kept = round < MOST_ROUNDS && withoutLoop(kept, at, toXY);
    if (!kept || kept.length < 3) return null;
  }
  const stays = new Set(kept);
  const dropped = corners.filter((corner) => !stays.has(corner));
  return offsetsFrom(kept, dropped, toXY).every((away) => away <= DRIFT_M) ? kept : null;
};

/** Where the two sides of a narrow strip have changed places, changes them back. No corner is dropped. */
const withSidesApart = (corners, toXY) => {
  if (!corners.every(({ walked, gap }) => walked && !gap)) return corners;
  const ringOf = (some) => pointsOf(some).map(toXY);
  let apart = corners;
  for (let round = 0, at = crossingIn(apart); at; round += 1, at = crossingIn(apart)) {
    const [cut] = cutsAt(ringOf(apart), toXY(at));
    if (!cut || round === MOST_ROUNDS) return corners;
    const loop = apart.slice(cut.from + 1, cut.to + 1);
    apart = [...apart.slice(0, cut.from + 1), ...loop.reverse(), ...apart.slice(cut.to + 1)];
  }
  const ring = ringOf(apart);
  const areaM2 = areaWithin(ring);
  // A swapped stretch counted against the area before, and counts for it now.
  const swappedM2 = (areaM2 - areaWithin(ringOf(corners))) / 2;
  const lengthM = ring.reduce((sum, place, index) => sum + lengthBetween(ring.at(index - 1), place), 0) / 2;
  return areaM2 <= STRIP.widthM * lengthM && swappedM2 <= STRIP.swappedShare * areaM2 ? apart : corners;
};

/** Ends a walk where it came back to its start, if from there on it only went over its own steps. */
const withoutOvershoot = (corners, toXY) => {
  const track = pointsOf(corners).map(toXY);
  const fromStart = track.map((place) => lengthBetween(track[0], place));
  const reach = Math.max(...fromStart);
  const farOut = fromStart.findIndex((away) => away > FAR_OUT * reach);
  const passes = distancesToSides(track[0], track).slice(farOut, -1);
  const nearest = Math.min(...passes);
  if (nearest > Math.min(DRIFT_M, reach / 2) || nearest > fromStart.at(-1) - RETRACED.pastM) return corners;

  const count = farOut + 1 + passes.findIndex((away) => away <= nearest + THROUGH_M);
  const [lap, rest] = [corners.slice(0, count), corners.slice(count)];
  const offsets = offsetsFrom(lap, rest, toXY);
  const isRetraced = Math.max(...offsets) <= DRIFT_M
    && offsets.reduce((sum, away) => sum + away, 0) <= RETRACED.meanOffsetM * offsets.length;
  return count >= 3 && isRetraced && rest.every(isAutomatic) ? lap : corners;
};

/**
 * A GPS drifts, and nobody ends a walk exactly where it began, so a recording tangles in small ways. This
 * undoes those tangles. Corners that the user placed stay, and so does any other crossing.
 */
export const untangled = (corners) => {
  if (!corners.some(isAutomatic)) return corners;
  const { toXY } = localPlane(corners[0].point);
  const lap = withoutOvershoot(corners, toXY);
  return withoutLoops(lap, toXY) ?? withSidesApart(lap, toXY);
};
