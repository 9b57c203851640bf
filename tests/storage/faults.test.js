import { createPersistStorage } from '../../src/services/storage/persistStorage';
import { disk } from '../support/native/asyncStorage';
import {
  contentsOf, farmFields, launch, siteWith, storedKeys, truncate,
} from './support';

let records;
let site;
let farms;
beforeEach(async () => {
  disk.reset();
  records = await launch();
  ({ site, farms } = await siteWith(records, 300));
});

const failure = (code) => ({ name: 'StorageError', code });
const problem = (code, siteId = site.id) => ({ type: 'problem', code, siteId });
const idsIn = (key) => JSON.parse(disk.database().get(key)).data.map(({ id }) => id);

describe('a failed read', () => {
  test('of a bucket is told; the other farms are shown, and it is whole afterwards', async () => {
    const key = storedKeys(/farms-/).at(-1);
    const hidden = idsIn(key);
    disk.fail('read', new RegExp(key));
    records = await launch();

    expect(await records.loadFarms(site.id)).toEqual(farms.filter(({ id }) => !hidden.includes(id)));
    expect(records.problems).toEqual([problem('unreadable')]);
    const added = await records.saveFarms(site.id, [farmFields(900)]);
    await expect(records.saveFarms(site.id, [farms.at(-1)])).rejects.toMatchObject(failure('unreadable'));
    await expect(records.deleteSite(site.id)).rejects.toMatchObject(failure('unreadable'));

    disk.mend();
    expect(await (await launch()).loadFarms(site.id)).toEqual([...farms, ...added]);
  });

  test('of a summary is told; other sites work, and it is whole afterwards', async () => {
    disk.fail('read', new RegExp(`${site.id}/site-`));
    records = await launch();
    await records.saveSite({ name: 'South Ridge' });

    expect(records.problems).toEqual([problem('unreadable')]);
    await expect(records.saveFarms(site.id, [farmFields(900)])).rejects.toMatchObject(failure('unreadable'));
    disk.mend();
    expect(await (await launch()).loadFarms(site.id)).toEqual(farms);
  });

  test('of everything stops the launch, and nothing is written', async () => {
    const before = new Map(disk.database());
    disk.fail('read');
    await expect(launch()).rejects.toMatchObject(failure('unreadable'));
    await expect(records.saveSite({ name: 'South Ridge' })).rejects.toMatchObject(failure('unreadable'));
    expect(disk.database()).toEqual(before);
  });

  test('of a draft keeps it from being overwritten', async () => {
    await records.writeNote('draft', { corners: 40 });
    disk.fail('read', /draft/);
    await expect(records.readNote('draft')).rejects.toMatchObject(failure('unreadable'));
    await expect(records.writeNote('draft', {})).rejects.toMatchObject(failure('unreadable'));
    disk.mend();
    expect(await records.readNote('draft')).toEqual({ corners: 40 });
  });

  test('of the settings is told, and the defaults do not take their place', async () => {
    await createPersistStorage(jest.fn()).setItem('persist:root', 'chosen');
    const onProblem = jest.fn();
    const storage = createPersistStorage(onProblem);
    disk.fail('read');
    expect(await storage.getItem('persist:root')).toBeNull();
    disk.mend();
    await storage.setItem('persist:root', 'defaults');

    expect(onProblem).toHaveBeenCalledWith('settings-unreadable');
    expect(await createPersistStorage(jest.fn()).getItem('persist:root')).toBe('chosen');
  });
});

describe('a truncated value', () => {
  test('in a bucket is told and left alone; the site stays in use', async () => {
    const key = storedKeys(/farms-/).at(-1);
    const lost = idsIn(key).length;
    const remains = truncate(key);
    records = await launch();
    await records.saveFarms(site.id, [farmFields(900), { ...farms[0], village: 'Uru' }]);

    records = await launch();
    expect(await records.loadFarms(site.id)).toHaveLength(301 - lost);
    expect(records.problems).toEqual([problem('damaged')]);
    expect(disk.database().get(key)).toBe(remains);
  });

  test('in a summary is told, and all of the site’s values are left alone', async () => {
    truncate(storedKeys(/site-/)[0]);
    const before = [...disk.database()].filter(([key]) => key.includes(site.id));
    records = await launch();
    await records.saveSite({ name: 'South Ridge' });
    await expect(records.saveSite({ id: site.id, name: 'New' })).rejects.toMatchObject(failure('damaged'));

    expect((await launch()).problems).toEqual([problem('damaged')]);
    expect([...disk.database()]).toEqual(expect.arrayContaining(before));
  });

  test('in the manifest is told, and its copy opens everything', async () => {
    const before = await contentsOf(records);
    truncate('manifest');
    records = await launch();
    expect(records.problems).toEqual([problem('index-damaged', null)]);
    expect(await contentsOf(records)).toEqual(before);
  });

  test.each([
    ['truncated', (key) => truncate(key)],
    ['gone', (key) => disk.database().delete(key)],
  ])('with both manifests %s, the launch stops and nothing is written', async (_, spoil) => {
    storedKeys(/manifest/).forEach(spoil);
    const before = new Map(disk.database());
    await expect(launch()).rejects.toMatchObject(failure('damaged'));
    expect(disk.database()).toEqual(before);
  });

  test('in a draft is told and set aside', async () => {
    await records.writeNote('draft', { farmerName: 'Asha Mwangi', village: 'A village with a long name' });
    const remains = truncate(storedKeys(/draft/)[0]);

    expect(await records.readNote('draft')).toBeNull();
    expect(records.problems).toEqual([problem('note-damaged', null)]);
    expect(JSON.parse(disk.database().get(storedKeys(/^damaged/)[0])).data).toBe(remains);
  });
});

test('what a newer release stored is refused and left alone', async () => {
  storedKeys(/./).forEach((key) => {
    disk.database().set(key, disk.database().get(key).replace(/"version":\d+/, '"version":999'));
  });
  const before = new Map(disk.database());
  await expect(launch()).rejects.toMatchObject(failure('newer-version'));
  expect(disk.database()).toEqual(before);
});

test('a failed write is told, changes nothing, and can be tried again', async () => {
  const before = new Map(disk.database());
  const edit = { ...farms[0], village: 'Uru' };
  records.events.length = 0;
  disk.fail('write');
  await expect(records.saveFarms(site.id, [edit])).rejects.toMatchObject(failure('write-failed'));
  await expect(records.deleteSite(site.id)).rejects.toMatchObject(failure('write-failed'));
  expect(disk.database()).toEqual(before);
  expect(records.events).toEqual([]);

  disk.mend();
  const [saved] = await records.saveFarms(site.id, [edit]);
  expect(await records.loadFarms(site.id)).toEqual(farms.with(0, saved));
});
