// The rule for two versions of one record. Changes to different fields both stay. Where both changed a field
// unaware of each other the later change wins, and the other goes into the record's `kept` list as
// `{ id, field, value, changedAt }`, for the user to take back or dismiss.
import { changeTimeOf } from '../plots/farm/fields.js';
import { newKeySuffix } from './ids.js';
import { KINDS, differingFields } from './kinds.js';
import {
  deleted, edited, isBareDeletion, timeAfter, withSyncState,
} from './record.js';
import {
  editIdsOf, editedNamesOf, hasMissedEdit, hasSeen, hasSeenField, isAfter, restTimeOf,
} from './seen.js';

const laterOf = (time, other) => (isAfter(time, other) ? time : other);

export const keptValue = (field, value, changedAt, id = newKeySuffix()) => ({
  id, field, value, changedAt,
});

/**
 * The record with `lost` added to what it keeps. Their ids count as edits, so that none is dropped unseen.
 */
export const keeping = (version, lost) => {
  const { kept, ...record } = version;
  const all = [kept ?? [], lost].flat();
  if (all.length > 0) record.kept = all;
  if (lost.length > 0) {
    record.editIds = { ...record.editIds, kept: [...editIdsOf(record, 'kept'), ...lost.map(({ id }) => id)] };
  }
  return record;
};

/** A trace that has seen both versions. */
const jointTrace = (local, remote) => {
  const changedAt = { rest: laterOf(restTimeOf(local), restTimeOf(remote)) };
  const editIds = {};
  new Set([...editedNamesOf(remote), ...editedNamesOf(local)]).forEach((name) => {
    const editors = [local, remote].filter((record) => editIdsOf(record, name).length > 0);
    editIds[name] = [...new Set(editors.flatMap((record) => editIdsOf(record, name)))];
    changedAt[name] = editors.map((record) => changeTimeOf(record, name)).reduce(laterOf);
  });
  return { changedAt, editIds };
};

/** What each version keeps, less what the other has had and dismissed. */
const jointKept = (local, remote) => {
  const has = (record, { id }) => record.kept?.some((entry) => entry.id === id);
  const hasHad = (record, { id }) => editIdsOf(record, 'kept').includes(id);
  return [
    ...(remote.kept ?? []).filter((entry) => has(local, entry) || !hasHad(local, entry)),
    ...(local.kept ?? []).filter((entry) => !has(remote, entry) && !hasHad(remote, entry)),
  ];
};

/** A server of release 0.1.0 let a stale point replace a boundary, which may be left only on this device. */
const mayHaveDroppedBoundary = (local, remote) => (
  local.polygon && !remote.polygon && !remote.deleted && isAfter(restTimeOf(remote), restTimeOf(local))
);

const mergeFields = (kind, local, remote) => {
  const lost = [];
  const values = differingFields(kind, local, remote).map((field) => {
    const { name } = field;
    const isInDoubt = name === 'geometry' && mayHaveDroppedBoundary(local, remote);
    if (hasSeenField(remote, local, name) && !isInDoubt) return [field, field.valueOf(remote)];
    if (hasSeenField(local, remote, name)) return [field, field.valueOf(local)];
    const localWins = isAfter(changeTimeOf(local, name), changeTimeOf(remote, name));
    const [winner, loser] = localWins ? [local, remote] : [remote, local];
    lost.push(keptValue(name, field.valueOf(loser), changeTimeOf(loser, name)));
    return [field, field.valueOf(winner)];
  });
  // What is no field, such as another program's own keys, follows the later version.
  const [later, earlier] = isAfter(local.updatedAt, remote.updatedAt) ? [local, remote] : [remote, local];
  const record = KINDS[kind].withValues(later, values);
  const fieldKeys = new Set(KINDS[kind].fieldsOf(local, remote).flatMap(({ keys = [] }) => keys)).add('ownColumns');
  Object.keys(earlier).filter((key) => !(key in record) && !fieldKeys.has(key)).forEach((key) => {
    record[key] = earlier[key];
  });
  return { record, lost };
};

/**
 * Whether a record outlives a deletion that has not seen all of it: if it was edited later, if the farm had
 * been moved out of the site, and always for a lot, whose revisions are for good.
 */
const outlives = (kind, live, deletion) => kind === 'lots' || hasSeenField(live, deletion, 'deleted')
  || hasMissedEdit(deletion, live, 'siteId') || isAfter(live.updatedAt, changeTimeOf(deletion, 'deleted'));

/** Being deleted is settled like a field, and the side that loses is kept as a value of 'deleted'. */
const settleDeletion = (kind, versions) => {
  const [deletion, live] = [versions.find((each) => each.deleted), versions.find((each) => !each.deleted)];
  if (live && outlives(kind, live, deletion)) {
    const isNews = kind === 'farms' && !hasSeenField(live, deletion, 'deleted');
    return { isDeleted: false, lost: isNews ? [keptValue('deleted', true, changeTimeOf(deletion, 'deleted'))] : [] };
  }
  const whole = live ?? versions.find((each) => !isBareDeletion(each));
  return { isDeleted: true, lost: whole ? [keptValue('deleted', false, whole.updatedAt)] : [] };
};

const mergeUnaware = (kind, local, remote) => {
  const whole = [local, remote].filter((each) => !isBareDeletion(each));
  const { record, lost } = whole.length === 2
    ? mergeFields(kind, local, remote)
    : { record: { ...(whole[0] ?? local) }, lost: [] };
  let kept = whole.length === 2 ? jointKept(local, remote) : whole[0]?.kept ?? [];

  if (local.deleted || remote.deleted) {
    const outcome = settleDeletion(kind, [local, remote]);
    record.deleted = outcome.isDeleted;
    kept = kept.filter(({ field }) => field !== 'deleted');
    lost.push(...outcome.lost);
  }

  // After both, since an open form tells by this time whether its farm has changed.
  const latest = laterOf(local.updatedAt, remote.updatedAt);
  return keeping({
    ...record, ...jointTrace(local, remote), kept, updatedAt: timeAfter(latest, latest),
  }, lost);
};

/** The version that both sides should end with. It is pending unless it is the server's. */
export const merged = (kind, local, remote) => {
  if (hasSeen(remote, local) && !mayHaveDroppedBoundary(local, remote)) return withSyncState(remote, 'synced');
  return withSyncState(hasSeen(local, remote) ? local : mergeUnaware(kind, local, remote), 'pending');
};

/** The kept values that a user can decide on: of a deleted record, first whether it comes back. */
export const openChoicesOf = ({ kept = [], deleted: isDeleted }) => (
  kept.filter(({ field }) => !isDeleted || field === 'deleted')
);

/** A record with a kept value in place of the current one. */
export const withKeptValue = (kind, record, { field: name, value }) => (
  KINDS[kind].withValues(record, [[KINDS[kind].fieldNamed(name), value]])
);

/** The record once the user has taken back some of its kept values, or dismissed them. */
export const afterChoice = (kind, record, entries, takesBack, now) => {
  const deletionEntry = entries.find(({ field }) => field === 'deleted');
  if (deletionEntry?.value === takesBack) return deleted(kind, record, now);
  const values = takesBack ? entries.filter((entry) => entry !== deletionEntry) : [];
  const next = values.reduce((each, entry) => withKeptValue(kind, each, entry), record);
  return edited(kind, next, record, now, record.kept.filter((entry) => !entries.includes(entry)));
};
