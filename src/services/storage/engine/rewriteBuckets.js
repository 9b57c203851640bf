import { newKeySuffix } from '../../../models/ids';
import { countFarms } from '../../../models/summary';
import { bucketKey } from './keys';

// In characters of JSON. A bucket takes new farms until it is FULL, and edits may swell it before it splits.
const FULL = 60000;
const SWOLLEN = 76000;

export function* pack(farms, limit = FULL) {
  let start = 0;
  let texts = [];
  let length = 0;
  for (let index = 0; index < farms.length; index += 1) {
    texts.push(JSON.stringify(farms[index]));
    length += texts[texts.length - 1].length + 1;
    if (length >= limit || index === farms.length - 1) {
      yield { farms: farms.slice(start, index + 1), json: `[${texts.join(',')}]`, hasRoom: length < FULL };
      start = index + 1;
      texts = [];
      length = 0;
    }
  }
}

/**
 * Writes, under new keys, the buckets that a site's edits touch, and returns the summary's new
 * `buckets` and `openBucket`. `replaced` maps bucket id → farm id → new record, or null to take it out.
 */
export const rewriteBuckets = async (snapshot, batch, summary, { replaced, added }, onWritten) => {
  const siteId = summary.site.id;
  const folder = snapshot.folder(siteId);
  const buckets = [];
  let { openBucket } = summary;

  const write = async (farms, limit, previous) => {
    let bucket = previous && { id: previous.id, revision: previous.revision + 1 };
    if (previous) batch.supersede(bucketKey(folder, previous));
    for (const packed of pack(farms, limit)) {
      bucket ??= { id: newKeySuffix(), revision: 1 };
      await batch.add(bucketKey(folder, bucket), packed.json);
      buckets.push({ ...bucket, ...countFarms(packed.farms) });
      snapshot.index.add(siteId, bucket, packed.farms);
      if (limit === FULL) openBucket = packed.hasRoom ? bucket.id : null;
      onWritten(packed.farms.length);
      bucket = null;
    }
  };

  const revised = ({ id }) => snapshot.heldBuckets.get(id)
    .map((farm) => (replaced.get(id)?.has(farm.id) ? replaced.get(id).get(farm.id) : farm))
    .filter(Boolean);

  const open = added.length > 0 && summary.buckets.find(({ id }) => id === openBucket);
  if (open && !snapshot.heldBuckets.has(open.id)) {
    await snapshot.readBuckets(siteId, [open], (farms) => snapshot.heldBuckets.set(open.id, farms));
  }
  const reopened = open && snapshot.heldBuckets.has(open.id) ? open : null;

  for (const bucket of summary.buckets.filter((each) => each !== reopened)) {
    if (replaced.has(bucket.id)) await write(revised(bucket), SWOLLEN, bucket);
    else buckets.push(bucket);
  }
  await write(reopened ? revised(reopened).concat(added) : added, FULL, reopened);
  return { buckets, openBucket };
};
