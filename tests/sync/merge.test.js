import { reviseFarm } from '../../src/plots/checks/revise';
import { farmFields, setClock, siteWith } from '../storage/support';
import {
  REVISION, asOldProgram, onServer, register, startDevice,
} from './support/device';
import { serverForFile } from './support/server';

const HOUR = 3600000;
const RING = [[37.000123, -3.251234], [37.001123, -3.251234], [37.001123, -3.250234], [37.000123, -3.251234]];

const server = serverForFile();
let account;
let asha;
let juma;
let site;
let farm;
beforeEach(async () => {
  server.reset();
  account = await register(server);
  [asha, juma] = [await startDevice(account), await startDevice(account)];
  ({ site, farms: [farm] } = await siteWith(asha.records, 1));
  await asha.backUp();
  await juma.restore();
});
afterEach(() => jest.useRealTimers());

const pause = () => new Promise((resolve) => {
  setTimeout(resolve, 5);
});
const farmOn = async (device) => (await device.records.findFarms([farm.id]))[0];

const change = async (device, changes) => {
  await pause();
  const before = await farmOn(device);
  await device.records.editFarms(before.siteId, [{ before, after: reviseFarm(before, changes).farm }]);
};

const remove = async (device) => {
  await pause();
  await device.records.deleteFarms(site.id, [farm.id]);
};

/** Backs up in this order until all agree, and gives what they then hold. */
const meet = async (first = asha, second = juma) => {
  for (const device of [first, second, first, second]) await device.backUp();
  const contents = await onServer(account);
  expect([await first.contents(), await second.contents()]).toEqual([contents, contents]);
  return contents;
};

const choose = async (device, takesBack) => {
  const [{ kind, record }] = await device.records.listKept();
  await device.records.chooseKept([{ kind, id: record.id, entryIds: [record.kept[0].id] }], takesBack);
};

