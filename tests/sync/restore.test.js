import {
  farmFields, setClock, siteWith, sortedById, storedKeys, truncate,
} from '../storage/support';
import { disk } from '../support/native/asyncStorage';
import {
  REVISION, asOldProgram, onServer, register, startDevice, synced,
} from './support/device';
import { dropReply, serverForFile } from './support/server';

const server = serverForFile();
let account;
let phone;
let other;
let site;
let farms;
beforeEach(async () => {
  server.reset();
  account = await register(server);
  [phone, other] = [await startDevice(account), await startDevice(account)];
  ({ site, farms } = await siteWith(phone.records, 600));
  await phone.backUp();
  await other.restore();
});
afterEach(() => jest.useRealTimers());

const later = () => setClock(Date.now() + 1000);
const farmOn = async (device, { id }) => (await device.contents()).farms.find((farm) => farm.id === id);

test('a merge keeps the later change of each field, and the other to take back', async () => {
  await other.edit(farms[0], { village: 'Older there' });
  await phone.edit(farms[1], { village: 'Older here' });
  later();
  await phone.edit(farms[0], { village: 'Newer here' });
  await other.edit(farms[1], { village: 'Newer there' });
  await other.records.deleteFarms(site.id, [farms[2].id]);
  const south = await other.records.saveSite({ name: 'South Ridge' });
  await other.records.moveFarms(site.id, [farms[3].id], south.id);
  await other.backUp();
  await phone.restore();

  expect(await farmOn(phone, farms[0])).toMatchObject({ village: 'Newer here', kept: [{ value: 'Older there' }] });
  expect(await farmOn(phone, farms[1])).toMatchObject({ village: 'Newer there', kept: [{ value: 'Older here' }] });
  expect(await farmOn(phone, farms[2])).toBeUndefined();
  expect(phone.records.summaries().map(({ farmCount }) => farmCount)).toEqual([598, 1]);
  expect(phone.records.pendingCount()).toBe(2);
});

test('a replace drops what was not backed up, and leaves what the server has', async () => {
  await siteWith(phone.records, 2, 'Not backed up');
  await phone.edit(farms[0], { village: 'Uru' });
  await phone.restore('replace');
  expect(await phone.contents()).toEqual(await other.contents());
  expect(phone.records.pendingCount()).toBe(0);
});

test.each([2, 4])('a replace whose connection is cut at pull %i leaves local data intact', async (nth) => {
  await siteWith(phone.records, 2, 'Not backed up');
  const before = await phone.contents();
  server.onCall('/sync/pull', nth, dropReply);
  await expect(phone.restore('replace')).rejects.toMatchObject({ code: 'unreachable' });

  expect(await (await startDevice(null, phone.name)).contents()).toEqual(before);
  expect(phone.state.log[0]).toMatchObject({ direction: 'restore', status: 'failed' });
});

test('what is backed up between the download and the confirmation is not undone', async () => {
  const backup = await phone.engine.download();
  await phone.records.deleteFarms(site.id, [farms[0].id]);
  await phone.records.saveFarms(site.id, [farmFields(900)]);
  await phone.backUp();
  const before = await phone.contents();
  await phone.engine.restore(backup, 'replace');
  expect(await phone.contents()).toEqual(before);
});

test('what the server has lost is counted before a replace, and sent again after a merge', async () => {
  await server.takeCopy();
  await phone.records.saveFarms(site.id, [farmFields(900), farmFields(901)]);
  await phone.backUp();
  await server.putBackCopy();
  expect(await phone.engine.download()).toMatchObject({ lacking: 2 });

  await phone.restore();
  await phone.backUp();
  expect((await onServer(account)).farms).toHaveLength(602);
});

test.each(['the request', 'the writing'])('a replace that is cancelled during %s changes nothing', async (moment) => {
  await siteWith(phone.records, 2, 'Not backed up');
  const before = await phone.contents();
  const backup = await phone.engine.download();
  const stopper = new AbortController();
  if (moment === 'the request') {
    server.onCall('/sync/pull', 1, () => new Promise(() => {
      stopper.abort();
    }));
  } else {
    phone.engine.onChange = ({ running }) => running?.progress > 0 && stopper.abort();
  }
  await expect(phone.engine.restore(backup, 'replace', stopper.signal)).rejects.toMatchObject({ name: 'AbortError' });
  expect(await (await startDevice(null, phone.name)).contents()).toEqual(before);
});

