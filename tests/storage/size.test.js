// The mock disk refuses a value over 256 KB and a call with over 500 keys, as Android may.
import { newId } from '../../src/models/ids';
import { disk } from '../support/native/asyncStorage';
import {
  farmFields, launch, siteWith, storedKeys,
} from './support';

let records;
beforeEach(async () => {
  disk.reset();
  records = await launch();
});

const keysTouched = async (operation, work) => {
  disk.calls = [];
  await work();
  return disk.calls.filter((call) => call.operation === operation).map(({ keys }) => keys);
};
const like = (pattern) => expect.stringMatching(pattern);

test('among 20,000 farms, a save reads and writes one bucket and a summary', async () => {
  const { site, farms } = await siteWith(records, 20000);
  records = await launch();
  await records.loadFarms(site.id);

  for (const farm of [farmFields(0), farmFields(0, { id: newId() }), { ...farms[9000], village: 'Uru' }]) {
    expect(await keysTouched('write', records.saveFarms.bind(null, site.id, [farm])))
      .toEqual([[like(/farms-/), like(/site-/)]]);
    expect(disk.calls.filter(({ operation }) => operation === 'read').length).toBeLessThanOrEqual(3);
  }
  expect(await records.loadFarms(site.id)).toHaveLength(20002);
});

test('launch reads the manifest and the summaries only', async () => {
  await siteWith(records, 500);
  await siteWith(records, 500);
  expect(await keysTouched('read', launch)).toEqual([['manifest'], [like(/site-/), like(/site-/)]]);
});

test('boundaries of 5,000 corners come back whole', async () => {
  const polygon = Array.from({ length: 5001 }, (_, index) => [-100.123456 - index / 1e6, -10.654321]);
  const { site } = await siteWith(records, 50);
  const saved = await records.saveFarms(site.id, [1, 2, 3].map((number) => farmFields(number, { polygon })));
  expect((await (await launch()).loadFarms(site.id)).slice(50)).toEqual(saved);
});

test('an import job with 20,000 errors comes back whole, in any script', async () => {
  const errors = Array.from({ length: 20000 }, (_, row) => ({ row, message: `緯度 ${'🌱'.repeat(40)} ${row}` }));
  const { site } = await siteWith(records, 0);
  const job = await records.saveImport(site.id, { edits: [], job: {}, errors });
  expect(await (await launch()).readImportErrors(job)).toEqual(errors);
});

test('6,000 sites can be restored in one commit, and opened', async () => {
  const session = { token: 'token', serverUrl: 'https://example.org', user: { id: 'user' } };
  await records.beginSession(session);
  const sites = Array.from({ length: 6000 }, (_, index) => ({
    id: newId(), name: `Site ${index}`, updatedAt: '2026-01-01T00:00:00.000Z', deleted: false,
  }));
  const remote = { sites: new Map(sites.map((site) => [site.id, site])), farms: new Map(), lots: new Map() };
  await records.takeAll(session, remote, { mode: 'merge', follows: true });
  await records.saveSite({ name: 'One more' });

  expect((await launch()).summaries()).toHaveLength(6001);
  expect(storedKeys(/site-/)).toHaveLength(6001);
});
