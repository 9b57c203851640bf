import { appendFileSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  Kysely, Migrator, PostgresDialect, SqliteDialect,
} from 'kysely';
import pg from 'pg';

import { ServerProblem } from '../errors.js';
import { migrations } from './migrations.js';

const sqliteFileIn = (dataDir) => resolve(dataDir, 'farmtrace.sqlite');

const sqliteDialect = (file) => {
  // Farmers' names and positions are for the server's own user alone.
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  appendFileSync(file, '', { mode: 0o600 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A phone forgets what the server acknowledged, so a commit must survive a power cut.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
};

const postgresDialect = (connectionString) => {
  if (!/^postgres(ql)?:\/\//.test(connectionString)) throw new Error('its address must start with postgres://');
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // The pool replaces a dropped connection; unheard, the event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
};

/** Names the database for the operator, without the password that its address may hold. */
export const describeDatabase = ({ dataDir, databaseUrl }) => (databaseUrl ? 'PostgreSQL at DATABASE_URL' : sqliteFileIn(dataDir));

/** PostgreSQL when `databaseUrl` is given, else SQLite in `dataDir`; migrated to this release. */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  let db;
  try {
    const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFileIn(dataDir));
    db = new Kysely({ dialect });
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db?.destroy();
    const place = describeDatabase({ dataDir, databaseUrl });
    throw /previously executed migration/.test(error.message)
      ? new ServerProblem('database-newer', place)
      : new ServerProblem('database-unusable', place, error.message || error.code);
  }
};
