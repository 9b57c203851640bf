import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  mkdirSync, readFileSync, statSync, writeFileSync,
} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { newSqlite, scratchFolder, testServer } from './support/testServer';

const serverWith = async (options) => testServer({ ...await newSqlite(), ...options });
const refusal = (code, cause = '') => ({ code, message: expect.stringContaining(cause) });

const mbtilesOf = (format) => {
  const file = join(scratchFolder(), 'map.mbtiles');
  new Sqlite(file).exec(`
    create table metadata (name text, value text);
    insert into metadata values ('format', '${format}');
    create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
    insert into tiles values (2, 1, 3, cast('north' as blob)), (2, 1, 0, cast('south' as blob));
  `).close();
  return file;
};

const newCertificate = () => {
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => join(scratchFolder(), name));
  execFileSync('openssl', [
    'req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=localhost', '-addext', 'subjectAltName=IP:127.0.0.1',
    '-out', certFile, '-keyout', keyFile,
  ], { stdio: 'pipe' });
  return { certFile, keyFile };
};

describe('tiles', () => {
  test('come from the MBTiles file without a token, rows counted from the north', async () => {
    const { call } = await serverWith({ tilesFile: mbtilesOf('jpg') });
    const { body, headers } = await call('/tiles/2/1/0');
    expect([body, headers.get('content-type')]).toEqual(['north', 'image/jpeg']);
    expect((await call('/tiles/2/1/3')).body).toBe('south');
    for (const path of ['2/1/1', '9999/1/1', 'a/b/c']) expect((await call(`/tiles/${path}`)).status).toBe(404);
  });

  test('are absent without a file', async () => {
    const { call } = await serverWith();
    expect(await call('/tiles/2/1/0')).toMatchObject({ status: 404, body: { code: 'not-found' } });
  });

  test('a vector, foreign or missing file stops the start', async () => {
    await expect(serverWith({ tilesFile: mbtilesOf('pbf') })).rejects.toMatchObject(refusal('bad-tiles', '"pbf"'));
    await expect(serverWith({ tilesFile: 'package.json' })).rejects.toMatchObject(refusal('bad-tiles'));
    await expect(serverWith({ tilesFile: 'nowhere.mbtiles' })).rejects.toMatchObject(refusal('bad-tiles'));
  });
});

describe('TLS', () => {
  test.each(['0.0.0.0', '::', '', '127.example.org'])('plain HTTP on host "%s" is refused', async (host) => {
    await expect(serverWith({ host })).rejects.toMatchObject(refusal('tls-required', '--behind-proxy'));
  });

  test('with a certificate the server speaks HTTPS', async () => {
    const certificate = newCertificate();
    const { url } = await serverWith(certificate);
    const response = await new Promise((resolve, reject) => {
      https.get(`${url}/health`, { ca: readFileSync(certificate.certFile) }, resolve).on('error', reject);
    });
    expect(response.statusCode).toBe(204);
    expect(response.headers['strict-transport-security']).toMatch(/^max-age=/);
  });

  test('a key that is missing, unreadable or of another certificate stops the start', async () => {
    const { certFile } = newCertificate();
    for (const keyFile of [undefined, 'package.json', 'nowhere.pem', newCertificate().keyFile]) {
      await expect(serverWith({ certFile, keyFile })).rejects.toMatchObject(refusal('bad-certificate'));
    }
  });
});

test('the browser app is served with its policy, and only hashed files may be kept', async () => {
  const appDir = scratchFolder();
  mkdirSync(join(appDir, 'assets'));
  writeFileSync(join(appDir, 'index.html'), '<title>FarmTrace</title>');
  writeFileSync(join(appDir, 'assets/app-1a2b.js'), '');
  const { call } = await serverWith({ appDir });
  const cachingOf = async (path) => (await call(path)).headers.get('cache-control');

  const page = await call('/');
  expect(page.body).toBe('<title>FarmTrace</title>');
  expect(page.headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  expect(await cachingOf('/')).toBe('no-cache');
  expect(await cachingOf('/assets/app-1a2b.js')).toContain('immutable');
  expect(await cachingOf('/sync/pull')).toBe('no-store');
  expect(await call('/missing.js')).toMatchObject({ status: 404, body: { code: 'not-found' } });
  expect(await call('/tiles/%zz/0/0')).toMatchObject({ status: 400, body: { code: 'bad-request' } });
});

test('a download that the client breaks off is not logged as a fault', async () => {
  const appDir = scratchFolder();
  writeFileSync(join(appDir, 'index.html'), randomBytes(8 * 2 ** 20).toString('hex'));
  const { url } = await serverWith({ appDir });
  const log = jest.spyOn(process.stderr, 'write');
  await (await fetch(url)).body.cancel();
  await (await fetch(url)).arrayBuffer();
  expect(log).not.toHaveBeenCalled();
  log.mockRestore();
});

test('a push over 8 MB is refused before it is read', async () => {
  const server = await serverWith();
  const { token } = await server.newUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'content-length': 8 * 2 ** 20 + 1 };
  const response = await new Promise((resolve, reject) => {
    http.request(`${server.url}/sync/push`, { method: 'POST', headers }, resolve).on('error', reject).flushHeaders();
  });
  expect(response.statusCode).toBe(413);
  expect(JSON.parse(Buffer.concat(await response.toArray()))).toEqual(refusal('body-too-large', '8 MB'));
});

test('other users of the machine cannot read the database', async () => {
  const dataDir = scratchFolder();
  await testServer({ dataDir });
  const modeOf = (name) => statSync(join(dataDir, name)).mode.toString(8).slice(-3);
  expect(['farmtrace.sqlite', 'farmtrace.sqlite-wal'].map(modeOf)).toEqual(['600', '600']);
});
