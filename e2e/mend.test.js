import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { withAxesMended } from '../src/plots/mend/mends.js';
import { crossedFarms, doubledFarms, oddFarms } from '../tests/plots/support/messyFarms.js';
import { startRig } from './support/browser.js';
import { countValid } from './support/gdal.js';
import { restoreSite } from './support/restoredSite.js';
import {
  button, download, openSite, press, see, tick, type,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const openSiteWith = async (farms) => {
  const device = await rig.openDevice();
  await restoreSite(rig, device.page, farms);
  await openSite(device.page, 'North Ridge');
  return device;
};

test('500 doubles are merged and 100 crossings repaired in four taps, and undone after a restart', async () => {
  const { page, errors } = await openSiteWith([...doubledFarms(500), ...crossedFarms(100)]);
  await see(page, '1,100 farms');
  for (const name of ['Review doubles', 'Merge 500 doubles', 'Review safe repairs', 'Repair 100 plots']) await press(page, name);
  await see(page, '600 farms');
  await button(page, 'Review safe repairs').waitFor({ state: 'detached' });
  assert.equal(await button(page, 'Review doubles').count(), 0);

  await press(page, 'Export');
  await tick(page, 'EU GeoJSON');
  const files = await download(page, /^Download/);
  const types = JSON.parse(files[0].text).features.map(({ geometry }) => geometry.type);
  assert.deepEqual([types.length, types.filter((name) => name === 'Polygon').length], [600, 350]);
  assert.equal(countValid(files), 600);

  // Once they are backed up, the device holds nothing of the merged farms but their undo.
  await page.reload();
  await see(page, 'Synced');
  await openSite(page, 'North Ridge');
  await press(page, 'Undo: 100 plots repaired');
  await press(page, 'Undo: 500 doubles merged');
  await see(page, '1,100 farms');
  await see(page, 'Synced');
  for (const text of ['1,100 farms', '500 doubles can be merged', '100 plots can be repaired safely']) await see(page, text);
  assert.deepEqual(errors, []);
});

test('a double that is unticked stays', async () => {
  const { page } = await openSiteWith(doubledFarms(3));
  await press(page, 'Review doubles');
  await tick(page, /^Doubled 0,/);
  await press(page, 'Merge 2 doubles');
  await see(page, '4 farms');
  await press(page, 'Review doubles');
  await see(page, 'Doubled 0');
  await see(page, '1 of 1 ticked');
});

test('warnings are accepted, and plots held back, in bulk and back again', async () => {
  const { page, errors } = await openSiteWith(oddFarms());
  const withAll = async (action) => {
    for (const name of ['Select', 'Select all shown', 'More', action]) await press(page, name);
  };
  await page.getByRole('searchbox').fill('Strip');
  await see(page, '2 of 11 farms');
  await withAll('Accept warnings');
  await see(page, 'Overlap (2)');
  await type(page, 'Note', 'A shared hedge');
  await press(page, 'Accept on 2 plots');
  await button(page, /^Strip West,.*Ready/).waitFor();
  await withAll('Take back accepted warnings');
  await press(page, 'Take back on 2 plots');
  await button(page, /^Strip West,.*Overlap/).waitFor();

  await withAll('Hold back from EU files');
  await type(page, 'Reason', 'Flagged by the buyer');
  await press(page, 'Hold back 2 plots');
  await button(page, /^Strip West,.*Held back/).waitFor();
  await withAll('Release held plots');
  await press(page, 'Release 2 plots');
  await button(page, /^Strip West,.*Overlap/).waitFor();
  assert.deepEqual(errors, []);
});

test('a group with swapped axes is brought home at once, and that can be undone', async () => {
  const farms = doubledFarms(24).filter((_, index) => index % 2 === 0)
    .map((farm, index) => (index >= 18 ? withAxesMended(farm, 'swap') : farm));
  const { page, errors } = await openSiteWith(farms);
  const far = button(page, /^Doubled 23,.*Far from site/);
  await far.waitFor();
  for (const name of ['Select', 'Select all shown', 'More', 'Correct swapped coordinates', 'Correct 6 plots']) await press(page, name);
  await button(page, /^Doubled 23,.*Ready/).waitFor();
  await press(page, 'Undo: Coordinates of 6 plots corrected');
  await far.waitFor();
  assert.deepEqual(errors, []);
});

test('next and previous keep to the list while its farms are mended', async () => {
  const { page, errors } = await openSiteWith(oddFarms());
  await page.getByRole('searchbox').fill('Strip');
  await see(page, '2 of 11 farms');
  await button(page, /^Strip (West|East),/).first().click();
  await see(page, '1 of 2');
  await press(page, 'Assign the strip');
  await press(page, 'Apply the repair');
  await see(page, /^Repaired: ground that it shared/);
  await press(page, 'Next');
  await see(page, 'This plot passes every check.');
  assert.ok(await button(page, 'Next').isDisabled());
  await press(page, 'Previous');
  await see(page, '1 of 2');

  await press(page, 'Back');
  await page.getByRole('searchbox').fill('Lost Minus');
  await press(page, /^Lost Minus,/);
  await press(page, 'Change the sign of the longitude');
  await see(page, 'This plot passes every check.');
  assert.deepEqual(errors, []);
});
