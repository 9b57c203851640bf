import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

// Each gives the server's `options`, and what its operator can do while it is stopped.

const { TEST_DATABASE_URL } = process.env;

export const sqlite = () => {
  const folder = mkdtempSync(join(tmpdir(), 'farmtrace-sync-'));
  const [dataDir, copy] = [join(folder, 'data'), join(folder, 'copy')];
  const replace = (to, from) => {
    rmSync(to, { recursive: true, force: true });
    if (from) cpSync(from, to, { recursive: true });
  };
  return {
    options: { dataDir },
    empty: () => replace(dataDir),
    copy: () => replace(copy, dataDir),
    putBack: () => replace(dataDir, copy),
    remove: () => replace(folder),
  };
};

const postgres = () => {
  const name = `farmtrace_${randomUUID().replaceAll('-', '')}`;
  const ask = async (...statements) => {
    const client = new pg.Client(TEST_DATABASE_URL);
    await client.connect();
    for (const statement of statements) await client.query(statement);
    await client.end();
  };
  const drop = (database) => `drop database if exists ${database} with (force)`;
  const replace = (to, from = 'template1') => ask(drop(to), `create database ${to} template ${from}`);
  return {
    options: { databaseUrl: TEST_DATABASE_URL.replace(/[^/]*(?=\?|$)/, name) },
    empty: () => replace(name),
    copy: () => replace(`${name}_copy`, name),
    putBack: () => replace(name, `${name}_copy`),
    remove: () => ask(drop(name), drop(`${name}_copy`)),
  };
};

export const DATABASES = [['SQLite', sqlite], ...(TEST_DATABASE_URL ? [['PostgreSQL', postgres]] : [])];
