import {
  aFarm, aSite, EARLY, LATE, manyFarms,
} from './support/records';
import { DATABASES, testServer } from './support/testServer';

const NONE = { sites: [], farms: [] };
const hoursAhead = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

describe.each(DATABASES)('push on %s', (_, newDatabase) => {
  let server;
  let phone;
  beforeAll(async () => {
    server = await testServer(await newDatabase());
  });
  beforeEach(async () => {
    phone = await server.newUser();
  });

  test('records come back as sent, with odd text and unknown fields, without syncState', async () => {
    const site = aSite({ name: 'a\u0000b \ud800 🌱 \'); drop table records; -- \\u0000 ካሳ', future: { list: [1, null] } });
    const farm = aFarm({ polygon: [[-1.6, 6.7], [-1.5, 6.7], [-1.5, 6.8], [-1.6, 6.7]] });
    expect(await phone.push({ sites: [{ ...site, syncState: 'pending' }], farms: [farm] }))
      .toEqual({ accepted: [site.id, farm.id], rejected: [], newer: NONE });
    const { sites, farms } = await phone.pull();
    expect({ sites, farms }).toEqual({ sites: [site], farms: [farm] });
  });

  test('two users with the same id keep their own records', async () => {
    const other = await server.newUser();
    const mine = aFarm();
    const theirs = { ...mine, farmerName: 'Kofi', updatedAt: LATE };
    await other.push({ farms: [theirs] });
    expect((await phone.push({ farms: [mine] })).newer).toEqual(NONE);
    expect((await phone.pull()).farms).toEqual([mine]);
    expect((await other.pull()).farms).toEqual([theirs]);
  });

  test.each([
    ['an older version', EARLY],
    ['a version of the same moment', LATE],
    ['an older version that reads later in its zone', '2026-03-02T10:00:00+03:00'],
  ])('%s is accepted, loses, and learns the winner', async (__, updatedAt) => {
    const winner = aFarm({ updatedAt: LATE });
    await phone.push({ farms: [winner] });
    expect(await phone.push({ farms: [{ ...winner, farmerName: 'Loser', updatedAt }] }))
      .toEqual({ accepted: [winner.id], rejected: [], newer: { sites: [], farms: [winner] } });
    expect((await phone.pull()).farms).toEqual([winner]);
  });

  test('a batch sent again changes nothing, whatever the order of its fields', async () => {
    const farm = aFarm();
    await phone.push({ farms: [farm] });
    const { cursor } = await phone.pull();
    const again = await phone.push({ farms: [Object.fromEntries(Object.entries(farm).reverse())] });
    expect(again).toEqual({ accepted: [farm.id], rejected: [], newer: NONE });
    expect((await phone.pull({ cursor })).farms).toEqual([]);
  });

  test('of one id sent twice in a batch, the later version stays', async () => {
    const early = aFarm();
    const late = { ...early, updatedAt: LATE };
    expect((await phone.push({ farms: [early, late, early] })).accepted).toEqual([early.id]);
    expect((await phone.pull()).farms).toEqual([late]);
  });

  test('a stale phone cannot bring a deleted farm back', async () => {
    const farm = aFarm();
    const deletion = {
      id: farm.id, siteId: farm.siteId, updatedAt: LATE, deleted: true,
    };
    await phone.push({ farms: [farm] });
    await phone.push({ farms: [deletion] });
    expect((await phone.push({ farms: [farm] })).newer.farms).toEqual([deletion]);
    expect((await phone.pull()).farms).toEqual([deletion]);
  });

  test('deleting a site leaves its farms', async () => {
    const farm = aFarm();
    await phone.push({ farms: [farm] });
    await phone.push({ sites: [{ id: farm.siteId, updatedAt: LATE, deleted: true }] });
    expect((await phone.pull()).farms).toEqual([farm]);
  });

  test('bad records are rejected with the cause, and the rest go in, plot rules aside', async () => {
    const good = [
      aFarm({ latitude: 95, farmerName: '' }),
      aFarm({ updatedAt: hoursAhead(23) }),
      aFarm({ latitude: null, longitude: null, declaredSize: null }),
      aFarm({ polygon: [[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]], computedAreaHa: null }),
    ];
    const bad = [
      [null, 'id must be'],
      [aFarm({ id: 'a\u0000' }), 'id must be'],
      [aFarm({ updatedAt: '1 March 2026' }), 'updatedAt must be'],
      [aFarm({ latitude: '6.7' }), 'latitude must be'],
      [aFarm({ polygon: [[1, 'a']] }), 'polygon must be'],
      [aFarm({ deleted: 'true' }), 'deleted must be'],
      [aFarm({ village: 'x'.repeat(512 * 1024) }), 'over 512 KB'],
      [aFarm({ updatedAt: hoursAhead(25) }), 'phone\'s clock', 'clock-ahead'],
    ];
    const { rejected } = await phone.push({ farms: [...bad.map(([record]) => record), ...good] });
    expect(rejected).toEqual(bad.map(([record, cause, code = 'bad-record']) => (
      { id: record?.id ?? null, code, message: expect.stringContaining(cause) })));
    expect((await phone.pull()).farms).toEqual(good);
  });

  test('an absurdly nested record is rejected alone', async () => {
    const deep = JSON.stringify(aFarm({ extra: 'HERE' })).replace('"HERE"', '['.repeat(50_000) + ']'.repeat(50_000));
    const good = aFarm();
    expect(await phone.push(`{"farms":[${deep},${JSON.stringify(good)}]}`))
      .toMatchObject({ accepted: [good.id], rejected: [{ code: 'bad-record' }] });
  });

  test.each([
    ['broken JSON', '{"farms":[', 400, 'bad-request'],
    ['farms that are no list', { farms: aFarm() }, 400, 'bad-request'],
    ['1,001 records', { sites: [aSite()], farms: manyFarms(1000) }, 413, 'body-too-large'],
  ])('%s is refused whole', async (__, body, status, code) => {
    expect(await server.call('/sync/push', { token: phone.token, body })).toMatchObject({ status, body: { code } });
    expect(await phone.pull()).toMatchObject(NONE);
  });
});
