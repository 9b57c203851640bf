import { screen } from '@testing-library/react-native';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import {
  choose, openSite, press, type,
} from '../support/renderApp';
import {
  addCorners, killAndRelaunch, openCapture, openRecords, saveBoundary, saveFarm, shapeOnMap, SQUARE, standAt,
  startFarm, startOnAndroid, storedFarms, tapMap, typePoint,
} from './fieldSteps';
import { at } from './scriptedWalk';

const KOFI = {
  farmerName: 'Kofi Boadu', commodity: 'cocoa', declaredSize: 1, point: at(500, 0), source: 'imported', capturedAt: null,
};
const unread = (text, code, variant) => ({ text, finding: { code, variant, params: { text } } });

const store = async (...plots) => {
  await killAndRelaunch(async () => {
    const records = await openRecords();
    const farms = plots.map((plot) => checkPlot({ ...KOFI, ...plot }, () => true).farm);
    await records.saveFarms(records.summaries()[0].site.id, farms);
  });
  await openSite('North Ridge');
};

const edit = async (plot, ...others) => {
  await store(plot, ...others);
  await press(/^Kofi Boadu,/);
  await press('Edit');
  await screen.findByRole('button', { name: 'Save farm' });
};

const codesOf = ({ findings }) => findings.map(({ code }) => code);
const kofi = async () => (await storedFarms()).find(({ farmerName }) => farmerName === 'Kofi Boadu');

beforeEach(startOnAndroid);

test.each([
  ['no place', { point: null }],
  ['no size', { declaredSize: null }],
  ['an unread size', { declaredSize: null, unreadSize: unread('two', 'size-invalid', 'text') }],
  ['an unread country', { unreadCountry: unread('Gana', 'country-unknown') }],
  ['an unread shape', { point: null, unreadShape: unread('here', 'position-unreadable', 'text') }],
  ['a crossed ring', { polygon: [at(0, 0), at(100, 0), at(0, 100), at(100, 100)] }],
])('a farm with %s takes a new village and keeps its error', async (_, plot) => {
  await edit(plot);
  const before = await kofi();
  await type('Village', 'Kibo');
  await saveFarm();
  expect(await kofi()).toMatchObject({ village: 'Kibo', validation: 'error', findings: before.findings });
});

test('an unread size is shown, is not replaced by other nonsense, and is mended by a number', async () => {
  await edit({ declaredSize: null, unreadSize: unread('two', 'size-invalid', 'text') });
  expect(screen.getByText(/^Size "two"/)).toBeOnTheScreen();
  await type('Declared size', 'three');
  await press('Save farm');
  await screen.findByText('The size must be a number above 0.');
  await type('Declared size', '3');
  await saveFarm();
  expect(await kofi()).toMatchObject({ declaredSize: 3, validation: 'ok' });
});

test('the point of a plot with no place or size is kept, with its size still to be given', async () => {
  await edit({ point: null, declaredSize: null });
  await openCapture('Capture point');
  await standAt([0, 0]);
  await press('Save point');
  await saveFarm();
  expect(await kofi()).toMatchObject({ latitude: 6.701234, findings: [{ code: 'size-missing' }] });
});

test('a crossed ring opens in the editor and is mended there', async () => {
  await edit({ polygon: [at(0, 0), at(100, 0), at(0, 100), at(100, 100)], declaredSize: null });
  await openCapture('Map boundary');
  expect(screen.getByText('Boundary crosses itself')).toBeOnTheScreen();
  const index = shapeOnMap().polygon.findIndex((point) => String(point) === String(at(100, 100)));
  await tapMap([100, 100], `corner-${index}`);
  await press('Delete corner');
  expect(await saveBoundary()).toMatchObject({ validation: 'ok', computedAreaHa: expect.closeTo(0.5, 2) });
});

test('a plot ID that another plot of the site has is refused, whatever its case and spaces', async () => {
  await edit({ plotId: 'NR-1' }, { farmerName: 'Ama Mensah', plotId: 'NR-2', point: at(900, 0) });
  await type('Plot ID', 'nr -2');
  await press('Save farm');
  await screen.findByText(/^A plot of Ama Mensah in this site has this ID/);
  await type('Plot ID', 'nr-1');
  expect(screen.queryByText(/has this ID/)).toBeNull();
  await saveFarm();
  expect(await kofi()).toMatchObject({ plotId: 'nr-1' });
});

