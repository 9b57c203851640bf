import { redated } from '../../../models/clock';
import {
  byKind, KIND_NAMES, mapsById, recordsOf,
} from '../../../models/kinds';
import { pieceIdsOf } from '../../../models/lot';
import { withCurrentAccount } from '../../../models/manifest';
import { isPending, isSyncedDeletion, withSyncState } from '../../../models/record';
import { pieceKey } from '../engine/keys';
import { entriesFor } from '../engine/values';
import { StorageError } from '../StorageError';
import { backupValues, readDeletions, readLink } from './backupState';
import {
  countLacking, holdAll, holdSome, mergeChanges,
} from './mergeChanges';
import { pendingPlaces, readBatch } from './pendingBatches';

const idsOf = (lists) => byKind((kind) => lists[kind].map(({ id }) => id));

const idsIn = (lists) => new Set(recordsOf(lists).map(({ id }) => id));

const holdsSynced = async (snapshot) => (await snapshot.readSummaries()).some(({ site, buckets }) => (
  !isPending(site) || buckets.some(({ live, pending }) => live > pending)
));

const holdsEverySite = (snapshot, remote) => (
  [...remote.sites.values()].every((site) => site.deleted || snapshot.site(site.id))
);

/** The records of a push with their new sync states. One that was edited in flight has yet to be sent. */
const answered = (sent, local, { accepted, failed }) => sent.flatMap(({ id, updatedAt }) => {
  const record = local.get(id);
  if (record?.updatedAt !== updatedAt) return [];
  if (accepted.has(id)) return [withSyncState(record, 'synced')];
  return failed.has(id) ? [{ ...record, syncState: 'error' }] : [];
});

/** Each call names its session, and fails if that has ended: the records may be someone else's by now. */
export const syncRecords = (database) => {
  // Those of the batch that is being sent, so that settling it need not read them again.
  let bucketsInFlight = null;

  const runAs = ({ token }, task) => database.run((snapshot) => {
    if (snapshot.manifest.token !== token) throw new StorageError('signed-out');
    return task(snapshot);
  });

  /** Stores what a download or a push brought. Resolves to the number of records that it changed here. */
  const saveMerged = async (snapshot, { changes, purged }, link, noticed = idsIn(changes)) => {
    await database.save(snapshot, { ...changes, noticed, values: backupValues(snapshot, link, purged) });
    return recordsOf(changes).filter((record) => !isPending(record)).length;
  };

  return {
    readLink: () => database.run(readLink),

    /** Release 0.1.0 kept no link, so records that are marked as synced count as a contact too. */
    isNewToServer: (session) => runAs(session, async (snapshot) => (
      !await readLink(snapshot) && !await holdsSynced(snapshot)
    )),

    /** This and `readBatch` answer `skipped` when something could not be read. */
    pendingPlaces: (session) => runAs(session, async (snapshot) => ({
      places: await pendingPlaces(snapshot), skipped: snapshot.problems.size > 0,
    })),

    /**
     * Times that the `clock` shows to be wrong are stored anew first, so that a second try sends the same.
     */
    readBatch: (session, places, clock) => runAs(session, async (snapshot) => {
      bucketsInFlight = new Map();
      snapshot.rememberBuckets(bucketsInFlight);
      const next = await readBatch(snapshot, places);
      if (!clock) return next;
      const batch = byKind((kind) => next.batch[kind].map((record) => redated(record, clock)));
      const changes = byKind((kind) => batch[kind].filter((record, at) => record !== next.batch[kind][at]));
      if (recordsOf(changes).length > 0) {
        await holdSome(snapshot, idsOf(changes));
        await database.save(snapshot, { ...changes, isRedating: true, noticed: idsIn(changes) });
      }
      return { ...next, batch };
    }),

    /** `accepted` and `failed` are sets of ids, and `newer` holds lists of the server's versions. */
    settle: (session, sent, {
      newer, link, clock, ...answer
    }) => runAs(session, async (snapshot) => {
      snapshot.rememberBuckets(bucketsInFlight);
      bucketsInFlight = null;
      const local = await holdSome(snapshot, idsOf(sent));
      const states = byKind((kind) => answered(sent[kind], local[kind], answer));
      const remote = mapsById(newer);
      const met = byKind((kind) => new Map([...local[kind]].filter(([id]) => remote[kind].has(id))));
      const { changes, purged } = await mergeChanges(snapshot, met, remote, { clock, follows: true });
      await saveMerged(snapshot, {
        changes: byKind((kind) => [...states[kind], ...changes[kind]]),
        purged: byKind((kind) => [...states[kind].filter(isSyncedDeletion), ...purged[kind]]),
      }, link ?? await readLink(snapshot), idsIn(changes));
    }),

    /** Takes in a download of what has changed. */
    takeChanges: (session, remote, link) => runAs(session, async (snapshot) => {
      const options = { clock: remote.clock, follows: link.follows };
      const local = await holdSome(snapshot, byKind((kind) => [...remote[kind].keys()]));
      return saveMerged(snapshot, await mergeChanges(snapshot, local, remote, options), link);
    }),

    /**
     * Takes in a download of everything, and marks as pending what the server lacks. `mode` is 'merge', or
     * 'replace' to merge into an empty account that then takes this one's place. Where `follows` is not
     * known, a device follows the account if that brings it no new site.
     */
    takeAll: (session, remote, { mode, follows: known, ...control }) => runAs(session, async (stored) => {
      const replaces = mode === 'replace';
      const snapshot = replaces
        ? database.snapshotOf(withCurrentAccount(stored.manifest, { sites: [], lots: [] }))
        : stored;
      const local = await holdAll(snapshot, remote);
      const follows = known ?? holdsEverySite(snapshot, remote);
      const deletions = await readDeletions(snapshot);
      const { changes, purged } = await mergeChanges(snapshot, local, remote, {
        clock: remote.clock, follows, signal: control.signal, ...(!replaces && { deletions }),
      });
      KIND_NAMES.forEach((kind) => {
        purged[kind] = purged[kind]
          .filter(({ id, updatedAt }) => deletions[kind].get(id)?.updatedAt !== updatedAt);
      });
      const values = backupValues(snapshot, { mark: remote.mark, cursor: remote.cursor, follows }, purged);
      await database.saveAndReload(snapshot, {
        ...changes, values, uncountDamaged: true, rewriteManifest: true,
      }, control);
    }),

    countLacking: (session, remote) => runAs(session, (snapshot) => countLacking(snapshot, remote)),

    /**
     * `{ lotId, id }` of the pieces that these lots need and the device lacks. To `verify` is to read each.
     */
    missingPieces: (session, lots, verify) => runAs(session, async ({ values, account }) => {
      const keys = new Set(lots.length > 0 ? await values.keys() : []);
      const missing = [];
      for (const lot of lots) {
        for (const id of pieceIdsOf(lot)) {
          const key = pieceKey(account.id, id);
          if (!keys.has(key) || (verify && (await values.read([key], 'piece'))[0].problem)) {
            missing.push({ lotId: lot.id, id });
          }
        }
      }
      return missing;
    }),

    /** Undefined for a piece that cannot be read. */
    readPiece: (session, id) => runAs(session, async ({ values, account }) => (
      (await values.read([pieceKey(account.id, id)], 'piece'))[0].data
    )),

    writePiece: (session, id, text) => runAs(session, ({ values, account }) => (
      values.write(entriesFor(pieceKey(account.id, id), JSON.stringify(text)))
    )),
  };
};
