import { runForEach } from '../../runSteps';

/** Holds the farms with these ids, wherever they are. Where the index is right, no other bucket is read. */
export const findFarms = async (snapshot, ids, likelySiteId) => {
  const missing = new Set();
  const places = new Map();
  await runForEach(ids, (id) => {
    const place = snapshot.index.placeOf(id);
    if (place) places.set(place.bucketId, place.siteId);
    missing.add(id);
  });
  const wanted = (farm) => missing.delete(farm.id);

  for (const summary of await snapshot.readSummaries([...new Set(places.values())])) {
    await snapshot.holdFarms(summary, wanted, summary.buckets.filter(({ id }) => places.has(id)));
  }
  if (missing.size === 0) return;
  for (const siteId of new Set([likelySiteId, ...snapshot.siteIds])) {
    const [summary] = await snapshot.readSummaries([siteId]);
    if (summary) await snapshot.holdFarms(summary, wanted);
    if (missing.size === 0) return;
  }
  snapshot.requireCertainty();
};

/**
 * Holds what is stored of the farms about to be saved in a site. One with an id but no `createdAt`
 * comes from a draft: it is new, unless that draft has been saved here before.
 */
export const findEarlierVersions = async (snapshot, summary, farms) => {
  const known = [];
  const drafted = new Set();
  farms.forEach(({ id, createdAt }) => {
    if (id && (createdAt || snapshot.index.placeOf(id))) known.push(id);
    else if (id) drafted.add(id);
  });
  await findFarms(snapshot, known, summary.site.id);
  if (drafted.size === 0) return;
  const unseen = summary.buckets.filter((bucket) => !snapshot.index.covers(bucket));
  await snapshot.holdFarms(summary, ({ id }) => drafted.has(id), unseen);
};
