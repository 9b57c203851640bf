// Real files from elsewhere. They are not part of this project: SAMPLES_DIR says where they are.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  after, before, describe, test,
} from 'node:test';
import { DESK, startRig } from './support/browser.js';
import {
  button, choose, chooseFile, confirmImport, download, openSite, press, see, startInSite, tick,
} from './support/steps.js';

const folder = process.env.SAMPLES_DIR;

describe('public sample files', { skip: !folder && 'SAMPLES_DIR is not set' }, () => {
  let rig;
  before(async () => {
    rig = await startRig();
  });
  after(() => rig.close());

  const startNumbering = async (name) => {
    const { page } = await rig.openDevice({ viewport: DESK });
    await startInSite(page);
    await press(page, 'Import');
    await chooseFile(page, name, readFileSync(join(folder, name)));
    await page.getByRole('switch', { name: 'Number the plots' }).click();
    return page;
  };

  test('whisp-50 gives 49 farms and one refused hole, survives a reload, and GDAL opens its export', async () => {
    const page = await startNumbering('whisp-50.geojson');
    await press(page, 'Preview');
    await choose(page, 'Commodity of this file', 'Cocoa');
    await tick(page, 'Invalid: 1');
    await see(page, 'Row 14');
    await see(page, /hole/);
    await confirmImport(page);

    await page.reload();
    await openSite(page, 'North Ridge');
    await page.getByRole('checkbox', { name: /^Cocoa: 49\b/ }).waitFor();
    await press(page, 'Export');
    await tick(page, 'GeoJSON');
    const [file] = await download(page, 'Download file');
    assert.match(execFileSync('ogrinfo', ['-ro', '-so', '-al', file.path], { encoding: 'utf8' }), /Feature Count: 49\n/);
  });

  test('zambia-odk goes through the column-matching step', async () => {
    const page = await startNumbering('zambia-odk.csv');
    const columns = {
      Boundary: 'field_boundary',
      'Point in one cell': 'field_center',
      Size: 'field_area_grp-field_area',
      'Size unit': 'field_area_grp-field_area_unit',
      Commodity: 'field_planted-primary_crop',
    };
    for (const [field, header] of Object.entries(columns)) await choose(page, field, `data-consent_given-${header}`);
    await see(page, /^For example: maize/);
    await press(page, 'Preview');
    await see(page, '1,059 rows');

    const { rows } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'))['zambia-odk.csv'];
    const valid = Object.values(rows).filter(({ status }) => status === 'valid').length.toLocaleString('en');
    await confirmImport(page);
    await press(page, 'Back');
    assert.match(await button(page, /^North Ridge,/).innerText(), new RegExp(`\\b${valid} farms`));
  });
});
