import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import expected from './fixtures/0.1.0.json';
import { askPostgres, DATABASES, testServer } from './support/testServer';

const DUMP = readFileSync('tests/server/fixtures/0.1.0.sql', 'utf8');

const filled = async (database, statements) => {
  if (database.databaseUrl) await askPostgres(statements, database.databaseUrl);
  else new Sqlite(join(database.dataDir, 'farmtrace.sqlite')).exec(statements).close();
  return database;
};

describe.each(DATABASES)('stored data on %s', (_, newDatabase) => {
  test('accounts, tokens, records and cursors of release 0.1.0 still work', async () => {
    const server = await testServer(await filled(await newDatabase(), DUMP));
    const { email, password } = expected.credentials;
    expect((await server.login(email, password)).body.user).toEqual(expected.user);

    const phone = server.phoneWith(expected.token);
    const { sites, farms } = await phone.pull();
    expect({ sites, farms }).toEqual({ sites: expected.sites, farms: expected.farms });
    expect((await phone.pull({ cursor: expected.cursorAfterFirstFarm })).farms).toEqual(farms.slice(1));
  });

  test('a database of a later release is refused', async () => {
    const later = `${DUMP} insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z');`;
    await expect(testServer(await filled(await newDatabase(), later))).rejects.toMatchObject({ code: 'database-newer' });
  });
});
