/** Where each farm was last seen. Another tab may have moved it since, so a place is only a hint. */
export class FarmIndex {
  constructor() {
    this.places = new Map();
    this.revisions = new Map();
  }

  add(siteId, bucket, farms) {
    const place = { siteId, bucketId: bucket.id };
    farms.forEach(({ id }) => this.places.set(id, place));
    this.revisions.set(bucket.id, bucket.revision);
  }

  placeOf(farmId) {
    return this.places.get(farmId);
  }

  /** Whether every farm in this bucket has a place here. */
  covers(bucket) {
    return this.revisions.get(bucket.id) === bucket.revision;
  }
}
