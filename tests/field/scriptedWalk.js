import { seededRandom } from '../../bench/sites.js';
import { roundPosition } from '../../src/plots/geometry/coordinates.js';
import { localPlane } from '../../src/plots/geometry/localPlane.js';

const { toLonLat } = localPlane([-1.612345, 6.701234]);

/** The place so many metres east and north of a spot in Ghana. */
export const at = (east, north) => roundPosition(...toLonLat([east, north]));

const normalDraws = (seed) => {
  const uniform = seededRandom(seed);
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
};

/** One place for each second of a walk at 1 m/s through corners given in metres. */
export const walkThrough = (corners) => corners.slice(1).flatMap(([x, y], index) => {
  const [fromX, fromY] = corners[index];
  const seconds = Math.round(Math.hypot(x - fromX, y - fromY));
  return Array.from({ length: seconds }, (_, second) => [
    fromX + ((x - fromX) * second) / seconds, fromY + ((y - fromY) * second) / seconds,
  ]);
});

export const withStandstill = (path, second, seconds) => [
  ...path.slice(0, second), ...Array(seconds).fill(path[second]), ...path.slice(second),
];

/** The path as a GPS reports it: each axis drifts with a deviation of 5 m, correlated over 30 s. */
export const driftingFixes = (path, seed, accuracyM) => {
  const normal = normalDraws(seed);
  const memory = Math.exp(-1 / 30);
  let drift = [5 * normal(), 5 * normal()];
  return path.map(([x, y]) => {
    drift = drift.map((axis) => memory * axis + 5 * Math.sqrt(1 - memory ** 2) * normal());
    return { point: at(x + drift[0], y + drift[1]), accuracyM };
  });
};
