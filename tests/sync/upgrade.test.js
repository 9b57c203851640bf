import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { disk } from '../support/native/asyncStorage';
import {
  asOldProgram, onServer, register, startDevice,
} from './support/device';
import { serverForFile } from './support/server';

const { databases } = JSON.parse(readFileSync(join(__dirname, '../storage/fixtures/0.1.0.json'), 'utf8'));
const LATER = '2026-11-03T09:00:00.000Z';
const LATEST = '2026-11-04T09:00:00.000Z';

const bucketKey = Object.keys(databases.records).find((key) => /^records\/2\/.*farms-/.test(key));
const summaryKey = Object.keys(databases.records).find((key) => key.startsWith(bucketKey.replace(/farms-.*/, 'site-')));
const [farm] = JSON.parse(databases.records[bucketKey]).data;
const { site } = JSON.parse(databases.records[summaryKey]).data;

const server = serverForFile();
let account;
let program;
beforeEach(async () => {
  disk.reset();
  account = await register(server);
  program = asOldProgram(await startDevice(account));
  await program.push({ sites: [site], farms: [farm] });
});

/** A phone as release 0.1.0 left it, signed in to the test's account, with `changes` to its first farm. */
const upgradedPhone = async (changes) => {
  const session = (await startDevice(account)).auth.getSession();
  const rows = disk.database('upgraded');
  Object.entries(databases.records).forEach(([key, value]) => rows.set(key, value));
  const rewrite = (key, change) => {
    const stored = JSON.parse(rows.get(key));
    change(stored.data);
    rows.set(key, JSON.stringify(stored));
  };
  rewrite(bucketKey, (farms) => Object.assign(farms[0], changes));
  rewrite('manifest', (manifest) => {
    Object.assign(manifest.accounts[1].owner, { user: session.user, serverUrl: session.serverUrl });
    Object.assign(manifest, { token: session.token });
  });
  return startDevice(null, 'upgraded');
};

const onServerNow = async () => (await onServer(account)).farms.find(({ id }) => id === farm.id);

test('its first backup sends what was pending, fetches what is new, and has nothing to choose', async () => {
  await program.push({ farms: [{ ...farm, village: 'Uru', updatedAt: LATER }] });
  const phone = await upgradedPhone();
  await phone.backUp();
  expect(await onServerNow()).toMatchObject({ village: 'Uru' });
  expect((await phone.records.findFarms([farm.id]))[0]).toMatchObject({ village: 'Uru' });
  expect((await onServer(account)).farms).toHaveLength(2);
  expect([phone.records.pendingCount(), phone.records.keptCount()]).toEqual([0, 0]);
  expect(phone.state.offersRestore).toBe(false);
});

test('an edit that it left unsent goes in', async () => {
  const phone = await upgradedPhone({ memberId: '008', updatedAt: LATER, syncState: 'pending' });
  await phone.backUp();
  expect(await onServerNow()).toMatchObject({ memberId: '008' });
  expect(phone.records.keptCount()).toBe(0);
});

test('an edit that it left unsent loses nothing that another device has changed', async () => {
  await program.push({ farms: [{ ...farm, village: 'Uru', updatedAt: LATER }] });
  await (await upgradedPhone({ memberId: '008', updatedAt: LATEST, syncState: 'pending' })).backUp();
  expect(await onServerNow()).toMatchObject({
    memberId: '008', kept: expect.arrayContaining([expect.objectContaining({ field: 'village', value: 'Uru' })]),
  });
});

test('a boundary that is left only on this phone can be taken back', async () => {
  const polygon = [[37.0001, -3.2512], [37.0011, -3.2512], [37.0011, -3.2502], [37.0001, -3.2512]];
  const overwritten = { id: 'overwritten', updatedAt: LATEST, polygon: null };
  await program.push({ farms: [{ ...farm, ...overwritten }] });
  await (await upgradedPhone({ id: 'overwritten', polygon, updatedAt: LATER })).backUp();
  expect((await onServer(account)).farms.find(({ id }) => id === 'overwritten')).toMatchObject({
    polygon: null, kept: [{ field: 'geometry', value: { polygon } }],
  });
});
