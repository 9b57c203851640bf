import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import axe from 'axe-core';
import { PHONE, startRig } from './support/browser.js';
import {
  button, importFile, press, see, startInSite, tick, type,
} from './support/steps.js';

const LAPTOP = { width: 1366, height: 800 };
const SIDE = 0.000903;

/** Squares of 1 ha in rows of 20. Every tenth declares 3 ha. */
const register = (count) => ['plot_id;member_id;farmer_name;village;commodity;size;polygon']
  .concat(Array.from({ length: count }, (_, at) => {
    const [lon, lat] = [-2.487631 + 0.002 * (at % 20), 6.204517 + 0.002 * Math.floor(at / 20)];
    const ring = [[0, 0], [SIDE, 0], [SIDE, SIDE], [0, SIDE]]
      .map(([east, north]) => [lon + east, lat + north].map((degrees) => Number(degrees.toFixed(6))));
    const [member, size] = [`M${Math.floor(at / 12) + 1}`, at % 10 === 0 ? 3 : 1];
    return `${member}-${(at % 12) + 1};${member};Farmer ${count - at};Kibo;cocoa;${size};${JSON.stringify(ring)}`;
  })).join('\n');

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const openRegister = async (t, viewport, file = register(300)) => {
  const { page, context, errors } = await rig.openDevice({ viewport, serviceWorkers: 'block' });
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, []);
  });
  await startInSite(page);
  await importFile(page, 'register.csv', file);
  return page;
};

const row = (page, plotId) => page.getByRole('row').filter({ has: page.getByRole('cell', { name: plotId, exact: true }) });
const firstRowIs = (page, plotId) => row(page, plotId).and(page.locator('[aria-rowindex="2"]')).waitFor();
const pane = (page) => page.getByRole('region', { name: 'Open plot' });
const frontMap = (page) => page.locator('iframe').filter({ visible: true }).contentFrame();
const keys = async (page, ...names) => {
  for (const name of names) await page.keyboard.press(name);
};

const paintedPlots = (page) => frontMap(page).locator('canvas[width]').first().waitFor();

test('a laptop shows 18 rows or more beside the map, also while selecting, and is accessible', async (t) => {
  const page = await openRegister(t, LAPTOP);
  await row(page, 'M1-1').getByRole('checkbox').click();
  await button(page, 'Delete').waitFor();
  await row(page, 'M2-6').waitFor();
  const [list, eighteenth] = [await page.getByRole('rowgroup').boundingBox(), await row(page, 'M2-6').boundingBox()];
  assert.ok(eighteenth.y + eighteenth.height <= list.y + list.height);
  await paintedPlots(page);
  await pane(page).getByRole('button', { name: 'Use the computed size' }).waitFor();

  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  assert.deepEqual(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact)).map(({ id }) => id), []);
});

test('headings sort, arrows move, and shift takes a range', async (t) => {
  const page = await openRegister(t, LAPTOP);
  await press(page, 'Name');
  await firstRowIs(page, 'M25-12');
  await press(page, 'Name');
  await firstRowIs(page, 'M1-1');

  await row(page, 'M1-2').click();
  await keys(page, 'ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowDown', 'Shift+ArrowUp');
  await see(page, '3 selected');
  await see(page, 'M1-5 · 5 of 300');
  await row(page, 'M1-9').click({ modifiers: ['Control'] });
  await row(page, 'M1-12').click({ modifiers: ['Shift'] });
  await see(page, '7 selected');
  await keys(page, 'Escape', 'End');
  await see(page, 'M25-12 · 300 of 300');
  await row(page, 'M25-12').waitFor();
  await keys(page, 'Space');
  await see(page, '1 selected');
  await keys(page, 'Control+a');
  await see(page, '300 selected');
  await keys(page, 'Enter');
  await see(page, 'Plot M25-12');
});

test('"next" goes on from a plot that its mend took out of the list', async (t) => {
  const page = await openRegister(t, LAPTOP);
  await tick(page, 'Size differs: 30');
  await row(page, 'M1-11').and(page.locator('[aria-rowindex="3"]')).click();
  await press(page, 'Use the computed size');
  await see(page, 'M1-11 · Not in this list');
  await keys(page, 'ArrowDown');
  await see(page, 'M2-9 · 2 of 29');
  await press(page, 'Use the computed size');
  await see(page, '28 of 300 farms');
  await press(page, 'Previous farm');
  await see(page, 'M1-1 · 1 of 28');
});

test('a pasted message gives exactly its plots, which can start a lot', async (t) => {
  const page = await openRegister(t, LAPTOP);
  await page.getByRole('searchbox').focus();
  await page.keyboard.insertText('Dear team,\n2 plots were refused:\nM1-1\nM2-3\nM99-1\nRegards');
  await see(page, '2 of 300 farms');
  assert.deepEqual(await page.getByRole('cell', { name: /^M\d+-/ }).allTextContents(), ['M1-1', 'M2-3']);
  await see(page, 'M99-1');
  await tick(page, 'Select all shown');
  await press(page, 'Start a lot');
  await see(page, 'New lot');
});

test('a search on a phone starts at the top of its results', async (t) => {
  const page = await openRegister(t, PHONE);
  await page.mouse.move(40, 300);
  await page.mouse.wheel(0, 1500);
  await page.waitForFunction(() => document.querySelector('[aria-label^="Ready:"]').getBoundingClientRect().top < 0);
  await page.getByRole('searchbox').fill('farmer 2');
  await page.waitForFunction(() => document.querySelector('[aria-label^="Ready:"]').getBoundingClientRect().top > 0);
});

test('a map that changes under another screen is drawn when it comes back', async (t) => {
  const page = await openRegister(t, PHONE, 'farmer_name,commodity,size,latitude,longitude\nEsi Badu,cocoa,1,6.701234,-1.612345');
  await press(page, /^Esi Badu,/);
  await paintedPlots(page);
  await press(page, 'Edit');
  await press(page, 'Type coordinates');
  await type(page, 'Latitude', '6.751234');
  await press(page, 'Save farm');
  await see(page, '6.751234');
  await frontMap(page).locator('.marker.pin').waitFor();
  await paintedPlots(page);
});

test('a map that does not start says so, and can be tried again', async (t) => {
  const page = await openRegister(t, PHONE, register(3));
  // Stands in for a WebView that cannot run the page: the app never hears from it.
  await page.evaluate(() => {
    window.deafen = (event) => event.stopImmediatePropagation();
    window.addEventListener('message', window.deafen, true);
  });
  await press(page, 'Map');
  await see(page, 'The map did not start');
  await page.evaluate(() => window.removeEventListener('message', window.deafen, true));
  await press(page, 'Try again');
  await paintedPlots(page);
  assert.equal(await page.getByText('The map did not start').count(), 0);
});
