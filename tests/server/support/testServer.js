import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { startServer } from '../../../server/start';

const { TEST_DATABASE_URL } = process.env;

export const PASSWORD = 'correct horse';

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'farmtrace-'));
  cleanUps.push(() => rmSync(folder, { recursive: true }));
  return folder;
};

export const askPostgres = async (statement, databaseUrl = TEST_DATABASE_URL) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

export const newSqlite = async () => ({ dataDir: scratchFolder() });

export const newPostgres = async () => {
  const name = `farmtrace_${randomUUID().replaceAll('-', '')}`;
  await askPostgres(`create database ${name}`);
  cleanUps.push(() => askPostgres(`drop database ${name} with (force)`));
  return { databaseUrl: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href };
};

/** For describe.each: a name, and a function that makes an empty database. */
export const DATABASES = [['SQLite', newSqlite], ...(TEST_DATABASE_URL ? [['PostgreSQL', newPostgres]] : [])];

export const clientOf = (url) => {
  const call = async (path, { token, body, headers } = {}) => {
    const response = await fetch(url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  };
  const register = (email, password = PASSWORD) => call('/auth/register', { body: { email, password } });
  const login = (email, password = PASSWORD, headers = {}) => call('/auth/login', { body: { email, password }, headers });
  const phoneWith = (token) => ({
    token,
    push: async (batch) => (await call('/sync/push', { token, body: batch })).body,
    pull: async (query) => (await call(`/sync/pull?${new URLSearchParams(query)}`, { token })).body,
  });
  const newUser = async () => phoneWith((await register(`${randomUUID()}@example.org`)).body.token);
  return {
    call, register, login, phoneWith, newUser,
  };
};

/** A real server on loopback, closed when the test file ends. */
export const testServer = async (options) => {
  const server = await startServer(options);
  cleanUps.push(server.close);
  return { ...server, ...clientOf(server.url) };
};
