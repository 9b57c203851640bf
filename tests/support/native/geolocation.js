// Scripted fixes behind react-native-geolocation-service's own JavaScript, with the system's permission
// dialogs. It answers as the library's Android and iOS sources do.
import { DeviceEventEmitter, PermissionsAndroid } from 'react-native';

const FRESH = { permission: 'granted', switchedOn: true, watching: false };
const mockPhone = { ...FRESH };
const LOCATION_OFF = { code: 2, message: 'Location service is turned off' };

const mockNativeModule = {
  addListener: () => {},
  removeListeners: () => {},
  requestAuthorization: async () => {
    if (!mockPhone.switchedOn) return 'disabled';
    return mockPhone.permission === 'denied' ? 'denied' : 'granted';
  },
  startObserving: () => {
    mockPhone.watching = true;
    if (!mockPhone.switchedOn) Promise.resolve().then(() => DeviceEventEmitter.emit('geolocationError', LOCATION_OFF));
  },
  stopObserving: () => {
    mockPhone.watching = false;
  },
};

jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = mockNativeModule;
  return jest.requireActual('react-native-geolocation-service');
});

const isAllowed = (name) => mockPhone.permission === 'granted'
  || (mockPhone.permission === 'approximate' && name.endsWith('COARSE_LOCATION'));

PermissionsAndroid.check = async (name) => isAllowed(name);
PermissionsAndroid.requestMultiple = async (names) => Object.fromEntries(
  names.map((name) => [name, isAllowed(name) ? 'granted' : 'denied']),
);

/** Call `fix` and `switchOff` inside act(). */
export const gps = {
  isWatching: () => mockPhone.watching,
  /** @param {'granted'|'approximate'|'denied'} permission */
  permit: (permission) => {
    mockPhone.permission = permission;
  },
  fix: ([longitude, latitude], accuracy, timestamp = Date.now()) => {
    if (mockPhone.watching) DeviceEventEmitter.emit('geolocationDidChange', { coords: { longitude, latitude, accuracy }, timestamp });
  },
  switchOff: () => {
    mockPhone.switchedOn = false;
    if (mockPhone.watching) DeviceEventEmitter.emit('geolocationError', LOCATION_OFF);
  },
  switchOn: () => {
    mockPhone.switchedOn = true;
  },
  reset: () => Object.assign(mockPhone, FRESH),
};
