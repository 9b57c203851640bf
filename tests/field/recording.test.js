import { Vibration } from 'react-native';
import { screen } from '@testing-library/react-native';
import { press } from '../support/renderApp';
import {
  killAndRelaunch, openCapture, saveBoundary, shapeOnMap, standAt, startFarm, startOnAndroid, walk,
} from './fieldSteps';
import { at } from './scriptedWalk';

const BEFORE_GAP = [[0, 0], [100, 0], [100, 21]];
const GAP = [[100, 25], [100, 100], [20, 100]];
const AFTER_GAP = [[20, 100], [0, 100], [0, 0]];
const NOT_WALKED = { validation: 'warning', findings: [{ code: 'side-not-walked' }] };

const gapsOnMap = () => shapeOnMap().markers.filter(({ kind }) => kind === 'gap').map(({ side }) => side);

// Each fix draws the screen, so a walk has one every 10 m unless its test needs more.
const stroll = (corners, accuracyM) => walk(corners, accuracyM, 10);

const walkWithGap = async () => {
  await stroll(BEFORE_GAP);
  await stroll(AFTER_GAP);
};

const reopenStored = async () => {
  await press(/^Asha Mwangi,/);
  await press('Edit');
  await openCapture('Map boundary');
};

beforeEach(async () => {
  jest.spyOn(Vibration, 'vibrate').mockReset();
  await startOnAndroid();
  await startFarm('Asha Mwangi', '');
  await openCapture('Map boundary');
  await press('Record my walk');
});

test('160 m at ±35 m: the phone buzzes once, and the side is marked and saved as a warning', async () => {
  await stroll(BEFORE_GAP);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  await stroll(GAP, 35);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await stroll(AFTER_GAP);

  const side = [at(100, 20), at(20, 100)];
  expect(gapsOnMap()).toEqual([side]);
  expect(screen.getByText('113 m not recorded')).toBeOnTheScreen();
  expect(await saveBoundary()).toMatchObject({ ...NOT_WALKED, unwalkedSides: [side] });
});

test('a stretch with no fixes stays a warning through a kill and a save, until it is confirmed', async () => {
  await walkWithGap();
  await killAndRelaunch();
  await press(/^North Ridge,/);
  await openCapture('Continue');
  expect(await saveBoundary()).toMatchObject(NOT_WALKED);

  await reopenStored();
  await press('Confirm 113 m');
  expect(gapsOnMap()).toEqual([]);
  const farm = await saveBoundary();
  expect(farm).toMatchObject({ validation: 'ok', source: 'captured', accuracyM: 5 });
  expect(farm.unwalkedSides).toBeUndefined();
});

test.each([
  ['its start', [[100, 20], [100, 100], [19, 100]]],
  ['its end', [[20, 100], [100, 100], [100, 19]]],
])('the side of a saved farm is walked again from %s', async (_, path) => {
  await walkWithGap();
  await saveBoundary();
  await reopenStored();
  await press('Walk it again');
  await standAt([100, -30]);
  expect(screen.getByText('Nearest end: 50 m north')).toBeOnTheScreen();
  await stroll(path);
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', computedAreaHa: expect.closeTo(1, 2) });
});

test('a walk that stops short of its start, or goes on after a pause, has not walked those sides', async () => {
  await stroll([[0, 0], [51, 0]]);
  await press('Pause recording');
  await standAt([100, 0]);
  await press('Record my walk');
  await stroll([[100, 0], [100, 100], [-1, 100]]);
  expect(gapsOnMap()).toHaveLength(1);
  expect(await saveBoundary()).toMatchObject({
    ...NOT_WALKED, unwalkedSides: [[at(50, 0), at(100, 0)], [at(0, 100), at(0, 0)]],
  });
});

test('an exact square at ±12 m keeps its corners', async () => {
  await walk([[4, 0], [100, 0], [100, 100], [0, 100], [0, 0], [4, 0]], 12, 4);
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', computedAreaHa: expect.closeTo(1, 2.4) });
});

test('25 × 25 m, passing the start by 7 m, is 0.06 ha', async () => {
  await walk([[0, 0], [25, 0], [25, 25], [0, 25], [0, 0], [8, 0]], 5, 1);
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', computedAreaHa: expect.closeTo(0.0625, 3) });
});

test('adding the first corner again closes the shape and ends the recording', async () => {
  await stroll([[0, 0], [50, 0], [50, 50], [0, 50], [0, 0]]);
  await standAt([3, 0]);
  await press('Add current position');
  const closed = shapeOnMap().polygon;
  await stroll([[0, 0], [-20, -20]]);

  expect(shapeOnMap().polygon).toEqual(closed);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Record my walk' })).toBeDisabled();
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', computedAreaHa: expect.closeTo(0.25, 2) });
});
