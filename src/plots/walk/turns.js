import { distanceToSide } from './flat.js';

// Six decimals of a degree are 0.11 m.
const LEAST_TURN_M = 0.3;
const TURN_PER_JITTER = 12;

/** How far a fix usually lies off the line between its neighbours. A turn shows in only one or two. */
const jitterOf = (path) => {
  const offsets = path.slice(1, -1).map((place, at) => distanceToSide(place, path[at], path[at + 2]));
  return offsets.length < 3 ? 0 : offsets.sort((a, b) => a - b)[Math.floor((offsets.length - 1) / 2.5)];
};

/** The indexes at which a path of [x, y] turns by more than its own jitter (Douglas and Peucker). */
export const turnsOf = (path) => {
  const leastM = Math.max(LEAST_TURN_M, TURN_PER_JITTER * jitterOf(path));
  const between = (first, last) => {
    const offsets = path.slice(first + 1, last)
      .map((place) => distanceToSide(place, path[first], path[last]));
    const furthest = Math.max(0, ...offsets);
    if (furthest < leastM) return [];
    const turn = first + 1 + offsets.indexOf(furthest);
    return [...between(first, turn), turn, ...between(turn, last)];
  };
  return between(0, path.length - 1);
};
