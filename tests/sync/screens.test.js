import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { setClock, siteWith } from '../storage/support';
import { buildConfig } from '../support/native/config';
import { network } from '../support/native/netinfo';
import {
  createSite, launchApp, press, resetPhone, startOffline, type,
} from '../support/renderApp';
import { PASSWORD, register, startDevice } from './support/device';
import { dropRequest, serverForFile } from './support/server';

const refuseSession = () => ({ status: 401, text: '{"code":"unauthorized"}' });

const server = serverForFile();
let account;
beforeEach(async () => {
  resetPhone();
  server.reset();
  buildConfig.SERVER_URL = server.url;
  account = await register(server);
});
afterEach(() => jest.useRealTimers());

const see = async (text) => expect(await screen.findByText(text, {}, { timeout: 15000 })).toBeOnTheScreen();

const signIn = async () => {
  launchApp();
  await press('Sign in');
  await type('E-mail', account.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('No sites yet');
};

const deviceWithBackup = async () => {
  const device = await startDevice(account);
  const stored = await siteWith(device.records, 3);
  await device.backUp();
  return { ...device, ...stored };
};

test('the chip claims nothing without an account, and counts what waits while offline', async () => {
  await startOffline();
  await see('Not signed in');
  act(() => network.set('none'));
  await createSite('North Ridge');
  expect(await screen.findByRole('button', { name: 'Offline, Pending 1' })).toBeOnTheScreen();
});

test.each([
  ['stopped', dropRequest, /could not be reached/, 'Backup failed'],
  ['done with the session', refuseSession, /Your session has ended/, 'Not signed in'],
])('Back up now tells when the server is %s, though nothing waits', async (_, fault, message, chip) => {
  await signIn();
  await press('Synced');
  server.intercept = fault;
  await press('Back up now');
  await see(message);
  await see(chip);
  expect(screen.queryByText('Everything is backed up')).toBeNull();
});

test('a new device is offered Restore, and Cancel stops a slow Replace', async () => {
  await deviceWithBackup();
  await signIn();
  await see('Not restored');
  server.intercept = (pass, { path }) => (path === '/sync/push' ? undefined : pass());
  await createSite('Not backed up');
  await press('Restore backup');
  await press('Replace');
  await type('Type REPLACE to confirm', 'REPLACE');

  server.intercept = () => new Promise(() => {});
  fireEvent.press(screen.getByRole('button', { name: 'Replace' }));
  await press('Cancel');
  await see('Interrupted. Nothing was lost.');
  await press('Close');
  await press('Back');
  await see('Not backed up');
});

test('Restore with an ended session leads to sign-in', async () => {
  await deviceWithBackup();
  await signIn();
  await press('Restore backup');
  await press('Merge');
  server.intercept = refuseSession;
  await press('Merge');
  await screen.findAllByText(/Your session has ended/);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  expect(screen.getAllByRole('button', { name: 'Sign in' })).not.toEqual([]);
});

test('farms that were deleted over unseen changes are listed, and can be taken back or let go', async () => {
  const first = await deviceWithBackup();
  const second = await startDevice(account);
  await second.restore();
  for (const farm of first.farms) await first.edit(farm, { village: 'Uru' });
  await first.backUp();
  await second.records.deleteSite(first.site.id);
  await second.backUp();

  await signIn();
  await press('Restore backup');
  await press('Merge');
  await press('Merge');
  await see('Farmer 0');
  fireEvent.press(screen.getAllByRole('button', { name: 'Leave it deleted' })[0]);
  await press('Confirm');
  await waitFor(() => expect(screen.queryByText('Farmer 0')).toBeNull());
  await press('Take all back');
  await press('Confirm');
  await press('Back');
  expect(await screen.findByRole('button', { name: /^North Ridge,.*2 farms/ })).toBeOnTheScreen();
});

test('a wrong clock is reported', async () => {
  setClock(Date.now() + 2 * 3600000);
  await signIn();
  await see('This device’s clock is ahead by 2 hours. Set the right date and time.');
});
