import { newKeySuffix } from '../../../models/ids';
import { StorageError } from '../StorageError';
import { entriesFor, valueKeyOf } from './values';

/**
 * Values that stand alone, such as a draft or the settings. One that failed to be read is not
 * overwritten until it has been read; a damaged one is set aside, and then reads as null.
 */
export const createSmallValues = (values, onDamaged) => {
  const unread = new Set();

  const read = async (key) => {
    const [{ data, problem, text }] = await values.read([key], 'note');
    if (problem && problem !== 'damaged') {
      unread.add(key);
      throw new StorageError(problem);
    }
    if (text) {
      unread.add(key);
      await values.write([
        ...entriesFor(`damaged/${key}/${newKeySuffix()}`, JSON.stringify(text)),
        ...entriesFor(key, 'null'),
      ]);
      onDamaged();
    }
    unread.delete(key);
    return data ?? null;
  };

  const requireRead = (key) => {
    if (unread.has(key)) throw new StorageError('unreadable');
  };

  return {
    read,
    async write(key, data) {
      requireRead(key);
      await values.write(entriesFor(key, JSON.stringify(data)));
    },
    async remove(key) {
      requireRead(key);
      await values.remove((await values.keys()).filter((stored) => valueKeyOf(stored) === key));
    },
  };
};
