// Corners are whole numbers, so every product here is exact for rings up to 90° across.
import { MICRO, roundPosition } from './coordinates.js';

// Up to here, trying every pair of edges is quicker than the sweep.
const FEW_CORNERS = 80;

/** Whether every edge runs the same way round the centre, once. Most plots do, and those cannot cross. */
function circlesCentreOnce({
  count, xs, ys, centre,
}) {
  const centreX = Math.round(centre[0]);
  const centreY = Math.round(centre[1]);
  let laps = 0;
  let lastX = -centreX;
  let lastY = -centreY;
  for (let index = 1; index <= count; index += 1) {
    const x = xs[index] - centreX;
    const y = ys[index] - centreY;
    if (lastX * y <= x * lastY) return false;
    if (lastY < 0 && y >= 0) laps += 1;
    lastX = x;
    lastY = y;
  }
  return laps === 1;
}

/** Whether each edge stays clear of all but its neighbours. Edges in line are left to the sweep. */
function edgesKeepApart({ count, xs, ys }) {
  for (let edge = 0; edge < count - 2; edge += 1) {
    const x = xs[edge];
    const y = ys[edge];
    const dx = xs[edge + 1] - x;
    const dy = ys[edge + 1] - y;
    const level = dx * y - dy * x;
    let side = dx * ys[edge + 2] - dy * xs[edge + 2] - level;
    for (let end = edge + 3, last = edge === 0 ? count - 1 : count; end <= last; end += 1) {
      const endSide = dx * ys[end] - dy * xs[end] - level;
      if (side * endSide <= 0) {
        const otherDx = xs[end] - xs[end - 1];
        const otherDy = ys[end] - ys[end - 1];
        const start = otherDx * (y - ys[end]) - otherDy * (x - xs[end]);
        if (start * (start + otherDx * dy - otherDy * dx) <= 0) return false;
      }
      side = endSide;
    }
  }
  return true;
}

/** Positive when the point is left of the edge, 0 when it is in line with it. */
const sideOf = (edge, x, y) => edge.dx * (y - edge.y) - edge.dy * (x - edge.x);

const isSteeper = (a, b) => a.dy * b.dx > a.dx * b.dy;

function properCrossing(a, b) {
  const start = sideOf(b, a.x, a.y);
  const end = start + b.dx * a.dy - b.dy * a.dx;
  if (start * end >= 0 || sideOf(a, b.x, b.y) * sideOf(a, b.x + b.dx, b.y + b.dy) >= 0) return null;
  const along = start / (start - end);
  return [a.x + along * a.dx, a.y + along * a.dy];
}

function countBelow(edges, x, y) {
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = (low + high - ((low + high) % 2)) / 2;
    const edge = edges[middle];
    if (edge.dx * (y - edge.y) > edge.dy * (x - edge.x)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The edge from a corner to its neighbour, if the sweep reaches the corner first. */
const edgeAhead = (x, y, dx, dy) => (dx > 0 || (dx === 0 && dy > 0) ? {
  x, y, dx, dy,
} : null);

/** Shamos and Hoey's sweep from west to east: only edges that are next to each other can meet first. */
function sweep({ count, xs, ys }) {
  const order = [];
  for (let corner = 0; corner < count; corner += 1) order[corner] = corner;
  order.sort((a, b) => xs[a] - xs[b] || ys[a] - ys[b]);
  const open = [];
  for (let place = 0; place < count; place += 1) {
    const corner = order[place];
    const x = xs[corner];
    const y = ys[corner];
    if (place + 1 < count && xs[order[place + 1]] === x && ys[order[place + 1]] === y) return [x, y];

    const before = (corner || count) - 1;
    const back = edgeAhead(x, y, xs[before] - x, ys[before] - y);
    const forth = edgeAhead(x, y, xs[corner + 1] - x, ys[corner + 1] - y);
    const ending = (back ? 0 : 1) + (forth ? 0 : 1);

    // Any edge through this corner, other than those that end in it, is a touch or a fold.
    const below = countBelow(open, x, y);
    if (below + ending < open.length && sideOf(open[below + ending], x, y) === 0) return [x, y];

    if (ending === 1) open[below] = back ?? forth;
    else if (ending === 2) open.splice(below, 2);
    else if (isSteeper(back, forth)) open.splice(below, 0, forth, back);
    else open.splice(below, 0, back, forth);

    const above = below + 2 - ending;
    const crossing = (below > 0 && below < open.length && properCrossing(open[below - 1], open[below]))
      || (above > below && above < open.length && properCrossing(open[above - 1], open[above]));
    if (crossing) return crossing;
  }
  return null;
}

/** A [lon, lat] where a snapped ring crosses, touches or doubles back on itself, else null. */
export function findCrossing(snapped) {
  if (circlesCentreOnce(snapped) || (snapped.count <= FEW_CORNERS && edgesKeepApart(snapped))) return null;
  const spot = sweep(snapped);
  const origin = snapped.ring[0];
  return spot && roundPosition(origin[0] + spot[0] / MICRO, origin[1] + spot[1] / MICRO);
}

export function isLine({ count, xs, ys }) {
  for (let index = 2; index < count; index += 1) if (xs[1] * ys[index] !== ys[1] * xs[index]) return false;
  return true;
}
