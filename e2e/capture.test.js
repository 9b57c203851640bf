import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { walkThrough } from '../tests/field/scriptedWalk.js';
import { startRig } from './support/browser.js';
import {
  addCorners, mapOf, saveFarm, SQUARE, standAt, startFarm,
} from './support/capture.js';
import {
  button, press, see, type,
} from './support/steps.js';

let rig;
before(async () => {
  rig = await startRig();
});
after(() => rig.close());

test('acceptance 3: a point captured at 12 m accuracy gives a valid point farm', async () => {
  const { page, errors } = await startFarm(rig, '2');
  await press(page, 'Capture point');
  await standAt(page, [0, 0], 12);
  await mapOf(page).locator('.pin').waitFor();
  await press(page, 'Save point');
  await see(page, '6.701234, -1.612345');
  await saveFarm(page, 'Asha Mwangi, Cocoa · 2 ha, Ready, Point');
  assert.deepEqual(errors, []);
});

test('acceptance 4: a point for 6 ha is saved with the badge "Polygon required over 4 ha"', async () => {
  const { page } = await startFarm(rig, '6');
  await press(page, 'Type coordinates');
  await type(page, 'Latitude', '6.701234, -1.612345');
  await saveFarm(page, /^Asha Mwangi, Cocoa · 6 ha, .*Point$/);
  assert.match(await button(page, /^Asha Mwangi,/).innerText(), /Polygon required over 4 ha/);
});

test('acceptance 5: four corners of a 100 m square give 1.00 ha', async () => {
  const { page, errors } = await startFarm(rig, '1,1');
  await press(page, 'Map boundary');
  await addCorners(page, SQUARE);
  await press(page, 'Save');
  await saveFarm(page, 'Asha Mwangi, Cocoa · 1 ha, Ready, Boundary');
  assert.deepEqual(errors, []);
});

test('acceptance 6: a bow-tie disables Save with "Boundary crosses itself", until it is mended', async () => {
  const { page } = await startFarm(rig, '1');
  await press(page, 'Map boundary');
  await standAt(page, [0, 0]);
  await press(page, 'Tap on map');
  const map = mapOf(page);
  await map.locator('.position').waitFor();
  for (const [x, y] of [[60, 200], [260, 320], [260, 200], [60, 320]]) {
    await map.locator('#map').click({ position: { x, y } });
  }
  await see(page, /^Boundary crosses itself/);
  await map.locator('.marker.alert').waitFor();
  assert.equal(await button(page, 'Save').isDisabled(), true);

  await press(page, 'Edit corners');
  await map.locator('.marker.selected').hover();
  const box = await page.locator('iframe').last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + 160, box.y + 170, { steps: 5 });
  await page.mouse.up();
  await map.locator('.marker.alert').waitFor({ state: 'detached' });
  await press(page, 'Done');
  assert.equal(await button(page, 'Save').isEnabled(), true);
});

test('acceptance 11: with location denied, Capture point offers typed entry and the settings', async () => {
  const { page, errors } = await startFarm(rig, '2', []);
  await press(page, 'Capture point');
  await see(page, 'Location is not allowed');
  await press(page, 'Open settings');
  await see(page, /use the icon beside the address/);

  await type(page, 'Latitude', '6,701234');
  await type(page, 'Longitude', '-1,612345');
  await press(page, 'Save point');
  await saveFarm(page, 'Asha Mwangi, Cocoa · 2 ha, Ready, Point');
  assert.deepEqual(errors, []);
});

test('a recorded walk survives a rotation, the browser\'s Back and a reload', async () => {
  const { page } = await startFarm(rig, '1');
  const walk = async (corners) => {
    await standAt(page, corners[0]);
    await press(page, 'Record my walk');
    for (const place of walkThrough(corners).filter((_, second) => second % 20 === 0)) {
      await standAt(page, place);
    }
  };
  await press(page, 'Map boundary');
  await walk(SQUARE.slice(0, 3));
  await page.setViewportSize({ width: 640, height: 360 });
  await see(page, '0.4 ha · 10 corners');
  await page.goBack();
  await see(page, 'Boundary not finished · 10 corners');

  await page.reload();
  await press(page, 'Continue');
  await see(page, '0.4 ha · 10 corners');
  await walk([...SQUARE.slice(2), SQUARE[0]]);
  await press(page, 'Save');
  await press(page, 'Save farm');
  await press(page, /^North Ridge,/);
  await button(page, 'Asha Mwangi, Cocoa · 1 ha, Ready, Boundary').waitFor();
});

test('a double tap, on the button or on the map, adds one corner', async () => {
  const { page } = await startFarm(rig, '1');
  await press(page, 'Map boundary');
  await standAt(page, [0, 0]);
  await button(page, 'Add current position').dblclick();
  await press(page, 'Tap on map');
  await mapOf(page).locator('.corner').waitFor();
  await mapOf(page).locator('#map').dblclick({ position: { x: 60, y: 150 } });
  await mapOf(page).locator('#map').click({ position: { x: 260, y: 150 } });
  await see(page, /· 3 corners$/);
  assert.equal(await button(page, 'Save').isEnabled(), true);
});

test('no location watch outlives its screen', async () => {
  const { page } = await startFarm(rig, '1');
  await page.evaluate(() => {
    const { geolocation } = navigator;
    const [watch, clear] = [geolocation.watchPosition, geolocation.clearWatch];
    window.watches = new Set();
    geolocation.watchPosition = (...args) => {
      const id = watch.apply(geolocation, args);
      window.watches.add(id);
      return id;
    };
    geolocation.clearWatch = (id) => {
      window.watches.delete(id);
      clear.call(geolocation, id);
    };
  });
  for (const screen of ['Capture point', 'Map boundary']) {
    await press(page, screen);
    await standAt(page, [0, 0]);
    assert.equal(await page.evaluate(() => window.watches.size), 1);
    await press(page, 'Back');
    await button(page, 'Save farm').waitFor();
    assert.equal(await page.evaluate(() => window.watches.size), 0);
  }
});
