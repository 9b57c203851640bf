import { newKeySuffix } from '../../../models/ids';
import { byKind, KIND_NAMES } from '../../../models/kinds';
import { isAfter } from '../../../models/seen';
import { pack } from '../engine/rewriteBuckets';
import { inGroups } from '../engine/inGroups';
import { deletionsFolder, linkKey } from '../engine/keys';
import { valueKeyOf } from '../engine/values';
import { StorageError } from '../StorageError';

const VALUES_PER_READ = 8;

/** What is absent or damaged reads as nothing: a backup then compares everything with the server. */
const readValues = async (snapshot, keys) => (await snapshot.values.read(keys, 'backup')).map(({ data, problem }) => {
  if (problem && problem !== 'damaged') throw new StorageError(problem);
  return data;
});

/**
 * How far the device has got with the server, or null before their first contact: the server's `mark` at the
 * last reply, the `cursor` of the next pull, and whether it `follows` the whole account or only its own
 * sites.
 */
export const readLink = async (snapshot) => (
  (await readValues(snapshot, [linkKey(snapshot.account.id)]))[0] ?? null
);

/**
 * The deletions that have been purged, as maps by id. They are read only to refill a server that has lost
 * them, which would otherwise bring their farms back.
 */
export const readDeletions = async (snapshot) => {
  const folder = deletionsFolder(snapshot.account.id);
  const keys = (await snapshot.values.keys())
    .filter((key) => key.startsWith(folder) && valueKeyOf(key) === key);
  const deletions = byKind(() => new Map());
  for (const group of inGroups(keys, VALUES_PER_READ)) {
    (await readValues(snapshot, group)).filter(Boolean).flat().forEach(([kind, record]) => {
      const known = deletions[kind].get(record.id);
      if (!known || isAfter(record.updatedAt, known.updatedAt)) {
        deletions[kind].set(record.id, record);
      }
    });
  }
  return deletions;
};

/** What a commit must write besides its records, to store `link` and to remember the `purged` deletions. */
export const backupValues = ({ account }, link, purged) => {
  const deletions = KIND_NAMES.flatMap((kind) => purged[kind].map((record) => [kind, record]));
  return {
    early: [...pack(deletions)].map(({ json }) => [`${deletionsFolder(account.id)}${newKeySuffix()}`, json]),
    last: [[linkKey(account.id), JSON.stringify(link)]],
  };
};
