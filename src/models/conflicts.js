import { isPending, withSyncState } from './record.js';

const isLater = (record, other) => Date.parse(record.updatedAt) > Date.parse(other.updatedAt);

/** Marked as synced but not on the server, as after its database was put back from an older copy. */
export const isLacking = (local, remote) => !isPending(local) && (!remote || isLater(local, remote));

/** What to store of a record that the device, the server or both have. Null leaves it as it is. */
export const afterMerge = (local, remote) => {
  if (!local) return remote.deleted ? null : withSyncState(remote, 'synced');
  if (isLacking(local, remote)) return withSyncState(local, 'pending');
  if (!remote || isLater(local, remote)) return null;
  // The server wins a tie, as it does in a push.
  return isLater(remote, local) || isPending(local) ? withSyncState(remote, 'synced') : null;
};

/** What to store once the server has answered for `sent`. Null leaves the record as it is. */
export const afterPush = (local, sent, answer) => {
  if (!sent) return afterMerge(local, answer.newer);
  // Edited while its push was in flight: the edit has yet to be sent.
  if (local && local.updatedAt !== sent.updatedAt) return null;
  if (answer.newer) return withSyncState(answer.newer, 'synced');
  if (!local) return null;
  if (answer.restampAt) return { ...local, updatedAt: answer.restampAt, syncState: 'pending' };
  return withSyncState(local, answer.accepted ? 'synced' : 'error');
};
