import { byKind } from '../../../models/kinds';
import { isPending } from '../../../models/record';

// Small enough to cross a 2G link before the request times out.
const BATCH_LENGTH = 250000;
const BATCH_RECORDS = 400;

/**
 * Where the pending records are, as `{ siteId, bucketId }` (without a bucket: the site itself) or `{ lotId
 * }`. A site goes before its farms and its deletion after them, so that the server never has farms in a
 * missing site. Live lots go last, since their texts take longest.
 */
export const pendingPlaces = async (snapshot) => {
  const summaries = await snapshot.readSummaries();
  const lots = (await snapshot.readLots()).filter(isPending);
  const sites = summaries.map(({ site }) => site).filter(isPending);
  const placesOf = (records, key, deleted) => records
    .filter((record) => record.deleted === deleted)
    .map(({ id }) => ({ [key]: id }));
  const buckets = summaries.flatMap((summary) => summary.buckets
    .filter(({ pending }) => pending > 0)
    .map(({ id }) => ({ siteId: summary.site.id, bucketId: id })));
  return [
    ...placesOf(lots, 'lotId', true),
    ...placesOf(sites, 'siteId', false),
    ...buckets,
    ...placesOf(sites, 'siteId', true),
    ...placesOf(lots, 'lotId', false),
  ];
};

/** Reads one request's worth from the front of `places`, and returns it with the places that remain. */
export const readBatch = async (snapshot, places) => {
  const batch = byKind(() => []);
  let length = 0;
  const take = (kind, records, storedLength) => {
    const pending = records.filter(isPending);
    batch[kind].push(...pending);
    length += (pending.length === records.length && storedLength) || JSON.stringify(pending).length;
  };
  // A lot goes alone, so that nothing waits for its texts.
  const hasRoomFor = ({ lotId }) => length === 0 || (!lotId && batch.lots.length === 0
    && length < BATCH_LENGTH && batch.sites.length + batch.farms.length < BATCH_RECORDS);

  let taken = 0;
  for (; taken < places.length && hasRoomFor(places[taken]); taken += 1) {
    const { siteId, bucketId, lotId } = places[taken];
    const [summary] = await snapshot.readSummaries([siteId]);
    if (lotId) {
      take('lots', await snapshot.readLots([lotId]));
    } else if (summary && bucketId) {
      const buckets = summary.buckets.filter(({ id }) => id === bucketId);
      await snapshot.readBuckets(siteId, buckets, (farms, _, stored) => take('farms', farms, stored));
    } else if (summary) {
      take('sites', [summary.site]);
    }
  }
  return { batch, places: places.slice(taken), skipped: snapshot.problems.size > 0 };
};
