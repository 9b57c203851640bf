import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { startRig } from './support/browser.js';
import { countValid } from './support/gdal.js';
import {
  createLot, importKeepingRefused, placesIn, seeCoverage,
} from './support/lotSteps.js';
import {
  button, continueOffline, createSite, download, importFile, openSite, press, see, signIn, type,
} from './support/steps.js';

const example = (name) => readFileSync(`examples/${name}`);
const SENT = ['K-01-A', 'K-01-B', 'K-02-A', 'K-03-A', 'K-04-A', 'K-06-A'];

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const pressAll = async (page, ...names) => {
  for (const name of names) await press(page, name);
};

/** From an empty Sites to Sites with the example register and its boundaries. */
const importExamples = async (page) => {
  await createSite(page, 'Nkwanta');
  await openSite(page, 'Nkwanta');
  for (const name of ['register.csv', 'boundaries.geojson']) await importKeepingRefused(page, name, example(name));
  await press(page, 'Back');
};

const saveAgain = async (page, number) => {
  await press(page, new RegExp(`^Revision ${number},`));
  const files = await download(page, 'Download 2 files', 2);
  await press(page, 'Close');
  return files;
};

const bytesOf = (files) => files.map(({ name, path }) => [name, readFileSync(path)]);

const search = (page, text) => page.getByRole('searchbox', { name: 'Search, or paste codes' }).fill(text);

test('a lot is sent, comes back from a rejection, and keeps every revision on a restored device', async () => {
  const { page, context, errors } = await rig.openDevice();
  await signIn(page, 'lots@example.org', 'Asha');
  await context.setOffline(true);
  await importExamples(page);
  await createLot(page, 'October 1', example('deliveries.csv'));
  await seeCoverage(page, [4, 1, 1, 1]);
  await press(page, 'Send lot');
  assert.match(await page.getByRole('dialog').innerText(), /K-70[^]*K-06 · Kwabena Ofori[^]*K-05 · Afia Sarpong/);
  const first = await download(page, 'Send 6 plots', 2);
  assert.match(first[0].name, /^lot-october-1-cocoa-\d{8}\.geojson$/);
  assert.deepEqual(placesIn(first[0].text), SENT);
  assert.equal(countValid([first[0]]), 6);

  await search(page, 'Hello, our check flags K-01-B and K-02-A.\nPlease advise.');
  await see(page, 'Found (2)');
  await press(page, /^K-01-B ·/);
  await button(page, /^October 1, Sent on/).waitFor();
  await press(page, 'Hold back from EU files');
  await see(page, 'Already sent in 1 lot');
  await type(page, 'Reason', 'Buyer’s query');
  await pressAll(page, 'Hold back', 'Back', /^K-02-A ·/, 'Delete farm', /^Delete 1|^Delete$/);
  await button(page, /^K-02-A ·.*Deleted/).waitFor();
  await search(page, '');
  await see(page, '2 plots have changed since the lot was sent.');
  await seeCoverage(page, [2, 2, 1, 2]);
  assert.deepEqual(bytesOf(await saveAgain(page, 1)), bytesOf(first));

  await press(page, 'Send again');
  const second = await download(page, 'Send 4 plots', 2);
  assert.match(second[0].name, /^lot-october-1-rev2-cocoa-/);
  assert.deepEqual(placesIn(second[0].text), ['K-01-A', 'K-03-A', 'K-04-A', 'K-06-A']);
  await button(page, 'Show changes').waitFor({ state: 'detached' });
  await press(page, 'Back');
  await context.setOffline(false);
  await see(page, 'Synced');

  const { page: restored } = await rig.openDevice();
  await signIn(restored, 'lots@example.org');
  await pressAll(restored, 'Menu', 'Restore', 'Merge');
  await see(restored, 'Merge the backup?');
  await press(restored, 'Merge');
  await see(restored, 'Restore finished');
  await pressAll(restored, 'Back', 'Lots', /^October 1,/);
  await seeCoverage(restored, [2, 2, 1, 2]);
  assert.deepEqual(bytesOf(await saveAgain(restored, 1)), bytesOf(first));
  assert.deepEqual(bytesOf(await saveAgain(restored, 2)), bytesOf(second));
  assert.equal(await button(restored, 'Show changes').count(), 0);
  assert.deepEqual(errors, []);
});

test('everyone who is not covered leads to a mend, and an ID that two sites use is asked about', async () => {
  const { page, errors } = await rig.openDevice();
  await continueOffline(page);
  await importExamples(page);
  await createSite(page, 'Lakeside');
  await openSite(page, 'Lakeside');
  await importFile(page, 'lakeside.csv', `member_id,plot_id,farmer_name,country,commodity,size,latitude,longitude
K-01,L-1,Esi Badu,GH,cocoa,1,6.401234,-2.401234
K-02,L-2,Kojo Antwi,GH,cocoa,1,6.403234,-2.401234`);
  await press(page, 'Back');
  await createLot(page, 'Two sites', example('deliveries.csv'));
  await seeCoverage(page, [2, 1, 1, 1]);

  await pressAll(page, 'Choose who is meant', /^K-01,/);
  await page.getByRole('switch', { name: /^The same site/ }).click();
  await pressAll(page, /^Lakeside · Esi Badu/, 'Show all', /^K-70,/);
  await type(page, 'Member ID or plot ID', 'K-07');
  await pressAll(page, 'Correct the ID', /^K-05 ·/, 'Add a farm to Nkwanta');
  assert.equal(await page.getByRole('textbox', { name: 'Member ID', exact: true }).inputValue(), 'K-05');
  await pressAll(page, 'Back', /^K-05 ·/, 'Take off the list', 'Take off the list');
  await pressAll(page, /^K-06 ·/, /^K-06-B,/, 'Delete farm', /^Delete 1|^Delete$/);
  await seeCoverage(page, [6, 0, 0, 0]);

  const [file] = await download(page, 'Send lot', 2);
  assert.deepEqual(placesIn(file.text), ['L-1', 'L-2', 'K-03-A', 'K-04-A', 'K-06-A', 'K-07-A']);
  assert.deepEqual(errors, []);
});
