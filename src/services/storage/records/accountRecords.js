import { currentAccount, sessionOf, signedIn } from '../../../models/manifest';
import { isPending, withSyncState } from '../../../models/record';
import { runForEach } from '../../runSteps';

const allAsPending = async (snapshot) => {
  const summaries = await snapshot.readSummaries();
  const farms = [];
  for (const summary of summaries) {
    const synced = await snapshot.holdFarms(summary, (farm) => !isPending(farm));
    await runForEach(synced, (farm) => farms.push(withSyncState(farm, 'pending')));
  }
  snapshot.requireCertainty();
  return { sites: summaries.map(({ site }) => withSyncState(site, 'pending')), farms };
};

/** The token is stored in the write that switches accounts, so it never meets another account's records. */
export const accountRecords = (database) => ({
  /** `{ token, user, serverUrl }`, or null when signed out. */
  session: () => database.manifest && sessionOf(database.manifest),

  /** `{ user, serverUrl }` of whoever the records on show belong to, also while signed out; else null. */
  owner: () => database.manifest && currentAccount(database.manifest).owner,

  beginSession: (session) => database.run(async (before) => {
    const { manifest, moved } = signedIn(before.manifest, session);
    const snapshot = database.snapshotOf(manifest);
    const changes = { ...(moved && await allAsPending(snapshot)), rewriteManifest: true };
    if (manifest.current === before.manifest.current) {
      await database.save(snapshot, { ...changes, noticed: new Set() });
    } else {
      await database.saveAndReload(snapshot, changes);
    }
  }),

  /** Does nothing if another session has begun since. */
  endSession: (token) => database.run(async ({ manifest }) => {
    if (manifest.token !== token) return;
    const snapshot = database.snapshotOf({ ...manifest, token: null });
    await database.save(snapshot, { rewriteManifest: true, noticed: new Set() });
  }),
});
