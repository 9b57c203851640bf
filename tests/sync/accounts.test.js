import { createClient } from '../../src/api/client';
import { readServerAddress } from '../../src/api/serverAddress';
import { siteWith } from '../storage/support';
import { disk } from '../support/native/asyncStorage';
import { onServer, register, startDevice } from './support/device';
import { dropRequest, serverForFile, startTestServer } from './support/server';

const NOTHING = { sites: [], farms: [] };

const server = serverForFile();
let asha;
let juma;
let phone;
beforeEach(async () => {
  server.reset();
  disk.mend();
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

  expect(phone.records.events).toContainEqual({ type: 'stale', siteId: null });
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
  expect(phone.records.owner()).toBeNull();
});

test('sign-out hides the farms, and the next person’s work never reaches their owner', async () => {
  const ashas = await phone.contents();
  await phone.auth.signOut();
  expect(await phone.contents()).toEqual(NOTHING);
  await siteWith(phone.records, 1, 'Of the next person');
  const unowned = await phone.contents();

  await phone.auth.signIn(asha, { mayJoin: async () => false });
  expect(await phone.contents()).toEqual(ashas);
  await phone.backUp();
  expect((await onServer(asha)).farms).toHaveLength(2);

  await phone.auth.signOut();
  expect(await phone.contents()).toEqual(unowned);
});

test('work kept apart stays so when its session ends and someone else signs in', async () => {
  await phone.auth.signOut();
  await siteWith(phone.records, 1, 'Of nobody');
  await phone.auth.signIn(asha, { mayJoin: async () => false });
  await phone.records.endSession(phone.auth.getSession().token);
  await phone.auth.signIn(juma);
  expect(await phone.contents()).toEqual(NOTHING);
});

describe('work done while signed out, for an account that is on the device already', () => {
  beforeEach(async () => {
    await phone.records.writeNote('drafts', ['earlier']);
    await phone.auth.signOut();
    await siteWith(phone.records, 1500, 'Walked offline');
    await phone.records.saveLot({ name: 'Lot 1' }, { members: 'a,b' });
    await phone.records.writeNote('drafts', ['later']);
    await phone.records.writeNote('draft-later', { farmerName: 'Kofi' });
  });

  test('joins it whole, and is then no longer open to others', async () => {
    await phone.auth.signIn(asha);
    phone = await startDevice(null, phone.name);
    expect((await phone.contents()).farms).toHaveLength(1502);
    const [lot] = await phone.records.listLots();
    expect(await phone.records.readText(lot.texts.members)).toBe('a,b');
    expect(await phone.records.readNote('drafts')).toEqual(['earlier', 'later']);
    expect(await phone.records.readNote('draft-later')).toEqual({ farmerName: 'Kofi' });
    await phone.backUp();
    expect((await onServer(asha)).farms).toHaveLength(1502);

    await phone.auth.signOut();
    expect(await phone.contents()).toEqual(NOTHING);
    expect(await phone.records.readNote('draft-later')).toBeNull();
  });

  test.each([/^records\/1\//, /^manifest$/])('stays where it was if writing %s fails', async (keys) => {
    const unowned = await phone.contents();
    disk.fail('write', keys);
    await expect(phone.auth.signIn(asha)).rejects.toMatchObject({ code: 'write-failed' });
    disk.mend();
    expect(await (await startDevice(null, phone.name)).contents()).toEqual(unowned);
  });
});

test('a token of a session that ended offline is revoked later, also after a restart', async () => {
  const headers = { authorization: `Bearer ${phone.auth.getSession().token}` };
  const pullStatus = async () => (await fetch(`${server.url}/sync/pull`, { headers })).status;
  server.intercept = dropRequest;
  await phone.auth.signOut();
  await phone.auth.revokeTokens();
  server.intercept = null;
  expect(await pullStatus()).toBe(200);

  phone = await startDevice(null, phone.name);
  await phone.auth.revokeTokens();
  expect(await pullStatus()).toBe(401);
  expect(phone.records.tokensToRevoke()).toEqual([]);
});

test('a new server gets everything again, and never sees the old token', async () => {
  await phone.backUp();
  const { token } = phone.auth.getSession();
  const second = await startTestServer();
  try {
    const ashaThere = await register(second, asha.email);
    await phone.auth.signOut({ keepOnShow: true });
    await phone.auth.signIn(ashaThere);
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
