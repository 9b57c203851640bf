import fc from 'fast-check';
import {
  addCorner, clearSketch, closeSketch, deleteCorner, moveCorner, splitSide,
} from '../../src/plots/walk/cornerEdits';
import { confirmGap, openAtGap } from '../../src/plots/walk/gapEdits';
import { recordFix } from '../../src/plots/walk/recordFix';
import {
  pointsOf, redo, sketchOf, undo,
} from '../../src/plots/walk/sketch';
import { gapsOf } from '../../src/plots/walk/unwalked';
import { at } from './scriptedWalk';

const SQUARE = [at(0, 0), at(100, 0), at(100, 100), at(0, 100)];
const drawn = (points) => points.reduce((sketch, point) => addCorner(sketch, { point }), sketchOf(null));
const shapeOf = ({ corners, closed }) => ({ corners, closed });

test('the last corner again adds nothing, and the first again closes the shape', () => {
  const square = drawn(SQUARE);
  expect(addCorner(square, { point: at(0.3, 100) })).toBe(square);
  expect(addCorner(square, { point: at(0, 0.3) })).toMatchObject({ closed: true, corners: square.corners });
});

test.each([[3, 0], [0, -3], [-2, 2], [2, 2]])('the first corner again at %d, %d m closes the shape', (x, y) => {
  const square = drawn(SQUARE);
  const again = addCorner(square, { point: at(x, y), accuracyM: 5 });
  expect(again).toMatchObject({ closed: true, corners: square.corners });
});

test('the fourth corner of a strip 4 m wide is not taken for the first', () => {
  const strip = [at(0, 0), at(100, 0), at(100, 4), at(0, 4)];
  expect(pointsOf(drawn(strip).corners)).toEqual(strip);
});

test('a side that was not walked stays marked when its corners are moved, split or deleted', () => {
  const stored = sketchOf([...SQUARE, SQUARE[0]], [[SQUARE[2], SQUARE[1]]]);
  const sidesOf = ({ corners }) => gapsOf(corners).map(({ ends }) => ends);
  expect(sidesOf(moveCorner(stored, 2, { point: at(99, 99) }))).toEqual([[SQUARE[1], at(99, 99)]]);
  expect(sidesOf(splitSide(stored, 1))).toHaveLength(2);
  expect(sidesOf(deleteCorner(stored, 2))).toEqual([[SQUARE[1], SQUARE[3]]]);
});

test('Undo takes back the corner inserted last, not the last of the ring', () => {
  expect(pointsOf(undo(splitSide(drawn(SQUARE), 0)).corners)).toEqual(SQUARE);
});

test('a side across 180° is split at 180°', () => {
  const sketch = splitSide(drawn([[179.999, -16.8], [-179.999, -16.8], [-179.999, -16.799]]), 0);
  expect(Math.abs(sketch.corners[1].point[0])).toBe(180);
});

test('any series of steps is undone and redone one by one, also after being stored', () => {
  const ACTIONS = [
    (sketch, point) => addCorner(sketch, { point }),
    (sketch, point) => recordFix(sketch, { point, accuracyM: 5 }),
    (sketch, point, index) => moveCorner(sketch, index, { point }),
    (sketch, point, index) => splitSide(sketch, index),
    (sketch, point, index) => deleteCorner(sketch, index),
    closeSketch,
    clearSketch,
    confirmGap,
    (sketch, point) => openAtGap(sketch, point),
  ];
  const step = fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(60), fc.nat(60), fc.nat());

  fc.assert(fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const history = [sketchOf([...SQUARE, SQUARE[0]])];
    steps.forEach(([action, x, y, pick]) => {
      const before = history.at(-1);
      const count = before.corners.length;
      const after = (count === 0 ? ACTIONS[0] : action)(before, at(x, y), pick % count);
      if (after.past !== before.past) history.push(after);
    });

    let sketch = JSON.parse(JSON.stringify(history.at(-1)));
    history.slice(0, -1).reverse().forEach((earlier) => {
      sketch = undo(sketch);
      expect(shapeOf(sketch)).toEqual(shapeOf(earlier));
    });
    history.slice(1).forEach((later) => {
      sketch = redo(sketch);
      expect(shapeOf(sketch)).toEqual(shapeOf(later));
    });
  }), { seed: 1, numRuns: 100 });
});