test('own columns are changed, emptied, and filled where only other farms have them', async () => {
  const ama = { farmerName: 'Ama Mensah', point: at(900, 0), ownColumns: { Certified: 'yes' } };
  await edit({ ownColumns: { Phone: '024', village: 'old name', Planted: '1999' } }, ama);
  await type('Phone', '055');
  await type('Planted', '');
  await type('Certified', 'no');
  await saveFarm();
  expect(await kofi()).toMatchObject({ village: null, validation: 'ok' });
  expect((await kofi()).ownColumns).toEqual({ Phone: '055', village: 'old name', Certified: 'no' });
});

test('another plot for a farmer starts with the farmer, not with the plot, and is no draft until changed', async () => {
  await startFarm('Asha Mwangi', '2');
  await type('Plot ID', 'NR-1');
  await type('Member ID', '007');
  await typePoint('6.711234', '-1.612345');
  await press('Save, then another plot for this farmer');
  await screen.findByRole('button', { name: 'Type coordinates' });
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  await saveBoundary();

  const farms = await storedFarms();
  const farmer = { farmerName: 'Asha Mwangi', memberId: '007', commodity: 'cocoa' };
  expect(farms.find(({ polygon }) => !polygon)).toMatchObject({ ...farmer, plotId: 'NR-1', declaredSize: 2 });
  expect(farms.find(({ polygon }) => polygon)).toMatchObject({ ...farmer, plotId: null });
  expect(farms.flatMap(codesOf)).toEqual([]);
});

test.each([['Kofi Boadu', 0], ['Asha Mwangi', 1]])('cocoa of %s on Kofi\'s coffee plot gets %d warnings before it is saved', async (name, count) => {
  await store({ commodity: 'coffee', point: null, polygon: SQUARE.map((place) => at(...place)) });
  await startFarm(name, '1');
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  expect(screen.queryAllByText(/Kofi Boadu/)).toHaveLength(count);
  await press('Save');
  await screen.findByText('Computed area');
  expect(screen.queryAllByText(/Kofi Boadu/)).toHaveLength(count);
});

test('with Acres set, the form and the editor show acres only', async () => {
  await press('Back');
  await press('Menu');
  await press('Settings');
  await choose('Default area unit', 'acre');
  await press('Back');
  await openSite('North Ridge');
  await startFarm('Asha Mwangi', '5');
  await openCapture('Map boundary');
  await addCorners(SQUARE);
  expect(screen.getByText(/^2.47 acres? · 4 corners/)).toBeOnTheScreen();
  await press('Save');
  await screen.findByText(/^The boundary measures/);
  expect(screen.queryAllByText(/\d ha\b/)).toEqual([]);
});

test('in French, the size field has a decimal comma, which is read as one', async () => {
  await store({ declaredSize: 1.125 });
  await press('Back');
  await press('Menu');
  await press('Settings');
  await choose('Language', 'fr');
  await press('Retour');
  await press(/^North Ridge,/);
  await press(/^Kofi Boadu,/);
  await press('Modifier');
  expect(await screen.findByLabelText('Superficie déclarée')).toHaveDisplayValue('1,125');
  await type('Superficie déclarée', '2.125');
  await press('2,125 ha');
  expect(screen.getByLabelText('Superficie déclarée')).toHaveDisplayValue('2,1250');
  await press('Enregistrer la parcelle');
  await screen.findByRole('button', { name: 'Modifier' });
  expect(await storedFarms()).toMatchObject([{ declaredSize: 2.125 }]);
});

test('the details start another plot for their farmer, and leaving it untouched leaves no draft', async () => {
  await store({ memberId: '007', plotId: 'NR-1' });
  await press(/^Kofi Boadu,/);
  await press('Another plot for this farmer');
  expect(await screen.findByLabelText('Member ID')).toHaveDisplayValue('007');
  expect(screen.getByLabelText('Plot ID')).toHaveDisplayValue('');
  await press('Back');
  await press('Back');
  await screen.findByRole('button', { name: 'Add farm' });
  expect(screen.queryByText(/^Unsaved/)).toBeNull();
});
