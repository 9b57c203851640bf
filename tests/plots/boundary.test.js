import fc from 'fast-check';
import { checkBoundary } from '../../src/plots/checks/checkBoundary';
import {
  HOME, codesOf, holds, inMetres, rectangle,
} from './support/shapes';

const onGrid = (corners, [lon, lat] = HOME) => corners.map(([x, y]) => {
  const east = lon + x / 1e6;
  return [east > 180 ? east - 360 : east, lat + y / 1e6];
});

const turn = (a, b, c) => Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
const isOn = (a, b, c) => turn(a, b, c) === 0
  && (c[0] - a[0]) * (c[0] - b[0]) + (c[1] - a[1]) * (c[1] - b[1]) <= 0;

/** Every pair of edges, by the definition. */
function meetsItself(corners) {
  const edges = corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
  return edges.some(([a, b], first) => edges.some(([c, d], second) => {
    if (first === second) return false;
    if (b === c) return isOn(a, b, d) || isOn(c, d, a);
    const crosses = turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
    return a !== d && (isOn(a, b, c) || crosses);
  }));
}

const refusalOf = (corners) => codesOf(checkBoundary(corners))[0];

describe('self-intersection', () => {
  test.each([[4, 7], [9, 7], [30, 9]])('agrees with the definition on a grid of %d, where corners often touch', (size, most) => {
    const corner = fc.tuple(fc.nat(size), fc.nat(size));
    const rings = fc.array(corner, { minLength: 3, maxLength: most });
    holds(fc.property(rings, fc.constantFrom(HOME, [179.999997, -16.8]), (drawn, origin) => {
      const corners = drawn.filter((point, index) => String(point) !== String(drawn.at(index - 1)));
      fc.pre(corners.some((point) => turn(corners[0], corners[1], point) !== 0));
      expect(refusalOf(onGrid(corners, origin)) === 'self-intersection').toBe(meetsItself(corners));
    }), 6000);
  });

  test('agrees with the definition on winding rings, grown one sound corner at a time', () => {
    const moves = fc.array(fc.tuple(fc.nat(), fc.nat(14), fc.nat(14)), { minLength: 60, maxLength: 60 });
    holds(fc.property(moves, (steps) => {
      steps.reduce((ring, [place, x, y]) => {
        const grown = ring.toSpliced(place % ring.length, 0, [x, y]);
        if (grown.some((point, index) => String(point) === String(grown.at(index - 1)))) return ring;
        expect(refusalOf(onGrid(grown)) === 'self-intersection').toBe(meetsItself(grown));
        return meetsItself(grown) ? ring : grown;
      }, [[0, 0], [14, 1], [6, 14]]);
    }), 150);
  });

  test('agrees with the definition when each side has many corners', () => {
    const steps = Array.from({ length: 30 }, (_, step) => step);
    holds(fc.property(fc.array(fc.tuple(fc.nat(9), fc.nat(9)), { minLength: 3, maxLength: 7 }), (drawn) => {
      const corners = drawn.filter((point, index) => String(point) !== String(drawn.at(index - 1)));
      fc.pre(corners.some((point) => turn(corners[0], corners[1], point) !== 0));
      const walked = corners.flatMap((to, index) => steps.map((step) => (
        corners.at(index - 1).map((from, axis) => from * steps.length + (to[axis] - from) * step)
      )));
      expect(refusalOf(onGrid(walked)) === 'self-intersection').toBe(meetsItself(corners));
    }), 3000);
  });

  test('marks the crossing of a bow-tie, whose halves cancel out', () => {
    const [finding] = checkBoundary(onGrid([[0, 0], [900, 900], [900, 0], [0, 900]])).findings;
    expect(finding).toMatchObject({ code: 'self-intersection', at: [-2.487181, 6.204967] });
  });

  test('finds a ring that is walked twice', () => {
    expect(refusalOf([...rectangle(0, 0, 100, 100), ...rectangle(0, 0, 100, 100)])).toBe('self-intersection');
  });

  test('finds the one touching tooth of a comb with 5,000 corners', () => {
    const teeth = Array.from({ length: 4998 }, (_, index) => [index % 2 ? 9000 : 10, index * 10]);
    const comb = [...teeth, [0, 49980], [0, -10]];
    expect(checkBoundary(onGrid(comb)).centroid).not.toBeNull();
    expect(refusalOf(onGrid(comb.with(2500, [0, 25000])))).toBe('self-intersection');
    expect(refusalOf(onGrid([...comb, [5, -10]]))).toBe('too-many-vertices');
  });
});

test.each([
  ['no corners', [], 'too-few-vertices'],
  ['one corner', [[0, 0]], 'too-few-vertices'],
  ['two corners walked twice', [[0, 0], [90, 0], [0, 0], [90, 0]], 'too-few-vertices'],
  ['corners that are equal at six decimals', [[0, 0], [900, 0], [900.3, 0.2]], 'too-few-vertices'],
  ['a line', [[0, 0], [100, 100], [300, 300]], 'zero-area'],
  ['a sliver under 1 m²', [[0, 0], [9, 0], [0, 9]], 'area-too-small'],
  ['a boundary under 0.01 ha', [[0, 0], [80, 0], [80, 80], [0, 80]], 'tiny-plot'],
])('%s', (_, corners, code) => {
  expect(refusalOf(onGrid(corners))).toBe(code);
});

test.each([
  ['clockwise', [[1, 1], [1, 1.001], [1.001, 1.001], [1, 1]]],
  ['open, with its last corner twice', [[1, 1], [1.001, 1.001], [1, 1.001], [1, 1.001]]],
  ['with an altitude on its first corner', [[1, 1, 210], [1.001, 1.001], [1, 1.001], [1, 1]]],
  ['closed twice', [[1, 1], [1.001, 1.001], [1, 1.001], [1, 1], [1, 1]]],
])('a ring at six decimals that is %s is put right in a copy', (_, corners) => {
  expect(checkBoundary(Object.freeze(corners)).ring).toEqual([[1, 1], [1.001, 1.001], [1, 1.001], [1, 1]]);
});

test('a ring is stored closed and counter-clockwise, without repeats or altitude', () => {
  expect(checkBoundary([[1, 1, 210], [1, 1.0010004], [1, 1.001], [1.001, 1.001], [1, 1], [1, 1]]).ring)
    .toEqual([[1, 1], [1.001, 1.001], [1, 1.001], [1, 1]]);
});

test('a spike is an angle under 10° between two sides of 50 m or more', () => {
  const withSpike = (length, base) => checkBoundary(inMetres(
    [[0, 0], [100, 0], [100, 40], [100 + length, 40 + base / 2], [100, 40 + base], [100, 100], [0, 100]],
  )).findings;
  expect(withSpike(200, 30)).toMatchObject([{ code: 'spike', params: { length: 201 } }]);
  expect(withSpike(-60, 4)).toMatchObject([{ code: 'spike' }]);
  expect(withSpike(200, 38)).toEqual([]);
  expect(withSpike(48, 2)).toEqual([]);
});
