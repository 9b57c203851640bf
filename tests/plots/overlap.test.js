import {
  area, booleanPointInPolygon, featureCollection, intersect, polygon,
} from '@turf/turf';
import fc from 'fast-check';
import { surveyFarms } from '../../src/plots/checks/survey';
import { footprintOf } from '../../src/plots/geometry/footprint';
import { Meter } from '../../src/plots/geometry/Meter';
import { sharedAreaM2 } from '../../src/plots/geometry/sharedArea';
import { finish } from '../../src/plots/steps';
import {
  anyOutline, between, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

function overlapsOf(ring, other) {
  const survey = finish(surveyFarms([farmOf('a', { polygon: ring }), farmOf('b', { polygon: other })]));
  const [ours, theirs] = ['a', 'b'].map((id) => survey.comparisonsOf(id));
  expect(theirs.map(({ params }) => params.percent)).toEqual(ours.map(({ params }) => params.percent));
  return ours;
}

const HECTARE = rectangle(0, 0, 100, 100);
const BAY = inMetres([
  [0, 0], [300, 0], [300, 200], [200, 200], [200, 100], [100, 100], [100, 200], [0, 200],
]);

const STRAY = inMetres([[0, 0], [100, 0], [20000, 20000], [0, 100]]);

test.each([
  ['identical rings', HECTARE, HECTARE, [100]],
  ['a plot inside another', HECTARE, rectangle(30, 30, 20, 20), [100]],
  ['a quarter', HECTARE, rectangle(50, 50, 100, 100), [25]],
  ['a cross, with no corner inside', rectangle(0, 40, 100, 20), rectangle(40, 0, 20, 100), [20]],
  ['a common border', HECTARE, rectangle(100, 0, 100, 100), []],
  ['a common corner', HECTARE, rectangle(100, 100, 100, 100), []],
  ['a plot that fills the bay of another', BAY, rectangle(100, 100, 100, 100), []],
  ['a plot beside the spike of a stray corner', STRAY, rectangle(5000, 4000, 100, 100), []],
  ['a plot inside that spike', STRAY, rectangle(995, 995, 10, 10), [100]],
  ['under 1% of the smaller', HECTARE, rectangle(99.2, 0, 100, 100), []],
  ['over 1% of the smaller', HECTARE, rectangle(98.8, 0, 100, 100), [1]],
  ['under 10 m²', rectangle(0, 0, 10, 10), rectangle(9.2, 0, 10, 10), []],
  ['across 180°', rectangle(-80, 0, 100, 100, [180, -16.8]), rectangle(10, 0, 100, 100, [180, -16.8]), [10]],
])('%s', (_, ring, other, percents) => {
  expect(overlapsOf(ring, other).map(({ params }) => params.percent)).toEqual(percents);
});

function expectLikeTurf(ring, other) {
  const farms = [farmOf('a', { polygon: ring }), farmOf('b', { polygon: other })];
  fc.pre(farms.every((farm) => farm.polygon));
  const [a, b] = farms.map((farm) => polygon([farm.polygon]));
  const common = intersect(featureCollection([a, b]));
  // turf's areas are spherical, so shares are compared.
  const share = sharedAreaM2(...farms.map(footprintOf), 0, new Meter()) / (farms[0].computedAreaHa * 1e4);
  expect(share).toBeCloseTo(common ? area(common) / area(a) : 0, 4);
  overlapsOf(ring, other).forEach(({ at }) => expect(booleanPointInPolygon(at, common)).toBe(true));
}

test('the shared area of concave plots agrees with turf, and the marked spot lies in it', () => {
  holds(fc.property(anyOutline, anyOutline, between(0, 150), (first, second, gap) => {
    const placed = (outline, east) => inMetres(outline.map(([x, y]) => [x * 100 + east, y * 100]));
    expectLikeTurf(placed(first, 0), placed(second, gap));
  }));
});

test('it agrees for a small plot anywhere in the box of a large one', () => {
  const offset = between(-900, 900);
  holds(fc.property(anyOutline, anyOutline, offset, offset, (large, small, east, north) => {
    expectLikeTurf(
      inMetres(small.map(([x, y]) => [x * 100 + east, y * 100 + north])),
      inMetres(large.map(([x, y]) => [x * 1000, y * 1000])),
    );
  }));
});

test('it agrees on a grid too, where edges and corners often coincide', () => {
  const ring = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { minLength: 3, maxLength: 5 })
    .map((corners) => corners.map(([x, y]) => [30 + x / 2000, 2 + y / 2000]));
  holds(fc.property(ring, ring, expectLikeTurf), 600);
});
