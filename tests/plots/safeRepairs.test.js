import fc from 'fast-check';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import { outlineOf } from '../../src/plots/mend/outline';
import { safeRepairs } from '../../src/plots/mend/safeRepairs';
import {
  HOME, PLOT, anyPlace, codesOf, holds, inMetres, rectangle,
} from './support/shapes';

const closed = (corners) => [...corners, corners[0]];
const unread = (geometry) => ({ unreadShape: { text: JSON.stringify(geometry), finding: { code: 'geometry-type' } } });
const repairedFarms = (plot) => safeRepairs({ ...PLOT, ...plot })?.map((inputs) => checkPlot(inputs).farm);
const SQUARE = closed(rectangle(0, 0, 100, 100));

/** A 100 m square whose sides overshoot one corner by `reach`, which makes a loop of reach² / 2. */
const overshot = (reach) => inMetres([[0, 0], [100 + reach, 0], [100, -reach], [100, 100], [0, 100]]);

test('a crossing is repaired while its loops hold at most 5% of what is kept', () => {
  const [farm] = repairedFarms({ polygon: overshot(31) });
  expect(farm.computedAreaHa).toBeCloseTo(1, 2);
  expect(farm.findings).toEqual([{ code: 'repaired', variant: 'crossing' }]);
  expect(safeRepairs({ polygon: overshot(32) })).toBeNull();
  expect(outlineOf([{ polygon: overshot(30) }]).hectares).toBeCloseTo(1.045, 2);
});

test('a side that doubles back is cut off', () => {
  const stray = inMetres([[140, -30]])[0];
  const [farm] = repairedFarms({ polygon: [SQUARE[0], SQUARE[1], stray, ...SQUARE.slice(1)] });
  expect(farm.polygon).toHaveLength(5);
});

test.each([
  ['line', { type: 'LineString', coordinates: SQUARE }],
  ['line', { type: 'MULTILINESTRING', coordinates: [SQUARE] }],
  ['hole', { type: 'Polygon', coordinates: [SQUARE, closed(rectangle(20, 20, 30, 30))] }],
  ['unwrapped', { type: 'GeometryCollection', geometries: [{ type: 'Polygon', coordinates: [SQUARE] }] }],
])('%s gives the boundary', (kind, geometry) => {
  expect(repairedFarms(unread(geometry)))
    .toMatchObject([{ repaired: kind, computedAreaHa: expect.closeTo(1, 2) }]);
});

test('a lone point is unwrapped, and still needs its boundary over 4 ha', () => {
  const [farm] = repairedFarms({ ...unread({ type: 'MultiPoint', coordinates: [HOME] }), declaredSize: 6 });
  expect(farm).toMatchObject({ longitude: HOME[0], latitude: HOME[1] });
  expect(codesOf(farm)).toEqual(['polygon-required', 'repaired']);
});

test('several parts become plots with IDs of their own, and share the size by area', () => {
  const coordinates = [[SQUARE], [closed(rectangle(200, 0, 300, 100))]];
  const plot = { ...unread({ type: 'MultiPolygon', coordinates }), plotId: 'M7-1', sizeUnit: 'acre' };
  expect(repairedFarms({ ...plot, declaredSize: 10 })).toMatchObject([
    { plotId: 'M7-1-A', declaredSize: expect.closeTo(2.5, 2), sizeUnit: 'acre' },
    { plotId: 'M7-1-B', declaredSize: expect.closeTo(7.5, 2), repaired: 'parts' },
  ]);
  expect(repairedFarms({ ...plot, plotId: null }))
    .toMatchObject(Array(2).fill({ plotId: null, sizeIsComputed: true }));
});

test.each([
  ['a sound boundary', { polygon: SQUARE }],
  ['a sound point', { point: HOME }],
  ['no place', {}],
  ['a bow-tie', { polygon: [0, 2, 1, 3].map((corner) => SQUARE[corner]) }],
  ['an open line', unread({ type: 'LineString', coordinates: SQUARE.slice(1) })],
  ['two points', unread({ type: 'MultiPoint', coordinates: SQUARE.slice(0, 2) })],
  ['the point 0, 0', unread({ type: 'MultiPoint', coordinates: [[0, 0]] })],
  ['a "hole" outside', unread({ type: 'Polygon', coordinates: [SQUARE, closed(rectangle(200, 0, 50, 50))] })],
  ['a part without area', unread({ type: 'MultiPolygon', coordinates: [[SQUARE], [[HOME, HOME, HOME]]] })],
  ['an empty collection', unread({ type: 'GeometryCollection', geometries: [] })],
  ['words', { unreadShape: { text: 'behind the school' } }],
])('%s has no safe repair', (_, plot) => {
  expect(safeRepairs(plot)).toBeNull();
});

test('any JSON is repaired or left alone', () => {
  const type = fc.constantFrom('Point', 'MultiPoint', 'LineString', 'Polygon', 'MultiPolygon', 'GeometryCollection');
  const anyGeometry = fc.record({ type, coordinates: fc.jsonValue(), geometries: fc.jsonValue() });
  holds(fc.property(anyGeometry, (geometry) => {
    expect(repairedFarms({ ...unread(geometry), declaredSize: 1 }) ?? []).not.toContain(null);
  }));
});

test('the repair of any scribble passes the checks, anywhere on earth', () => {
  const corner = fc.tuple(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 0, max: 8 }));
  let repaired = 0;
  holds(fc.property(fc.array(corner, { minLength: 4, maxLength: 9 }), anyPlace, (corners, origin) => {
    const polygon = inMetres(corners.map(([x, y]) => [x * 15, y * 15]), origin);
    const [farm] = repairedFarms({ polygon }) ?? [];
    if (farm === undefined) return;
    repaired += 1;
    expect(farm.validation).toBe('warning');
    expect(farm.computedAreaHa * 1.0501).toBeGreaterThan(outlineOf([{ polygon }]).hectares);
  }), 2000);
  expect(repaired).toBeGreaterThan(100);
});
