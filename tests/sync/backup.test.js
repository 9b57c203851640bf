import { Platform } from 'react-native';
import {
  setClock, siteWith, sortedById, storedKeys, truncate,
} from '../storage/support';
import { foregroundService } from '../support/native/notifee';
import {
  onServer, register, startDevice, synced,
} from './support/device';
import { dropReply, startTestServer } from './support/server';

let server;
let account;
let phone;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.reset();
  account = await register(server);
  phone = await startDevice(account);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const statesOf = async () => (await phone.contents()).farms.map(({ syncState }) => syncState);

test('an edit made while its push is in flight stays pending, and goes with the next', async () => {
  const { farms: [farm] } = await siteWith(phone.records, 1);
  let edit;
  server.onCall('/sync/push', 1, async (pass) => {
    edit = await phone.edit(farm, { village: 'Uru' });
    return pass();
  });
  await phone.backUp();
  expect((await phone.contents()).farms).toEqual([edit]);
  expect(phone.records.pendingCount()).toBe(1);

  await phone.backUp();
  expect((await onServer(account)).farms).toEqual([synced(edit)]);
});

test('an edit made after the clock went back still wins on the server', async () => {
  const { farms: [farm] } = await siteWith(phone.records, 1);
  await phone.backUp();
  setClock('2001-01-01');
  await phone.edit(farm, { village: 'Uru' });
  await phone.backUp();
  expect((await onServer(account)).farms).toMatchObject([{ village: 'Uru' }]);
});

test('a push that loses to a newer version ends with the phone holding the newer one', async () => {
  const { site, farms: [farm] } = await siteWith(phone.records, 1);
  await phone.backUp();
  const other = await startDevice(account);
  await other.restore();
  await phone.edit(farm, { village: 'Older' });
  setClock(Date.now() + 1000);
  const newer = synced(await other.edit(farm, { village: 'Newer' }));
  await other.backUp();
  await phone.backUp();

  expect((await phone.contents()).farms).toEqual([newer]);
  expect(phone.records.events).toContainEqual({
    type: 'farms', siteId: site.id, put: [newer], removed: [],
  });
});

test('a backup goes in batches, and resumes after the last one that was answered', async () => {
  const { farms } = await siteWith(phone.records, 1500);
  server.onCall('/sync/push', 2, dropReply);
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'unreachable' });
  const [first, second] = server.pushes().map((push) => push.farms.length);
  const count = async (state) => (await statesOf()).filter((each) => each === state).length;
  expect([await count('synced'), await count('error')]).toEqual([first, second]);
  expect(phone.state.log).toMatchObject([{ status: 'failed', itemCount: first + 1, message: 'sync.failures.unreachable' }]);

  server.reset();
  phone = await startDevice(null, phone.name);
  await phone.backUp();
  expect(server.pushes().flatMap((push) => push.farms)).toHaveLength(1500 - first);
  expect((await onServer(account)).farms).toEqual(sortedById(farms.map(synced)));
  expect(phone.records.events.filter(({ type }) => type === 'farms')).toEqual([]);
});

test('deletions are purged once the server has them', async () => {
  const { site } = await siteWith(phone.records, 300);
  await phone.backUp();
  await phone.records.deleteSite(site.id);
  await phone.backUp();

  expect(storedKeys(/^records/, phone.name)).toEqual([]);
  expect(await onServer(account)).toEqual({ sites: [], farms: [] });
});

test('a refused record is marked as an error, and the rest go in', async () => {
  const { farms } = await siteWith(phone.records, 3);
  await phone.edit(farms[0], { latitude: 'north' });
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'bad-record' });
  expect((await statesOf()).sort()).toEqual(['error', 'synced', 'synced']);
});

test('a damaged bucket is told of, and holds nothing else back', async () => {
  await siteWith(phone.records, 300);
  const key = storedKeys(/farms-/, phone.name)[0];
  truncate(key, phone.name);
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'partly-unreadable' });
  expect((await onServer(account)).farms).toEqual((await phone.contents()).farms);
  expect(phone.records.pendingCount()).toBeGreaterThan(0);
});

test('work dated by a clock that was ahead goes in once the clock is right', async () => {
  setClock('2099-01-01');
  await siteWith(phone.records, 1);
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'clock-ahead' });

  jest.useRealTimers();
  await phone.backUp();
  await phone.backUp();
  expect((await onServer(account)).farms).toMatchObject([{ farmerName: 'Farmer 0' }]);
  expect(phone.records.pendingCount()).toBe(0);
});

test.each([
  [{ status: 200, text: '<html>Hotel Wi-Fi</html>' }, 'bad-reply'],
  [{ status: 503, text: '' }, 'server-failed'],
])('nothing counts as backed up after the reply %j', async (reply, code) => {
  await siteWith(phone.records, 1);
  server.intercept = () => reply;
  await expect(phone.backUp()).rejects.toMatchObject({ code });
  expect(await statesOf()).toEqual(['error']);
});

test('on Android a backup runs as a foreground service, and goes on if that is refused', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await siteWith(phone.records, 1);
  let shown;
  server.onCall('/sync/push', 1, (pass) => {
    shown = foregroundService.notification();
    return pass();
  });
  await phone.backUp();
  await new Promise(setImmediate);
  expect(shown.android.asForegroundService).toBe(true);
  expect(foregroundService.notification()).toBeNull();

  foregroundService.refuse(new Error('not allowed from the background'));
  await siteWith(phone.records, 1);
  await phone.backUp();
  expect(phone.records.pendingCount()).toBe(0);
});

test('a run that a kill cut short is logged as failed', async () => {
  await siteWith(phone.records, 1);
  await new Promise((resolve) => {
    server.onCall('/sync/push', 1, async () => {
      const next = await startDevice(null, phone.name);
      await next.engine.showLog();
      resolve(next.state.log);
    });
    phone.backUp().catch(() => {});
  }).then((log) => expect(log).toMatchObject([{ status: 'failed', message: 'sync.failures.interrupted' }]));
});
