import { accountFolder, noteKey } from '../engine/keys';
import { createSmallValues } from '../engine/smallValues';
import { valueKeyOf } from '../engine/values';

const notesFolder = (accountId) => noteKey(accountId, '');

const keysIn = async (values, folder) => (await values.keys()).filter((key) => key.startsWith(folder));

/**
 * Copies one account's values to another's keys. Records count for nothing there until the manifest lists
 * them.
 */
export const copyAccount = async (values, from, to) => {
  const records = await keysIn(values, accountFolder(from));
  await values.copy(records, (key) => key.replace(accountFolder(from), accountFolder(to)));

  const notes = createSmallValues(values, () => {});
  for (const key of new Set((await keysIn(values, notesFolder(from))).map(valueKeyOf))) {
    const target = key.replace(notesFolder(from), notesFolder(to));
    const [joining, own] = [await notes.read(key), await notes.read(target)];
    // A list, such as that of the drafts, keeps the entries of both.
    await notes.write(target, Array.isArray(own) ? [...new Set([...own, ...joining ?? []])] : own ?? joining);
  }
};

export const clearAccount = async (values, accountId) => {
  for (const folder of [notesFolder(accountId), accountFolder(accountId)]) {
    await values.remove(await keysIn(values, folder));
  }
};
