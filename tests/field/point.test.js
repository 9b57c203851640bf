import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';
import { gps } from '../support/native/geolocation';
import { press, type } from '../support/renderApp';
import {
  openCapture, saveFarm, setAppState, standAt, startFarm, startOnAndroid, storedFarms,
} from './fieldSteps';

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '2');
});

test('acceptance 3: a point captured at 12 m accuracy gives a valid point farm', async () => {
  await openCapture('Capture point');
  expect(screen.getByRole('button', { name: 'Save point' })).toBeDisabled();
  await standAt([0, 0], 12);
  expect(screen.getByText('GPS ±12 m')).toBeOnTheScreen();
  await press('Save point');
  await saveFarm();

  expect(await storedFarms()).toMatchObject([{
    farmerName: 'Asha Mwangi',
    commodity: 'cocoa',
    declaredSize: 2,
    geometryType: 'point',
    latitude: 6.701234,
    longitude: -1.612345,
    accuracyM: 12,
    source: 'captured',
    validation: 'ok',
  }]);
});

test('acceptance 11: with location denied, Capture point offers typed entry and the settings', async () => {
  gps.permit('denied');
  await press('Capture point');
  await screen.findByText('Location is not allowed');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await type('Latitude', '6,701234');
  await type('Longitude', '-1,612345');
  await press('Save point');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ latitude: 6.701234, longitude: -1.612345, source: 'manual' }]);
});

test('the gate lets 30 m through, and worse only after a warning, marked as low accuracy', async () => {
  await openCapture('Capture point');
  await standAt([0, 0], 30);
  expect(screen.getByRole('button', { name: 'Save point' })).toBeEnabled();
  await standAt([0, 0], 30.2);
  expect(screen.getByRole('button', { name: 'Save point' })).toBeDisabled();

  await press('Save with low accuracy');
  await press('Use it anyway');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ accuracyM: 31, findings: [{ code: 'low-accuracy' }] }]);
});

test('approximate permission has its own message, and coming back from the settings mends it', async () => {
  gps.permit('approximate');
  await press('Capture point');
  await screen.findByText('Location is only approximate');

  await setAppState('background');
  gps.permit('granted');
  await setAppState('active');
  await standAt([0, 0]);
  expect(screen.getByText('GPS ±5 m')).toBeOnTheScreen();
});

test('location switched off has its own message, and leads to the location settings', async () => {
  gps.switchOff();
  await press('Capture point');
  await screen.findByText('Location is switched off');
  await press('Open settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('location runs only while the screen is in front, and its last fix does not outlive it', async () => {
  expect(gps.isWatching()).toBe(false);
  await openCapture('Capture point');
  await standAt([0, 0]);
  expect(gps.isWatching()).toBe(true);

  await setAppState('background');
  expect(gps.isWatching()).toBe(false);
  await setAppState('active');
  expect(gps.isWatching()).toBe(true);
  expect(screen.getByRole('button', { name: 'Save point' })).toBeDisabled();

  await press('Back');
  expect(gps.isWatching()).toBe(false);
});
