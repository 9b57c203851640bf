// Android's foreground service beneath notifee's own JavaScript, as its ForegroundService.java runs it.
import { AppRegistry, NativeModules } from 'react-native';

const TASK = 'app.notifee.foreground-service-headless-task';
// A stop only posts an intent. A start that is posted before Android has acted on it ends the app.
const STOP_TAKES_MS = 100;

const FRESH = {
  notification: null, refusal: null, stoppedAt: -Infinity, crash: null, tasks: 0,
};
let service = { ...FRESH };
const taskProviders = new Map();

const runTask = async (notification) => {
  const started = service;
  started.tasks += 1;
  await taskProviders.get(TASK)()({ notification });
  started.tasks -= 1;
  // The end of any task, even an earlier service's, takes the notification down.
  started.notification = null;
};

AppRegistry.registerHeadlessTask = (name, provider) => taskProviders.set(name, provider);

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => {},
  removeListeners: () => {},
  requestPermission: async () => ({ authorizationStatus: 1, android: {} }),
  createChannel: async () => {},
  displayNotification: async (notification) => {
    if (service.refusal) throw service.refusal;
    const sinceStop = performance.now() - service.stoppedAt;
    if (sinceStop >= 0 && sinceStop < STOP_TAKES_MS) service.crash = 'ForegroundServiceDidNotStartInTimeException';
    const isNew = !service.notification;
    service.notification = notification;
    if (isNew) runTask(notification);
  },
  stopForegroundService: async () => {
    Object.assign(service, { notification: null, stoppedAt: performance.now() });
  },
};

export const foregroundService = {
  /** The notification that is up, or null. After a stop, the next one takes up to a second to appear. */
  notification: () => service.notification,
  /** The exception with which Android has ended the app, or null. */
  crash: () => service.crash,
  /** Whether a headless task keeps the app's timers running in the background. */
  keepsTimersRunning: () => service.tasks > 0,
  refuse: (error) => {
    service.refusal = error;
  },
  reset: () => {
    service = { ...FRESH };
  },
};
