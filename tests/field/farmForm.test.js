import { fireEvent, screen, within } from '@testing-library/react-native';
import { disk } from '../support/native/asyncStorage';
import {
  choose, importFile, press, type,
} from '../support/renderApp';
import {
  addCorners, openCapture, saveFarm, SQUARE, startFarm, startOnAndroid, storedFarms, tapMap,
  typePoint,
} from './fieldSteps';
import { at } from './scriptedWalk';

const IMPORTED = `farmer_name;member_id;latitude;longitude;size;size_unit;commodity;captured_at;polygon
Kofi Boadu;007;;;2.47105381;acre;vanilla;2025-03-04T10:00:00Z;${JSON.stringify(SQUARE.map((place) => at(...place)))}`;

const editImportedFarm = async () => {
  await importFile('farms.csv', IMPORTED);
  const [farm] = await storedFarms();
  await press(/^Kofi Boadu,/);
  await press('Edit');
  return farm;
};

beforeEach(startOnAndroid);

test('acceptance 4: a point for 6 ha is saved with the badge "Polygon required over 4 ha"', async () => {
  await startFarm('Asha Mwangi', '6');
  await typePoint('6.701234', '-1.612345');
  await saveFarm();
  const row = await screen.findByRole('button', { name: /^Asha Mwangi,/ });
  expect(within(row).getByText('Polygon required over 4 ha')).toBeOnTheScreen();
  expect(await storedFarms()).toMatchObject([{ validation: 'error', validationNotes: ['Polygon required over 4 ha'] }]);
});

test('each mistake is told beside its field, and nothing is saved', async () => {
  await startFarm(' ', 'two');
  await press('Save farm');
  await screen.findByText(/^The name is missing/);
  expect(screen.getByText('The size must be a number above 0.')).toBeOnTheScreen();
  expect(screen.getByText(/^Capture a point, map the boundary/)).toBeOnTheScreen();

  await typePoint('95', '120');
  expect(screen.getByText(/^Latitude 95 is outside/)).toBeOnTheScreen();
  expect(await storedFarms()).toEqual([]);
});

test('a decimal comma, a pasted pair, another unit and another commodity are all kept', async () => {
  await startFarm('Asha Mwangi', '4,8');
  await choose('Unit', 'acre');
  await choose('Commodity', 'other');
  await type('Which commodity?', 'Vanilla');
  await press('Type coordinates');
  await type('Latitude', '6.701234, -1.612345');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{
    declaredSize: 4.8, sizeUnit: 'acre', commodityOther: 'Vanilla', latitude: 6.701234, longitude: -1.612345,
  }]);
});

test('a double tap on Save makes one farm', async () => {
  await startFarm('Asha Mwangi', '2');
  await typePoint('6.701234', '-1.612345');
  const save = screen.getByRole('button', { name: 'Save farm' });
  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByRole('button', { name: /^Asha Mwangi,/ });
  expect(await storedFarms()).toHaveLength(1);
});

test('a failed write says so and keeps the form', async () => {
  await startFarm('Asha Mwangi', '2');
  await typePoint('6.701234', '-1.612345');
  disk.fail('write');
  await press('Save farm');
  await screen.findByText('The farm was not saved');
  expect(screen.queryByText('Farm saved')).toBeNull();

  disk.mend();
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ farmerName: 'Asha Mwangi', latitude: 6.701234 }]);
});

test('a computed area over 20% from the declared size warns, and can replace it', async () => {
  await startFarm('Asha Mwangi', '2');
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  await press('Save');
  await screen.findByText(/away from the declared 2 ha/);
  await press('Use the computed size');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ declaredSize: expect.closeTo(1, 2), validation: 'ok' }]);
});

test('editing changes only what was touched', async () => {
  const before = await editImportedFarm();
  await type('Village', 'Kibo');
  await saveFarm();
  const [after] = await storedFarms();
  expect(after).toMatchObject({ ...before, village: 'Kibo', updatedAt: expect.any(String) });
  expect(after.changedAt).toEqual({ rest: before.updatedAt, village: after.updatedAt });
});

test('saving after a change was typed and taken back writes nothing', async () => {
  const before = await editImportedFarm();
  await type('Member ID', '0078');
  await type('Member ID', '007');
  await saveFarm();
  expect(await storedFarms()).toEqual([before]);
});

test('a corner can be inserted into an imported boundary', async () => {
  const before = await editImportedFarm();
  await openCapture('Map boundary');
  await tapMap([50, 0], 'side-0');
  await tapMap([50, -20]);
  await press('Done');
  await press('Save');
  await saveFarm();

  const [after] = await storedFarms();
  expect(after).toMatchObject({ id: before.id, source: 'imported', capturedAt: before.capturedAt });
  expect(after.polygon).toEqual([before.polygon[0], at(50, -20), ...before.polygon.slice(1)]);
});

test('"Polygon required over 4 ha" on the details screen leads straight to the boundary', async () => {
  await startFarm('Asha Mwangi', '6');
  await typePoint('6.701234', '-1.612345');
  await saveFarm();
  await press(/^Asha Mwangi,/);
  await openCapture(/^Map (the )?boundary$/);
  await addCorners(SQUARE.map(([x, y]) => [3 * x, 2 * y]));
  await press('Save');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ geometryType: 'polygon', validation: 'ok' }]);
});
