import { isPending } from '../../../models/record';

// Small enough to cross a 2G link before the request times out.
const BATCH_LENGTH = 250000;
const BATCH_RECORDS = 400;

/**
 * Where the pending records are, as `{ siteId, bucketId }` (without a bucket: the site itself). A site goes
 * before its farms and its deletion after them, so that the server never has farms in a missing site.
 */
export const pendingPlaces = (summaries) => {
  const pendingSites = summaries.map(({ site }) => site).filter(isPending);
  const placesOf = (deleted) => pendingSites
    .filter((site) => site.deleted === deleted)
    .map((site) => ({ siteId: site.id }));
  const buckets = summaries.flatMap((summary) => summary.buckets
    .filter(({ pending }) => pending > 0)
    .map(({ id }) => ({ siteId: summary.site.id, bucketId: id })));
  return [...placesOf(false), ...buckets, ...placesOf(true)];
};

/** Reads one request's worth from the front of `places`, and returns it with the places that remain. */
export const readBatch = async (snapshot, places) => {
  const batch = { sites: [], farms: [] };
  let length = 0;
  const take = (kind, records) => {
    const pending = records.filter(isPending);
    batch[kind].push(...pending);
    length += JSON.stringify(pending).length;
  };
  const hasRoom = () => length < BATCH_LENGTH && batch.sites.length + batch.farms.length < BATCH_RECORDS;

  let taken = 0;
  for (; taken < places.length && hasRoom(); taken += 1) {
    const { siteId, bucketId } = places[taken];
    const [summary] = await snapshot.readSummaries([siteId]);
    if (summary && bucketId) {
      const buckets = summary.buckets.filter(({ id }) => id === bucketId);
      await snapshot.readBuckets(siteId, buckets, (farms) => take('farms', farms));
    } else if (summary) {
      take('sites', [summary.site]);
    }
  }
  return { batch, places: places.slice(taken), skipped: snapshot.problems.size > 0 };
};
