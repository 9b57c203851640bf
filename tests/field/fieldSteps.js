import { act, screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { gps } from '../support/native/geolocation';
import { appState } from '../support/native/system';
import { mapPage } from '../support/native/webview';
import {
  choose, launchApp, press, resetPhone, startInSite, type,
} from '../support/renderApp';
import { at, walkThrough } from './scriptedWalk';

export const SQUARE = [[0, 0], [100, 0], [100, 100], [0, 100]];

export const setAppState = (state) => act(async () => appState.set(state));

/** A fresh Android phone, open at the farm list of a new site. */
export const startOnAndroid = async () => {
  resetPhone();
  await startInSite();
};

export const killAndRelaunch = async (meanwhile) => {
  // Lets the writes already asked for reach the disk, as they do within milliseconds on a phone.
  await act(() => new Promise((resolve) => {
    setTimeout(resolve, 20);
  }));
  screen.unmount();
  await meanwhile?.();
  launchApp();
};

export const startFarm = async (name, hectares) => {
  await press('Add farm');
  await type('Farmer or farm name', name);
  await choose('Commodity', 'cocoa');
  await type('Declared size', hectares);
};

export const typePoint = async (latitude, longitude) => {
  await press('Type coordinates');
  await type('Latitude', latitude);
  await type('Longitude', longitude);
};

export const saveFarm = async () => {
  await press('Save farm');
  await screen.findByRole('button', { name: /^(Add farm|Edit)$/ });
};

export const openCapture = async (button) => {
  await press(button);
  await screen.findByText('Finding GPS…');
  await act(async () => {});
};

export const standAt = (place, accuracyM = 5) => act(async () => gps.fix(at(...place), accuracyM));

export const addCorners = async (places) => {
  for (const place of places) {
    await standAt(place);
    await press('Add current position');
  }
};

export const tapMap = (place, markerId = null) => act(async () => mapPage.tell({ type: 'press', point: at(...place), markerId }));

export const shapeOnMap = () => mapPage.received('shape').at(-1);

/** Walks through corners given in metres, with a fix every `stepM`. */
export const walk = async (corners, accuracyM, stepM = 5) => {
  const places = walkThrough(corners).filter((_, second) => second % stepM === 0);
  for (const place of places) await standAt(place, accuracyM);
};

/** The disk, opened as a new launch or another tab would. */
export const openRecords = async () => {
  const records = createRecordStore();
  await records.open();
  return records;
};

export const storedFarms = async (siteName) => {
  const records = await openRecords();
  const { site } = records.summaries().find((summary) => !siteName || summary.site.name === siteName);
  return records.loadFarms(site.id);
};

/** From the boundary editor to the stored farm. */
export const saveBoundary = async () => {
  await press('Save');
  await saveFarm();
  return (await storedFarms()).at(-1);
};
