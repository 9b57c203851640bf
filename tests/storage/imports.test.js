import { reviseFarm } from '../../src/plots/checks/revise';
import { storeImport } from '../../src/services/storeImport';
import { collectionOf, previewOf, tableOf } from '../plots/support/files';
import { rectangle } from '../plots/support/shapes';
import { disk } from '../support/native/asyncStorage';
import {
  contentsOf, farmFields, launch, manyFarms, siteWith, storedKeys,
} from './support';

const edit = (before, changes) => ({ before, after: reviseFarm(before, changes).farm });
const added = (farms) => farms.map((after) => ({ before: null, after }));
const villagesOf = async (records) => (await records.loadFarms(site.id)).map(({ village }) => village);

let records;
let site;
let farms;
beforeEach(async () => {
  disk.reset();
  records = await launch();
  ({ site, farms } = await siteWith(records, 3));
});

const saveImport = (edits, more, control) => records.saveImport(site.id, { edits, job: { fileName: 'a.csv' }, ...more }, control);

test('an edit writes only its own fields, over what was stored since it was made', async () => {
  await records.editFarms(site.id, [edit(farms[0], { village: 'Uru' })]);
  await saveImport([edit(farms[0], { district: 'Hai' })]);
  expect((await records.loadFarms(site.id))[0]).toMatchObject({ village: 'Uru', district: 'Hai' });
});

test('undo takes back an import after a restart, and names the farms that were edited since', async () => {
  const job = await saveImport([
    ...farms.slice(0, 2).map((farm) => edit(farm, { village: 'Uru', ownColumns: { Phone: '0244' } })),
    ...added(manyFarms(2, 3)),
  ]);
  const now = await records.loadFarms(site.id);
  await records.editFarms(site.id, [edit(now[1], { district: 'Hai' }), edit(now[4], { village: 'Mweka' })]);

  const again = await launch();
  expect((await again.undoImport(site.id, job.id)).map(({ farmerName }) => farmerName)).toEqual(['Farmer 1', 'Farmer 4']);
  expect(await villagesOf(again)).toEqual(['Kibo', 'Uru', 'Kibo', 'Mweka']);
  expect((await again.loadFarms(site.id))[0].ownColumns).toBeUndefined();
  expect(await again.listImportJobs(site.id)).toMatchObject([{ canUndo: false, isUndone: true }]);
  await expect(again.undoImport(site.id, job.id)).rejects.toMatchObject({ code: 'undo-gone' });
});

test.each([0, 1])('undo leaves both parts of a split plot when part %d was edited since', async (part) => {
  const inParts = (west) => ({ type: 'MultiPolygon', coordinates: [0, 200].map((south) => [rectangle(west, south, 90, 90)]) });
  const text = collectionOf([[{ name: 'Ama' }, inParts(1000)], [{ name: 'Yaw' }, inParts(2000)]]);
  const job = await storeImport(records, {
    siteId: site.id, fileName: 'a.geojson', table: tableOf(text), preview: previewOf(text, { repair: true }),
  }, {});
  const imported = async () => (await records.loadFarms(site.id)).slice(farms.length);
  const parts = await imported();
  expect(parts.map(({ farmerName }) => farmerName)).toEqual(['Ama', 'Ama', 'Yaw', 'Yaw']);
  await records.editFarms(site.id, [edit(parts[part], { village: 'Uru' })]);

  expect(await records.undoImport(site.id, job.id)).toMatchObject([{ id: parts[part].id }]);
  expect((await imported()).map(({ id }) => id)).toEqual([parts[0].id, parts[1].id]);
});

test('only the last import can be undone, and the last ten keep their refused rows', async () => {
  for (let count = 0; count < 12; count += 1) {
    await saveImport(added([farmFields(10 + count)]), { refusedFile: `${count} ${'🌱'.repeat(15000)}` });
  }
  const jobs = await (await launch()).listImportJobs(site.id);
  expect(jobs.map(({ canUndo }) => canUndo)).toEqual([true, ...Array(11).fill(false)]);
  expect(jobs.map(({ hasRefusedFile }) => hasRefusedFile)).toEqual([...Array(10).fill(true), false, false]);
  expect(await records.readRefusedFile(jobs[1])).toBe(`10 ${'🌱'.repeat(15000)}`);
  expect(storedKeys(/attachment-/)).toHaveLength(11);
});

test('a cancelled update leaves the site and the last undo as they were', async () => {
  const first = await saveImport(added(manyFarms(3000, 3)));
  const before = await contentsOf(records);
  const stopper = new AbortController();
  const control = { signal: stopper.signal, onProgress: (share) => share > 0.5 && stopper.abort() };
  await expect(saveImport(before.farms.map((farm) => edit(farm, { village: 'Uru' })), {}, control))
    .rejects.toMatchObject({ name: 'AbortError' });
  expect(await contentsOf(await launch())).toEqual(before);
  expect(await records.undoImport(site.id, first.id)).toEqual([]);
  expect(await villagesOf(records)).toHaveLength(3);
});
