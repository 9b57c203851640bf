// Besides its fields, a stored site, farm or lot has `id`, `createdAt`, `updatedAt`, `deleted` and
// `syncState`. Once edited it has `changedAt`, the time at which each field last changed, and `editIds`
// (seen.js). It may have `kept` values (merge.js), and on the device `unsent` (clock.js).
import { digest } from '../plots/farm/digest.js';
import { newId, newKeySuffix } from './ids.js';
import { differingFields } from './kinds.js';
import { isAfter, traceOfEdit } from './seen.js';

export const isPending = (record) => record.syncState !== 'synced';

/** A deleted record that still holds an edit to take back is more than this. */
export const isBareDeletion = (record) => Boolean(record.deleted) && !record.kept;

/** A deletion that the server knows of need not be kept. */
export const isSyncedDeletion = (record) => isBareDeletion(record) && !isPending(record);

/** A record as it is sent: JSON leaves out what is undefined. */
export const withoutDeviceState = (record) => ({ ...record, syncState: undefined, unsent: undefined });

export const withSyncState = (record, syncState) => {
  if (syncState !== 'synced') return { ...record, syncState, unsent: {} };
  const next = { ...record, syncState };
  delete next.unsent;
  return next;
};

/** An edit is dated after what it changed, even if the clock went back. */
export const timeAfter = (time, now) => (
  isAfter(now, time) ? now : new Date(Date.parse(time) + 1).toISOString()
);

const unsentSince = (previous) => {
  if (!isPending(previous) || (previous.unsent && !previous.unsent.savedAt)) return previous.updatedAt;
  return previous.unsent?.since ?? null;
};

const stampOfEdit = (previous, names, now, editId = newKeySuffix()) => {
  const updatedAt = timeAfter(previous.updatedAt, now);
  return {
    ...traceOfEdit(previous, names, editId, updatedAt),
    updatedAt,
    syncState: 'pending',
    unsent: { since: unsentSince(previous), savedAt: now },
  };
};

/** The record that results from saving `record`, whole, over `previous` if there is one. */
export const edited = (kind, record, previous, now, kept = previous?.kept) => {
  const {
    changedAt, editIds, kept: stale, unsent, ...next
  } = record;
  next.id ??= newId();
  next.createdAt = previous ? previous.createdAt ?? record.createdAt ?? now : now;
  next.deleted = false;
  if (!previous) return Object.assign(next, { updatedAt: now, syncState: 'pending' });

  const names = differingFields(kind, previous, next).map(({ name }) => name);
  if (previous.deleted) names.push('deleted');
  if (kept !== previous.kept) names.push('kept');
  const stillKept = kept?.filter(({ field }) => !previous.deleted || field !== 'deleted');
  if (stillKept?.length > 0) next.kept = stillKept;
  return Object.assign(next, stampOfEdit(previous, names, now));
};

export const editedFarm = (farm, previous, now) => edited('farms', farm, previous, now);

/**
 * Nothing about the farmer stays in a deleted farm or lot. A site keeps its fields, since a farm from
 * another device may bring it back.
 */
export const deleted = (kind, record, now) => {
  const { kept, ...site } = record;
  const { id, siteId } = record;
  const remains = { sites: site, farms: { id, siteId }, lots: { id } }[kind];
  // The id follows from what is deleted, so that an undo can name a deletion that has been purged.
  const stamp = stampOfEdit(record, ['deleted'], now, digest(JSON.stringify(record.editIds ?? {})));
  return { ...remains, ...stamp, deleted: true };
};

export const deletedFarm = (farm, now) => deleted('farms', farm, now);
