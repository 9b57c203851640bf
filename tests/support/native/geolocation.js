// Scripted fixes behind react-native-geolocation-service's own JavaScript, with the system's permission
// dialogs. It answers as the library's iOS source does, and as its Android source does with our patch.
import {
  DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform,
} from 'react-native';

const FRESH = { permission: 'granted', switchedOn: true, options: null };
const phone = { ...FRESH };

const isAndroid = () => Platform.OS === 'android';
const emit = (event, body) => phone.options && DeviceEventEmitter.emit(event, body);
const fail = (code, message) => emit('geolocationError', { code, message });
const sayOff = () => fail(2, isAndroid() ? 'No location provider available.' : 'Location service is turned off');

NativeModules.RNFusedLocation = {
  addListener: () => {},
  removeListeners: () => {},
  requestAuthorization: async () => {
    if (!phone.switchedOn) return 'disabled';
    return phone.permission === 'denied' ? 'denied' : 'granted';
  },
  startObserving: async (options) => {
    phone.options = options;
    await Promise.resolve();
    if (phone.permission === 'denied') fail(1, 'Location permission not granted.');
    else if (!phone.switchedOn) sayOff();
  },
  stopObserving: () => {
    phone.options = null;
  },
};

const isAllowed = (name) => phone.permission === 'granted'
  || (phone.permission === 'approximate' && name.endsWith('COARSE_LOCATION'));

PermissionsAndroid.check = async (name) => isAllowed(name);
PermissionsAndroid.requestMultiple = async (names) => Object.fromEntries(
  names.map((name) => [name, isAllowed(name) ? 'granted' : 'denied']),
);

// Out of reach of any network, only a watch on the receiver itself hears anything.
const asksForGps = () => !isAndroid() || (phone.options?.forceLocationManager && phone.options.accuracy?.android === 'high');

/** Call `fix`, `loseSignal` and `switchOff` inside act(). */
export const gps = {
  isWatching: () => phone.options !== null,
  /** @param {'granted'|'approximate'|'denied'} permission */
  permit: (permission) => {
    phone.permission = permission;
  },
  fix: ([longitude, latitude], accuracy, timestamp = Date.now()) => {
    if (phone.switchedOn && asksForGps()) emit('geolocationDidChange', { coords: { longitude, latitude, accuracy }, timestamp });
  },
  /** Android falls silent. iOS gives the same code as for location switched off. */
  loseSignal: () => isAndroid() || fail(2, 'Unable to retrieve location due to a network failure'),
  switchOff: () => {
    phone.switchedOn = false;
    sayOff();
  },
  switchOn: () => {
    phone.switchedOn = true;
  },
  reset: () => Object.assign(phone, FRESH),
};
