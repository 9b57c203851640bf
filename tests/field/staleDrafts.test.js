import { screen, waitFor } from '@testing-library/react-native';
import { reviseFarm } from '../../src/plots/checks/revise';
import { disk } from '../support/native/asyncStorage';
import { openSite, press, type } from '../support/renderApp';
import {
  addCorners, killAndRelaunch, openCapture, openRecords, saveFarm, SQUARE, startFarm, startOnAndroid,
  storedFarms, typePoint,
} from './fieldSteps';
import { at } from './scriptedWalk';

/** Changes the stored farm while the app is closed, as a backup or an import might, then opens a site. */
const meanwhile = async (change, siteName = 'North Ridge') => {
  const [farm] = await storedFarms();
  await killAndRelaunch(async () => change(await openRecords(), farm));
  await openSite(siteName);
};

const revising = (changes) => (records, farm) => (
  records.editFarms(farm.siteId, [{ before: farm, after: reviseFarm(farm, changes).farm }])
);

const moving = (deletesSite) => async (records, farm) => {
  const south = await records.saveSite({ name: 'South Ridge' });
  await records.moveFarms(farm.siteId, [farm.id], south.id);
  if (deletesSite) await records.deleteSite(farm.siteId);
};

const deleting = (records, farm) => records.deleteFarms(farm.siteId, [farm.id]);

const mapSquare = async () => {
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  await press('Save');
};

beforeEach(async () => {
  await startOnAndroid();
  await startFarm('Asha Mwangi', '1');
  await typePoint('6.701234', '-1.612345');
  await saveFarm();
  await press(/^Asha Mwangi,/);
  await press('Edit');
  await type('Village', 'Kibo');
});

test.each([
  ['Continue', false, ['Continue']],
  ['Edit', false, [/^Asha Mwangi,/, 'Edit']],
  ['Edit, with the old site deleted', true, [/^Asha Mwangi,/, 'Edit']],
])('a draft follows its farm to another site, and is saved there by %s', async (_, deletesSite, buttons) => {
  await meanwhile(moving(deletesSite), 'South Ridge');
  for (const button of buttons) await press(button);
  await type('District', 'Hai');
  await saveFarm();

  expect(await storedFarms('South Ridge')).toMatchObject([{ village: 'Kibo', district: 'Hai' }]);
  const counts = (await openRecords()).summaries().map(({ site, farmCount }) => `${site.name} ${farmCount}`);
  expect(counts.sort()).toEqual([...deletesSite ? [] : ['North Ridge 0'], 'South Ridge 1']);
});

test('newer fields stay, and the draft writes only its other changes', async () => {
  await type('District', 'Hai');
  await meanwhile(revising({ village: 'Marangu', memberId: '007' }));
  await press('Continue');
  await screen.findByText('Changed since this draft: Village');
  expect(screen.getByLabelText('Village')).toHaveDisplayValue('Marangu');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ village: 'Marangu', memberId: '007', district: 'Hai' }]);
});

test.each([
  ['asking for it', () => press('Use the draft’s values')],
  ['typing it again', () => type('Village', 'Kibo')],
])('the draft\'s value replaces a newer one by %s', async (_, choose) => {
  await meanwhile(revising({ village: 'Marangu' }));
  await press('Continue');
  await choose();
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ village: 'Kibo' }]);
});

test.each([
  [['Use the draft’s location'], 1],
  [['Keep the newer location', 'Keep it', 'Keep the newer location', 'Discard boundary'], 1.1],
])('of a walk and a newer boundary, neither is lost unasked: %j', async (buttons, hectares) => {
  await mapSquare();
  await meanwhile(revising({ polygon: SQUARE.map(([x, y]) => at(1.1 * x, y)) }));
  await press('Continue');
  await press('Save farm');
  await screen.findByText('The location changed since this draft');
  expect(await storedFarms()).toMatchObject([{ village: null }]);

  for (const button of buttons) await press(button);
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ village: 'Kibo', computedAreaHa: expect.closeTo(hectares, 2) }]);
});

test('a walk that was undone does not bring back the shape from before a newer boundary', async () => {
  await openCapture('Map boundary');
  await addCorners([[0, 0]]);
  await press('Undo');
  await meanwhile(revising({ polygon: SQUARE.map((place) => at(...place)) }));
  await press('Continue');
  await openCapture('Map boundary');
  expect(screen.getByText('1 ha · 4 corners')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

test('typed changes go with their deleted farm', async () => {
  await meanwhile(deleting);
  await waitFor(() => expect([...disk.database().values()].join()).not.toContain('Kibo'));
  expect(screen.queryByText(/Asha/)).toBeNull();
});

test('a deleted farm\'s walk is offered as such, and can become a new farm', async () => {
  await mapSquare();
  const [{ id }] = await storedFarms();
  await meanwhile(deleting);
  await screen.findByText('Asha Mwangi was deleted with unsaved mapping');
  await press('Keep as a new farm');
  await saveFarm();
  const [farm] = await storedFarms();
  expect(farm).toMatchObject({ farmerName: 'Asha Mwangi', computedAreaHa: expect.closeTo(1, 2) });
  expect(farm.id).not.toBe(id);
});

test('a walk belongs to its farm again once the deletion is undone', async () => {
  await mapSquare();
  const [farm] = await storedFarms();
  let steps;
  await meanwhile(async (records) => {
    steps = await records.editFarms(farm.siteId, [{ before: farm, after: null }]);
  });
  await screen.findByText('Asha Mwangi was deleted with unsaved mapping');
  await meanwhile((records) => records.undoEdits(farm.siteId, steps));
  await press('Continue');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ id: farm.id, geometryType: 'polygon' }]);
});

test('the details say that a mapped boundary waits, and lead to it', async () => {
  await mapSquare();
  await screen.findByText('Computed area');
  await press('Back');
  await screen.findByText('A mapped boundary is not saved yet');
  await press('Continue');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{ geometryType: 'polygon' }]);
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a walk that release 0.1.0 stored opens whole, with the stretch that it missed marked', async () => {
  const places = [[0, 0], [20, 0], [40, 0], [40, 20], [40, 40], [0, 40], [0, 20]];
  await meanwhile((records, farm) => records.writeNote(`draft-${farm.id}`, {
    id: farm.id,
    siteId: farm.siteId,
    storedName: 'Asha Mwangi',
    fields: { village: 'Moshi', declaredSize: '0,16' },
    fix: null,
    typed: null,
    using: null,
    sketch: {
      corners: places.map((place) => ({ point: at(...place), accuracyM: 5, walked: true })),
      closed: false,
      acceptedAt: null,
      past: places.map((_, index) => ({
        at: index, remove: 1, insert: [], closed: false,
      })),
      future: [],
    },
  }));
  await openCapture('Continue');
  await press('Save');
  await saveFarm();
  expect(await storedFarms()).toMatchObject([{
    village: 'Moshi', declaredSize: 0.16, unwalkedSides: [[at(40, 40), at(0, 40)]],
  }]);
});
