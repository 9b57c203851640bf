// A long slanting plot, or one with a stray corner, has a box that covers plots far from it. Its band is the
// rectangle round it that slants as it does: `low` to `high` along the normal, `from` to `to` lengthwise.

function farthestFrom(ring, [x, y]) {
  const squareTo = (corner) => (corner[0] - x) ** 2 + (corner[1] - y) ** 2;
  return ring.reduce((farthest, corner) => (squareTo(corner) > squareTo(farthest) ? corner : farthest));
}

export function bandRound(ring) {
  const start = farthestFrom(ring, ring[0]);
  const end = farthestFrom(ring, start);
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  const normalX = (start[1] - end[1]) / length;
  const normalY = (end[0] - start[0]) / length;
  const across = ring.map((corner) => corner[0] * normalX + corner[1] * normalY);
  const along = ring.map((corner) => corner[0] * normalY - corner[1] * normalX);
  return {
    normalX,
    normalY,
    low: Math.min(...across),
    high: Math.max(...across),
    from: Math.min(...along),
    to: Math.max(...along),
  };
}

/** The least of x × lon + y × lat over a box, or over its band if it has one. */
function leastOver(box, x, y) {
  const { band } = box;
  if (!band) return x * (x > 0 ? box.west : box.east) + y * (y > 0 ? box.south : box.north);
  const across = x * band.normalX + y * band.normalY;
  const along = x * band.normalY - y * band.normalX;
  return across * (across > 0 ? band.low : band.high) + along * (along > 0 ? band.from : band.to);
}

// Far more than the rounding of these sums, and far less than a coordinate's last digit.
const SLACK = 1e-9;

const liesBeside = (box, band) => Boolean(band) && (
  leastOver(box, band.normalX, band.normalY) > band.high + SLACK
  || leastOver(box, -band.normalX, -band.normalY) > SLACK - band.low
);

/** Whether the band of either box passes the other by. */
export const passEachOther = (box, other) => liesBeside(box, other.band) || liesBeside(other, box.band);

/** `band` widened to hold a box. */
export const bandWith = ({
  normalX, normalY, low, high, from, to,
}, box) => ({
  normalX,
  normalY,
  low: Math.min(low, leastOver(box, normalX, normalY)),
  high: Math.max(high, -leastOver(box, -normalX, -normalY)),
  from: Math.min(from, leastOver(box, normalY, -normalX)),
  to: Math.max(to, -leastOver(box, -normalY, normalX)),
});
