import assert from 'node:assert/strict';
import {
  after, afterEach, before, beforeEach, test,
} from 'node:test';
import { FIVE_ROWS, MESSY } from '../tests/support/plotFiles.js';
import { startRig } from './support/browser.js';
import {
  button, choose, chooseCountry, chooseFile, confirmImport, continueOffline, createSite, download, figure,
  importFile, press, see, startInSite, tick, type,
} from './support/steps.js';

let rig;
let device;
let page;

before(async () => {
  rig = await startRig();
});
after(() => rig.close());
beforeEach(async () => {
  device = await rig.openDevice();
  ({ page } = device);
});
afterEach(async () => {
  await device.context.close();
  assert.deepEqual(device.errors, []);
  const elsewhere = device.requests.filter((url) => !url.startsWith(`${rig.url}/`) && !/^(data|blob|about):/.test(url));
  assert.deepEqual(elsewhere, [], 'the app asks no host but its own');
});

test('acceptance 1: a fresh install shows "No sites yet" and Create site', async () => {
  await continueOffline(page);
  assert.equal(await page.getByText('No sites yet').isVisible(), true);
  assert.equal(await button(page, 'Create site').isEnabled(), true);
});

test('acceptance 2: a new site shows with 0 farms and Pending 1', async () => {
  await continueOffline(page);
  await createSite(page, 'North Ridge', { Village: 'Kibo' });
  assert.match(await button(page, /^North Ridge,/).innerText(), /Kibo\s+0 farms/);
  await see(page, 'Pending 1');
});

test('acceptance 7: five rows preview as 3 valid, 1 invalid and 1 duplicate, and add 3 farms', async () => {
  await startInSite(page);
  await press(page, 'Import');
  await chooseFile(page, 'five.csv', FIVE_ROWS);
  await Promise.all(['Valid: 3', 'Invalid: 1', 'Duplicates: 1'].map((name) => figure(page, name)));
  await confirmImport(page);
  await see(page, 'Yaw Oppong');
  assert.equal(await button(page, /, Ready, Point$/).count(), 3);
});

test('acceptance 8: a GeoJSON export is a FeatureCollection of 3', async () => {
  await startInSite(page);
  await importFile(page, 'five.csv', FIVE_ROWS);
  await press(page, 'Export');
  await tick(page, 'GeoJSON');
  const [file] = await download(page, 'Download file');
  assert.match(file.name, /^site-north-ridge-\d{8}\.geojson$/i);
  const { type: kind, features } = JSON.parse(file.text);
  assert.deepEqual([kind, features.length], ['FeatureCollection', 3]);
});

test('a messy file is mended from the details screen and ends as a complete EU file', async () => {
  await startInSite(page);
  await importFile(page, 'messy.csv', MESSY);
  const mend = async (name, steps) => {
    await page.getByRole('searchbox').fill(name);
    await press(page, new RegExp(`^${name},`));
    await steps();
    await see(page, 'This plot passes every check.');
    await press(page, 'Back');
  };
  const edit = (change) => async () => {
    await press(page, 'Edit farm');
    await change();
    await press(page, 'Save farm');
  };

  await mend('Taille Fausse', () => press(page, 'Use the computed size'));
  await mend('Axes Inversés', () => press(page, 'Swap latitude and longitude'));
  await mend('Grand Point', edit(() => type(page, 'Declared size', '3,8')));
  await mend('Sans Produit', edit(() => choose(page, 'Commodity', 'Cocoa')));
  await mend('Premier Voisin', async () => {
    for (const name of ['Open the other farm', 'Delete farm', 'Delete']) await press(page, name);
  });
  await page.getByRole('searchbox').fill('');
  await figure(page, 'Ready: 6');

  await press(page, 'Export');
  await chooseCountry(page, 'Country of production', 'Ghana');
  const files = await download(page, 'Download 2 files', 2);
  const plots = files.flatMap(({ text }) => JSON.parse(text).features).map(({ properties }) => (
    [properties.ProducerName, properties.ProducerCountry, Number(properties.Area.toFixed(2))]
  ));
  assert.deepEqual(plots.sort(), [
    ['Awa Koné', 'GH', 1.5], ['Axes Inversés', 'GH', 2], ['Grand Point', 'GH', 3.8],
    ['Premier Voisin', 'GH', 1], ['Sans Produit', 'GH', 1.25], ['Taille Fausse', 'GH', 1],
  ]);
});

test('the swap switch moves a file to where it belongs, and says so in words', async () => {
  await startInSite(page);
  await press(page, 'Import');
  await chooseFile(page, 'swapped.csv', 'name,commodity,lat,lon,size\nAsha Mwangi,cocoa,-2.487631,6.204517,2\n');
  await see(page, /2\.49° south and 6\.2° east/);
  await page.getByRole('switch', { name: 'Swap latitude and longitude' }).click();
  await see(page, /6\.2° north and 2\.49° west/);
  await confirmImport(page);
  await press(page, /^Asha Mwangi,/);
  assert.match(await page.getByText('Latitude', { exact: true }).locator('..').innerText(), /6\.204517/);
});

test('a file that is not UTF-8 is refused with the cause, and changes nothing', async () => {
  await startInSite(page);
  await press(page, 'Import');
  await chooseFile(page, 'excel.csv', Buffer.from('farmer_name;latitude;longitude;size\nKouam\xe9;5,1;-6,5;2\n', 'latin1'));
  assert.match(await page.getByRole('alert').innerText(), /CSV UTF-8/);
  await press(page, 'Back');
  await see(page, 'No farms in this site');
});

test('cancelling a long import leaves the site as it was', async () => {
  const rows = Array.from({ length: 20000 }, (_, index) => (
    `Grower ${index},cocoa,${(6.100001 + Math.floor(index / 200) / 1000).toFixed(6)},${(-2.400001 - (index % 200) / 1000).toFixed(6)},1`
  ));
  await startInSite(page);
  await press(page, 'Import');
  await chooseFile(page, 'long.csv', `farmer_name,commodity,latitude,longitude,size\n${rows.join('\n')}`);
  await button(page, 'Import 20,000 farms').waitFor();
  // Holding the store's lock keeps the import under way, however fast the machine.
  const lock = await page.evaluateHandle(async () => {
    const request = navigator.locks.request.bind(navigator.locks);
    const gate = Promise.withResolvers();
    navigator.locks.request = (...call) => gate.promise.then(() => request(...call));
    return gate;
  });
  await press(page, 'Import 20,000 farms');
  await page.getByRole('progressbar', { name: 'Saving…' }).waitFor();
  await press(page, 'Cancel');
  await lock.evaluate((gate) => gate.resolve());
  await button(page, 'Import 20,000 farms').waitFor();
  await page.reload();
  assert.match(await button(page, /^North Ridge,/).innerText(), /\b0 farms/);
});

test('markup in a name stays text in the list, the details and the map', async () => {
  const name = '<img src=x onerror=alert(1)>';
  await startInSite(page);
  await importFile(page, 'names.csv', `farmer_name,commodity,latitude,longitude,size\n${name},cocoa,6.204517,-2.487631,2\n`);
  await press(page, /^<img/);
  await see(page, 'Farm details');
  assert.equal(await page.getByRole('heading', { name }).innerText(), name);
  for (const frame of page.frames()) assert.equal(await frame.locator('img[src="x"]').count(), 0);
});

test('the browser\'s Back button goes back a screen', async () => {
  await startInSite(page);
  await page.goBack();
  await button(page, 'Create site').waitFor();
  assert.equal(await button(page, 'Add farm').count(), 0);
});
