import { NativeModules } from 'react-native';

const MAX_VALUE_BYTES = 256 * 1024;
const MAX_KEYS = 500;

const databases = new Map();

/** The phone's key-value databases, in memory. */
export const disk = {
  /** Every call so far, as `{ operation, database, keys }`. */
  calls: [],
  /** Called with each call before it takes effect. If it throws, the call fails. */
  beforeCall: null,

  database(name = 'records') {
    if (!databases.has(name)) databases.set(name, new Map());
    return databases.get(name);
  },

  /** Makes each 'read', 'write', 'remove' or 'list' fail that has a key matching `pattern`. */
  fail(operation, pattern = /./) {
    disk.beforeCall = (call) => {
      if (call.operation === operation && call.keys.some((key) => pattern.test(key))) {
        throw new Error('disk I/O error');
      }
    };
  },

  mend() {
    disk.beforeCall = null;
  },

  reset() {
    databases.clear();
    disk.calls = [];
    disk.mend();
  },
};

const begin = async (operation, database, keys) => {
  if (keys.length > MAX_KEYS) throw new Error('too many SQL variables');
  const call = { operation, database, keys };
  disk.calls.push(call);
  await disk.beforeCall?.(call);
  return disk.database(database);
};

NativeModules.RNAsyncStorage = {
  async getValues(name, keys) {
    const rows = await begin('read', name, keys);
    return keys.map((key) => ({ key, value: rows.get(key) ?? null }));
  },
  async setValues(name, entries) {
    const rows = await begin('write', name, entries.map(({ key }) => key));
    const encoded = entries.map(({ key, value }) => [key, Buffer.from(value)]);
    if (encoded.some(([, bytes]) => bytes.length > MAX_VALUE_BYTES)) throw new Error('row too big');
    encoded.forEach(([key, bytes]) => rows.set(key, bytes.toString()));
    return entries;
  },
  async removeValues(name, keys) {
    const rows = await begin('remove', name, keys);
    keys.forEach((key) => rows.delete(key));
  },
  getKeys: async (name) => [...(await begin('list', name, [])).keys()],
};
