import { act, screen, waitFor } from '@testing-library/react-native';
import { gps } from '../support/native/geolocation';
import { foregroundService } from '../support/native/notifee';
import { mapPage } from '../support/native/webview';
import {
  choose, doubleTap, press, type,
} from '../support/renderApp';
import {
  addCorners, openCapture, saveBoundary, setAppState, shapeOnMap, SQUARE, standAt, startFarm, startOnAndroid,
  tapMap, walk,
} from './fieldSteps';
import { at } from './scriptedWalk';

const saveButton = () => screen.getByRole('button', { name: 'Save' });
const alertsOnMap = () => shapeOnMap().markers.filter(({ kind }) => kind === 'alert');
const placesOf = (places) => places.map((place) => at(...place));

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '1');
  await openCapture('Map boundary');
});

test('acceptance 5: four corners of a 100 m square give 1.00 ha', async () => {
  await addCorners(SQUARE);
  expect(screen.getByText('1 ha · 4 corners')).toBeOnTheScreen();
  const farm = await saveBoundary();
  expect(farm).toMatchObject({ geometryType: 'polygon', source: 'captured', validation: 'ok' });
  expect(farm.computedAreaHa).toBeCloseTo(1, 2);
});

test('acceptance 6: a bow-tie disables Save with "Boundary crosses itself", until it is mended', async () => {
  await addCorners([[0, 0], [100, 0], [0, 100], [100, 100]]);
  expect(screen.getByText(/^Boundary crosses itself/)).toBeOnTheScreen();
  expect(saveButton()).toBeDisabled();
  const [{ point: [lon, lat] }] = alertsOnMap();
  expect([lon, lat]).toEqual(at(50, 50).map((degrees) => expect.closeTo(degrees, 5)));

  await tapMap([100, 100], 'corner-3');
  await act(async () => mapPage.tell({ type: 'move', id: 'corner-3', point: at(-50, 50) }));
  await press('Done');
  expect(screen.queryByText(/^Boundary crosses itself/)).toBeNull();
  expect(alertsOnMap()).toEqual([]);
  expect(saveButton()).toBeEnabled();
});

test('a double tap adds one corner, and does not use a weak fix unread', async () => {
  await standAt(SQUARE[0]);
  await doubleTap('Add current position');
  await standAt(SQUARE[1], 45);
  await doubleTap('Add current position', 'Use it anyway');
  expect(screen.getByText('The GPS signal is weak')).toBeOnTheScreen();
  expect(shapeOnMap().polygon).toEqual(placesOf(SQUARE.slice(0, 1)));
});

test('Undo takes back the last step, whichever corner it touched, and Redo repeats it', async () => {
  await addCorners(SQUARE);
  await tapMap([100, 0], 'corner-1');
  await press('Delete corner');
  await press('Undo');
  expect(shapeOnMap().polygon).toEqual(placesOf(SQUARE));
  await press('Redo');
  expect(shapeOnMap().polygon).toEqual(placesOf([[0, 0], [100, 100], [0, 100]]));
});

test('a thicket is passed by tapping its corner, between two recorded stretches', async () => {
  await press('Record my walk');
  await walk([[0, 0], [100, 0], [100, 60]]);
  await press('Tap on map');
  await walk([[100, 60], [60, 60], [60, 100]]);
  await tapMap([100, 100]);
  await standAt([60, 100]);
  await press('Record my walk');
  await walk([[60, 100], [0, 100], [0, 0]]);

  const farm = await saveBoundary();
  expect(farm.polygon).toContainEqual(at(100, 100));
  expect(farm.computedAreaHa).toBeCloseTo(1, 1);
});

test('recording skips weak readings and says so; a weak corner needs the warning', async () => {
  await press('Record my walk');
  await walk([[0, 0], [50, 0]], 45);
  expect(screen.getByText('Not recording until the GPS is within 30 m.')).toBeOnTheScreen();
  expect(shapeOnMap().polygon).toEqual([]);

  await press('Tap on map');
  await standAt(SQUARE[0], 45);
  await press('Add current position');
  await press('Use it anyway');
  await addCorners(SQUARE.slice(1));
  expect(await saveBoundary()).toMatchObject({ accuracyM: 45, findings: [{ code: 'low-accuracy' }] });
});

test('an overlap with a neighbour is named and marked before saving', async () => {
  await addCorners(SQUARE);
  const neighbour = await saveBoundary();
  await startFarm('Kofi Boadu', '1');
  await openCapture('Map boundary');
  await addCorners(SQUARE.map(([x, y]) => [x + 75, y]));

  expect(screen.getByText(/^Overlaps Asha Mwangi by 25%/)).toBeOnTheScreen();
  expect(shapeOnMap().overlaps).toEqual([neighbour.polygon]);
  expect(mapPage.received('plots').at(-1).plots).toEqual([{ id: neighbour.id, tone: 'neighbour', polygon: neighbour.polygon }]);
});

test.each([['cocoa', 1], ['coffee', 0]])('a cocoa farmer\'s %s plot is judged by that crop, not by one typed earlier', async (commodity, count) => {
  await addCorners(SQUARE);
  await saveBoundary();
  await startFarm('Asha Mwangi', '1');
  await choose('Commodity', 'other');
  await type('Which commodity?', 'Cashew');
  await choose('Commodity', commodity);
  await openCapture('Map boundary');
  await addCorners(SQUARE.map(([x, y]) => [x + 75, y]));
  expect(screen.queryAllByText(/^Overlaps Asha Mwangi/)).toHaveLength(count);
});

test('a walk goes on in the background under "Mapping boundary"; leaving ends watch and notification', async () => {
  await waitFor(() => expect(foregroundService.notification()?.title).toBe('Mapping boundary'));
  await press('Record my walk');
  await setAppState('background');
  await walk([[0, 0], [50, 0]]);
  await setAppState('active');
  expect(shapeOnMap().polygon).toHaveLength(5);

  await press('Back');
  expect(gps.isWatching()).toBe(false);
  await waitFor(() => expect(foregroundService.notification()).toBeNull());
});

test('without permission no service starts, and the boundary can still be tapped', async () => {
  await press('Back');
  gps.permit('denied');
  await press('Map boundary');
  await screen.findByText('Location is not allowed');
  expect(foregroundService.notification()).toBeNull();

  await press('Tap on map');
  await press('Find it on the map');
  for (const place of SQUARE) await tapMap(place);
  expect(await saveBoundary()).toMatchObject({ geometryType: 'polygon', source: 'manual', accuracyM: null });
});

test('when the system ends the map\'s process, a new map shows the same corners', async () => {
  await addCorners(SQUARE);
  await act(async () => mapPage.props().onRenderProcessGone());
  expect(mapPage.received('shape')).toMatchObject([{ polygon: placesOf(SQUARE) }]);
  expect(mapPage.props().onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});
