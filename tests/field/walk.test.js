import { checkBoundary } from '../../src/plots/checks/checkBoundary';
import { addCorner, closeSketch } from '../../src/plots/walk/cornerEdits';
import { recordFix } from '../../src/plots/walk/recordFix';
import { pointsOf, sketchOf } from '../../src/plots/walk/sketch';
import {
  at, driftingFixes, walkThrough, withStandstill,
} from './scriptedWalk';

const TWO_HECTARES = {
  rectangle: [[0, 0], [200, 0], [200, 100], [0, 100], [0, 0]],
  'L shape': [[0, 0], [200, 0], [200, 50], [100, 50], [100, 150], [0, 150], [0, 0]],
  'rectangle walked 40 m past its start': [[0, 0], [200, 0], [200, 100], [0, 100], [0, 0], [40, 0]],
};

const exactFixes = (path) => path.map(([x, y]) => ({ point: at(x, y), accuracyM: 5 }));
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

test('a strip 10 m wide keeps both of its sides', () => {
  const strip = walkThrough([[0, 0], [300, 0], [300, 10], [0, 10], [0, 0]]);
  expect(measure(record(exactFixes(strip))).areaHa).toBeCloseTo(0.3, 1);
});

test('one reading 150 m out leaves no spike', () => {
  const path = walkThrough(TWO_HECTARES.rectangle);
  path[90] = [90, -150];
  const result = measure(record(exactFixes(path)));
  expect(codesOf(result)).toEqual([]);
  expect(result.areaHa).toBeCloseTo(2, 1);
});

test('a figure of eight is left for the user to mend', () => {
  const eight = walkThrough([[0, 0], [100, 100], [100, 0], [0, 100], [0, 0]]);
  expect(codesOf(measure(record(exactFixes(eight))))).toEqual(['self-intersection']);
});

test('recording never drops a corner that the user placed', () => {
  const placed = [at(0, 0), at(20, 0), at(20, 20)];
  const sketch = placed.reduce((before, point) => addCorner(before, { point }), sketchOf(null));
  const walked = record(exactFixes(walkThrough([[20, 20], [10, 10], [10, -20]])), sketch);
  expect(pointsOf(closeSketch(walked).corners).slice(0, 3)).toEqual(placed);
});
