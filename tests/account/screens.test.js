import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { createClient } from '../../src/api/client';
import { siteWith, storedKeys, truncate } from '../storage/support';
import { buildConfig } from '../support/native/config';
import { network } from '../support/native/netinfo';
import {
  choose, createSite, launchApp, press, resetPhone, startOffline, type,
} from '../support/renderApp';
import { PASSWORD, register, startDevice } from '../sync/support/device';
import { dropRequest, startTestServer } from '../sync/support/server';

const PATIENT = { timeout: 15000 };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  resetPhone();
  server.reset();
  buildConfig.SERVER_URL = server.url;
});

const see = async (text) => expect(await screen.findByText(text, {}, PATIENT)).toBeOnTheScreen();
const openMenu = async (item) => {
  await press('Menu');
  await press(item);
};

const callsTo = (wanted) => server.calls.filter(({ path }) => path === wanted);

const submit = async ({ email }) => {
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await press('Sign in');
};

const signIn = async (account) => {
  launchApp();
  await press('Sign in');
  await submit(account);
  await see('No sites yet');
};

const accountWithBackup = async () => {
  const account = await register(server);
  const oldPhone = await startDevice(account);
  await siteWith(oldPhone.records, 3);
  await oldPhone.backUp();
  return account;
};

test('acceptance 9: edits made offline are backed up on reconnecting', async () => {
  await signIn(await register(server));
  act(() => network.set('none'));
  await createSite('North Ridge');
  await createSite('South Ridge');
  await see('Offline');

  act(() => network.set('wifi'));
  await see('Synced');
  await openMenu('Backup');
  await see('Backup · 2 items');
  await see('Done');
});

test('acceptance 10: a new phone restores all sites and farms', async () => {
  await signIn(await accountWithBackup());
  await openMenu('Restore');
  await see('1 site · 3 farms');
  await press('Merge');
  await press('Merge');
  await see('Restore · 4 items');
  await press('Back');
  expect(await screen.findByRole('button', { name: /^North Ridge,.*3 farms/ })).toBeOnTheScreen();
});

test('Replace says what it will drop, and waits for the typed word', async () => {
  await signIn(await accountWithBackup());
  server.intercept = (pass, { path }) => (path === '/sync/push' ? undefined : pass());
  await createSite('Not backed up');
  await openMenu('Restore');
  await see('1 site · 3 farms');
  await press('Replace');
  await see('1 change that is not backed up will be lost.');
  expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();

  await type('Type REPLACE to confirm', 'REPLACE');
  await press('Replace');
  await see('Restore · 4 items');
  await press('Back');
  await screen.findByRole('button', { name: /^North Ridge,/ });
  expect(screen.queryByText('Not backed up')).toBeNull();
});

test('backup and restore are disabled until sign-in, and need internet', async () => {
  await startOffline();
  await openMenu('Restore');
  await see(/Sign in to back it up/);
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  act(() => network.set('none'));
  await see('Needs internet');
});

test('a build without a server asks for one, refuses plain HTTP, and creates an account', async () => {
  buildConfig.SERVER_URL = '';
  launchApp();
  await press('Sign in');
  await press('New here? Create an account');
  await type('Your name', 'Asha Mwangi');
  await type('E-mail', 'Asha@example.org ');
  await type('Password', PASSWORD);
  await press('Create account');
  await see('Enter the address of your server.');
  await type('Server address', 'http://farms.invalid');
  await see(/must start with https/);

  await type('Server address', server.url);
  await press('Create account');
  await see('No sites yet');
  await openMenu('Settings');
  await see('asha@example.org');
  await see(server.url);
});

test('a wrong password is told, and what was typed stays', async () => {
  const { email } = await register(server);
  launchApp();
  await press('Sign in');
  await type('E-mail', email);
  await type('Password', 'wrong horse');
  await press('Sign in');
  await see('The e-mail or the password is wrong.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('sign-out warns of pending changes, hides them until their owner is back, and revokes the token', async () => {
  const account = await register(server);
  await signIn(account);
  act(() => network.set('none'));
  await createSite('North Ridge');
  await openMenu('Settings');
  await press('Sign out');
  await see(/^1 change is not backed up/);
  await see(/hidden until you sign in again/);
  server.intercept = dropRequest;
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await see(/farms of a signed-out account are hidden/);
  expect(screen.queryByText('North Ridge')).toBeNull();

  await waitFor(() => expect(callsTo('/auth/logout')).toHaveLength(1));
  server.reset();
  act(() => network.set('wifi'));
  await waitFor(() => expect(callsTo('/auth/logout')).toHaveLength(1));
  await press('Sign in');
  await submit(account);
  await see('North Ridge');
});

test('with the server gone, the password brings hidden farms back', async () => {
  const account = await register(server);
  await signIn(account);
  server.intercept = dropRequest;
  await createSite('North Ridge');
  await openMenu('Settings');
  await press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await see(/farms of a signed-out account are hidden/);
  await press('Sign in');
  await submit(account);
  await see(/^The server is out of reach. Your farms are on show/);
  await see('North Ridge');
});

test.each([
  ['Add to my account', 'North Ridge'], ['Keep it apart', 'No sites yet'],
])('work done without an account waits for an answer: %s', async (answer, shown) => {
  const account = await register(server);
  await startOffline();
  await createSite('North Ridge');
  await openMenu('Settings');
  await press('Sign in');
  await submit(account);
  await see('North Ridge · 0 farms');
  await press('Close');
  await press('Sign in');
  await see('North Ridge · 0 farms');
  expect(server.pushes()).toEqual([]);

  await press(answer);
  await see(/^Signed in as/);
  if (shown === 'North Ridge') await press('Back');
  await see(shown);
});

test('Back during a slow sign-in leaves the account as it was', async () => {
  const account = await register(server);
  await startOffline();
  await openMenu('Settings');
  await press('Sign in');
  const replied = new Promise((resolve) => {
    server.onCall('/auth/login', 1, async (pass) => {
      await press('Back');
      return pass().finally(() => setTimeout(resolve, 300));
    });
  });
  await submit(account);
  await replied;
  expect(screen.queryByText(account.email)).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an account that the operator named kofi@coop can sign in', async () => {
  await signIn(await register(server, 'kofi@coop'));
  await openMenu('Settings');
  await see('kofi@coop');
});

test('a lock-out names its minutes, and the message does not follow to the other form', async () => {
  const account = await register(server);
  const guess = () => createClient(account).login({ email: account.email, password: 'a guess' }).catch(() => {});
  await Promise.all(Array.from({ length: 10 }, guess));
  launchApp();
  await press('Sign in');
  await submit(account);
  await see('Too many attempts. Try again in 15 minutes.');
  await press('New here? Create an account');
  expect(screen.queryByText(/Too many attempts/)).toBeNull();
});

test('changing the server address signs out', async () => {
  await signIn(await register(server));
  await openMenu('Settings');
  await press(/^Server address,/);
  fireEvent.changeText(await screen.findByDisplayValue(server.url), 'farms.invalid');
  await press('Save');
  await see('https://farms.invalid');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the language is kept across a restart', async () => {
  const app = await startOffline();
  await openMenu('Settings');
  await choose('Language', 'fr');
  await see('Réglages');
  await act(() => new Promise((resolve) => {
    setTimeout(resolve, 100);
  }));
  app.unmount();
  launchApp();
  await see('Non connecté');
});

test('the user is told of a site that cannot be read', async () => {
  const app = await startOffline();
  await createSite('North Ridge');
  app.unmount();
  truncate(storedKeys(/site-/)[0]);
  launchApp();
  await see(/Some saved data is damaged/);
});
