import { randomUUID } from 'node:crypto';
import { AuthProvider } from '../../../src/services/auth/AuthProvider';
import { SyncEngine } from '../../../src/services/sync/SyncEngine';
import { contentsOf, launch } from '../../storage/support';

export const PASSWORD = 'correct horse';

export const REVISION = {
  commodity: 'cocoa', listedCount: 1, coveredCount: 1, plotCount: 1, hectares: 2, files: [],
};

/** Someone with an account on the server. */
export const register = async (server, email = `${randomUUID()}@example.org`) => {
  const account = { email, password: PASSWORD };
  await fetch(`${server.url}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...account, displayName: 'Asha Mwangi' }),
  });
  return { ...account, serverUrl: server.url };
};

/** A phone without its screens: the real store, sign-in and sync engine, on a database of its own. */
export const startDevice = async (account, name = randomUUID()) => {
  const records = await launch(name);
  const auth = new AuthProvider(records);
  const state = {};
  const onChange = (changes) => Object.assign(state, changes);
  const engine = new SyncEngine({ records, onChange, titleOf: String });
  if (account) await auth.signIn(account);
  return {
    name,
    records,
    auth,
    engine,
    state,
    backUp: () => engine.backUp(),
    restore: async (mode = 'merge') => engine.restore(await engine.download(), mode),
    contents: () => contentsOf(records),
    edit: async (farm, changes) => (await records.saveFarms(farm.siteId, [{ ...farm, ...changes }]))[0],
  };
};

/** What the server holds for an account, as a new phone sees it. */
export const onServer = async (account) => {
  const device = await startDevice(account);
  await device.restore();
  return device.contents();
};

export const synced = ({ unsent, ...record }) => ({ ...record, syncState: 'synced' });

/** A program that knows only the API of release 0.1.0, with a device's token. */
export const asOldProgram = (device) => {
  const { serverUrl, token } = device.auth.getSession();
  const call = async (path, body) => (await fetch(serverUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  })).json();
  return { push: (batch) => call('/sync/push', batch), pull: () => call('/sync/pull') };
};
