import { FIELDS } from '../../src/plots/farm/fields';
import { findDoubles, lostFields, mergeFarms } from '../../src/plots/mend/doubles';
import { finish } from '../../src/plots/steps';
import { farmOf, inMetres, rectangle } from './support/shapes';

const AMA = { farmerName: 'Ama Mensah', memberId: 'M-7' };
const pointAt = (id, x, y, fields) => farmOf(id, { ...AMA, point: inMetres([[x, y]])[0], ...fields });
const boundary = (id, fields) => farmOf(id, { ...AMA, polygon: rectangle(0, 0, 100, 100), ...fields });
const pairsOf = (farms, isWanted) => finish(findDoubles(farms, isWanted)).map(({ keep, drop }) => `${keep.id}+${drop.id}`);

test.each([
  ['the same member', {}, true],
  ['the member ID spelt otherwise, under another name', { memberId: 'm-007', farmerName: 'A. Mensah' }, true],
  ['no member ID, and the name the other way round', { memberId: null, farmerName: 'MENSAH Ama' }, true],
  ['no commodity', { commodity: null }, true],
  ['no plot ID', { plotId: null }, true],
  ['another member of that name', { memberId: 'M-8' }, false],
  ['no member ID, and another name', { memberId: null, farmerName: 'Kofi Mensah' }, false],
  ['another commodity', { commodity: 'coffee' }, false],
  ['another plot ID', { plotId: 'P2' }, false],
])('a point inside a boundary, with %s', (_, fields, isDouble) => {
  const farms = [pointAt('point', 10, 90, fields), boundary('boundary', { plotId: 'P1' })];
  expect(pairsOf(farms)).toEqual(isDouble ? ['point+boundary'] : []);
});

test('points are close within 30 m, or within the width of a garden', () => {
  expect(pairsOf([pointAt('a', 0, 0), pointAt('b', 29, 0)])).toEqual(['a+b']);
  expect(pairsOf([pointAt('a', 0, 0), pointAt('b', 31, 0)])).toEqual([]);
  const garden = { declaredSize: 0.02 };
  expect(pairsOf([pointAt('a', 0, 0, garden), pointAt('b', 20, 0, garden)])).toEqual([]);
  expect(pairsOf([pointAt('outside', -5, 50), boundary('boundary')])).toEqual([]);
});

test('two sizes mean two plots within one file, and a new measure in a later one', () => {
  const [first, second] = [pointAt('a', 0, 0), pointAt('b', 5, 0, { declaredSize: 2.5 })];
  expect(pairsOf([first, second])).toEqual([]);
  expect(pairsOf([{ ...first, createdAt: '2026-03-01T00:00:00.000Z' }, second])).toEqual(['a+b']);
});

test('each point goes with its nearest, and with one at a time', () => {
  const farms = [pointAt('a', 0, 0), pointAt('b', 25, 0), pointAt('b2', 27, 0), pointAt('a2', 3, 0)];
  expect(pairsOf(farms)).toEqual(['b+b2', 'a+a2']);
  expect(pairsOf(farms, (farm, other) => farm.id !== 'b2' && other.id !== 'b2')).toEqual(['a+a2']);
});

test('nothing is guessed where a plot could be either of two', () => {
  expect(pairsOf([pointAt('point', 50, 50), boundary('one'), boundary('other', { polygon: rectangle(45, 0, 100, 100) })])).toEqual([]);
  expect(pairsOf([pointAt('a', 9, 9, { plotId: 'P1' }), pointAt('b', 90, 90, { plotId: 'P2' }), boundary('both')])).toEqual([]);
  expect(pairsOf(Array.from({ length: 3000 }, (_, index) => pointAt(`p${index}`, 0, 0)))).toEqual([]);
});

