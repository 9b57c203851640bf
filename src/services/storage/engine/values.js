import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fromStoredForm, toStoredForm } from '../../../models/storedForm';
import { cutText } from '../../cutText';
import { inGroups } from './inGroups';
import { StorageError } from '../StorageError';

// A character takes at most three bytes, so a part stays under 256 KB.
const PART_LENGTH = 80000;
const MAX_KEYS = 500;
const COPIED_AT_ONCE = 8;
const PARTS_HEAD = /^parts:(\d{1,3})$/;

const partKey = (key, index) => `${key}#${index}`;

/** The key of the value that a stored key is, or is a part of. */
export const valueKeyOf = (storedKey) => storedKey.split('#')[0];

/** The `[key, text]` entries that store some JSON text: one, or a head and its parts. */
export const entriesFor = (key, json) => {
  const text = toStoredForm(json);
  if (text.length <= PART_LENGTH) return [[key, text]];
  const parts = cutText(text, PART_LENGTH);
  return [[key, `parts:${parts.length}`], ...parts.map((part, index) => [partKey(key, index), part])];
};

const failing = (code) => (cause) => {
  throw new StorageError(code, cause);
};

/** JSON values of any length on AsyncStorage, within what Android's SQLite can take. */
export const createValues = (databaseName) => {
  const storage = createAsyncStorage(databaseName);

  const joinParts = async (key, head) => {
    const count = Number(head?.match(PARTS_HEAD)?.[1]);
    if (!count) return head ?? null;
    const keys = Array.from({ length: count }, (_, index) => partKey(key, index));
    const parts = await storage.getMany(keys);
    return keys.map((part) => parts[part] ?? '').join('');
  };

  /** For each key `{ data, length }`, or `{ problem, text }` with whatever was found instead. */
  const read = async (keys, kind) => {
    let texts;
    try {
      const heads = await storage.getMany(keys);
      texts = await Promise.all(keys.map((key) => joinParts(key, heads[key])));
    } catch {
      if (keys.length === 1) return [{ problem: 'unreadable' }];
      // One bad value must not hide the others.
      return (await Promise.all(keys.map((key) => read([key], kind)))).flat();
    }
    return texts.map((text) => {
      const value = fromStoredForm(text, kind);
      return value.problem ? { ...value, text } : { data: value.data, length: text.length };
    });
  };

  return {
    read,
    /** One transaction: all of the entries land, or none. */
    write: (entries) => storage.setMany(Object.fromEntries(entries)).catch(failing('write-failed')),
    keys: () => storage.getAllKeys().catch(failing('unreadable')),
    /** Copies stored keys as they are, each to the key that `rename` gives. */
    async copy(keys, rename) {
      for (const group of inGroups(keys, COPIED_AT_ONCE)) {
        const texts = await storage.getMany(group).catch(failing('unreadable'));
        const copies = Object.fromEntries(group.map((key) => [rename(key), texts[key]]));
        await storage.setMany(copies).catch(failing('write-failed'));
      }
    },
    async remove(keys) {
      for (const group of inGroups(keys, MAX_KEYS)) {
        await storage.removeMany(group).catch(failing('write-failed'));
      }
    },
  };
};
