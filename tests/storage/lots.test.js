import { disk } from '../support/native/asyncStorage';
import {
  killedAtCall, launch, storedKeys, truncate,
} from './support';

const LONG = `${'"Ama",é🌱\n'.repeat(40000)}\ud800 end`;

let records;
beforeEach(async () => {
  disk.reset();
  records = await launch();
});

test('a lot keeps its fields, texts and revisions, and counts as pending', async () => {
  const { id } = await records.saveLot({ name: 'March', buyer: 'Nord' }, { members: 'M-1\nM-2', none: '' });
  await records.saveLot({ id, name: 'April' });
  await records.addRevision(id, { plots: 2 }, { 'april.geojson': LONG });

  const next = await launch();
  const [lot] = await next.listLots();
  expect(lot).toMatchObject({ name: 'April', buyer: 'Nord', revisions: [{ plots: 2 }] });
  expect(await next.readText(lot.texts.members)).toBe('M-1\nM-2');
  expect(await next.readText(lot.texts.none)).toBe('');
  expect(await next.readText(lot.revisions[0].texts['april.geojson'])).toBe(LONG);
  expect(next.pendingCount()).toBe(1);
  expect(records.events.filter(({ type }) => type === 'lots')).toHaveLength(3);
});

test('a text that is replaced, and a deleted lot, leave no pieces', async () => {
  const { id } = await records.saveLot({ name: 'March' }, { members: LONG });
  await records.saveLot({ id }, { members: 'M-1' });
  expect(storedKeys(/piece-/)).toHaveLength(1);

  await records.deleteLot(id);
  expect(storedKeys(/piece-/)).toEqual([]);
  expect(await records.readLot(id)).toBeNull();
  await expect(records.saveLot({ id, name: 'April' })).rejects.toMatchObject({ code: 'lot-missing' });
});

test('a revision is whole or absent wherever the app is killed', async () => {
  const { id } = await records.saveLot({ name: 'March' });
  const attempt = async (nth) => {
    const finished = await killedAtCall(nth, () => records.addRevision(id, {}, { file: LONG.repeat(3) }));
    records = await launch();
    const { revisions } = await records.readLot(id);
    for (const { texts } of revisions) expect(await records.readText(texts.file)).toBe(LONG.repeat(3));
    if (revisions.length === 0) expect(storedKeys(/piece-/)).toEqual([]);
    return finished || revisions.length > 0;
  };
  let nth = 1;
  while (!await attempt(nth)) nth += 1;
  expect(nth).toBeGreaterThan(3);
});

test('a damaged lot is told of, and its pieces are left alone', async () => {
  await records.saveLot({ name: 'March' }, { members: 'M-1' });
  truncate(storedKeys(/lot-/)[0]);
  const next = await launch();
  expect(next.problems).toMatchObject([{ code: 'damaged' }]);
  expect(storedKeys(/piece-/)).toHaveLength(1);
});

test('a lot that would not fit the server is refused', async () => {
  await expect(records.saveLot({ name: 'é'.repeat(200001) })).rejects.toMatchObject({ code: 'lot-too-large' });
  expect(await records.listLots()).toEqual([]);
});
