import { openDatabase } from '../../server/database/open';
import { MAX_MARKS } from '../../server/limits';
import {
  aFarm, LATE, manyFarms, pullAll,
} from './support/records';
import { DATABASES, testServer } from './support/testServer';

const LARGE = { village: 'x'.repeat(400_000) };
const deletionOf = ({ id, siteId }, updatedAt) => ({
  id, siteId, updatedAt, deleted: true,
});

describe.each(DATABASES)('bounds on %s', (_, newDatabase) => {
  let database;
  let server;
  let phone;
  beforeAll(async () => {
    database = await newDatabase();
    server = await testServer({ ...database, quotaMb: 20 });
  });
  beforeEach(async () => {
    phone = await server.newUser();
  });

  const fill = async (count) => {
    const farms = manyFarms(count, LARGE);
    const replies = [];
    for (let at = 0; at < count; at += 15) {
      replies.push(await phone.push({ farms: farms.slice(at, at + 15) }));
    }
    return { farms, rejected: replies.flatMap(({ rejected }) => rejected) };
  };
  const piece = (path, text) => server.call(`/sync/pieces/${path}`, { token: phone.token, body: text && { text } });

  test('only the latest marks are kept, and an older one counts as a rollback', async () => {
    const { token, user } = (await server.register('marks@example.org')).body;
    const owner = server.phoneWith(token);
    const db = await openDatabase(database);
    await db.insertInto('marks')
      .values(Array.from({ length: MAX_MARKS }, (__, at) => ({ user_id: user.id, sequence: at + 1 })))
      .execute();
    await db.destroy();
    for (const farm of manyFarms(2)) await owner.push({ farms: [farm] });
    expect(await owner.pull({ mark: '1' })).toMatchObject({ code: 'rolled-back' });
    expect((await owner.pull({ mark: '2' })).farms).toHaveLength(2);
  });

  test('stale records are all accepted, with at most 2 MB of winners in the reply', async () => {
    const { farms } = await fill(50);
    const reply = await phone.push({ farms: farms.map((farm) => deletionOf(farm, '2020-01-01T00:00:00Z')) });
    expect(reply).toMatchObject({ rejected: [], more: true });
    expect([reply.accepted.length, reply.newer.farms.length]).toEqual([50, 5]);
  });

  test('records that would make the server read too much go in when sent again', async () => {
    const { farms } = await fill(50);
    const deletions = farms.map((farm) => deletionOf(farm, LATE));
    const { rejected } = await phone.push({ farms: deletions });
    expect(new Set(rejected.map(({ code }) => code))).toEqual(new Set(['send-again']));
    expect((await phone.push({ farms: deletions })).rejected).toEqual([]);
  });

  test('a full account is refused more, in words, and has room again after a deletion', async () => {
    const { farms, rejected } = await fill(54);
    expect(rejected).toMatchObject(Array(2).fill({ code: 'quota-exceeded', message: expect.stringContaining('20 MB') }));
    expect(await piece('lot/text-0', LARGE.village)).toMatchObject({ status: 403, body: { code: 'quota-exceeded' } });
    expect((await (await server.newUser()).push({ farms: [farms[53]] })).rejected).toEqual([]);

    await phone.push({ farms: [deletionOf(farms[0], LATE)] });
    expect((await phone.push({ farms: [farms[53]] })).rejected).toEqual([]);
  });

  test('a record nested 2,000 deep is rejected, however often it comes', async () => {
    const deep = JSON.stringify(aFarm({ extra: 'HERE' })).replace('"HERE"', '['.repeat(2000) + ']'.repeat(2000));
    const refusal = { code: 'bad-record' };
    expect(await phone.push(`{"farms":[${deep},${deep}]}`)).toMatchObject({ accepted: [], rejected: [refusal, refusal] });
  });

  test('a lot goes in only after its pieces, which are its owner’s alone and go with it', async () => {
    const lot = { id: 'lot', updatedAt: LATE, texts: { members: { id: 'text', pieces: 1, length: 3 } } };
    const push = (record) => phone.push({ lots: [record], mark: '0' });
    expect((await push(lot)).rejected).toMatchObject([{ code: 'pieces-missing' }]);
    await piece('lot/text-0', 'M\u0000\ud800');
    await piece('lot/text-0', 'another');
    expect((await push(lot)).accepted).toEqual(['lot']);
    expect((await piece('lot/text-0')).body).toEqual({ text: 'M\u0000\ud800' });
    expect((await server.call('/sync/pieces/lot/text-0', await server.newUser())).status).toBe(404);
    expect((await pullAll(phone)).pages[0].lots).toBeUndefined();

    await push({
      id: 'lot', updatedAt: LATE, deleted: true, editIds: { deleted: ['a'] },
    });
    expect((await piece('lot')).body).toEqual({ ids: [] });
  });

  test('with a mark, a record replaces only one that it has seen', async () => {
    const first = aFarm({ editIds: { village: ['a'] } });
    const { mark } = await phone.push({ farms: [first], mark: '0' });
    const next = (ids) => ({
      ...first, updatedAt: LATE, changedAt: { rest: first.updatedAt }, editIds: { village: ids },
    });
    expect(await phone.push({ farms: [next(['b'])], mark })).toMatchObject({
      accepted: [], rejected: [{ code: 'changed-since' }], newer: { farms: [first] },
    });
    expect((await phone.push({ farms: [next(['a', 'b'])], mark })).accepted).toEqual([first.id]);
    expect(await phone.pull({ mark })).toMatchObject({ farms: [next(['a', 'b'])] });
    expect(await phone.pull({ mark: '17' })).toMatchObject({ code: 'rolled-back' });
  });
});
