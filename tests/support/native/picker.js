import { NativeModules } from 'react-native';

import { disk } from './fs';

const URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';

let offered = null;
let copies = 0;

/** Android's document picker beneath the real library. With nothing offered, the user cancels. */
export const picker = {
  /** `content` is text or bytes; some providers report no size (`size: null`). */
  offer(name, content, overrides = {}) {
    const bytes = Buffer.from(content);
    offered = {
      name, bytes, size: bytes.length, ...overrides,
    };
  },
  reset() {
    offered = null;
  },
};

NativeModules.RNDocumentPicker = {
  pick: async () => {
    if (!offered) throw Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' });
    return [{
      uri: URI, name: offered.name, size: offered.size, type: 'application/octet-stream',
    }];
  },
  keepLocalCopy: async ({ files: [{ uri, fileName }] }) => {
    const copyError = offered.bytes.length ? offered.copyError : 'No data was copied to the destination file';
    if (copyError) return [{ status: 'error', sourceUri: uri, copyError }];
    copies += 1;
    const folder = `${disk.cache}/copy ${copies}`;
    disk.folders.add(folder);
    disk.files.set(`${folder}/${fileName}`, offered.bytes);
    return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${folder}/${fileName}`) }];
  },
};