describe.each([['first', () => meet(asha, juma)], ['last', () => meet(juma, asha)]])('Asha backs up %s', (_, sync) => {
  test('a boundary and a member ID both stay, with nothing to choose', async () => {
    await change(asha, { polygon: RING });
    await change(juma, { memberId: 'M-9' });
    expect((await sync()).farms).toMatchObject([{ polygon: RING, geometryType: 'polygon', memberId: 'M-9' }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('own columns and a site’s fields merge one by one', async () => {
    await change(asha, { ownColumns: { Group: 'A' } });
    await change(juma, { ownColumns: { Phone: '0712' } });
    await asha.records.saveSite({ id: site.id, village: 'Uru' });
    await juma.records.saveSite({ id: site.id, name: 'South Ridge' });
    expect(await sync()).toMatchObject({
      sites: [{ name: 'South Ridge', village: 'Uru' }], farms: [{ ownColumns: { Group: 'A', Phone: '0712' } }],
    });
  });

  test('of one field the later change wins, and the other can be taken back on either device', async () => {
    await change(asha, { polygon: RING });
    await change(juma, { point: [37.5, -3.5] });
    expect((await sync()).farms).toMatchObject([{ polygon: null, latitude: -3.5, kept: [{ field: 'geometry' }] }]);

    await choose(juma, true);
    expect((await sync()).farms).toMatchObject([{ polygon: RING }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('a dismissed value stays dismissed beside another edit', async () => {
    await change(asha, { village: 'Uru' });
    await change(juma, { village: 'Mwika' });
    await sync();
    await choose(asha, false);
    await change(juma, { memberId: 'M-9' });
    expect((await sync()).farms).toMatchObject([{ village: 'Mwika', memberId: 'M-9' }]);
    expect(juma.records.keptCount()).toBe(0);
  });

  test('a farm moved out of a site outlives that site’s deletion', async () => {
    const south = await asha.records.saveSite({ name: 'South Ridge' });
    await asha.records.moveFarms(site.id, [farm.id], south.id);
    await pause();
    await juma.records.deleteSite(site.id);
    expect(await sync()).toMatchObject({ sites: [{ id: south.id }], farms: [{ siteId: south.id }] });
  });

  test.each([
    ['farm', () => remove(juma)], ['site', () => pause().then(() => juma.records.deleteSite(site.id))],
  ])('a boundary walked for a %s that was then deleted can be taken back', async (__, removal) => {
    await change(asha, { polygon: RING });
    await removal();
    expect((await sync()).farms).toEqual([]);
    expect([asha.records.keptCount(), juma.records.keptCount()]).toEqual([1, 1]);

    await choose(asha, true);
    expect(await sync()).toMatchObject({ sites: [{ name: 'North Ridge' }], farms: [{ polygon: RING }] });
    expect(juma.records.keptCount()).toBe(0);
  });

  test('undoing a deletion brings the farm back with a boundary that was walked meanwhile', async () => {
    await change(asha, { polygon: RING });
    await pause();
    await juma.records.mendFarms(site.id, [{ before: await farmOn(juma), after: null }], {});
    await sync();
    const [{ id }] = await juma.records.listMends(site.id);
    await juma.records.undoMend(site.id, id);
    expect((await sync()).farms).toMatchObject([{ polygon: RING }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('left deleted, nothing of the farmer stays on the server', async () => {
    await change(asha, { polygon: RING });
    await remove(juma);
    await sync();
    await choose(asha, false);
    await sync();
    expect(JSON.stringify(await asOldProgram(asha).pull())).not.toContain('Farmer 0');
  });

  test('a farm edited after its deletion stays, and says so', async () => {
    await remove(juma);
    await change(asha, { polygon: RING });
    expect((await sync()).farms).toMatchObject([{ polygon: RING, kept: [{ field: 'deleted', value: true }] }]);
  });

  test('one plot ID given on both devices loses neither farm', async () => {
    await asha.records.saveFarms(site.id, [farmFields(1, { plotId: 'P-7' })]);
    await juma.records.saveFarms(site.id, [farmFields(2, { plotId: 'P-7' })]);
    expect((await sync()).farms.filter(({ plotId }) => plotId === 'P-7')).toHaveLength(2);
  });
});

test('a form that was opened before a backup undoes nothing that the backup merged', async () => {
  await change(asha, { polygon: RING });
  await asha.backUp();
  await change(juma, { memberId: 'M-9' });
  const before = await farmOn(juma);
  await juma.backUp();
  await juma.records.editFarms(site.id, [{ before, after: reviseFarm(before, { village: 'Uru' }).farm }]);
  expect((await meet()).farms).toMatchObject([{ polygon: RING, memberId: 'M-9', village: 'Uru' }]);
});

test('undoing a deletion that is backed up is no conflict', async () => {
  const steps = await asha.records.editFarms(site.id, [{ before: await farmOn(asha), after: null }]);
  await meet();
  await asha.records.undoEdits(site.id, steps);
  expect((await meet()).farms).toMatchObject([{ farmerName: 'Farmer 0', createdAt: farm.createdAt }]);
  expect(asha.records.keptCount()).toBe(0);
});

describe.each([
  ['in 1970', () => -Date.now() + HOUR], ['in 2040', () => Date.parse('2040-01-01') - Date.now()],
  ['two hours fast', () => 2 * HOUR], ['two hours slow', () => -2 * HOUR],
])('with Juma’s clock %s', (_, skewOf) => {
  let skew;
  beforeEach(() => {
    skew = skewOf();
  });
  const asJuma = async (work) => {
    await pause();
    setClock(Date.now() + skew);
    await work();
    jest.useRealTimers();
  };
  const withTimePassing = (work, minutes) => asJuma(async () => {
    setClock(Date.now() + minutes * 60000);
    await work();
  });

  test('his work is backed up, and the clock is reported', async () => {
    await asJuma(async () => {
      await juma.records.saveFarms(site.id, [farmFields(1)]);
      await juma.backUp();
    });
    expect(Math.abs(juma.state.clockSkew + skew)).toBeLessThan(60000);
    const { farms } = await onServer(account);
    expect(farms).toHaveLength(2);
    expect(farms.filter(({ updatedAt }) => Math.abs(Date.parse(updatedAt) - Date.now()) > 60000)).toEqual([]);
  });

  test('an edit follows the version that it saw', async () => {
    await asJuma(() => change(juma, { village: 'First' }).then(juma.backUp));
    await asha.backUp();
    await change(asha, { village: 'Second' });
    await asha.backUp();
    await asJuma(async () => {
      await juma.backUp();
      expect(await farmOn(juma)).toMatchObject({ village: 'Second' });
      await change(juma, { village: 'Third' });
      await juma.backUp();
    });
    expect((await meet()).farms).toMatchObject([{ village: 'Third' }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('a boundary walked after an import is not taken for part of it', async () => {
    await asJuma(async () => {
      const before = await farmOn(juma);
      const after = { ...reviseFarm(before, { village: 'Uru' }).farm, importedFrom: 'row-1' };
      await juma.records.saveImport(site.id, { edits: [{ before, after }], job: {} });
      await change(juma, { polygon: RING });
      await juma.backUp();
    });
    const [{ changedAt, importedAt, importedFrom }] = (await meet()).farms;
    expect([importedFrom, importedAt]).toEqual(['row-1', changedAt.village]);
    expect(Date.parse(changedAt.geometry)).toBeGreaterThan(Date.parse(importedAt));
  });

  test.each([['earlier', -1, 'Of Asha'], ['later', 1, 'Of Juma']])('his %s edit is judged as such', async (__, order, winner) => {
    setClock(Date.now() + 2 * 60000);
    await change(asha, { village: 'Of Asha' });
    jest.useRealTimers();
    await withTimePassing(() => change(juma, { village: 'Of Juma' }), 2 + order);
    await asha.backUp();
    await asJuma(juma.backUp);
    expect((await onServer(account)).farms).toMatchObject([{ village: winner }]);
  });
});

test('work dated by a clock that has been set right since goes in', async () => {
  setClock('2099-01-01');
  await change(juma, { village: 'Uru' });
  await siteWith(juma.records, 1);
  jest.useRealTimers();
  expect((await meet()).farms).toHaveLength(2);
  expect(juma.state.clockSkew).toBe(0);
  expect(juma.records.summaries().filter(({ editedAt }) => Date.parse(editedAt) > Date.now())).toEqual([]);
});

describe('a device that has not restored', () => {
  test('is offered Restore, and fetches only what concerns its own sites', async () => {
    const neema = await startDevice(account);
    const own = await siteWith(neema.records, 1, 'Of Neema');
    await neema.backUp();
    expect([neema.state.offersRestore, asha.state.offersRestore]).toEqual([true, false]);

    await asha.backUp();
    await asha.edit(own.farms[0], { village: 'Uru' });
    await change(asha, { village: 'Mwika' });
    await asha.backUp();
    await neema.backUp();
    expect(await neema.contents()).toMatchObject({ sites: [{ name: 'Of Neema' }], farms: [{ village: 'Uru' }] });

    await neema.restore();
    expect(neema.state.offersRestore).toBe(false);
  });
});

describe('after the database is put back from a copy', () => {
  test('a backup refills it, even once another device has written, and what was deleted stays deleted', async () => {
    const gone = await siteWith(asha.records, 2, 'Gone');
    await meet();
    await server.takeCopy();
    await asha.records.deleteSite(gone.site.id);
    await asha.records.saveFarms(site.id, [farmFields(5)]);
    await change(asha, { polygon: RING });
    await asha.backUp();
    await server.putBackCopy();

    await change(juma, { memberId: 'M-9' });
    const { sites, farms } = await meet(juma, asha);
    expect(sites).toMatchObject([{ id: site.id }]);
    expect(farms).toHaveLength(2);
    expect(await farmOn(juma)).toMatchObject({ polygon: RING, memberId: 'M-9' });
  });

  test('a device that only heard of a deletion repeats it', async () => {
    await server.takeCopy();
    await remove(asha);
    await meet();
    await server.putBackCopy();
    await juma.backUp();
    expect((await onServer(account)).farms).toEqual([]);
  });
});

describe('a program that pushes whole records', () => {
  const soon = () => new Date(Date.now() + 1000).toISOString();
  const minimal = (changes) => ({
    id: farm.id, siteId: site.id, farmerName: 'Renamed', latitude: farm.latitude, longitude: farm.longitude, updatedAt: soon(), ...changes,
  });

  test('erases no field that it never knew, and merges with an edit made offline', async () => {
    const added = { plotId: 'P-7', ownColumns: { Group: 'A' }, heldBack: 'Disputed' };
    await change(asha, added);
    await meet();
    await change(juma, { village: 'Uru' });
    await asOldProgram(asha).push({ farms: [minimal()] });
    expect((await meet()).farms).toMatchObject([{
      ...added, farmerName: 'Renamed', village: 'Uru', memberId: 'M-0',
    }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('undoes nothing new with a copy that it pulled before, and a boundary that it missed is kept', async () => {
    const program = asOldProgram(asha);
    const { farms: [copy] } = await program.pull();
    await change(asha, { plotId: 'P-7', polygon: RING });
    await asha.backUp();
    await program.push({ farms: [{ ...copy, village: 'Uru', updatedAt: soon() }] });
    expect((await meet()).farms).toMatchObject([
      { plotId: 'P-7', village: 'Uru', kept: [{ field: 'geometry', value: { polygon: RING } }] },
    ]);
  });

  describe.each([
    ['corrected', () => change(asha, { memberId: 'M-9' }), { memberId: 'M-9' }],
    ['deleted', () => remove(asha), { deleted: true }],
  ])('having walked a boundary offline for a farm that the app then %s', (_, inApp, winner) => {
    test('is told that it lost, and the boundary can be taken back, once', async () => {
      await pause();
      const walked = { farms: [minimal({ farmerName: 'Farmer 0', polygon: RING, updatedAt: new Date() })] };
      await inApp();
      await asha.backUp();
      const push = () => asOldProgram(asha).push(walked);
      const reply = { accepted: [farm.id], newer: { farms: [winner] } };
      expect([await push(), await push()]).toMatchObject([reply, reply]);
      await meet();
      await choose(juma, true);
      await push();
      expect((await meet()).farms).toMatchObject([{ polygon: RING }]);
      expect(asha.records.keptCount()).toBe(0);
    });
  });

  test('gives a new boundary none of the old one\'s weak corners', async () => {
    const weakCorners = { corners: [{ point: RING[0], accuracyM: 50 }], othersM: 4 };
    await change(asha, { polygon: RING, lowAccuracy: true, weakCorners });
    await asha.backUp();
    const program = asOldProgram(asha);
    const { farms: [copy] } = await program.pull();
    expect(copy.weakCorners).toEqual(weakCorners);
    const polygon = RING.map(([lon, lat]) => [lon + 1, lat]);
    await program.push({ farms: [{ ...copy, polygon, updatedAt: soon() }] });
    const [moved] = (await meet()).farms;
    expect([moved.lowAccuracy, moved.weakCorners]).toEqual([undefined, undefined]);
  });

  test('leaves nothing to choose by sending an old copy again', async () => {
    await change(asha, { polygon: RING, village: 'Uru' });
    await asha.backUp();
    await asOldProgram(asha).push({ farms: [farm] });
    expect((await meet()).farms).toMatchObject([{ polygon: RING, village: 'Uru' }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('deletes a farm, and a boundary that it has not seen can be taken back', async () => {
    await change(asha, { polygon: RING });
    await asha.backUp();
    const deletion = {
      id: farm.id, siteId: site.id, deleted: true, updatedAt: soon(),
    };
    await asOldProgram(asha).push({ farms: [deletion] });
    expect((await meet()).farms).toEqual([]);
    await choose(asha, true);
    expect((await meet()).farms).toMatchObject([{ polygon: RING }]);
  });

  test('may change one field again and again, with nothing to choose', async () => {
    const program = asOldProgram(asha);
    for (const village of ['Uru', 'Mwika']) {
      await pause();
      const sent = minimal({ village });
      await program.push({ farms: [sent] });
      expect((await program.pull()).farms).toEqual([{ ...farm, ...sent, syncState: undefined }]);
    }
    expect((await meet()).farms).toMatchObject([{ village: 'Mwika' }]);
    expect(asha.records.keptCount()).toBe(0);
  });

  test('sets a size over one that was computed', async () => {
    await change(asha, { polygon: RING, declaredSize: null });
    await asha.backUp();
    const program = asOldProgram(asha);
    const { farms: [copy] } = await program.pull();
    await program.push({ farms: [{ ...copy, declaredSize: 3, updatedAt: soon() }] });
    expect((await meet()).farms).toMatchObject([{ declaredSize: 3, polygon: RING }]);
    expect(asha.records.keptCount()).toBe(0);
  });
});

describe('a lot', () => {
  const FILE = '{"name":"Ama \\"é\\" 🌱"},\n'.repeat(30000);
  let lot;
  beforeEach(async () => {
    lot = await asha.records.saveLot({ name: 'March', commodity: 'cocoa' }, { members: 'M-0' });
    await meet();
  });
  const filesOn = async ({ records }) => Promise.all(
    (await records.readLot(lot.id)).revisions.map(({ texts }) => records.readText(texts.file)),
  );

  test('keeps the revisions of both devices, byte for byte, also on a restored one', async () => {
    await asha.records.addRevision(lot.id, REVISION, { file: FILE });
    await pause();
    await juma.records.addRevision(lot.id, REVISION, { file: 'Of Juma' });
    await juma.records.saveLot({ id: lot.id, buyer: 'Nord' });
    await meet();
    const fresh = await startDevice(account);
    await fresh.restore('replace');
    for (const device of [asha, juma, fresh]) expect(await filesOn(device)).toEqual([FILE, 'Of Juma']);
    expect(await fresh.records.listLots()).toMatchObject([{ name: 'March', buyer: 'Nord' }]);
    expect(asha.records.pendingCount()).toBe(0);
  });

  test('is deleted everywhere, unless a revision was sent meanwhile', async () => {
    await asha.records.addRevision(lot.id, REVISION, { file: FILE });
    await juma.records.deleteLot(lot.id);
    await meet(juma, asha);
    expect(await filesOn(juma)).toEqual([FILE]);

    await juma.records.deleteLot(lot.id);
    await meet(juma, asha);
    expect(await asha.records.listLots()).toEqual([]);
  });

  test('is stored only with its texts, and unsent farms do not wait for them', async () => {
    await asha.records.addRevision(lot.id, REVISION, { file: FILE });
    await asha.backUp();
    await change(juma, { village: 'Uru' });
    server.intercept = (pass, { path }) => (path.includes('pieces') ? undefined : pass());
    await expect(juma.backUp()).rejects.toMatchObject({ code: 'unreachable' });
    expect([juma.records.pendingCount(), await filesOn(juma)]).toEqual([0, []]);

    server.reset();
    await juma.backUp();
    expect(await filesOn(juma)).toEqual([FILE]);
  });

  test('resumes its upload at the piece that failed', async () => {
    await asha.records.addRevision(lot.id, REVISION, { file: FILE });
    const sent = () => server.calls.filter(({ path, body }) => path.includes('pieces') && body.length > 0);
    server.reset();
    server.intercept = (pass) => (sent().length === 4 ? undefined : pass());
    await expect(asha.backUp()).rejects.toMatchObject({ code: 'unreachable' });
    server.reset();
    await asha.backUp();
    expect(sent()).toHaveLength((await asha.records.readLot(lot.id)).revisions[0].texts.file.pieces - 3);
  });
});
