import fc from 'fast-check';
import { surveyFarms } from '../../src/plots/checks/survey';
import { finish } from '../../src/plots/steps';
import {
  HOME, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

const surveyOf = (farms) => finish(surveyFarms(farms));
const pointAt = (id, east, north, origin = HOME) => (
  farmOf(id, { point: inMetres([[east, north]], origin)[0] })
);
const squareAt = (id, east, north, side = 100) => farmOf(id, { polygon: rectangle(east, north, side, side) });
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

describe('far-from-site', () => {
  const near = (count, origin) => Array.from({ length: count }, (_, index) => pointAt(`n${index}`, index * 100 - 150, 7, origin));

  test('needs five plots and over 100 km', () => {
    expect(surveyOf([...near(3), pointAt('x', 0, 300000)]).comparisonsOf('x')).toEqual([]);
    expect(surveyOf([...near(4), pointAt('x', 0, 99000)]).comparisonsOf('x')).toEqual([]);
    expect(surveyOf([...near(4), pointAt('x', 0, 101000)]).comparisonsOf('x'))
      .toEqual([{ code: 'far-from-site', params: { distance: 101 } }]);
  });

  test('says when a swap would bring the plot home', () => {
    const survey = surveyOf([...near(4), farmOf('x', { point: [HOME[1], HOME[0]] })]);
    expect(survey.comparisonsOf('x')).toMatchObject([{ code: 'far-from-site', swapMends: true }]);
    expect(survey.farms().filter((farm) => survey.isFar(farm))).toEqual([survey.get('x')]);
  });

  test('takes a site astride 180° as one place', () => {
    const farms = [...near(4, [180, -16.8]), pointAt('e', 900, 7, [180, -16.8]), pointAt('w', -900, 7, [180, -16.8])];
    expect(surveyOf(farms).readiness()).toMatchObject({ ok: 6, warning: 0 });
  });
});

test('a probe finds what an unsaved shape would overlap, but not its own saved self', () => {
  const survey = surveyOf([squareAt('a', 0, 0), squareAt('b', 100, 0)]);
  expect(survey.probe({ id: 'a', polygon: rectangle(20, 0, 100, 100) })).toMatchObject([{ otherId: 'b' }]);
  expect(survey.validationOf('b')).toBe('ok');
});

test('readiness counts farms by state, and farms and hectares by commodity', () => {
  const survey = surveyOf([
    farmOf('a', { declaredSize: 6 }), pointAt('b', 0, 0), { ...pointAt('c', 90, 0), commodity: 'coffee' },
  ]);
  expect(survey.readiness()).toEqual({
    ok: 1,
    warning: 1,
    error: 1,
    commodities: [{ commodity: 'cocoa', farms: 2, hectares: 7 }, { commodity: 'coffee', farms: 1, hectares: 1 }],
  });
});

test('after any changes it agrees with comparing every pair afresh', () => {
  const change = fc.tuple(fc.nat(40), fc.constantFrom(pointAt, squareAt, null), fc.nat(12), fc.nat(12));
  holds(fc.property(fc.array(change, { minLength: 80, maxLength: 80 }), (changes) => {
    const survey = surveyOf([]);
    changes.forEach(([number, make, east, north], index) => {
      if (make) survey.put(make(`f${number}`, east * 45, north * 45));
      else survey.remove(`f${number}`);
      if (index % 3 === 0) survey.readiness();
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
