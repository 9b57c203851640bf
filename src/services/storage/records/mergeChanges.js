import { redated } from '../../../models/clock';
import { byKind, KIND_NAMES, mapsById } from '../../../models/kinds';
import { merged } from '../../../models/merge';
import {
  isBareDeletion, isPending, isSyncedDeletion, withSyncState,
} from '../../../models/record';
import { hasSeen } from '../../../models/seen';
import { withCurrentRules } from '../../../plots/checks/revise';
import { runForEach } from '../../runSteps';
import { findFarms } from '../engine/findFarms';

// `remote` holds a map by id for each kind of record.

/** Marked as synced but not on the server, as after its database was put back from an older copy. */
const isLacking = (local, remote) => !isPending(local) && !(remote && hasSeen(remote, local));

export const countLacking = async (snapshot, remote) => {
  let count = 0;
  const add = (records, theirs) => {
    count += records.filter((record) => isLacking(record, theirs.get(record.id))).length;
  };
  for (const { site, buckets } of await snapshot.readSummaries()) {
    add([site], remote.sites);
    await snapshot.readBuckets(site.id, buckets, (farms) => add(farms, remote.farms));
  }
  add(await snapshot.readLots(), remote.lots);
  return count;
};

const isSameVersion = (local, remote) => (
  local.updatedAt === remote.updatedAt && hasSeen(local, remote) && hasSeen(remote, local)
);

const isSettled = (local, remote) => (
  remote ? !isPending(local) && isSameVersion(local, remote) : isPending(local)
);

/** What to store of a record that the device, the server or both have. Null leaves it as it is. */
const afterMeeting = (kind, local, remote, clock) => {
  if (!local) return withSyncState(remote, 'synced');
  if (isSettled(local, remote)) return null;
  if (!remote) return withSyncState(local, 'pending');
  return merged(kind, redated(kind === 'farms' ? withCurrentRules(local) : local, clock), remote);
};

/**
 * Holds the device's own versions of the records with these `ids` of each kind, and gives them as maps by
 * id.
 */
export const holdSome = async (snapshot, ids) => {
  await snapshot.readSummaries();
  await findFarms(snapshot, ids.farms);
  const held = {
    sites: ids.sites.map((id) => snapshot.site(id)),
    farms: ids.farms.map((id) => snapshot.farm(id)),
    lots: await snapshot.readLots(ids.lots),
  };
  return mapsById(byKind((kind) => held[kind].filter(Boolean)));
};

/** The same for all that the device has. Only the buckets that will change are held. */
export const holdAll = async (snapshot, remote) => {
  const summaries = await snapshot.readSummaries();
  const farms = new Map();
  for (const summary of summaries) {
    await snapshot.holdFarms(summary, (farm) => {
      farms.set(farm.id, farm);
      return !isSettled(farm, remote.farms.get(farm.id));
    });
  }
  await snapshot.readLots();
  snapshot.requireCertainty();
  return { sites: new Map(summaries.map(({ site }) => [site.id, site])), farms, lots: snapshot.lots };
};

/** A farm needs its site, even a deleted one. A deletion alone is not worth a stand-in for it. */
const withSitesOfFarms = (snapshot, changes, known) => {
  const needed = new Set(changes.farms.filter((farm) => !isSyncedDeletion(farm)).map(({ siteId }) => siteId));
  const sites = new Map(changes.sites.map((site) => [site.id, site]));
  needed.forEach((id) => {
    if (sites.has(id) || snapshot.site(id)) return;
    const site = known.map((each) => each.sites.get(id)).find(Boolean);
    if (site) sites.set(id, withSyncState(site, 'synced'));
  });
  const hasPlace = (farm) => !isBareDeletion(farm) || snapshot.site(farm.siteId) || sites.has(farm.siteId)
    || snapshot.farm(farm.id);
  // A damaged summary is never overwritten, so its site is left out.
  return {
    ...changes,
    sites: [...sites.values()].filter((site) => !snapshot.problems.has(site.id)
      && (snapshot.site(site.id) || needed.has(site.id) || !isSyncedDeletion(site))),
    farms: changes.farms.filter((farm) => hasPlace(farm) && !snapshot.problems.has(farm.siteId)),
  };
};

/**
 * The `changes` that bring the device's `local` records together with `remote`, and the deletions that they
 * leave `purged`. Purged `deletions` from before count as the device's own. Unless it `follows` the whole
 * account, the device takes no new site or lot.
 */
export const mergeChanges = async (snapshot, local, remote, {
  clock, follows, signal, deletions = byKind(() => new Map()),
}) => {
  const changes = byKind(() => []);
  for (const kind of KIND_NAMES) {
    const ids = new Set([...local[kind].keys(), ...deletions[kind].keys(), ...remote[kind].keys()]);
    await runForEach([...ids], (id) => {
      const ours = local[kind].get(id) ?? deletions[kind].get(id);
      const theirs = remote[kind].get(id);
      const isWanted = ours || follows || (kind === 'farms' && snapshot.site(theirs.siteId));
      const record = isWanted && afterMeeting(kind, ours, theirs, clock);
      if (record) changes[kind].push(record);
    }, signal);
  }
  return {
    changes: withSitesOfFarms(snapshot, changes, [remote, deletions]),
    purged: byKind((kind) => changes[kind].filter(isSyncedDeletion)),
  };
};
