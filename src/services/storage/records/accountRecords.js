import {
  currentAccount, hiddenOwner, sessionOf, signedIn, signedOut, withoutSession,
} from '../../../models/manifest';
import { isPending, withSyncState } from '../../../models/record';
import { runForEach } from '../../runSteps';
import { clearAccount, copyAccount } from './joinAccounts';

const allAsPending = async (snapshot) => {
  const summaries = await snapshot.readSummaries();
  const farms = [];
  for (const summary of summaries) {
    const synced = await snapshot.holdFarms(summary, (farm) => !isPending(farm));
    await runForEach(synced, (farm) => farms.push(withSyncState(farm, 'pending')));
  }
  const lots = (await snapshot.readLots()).filter((lot) => !isPending(lot));
  snapshot.requireCertainty();
  const sites = summaries.map(({ site }) => site).filter((site) => !isPending(site));
  const asPending = (record) => withSyncState(record, 'pending');
  return { sites: sites.map(asPending), farms, lots: lots.map(asPending) };
};

/** The token is stored in the write that switches accounts, so it never meets another account's records. */
export const accountRecords = (database) => {
  const save = (before, snapshot, changes) => (snapshot.account.id === before.account.id
    ? database.save(snapshot, { ...changes, rewriteManifest: true, noticed: new Set() })
    : database.saveAndReload(snapshot, { ...changes, rewriteManifest: true }));
  const changeManifest = (change) => database.run((before) => (
    save(before, database.snapshotOf(change(before.manifest)))
  ));
  const owner = () => database.manifest && currentAccount(database.manifest).owner;

  return {
    /** `{ token, user, serverUrl }`, or null when signed out. */
    session: () => database.manifest && sessionOf(database.manifest),

    /** `{ user, serverUrl }` of whoever the records on show belong to, also without a session; else null. */
    owner,

    /** Changes when other records come on show. */
    accountId: () => database.manifest.current,

    showsUnownedWork: () => !owner() && [
      ...[...database.summaries.values()].map(({ site }) => site), ...database.lots.values(),
    ].some(({ deleted }) => !deleted),

    hidesOwnedWork: () => !owner()
      && database.manifest.accounts.some((account) => account.owner && account.sites.length > 0),

    hiddenOwner: (details) => hiddenOwner(database.manifest, details),

    /**
     * Takes a session with its `password`, of which only a check is kept. With `join`, the work on show
     * becomes the user's if it has no owner.
     */
    beginSession: (session, join = true) => database.run(async (before) => {
      const { manifest, merged, moved } = signedIn(before.manifest, session, join);
      if (merged) await copyAccount(database.values, before.account.id, manifest.current);
      const snapshot = database.snapshotOf(manifest);
      await save(before, snapshot, moved && await allAsPending(snapshot));
      // The session has begun, whether or not the old copies can be removed.
      if (merged) await clearAccount(database.values, before.account.id).catch(() => {});
    }),

    /** For a token that the server has refused. Does nothing if another session has begun since. */
    endSession: (token) => changeManifest((manifest) => (
      manifest.token === token ? { ...manifest, token: null } : manifest
    )),

    leaveServer: () => changeManifest(withoutSession),

    signOut: () => changeManifest(signedOut),

    tokensToRevoke: () => database.manifest.toRevoke ?? [],

    forgetToken: (revoked) => changeManifest((manifest) => (
      { ...manifest, toRevoke: manifest.toRevoke.filter(({ token }) => token !== revoked) }
    )),
  };
};
