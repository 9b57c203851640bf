import { Platform } from 'react-native';
import { waitFor } from '@testing-library/react-native';
import { foregroundService } from '../support/native/notifee';
import { startForegroundWork, stopForegroundWork } from '../../src/services/notification';

const MAPPING = { id: 'map', kind: 'location', title: 'Mapping boundary' };
const BACKUP = { id: 'sync', kind: 'dataSync', title: 'Backing up' };
const [DATA_SYNC, LOCATION] = [1, 8];

beforeEach(foregroundService.reset);
afterEach(() => jest.restoreAllMocks());

test('a backup that starts and ends during a walk leaves the walk its service', async () => {
  await startForegroundWork(MAPPING);
  await startForegroundWork(BACKUP);
  expect(foregroundService.notification()).toMatchObject({
    title: 'Mapping boundary', android: { asForegroundService: true, foregroundServiceTypes: [LOCATION, DATA_SYNC] },
  });

  await stopForegroundWork(BACKUP.id);
  expect(foregroundService.notification().android.foregroundServiceTypes).toEqual([LOCATION]);
  await stopForegroundWork(MAPPING.id);
  expect(foregroundService.notification()).toBeNull();
});

test('work that stops while it is still starting leaves no notification', async () => {
  const starting = startForegroundWork(MAPPING);
  await Promise.resolve();
  await Promise.all([starting, stopForegroundWork(MAPPING.id)]);
  expect(foregroundService.notification()).toBeNull();
});

test('a walk that starts just as a backup ends gets its service, and Android does not end the app', async () => {
  await startForegroundWork(BACKUP);
  await stopForegroundWork(BACKUP.id);
  await startForegroundWork(MAPPING);
  expect(foregroundService.crash()).toBeNull();
  expect(foregroundService.notification().title).toBe('Mapping boundary');
  await stopForegroundWork(MAPPING.id);
});

test('timers run on in the background until a stop has settled, and no longer', async () => {
  await startForegroundWork(BACKUP);
  await stopForegroundWork(BACKUP.id);
  expect(foregroundService.keepsTimersRunning()).toBe(true);
  await waitFor(() => expect(foregroundService.keepsTimersRunning()).toBe(false));
});

test('a refusal reaches the caller and does not block later work', async () => {
  foregroundService.refuse(new Error('not allowed from the background'));
  await expect(startForegroundWork(BACKUP)).rejects.toThrow('background');
  await stopForegroundWork(BACKUP.id);

  foregroundService.refuse(null);
  await startForegroundWork(MAPPING);
  expect(foregroundService.notification().title).toBe('Mapping boundary');
  await stopForegroundWork(MAPPING.id);
});

test('iOS shows nothing', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startForegroundWork(MAPPING);
  expect(foregroundService.notification()).toBeNull();
  await stopForegroundWork(MAPPING.id);
});
