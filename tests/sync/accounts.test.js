import { createClient } from '../../src/api/client';
import { readServerAddress } from '../../src/api/serverAddress';
import { siteWith } from '../storage/support';
import { onServer, register, startDevice } from './support/device';
import { startTestServer } from './support/server';

const NOTHING = { sites: [], farms: [] };

let server;
let asha;
let juma;
let phone;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.reset();
  [asha, juma] = [await register(server), await register(server)];
  phone = await startDevice();
  await siteWith(phone.records, 2);
  await phone.auth.signIn(asha);
});

const switchTo = async (account, device = phone) => {
  await device.auth.signOut();
  await device.auth.signIn(account);
};

test('work done while signed out joins the first account that signs in', async () => {
  await phone.backUp();
  expect((await onServer(asha)).farms).toHaveLength(2);
});

test('another account neither sees nor uploads the first one’s farms, and cannot remove them', async () => {
  await phone.records.writeNote('draft', { farmerName: 'Of Asha' });
  const ashas = await phone.contents();
  await switchTo(juma);

  expect(phone.records.events.at(-1)).toEqual({ type: 'stale', siteId: null });
  expect(await phone.contents()).toEqual(NOTHING);
  expect(await phone.records.readNote('draft')).toBeNull();
  await phone.backUp();
  await phone.restore('replace');
  expect(server.pushes()).toEqual([]);

  phone = await startDevice(null, phone.name);
  await switchTo(asha);
  expect(await phone.contents()).toEqual(ashas);
  expect(await phone.records.readNote('draft')).toEqual({ farmerName: 'Of Asha' });
});

test('a backup under way sends nothing of an account that signs in meanwhile', async () => {
  await siteWith(phone.records, 1000);
  server.onCall('/sync/push', 1, async (pass) => {
    const reply = await pass();
    await switchTo(juma);
    await siteWith(phone.records, 1, 'Of Juma');
    return reply;
  });
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'signed-out' });

  expect(server.pushes()).toHaveLength(1);
  expect(await phone.records.readNote('sync-log')).toBeNull();
});

test('a 401 stops the run and ends the session, with local data kept', async () => {
  await createClient(phone.auth.getSession()).logout();
  const before = await phone.contents();
  await expect(phone.backUp()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(phone.auth.getSession()).toBeNull();
  expect(await phone.contents()).toEqual(before);
});

test('a wrong password changes nothing', async () => {
  await phone.auth.signOut();
  await expect(phone.auth.signIn({ ...juma, password: 'wrong one' })).rejects.toMatchObject({ code: 'wrong-credentials' });
  expect(phone.records.owner().user.email).toBe(asha.email);
});

test('a new server gets everything again, and never sees the old token', async () => {
  await phone.backUp();
  const { token } = phone.auth.getSession();
  const second = await startTestServer();
  try {
    const ashaThere = await register(second, asha.email);
    await switchTo(ashaThere);
    expect(phone.records.pendingCount()).toBe(3);
    await phone.backUp();

    expect((await onServer(ashaThere)).farms).toHaveLength(2);
    expect(second.calls.map((call) => call.authorization)).not.toContain(`Bearer ${token}`);
  } finally {
    await second.close();
  }
});

test('the same e-mail on another server cannot claim farms that are not on show', async () => {
  await switchTo(juma);
  await phone.records.beginSession({
    token: 'token', serverUrl: 'https://other.example.org', user: { id: 'other', email: asha.email },
  });
  expect(await phone.contents()).toEqual(NOTHING);
});

test('after the server has lost its database, a phone fills it again', async () => {
  await phone.backUp();
  await switchTo(juma);
  await server.rebuild();
  await switchTo(await register(server, asha.email));
  await phone.backUp();
  expect((await onServer(asha)).farms).toHaveLength(2);
});

test.each([
  [' Farms.Example.org/ ', { url: 'https://farms.example.org' }],
  ['HTTPS://example.org:8443/trace/', { url: 'https://example.org:8443/trace' }],
  ['localhost:3000', { url: 'http://localhost:3000' }],
  ['http://127.0.0.1:3000', { url: 'http://127.0.0.1:3000' }],
  ['http://[::1]:3000', { url: 'http://[::1]:3000' }],
  ['http://example.org', { problem: 'address-insecure' }],
  ['http://localhost.example.org', { problem: 'address-insecure' }],
  ['http://127.0.0.1.example.org', { problem: 'address-insecure' }],
  ['http://localhost@example.org', { problem: 'address-invalid' }],
  ['ftp://example.org', { problem: 'address-invalid' }],
  ['', { problem: 'address-missing' }],
])('the server address %j reads as %j', (typed, result) => {
  expect(readServerAddress(typed)).toEqual(result);
});
