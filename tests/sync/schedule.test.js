import { createAppStore } from '../../src/redux/store';
import { backUpNow, setWifiOnly, startSync } from '../../src/redux/syncThunks';
import { disk } from '../support/native/asyncStorage';
import { network } from '../support/native/netinfo';
import { appState } from '../support/native/system';
import { register } from './support/device';
import { serverForFile } from './support/server';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

const server = serverForFile();
let store;
let records;
let engine;
let stop;
beforeEach(async () => {
  [disk, network, server, appState].forEach((part) => part.reset());
  const app = createAppStore();
  ({ store, services: { records } } = app);
  await app.rehydrated;
  await records.open();
  await app.services.auth.signIn(await register(server));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  stop = store.dispatch(startSync());
  ({ engine } = app.services.sync);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Lets time pass, and any backup that it starts finish. Resolves to the number of pushes so far. */
const pushesAfter = async (delay) => {
  jest.advanceTimersByTime(delay);
  await engine.lock(() => {});
  await new Promise(setImmediate);
  return server.pushes().length;
};
const attemptsAfter = async (delay) => {
  await pushesAfter(delay);
  return server.calls.filter(({ path }) => path === '/sync/pull').length;
};
const edit = () => records.saveSite({ name: 'North Ridge' });
const syncState = () => store.getState().sync;

test('edits are backed up by themselves, together', async () => {
  await edit();
  await edit();
  expect(await pushesAfter(2 * SECOND)).toBe(1);
  expect(syncState()).toMatchObject({ pending: 0, log: [{ status: 'done', itemCount: 2 }] });
  expect(syncState().lastBackupAt).toBe(syncState().log[0].finishedAt);
  expect(await pushesAfter(60 * MINUTE)).toBe(1);
});

test('a failure is retried after 30 s, 2 min and 10 min, and then by hand', async () => {
  server.intercept = () => ({ status: 500, text: '' });
  await edit();
  expect(await attemptsAfter(2 * SECOND)).toBe(1);
  expect(records.summaries()[0].site.syncState).toBe('error');

  for (const [index, delay] of [30 * SECOND, 2 * MINUTE, 10 * MINUTE].entries()) {
    expect(syncState().retryAt).toBe(new Date(Date.now() + delay).toISOString());
    expect(await attemptsAfter(delay - 1)).toBe(index + 1);
    expect(await attemptsAfter(1)).toBe(index + 2);
  }
  expect(await attemptsAfter(120 * MINUTE)).toBe(4);
  expect(syncState()).toMatchObject({ failure: 'sync.failures.server-failed', retryAt: null });

  server.intercept = null;
  expect(await store.dispatch(backUpNow())).toBe(true);
  expect(syncState()).toMatchObject({ failure: null, pending: 0 });
});

test('nothing is sent offline, nor on mobile data when Wi-Fi only is set', async () => {
  store.dispatch(setWifiOnly(true));
  network.set('none');
  await edit();
  expect(await pushesAfter(MINUTE)).toBe(0);
  network.set('cellular');
  expect(await pushesAfter(MINUTE)).toBe(0);
  network.set('wifi');
  expect(await pushesAfter(2 * SECOND)).toBe(1);
});

test('a backup stops when Wi-Fi is lost, and goes on when mobile data is allowed', async () => {
  store.dispatch(setWifiOnly(true));
  server.onCall('/sync/push', 1, () => new Promise(() => {
    network.set('cellular');
  }));
  await edit();
  await pushesAfter(2 * SECOND);
  expect(await pushesAfter(60 * MINUTE)).toBe(1);
  expect(syncState()).toMatchObject({ pending: 1, running: null, failure: null });

  store.dispatch(setWifiOnly(false));
  await pushesAfter(2 * SECOND);
  expect(syncState().pending).toBe(0);
});

test('a 401 is not retried, and returns the app to offline mode', async () => {
  server.intercept = () => ({ status: 401, text: '{"code":"unauthorized"}' });
  await edit();
  await attemptsAfter(2 * SECOND);
  expect(await attemptsAfter(60 * MINUTE)).toBe(1);
  expect(store.getState()).toMatchObject({ session: { user: null }, sync: { expired: true, pending: 1 } });
});

test('a backup that is due starts as the app is left, where its timer would stop', async () => {
  await edit();
  appState.set('background');
  expect(await pushesAfter(0)).toBe(1);
});

test('with nothing to send it asks the server once, at launch and on return, and logs nothing', async () => {
  expect(await attemptsAfter(2 * SECOND)).toBe(1);
  expect(await attemptsAfter(60 * MINUTE)).toBe(1);
  ['background', 'active'].forEach(appState.set);
  expect(await attemptsAfter(2 * SECOND)).toBe(2);
  expect(syncState().log).toEqual([]);
});

test('finding out about the connection asks no server', async () => {
  await records.endSession(records.session().token);
  const requests = jest.spyOn(global, 'fetch');
  ['none', 'cellular', 'wifi'].forEach(network.set);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(requests).not.toHaveBeenCalled();
});
