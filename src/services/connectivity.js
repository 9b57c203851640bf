import NetInfo from '@react-native-community/netinfo';

// By default the library asks a Google address whether the internet is there. A backup finds that out itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener({ online, wifi })` soon, and at each change. Returns a function that stops it. */
export const watchConnection = (listener) => NetInfo.addEventListener(({ isConnected, type, details }) => {
  listener({
    online: isConnected !== false,
    wifi: ['wifi', 'ethernet'].includes(type) || (type !== 'cellular' && !details?.isConnectionExpensive),
  });
});
