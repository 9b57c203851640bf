import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import {
  button, chooseFile, confirmImport, openSite, press, see, startInSite,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const fileOf = (name, longitude) => [
  'farmer_name,latitude,longitude,size,commodity',
  ...Array.from({ length: 700 }, (_, row) => `${name} ${row},${(6.000123 + row / 500).toFixed(6)},${longitude},1,cocoa`),
].join('\n');

test('two tabs that import into one site at once keep, and show, each other’s farms', async () => {
  const { page, context, errors } = await rig.openDevice();
  await startInSite(page);
  const otherTab = await context.newPage();
  await otherTab.goto(rig.url);
  await openSite(otherTab, 'North Ridge');
  const tabs = [page, otherTab];

  for (const [tab, file] of [[page, fileOf('Ama', -1.612345)], [otherTab, fileOf('Kofi', -1.652345)]]) {
    await press(tab, 'Import');
    await chooseFile(tab, 'farms.csv', file);
    await button(tab, 'Import 700 farms').waitFor();
  }
  await Promise.all(tabs.map(confirmImport));

  for (const tab of tabs) await see(tab, /1,400 farms/);
  await page.reload();
  await button(page, /^North Ridge,.*1,400 farms/).waitFor();
  assert.deepEqual(errors, []);
});
