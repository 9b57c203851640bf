import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withIds } from '../bench/coreFiles.js';
import { generateFarms, seededRandom } from '../bench/sites.js';
import { checkPlot } from '../src/plots/checks/checkPlot.js';
import { planExport } from '../src/plots/formats/export/planExport.js';
import { finish } from '../src/plots/steps.js';
import { countValid } from './support/gdal.js';

const filesOf = (format, farms) => finish(planExport({
  format, farms: withIds(farms), name: 'Site', country: 'GH',
})).files;

for (const format of ['eu', 'geojson']) {
  test(`GDAL finds every geometry of 2,500 producers valid in the ${format} files`, () => {
    assert.equal(countValid(filesOf(format, generateFarms({ count: 2500, seed: 5 }))), 2500);
  });
}

test('GDAL finds every scribble valid that we accept, also across 180°', () => {
  const random = seededRandom(6);
  const scribble = (west) => Array.from({ length: 6 }, () => {
    const lon = west + Math.floor(random() * 7) * 0.000123;
    return [lon > 180 ? lon - 360 : lon, 6.204517 + Math.floor(random() * 7) * 0.000123];
  });
  const farms = Array.from({ length: 6000 }, (_, index) => (
    checkPlot({ farmerName: 'Ama', commodity: 'cocoa', polygon: scribble(index % 4 ? -2.487631 : 179.9996) }).farm
  )).filter(Boolean);
  assert.ok(farms.length > 300);
  assert.equal(countValid(filesOf('eu', farms)), farms.length);
});
