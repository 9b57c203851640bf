// A season's cocoa lot, through the command and through the screens. Needs SAMPLES_DIR.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  mkdtempSync, readFileSync, readdirSync, rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Papa from 'papaparse';
import { startRig } from './support/browser.js';
import {
  createLot, importKeepingRefused, placesIn, seeCoverage,
} from './support/lotSteps.js';
import {
  chooseCountry, download, press, startInSite,
} from './support/steps.js';

const { SAMPLES_DIR } = process.env;
const FILES = ['1-register.csv', '2-contractor.geojson', '3-agent.csv', '4-next-season.csv'];
const options = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

const pathOf = (name) => join(SAMPLES_DIR, 'season', name);
const expected = () => JSON.parse(readFileSync(pathOf('expected.json'), 'utf8')).lot;

function assertLot([euText, summaryText], said) {
  const { data } = Papa.parse(summaryText, { header: true, skipEmptyLines: true });
  const members = (status) => [...new Set(data.filter((row) => row.status === status)
    .map((row) => row.listed_as))];
  const lot = {
    covered: members('covered').length,
    blocked: members('blocked'),
    withoutCocoa: members('no-plot'),
    unknown: members('unknown'),
    plots: placesIn(euText).sort(),
  };
  assert.deepEqual(lot, expected());
  const missing = [...lot.blocked, ...lot.withoutCocoa, ...lot.unknown];
  assert.deepEqual(missing.filter((id) => !said.includes(id)), []);
}

test('the lot through the command', options, (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'farmtrace-season-lot-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const convert = (step, ...args) => {
    const out = join(folder, String(step));
    const run = spawnSync(process.execPath, ['cli/farmtrace.js', 'convert', ...args, '--out', out], { encoding: 'utf8' });
    return { ...run, paths: readdirSync(out).map((name) => join(out, name)) };
  };
  const [register] = FILES.reduce(([last], name, step) => (
    convert(step, pathOf(name), '--to', 'csv', '--keep-columns', '--keep-refused', ...last ? ['--into', last] : []).paths
  ), []);
  const lot = ['--only', pathOf('5-deliveries.csv'), '--lot', 'Season', '--lot-commodity', 'cocoa'];
  const { status, stdout, paths } = convert('lot', register, '--to', 'eu', '--country', 'GH', ...lot);
  assert.equal(status, 1);
  assertLot(paths.map((path) => readFileSync(path, 'utf8')), stdout);
});

test('the lot through the screens, in at most 10 taps though the site has no country', options, async (t) => {
  const rig = await startRig();
  t.after(rig.close);
  const { page, errors } = await rig.openDevice();
  await startInSite(page);
  for (const name of FILES) await importKeepingRefused(page, name, readFileSync(pathOf(name)));
  await page.reload();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerup', () => {
      window.taps += 1;
    }, true);
  });

  await createLot(page, 'Season', readFileSync(pathOf('5-deliveries.csv')));
  await seeCoverage(page, [21, 3, 3, 2]);
  await chooseCountry(page, 'Country of production', 'Ghana');
  await press(page, 'Send lot');
  const said = await page.getByRole('dialog').innerText();
  const files = await download(page, 'Send 29 plots', 2);
  assertLot(files.map(({ text }) => text), said);
  assert.ok(await page.evaluate(() => window.taps) <= 10);
  assert.deepEqual(errors, []);
});
