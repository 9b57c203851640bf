import fc from 'fast-check';
import {
  chevrons, inDegrees, saw, star, strayCorners, strips, walkedSquares,
} from '../../bench/hardSites';
import { surveyFarms } from '../../src/plots/checks/survey';
import { footprintOf } from '../../src/plots/geometry/footprint';
import { Meter } from '../../src/plots/geometry/Meter';
import { sharedAreaM2 } from '../../src/plots/geometry/sharedArea';
import { finish } from '../../src/plots/steps';
import { between, farmOf, holds } from './support/shapes';

const farmsOf = (outlines) => outlines.map((outline, index) => farmOf(`${index}`, { polygon: inDegrees(outline) }));
const surveyOf = (outlines) => finish(surveyFarms(farmsOf(outlines)));
const flagged = (survey, code) => survey.farms().map(({ id }) => id)
  .filter((id) => survey.codesOf(id).includes(code));

test('among slanting strips all are compared, and one that is out of line is found', () => {
  const outlines = strips(3000);
  outlines[1700] = outlines[1700].map(([x, y]) => [x, y + 1]);
  const survey = surveyOf(outlines);
  expect(flagged(survey, 'overlap')).toEqual(['1700', '1701']);
  expect(flagged(survey, 'not-compared')).toEqual([]);
});

test('with stray corners it finds what measuring every pair finds', () => {
  const farms = farmsOf(strayCorners(400, 0.05, 3));
  const survey = finish(surveyFarms(farms));
  const boxes = farms.map(footprintOf);
  const counts = farms.map((farm, index) => farms.filter((other, otherIndex) => {
    const leastM2 = 100 * Math.min(farm.computedAreaHa, other.computedAreaHa);
    return other !== farm && sharedAreaM2(boxes[index], boxes[otherIndex], 0, new Meter()) > leastM2;
  }).length);
  expect(counts.filter(Boolean).length).toBeGreaterThan(50);
  expect(farms.map(({ id }) => survey.comparisonsOf(id).length))
    .toEqual(counts.map((count) => Math.min(3, count)));
});

test('a plot of 4,000 noisy fixes that is declared twice is measured, not estimated', () => {
  const [walk] = walkedSquares(1, 1000);
  const [finding] = surveyOf([walk, walk]).comparisonsOf('0');
  expect([finding.code, finding.variant, finding.params.percent]).toEqual(['overlap', undefined, 100]);
});

test('saws of any slant are measured exactly', () => {
  holds(fc.property(between(0, 2 * Math.PI), (angle) => {
    const [farm] = farmsOf([saw(3000, angle)]);
    const box = footprintOf(farm);
    expect(sharedAreaM2(box, box, 0, new Meter()) / 1e4 / farm.computedAreaHa).toBeCloseTo(1, 3);
  }), 8);
});

test('an overlap of stars is estimated, and says so', () => {
  const [finding] = surveyOf([star(5000), star(5000)]).comparisonsOf('0');
  expect(finding).toMatchObject({ code: 'overlap', variant: 'about', otherId: '1' });
  expect(finding.params.percent).toBeGreaterThan(90);
});

test('stars that barely meet are not passed in silence', () => {
  const survey = surveyOf([star(5000), star(5000).map(([x, y]) => [x + 5000, y])]);
  expect(survey.comparisonsOf('0')).toMatchObject([{ code: 'not-compared', variant: 'jagged', otherId: '1' }]);
});

test('past the limit of work, a plot either has its overlap or says that it was not compared', () => {
  const outlines = chevrons(2500);
  const moved = [100, 1200, 2400];
  moved.forEach((index) => {
    outlines[index] = outlines[index].map(([x, y]) => [x, y + 1]);
  });
  const survey = surveyOf(outlines);
  expect(flagged(survey, 'not-compared').length).toBeGreaterThan(0);
  moved.flatMap((index) => [index, index + 1]).forEach((index) => expect(survey.codesOf(`${index}`)).not.toEqual([]));
}, 120000);
