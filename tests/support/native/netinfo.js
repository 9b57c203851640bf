import { DeviceEventEmitter, NativeModules } from 'react-native';

let type = 'wifi';

// As on iOS, where the library must find out by itself whether the internet can be reached.
const currentState = () => ({
  type,
  isConnected: type !== 'none',
  details: type === 'none' ? null : { isConnectionExpensive: type === 'cellular' },
});

export const network = {
  /** @param {'wifi'|'cellular'|'none'} next */
  set(next) {
    type = next;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
  },
  reset: () => network.set('wifi'),
};

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => currentState(),
};
