import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { manyFarms } from './support/records';
import {
  clientOf, DATABASES, PASSWORD, scratchFolder,
} from './support/testServer';

const appDir = scratchFolder();
writeFileSync(join(appDir, 'index.html'), '<title>FarmTrace</title>');

const running = [];
afterAll(() => running.forEach((child) => child.kill('SIGKILL')));

const commandOn = ({ dataDir = scratchFolder(), databaseUrl = '' }) => {
  const argv = (args) => ['cli/farmtrace.js', ...args, '--data', dataDir];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return {
    run: (args, input = '') => spawnSync(process.execPath, argv(args), {
      env, input, encoding: 'utf8', timeout: 30_000,
    }),
    async serve() {
      const child = spawn(process.execPath, argv(['serve', '--port', '0', '--app', appDir]), { env, stdio: ['ignore', 'pipe', 'inherit'] });
      running.push(child);
      const [url] = /http:\S+/.exec(await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]));
      const stop = (signal) => child.kill(signal) && once(child, 'exit');
      return { url, stop, ...clientOf(url) };
    },
  };
};

const expectRefusal = ({ status, stderr }, cause) => {
  expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(status).toBe(2);
};

describe.each(DATABASES)('the command on %s', (_, newDatabase) => {
  test('what the server acknowledged survives a kill', async () => {
    const farmtrace = commandOn(await newDatabase());
    const first = await farmtrace.serve();
    const phone = await first.newUser();
    const farms = manyFarms(50);
    await phone.push({ farms });
    await first.stop('SIGKILL');

    const second = await farmtrace.serve();
    expect((await second.phoneWith(phone.token).pull()).farms).toEqual(farms);
    expect(await second.stop('SIGTERM')).toEqual([0, null]);
  });

  test('the operator closes sign-up, adds a user and resets a password while it runs', async () => {
    const farmtrace = commandOn(await newDatabase());
    const server = await farmtrace.serve();

    farmtrace.run(['users', 'sign-up', 'close']);
    expect(await server.register('kofi@example.org')).toMatchObject({ status: 403, body: { code: 'sign-up-closed' } });

    expect(farmtrace.run(['users', 'add', 'kofi@example.org', '--name', 'Kofi'], `${PASSWORD}\r\n`).status).toBe(0);
    const { body: { token, user } } = await server.login('kofi@example.org');
    expect(user.displayName).toBe('Kofi');

    expect(farmtrace.run(['users', 'reset-password', 'Kofi@example.org'], 'another password').status).toBe(0);
    expect((await server.call('/sync/pull', { token })).status).toBe(401);
    expect((await server.login('kofi@example.org')).status).toBe(401);
    expect((await server.login('kofi@example.org', 'another password')).status).toBe(200);

    farmtrace.run(['users', 'sign-up', 'open']);
    expect((await server.register('asha@example.org')).status).toBe(200);
    await server.stop('SIGTERM');
  });
});

describe('a call that cannot work exits 2 with the cause', () => {
  test.each([
    [['serve', '--port', 'eighty'], 'from 0 to 65535'],
    [['serve', '--quota', '0'], 'whole number of MB'],
    [['serve', '--host', '0.0.0.0'], 'must be encrypted'],
    [['serve', '--cert', 'package.json', '--key', 'package.json'], 'PEM'],
    [['serve', '--port', '0', '--app', 'tests'], 'npm run build'],
    [['users', 'add', 'kofi@example.org'], 'at least 8 characters'],
    [['users', 'reset-password', 'nobody@example.org'], 'no account for nobody@example.org'],
  ])('%j', (args, cause) => expectRefusal(commandOn({}).run(args), cause));

  test('a port in use', async () => {
    const { port } = new URL((await commandOn({}).serve()).url);
    expectRefusal(commandOn({}).run(['serve', '--port', port, '--app', appDir]), `Port ${port} is in use`);
  });

  test('a data folder that is a file', () => {
    expectRefusal(commandOn({ dataDir: 'package.json' }).run(['serve']), 'Cannot open the database');
  });

  test('a PostgreSQL that is not there, without showing its password', () => {
    const result = commandOn({ databaseUrl: `postgres://farm:secret@/farms?host=${scratchFolder()}` }).run(['serve']);
    expectRefusal(result, 'Cannot open the database');
    expect(result.stderr).not.toContain('secret');
  });
});
