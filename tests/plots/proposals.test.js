import fc from 'fast-check';
import { standingAcceptances } from '../../src/plots/checks/accepted';
import { reviseFarm } from '../../src/plots/checks/revise';
import { surveyFarms } from '../../src/plots/checks/survey';
import { acceptancesIn, accepting, takingBack } from '../../src/plots/mend/decisions';
import { SAME_PLACE, findDoubles } from '../../src/plots/mend/doubles';
import { editsOf, safeRepairOf, withAxesMended } from '../../src/plots/mend/mends';
import { proposalsFor } from '../../src/plots/mend/proposals';
import { finish } from '../../src/plots/steps';
import { keptFarm, oddFarms } from './support/messyFarms';
import {
  HOME, anyOutline, anyPlace, between, codesOf, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

const odd = (name) => ({ ...oddFarms().find(({ farmerName }) => farmerName === name), id: name });
const proposed = (...args) => finish(proposalsFor(...args));
const surveyOf = (...farms) => finish(surveyFarms(farms));
const outcomes = (mends) => mends.map(({ kind, after: [farm] }) => (
  [kind, farm.farmerName, Number(farm.computedAreaHa.toFixed(2)), codesOf(farm).join()]
));

function stripsOf(farm, other) {
  const finding = surveyOf(farm, other).comparisonsOf(farm.id).find(({ code }) => code === 'overlap');
  return finding ? proposed(farm, finding, other) : [];
}

test('a bow-tie can be reordered, or cut down to one loop', () => {
  const farm = odd('Bow Tie');
  expect(outcomes(proposed(farm, farm.findings[0]))).toEqual([
    ['reordered', 'Bow Tie', 1, 'repaired'], ['loop', 'Bow Tie', 0.25, 'repaired'],
  ]);
});

test('corners in any order are uncrossed, and none is lost', () => {
  const shuffled = anyOutline.chain((corners) => fc.shuffledSubarray(corners, { minLength: corners.length }));
  holds(fc.property(shuffled, anyPlace, (corners, origin) => {
    const farm = keptFarm('Ama', { polygon: inMetres(corners.map(([x, y]) => [200 * x, 200 * y]), origin) });
    fc.pre(farm.computedAreaHa === null);
    const [{ kind, after: [mended] }] = proposed(farm, farm.findings[0]);
    expect([kind, mended.validation]).toEqual(['reordered', 'warning']);
    expect(new Set(mended.polygon.map(String))).toEqual(new Set(farm.polygon.map(String)));
  }));
});

test('a spike is removed, unless nothing would be left', () => {
  const farm = odd('Spiky');
  expect(outcomes(proposed(farm, farm.findings[0]))).toEqual([['spike', 'Spiky', 1, 'repaired']]);
  const sliver = farmOf('sliver', { polygon: inMetres([[0, 0], [200, 0], [200, 10]]) });
  expect(proposed(sliver, sliver.findings[0])).toEqual([]);
});

test('either neighbour can give up a shared strip', () => {
  expect(outcomes(stripsOf(odd('Strip West'), odd('Strip East')))).toEqual([
    ['strip', 'Strip West', 0.9, 'repaired'], ['strip', 'Strip East', 1.1, 'repaired'],
  ]);
});

test('no strip is given that would leave a hole, two plots or nothing', () => {
  const large = farmOf('large', { polygon: rectangle(0, 0, 100, 100) });
  expect(stripsOf(large, farmOf('inner', { polygon: rectangle(20, 20, 30, 30) }))).toEqual([]);
  expect(stripsOf(large, farmOf('across', { polygon: rectangle(40, -50, 20, 200) }))).toEqual([]);
});

test('a strip that is given away ends the overlap, anywhere on earth', () => {
  let given = 0;
  holds(fc.property(anyOutline, anyOutline, between(60, 160), anyPlace, (own, theirs, shift, origin) => {
    const [farm, other] = [own, theirs].map((corners, index) => farmOf(`farm ${index}`, {
      polygon: inMetres(corners.map(([x, y]) => [120 * x + index * shift, 120 * y]), origin),
    }));
    stripsOf(farm, other).forEach(({ after: [mended], beside }) => {
      given += 1;
      expect(mended.validation).toBe('warning');
      expect(surveyOf(mended, beside).comparisonsOf(mended.id)).toEqual([]);
    });
  }), 150);
  expect(given).toBeGreaterThan(50);
});

test('a kept plot in parts stays as its first part, and the others are new, with IDs that are free', () => {
  const farm = { ...odd('Two Parts'), createdAt: '2026-03-01T00:00:00.000Z' };
  const [first, second] = editsOf(safeRepairOf(farm, (plotId) => plotId === 'P7-B'));
  expect(first).toMatchObject({ before: farm, after: { id: farm.id, plotId: 'P7-A', declaredSize: expect.closeTo(1) } });
  expect(second).toMatchObject({ before: null, after: { farmerName: 'Two Parts', plotId: 'P7-B+', commodity: 'cocoa' } });
  expect(Object.keys(second.after)).not.toEqual(expect.arrayContaining(['id']));
  expect([first, second].map(({ after }) => codesOf(after))).toEqual([['repaired'], ['repaired']]);
});

test('axes are put right in a boundary, and in a point that was out of range', () => {
  const walked = farmOf('walked', { polygon: rectangle(0, 0, 100, 100), accuracyM: 7, source: 'captured' });
  expect(withAxesMended(walked, 'negate-longitude')).toMatchObject({ longitude: expect.closeTo(-walked.longitude, 5), accuracyM: 7 });
  const swapped = keptFarm('Sari', { point: [-2.123456, 110.123456], declaredSize: 1 });
  expect(withAxesMended(swapped, 'swap')).toMatchObject({ longitude: 110.123456, validation: 'ok' });
});

describe('accepting', () => {
  const acceptAll = (farm, survey) => accepting(farm, survey.findingsOf(farm.id), 'Seen on site', survey);

  test('a warning returns when the size or the geometry changes, and not for a new name', () => {
    const farm = acceptAll(odd('Wrong Size'), surveyOf(odd('Wrong Size')));
    const after = (changes) => reviseFarm(farm, changes).farm;
    expect(codesOf(after({ farmerName: 'Ama' }))).toEqual([]);
    expect(codesOf(after({ declaredSize: 3 }))).toEqual(['size-mismatch']);
    expect(codesOf(after({ polygon: rectangle(0, 0, 90, 100) }))).toEqual(['size-mismatch']);
    expect(standingAcceptances(after({ declaredSize: 3 }))).toEqual([]);
    expect(codesOf(takingBack(farm, () => true))).toEqual(['size-mismatch']);
  });

  test('an overlap returns when the neighbour moves', () => {
    const east = odd('Strip East');
    const west = acceptAll(odd('Strip West'), surveyOf(odd('Strip West'), east));
    const moved = reviseFarm(east, { polygon: east.polygon.map(([lon, lat]) => [lon - 0.0001, lat]) }).farm;
    expect([east, moved].map((other) => surveyOf(west, other).validationOf(west.id))).toEqual(['ok', 'warning']);
    expect([east, moved].map((other) => acceptancesIn(surveyOf(west, other), west).length)).toEqual([1, 0]);
  });

  test('nothing that keeps a plot out of the EU file can be accepted', () => {
    const farm = farmOf('large', { point: HOME, declaredSize: 9, commodity: null });
    expect(acceptAll(farm, surveyOf(farm))).toBeNull();
  });

  test('two plots that were told apart are no doubles', () => {
    const [a, b] = [0, 9].map((x) => farmOf(`at ${x}`, { farmerName: 'Ama', point: inMetres([[x, 0]])[0] }));
    const apart = accepting(a, [{ ...SAME_PLACE, otherId: b.id }], 'Two gardens', surveyOf(a, b));
    expect([a, apart].map((farm) => finish(findDoubles([farm, b])).length)).toEqual([1, 0]);
  });
});