test('two boundaries are a double when they are one member’s and share most of their ground', () => {
  const beside = (polygon, fields) => pairsOf([boundary('first', { plotId: 'P1' }), boundary('again', { polygon, ...fields })]);
  const surveyedAgain = rectangle(4, -3, 105, 98);
  expect(beside(surveyedAgain)).toEqual(['first+again']);
  expect(beside(rectangle(0, 0, 100, 100))).toEqual(['first+again']);
  expect(beside(surveyedAgain, { plotId: 'P2' })).toEqual([]);
  expect(beside(surveyedAgain, { memberId: 'M-8' })).toEqual([]);
  expect(beside(rectangle(90, 0, 100, 100))).toEqual([]);
  expect(beside(rectangle(10, 10, 50, 50))).toEqual([]);
  expect(pairsOf([pointAt('point', 50, 50), boundary('first'), boundary('again', { polygon: surveyedAgain })])).toHaveLength(1);
});

test('of two boundaries the later survey stays', () => {
  const first = boundary('first', { capturedAt: '2026-05-01T00:00:00.000Z' });
  const merged = (capturedAt) => mergeFarms(first, boundary('again', { polygon: rectangle(0, 0, 110, 100), capturedAt }));
  expect(merged(null)).toMatchObject({ id: 'first', computedAreaHa: expect.closeTo(1.1) });
  expect(merged('2026-06-01T00:00:00.000Z').computedAreaHa).toBeCloseTo(1.1);
  expect(merged('2025-06-01T00:00:00.000Z')).toMatchObject({ polygon: first.polygon, capturedAt: first.capturedAt });
});

test('a farm waits until the values that a backup kept for it are settled', () => {
  expect(pairsOf([{ ...pointAt('point', 9, 9), kept: [{ field: 'village' }] }, boundary('boundary')])).toEqual([]);
});

test('a point on the centroid of a boundary is its double, though it lies outside', () => {
  const horseshoe = boundary('horseshoe', {
    polygon: inMetres([[0, 0], [90, 0], [90, 90], [80, 90], [80, 10], [10, 10], [10, 90], [0, 90]]),
  });
  const centred = pointAt('point', 0, 0, { point: [horseshoe.longitude, horseshoe.latitude] });
  expect(pairsOf([centred, horseshoe])).toEqual(['point+horseshoe']);
});

test('the older record is kept, and a stored one before a row of a file', () => {
  const stored = { ...pointAt('stored', 50, 50), createdAt: '2026-03-01T00:00:00.000Z' };
  expect(pairsOf([boundary(undefined), stored])).toEqual(['stored+undefined']);
  expect(pairsOf([stored, { ...boundary('older'), createdAt: '2025-03-01T00:00:00.000Z' }])).toEqual(['older+stored']);
});

test('a merge keeps the boundary and every filled field, and names what it loses', () => {
  const keep = pointAt('point', 50, 50, {
    village: 'Kibo', commodity: null, accuracyM: 44, lowAccuracy: true, ownColumns: { Phone: '024', Cert: 'RA' },
  });
  const drop = boundary('boundary', {
    plotId: 'P1',
    village: 'Kibo Juu',
    district: 'Moshi',
    country: 'GH',
    heldBack: 'Buyer asked',
    capturedAt: '2026-05-01T00:00:00.000Z',
    ownColumns: { Phone: '055', Agent: 'Yaw' },
  });
  const merged = mergeFarms(keep, drop);
  expect(merged).toMatchObject({
    id: 'point',
    polygon: drop.polygon,
    capturedAt: drop.capturedAt,
    accuracyM: null,
    commodity: 'cocoa',
    village: 'Kibo',
    ownColumns: { Phone: '024', Cert: 'RA', Agent: 'Yaw' },
  });
  expect(FIELDS.filter((field) => field.valueOf(merged) === null).map(({ name }) => name)).toEqual(['accepted']);
  expect(lostFields(keep, drop).map(({ name }) => name)).toEqual(['village', 'own:Phone']);
  expect(mergeFarms(drop, keep)).toMatchObject({ polygon: drop.polygon, declaredSize: 1, village: 'Kibo Juu' });
});

test('of two points the sound one stays', () => {
  const rough = farmOf('rough', { point: [-2.4876, 6.2045] });
  const exact = pointAt('exact', 1, 1);
  expect(mergeFarms(rough, exact).latitude).toBe(exact.latitude);
  expect(mergeFarms(exact, rough).latitude).toBe(exact.latitude);
});
