// The browser's location. It asks for permission by itself when a watch starts.
const PERMISSION_DENIED = 1;
const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_MS = 4000;

export const askPermission = async () => {};

export const permissionProblem = async () => null;

export const listen = ({ onCoords, onProblem }) => {
  let watchId;
  let silence;
  const stop = () => {
    clearTimeout(silence);
    navigator.geolocation.clearWatch(watchId);
  };
  const start = () => {
    watchId = navigator.geolocation.watchPosition(({ coords }) => {
      // A browser says nothing while the position stays the same, so a new watch confirms it.
      clearTimeout(silence);
      silence = setTimeout(() => {
        stop();
        start();
      }, ASK_AGAIN_MS);
      onCoords(coords);
    }, ({ code }) => {
      if (code === PERMISSION_DENIED) onProblem('denied');
    }, WATCH_OPTIONS);
  };
  start();
  return stop;
};

// A page cannot open the browser's settings.
export const openSettings = async () => false;
