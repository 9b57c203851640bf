import { newId } from '../../src/models/ids';
import { disk } from '../support/native/asyncStorage';
import {
  contentsOf, killedAtCall, launch, manyFarms, siteWith,
} from './support';

const SESSION = { token: 'token', serverUrl: 'https://example.org', user: { id: 'user' } };
const LATER = '2099-01-01T00:00:00.000Z';

let site;
let farms;
let before;
let stored;
beforeEach(async () => {
  disk.reset();
  const records = await launch();
  await records.beginSession(SESSION);
  ({ site, farms } = await siteWith(records, 250));
  for (let count = 0; count < 60; count += 1) await siteWith(records, 1, `Site ${count}`);
  before = await contentsOf(records);
  stored = new Map(disk.database());
});

const startAgain = () => {
  disk.reset();
  stored.forEach((value, key) => disk.database().set(key, value));
  return launch();
};

const importFile = (records, options) => records.saveImport(site.id, {
  edits: [{ ...farms[0], village: 'Uru' }, ...manyFarms(3000, 250)].map((after) => ({ before: null, after })),
  job: { fileName: 'plots.csv' },
}, options);

const restoreBy = (mode) => (records) => {
  const byId = (list) => new Map(list.map((record) => [record.id, { ...record, updatedAt: LATER }]));
  const added = manyFarms(3000, 250).map((farm) => ({ ...farm, id: newId(), siteId: site.id }));
  const remote = {
    sites: byId(before.sites), farms: byId([...before.farms, ...added]), lots: byId([]), clock: { skew: 0 },
  };
  return records.takeAll(SESSION, remote, { mode, follows: true });
};

describe.each([
  ['an import', importFile],
  ['a merge', restoreBy('merge')],
  ['a replace', restoreBy('replace')],
])('%s', (_, work) => {
  test('killed at any step lands whole or not at all, and leaves no litter', async () => {
    const outcomes = new Set();
    let finished = false;
    for (let step = 1; !finished; step += 1) {
      const doomed = await startAgain();
      finished = await killedAtCall(step, () => work(doomed));
      const records = await launch();
      const after = await contentsOf(records);
      const landed = after.farms.length > before.farms.length;
      outcomes.add(landed);

      expect(records.problems).toEqual([]);
      if (landed) {
        expect(after.farms).toHaveLength(before.farms.length + 3000);
        expect(after.farms).not.toContainEqual(farms[0]);
      } else {
        expect(disk.database()).toEqual(stored);
      }
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test('on a disk that fills up at any write says so and changes nothing', async () => {
    disk.calls = [];
    await work(await launch());
    const writes = disk.calls.filter(({ operation }) => operation === 'write').length;
    expect(writes).toBeGreaterThan(2);

    for (let allowed = 0; allowed < writes; allowed += 1) {
      const records = await startAgain();
      disk.beforeCall = () => {
        if (disk.calls.filter(({ operation }) => operation === 'write').length > allowed
          && disk.calls.at(-1).operation === 'write') throw new Error('disk full');
      };
      await expect(work(records)).rejects.toMatchObject({ code: 'write-failed' });
      expect(disk.database()).toEqual(stored);
    }
  });
});

test('a cancelled import leaves the site as it was', async () => {
  const stopper = new AbortController();
  const onProgress = (progress) => progress > 0.6 && stopper.abort();
  await expect(importFile(await launch(), { onProgress, signal: stopper.signal }))
    .rejects.toMatchObject({ name: 'AbortError' });
  expect(disk.database()).toEqual(stored);
});
