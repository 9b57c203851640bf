import { screen, waitFor } from '@testing-library/react-native';
import { disk } from '../support/native/asyncStorage';
import { FIVE_ROWS } from '../support/plotFiles';
import {
  createSite, importFile, launchApp, openSite, press, resetPhone, startOffline, type,
} from '../support/renderApp';

beforeEach(resetPhone);

test('acceptance 1: a fresh install shows "No sites yet" and Create site', async () => {
  await startOffline();
  expect(screen.getByText('No sites yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create site' })).toBeEnabled();
});

test('acceptance 2: a new site shows with 0 farms and Pending 1', async () => {
  await startOffline();
  await createSite('North Ridge', { Village: 'Kibo' });
  expect(screen.getByRole('button', { name: /^North Ridge, Kibo, 0 farms/ })).toBeVisible();
  expect(await screen.findByText('Pending 1')).toBeVisible();
});

test('a site is there after a restart, with no Welcome screen', async () => {
  const app = await startOffline();
  await createSite('North Ridge');
  app.unmount();
  launchApp();
  expect(await screen.findByText('North Ridge')).toBeVisible();
});

test('a missing name and a bad e-mail are each told beside the field', async () => {
  await startOffline();
  await press('Create site');
  await type('E-mail', 'not an address');
  await press('Save site');
  expect(await screen.findByText('Enter a name for the site.')).toBeVisible();
  expect(screen.getByText(/does not look right/)).toBeVisible();
});

test('a failed write says so and keeps the form', async () => {
  await startOffline();
  await press('Create site');
  await type('Site name', 'North Ridge');
  disk.fail('write');
  await press('Save site');
  expect(await screen.findByText(/could not be saved|not saved/i)).toBeVisible();
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Ridge');

  disk.mend();
  await press('Save site');
  expect(await screen.findByRole('button', { name: /^North Ridge,/ })).toBeVisible();
});

test('Back asks before it drops typed text', async () => {
  await startOffline();
  await press('Create site');
  await type('Site name', 'North Ridge');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('North Ridge');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});

test('search finds a site by its village, whatever the accents', async () => {
  await startOffline();
  await createSite('North Ridge', { Village: 'Béyo' });
  await createSite('Lakeside');
  await type('Search sites', 'beyo');
  await waitFor(() => expect(screen.queryByText('Lakeside')).toBeNull());
  expect(screen.getByText('North Ridge')).toBeVisible();
});

test('deleting a site asks first and names its farms', async () => {
  await startOffline();
  await createSite('North Ridge');
  await openSite('North Ridge');
  await importFile('five.csv', FIVE_ROWS);
  await press('Site menu');
  await press('Edit site');
  await press('Delete');
  expect(screen.getByText(/Its 3 farms are deleted with it/)).toBeVisible();
  await press('Delete site');
  expect(await screen.findByText('No sites yet')).toBeVisible();
});
