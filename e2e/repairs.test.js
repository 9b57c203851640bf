import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { seededRandom } from '../bench/sites.js';
import { surveyFarms } from '../src/plots/checks/survey.js';
import { readShape } from '../src/plots/formats/values/readShape.js';
import { hasSafeRepair, safeRepairOf } from '../src/plots/mend/mends.js';
import { proposalsFor } from '../src/plots/mend/proposals.js';
import { finish } from '../src/plots/steps.js';
import { keptFarm } from '../tests/plots/support/messyFarms.js';
import { countValid } from './support/gdal.js';

const { SAMPLES_DIR } = process.env;

/** Every mend that the app would offer for these boundaries. */
function mendsOf(polygons) {
  const farms = polygons.map((polygon, index) => ({ ...keptFarm('Ama', { polygon }), id: `farm ${index}` }));
  const survey = finish(surveyFarms(farms));
  return farms.flatMap((farm) => [
    ...(hasSafeRepair(farm) ? [safeRepairOf(farm)] : []),
    ...survey.findingsOf(farm.id)
      .flatMap((finding) => finish(proposalsFor(farm, finding, survey.get(finding.otherId)))),
  ]);
}

function assertSound(mends) {
  const farms = mends.flatMap(({ after }) => after);
  assert.deepEqual(farms.filter(({ validation }) => validation === 'error'), []);
  const features = farms.map(({ polygon }) => ({ type: 'Feature', geometry: { type: 'Polygon', coordinates: [polygon] } }));
  assert.equal(countValid([{ text: JSON.stringify({ type: 'FeatureCollection', features }) }]), farms.length);
}

const countOf = (mends, kind) => mends.filter((mend) => mend.kind === kind).length;

test('every repair of scribbles and of shaky walks passes the checks, and GDAL finds it valid', () => {
  const random = seededRandom(14);
  const scribble = () => Array.from({ length: 4 + Math.floor(random() * 5) }, () => (
    [Math.floor(random() * 9), Math.floor(random() * 9)]
  ));
  const walk = () => Array.from({ length: 120 }, (_, index) => (
    [Math.cos(index / 19), Math.sin(index / 19)].map((along) => 4 * along + random() * 0.5)
  ));
  // Each two lie on the same ground, so that they overlap.
  const outlines = Array.from({ length: 3000 }, (_, index) => (index % 10 ? scribble() : walk()));
  const mends = mendsOf(outlines.map((outline, index) => outline.map(([x, y]) => (
    [-2.487631 + Math.floor(index / 2) * 0.0031 + x * 0.000123, 6.204517 + y * 0.000123]
  ))));
  for (const kind of ['crossing', 'reordered', 'loop', 'spike', 'strip']) assert.ok(countOf(mends, kind) > 20, kind);
  assertSound(mends);
});

test('10 of the 29 crossings in the Zambian survey have a safe repair', { skip: !SAMPLES_DIR }, () => {
  const geoshapes = readFileSync(join(SAMPLES_DIR, 'zambia-odk.csv'), 'utf8').match(/[-\d. ]+(;[-\d. ]+)+/g);
  const mends = mendsOf(geoshapes.map((text) => readShape(text).corners));
  assert.equal(countOf(mends, 'crossing'), 10);
  assertSound(mends);
});
