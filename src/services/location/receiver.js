// The phone's location hardware and permissions. Problems are 'denied', 'approximate' and 'off'.
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const WATCH_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  // The library's defaults are one fix per 10 s and 100 m.
  interval: 1000,
  distanceFilter: 0,
  // With our patch this is the GPS receiver itself, with or without Google services.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

const MAX_AGE_MS = 10000;

export const askPermission = () => (Platform.OS === 'android'
  // Android 12 and later ignore a request for precise location alone.
  ? PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])
  : Geolocation.requestAuthorization('whenInUse'));

export const permissionProblem = async () => {
  if (Platform.OS === 'android') {
    if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) return null;
    return await PermissionsAndroid.check(ACCESS_COARSE_LOCATION) ? 'approximate' : 'denied';
  }
  // Once the user has answered, this only reports the answer.
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer === 'granted') return null;
  return answer === 'disabled' ? 'off' : 'denied';
};

const problemOf = ({ code, message }) => {
  if (code === PositionError.PERMISSION_DENIED) return 'denied';
  // iOS gives the same code for a passing loss of signal, and only its words differ.
  return Platform.OS === 'android' || message.includes('turned off') ? 'off' : null;
};

/** Calls `onCoords` with each new reading until the returned function is called. */
export const listen = ({ onCoords, onProblem }) => {
  let previous = null;
  const receive = ({ coords, timestamp }) => {
    // A phone may first hand over a reading from its cache. But a wrong clock makes every reading look
    // old, and then each is as late as the one before.
    const age = Date.now() - timestamp;
    const isClockOff = previous && timestamp > previous.timestamp && Math.abs(age - previous.age) < 2000;
    previous = { timestamp, age };
    if (age < MAX_AGE_MS || isClockOff) onCoords(coords);
  };
  const fail = (error) => {
    const problem = problemOf(error);
    if (problem) onProblem(problem);
  };
  const watchId = Geolocation.watchPosition(receive, fail, WATCH_OPTIONS);
  return () => Geolocation.clearWatch(watchId);
};

/** Opens the settings page that mends the problem; resolves to whether there is one. */
export const openSettings = async (problem) => {
  if (problem === 'off' && Platform.OS === 'android') await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
  return true;
};
