import { checkBoundary } from '../../src/plots/checks/checkBoundary';
import { addCorner, closeSketch } from '../../src/plots/walk/cornerEdits';
import { missFix, recordFix } from '../../src/plots/walk/recordFix';
import { pointsOf, sketchOf } from '../../src/plots/walk/sketch';
import { gapsOf } from '../../src/plots/walk/unwalked';
import {
  at, driftingFixes, walkThrough, withStandstill,
} from './scriptedWalk';

const TWO_HECTARES = {
  rectangle: [[0, 0], [200, 0], [200, 100], [0, 100], [0, 0]],
  'L shape': [[0, 0], [200, 0], [200, 50], [100, 50], [100, 150], [0, 150], [0, 0]],
  'rectangle walked 40 m past its start': [[0, 0], [200, 0], [200, 100], [0, 100], [0, 0], [40, 0]],
};

const exactFixes = (path, accuracyM = 5) => path.map(([x, y]) => ({ point: at(x, y), accuracyM }));
const record = (fixes, sketch = sketchOf(null)) => fixes.reduce(recordFix, sketch);
const measure = (sketch) => checkBoundary(pointsOf(closeSketch(sketch).corners));
const codesOf = ({ findings }) => findings.map(({ code }) => code);

test.each(Object.keys(TWO_HECTARES))(
  'a 2 ha %s with drift and a two-minute standstill is valid for 95 of 100 seeds, within 5%% at the median',
  (shape) => {
    const path = walkThrough(TWO_HECTARES[shape]);
    const results = Array.from({ length: 100 }, (_, index) => {
      // The standstill moves round the plot from seed to seed, from the first second to the last.
      const halted = withStandstill(path, Math.round(((path.length - 1) * index) / 99), 120);
      return measure(record(driftingFixes(halted, index + 1, 5)));
    });
    const errors = results.map(({ areaHa }) => Math.abs(areaHa - 2) / 2).sort((a, b) => a - b);

    expect(results.filter((result) => codesOf(result).length === 0).length).toBeGreaterThanOrEqual(95);
    expect(errors[50]).toBeLessThan(0.05);
  },
);

const square = (side) => walkThrough([[0, 0], [side, 0], [side, side], [0, side], [0, 0]]);
const seeds = Array.from({ length: 100 }, (_, index) => index + 1);

test.each([3, 5, 12, 30])('error-free fixes at ±%d m give a square within 0.2%%, wherever the walk starts and ends', (accuracyM) => {
  const laps = [...square(100), ...square(100)];
  [0, 3, 47, 96].forEach((start) => [397, 400, 407, 430].forEach((seconds) => {
    const { corners } = closeSketch(record(exactFixes(laps.slice(start, start + seconds), accuracyM)));
    expect(Math.abs(checkBoundary(pointsOf(corners)).areaHa - 1)).toBeLessThan(0.002);
    expect(gapsOf(corners)).toEqual([]);
  }));
});

test('keeping the turns adds no error to noisy walks', () => {
  const walks = seeds.map((seed) => driftingFixes(square(100), seed, 12));
  const errorOf = (survey) => walks.reduce((sum, fixes) => sum + Math.abs(survey(fixes).areaHa - 1), 0);
  const everyTenth = (fixes) => checkBoundary(pointsOf(fixes.filter((_, second) => second % 10 === 0)));
  expect(errorOf((fixes) => measure(record(fixes)))).toBeLessThan(1.02 * errorOf(everyTenth));
});

test.each([5, 12])('99 of 100 noisy walks round 25 × 25 m at ±%d m survive passing the start by 7 m', (accuracyM) => {
  const path = [...square(25), ...square(25).slice(0, 8)];
  const results = seeds.map((seed) => measure(record(driftingFixes(path, seed, accuracyM))));
  const areas = results.filter((result) => codesOf(result).length === 0).map(({ areaHa }) => areaHa);
  expect(areas.length).toBeGreaterThanOrEqual(99);
  expect(areas.sort((a, b) => a - b)[50]).toBeCloseTo(0.0625, 2);
});

test('a corner of a small plot that was passed without a signal is a gap', () => {
  const fixes = exactFixes(square(25));
  const { corners } = closeSketch(record(fixes.slice(40), missFix(record(fixes.slice(0, 11)))));
  expect(gapsOf(corners).map(({ ends }) => ends)).toEqual([[at(10, 0), at(25, 15)]]);
});

test('a stray reading leaves no gap behind', () => {
  const path = square(100);
  path[50] = [50, -30];
  expect(gapsOf(closeSketch(record(exactFixes(path))).corners)).toEqual([]);
});

test('a strip 10 m wide keeps both of its sides', () => {
  const strip = walkThrough([[0, 0], [300, 0], [300, 10], [0, 10], [0, 0]]);
  expect(measure(record(exactFixes(strip))).areaHa).toBeCloseTo(0.3, 1);
});

test.each([[100, 90], [300, 85]])('of 100 noisy walks round a strip of %d × 10 m, %d come out uncrossed', (length, least) => {
  const strip = walkThrough([[0, 0], [length, 0], [length, 10], [0, 10], [0, 0]]);
  const uncrossed = seeds.map((seed) => measure(record(driftingFixes(strip, seed, 5))))
    .filter((result) => !codesOf(result).includes('self-intersection'));
  const areas = uncrossed.map(({ areaHa }) => areaHa).sort((a, b) => a - b);
  expect(uncrossed.length).toBeGreaterThanOrEqual(least);
  expect(Math.abs(areas[Math.floor(areas.length / 2)] / (length / 1000) - 1)).toBeLessThan(0.15);
});

test('one reading 150 m out leaves no spike', () => {
  const path = walkThrough(TWO_HECTARES.rectangle);
  path[90] = [90, -150];
  const result = measure(record(exactFixes(path)));
  expect(codesOf(result)).toEqual([]);
  expect(result.areaHa).toBeCloseTo(2, 1);
});

test.each([[100, 100], [200, 30]])('a figure of eight of %d × %d m is left for the user to mend', (length, width) => {
  const eight = walkThrough([[0, 0], [length, width], [length, 0], [0, width], [0, 0]]);
  expect(codesOf(measure(record(exactFixes(eight))))).toEqual(['self-intersection']);
});

test('a weak first corner takes the better reading that closes the shape', () => {
  const weak = { point: at(3, 0), accuracyM: 50, lowAccuracy: true };
  const others = [[100, 0], [100, 100], [0, 100], [0, 0]].map((xy) => ({ point: at(...xy), accuracyM: 4 }));
  const { closed, corners } = [weak, ...others].reduce(addCorner, sketchOf(null));
  expect(closed).toBe(true);
  expect(corners).toEqual([others[3], ...others.slice(0, 3)]);
});

test('recording never drops a corner that the user placed', () => {
  const placed = [at(0, 0), at(20, 0), at(20, 20)];
  const sketch = placed.reduce((before, point) => addCorner(before, { point }), sketchOf(null));
  const walked = record(exactFixes(walkThrough([[20, 20], [10, 10], [10, -20]])), sketch);
  expect(pointsOf(closeSketch(walked).corners).slice(0, 3)).toEqual(placed);
});
