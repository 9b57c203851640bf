import { screen } from '@testing-library/react-native';
import { disk } from '../support/native/fs';
import { shareSheet } from '../support/native/share';
import { FIVE_ROWS } from '../support/plotFiles';
import {
  createSite, exportedFiles, importFile, openSite, press, resetPhone, startInSite, type, waitForShare,
} from '../support/renderApp';

const namesIn = ({ text }) => JSON.parse(text).features
  .map(({ properties }) => properties.farmer_name).sort();

beforeEach(async () => {
  resetPhone();
  await startInSite();
  await importFile('five.csv', FIVE_ROWS);
});

test('acceptance 8: a GeoJSON export opens the share sheet with a FeatureCollection of 3', async () => {
  const [file] = await exportedFiles('GeoJSON');
  expect(file.name).toMatch(/^site-north-ridge-\d{8}\.geojson$/i);
  expect(JSON.parse(file.text).type).toBe('FeatureCollection');
  expect(namesIn(file)).toEqual(['Asha Mwangi', 'Kofi Boadu', 'Yaw Oppong']);
});

test('EU files wait for a country, then come one per commodity', async () => {
  await press('Export');
  expect(await screen.findByText('3 farms have no country. The EU file needs one.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
  await press(/^Country of production/);
  await type('Search countries', 'ghana');
  await press('Ghana, GH');
  await press('Share 2 files');
  const files = await waitForShare();
  expect(files.map(({ name }) => name.match(/cocoa|rubber/)[0])).toEqual(['cocoa', 'rubber']);
  expect(JSON.parse(files[1].text).features[0].properties)
    .toMatchObject({ ProducerName: 'Yaw Oppong', ProducerCountry: 'GH', Area: 3.2 });
});

test('only the selected farms are exported, and none says "Nothing to export"', async () => {
  await press('Select');
  await press('Export');
  expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  await press(/^Kofi Boadu,/, 'checkbox');
  expect(namesIn((await exportedFiles('GeoJSON'))[0])).toEqual(['Kofi Boadu']);
});

test('"All sites" takes in the farms of a site that is not open', async () => {
  await press('Back');
  await createSite('Lakeside');
  await openSite('Lakeside');
  await importFile('one.csv', 'farmer_name,commodity,latitude,longitude,size\nEsi Badu,cocoa,6.301234,-2.401234,1\n');
  await press('Export');
  await press('All sites', 'checkbox');
  await press('GeoJSON', 'checkbox');
  await press('Share file');
  expect(namesIn((await waitForShare())[0])).toEqual(['Asha Mwangi', 'Esi Badu', 'Kofi Boadu', 'Yaw Oppong']);
});

test('a cancelled share is no error', async () => {
  shareSheet.cancels = true;
  await exportedFiles('CSV');
  expect(await screen.findByRole('button', { name: 'Share file', busy: false })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed write says why', async () => {
  disk.writeFailure = 'No space left on device';
  await press('Export');
  await press('CSV', 'checkbox');
  await press('Share file');
  expect(await screen.findByText(/No space left on device/)).toBeVisible();
  expect(shareSheet.opened).toEqual([]);
});
