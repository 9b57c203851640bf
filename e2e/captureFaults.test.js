import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { walkThrough } from '../tests/field/scriptedWalk.js';
import { startRig } from './support/browser.js';
import {
  addCorners, mapOf, saveFarm, SQUARE, standAt, startFarm,
} from './support/capture.js';
import {
  button, choose, press, see, type,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

const walk = async (page, corners, stepM = 10) => {
  for (const place of walkThrough(corners).filter((_, second) => second % stepM === 0)) {
    await standAt(page, place);
  }
};

const startRecording = async (page) => {
  await press(page, 'Map boundary');
  await standAt(page, [0, 0]);
  await press(page, 'Record my walk');
};

/** Taps so many pixels right of and below the middle of a marker. */
const tapBeside = async (page, marker, [right, down]) => {
  const box = await marker.boundingBox();
  await page.mouse.click(box.x + box.width / 2 + right, box.y + box.height / 2 + down, { delay: 500 });
};

test('a side that was not recorded is drawn broken, and is Ready once it is walked again', async () => {
  const { page, errors } = await startFarm(rig, '');
  await startRecording(page);
  await walk(page, [[0, 0], [100, 0], [100, 21]]);
  await walk(page, [[20, 100], [0, 100], [0, 0]]);
  await press(page, 'Close polygon');
  await see(page, '113 m not recorded');
  assert.match(await mapOf(page).locator('path.gap').getAttribute('d'), /L/);

  await press(page, 'Walk it again');
  await walk(page, [[20, 100], [100, 100], [100, 19]]);
  await press(page, 'Save');
  await saveFarm(page, 'Asha Mwangi, Cocoa · 1 ha, Ready, Boundary');
  assert.deepEqual(errors, []);
});

test('25 × 25 m survives passing its start by 7 m', async () => {
  const { page } = await startFarm(rig, '');
  await startRecording(page);
  await walk(page, [[0, 0], [25, 0], [25, 25], [0, 25], [0, 0], [8, 0]], 1);
  await press(page, 'Save');
  await saveFarm(page, /^Asha Mwangi, Cocoa · 0\.062\d ha, Ready, Boundary$/);
});

test('degrees, minutes and seconds typed key by key stay in their fields', async () => {
  const { page } = await startFarm(rig, '2');
  await press(page, 'Type coordinates');
  await page.getByRole('textbox', { name: 'Latitude' }).pressSequentially('6 42 04.4 N');
  await page.getByRole('textbox', { name: 'Longitude' }).pressSequentially('1 36 44.5 W');
  await page.keyboard.press('Tab');
  await see(page, '6.701222, -1.612361');
});

test('50,000 m² is asked about', async () => {
  const { page } = await startFarm(rig, '50,000');
  await choose(page, 'Unit', 'm²');
  await press(page, 'Type coordinates');
  await type(page, 'Latitude', '6.701234, -1.612345');
  await press(page, 'Save farm');
  await press(page, '50000 m²');
  await saveFarm(page, /^Asha Mwangi, Cocoa · 5 ha, Polygon required over 4 ha/);
});

test('with no location the map asks where to start, and a tap 10 m from a corner adds a corner', async () => {
  const { page } = await startFarm(rig, '', []);
  await press(page, 'Map boundary');
  await press(page, 'Tap on map');
  await type(page, 'Latitude', '6.701234, -1.612345');
  await press(page, 'Start here');
  await mapOf(page).getByText(/^\d\d m$/).waitFor();

  await mapOf(page).locator('#map').click({ position: { x: 80, y: 150 } });
  const first = mapOf(page).locator('.corner').first();
  // A pixel is 0.6 m.
  for (const place of [[150, 0], [150, 17], [0, 17]]) await tapBeside(page, first, place);
  await see(page, /^0\.0[89]\d* ha · 4 corners$/);
  await tapBeside(page, first, [2, 2]);
  await button(page, 'Add more corners').waitFor();
});

test('a tap on the middle of a side moves the selected corner there', async () => {
  const { page } = await startFarm(rig, '');
  await press(page, 'Map boundary');
  await addCorners(page, SQUARE);
  await press(page, 'Close polygon');
  const plus = await mapOf(page).locator('.between').last().boundingBox();
  await press(page, 'Edit corners');
  await mapOf(page).locator('.selected').waitFor();
  await tapBeside(page, { boundingBox: () => plus }, [5, 0]);
  await see(page, /^0\.7\d ha · 4 corners$/);
});
