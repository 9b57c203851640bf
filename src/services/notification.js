// Android's foreground service, which keeps work going with the screen off. notifee allows one service
// with one notification, so all running work shares it. iOS has no such thing.
import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

const SERVICE_ID = 'foreground-work';
const SERVICE_TYPES = {
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  dataSync: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
};

const running = new Map();
let isShown = false;
let endTask = () => {};
let queue = Promise.resolve();

// While this task is pending, Android also keeps the app's timers running.
notifee.registerForegroundService(() => new Promise((resolve) => {
  if (isShown) endTask = resolve;
  else resolve();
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
  if (!isShown) return;
  isShown = false;
  endTask();
  await notifee.stopForegroundService();
};

// One change at a time, each from the latest state: a stop can never be overtaken by a slow start.
const update = () => {
  if (Platform.OS !== 'android') return Promise.resolve();
  const change = queue.then(() => (running.size > 0 ? show([...running.values()]) : hide()));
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
