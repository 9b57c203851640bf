import { configure } from '@testing-library/react-native';
import { foregroundService } from './native/notifee';

// The screen tests run the whole app, whose storage, timers and animations update it outside act().
// Every other message is still printed.
const EXPECTED = /not wrapped in act|InteractionManager has been deprecated/;

for (const level of ['error', 'warn']) {
  const print = globalThis.console[level];
  globalThis.console[level] = (...parts) => EXPECTED.test(parts[0]) || print(...parts);
}

// The default of one second is too short for the whole app on a busy machine.
configure({ asyncUtilTimeout: 8000 });

afterEach(() => expect(foregroundService.crash()).toBeNull());
