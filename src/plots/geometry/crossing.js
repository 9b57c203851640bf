// Corners are whole numbers, so every product here is exact for rings up to 90° across.
import { MICRO, roundPosition } from './coordinates.js';

/** Whether every edge runs the same way round the centre, once. Most plots do, and those cannot cross. */
function circlesCentreOnce({ xs, ys, centre }) {
  const centreX = Math.round(centre[0]);
  const centreY = Math.round(centre[1]);
  let laps = 0;
  let lastX = -centreX;
  let lastY = -centreY;
  for (let index = 1, { length } = xs; index < length; index += 1) {
    const x = xs[index] - centreX;
    const y = ys[index] - centreY;
    if (lastX * y <= x * lastY) return false;
    if (lastY < 0 && y >= 0) laps += 1;
    lastX = x;
    lastY = y;
  }
  return laps === 1;
}

/** Positive when the point is left of the edge, 0 when it is in line with it. */
const sideOf = (edge, x, y) => edge.dx * (y - edge.y) - edge.dy * (x - edge.x);

const isSteeper = (a, b) => a.dy * b.dx > a.dx * b.dy;

function properCrossing(a, b) {
  if (!a || !b) return null;
  const start = sideOf(b, a.x, a.y);
  const end = sideOf(b, a.x + a.dx, a.y + a.dy);
  if (start * end >= 0 || sideOf(a, b.x, b.y) * sideOf(a, b.x + b.dx, b.y + b.dy) >= 0) return null;
  const along = start / (start - end);
  return [a.x + along * a.dx, a.y + along * a.dy];
}

function countBelow(edges, x, y) {
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sideOf(edges[middle], x, y) > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Shamos and Hoey's sweep from west to east: only edges that are next to each other can meet first. */
function sweep({ xs, ys }) {
  const count = xs.length - 1;
  const order = xs.slice(1).map((_, index) => index).sort((a, b) => xs[a] - xs[b] || ys[a] - ys[b]);
  const open = [];
  for (let place = 0; place < count; place += 1) {
    const corner = order[place];
    const x = xs[corner];
    const y = ys[corner];
    if (place + 1 < count && xs[order[place + 1]] === x && ys[order[place + 1]] === y) return [x, y];

    const leaving = [];
    for (let side = 0; side < 2; side += 1) {
      const other = side === 0 ? corner + 1 : (corner || count) - 1;
      const dx = xs[other] - x;
      const dy = ys[other] - y;
      if (dx > 0 || (dx === 0 && dy > 0)) {
        leaving.push({
          x, y, dx, dy,
        });
      }
    }
    if (leaving.length === 2 && isSteeper(leaving[0], leaving[1])) leaving.reverse();

    // Any edge through this corner, other than those that end in it, is a touch or a fold.
    const below = countBelow(open, x, y);
    const ending = 2 - leaving.length;
    if (below + ending < open.length && sideOf(open[below + ending], x, y) === 0) return [x, y];

    if (ending === 1) open[below] = leaving.pop();
    else open.splice(below, ending, ...leaving);
    const above = below + 2 - ending;
    const crossing = properCrossing(open[below - 1], open[below])
      ?? properCrossing(open[above - 1], open[above]);
    if (crossing) return crossing;
  }
  return null;
}

/** A [lon, lat] where a snapped ring crosses, touches or doubles back on itself, else null. */
export function findCrossing(snapped) {
  const spot = circlesCentreOnce(snapped) ? null : sweep(snapped);
  const origin = snapped.ring[0];
  return spot && roundPosition(origin[0] + spot[0] / MICRO, origin[1] + spot[1] / MICRO);
}

export const isLine = ({ xs, ys }) => xs.every((x, index) => xs[1] * ys[index] === ys[1] * x);
