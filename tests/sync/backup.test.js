import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  setClock, siteWith, sortedById, storedKeys, truncate,
} from '../storage/support';
import { disk } from '../support/native/asyncStorage';
import { foregroundService } from '../support/native/notifee';
import {
  onServer, register, startDevice, synced,
} from './support/device';
import { dropReply, dropRequest, serverForFile } from './support/server';

const server = serverForFile();
let account;
let phone;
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

test('a push that meets an edit made since its pull is merged with it, and sent again', async () => {
  const { site, farms: [farm] } = await siteWith(phone.records, 1);
  await phone.backUp();
  const other = await startDevice(account);
  await other.restore();
  await phone.edit(farm, { village: 'Uru' });
  await other.edit(farm, { memberId: 'M-9' });
  server.onCall('/sync/push', 1, async (pass) => {
    await other.backUp();
    return pass();
  });
  await phone.backUp();

  const both = { village: 'Uru', memberId: 'M-9' };
  expect((await phone.contents()).farms).toMatchObject([{ ...both, syncState: 'synced' }]);
  expect(await onServer(account)).toEqual(await phone.contents());
  expect(phone.records.events).toContainEqual({
    type: 'farms', siteId: site.id, put: [expect.objectContaining(both)], removed: [],
  });
});

test('a backup does not download what it has sent', async () => {
  await siteWith(phone.records, 1000);
  await phone.backUp();
  const pages = [];
  server.intercept = async (pass) => {
    const reply = await pass();
    pages.push(JSON.parse(reply.text));
    return reply;
  };
  await phone.backUp();
  expect(pages).toMatchObject([{ sites: [], farms: [] }]);
});

test('with nothing to send, a backup still fails when the server is out of reach', async () => {
  await phone.backUp();
  server.intercept = dropRequest;
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'unreachable' });
  expect(phone.state.log[0]).toMatchObject({ status: 'failed' });
});

test('a backup goes in batches, and resumes after the last one that arrived', async () => {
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
  expect(server.pushes().flatMap((push) => push.farms)).toHaveLength(1500 - first - second);
  expect((await onServer(account)).farms).toEqual(sortedById(farms.map(synced)));
  expect(phone.records.pendingCount()).toBe(0);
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

test('a site that cannot be read keeps others’ changes out, but holds back nothing that is unsent', async () => {
  const unreadable = await siteWith(phone.records, 1);
  await phone.backUp();
  const other = await startDevice(account);
  await siteWith(other.records, 1, 'Of another');
  await other.backUp();
  await siteWith(phone.records, 1, 'Unsent');
  disk.fail('read', new RegExp(`${unreadable.site.id}/farms-`));
  await expect(phone.backUp().finally(disk.mend)).rejects.toMatchObject({ code: 'unreadable' });
  expect((await onServer(account)).farms).toHaveLength(3);
});

test('a damaged bucket is told of, and holds nothing else back', async () => {
  await siteWith(phone.records, 300);
  const key = storedKeys(/farms-/, phone.name)[0];
  truncate(key, phone.name);
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'partly-unreadable' });
  expect((await onServer(account)).farms).toEqual((await phone.contents()).farms);
  expect(phone.records.pendingCount()).toBeGreaterThan(0);
});

test.each([
  [{ status: 200, text: '<html>Hotel Wi-Fi</html>' }, 'bad-reply'],
  [{ status: 200, text: '{"sites":[],"farms":[],"cursor":"0"}' }, 'server-outdated'],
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
  server.onCall('/sync/push', 1, async (pass) => {
    // The service of the last backup has to stop first.
    await waitFor(() => expect(foregroundService.notification()).not.toBeNull());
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
      await next.engine.showState();
      resolve(next.state.log);
    });
    phone.backUp().catch(() => {});
  }).then((log) => expect(log).toMatchObject([{ status: 'failed', message: 'sync.failures.interrupted' }]));
});
