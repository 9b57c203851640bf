// Android's foreground service, which keeps work going with the screen off. notifee allows one service
// with one notification, so all running work shares it. iOS has no such thing.
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

const SERVICE_ID = 'foreground-work';
const SERVICE_TYPES = {
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  dataSync: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
};

// notifee answers a stop before Android has carried it out, and a start in that gap crashes the app
// (invertase/notifee#1202). Nothing tells when the gap is over.
const STOP_SETTLES_MS = 750;

const running = new Map();
let isShown = false;
let stoppedAt = -Infinity;
let queue = Promise.resolve();

// While a task is pending, Android keeps the app's timers running. notifee takes the notification down when
// any of them ends, so they end together, once no work is left.
const tasks = [];
const endTasksIfIdle = () => {
  if (running.size === 0 && !isShown) tasks.splice(0).forEach((end) => end());
};
notifee.registerForegroundService(() => new Promise((resolve) => {
  tasks.push(resolve);
}));
// A press only opens the app, but notifee warns without a handler.
notifee.onBackgroundEvent(async () => {});

const show = async (work) => {
  const { title, body } = work.find(({ kind }) => kind === 'location') ?? work[0];
  const channelId = await notifee.createChannel({ id: SERVICE_ID, name: 'FarmTrace', importance: AndroidImportance.LOW });
  isShown = true;
  await notifee.displayNotification({
    id: SERVICE_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      // Android 14 demands each type's permission, so only the types in use are named.
      foregroundServiceTypes: [...new Set(work.map(({ kind }) => SERVICE_TYPES[kind]))],
      smallIcon: 'ic_notification',
      ongoing: true,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  });
};

const hide = async () => {
  if (isShown) {
    isShown = false;
    await notifee.stopForegroundService();
    stoppedAt = performance.now();
  }
  setTimeout(endTasksIfIdle, STOP_SETTLES_MS);
};

const stopToSettle = async () => {
  const leftMs = Math.min(STOP_SETTLES_MS, stoppedAt + STOP_SETTLES_MS - performance.now());
  if (leftMs <= 0) return;
  await new Promise((resolve) => {
    setTimeout(resolve, leftMs);
  });
};

// One change at a time, each from the latest state: a stop can never be overtaken by a slow start.
const update = () => {
  if (Platform.OS !== 'android') return Promise.resolve();
  const change = queue.then(async () => {
    if (running.size > 0) await stopToSettle();
    await (running.size > 0 ? show([...running.values()]) : hide());
  });
  queue = change.catch(() => {});
  return change;
};

/**
 * Rejects when Android refuses the service, as it does for an app in the background.
 * @param {{ id: string, kind: 'location'|'dataSync', title: string, body?: string }} work
 */
export const startForegroundWork = (work) => {
  running.set(work.id, work);
  return update();
};

export const stopForegroundWork = (id) => (running.delete(id) ? update().catch(() => {}) : queue);

/** Android 13 and later hide the notification unless the user allows it. The service runs either way. */
export const askToNotify = async () => {
  if (Platform.OS === 'android') await notifee.requestPermission();
};
