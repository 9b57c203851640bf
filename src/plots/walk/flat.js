// Measures of [x, y] places in metres, as localPlane gives them.

export const lengthBetween = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const distanceToSide = (place, from, to) => {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const along = ((place[0] - from[0]) * dx + (place[1] - from[1]) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return lengthBetween(place, [from[0] + share * dx, from[1] + share * dy]);
};

/** From a place to each side of a ring. A side has the index of the corner that it starts at. */
export const distancesToSides = (place, ring) => (
  ring.map((from, index) => distanceToSide(place, from, ring[(index + 1) % ring.length]))
);

export const areaWithin = (ring) => Math.abs(ring.reduce((sum, [x, y], index) => {
  const [nextX, nextY] = ring[(index + 1) % ring.length];
  return sum + x * nextY - nextX * y;
}, 0)) / 2;
