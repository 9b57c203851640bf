import { at } from '../../tests/field/scriptedWalk.js';
import {
  button, choose, press, see, startInSite, type,
} from './steps.js';

export const SQUARE = [[0, 0], [100, 0], [100, 100], [0, 100]];

export const startFarm = async (rig, hectares, permissions = ['geolocation']) => {
  const device = await rig.openDevice({ permissions });
  const { page } = device;
  await startInSite(page);
  await press(page, 'Add farm');
  await type(page, 'Farmer or farm name', 'Asha Mwangi');
  await choose(page, 'Commodity', 'Cocoa');
  await type(page, 'Declared size', hectares);
  return device;
};

// Each reading has another accuracy than the last, which shows when it has reached the screen.
let readings = 0;
export const standAt = async (page, place, accuracy = 3 + (readings % 3)) => {
  readings += 1;
  const [longitude, latitude] = at(...place);
  await page.context().setGeolocation({ longitude, latitude, accuracy });
  await see(page, `GPS ±${accuracy} m`);
};

export const addCorners = async (page, places) => {
  for (const place of places) {
    await standAt(page, place);
    await press(page, 'Add current position');
  }
};

export const saveFarm = async (page, row) => {
  await press(page, 'Save farm');
  await button(page, row).waitFor();
};

export const mapOf = (page) => page.locator('iframe').last().contentFrame();
