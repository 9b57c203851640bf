import { afterPush } from '../../../models/conflicts';
import { withCurrentAccount } from '../../../models/manifest';
import { findFarms } from '../engine/findFarms';
import { countLacking, mergeChanges } from './mergeChanges';
import { pendingPlaces, readBatch } from './pendingBatches';
import { StorageError } from '../StorageError';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const settledChanges = async (snapshot, sent, { accepted, restamps, newer }) => {
  const noticed = new Set();
  const settle = (kind, localOf) => {
    const [ours, theirs] = [byId(sent[kind]), byId(newer[kind])];
    return [...new Set([...ours.keys(), ...theirs.keys()])].map((id) => {
      const answer = { accepted: accepted.has(id), restampAt: restamps.get(id), newer: theirs.get(id) };
      const record = afterPush(localOf(id), ours.get(id), answer);
      if (record && (answer.newer || answer.restampAt)) noticed.add(id);
      return record;
    }).filter(Boolean);
  };

  await snapshot.readSummaries(sent.sites.map(({ id }) => id));
  await findFarms(snapshot, [...sent.farms, ...newer.farms].map(({ id }) => id));
  return {
    sites: settle('sites', (id) => snapshot.site(id)),
    farms: settle('farms', (id) => snapshot.farm(id)),
    noticed,
  };
};

/** Each call names its session, and fails if that has ended: the records may be someone else's by now. */
export const syncRecords = (database) => {
  const runAs = ({ token }, task) => database.run((snapshot) => {
    if (snapshot.manifest.token !== token) throw new StorageError('signed-out');
    return task(snapshot);
  });

  return {
    /** This and `readBatch` answer `skipped` when something could not be read. */
    pendingPlaces: (session) => runAs(session, async (snapshot) => ({
      places: pendingPlaces(await snapshot.readSummaries()),
      skipped: snapshot.problems.size > 0,
    })),

    readBatch: (session, places) => runAs(session, (snapshot) => readBatch(snapshot, places)),

    /** `outcome` is `{ accepted: Set of ids, restamps: Map of id to time, newer: { sites, farms } }`. */
    settle: (session, sent, outcome) => runAs(session, async (snapshot) => {
      await database.save(snapshot, await settledChanges(snapshot, sent, outcome));
    }),

    countLacking: (session, remote) => runAs(session, (snapshot) => countLacking(snapshot, remote)),

    /** `mode` is 'merge', or 'replace' to merge into an empty account that then takes this one's place. */
    restore: (session, remote, mode, options) => runAs(session, async (stored) => {
      const snapshot = mode === 'replace'
        ? database.snapshotOf(withCurrentAccount(stored.manifest, { sites: [], lots: [] }))
        : stored;
      const changes = await mergeChanges(snapshot, remote);
      await database.saveAndReload(snapshot, { ...changes, rewriteManifest: true }, options);
    }),
  };
};
