import { screen, waitFor } from '@testing-library/react-native';
import { disk } from '../support/native/asyncStorage';
import { shareSheet } from '../support/native/share';
import { FIVE_ROWS, UNKNOWN_HEADERS } from '../support/plotFiles';
import {
  choose, exportedFiles, importFile, openSite, pickFile, press, resetPhone, startInSite, waitForShare,
} from '../support/renderApp';

const count = (name) => screen.findByRole('checkbox', { name });

beforeEach(async () => {
  resetPhone();
  await startInSite();
});

test('acceptance 7: five rows preview as 3 valid, 1 invalid and 1 duplicate, and add 3 farms', async () => {
  await pickFile('five.csv', FIVE_ROWS);
  expect(await count('Valid: 3')).toBeVisible();
  expect(await count('Invalid: 1')).toBeVisible();
  expect(await count('Duplicates: 1')).toBeVisible();
  expect(screen.getByText(/Latitude 95 is outside/)).toBeVisible();
  await press('Import 3 farms');
  await press('Show farms');
  expect(await screen.findByRole('heading', { name: '3 farms' })).toBeVisible();
  expect(await screen.findByText('Yaw Oppong')).toBeVisible();
});

test.each([
  ['not UTF-8', Buffer.from('farmer_name;latitude;longitude;size\nKouam\xe9;5,1;-6,5;2\n', 'latin1'), /CSV UTF-8/],
  ['cut off', '{"type":"FeatureCollection","features":[{"type"', /JSON/],
  ['too large', 'x'.repeat(10 * 2 ** 20 + 1), /10 MB/],
])('a file that is %s is refused with the cause and changes nothing', async (_, content, cause) => {
  await pickFile('plots.csv', content);
  expect(await screen.findByRole('alert')).toHaveTextContent(cause);
  await press('Back');
  expect(await screen.findByText('No farms in this site')).toBeVisible();
});

test('matched columns are remembered for the next file with the same headers', async () => {
  await pickFile('first.csv', UNKNOWN_HEADERS);
  expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();
  for (const [index, label] of ['Farmer or farm name', 'Latitude', 'Longitude', 'Size'].entries()) {
    await choose(label, String(index));
  }
  expect(screen.getByText('For example: Asha Mwangi | Kofi Boadu')).toBeVisible();
  await press('Preview');
  await choose('Commodity of this file', 'coffee');
  await press('Import 2 farms');
  await press('Show farms');
  expect(await screen.findByText('Coffee · 1.5 ha')).toBeVisible();

  await pickFile('second.csv', `${UNKNOWN_HEADERS}Yaw Oppong,6.211347,-2.476458,3\n`);
  expect(await count('Valid: 1')).toBeVisible();
  expect(await count('Duplicates: 2')).toBeVisible();
});

test('an export corrected in a spreadsheet updates its farm; an unchanged one changes nothing', async () => {
  await importFile('five.csv', FIVE_ROWS);
  const [{ text }] = await exportedFiles('CSV');
  await press('Back');

  await pickFile('same.csv', text);
  expect(await count('Unchanged: 3')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  await press('Back');
  await press('Back');

  await importFile('corrected.csv', text.replace('Kofi Boadu', 'Kofi Boadu Jr'));
  expect(await screen.findByText('Kofi Boadu Jr')).toBeVisible();
  expect(screen.getByRole('heading', { name: '3 farms' })).toBeVisible();
});

test('refused rows are saved with their cells and reason, and the import is listed for the site', async () => {
  await pickFile('five.csv', FIVE_ROWS);
  await press('Import 3 farms');
  await screen.findByText('3 farms saved');
  await press('Save refused rows');
  const [refused] = await waitForShare();
  expect(refused.name).toBe('five-refused.csv');
  expect(refused.text).toMatch(/\n4,Latitude 95 is outside .*,Ama Serwaa,coffee,95,-2\.480013,1\r/);
  expect(shareSheet.opened).toHaveLength(1);

  await press('Show farms');
  await press('Import');
  await press(/^five\.csv,/);
  expect(await screen.findByText('Ama Serwaa')).toBeVisible();
  expect(screen.getByText('Rows: 5 · imported: 3 · refused: 1 · duplicates: 1')).toBeVisible();
  await press('Save refused rows');
  await waitFor(() => expect(shareSheet.opened).toHaveLength(2));
  expect(shareSheet.opened[1][0].text).toBe(refused.text);
});

test('a failed write keeps the preview and leaves the site as it was', async () => {
  await pickFile('five.csv', FIVE_ROWS);
  await count('Valid: 3');
  disk.fail('write');
  await press('Import 3 farms');
  expect(await screen.findByRole('alert')).toHaveTextContent(/saved/);
  disk.mend();
  await press('Back');
  await press('Back');
  expect(await screen.findByText('No farms in this site')).toBeVisible();
});

test('assigned words and unticked columns hold for the site\'s next file', async () => {
  const fileOf = (row) => `plot_id,name,crop,size,lat,lon,National ID\n${row},Kaffee,1,6.204517,-2.487631,GHA-1`;
  await pickFile('first.csv', fileOf('GH-101,Ama'));
  await choose(/Kaffee/, 'coffee');
  await press('National ID', 'checkbox');
  await press('Import 1 farm');
  await press('Show farms');

  await pickFile('second.csv', fileOf('GH-101,Ama'));
  expect(await count('Unchanged: 1')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'National ID' })).not.toBeChecked();
});

test('the preview starts on the default unit, and a known farm keeps its own', async () => {
  await importFile('first.csv', 'plot_id,name,crop,size,unit,lat,lon\nGH-101,Ama,cocoa,1,ha,6.204517,-2.487631');
  for (const name of ['Back', 'Menu', 'Settings']) await press(name);
  await choose(/area unit/i, 'acre');
  await press('Back');
  await openSite('North Ridge');
  await pickFile('second.csv', 'plot_id,name,crop,size,lat,lon\nGH-101,,,2,,\nGH-102,Kofi,cocoa,3,6.214517,-2.487631');
  expect(await screen.findByText('Size: 1 → 2 ha')).toBeVisible();
  expect(screen.getByText('GH-102 · Cocoa · 3 acres')).toBeVisible();
});
