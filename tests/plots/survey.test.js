import fc from 'fast-check';
import { basisOf } from '../../src/plots/checks/accepted';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import { surveyFarms } from '../../src/plots/checks/survey';
import { finish } from '../../src/plots/steps';
import {
  HOME, PLOT, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

const surveyOf = (farms) => finish(surveyFarms(farms));
const pointAt = (id, east, north, origin = HOME) => (
  farmOf(id, { point: inMetres([[east, north]], origin)[0] })
);
const squareAt = (id, east, north, side = 100) => farmOf(id, { polygon: rectangle(east, north, side, side) });
const validationsIn = (survey) => survey.farms().map(({ id }) => survey.validationOf(id));
const namedBy = (survey, id) => survey.comparisonsOf(id).map(({ code, otherId }) => `${code} ${otherId}`).sort();

test('a point is at the same place within 1 m of a point, or inside a boundary', () => {
  const survey = surveyOf([
    pointAt('a', 0, 0), pointAt('b', 0.6, 0.6), pointAt('c', -0.9, -0.9), squareAt('d', 500, 0), pointAt('e', 550, 50),
  ]);
  expect(['a', 'b', 'c', 'd', 'e'].map((id) => namedBy(survey, id)))
    .toEqual([['same-place b'], ['same-place a'], [], [], ['same-place d']]);
});

test('a farm names three others at most, and the next when one goes', () => {
  const survey = surveyOf(['a', 'b', 'c', 'd', 'e'].map((id) => squareAt(id, 0, 0)));
  expect(namedBy(survey, 'a')).toEqual(['overlap b', 'overlap c', 'overlap d']);
  survey.remove('b');
  expect(namedBy(survey, 'a')).toEqual(['overlap c', 'overlap d', 'overlap e']);
});

test('mending or renaming one farm shows at its neighbour, which is not changed', () => {
  const neighbour = Object.freeze(squareAt('a', 0, 0));
  const survey = surveyOf([neighbour, squareAt('b', 50, 0)]);
  survey.put({ ...survey.get('b'), farmerName: 'Kofi' });
  expect(survey.findingsOf('a')).toMatchObject([{ params: { name: 'Kofi', percent: 50 } }]);
  survey.put(squareAt('b', 100, 0));
  expect(survey.validationOf('a')).toBe('ok');
  expect(survey.get('a')).toBe(neighbour);
});

test('two commodities on one member’s ground are no clash, until one of them changes', () => {
  const ama = { farmerName: 'Ama', memberId: 'M1' };
  const square = rectangle(-50, -50, 100, 100);
  const survey = surveyOf([
    farmOf('a', { ...ama, polygon: square }),
    farmOf('b', { ...ama, polygon: square, commodity: 'coffee' }),
    farmOf('c', { farmerName: 'AMA', commodity: 'rubber' }),
  ]);
  expect(validationsIn(survey)).toEqual(['ok', 'ok', 'ok']);
  expect(survey.probe(farmOf('b', { ...ama, polygon: rectangle(0, 0, 100, 100), commodity: 'coffee' }))).toEqual([]);
  survey.put({ ...survey.get('b'), memberId: 'M2' });
  expect(namedBy(survey, 'a')).toEqual(['overlap b']);
  survey.put(farmOf('c', { ...ama, commodity: null }));
  expect(namedBy(survey, 'c')).toEqual(['same-place a', 'same-place b']);
});

test('unmapped farms clash with nothing, and a crossed ring overlaps nothing', () => {
  const kept = (id, fields) => ({ id, ...checkPlot({ ...PLOT, ...fields }, () => true).farm });
  const bowTie = inMetres([[0, 0], [100, 100], [100, 0], [0, 100]]);
  const survey = surveyOf([kept('a'), kept('b'), kept('c', { polygon: bowTie }), squareAt('d', 0, 0)]);
  expect(['a', 'b', 'c', 'd'].map((id) => survey.codesOf(id)))
    .toEqual([['position-missing'], ['position-missing'], ['self-intersection'], []]);
  expect(survey.probe(kept('a'))).toEqual([]);
  survey.put(pointAt('a', 50, 10));
  expect(namedBy(survey, 'a')).toEqual(['same-place d']);
  survey.put(kept('a'));
  survey.remove('b');
  expect(validationsIn(survey)).toEqual(['error', 'error', 'ok']);
});

test('accepted clashes hide no others, and return when the ground or the size changes', () => {
  const survey = surveyOf(['a', 'b', 'c', 'd', 'e'].map((id) => squareAt(id, 0, 0)));
  survey.put(squareAt('e', 10, 0));
  const farm = survey.get('a');
  const accepted = [{ code: 'overlap', note: '', basis: basisOf(farm, survey.get('b')) }];
  survey.put({ ...farm, accepted });
  expect(namedBy(survey, 'a')).toEqual(['overlap e']);
  survey.remove('e');
  expect([survey.validationOf('a'), survey.codesOf('a'), survey.codesOf('b')]).toEqual(['ok', [], ['overlap']]);
  survey.put(squareAt('b', 5, 0));
  expect(namedBy(survey, 'a')).toEqual(['overlap b']);
  survey.put({ ...farmOf('a', { polygon: farm.polygon, declaredSize: 1.1 }), accepted });
  expect(namedBy(survey, 'a')).toHaveLength(3);
});

test('a probe finds what an unsaved shape would overlap, but not its own saved self', () => {
  const survey = surveyOf([squareAt('a', 0, 0), squareAt('b', 100, 0)]);
  expect(survey.probe(squareAt('a', 20, 0))).toMatchObject([{ otherId: 'b' }]);
  expect(survey.validationOf('b')).toBe('ok');
});

test('after any changes it agrees with comparing every pair afresh', () => {
  const change = fc.tuple(fc.nat(40), fc.constantFrom(pointAt, squareAt, null), fc.nat(12), fc.nat(12));
  holds(fc.property(fc.array(change, { minLength: 80, maxLength: 80 }), (changes) => {
    const survey = surveyOf([]);
    changes.forEach(([number, make, east, north], index) => {
      if (make) survey.put(make(`f${number}`, east * 45, north * 45));
      else survey.remove(`f${number}`);
      if (index % 3 === 0) validationsIn(survey);
    });
    const farms = survey.farms();
    farms.forEach((farm) => {
      const all = farms.flatMap((other) => (other === farm ? [] : namedBy(surveyOf([farm, other]), farm.id)));
      expect(all).toEqual(expect.arrayContaining(namedBy(survey, farm.id)));
      expect(namedBy(survey, farm.id)).toHaveLength(Math.min(3, all.length));
    });
    expect(survey.within([-3, 6, -2, 7])).toHaveLength(farms.length);
  }), 40);
});
