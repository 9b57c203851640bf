import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { gps } from '../support/native/geolocation';
import { mapPage } from '../support/native/webview';
import { press, type } from '../support/renderApp';
import {
  addCorners, openCapture, saveBoundary, saveFarm, shapeOnMap, SQUARE, standAt, startFarm, startOnAndroid,
  storedFarms, tapMap, typePoint,
} from './fieldSteps';
import { at } from './scriptedWalk';

const editFarm = async () => {
  await press(/^Asha Mwangi,/);
  await press('Edit');
};

const saveSquare = async () => {
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  return saveBoundary();
};

const tapSquare = async (sideM) => {
  for (const [x, y] of SQUARE) await tapMap([(x * sideM) / 100, (y * sideM) / 100]);
};

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '');
});

describe('with location denied in an empty site', () => {
  beforeEach(async () => {
    gps.permit('denied');
    await press('Map boundary');
    await screen.findByText('Location is not allowed');
    await press('Tap on map');
  });

  test('Tap on map asks where to start, until it is told', async () => {
    await press('Find it on the map');
    await press('Tap on map');
    await press('Start here');
    expect(screen.getByText(/^There is no point/)).toBeOnTheScreen();
    await type('Latitude', '6.701234, -1.612345');
    await press('Start here');
    expect(mapPage.received('region').at(-1).region).toEqual([...at(0, 0), ...at(0, 0)]);

    await press('Tap on map');
    expect(screen.queryByText('Where is the plot?')).toBeNull();
    await tapSquare(100);
    expect(await saveBoundary()).toMatchObject({ computedAreaHa: expect.closeTo(1, 2) });
  });

  test('over 1,000 ha asks each time, and over 500,000 ha cannot be saved', async () => {
    await press('Find it on the map');
    await tapSquare(80000);
    expect(screen.getByText(/^The plot is over 500,000 ha/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await press('Clear');
    await press('Remove all corners');
    await tapSquare(4000);
    await press('Save');
    await press('Cancel');
    await press('Save');
    expect(screen.getByText(/^Is this plot really 1,(599|600)/)).toBeOnTheScreen();
    await press('Yes, save it');
    await saveFarm();
    expect(await storedFarms()).toMatchObject([{ computedAreaHa: expect.closeTo(1600, 0) }]);
  });
});

test('Discard boundary keeps the saved boundary, also over a point that was captured before', async () => {
  const before = await saveSquare();
  await editFarm();
  await press('Capture point');
  await openCapture('Use a point instead');
  await standAt([50, 50]);
  await press('Save point');
  await screen.findByText('Saving the farm replaces its boundary with this point.');
  await openCapture('Map boundary');
  await tapMap([0, 0], 'corner-0');
  await press('Delete corner');
  await press('Back');
  await press('Discard boundary');
  await screen.findByText('The farm keeps its saved boundary. The unsaved point is discarded too.');
  await fireEventAsync.press(within(screen.getByLabelText('Discard this boundary?')).getByRole('button', { name: 'Discard' }));
  await saveFarm();
  expect(await storedFarms()).toEqual([before]);
});

test('low accuracy goes when the weak corner of a saved boundary is measured again, and only then', async () => {
  await openCapture('Map boundary');
  await standAt(SQUARE[0], 45);
  await press('Add current position');
  await press('Use it anyway');
  await addCorners(SQUARE.slice(1));
  await saveBoundary();
  await press(/^Asha Mwangi,/);

  const measureAgain = async (index) => {
    await press('Edit');
    await openCapture('Map boundary');
    await tapMap(SQUARE[index], `corner-${index}`);
    await standAt(SQUARE[index], 4);
    await press('Move to my position');
    await press('Done');
    return saveBoundary();
  };
  expect(await measureAgain(1)).toMatchObject({ accuracyM: 45, findings: [{ code: 'low-accuracy' }] });
  expect(await measureAgain(0)).toMatchObject({ accuracyM: 5, validation: 'ok' });
});

test('a size that nobody declared follows the boundary', async () => {
  await saveSquare();
  await editFarm();
  expect(await screen.findByLabelText('Declared size')).toHaveDisplayValue('');
  await openCapture('Map boundary');
  await tapMap([100, 100], 'corner-2');
  await tapMap([200, 200]);
  await press('Done');
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', declaredSize: expect.closeTo(2, 2) });
});

test.each([
  ['Undo', ['Edit corners', 'Delete corner', 'Undo']],
  ['closing it again', ['Add more corners', 'Close polygon']],
])('an edit that is taken back by %s leaves nothing unsaved', async (_, buttons) => {
  await saveSquare();
  await editFarm();
  await openCapture('Map boundary');
  for (const button of [...buttons, 'Back']) await press(button);
  await screen.findByRole('button', { name: 'Save farm' });
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await press('Back');
  await press('Back');
  await screen.findByRole('button', { name: 'Add farm' });
  expect(screen.queryByText(/^Unsaved/)).toBeNull();
});

test.each(['Capture point', 'Map boundary'])('%s shows the way to the known place', async (button) => {
  await typePoint('6.701234', '-1.612345');
  await openCapture(button);
  for (const [place, way] of [[[-170, -170], '240 m north-east'], [[1500, 0], '1.5 km west'], [[0, 80], '80 m south'], [[3, 3], 'here']]) {
    await standAt(place);
    expect(screen.getByText(`Plot’s known place: ${way}`)).toBeOnTheScreen();
  }
});

test('the map leaves a wrong known place for where the walk begins', async () => {
  await typePoint('7.701234', '-1.612345');
  await openCapture('Map boundary');
  await addCorners(SQUARE.slice(0, 2));
  expect(mapPage.received('region').at(-1).region).toEqual([...at(0, 0), ...at(0, 0)]);
});

test('markers leave the taps to the map while corners are tapped or moved', async () => {
  const reaches = () => shapeOnMap().markers.map(({ reach = 'fingertip' }) => reach);
  await openCapture('Map boundary');
  await standAt([0, 0]);
  await press('Tap on map');
  await tapSquare(100);
  expect(reaches()).toEqual([10, 0, 0, 0]);
  await tapMap([0, 0], 'corner-0');
  expect(reaches()).toEqual(Array(8).fill('fingertip'));
  await tapMap([100, 0], 'corner-1');
  expect(reaches()).toEqual([10, 0, 10, 10]);
});
