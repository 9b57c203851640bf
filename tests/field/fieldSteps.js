import { AppState, Platform } from 'react-native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { gps } from '../support/native/geolocation';
import { foregroundService } from '../support/native/notifee';
import { mapPage } from '../support/native/webview';
import {
  launchApp, press, resetPhone, startInSite, type,
} from '../support/renderApp';
import { at } from './scriptedWalk';

export const SQUARE = [[0, 0], [100, 0], [100, 100], [0, 100]];

const appStateListeners = new Set();

export const setAppState = (state) => act(async () => {
  appStateListeners.forEach((listener) => listener(state));
});

/** A fresh Android phone, open at the farm list of a new site. */
export const startOnAndroid = async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  resetPhone();
  gps.reset();
  foregroundService.reset();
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

/** Picks a value in Android's picker, which is a native spinner rather than the combobox that iOS has. */
export const choose = (label, value) => {
  let [node] = screen.getAllByLabelText(label);
  while (!node.props.items) node = node.parent;
  return fireEventAsync(node, 'valueChange', value);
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

/** The farms on the disk, read as a new launch would. */
export const storedFarms = async () => {
  const records = createRecordStore();
  await records.open();
  return records.loadFarms(records.summaries()[0].site.id);
};
