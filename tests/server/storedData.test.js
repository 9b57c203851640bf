import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { aSite } from './support/records';
import { askPostgres, DATABASES, testServer } from './support/testServer';

const fixture = (name) => readFileSync(`tests/server/fixtures/${name}`, 'utf8');
// The fixtures' tokens would lapse.
const SOON_AFTER_RELEASE = Date.parse('2027-01-07');

const filled = async (database, statements) => {
  if (database.databaseUrl) await askPostgres(statements, database.databaseUrl);
  else new Sqlite(join(database.dataDir, 'farmtrace.sqlite')).exec(statements).close();
  return database;
};

describe.each(DATABASES)('stored data on %s', (_, newDatabase) => {
  afterEach(() => jest.restoreAllMocks());

  const opened = async (release, options) => {
    jest.spyOn(Date, 'now').mockReturnValue(SOON_AFTER_RELEASE);
    const database = await filled(await newDatabase(), fixture(`${release}.sql`));
    const server = await testServer({ ...database, ...options });
    return { server, expected: JSON.parse(fixture(`${release}.json`)) };
  };

  test.each(['0.1.0', '0.2.0'])('accounts, tokens, records and cursors of release %s still work', async (release) => {
    const { server, expected } = await opened(release);
    const { email, password } = expected.credentials;
    expect((await server.login(email, password)).body.user).toEqual(expected.user);

    const phone = server.phoneWith(expected.token);
    const { sites, farms } = await phone.pull();
    expect({ sites, farms }).toEqual({ sites: expected.sites, farms: expected.farms });
    expect((await phone.pull({ cursor: expected.cursorAfterFirstFarm })).farms).toEqual(farms.slice(1));
  });

  test('what release 0.1.0 stored counts towards the quota', async () => {
    const { server, expected } = await opened('0.1.0', { quotaMb: 2500 / 2 ** 20 });
    const { rejected } = await server.phoneWith(expected.token).push({ sites: [aSite()] });
    expect(rejected).toMatchObject([{ code: 'quota-exceeded' }]);
  });

  test('lots, their pieces and marks of release 0.2.0 still work', async () => {
    const { server, expected: { token, mark, ...expected } } = await opened('0.2.0');
    expect(await server.phoneWith(token).pull({ mark })).toMatchObject({ lots: expected.lots, mark });
    for (const [path, text] of Object.entries(expected.pieces)) {
      expect((await server.call(`/sync/pieces/${path}`, { token })).body).toEqual({ text });
    }
  });

  test('a database of a later release is refused', async () => {
    const later = `${fixture('0.1.0.sql')} insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z');`;
    await expect(testServer(await filled(await newDatabase(), later))).rejects.toMatchObject({ code: 'database-newer' });
  });
});
