import { checkCredentials, resetPassword } from '../../server/auth/accounts';
import { startSession } from '../../server/auth/sessions';
import { openDatabase } from '../../server/database/open';
import { setSignUpOpen } from '../../server/queries/settings';
import { DATABASES, PASSWORD, testServer } from './support/testServer';

const problem = (status, code) => ({ status, body: { code, message: expect.any(String) } });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

describe.each(DATABASES)('accounts on %s', (_, newDatabase) => {
  let database;
  let server;
  beforeAll(async () => {
    database = await newDatabase();
    server = await testServer(database);
  });

  test('sign-in finds the account however a phone keyboard spelt it', async () => {
    const { body: { user } } = await server.call('/auth/register', {
      body: { email: 'Adjoa@Example.org', password: 'caf\u00e9 au lait', displayName: ' Adjoa Kouamé ' },
    });
    expect(user).toEqual({ id: expect.any(String), displayName: 'Adjoa Kouamé', email: 'adjoa@example.org' });
    const { body } = await server.login('ADJOA@example.org ', 'cafe\u0301 au lait');
    expect(body).toEqual({ token: expect.any(String), user });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    await server.register('kofi@example.org');
    const wrong = await server.login('kofi@example.org', 'not the password');
    expect(wrong).toMatchObject(problem(401, 'wrong-credentials'));
    expect((await server.login('nobody@example.org')).body).toEqual(wrong.body);
    expect((await server.login('nul\u0000@example.org')).body).toEqual(wrong.body);
  });

  test('of two sign-ups with one address, one wins', async () => {
    const answers = await times(2, () => server.register('twice@example.org'));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['email-taken', undefined]);
  });

  test.each([
    [{ email: 'a@example.org', password: '1234567' }, 'weak-password'],
    [{ email: 'no address', password: PASSWORD }, 'bad-request'],
    [{ email: 'b@example.org', password: PASSWORD, displayName: 'a\u0000' }, 'bad-request'],
    [{ email: 'c@example.org', password: 12345678 }, 'bad-request'],
    [{}, 'bad-request'],
  ])('sign-up with %j is refused', async (body, code) => {
    expect(await server.call('/auth/register', { body })).toMatchObject(problem(400, code));
  });

  test('the database holds neither password nor token', async () => {
    const { token } = await server.newUser();
    const db = await openDatabase(database);
    const stored = JSON.stringify(await Promise.all(['users', 'tokens'].map((table) => db.selectFrom(table).selectAll().execute())));
    await db.destroy();
    expect(stored).toContain('scrypt');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });

  test.each([undefined, 'made-up'])('sync is refused with token %s', async (token) => {
    expect(await server.call('/sync/pull', { token })).toMatchObject(problem(401, 'unauthorized'));
    expect(await server.call('/sync/push', { token, body: {} })).toMatchObject(problem(401, 'unauthorized'));
  });

  test('sign-out revokes that token and no other', async () => {
    const { body: { token } } = await server.register('two-phones@example.org');
    const { body: other } = await server.login('two-phones@example.org');
    expect((await server.call('/auth/logout', { token, body: '' })).status).toBe(204);
    expect((await server.call('/sync/pull', { token })).status).toBe(401);
    expect((await server.call('/sync/pull', { token: other.token })).status).toBe(200);
  });

  test('a sign-in that a password reset overtakes gets no token', async () => {
    const email = 'overtaken@example.org';
    await server.register(email);
    const db = await openDatabase(database);
    const checked = await checkCredentials(db, { email, password: PASSWORD });
    await resetPassword(db, { email, password: 'another password' });
    await expect(startSession(db, checked)).rejects.toMatchObject({ code: 'wrong-credentials' });
    await db.destroy();
  });

  test('a token lapses after 180 days unused, and each use starts them again', async () => {
    const { token } = await server.newUser();
    let now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
    const statusAfter = async (days) => {
      now += days * 24 * 60 * 60 * 1000;
      return (await server.call('/sync/pull', { token })).status;
    };
    const statuses = [await statusAfter(179), await statusAfter(179), await statusAfter(181)];
    clock.mockRestore();
    expect(statuses).toEqual([200, 200, 401]);
  });
});

test('behind a proxy, sign-up is closed until the operator opens it', async () => {
  const database = await DATABASES[0][1]();
  const server = await testServer({ ...database, behindProxy: true });
  expect(server.signUpOpen).toBe(false);
  expect(await server.register('kofi@example.org')).toMatchObject(problem(403, 'sign-up-closed'));

  const db = await openDatabase(database);
  await setSignUpOpen(db, true);
  await db.destroy();
  expect((await server.register('kofi@example.org')).status).toBe(200);
});

describe('the sign-in limit', () => {
  const [[, newDatabase]] = DATABASES;
  const guess = (server, count, headersOf = () => ({})) => times(count, (index) => server.login('target@example.org', 'a guess', headersOf(index)));
  const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

  test('stops guesses at one account, and spares the others at the same address', async () => {
    const server = await testServer(await newDatabase());
    await server.register('colleague@example.org');
    const answers = await guess(server, 520, (index) => ({ 'x-forwarded-for': `203.0.113.${index % 250}` }));
    expect(countOf(answers, 401)).toBe(10);
    const refused = answers.find(({ status }) => status === 429);
    expect(refused).toMatchObject(problem(429, 'too-many-attempts'));
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await server.login('colleague@example.org')).status).toBe(200);
  });

  test('does not count sign-ins that succeed', async () => {
    const server = await testServer(await newDatabase());
    await server.register('shared@example.org');
    const six = () => times(6, () => server.login('shared@example.org'));
    expect(countOf([...await six(), ...await six()], 200)).toBe(12);
  });

  test('behind a proxy, goes by the address that the proxy added', async () => {
    const server = await testServer({ ...await newDatabase(), behindProxy: true });
    const answers = await guess(server, 11, (index) => ({ 'x-forwarded-for': `203.0.113.${index}, 198.51.100.1` }));
    expect(countOf(answers, 429)).toBe(1);
    expect(countOf(await guess(server, 1, () => ({ 'x-forwarded-for': '198.51.100.2' })), 401)).toBe(1);
  });
});
