import { AppState, NativeModules } from 'react-native';

// Android 15 with "Remove animations" on: the preset's native animations never reach their end values.
const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants, Version: 35, isDisableAnimations: true,
});

const listeners = new Set();

AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Call `set` inside act(). */
export const appState = {
  /** @param {'active'|'background'} state */
  set(state) {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
  reset() {
    AppState.currentState = 'active';
  },
};
