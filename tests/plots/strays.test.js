import fc from 'fast-check';
import { surveyFarms } from '../../src/plots/checks/survey';
import { AXIS_MENDS } from '../../src/plots/geometry/axisMends';
import { medianPlace } from '../../src/plots/geometry/medianPlace';
import { finish } from '../../src/plots/steps';
import {
  HOME, between, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

/** Positions spread over some kilometres round a place. */
const district = (place, count, km = 8) => inMetres(Array.from({ length: count }, (_, index) => (
  [Math.cos(index * 2.4), Math.sin(index * 2.4)].map((share) => share * km * 1000 * Math.sqrt(index / count))
)), place);

const surveyOf = (points) => finish(surveyFarms(points.map((point, index) => farmOf(`${index}`, { point }))));

const farIn = (survey) => survey.farms()
  .flatMap(({ id }) => survey.comparisonsOf(id).filter(({ code }) => code === 'far-from-site'));

const mendsIn = (...districts) => farIn(surveyOf(districts.flat())).map(({ mend }) => mend ?? 'stray');

const GHANA = [[-2.8, 6.3], [-1.6, 6.7], [-0.45, 6.05], [0.47, 7.15], [-2.3, 7.6], [-1.9, 5.2]];
const EQUATOR = [[34.4, 1.1], [34.8, -0.7], [30.1, 0.2], [32.5, 0.6], [37.1, -0.5], [29.7, -2.5]];
const WORLD = [[-2.5, 6.2], [-6.6, 5.8], [5.2, 7.1], [-76.5, -6.5], [119.8, -3], [38.3, 6.5], [-39.3, -14.8]];
const sixDistricts = GHANA.flatMap((place) => district(place, 20));

test.each([
  ['six districts', GHANA, [40, 25, 12, 30, 6, 3]],
  ['six districts of two plots', GHANA, [2, 2, 2, 2, 2, 2]],
  ['six lone ranches', GHANA, [1, 1, 1, 1, 1, 1]],
  ['districts on both sides of the equator', EQUATOR, [30, 10, 25, 8, 12, 20]],
  ['a trader’s file from three continents', WORLD, [60, 30, 10, 20, 15, 5, 9]],
  ['two plots', [HOME, [20, 20]], [1, 1]],
  ['a site astride 180°', [[180, -16.8]], [12]],
])('nothing is far in %s', (_, places, counts) => {
  expect(mendsIn(...places.map((place, index) => district(place, counts[index])))).toEqual([]);
});

test('a stray lies over 100 km from every other plot, also in a site of three', () => {
  const home = inMetres([[-50, 0], [50, 0]]);
  expect(mendsIn(home, inMetres([[0, 99000]]))).toEqual([]);
  expect(farIn(surveyOf([...home, ...inMetres([[0, 101000]])])))
    .toEqual([{ code: 'far-from-site', params: { distance: 101 } }]);
});

test('strays are found beside several districts, in twos, and among scattered plots', () => {
  expect(mendsIn(sixDistricts, [[-2.4, 16.2]], district([-24.8, 6.2], 2))).toEqual(['stray', 'stray', 'stray']);
  expect(mendsIn(GHANA, [[-24.8, 6.2]])).toEqual(['stray']);
});

const slipFor = (mend) => (position) => Object.values(AXIS_MENDS).map((slip) => slip(position))
  .find((slipped) => String(AXIS_MENDS[mend](slipped)) === String(position));

test('any slip of any minority is named with its mend, wherever the site is', () => {
  const place = fc.tuple(between(15, 80), between(2, 12), fc.boolean(), fc.boolean())
    .map(([lon, lat, isWest, isSouth]) => [isWest ? -lon : lon, isSouth ? -lat : lat]);
  const mends = fc.constantFrom(...Object.keys(AXIS_MENDS));
  holds(fc.property(place, mends, fc.integer({ min: 1, max: 12 }), fc.nat(9), (home, mend, wrong, more) => {
    const points = district(home, 2 * wrong + more + 1);
    expect(mendsIn(points.slice(0, wrong).map(slipFor(mend)), points.slice(wrong)))
      .toEqual(Array(wrong).fill(mend));
  }), 150);
});

test('slips are found in a file of several districts, even of a whole district or most of one', () => {
  const swapped = (isWrong) => sixDistricts
    .map((point, index) => (isWrong(index) ? AXIS_MENDS.swap(point) : point));
  expect(mendsIn(swapped((index) => index % 4 === 0))).toEqual(Array(30).fill('swap'));
  expect(mendsIn(swapped((index) => index < 20))).toEqual(Array(20).fill('swap'));
  expect(mendsIn(swapped((index) => index < 15))).toEqual(Array(15).fill('swap'));
});

test('two slips together do not outvote the right plots, and a tie flags both sides', () => {
  const plots = (count, mend) => district(HOME, count).map(AXIS_MENDS[mend]);
  expect(mendsIn(district(HOME, 4), plots(3, 'swap'), plots(3, 'negate-longitude')))
    .toEqual([...Array(3).fill('swap'), ...Array(3).fill('negate-longitude')]);
  expect(mendsIn(district(HOME, 2), plots(2, 'swap'))).toHaveLength(4);
});

test('a boundary has its mend too, which a draft shows before it is saved and a save clears', () => {
  const survey = surveyOf(district(HOME, 2));
  const polygon = rectangle(500, 500, 100, 100);
  const slipped = polygon.map(AXIS_MENDS.swap);
  expect(survey.probe(farmOf('x', { polygon: slipped }))).toMatchObject([{ mend: 'swap' }]);
  survey.put(farmOf('x', { polygon: slipped }));
  expect(survey.farms().filter((farm) => survey.isFar(farm))).toEqual([survey.get('x')]);
  expect(survey.probe(farmOf('x', { polygon }))).toEqual([]);
  survey.put(farmOf('x', { polygon }));
  expect(farIn(survey)).toEqual([]);
});

test('each site has its own strays', () => {
  const farms = [...district(HOME, 5), [30, 1]]
    .map((point, index) => ({ ...farmOf(`${index}`, { point }), siteId: index < 5 }));
  expect(farIn(finish(surveyFarms(farms, { siteOf: (farm) => farm.siteId })))).toEqual([]);
});

test('the median place ignores a stray, and takes 180° as no gap', () => {
  const placeOf = (points) => medianPlace(points.map(([longitude, latitude]) => ({ longitude, latitude })));
  expect(placeOf([[-2, 6], [-3, 7], [40, -20]])).toEqual([-2, 6]);
  expect(placeOf([[179, -16], [-178, -17]])).toEqual([-179.5, -16.5]);
  expect(placeOf([])).toBeNull();
});
