import { fireEventAsync, screen } from '@testing-library/react-native';
import { gps } from '../support/native/geolocation';
import { choose, press, type } from '../support/renderApp';
import {
  openCapture, saveFarm, standAt, startFarm, startOnAndroid, storedFarms, typePoint,
} from './fieldSteps';

const field = (label) => screen.getByLabelText(label);

const keyIn = async (label, text) => {
  for (const key of text) await type(label, field(label).props.value + key);
  await fireEventAsync(field(label), 'blur');
};

const isInvalid = (label) => field(label).props['aria-invalid'];

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '2');
});

test.each([
  ['6 42 04.4 N', '1 36 44.5 W', 6.701222, -1.612361],
  ['N06 42.074', 'W001 36.741', 6.701233, -1.61235],
  ['6,701234 N', '1,622345 W', 6.701234, -1.622345],
  ['6.701234, -1.612345', '', 6.701234, -1.612345],
])('%s and %s, typed key by key, are the right place', async (latText, lonText, latitude, longitude) => {
  await press('Type coordinates');
  await keyIn('Latitude', latText);
  await keyIn('Longitude', lonText);
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ latitude, longitude }]);
});

test('a pair is not split by a key in mid-text, nor is one mistyped angle taken for a pair', async () => {
  await typePoint('6.701234', '1.536.741');
  await type('Longitude', '1.5 36.741');
  expect(field('Latitude')).toHaveDisplayValue('6.701234');

  await type('Longitude', '');
  await keyIn('Longitude', '-1 36.741');
  await press('Save farm');
  expect(field('Latitude')).toHaveDisplayValue('6.701234');
  expect(screen.getByText(/^Longitude "-1 36.741" cannot be read/)).toBeOnTheScreen();
});

test('a pair that is typed into one field is saved without leaving it', async () => {
  await typePoint('6.70', '');
  for (const key of '1234, -1.612345') await type('Latitude', field('Latitude').props.value + key);
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ latitude: 6.701234, longitude: -1.612345 }]);
});

test('each error is under its own coordinate', async () => {
  await typePoint('95', '120');
  await press('Save farm');
  expect([isInvalid('Latitude'), isInvalid('Longitude')]).toEqual([true, false]);
  await type('Latitude', '6.7');
  await type('Longitude', '650123');
  expect([isInvalid('Latitude'), isInvalid('Longitude')]).toEqual([false, true]);
});

test('Capture point and the form show the same coordinates, in both directions', async () => {
  await openCapture('Capture point');
  await standAt([0, 0]);
  await press('Save point');
  gps.permit('denied');
  await press('Capture point');
  await screen.findByText('Location is not allowed');
  expect(field('Latitude')).toHaveDisplayValue('6.701234');

  await type('Latitude', '6.702222');
  await press('Back');
  expect(await screen.findByText('6.702222, -1.612345')).toBeOnTheScreen();
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ latitude: 6.702222, source: 'manual', accuracyM: null }]);
});

test.each([
  ['50,000', 'm2', '50000 m²', 50000, 'Read as 50000 m² (5 ha)'],
  ['50.000', 'm2', '50 m²', 50, 'Read as 50 m² (0.005 ha)'],
  ['1,234', 'ha', '1.234 ha', 1.234, 'Read as 1.234 ha'],
])('size %s %s is not saved until the question is answered', async (text, unit, answer, declaredSize, reading) => {
  await typePoint('6.701234', '-1.612345');
  await choose('Unit', unit);
  await type('Declared size', text);
  await press('Save farm');
  expect(screen.getByText(/can be read in two ways/)).toBeOnTheScreen();
  expect(await storedFarms()).toEqual([]);

  await press(answer);
  expect(screen.getByText(reading)).toBeOnTheScreen();
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ declaredSize, sizeUnit: unit }]);
});
