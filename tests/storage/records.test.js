import { newId } from '../../src/models/ids';
import { checkSite } from '../../src/models/site';
import { disk } from '../support/native/asyncStorage';
import {
  contentsOf, farmFields, launch, manyFarms, setClock, siteWith, sortedById, storedKeys,
} from './support';

const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

let records;
beforeEach(async () => {
  disk.reset();
  records = await launch();
});
afterEach(() => jest.useRealTimers());

test('sites and farms are stamped, and are there after a restart', async () => {
  const site = await records.saveSite({ name: ' North Ridge ', village: 'Kibo', phone: '' });
  const [farm] = await records.saveFarms(site.id, [farmFields(1)]);

  expect(site).toMatchObject({
    id: expect.stringMatching(UUID), name: 'North Ridge', phone: null, deleted: false, syncState: 'pending',
  });
  expect(farm).toMatchObject({ id: expect.stringMatching(UUID), siteId: site.id, createdAt: farm.updatedAt });
  const again = await launch();
  expect(again.summaries()).toEqual([{
    site, farmCount: 1, pendingCount: 2, editedAt: farm.updatedAt,
  }]);
  expect(await again.loadFarms(site.id)).toEqual([farm]);
});

test('an edit replaces its farm, also when the site has not been loaded since launch', async () => {
  const { site, farms } = await siteWith(records, 400);
  const again = await launch();
  const [edit] = await again.saveFarms(site.id, [{ ...farms[200], farmerName: 'Asha' }]);

  expect(edit.createdAt).toBe(farms[200].createdAt);
  expect(await again.loadFarms(site.id)).toEqual(farms.with(200, edit));
  expect(again.events.at(-1)).toEqual({
    type: 'farms', siteId: site.id, put: [edit], removed: [],
  });
});

test('an edit is later than the version it changed, even if the clock went back', async () => {
  const { site, farms: [farm] } = await siteWith(records, 1);
  setClock('2001-01-01');
  const [edit] = await records.saveFarms(site.id, [farm]);
  const renamed = await records.saveSite({ id: site.id, name: 'South Ridge' });

  expect(Date.parse(edit.updatedAt)).toBe(Date.parse(farm.updatedAt) + 1);
  expect(Date.parse(renamed.updatedAt)).toBe(Date.parse(site.updatedAt) + 1);
});

test('a draft that is saved again after a restart makes one farm', async () => {
  const { site } = await siteWith(records, 300);
  const draft = farmFields(900, { id: newId() });
  await records.saveFarms(site.id, [draft]);
  const again = await launch();
  await again.saveFarms(site.id, [draft]);

  expect((await again.loadFarms(site.id)).filter(({ id }) => id === draft.id)).toHaveLength(1);
});

test('a farm that is moved stays in its new site, also when an older form then saves it', async () => {
  const { site, farms } = await siteWith(records, 3);
  const other = await records.saveSite({ name: 'South Ridge' });
  await records.moveFarms(site.id, [farms[0].id], other.id);

  expect(records.summaries().map(({ farmCount }) => farmCount)).toEqual([2, 1]);
  expect(records.events.slice(-2)).toMatchObject([
    { siteId: site.id, removed: [farms[0].id] }, { siteId: other.id, put: [{ id: farms[0].id }] },
  ]);
  const again = await launch();
  await again.saveFarms(site.id, [farms[0]]);
  expect(again.summaries().map(({ farmCount }) => farmCount)).toEqual([2, 1]);
});

test('deletions wait for a backup, with nothing of the farmer kept', async () => {
  const { site, farms } = await siteWith(records, 3);
  await records.deleteFarms(site.id, [farms[0].id]);
  expect(await records.loadFarms(site.id)).toEqual(farms.slice(1));

  await records.deleteSite(site.id);
  const again = await launch();
  expect(again.summaries()).toEqual([]);
  expect(again.pendingCount()).toBe(4);
  expect([...disk.database().values()].join()).not.toContain('Farmer');
});

test('saves that are made at once all land', async () => {
  const { site } = await siteWith(records, 0);
  const saved = await Promise.all(manyFarms(30).map((farm) => records.saveFarms(site.id, [farm])));
  expect((await contentsOf(await launch())).farms).toEqual(sortedById(saved.flat()));
});

test('saving into a site that is gone is refused', async () => {
  await expect(records.saveFarms(newId(), [farmFields(1)])).rejects.toMatchObject({ code: 'site-missing' });
});

test('import jobs are listed newest first, even one that added nothing', async () => {
  const { site } = await siteWith(records, 0);
  const edits = manyFarms(2).map((after) => ({ before: null, after }));
  await records.saveImport(site.id, { edits, job: { fileName: 'first.csv' } });
  await records.saveImport(site.id, { edits: [], job: { fileName: 'second.csv' } });

  expect(await (await launch()).listImportJobs(site.id)).toMatchObject([
    { fileName: 'second.csv', siteId: site.id, id: expect.stringMatching(UUID) }, { fileName: 'first.csv' },
  ]);
});

test('notes are written in call order, and a removed one leaves nothing behind', async () => {
  records.writeNote('draft', { text: 'x'.repeat(300000) });
  records.writeNote('draft', { corners: 2 });
  expect(await records.readNote('draft')).toEqual({ corners: 2 });

  await records.removeNote('draft');
  expect(await records.readNote('draft')).toBeNull();
  expect(storedKeys(/draft/)).toEqual([]);
});

test.each([
  [{ name: '  ' }, { name: 'required' }],
  [{ name: 'é'.repeat(81) }, { name: 'too-long' }],
  [{ name: 'A', email: 'asha', phone: 'none' }, { email: 'invalid', phone: 'invalid' }],
  [{ name: '🌱'.repeat(80), email: ' a@b.org ', phone: '+255 (0)75-123 456' }, {}],
])('a site is checked: case %#', (fields, problems) => {
  expect(checkSite(fields)).toEqual(problems);
});
