// What two boundaries share along parallels.
import { roundPosition } from './coordinates.js';
import { metresPerDegree } from './ellipsoid.js';
import { commonBox, passesAt, turnBetween } from './footprint.js';

const SPOT_LINES = 64;
const ESTIMATE_LINES = 12;
// Sorting makes a pass as slow as this many pairs of strips.
const PASS_WORK = 4;

/** Each [west, east] of a parallel that is inside both boundaries. */
function sharedSpans(a, b, turn, lat) {
  const ours = new Float64Array(passesAt(a.ring, lat)).sort();
  const theirs = new Float64Array(passesAt(b.ring, lat)).sort();
  const spans = [];
  let our = 0;
  let their = 0;
  while (our < ours.length && their < theirs.length) {
    const west = Math.max(ours[our], theirs[their] + turn);
    const east = Math.min(ours[our + 1], theirs[their + 1] + turn);
    if (west < east) spans.push([west, east]);
    if (east === ours[our + 1]) our += 2;
    else their += 2;
  }
  return spans;
}

const widthOf = (span) => span[1] - span[0];

/** A [lon, lat] inside both of two overlapping boundaries, sought on ever closer parallels. */
export function sharedSpot(a, b) {
  const turn = turnBetween(a, b);
  const {
    west, south, width, height,
  } = commonBox(a, b, turn);
  for (let parts = 2; parts <= SPOT_LINES; parts *= 2) {
    for (let line = 1; line < parts; line += 2) {
      const lat = south + (height * line) / parts;
      const widest = sharedSpans(a, b, turn, lat)
        .reduce((wider, span) => (widthOf(span) > widthOf(wider) ? span : wider), [0, 0]);
      if (widthOf(widest) > 1e-6) return roundPosition(widest[0] + widthOf(widest) / 2, lat);
    }
  }
  return roundPosition(west + width / 2, south + height / 2);
}

/** Roughly the square metres that two boundaries share, however jagged they are. `meter` counts the work. */
export function estimateSharedM2(a, b, meter) {
  const turn = turnBetween(a, b);
  const { south, height } = commonBox(a, b, turn);
  const gap = height / ESTIMATE_LINES;
  let width = 0;
  for (let line = 0.5; line < ESTIMATE_LINES; line += 1) {
    width = sharedSpans(a, b, turn, south + gap * line).reduce((sum, span) => sum + widthOf(span), width);
  }
  meter.add(PASS_WORK * ESTIMATE_LINES * (a.ring.length + b.ring.length));
  const { east, north } = metresPerDegree(south + height / 2);
  return width * east * gap * north;
}
