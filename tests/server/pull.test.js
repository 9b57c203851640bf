import { openDatabase } from '../../server/database/open';
import { pushRecords } from '../../server/sync/push';
import {
  aFarm, LATE, manyFarms, pullAll,
} from './support/records';
import { askPostgres, DATABASES, testServer } from './support/testServer';

const pause = (ms) => new Promise((resolve) => {
  setTimeout(resolve, ms);
});
const idsOf = (farms) => farms.map(({ id }) => id).sort();

describe.each(DATABASES)('pull on %s', (name, newDatabase) => {
  let database;
  let server;
  let phone;
  beforeAll(async () => {
    database = await newDatabase();
    server = await testServer(database);
  });
  beforeEach(async () => {
    phone = await server.newUser();
  });
  afterEach(() => jest.restoreAllMocks());

  test('pages split records of one moment without skipping any', async () => {
    const farms = manyFarms(7);
    await phone.push({ farms });
    const all = await pullAll(phone, { limit: 3 });
    expect(all.farms).toEqual(farms);
    expect(all.pages.map(({ remaining }) => remaining)).toEqual([4, 1, 0]);
    const { cursor } = all;
    expect(await phone.pull({ cursor })).toMatchObject({ farms: [], more: false, cursor });
  });

  test('a page of large records ends at 2 MB', async () => {
    const farms = manyFarms(7, { village: 'x'.repeat(400_000) });
    await phone.push({ farms });
    expect((await pullAll(phone)).pages.map((page) => page.farms.length)).toEqual([5, 2]);
  });

  test('a record changed between two pages comes again', async () => {
    const [first, second] = manyFarms(2);
    await phone.push({ farms: [first, second] });
    const { cursor } = await phone.pull({ limit: 1 });
    const changed = { ...first, updatedAt: LATE };
    await phone.push({ farms: [changed] });
    expect((await phone.pull({ cursor })).farms).toEqual([second, changed]);
  });

  test('since means the time of receipt, so a late upload of an old edit is found', async () => {
    await phone.push({ farms: [aFarm({ updatedAt: LATE })] });
    await pause(5);
    const since = new Date().toISOString();
    const lateUpload = aFarm({ updatedAt: '2020-01-01T00:00:00.000Z' });
    await phone.push({ farms: [lateUpload] });
    expect((await phone.pull({ since })).farms).toEqual([lateUpload]);
  });

  test('nothing is skipped when the server\'s clock goes back', async () => {
    await phone.push({ farms: [aFarm()] });
    const { cursor } = await phone.pull();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3_600_000);
    const farm = aFarm();
    await phone.push({ farms: [farm] });
    expect((await phone.pull({ cursor })).farms).toEqual([farm]);
  });

  test('a cursor stays good on a database that has lost its latest records', async () => {
    await phone.push({ farms: manyFarms(5) });
    const { cursor } = await phone.pull();
    const afterLoss = await server.newUser();
    const farm = aFarm();
    await afterLoss.push({ farms: [farm] });
    expect((await afterLoss.pull({ cursor })).farms).toEqual([farm]);
  });

  test('a reader misses nothing while slow and quick pushes overtake each other', async () => {
    const batches = Array.from({ length: 24 }, (_, index) => manyFarms(index % 2 ? 1 : 300));
    const progress = { writing: true };
    const writers = Promise.all(batches.map((farms) => phone.push({ farms })))
      .finally(() => {
        progress.writing = false;
      });
    const seen = [];
    let cursor = '';
    for (let last = false; !last;) {
      last = !progress.writing;
      const read = await pullAll(phone, { cursor });
      seen.push(...read.farms);
      cursor = read.cursor;
    }
    await writers;
    expect(idsOf(seen)).toEqual(idsOf(batches.flat()));
  });

  // Two connections to one SQLite file would block each other's thread here.
  if (name === 'PostgreSQL') {
    test('a push that commits late is not passed by', async () => {
      const { body: { token, user } } = await server.register('late@example.org');
      const [slowFarm, quickFarm] = manyFarms(2);
      const reader = server.phoneWith(token);
      const db = await openDatabase(database);
      const open = await db.startTransaction().execute();
      const neverCommitting = { transaction: () => ({ execute: (work) => work(open) }) };
      await pushRecords(neverCommitting, user.id, { sites: [], farms: [slowFarm] });

      const quickPush = reader.push({ farms: [quickFarm] });
      await pause(300);
      const before = await reader.pull();
      await open.commit().execute();
      await Promise.all([quickPush, db.destroy()]);
      const after = await reader.pull({ cursor: before.cursor });
      expect([...before.farms, ...after.farms]).toEqual([slowFarm, quickFarm]);
    });

    test('the server carries on after the database drops its connections', async () => {
      const farm = aFarm();
      await phone.push({ farms: [farm] });
      await askPostgres(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`, database.databaseUrl);
      expect((await phone.pull()).farms).toEqual([farm]);
    });
  }

  test('20,000 farms go up and come back whole', async () => {
    const farms = manyFarms(20_000);
    for (let start = 0; start < farms.length; start += 1000) {
      await phone.push({ farms: farms.slice(start, start + 1000) });
    }
    expect(JSON.stringify((await pullAll(phone)).farms)).toBe(JSON.stringify(farms));
  });

  test.each([{ since: 'yesterday' }, { cursor: 'abc' }, { limit: '-1' }])('%j is a bad request', async (query) => {
    expect(await phone.pull(query)).toMatchObject({ code: 'bad-request' });
  });
});
