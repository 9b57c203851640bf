import { screen } from '@testing-library/react-native';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { disk } from '../support/native/asyncStorage';
import { createSite, openSite, press } from '../support/renderApp';
import {
  addCorners, killAndRelaunch, openCapture, saveFarm, shapeOnMap, SQUARE, startFarm, startOnAndroid,
  storedFarms,
} from './fieldSteps';

const everythingStored = () => [...disk.database().values()].join();

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '1');
  await openCapture('Map boundary');
  await addCorners(SQUARE.slice(0, 3));
});

const finishAndCheck = async () => {
  await screen.findByText('0.5 ha · 3 corners');
  await addCorners(SQUARE.slice(3));
  await press('Save');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ farmerName: 'Asha Mwangi', computedAreaHa: expect.closeTo(1, 2) }]);
  expect(screen.queryByText(/^Unsaved/)).toBeNull();
};

test('Back, twice, keeps the form and the walk', async () => {
  await press('Back');
  await screen.findByText('Boundary not finished · 3 corners');
  await press('Back');
  await screen.findByText('Unsaved: Asha Mwangi');
  await press('Continue');
  await finishAndCheck();
});

test('a kill keeps the form, the walk and its Undo', async () => {
  await killAndRelaunch();
  await press('Continue');
  await press('Undo');
  await press('Redo');
  await screen.findByText('0.5 ha · 3 corners');
  await addCorners(SQUARE.slice(3));
  await press('Save');
  await press('Save farm');
  await screen.findByText('Farm saved');
  expect(await storedFarms()).toMatchObject([{ farmerName: 'Asha Mwangi', computedAreaHa: expect.closeTo(1, 2) }]);
});

test('half a walk is not saved as the boundary', async () => {
  await press('Back');
  await press('Save farm');
  expect(await screen.findByText('Boundary not finished · 3 corners')).toBeOnTheScreen();
  expect(await storedFarms()).toEqual([]);
});

test('a shape left behind does not turn up in the next farm, and still waits for its own', async () => {
  await press('Back');
  await press('Back');
  await press('Add farm');
  expect(await screen.findByLabelText('Farmer or farm name')).toHaveDisplayValue('');
  await openCapture('Map boundary');
  expect(shapeOnMap().polygon).toEqual([]);

  await press('Back');
  await press('Back');
  await press('Continue');
  await finishAndCheck();
});

test('discarding asks first and leaves nothing behind', async () => {
  await press('Back');
  await press('Discard');
  await press('Keep it');
  expect(everythingStored()).toContain('Asha');

  await press('Discard');
  await screen.findByText(/3 corners will be lost/);
  await press('Discard draft');
  await screen.findByRole('button', { name: 'Add farm' });
  expect(everythingStored()).not.toMatch(/Asha|6\.701/);
  expect(screen.queryByText(/^Unsaved/)).toBeNull();
});

test('a draft that cannot be stored says so, and is stored whole with the next corner', async () => {
  disk.fail('write');
  await addCorners([[50, 120]]);
  await screen.findByText(/^The draft could not be stored/);
  disk.mend();
  await addCorners(SQUARE.slice(3));

  await killAndRelaunch();
  expect(await screen.findByText('North Ridge · 5 corners')).toBeOnTheScreen();
});

test('a walk whose site was deleted goes on in another site', async () => {
  await killAndRelaunch(async () => {
    const records = createRecordStore();
    await records.open();
    await records.deleteSite(records.summaries()[0].site.id);
  });
  await screen.findByText(/^Its site was deleted/);
  await createSite('South Ridge');
  await openSite('South Ridge');
  await press('Continue');
  await finishAndCheck();
});

test('a draft that cannot be read is not overwritten, and opens on a second try', async () => {
  await killAndRelaunch();
  await screen.findByText('Unsaved: Asha Mwangi');
  disk.fail('read', /draft-/);
  await press('Continue');
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByLabelText('Farmer or farm name')).toBeNull();

  disk.mend();
  await press('Try again');
  expect(await screen.findByText('0.5 ha · 3 corners')).toBeOnTheScreen();
});
