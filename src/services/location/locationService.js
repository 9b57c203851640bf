import { roundPosition } from '../../plots/geometry/coordinates';
import { askPermission, listen, permissionProblem } from './receiver';

const FIX_LIFE_MS = 10000;
const PATIENCE_MS = 30000;
const RETRY_MS = 3000;
// iOS and browsers do not say that they blur the position, but then claim kilometres.
const BLURRED_M = 1000;

export const NOT_WATCHING = { status: 'searching', fix: null, permitted: false };

/**
 * `watch(listener)` reports `{ status, fix, permitted }` until `stop()`. The status is 'located' (the only
 * one with a `fix`), 'searching', 'no-fix', 'off', 'approximate' or 'denied'. A fix is
 * `{ point: [lon, lat], accuracyM }`, and is withdrawn when no newer one follows it.
 */
export const createLocationService = () => {
  // Asked once: Android's dialog sends the app to the background, and coming back starts a new watch.
  let asked = null;
  let current = null;

  const stop = () => {
    current?.stopListening?.();
    clearTimeout(current?.timer);
    current = null;
  };

  const watch = async (listener) => {
    stop();
    const session = {};
    current = session;

    const after = (delayMs, step) => {
      clearTimeout(session.timer);
      session.timer = setTimeout(step, delayMs);
    };
    const report = (status, fix = null) => listener({ status, fix, permitted: status !== 'denied' });
    const search = () => {
      report('searching');
      after(PATIENCE_MS, () => report('no-fix'));
    };

    const onCoords = ({ longitude, latitude, accuracy }) => {
      // A phone reports 0 or less when it does not know how good a reading is.
      if (!(accuracy > 0) || (longitude === 0 && latitude === 0)) return;
      after(FIX_LIFE_MS, search);
      if (accuracy >= BLURRED_M) report('approximate');
      else report('located', { point: roundPosition(longitude, latitude), accuracyM: Math.ceil(accuracy) });
    };

    const startListening = () => {
      session.stopListening?.();
      session.stopListening = listen({
        onCoords,
        onProblem: (problem) => {
          report(problem);
          // Nothing announces that location was switched on again, so it is tried until no refusal comes.
          after(RETRY_MS, () => {
            if (problem !== 'off') return;
            after(RETRY_MS, search);
            startListening();
          });
        },
      });
    };

    asked ??= askPermission();
    const problem = await asked.then(permissionProblem).catch(() => 'denied');
    if (current !== session) return;
    if (problem) {
      listener({ ...NOT_WATCHING, status: problem });
      return;
    }
    search();
    startListening();
  };

  return { watch, stop };
};
