import { noteKey } from '../engine/keys';
import { createSmallValues } from '../engine/smallValues';

/** Small values of the current account: drafts, remembered choices, the sync log. */
export const noteRecords = (database) => {
  const notes = createSmallValues(database.values, () => database.reporter()('note-damaged'));
  const withKey = (name, task) => database.run(({ account }) => task(noteKey(account.id, name)));
  return {
    readNote: (name) => withKey(name, notes.read),
    writeNote: (name, data) => withKey(name, (key) => notes.write(key, data)),
    removeNote: (name) => withKey(name, notes.remove),
  };
};
