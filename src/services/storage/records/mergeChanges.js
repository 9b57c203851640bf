import { afterMerge, isLacking } from '../../../models/conflicts';
import { withSyncState } from '../../../models/record';
import { runForEach } from '../../runSteps';

export const countLacking = async (snapshot, remote) => {
  let count = 0;
  const add = (records, theirs) => {
    count += records.filter((record) => isLacking(record, theirs.get(record.id))).length;
  };
  for (const { site, buckets } of await snapshot.readSummaries()) {
    add([site], remote.sites);
    await snapshot.readBuckets(site.id, buckets, (farms) => add(farms, remote.farms));
  }
  return count;
};

/** The changes that leave the newer version of each id. `remote` holds two maps by id. */
export const mergeChanges = async (snapshot, remote) => {
  const summaries = await snapshot.readSummaries();
  const farms = [];
  const local = new Set();
  for (const summary of summaries) {
    await snapshot.holdFarms(summary, (farm) => {
      const merged = afterMerge(farm, remote.farms.get(farm.id));
      if (merged) farms.push(merged);
      local.add(farm.id);
      return Boolean(merged);
    });
  }
  snapshot.requireCertainty();
  await runForEach([...remote.farms.values()], (farm) => {
    const merged = !local.has(farm.id) && afterMerge(null, farm);
    if (merged) farms.push(merged);
  });

  const sitesWithFarms = new Set(farms.map(({ siteId }) => siteId));
  const sites = [
    ...summaries.map(({ site }) => afterMerge(site, remote.sites.get(site.id))).filter(Boolean),
    // A deleted site is wanted too if a farm still lies in it.
    ...[...remote.sites.values()]
      .filter((site) => !snapshot.site(site.id) && (!site.deleted || sitesWithFarms.has(site.id)))
      .map((site) => withSyncState(site, 'synced')),
  ];

  // A damaged summary is never overwritten, so its site is left out.
  return {
    sites: sites.filter(({ id }) => !snapshot.problems.has(id)),
    farms: farms.filter(({ siteId }) => !snapshot.problems.has(siteId)),
    uncountDamaged: true,
  };
};