test('one account’s download cannot be restored into another', async () => {
  const backup = await phone.engine.download();
  await phone.auth.signIn(await register(server));
  await expect(phone.engine.restore(backup, 'merge')).rejects.toMatchObject({ code: 'signed-out' });
  expect(phone.records.summaries()).toEqual([]);
});

describe('a farm added to a site that another phone deleted meanwhile', () => {
  let added;
  const kept = () => ({ sites: [{ name: 'North Ridge' }], farms: [{ id: added.id }] });
  beforeEach(async () => {
    [added] = await other.records.saveFarms(site.id, [farmFields(900)]);
    await other.records.saveSite({ id: site.id, village: 'Uru' });
    later();
    await phone.records.deleteSite(site.id);
    await phone.backUp();
  });

  test('stays in view on its own phone after a backup', async () => {
    await other.backUp();
    expect(await other.contents()).toMatchObject(kept());
  });

  test('stays in view on its own phone after a merge', async () => {
    await other.restore();
    expect(await other.contents()).toMatchObject(kept());
  });

  test.each(['merge', 'replace'])('comes into view on the phone that deleted the site, by %s', async (mode) => {
    await other.backUp();
    await phone.restore(mode);
    expect(await phone.contents()).toMatchObject(kept());
  });
});

test('a merge brings back the farms of a damaged bucket', async () => {
  truncate(storedKeys(/farms-/, phone.name)[1], phone.name);
  await phone.restore();
  expect(await phone.contents()).toEqual(await other.contents());
  expect(phone.records.summaries()).toMatchObject([{ farmCount: 600 }]);
});

test('a replace brings back a site whose summary is damaged', async () => {
  truncate(storedKeys(/site-/, phone.name)[0], phone.name);
  phone = await startDevice(null, phone.name);
  await phone.restore('replace');
  expect(await phone.contents()).toEqual(await other.contents());
});

test('farms that another program wrote are checked, and shown even without their site', async () => {
  const bare = {
    siteId: 'elsewhere', updatedAt: '2026-01-01T00:00:00Z', farmerName: 'Juma', latitude: 6.123456, longitude: -1.5,
  };
  await asOldProgram(phone).push({
    farms: [{
      ...bare, id: 'large', declaredSize: 6, commodity: 'cocoa', memberId: 17,
    }, { ...bare, id: 'sizeless' }],
  });
  await phone.restore();

  expect(await phone.records.loadFarms('elsewhere')).toMatchObject([
    { validation: 'error', memberId: '17', findings: [{ code: 'polygon-required' }] },
    { validation: 'error', findings: [{ code: 'size-missing' }, { code: 'commodity-missing' }] },
  ]);
});

test('a revision of 20 MB comes back exact, and launch reads none of it', async () => {
  const file = Array.from({ length: 800000 }, (_, at) => `[${at},"Aïcha Koné 🌱"],`).join('');
  const { id } = await phone.records.saveLot({ name: 'March' });
  await phone.records.addRevision(id, REVISION, { file });
  await phone.backUp();
  await other.restore();

  disk.calls = [];
  const { records } = await startDevice(null, other.name);
  expect(disk.calls.flatMap(({ keys }) => keys).filter((key) => key.includes('piece-'))).toEqual([]);
  expect(await records.readText((await records.readLot(id)).revisions[0].texts.file) === file).toBe(true);
});

test('20,000 farms back up and restore whole', async () => {
  const large = await siteWith(phone.records, 20000, 'Large');
  await phone.backUp();
  expect(phone.state.log[0]).toMatchObject({ status: 'done', itemCount: 20001 });
  expect((await onServer(account)).farms).toEqual(sortedById([...farms, ...large.farms].map(synced)));
});
