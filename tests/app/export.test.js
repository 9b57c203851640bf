import { fireEventAsync, screen } from '@testing-library/react-native';
import { textFor } from '../../src/i18n/text';
import { delimiterFor } from '../../src/screens/export/handOver';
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

const WITH_PHONES = `member_id,plot_id,farmer_name,Phone,National ID,country,commodity,latitude,longitude,size
M1,M1-1,Esi Badu,0200000001,GHA-1,GH,cocoa,6.301234,-2.401234,1.5
`;

const toggle = async (name) => fireEventAsync(await screen.findByLabelText(name), 'valueChange', true);

describe('with own columns', () => {
  beforeEach(async () => {
    await press('Back');
    await createSite('Lakeside');
    await openSite('Lakeside');
    await importFile('phones.csv', WITH_PHONES);
  });

  test('only those that are ticked leave, and semicolons bring decimal commas', async () => {
    expect((await exportedFiles('CSV'))[0].text).not.toMatch(/0200000001|GHA-1/);
    await press('Phone', 'checkbox');
    await toggle('Semicolons and decimal commas');
    shareSheet.reset();
    await press('Share file');
    const [{ text }] = await waitForShare();
    expect(text).toMatch(/;1,5;ha;6,301234;.*;0200000001\r\n$/);
    expect(text).not.toContain('GHA-1');
  });

  test('the EU file takes none of them, and can take member IDs for names', async () => {
    await press('Export');
    await press('CSV', 'checkbox');
    await press('Phone', 'checkbox');
    await press('EU GeoJSON', 'checkbox');
    await toggle('Member IDs in place of names');
    await press('Share file');
    expect(JSON.parse((await waitForShare())[0].text).features[0].properties).toEqual({
      ProducerName: 'M1', ProducerCountry: 'GH', ProductionPlace: 'M1-1', Area: 1.5,
    });
  });
});

test.each([['en', ','], ['fr', ';']])('in %s the cells of a CSV are parted by "%s" at first', (language, delimiter) => {
  expect(delimiterFor(textFor(language))).toBe(delimiter);
});
