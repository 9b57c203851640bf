import { siteWith } from '../storage/support';
import {
  onServer, PASSWORD, register, startDevice,
} from '../sync/support/device';
import { dropRequest, startTestServer } from '../sync/support/server';

let server;
let second;
let asha;
let phone;
beforeAll(async () => {
  [server, second] = await Promise.all([startTestServer(), startTestServer()]);
});
afterAll(() => Promise.all([server.close(), second.close()]));
beforeEach(async () => {
  server.reset();
  asha = await register(server);
  phone = await startDevice(asha);
  await siteWith(phone.records, 2);
  await phone.auth.signOut();
  phone = await startDevice(null, phone.name);
});

const farmsOnShow = async () => (await phone.contents()).farms.length;

test('with the server away, only their password shows them, and it begins no session', async () => {
  server.intercept = dropRequest;
  await expect(phone.auth.signIn({ ...asha, password: 'a guess' })).rejects.toMatchObject({ code: 'unreachable' });
  await expect(phone.auth.signIn({ ...asha, email: 'juma@example.org' })).rejects.toMatchObject({ code: 'unreachable' });
  expect(await farmsOnShow()).toBe(0);

  await phone.auth.signIn({ ...asha, email: asha.email.toUpperCase() });
  expect(await farmsOnShow()).toBe(2);
  expect(phone.auth.getSession()).toBeNull();
  expect(JSON.stringify(phone.records.owner())).not.toContain(PASSWORD);

  server.reset();
  await phone.auth.signIn(asha);
  await phone.backUp();
  expect((await onServer(asha)).farms).toHaveLength(2);
});

test('a password that the server refuses shows nothing, though it was the last one here', async () => {
  server.intercept = () => ({ status: 401, text: JSON.stringify({ code: 'wrong-credentials' }) });
  await expect(phone.auth.signIn(asha)).rejects.toMatchObject({ code: 'wrong-credentials' });
  expect(await farmsOnShow()).toBe(0);
});

test('they follow their e-mail and password to a new server', async () => {
  const ashaThere = await register(second, asha.email);
  await phone.auth.signIn(ashaThere);
  await phone.backUp();
  expect((await onServer(ashaThere)).farms).toHaveLength(2);
});

test('someone who takes their e-mail on another server does not see them', async () => {
  await phone.auth.signIn({
    serverUrl: second.url, email: asha.email, password: 'another password', displayName: 'Juma',
  });
  expect(await farmsOnShow()).toBe(0);
});
