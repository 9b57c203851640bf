import { screen } from '@testing-library/react-native';
import { received } from '../../src/models/received';
import { createRecordStore } from '../../src/services/storage/recordStore';
import {
  choose, exportedFiles, launchApp, openSite, press, resetPhone,
} from '../support/renderApp';

// The server checks only a record's shape, so another program can send a plot that our checks refuse.
const BOW_TIE = {
  farmerName: 'Bow Tie',
  commodity: 'cocoa',
  latitude: 6.204901,
  longitude: -2.487101,
  polygon: [[-2.487631, 6.204517], [-2.486727, 6.205421], [-2.486727, 6.204517], [-2.487631, 6.205421]],
};

beforeEach(async () => {
  resetPhone();
  const records = createRecordStore();
  await records.open();
  const site = await records.saveSite({ name: 'North Ridge', country: 'GH' });
  await records.saveFarms(site.id, [received('farms', BOW_TIE)]);
  launchApp();
  await press('Continue offline');
  await openSite('North Ridge');
});

test('a restored farm that the checks refuse shows as an error, with the way to mend it', async () => {
  await press(/^Bow Tie,.*, Crosses itself,/);
  expect(await screen.findByText(/^Boundary crosses itself/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Edit boundary' })).toBeEnabled();
});

test('it takes a new commodity, exports as CSV and stays out of the EU file', async () => {
  await press('Select');
  await press('Select all shown');
  await press('Set commodity');
  await choose('Commodity', 'Coffee');
  await press('Save');
  await screen.findByRole('button', { name: /^Bow Tie, Coffee/ });

  expect((await exportedFiles('CSV'))[0].text).toMatch(/Bow Tie/);
  await press('EU GeoJSON', 'checkbox');
  expect(await screen.findByText('Left out: 1 farm')).toBeVisible();
  expect(screen.getByText('Nothing to export')).toBeVisible();
});
