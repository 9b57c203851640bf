// A register and three later files, through the screens and through the command. Needs SAMPLES_DIR.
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
  button, chooseFile, confirmImport, download, figure, press, see, startInSite, tick,
} from './support/steps.js';

const { SAMPLES_DIR } = process.env;
const FILES = ['1-register.csv', '2-contractor.geojson', '3-agent.csv', '4-next-season.csv'];
const options = { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' };

const pathOf = (name) => join(SAMPLES_DIR, 'season', name);
const expected = () => JSON.parse(readFileSync(pathOf('expected.json'), 'utf8'));

function assertSeason(csv) {
  const plots = Papa.parse(csv.replace('\ufeff', ''), { header: true, skipEmptyLines: true }).data.map((row) => ({
    id: row.plot_id,
    name: row.farmer_name,
    phone: row.Phone,
    commodity: row.commodity,
    size: Number(row.size),
    shape: (row.polygon && 'polygon') || (row.latitude && 'point') || 'none',
  }));
  assert.deepEqual(plots.sort((one, other) => one.id.localeCompare(other.id)), expected().plots);
}

test('the season through the command', options, (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'farmtrace-season-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const registers = [];
  [...FILES, FILES[3]].forEach((name, index) => {
    const out = join(folder, String(index));
    const into = index > 0 ? ['--into', registers.at(-1)] : [];
    spawnSync(process.execPath, [
      'cli/farmtrace.js', 'convert', pathOf(name), '--to', 'csv', '--out', out, '--keep-columns', '--keep-refused', ...into,
    ]);
    registers.push(join(out, readdirSync(out)[0]));
  });
  const [fourth, again] = registers.slice(-2).map((path) => readFileSync(path, 'utf8'));
  assertSeason(fourth);
  assert.equal(again, fourth);
});

test('the season through the screens', options, async (t) => {
  const rig = await startRig();
  t.after(rig.close);
  const { page, errors } = await rig.openDevice();
  const open = async (name) => {
    await press(page, 'Import');
    await chooseFile(page, name, readFileSync(pathOf(name)));
    await button(page, /^(Import \d+ farms|Nothing to import)$/).waitFor();
  };
  const { counts, absent } = expected();
  const figures = [
    [`Valid: ${counts.register}`],
    [`Updates: ${counts.boundaries}`],
    [`Updates: ${counts.newPoints}`, `Not taken over: ${counts.pointsOnBoundaries}`],
    [`Valid: ${counts.joined}`, `Not in the file: ${absent.length}`],
  ];

  await startInSite(page);
  for (const [index, name] of FILES.entries()) {
    await open(name);
    const keep = page.getByRole('switch', { name: 'Keep plots still to be mapped' });
    if (await keep.count() > 0) await keep.click();
    for (const shown of figures[index]) await figure(page, shown);
    await confirmImport(page);
  }
  await open(FILES[3]);
  await see(page, 'Nothing to import');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Export');
  await tick(page, 'CSV');
  await tick(page, 'Phone');
  assertSeason((await download(page, 'Download file'))[0].text);
  assert.deepEqual(errors, []);
});
