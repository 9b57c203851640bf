import { NativeModules, Platform } from 'react-native';

import { disk } from './fs';

/** The share sheet beneath the real react-native-share. */
export const shareSheet = {
  /** For each time it opened, the files as the receiving app reads them: `[{ name, mimeType, text }]`. */
  opened: [],
  cancels: false,
  reset() {
    Object.assign(shareSheet, { opened: [], cancels: false });
  },
};

const receive = (url, mimeType) => {
  const path = decodeURIComponent(new URL(url).pathname);
  if (!path.startsWith(`${disk.cache}/`)) throw new Error(`Failed to find configured root that contains ${path}`);
  return { name: path.split('/').pop(), mimeType, text: disk.files.get(path).toString() };
};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),
  open: async ({ url, urls = [url], type }) => {
    shareSheet.opened.push(urls.map((each) => receive(each, type)));
    // On Android the library never hears which app was chosen, and most apps then look like Cancel.
    if (Platform.OS === 'android') return { success: false, message: 'CANCELED' };
    return { success: !shareSheet.cancels, message: '' };
  },
};
