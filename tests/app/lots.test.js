import { fireEventAsync, screen } from '@testing-library/react-native';
import { disk as storage } from '../support/native/asyncStorage';
import { picker } from '../support/native/picker';
import { shareSheet } from '../support/native/share';
import {
  figure, importFile, press, resetPhone, startInSite, type, waitForShare,
} from '../support/renderApp';

const REGISTER = `member_id,plot_id,farmer_name,country,commodity,size,latitude,longitude
007,NR-101,Asha Mwangi,GH,cocoa,1,6.201234,-2.481234
012,NR-102,Kofi Boadu,GH,cocoa,2,6.203234,-2.481234
150,NR-103,Yaw Oppong,GH,cocoa,3,6.205234,-2.481234`;

const sentPlaces = async () => JSON.parse((await waitForShare())[0].text).features
  .map(({ properties }) => properties.ProductionPlace);

const startLot = async () => {
  for (const name of ['Back', 'Lots', 'New lot']) await press(name);
  await type('Lot name', 'Lot 1');
  await press('Cocoa', 'checkbox');
};

const saveLotOf = async (list) => {
  await startLot();
  await type('Member IDs or plot IDs', list);
  await press('Save lot');
};

beforeEach(async () => {
  resetPhone();
  await startInSite();
  await importFile('register.csv', REGISTER);
});

test('a covered lot goes to the share sheet with its summary, and without a question', async () => {
  await saveLotOf('7\n12\n7');
  await figure('Covered: 2');
  await press('Send lot');
  expect(await sentPlaces()).toEqual(['NR-101', 'NR-102']);
  expect((await waitForShare())[1].name).toMatch(/^lot-lot-1-summary-\d{8}\.csv$/);
  expect(await screen.findByText('Revision 1')).toBeOnTheScreen();
});

test('cancelling the confirmation sends and keeps nothing', async () => {
  await saveLotOf('7\n99');
  await press('Send lot');
  expect(await screen.findByText('1 on the list is not covered')).toBeOnTheScreen();
  await press('Cancel');
  expect(shareSheet.opened).toEqual([]);
  expect(screen.queryByText('Revision 1')).toBeNull();
});

test('files that could not be kept are not handed over', async () => {
  await saveLotOf('7');
  await figure('Covered: 1');
  storage.fail('write');
  await press('Send lot');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(shareSheet.opened).toEqual([]);
});

test('a lot starts from selected farms, with their commodity', async () => {
  await press('Select');
  await press(/^Kofi Boadu,/, 'checkbox');
  await press('More');
  await press('Start a lot');
  await type('Lot name', 'Selected');
  await press('Save lot');
  await press('Send lot');
  expect(await sentPlaces()).toEqual(['NR-102']);
});

test('weights that could be members are asked about, and an empty file is refused', async () => {
  await startLot();
  picker.offer('empty.csv', 'Member ID,kg\n');
  await press('Choose file');
  expect(await screen.findByText('The list holds no member ID or plot ID.')).toBeOnTheScreen();
  await press('Remove file');
  await type('Member IDs or plot IDs', '7,150\n12,150');
  await press('Save lot');
  expect(screen.getByText(/which column holds the IDs/)).toBeOnTheScreen();
  await press('1: 7…', 'checkbox');
  await press('Save lot');
  expect(await figure('Covered: 2')).toBeOnTheScreen();
});

test('a later list adds to the lot or replaces it, and the lot can be deleted', async () => {
  await saveLotOf('7');
  await press('Edit');
  await type('More member IDs or plot IDs', 'nr-102');
  await press('Save lot');
  await figure('Covered: 2');
  await press('Edit');
  await type('More member IDs or plot IDs', '150');
  await fireEventAsync(screen.getByLabelText('Replace the list'), 'valueChange', true);
  await press('Save lot');
  await figure('Covered: 1');
  for (const name of ['Edit', 'Delete', 'Delete lot']) await press(name);
  expect(await screen.findByText('No lots yet')).toBeOnTheScreen();
});

test('typed text is not left without a question', async () => {
  await startLot();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Lot name')).toHaveDisplayValue('Lot 1');
});

test('a farm on the list of a lot that is not sent says so', async () => {
  await saveLotOf('7');
  await press(/^007 · Asha Mwangi/);
  await press(/^NR-101,/);
  expect(await screen.findByRole('button', { name: 'Lot 1, On its list; not sent' })).toBeOnTheScreen();
});
