import { currentAccount } from '../../../models/manifest';
import { inGroups } from './inGroups';
import {
  bucketKey, lotKey, siteFolder, summaryKey,
} from './keys';
import { StorageError } from '../StorageError';

// Each read gives way to the screen, and parses about half a megabyte.
const BUCKETS_PER_READ = 8;
const SUMMARIES_PER_READ = 100;

/** The current account's records as they are stored now. It is valid only while the lock is held. */
export class Snapshot {
  constructor({
    values, manifest, index, report,
  }) {
    this.values = values;
    this.manifest = manifest;
    this.report = report;
    this.account = currentAccount(manifest);
    this.summarySuffixes = new Map(this.account.sites);
    this.lotSuffixes = new Map(this.account.lots);
    this.index = index;
    this.lots = new Map();
    this.summaries = new Map();
    /** Farm id → `{ farm, bucketId }` and bucket id → farms, for what is about to be changed. */
    this.found = new Map();
    this.heldBuckets = new Map();
    this.knownBuckets = null;
    /** The id of a site, bucket or lot → why it could not be read. */
    this.problems = new Map();
  }

  get siteIds() {
    return [...this.summarySuffixes.keys()];
  }

  folder(siteId) {
    return siteFolder(this.account.id, siteId);
  }

  /** Notes a value that could not be read, and tells the user. */
  skip(id, problem, siteId) {
    this.problems.set(id, problem);
    this.report(problem, siteId);
  }

  /** Damage is for good, but what merely failed to be read may hold the very record that is wanted. */
  requireCertainty() {
    const doubt = [...this.problems.values()].find((problem) => problem !== 'damaged');
    if (doubt) throw new StorageError(doubt);
  }

  /** Those of the summaries that can be read. */
  readSummaries(siteIds = this.siteIds) {
    const keyOf = (id, suffix) => summaryKey(this.folder(id), suffix);
    return this.readListed('site', siteIds, { suffixes: this.summarySuffixes, cache: this.summaries, keyOf });
  }

  /** Those of the lots that can be read, deleted ones too. */
  readLots(ids = [...this.lotSuffixes.keys()]) {
    const keyOf = (id, suffix) => lotKey(this.account.id, suffix);
    return this.readListed('lot', ids, { suffixes: this.lotSuffixes, cache: this.lots, keyOf });
  }

  async readListed(kind, ids, { suffixes, cache, keyOf }) {
    const unread = ids.filter((id) => suffixes.has(id) && !cache.has(id));
    for (const group of inGroups(unread, SUMMARIES_PER_READ)) {
      const keys = group.map((id) => keyOf(id, suffixes.get(id)));
      (await this.values.read(keys, kind)).forEach(({ data, problem }, at) => {
        if (problem) this.skip(group[at], problem, group[at]);
        else cache.set(group[at], data);
      });
    }
    return ids.map((id) => cache.get(id)).filter(Boolean);
  }

  async requireSummary(siteId) {
    const [summary] = await this.readSummaries([siteId]);
    if (!summary) throw new StorageError(this.problems.get(siteId) ?? 'site-missing');
    return summary;
  }

  /** Calls `visit(farms, bucket, length)` for each of the buckets that can be read. */
  async readBuckets(siteId, buckets, visit) {
    for (const group of inGroups(buckets, BUCKETS_PER_READ)) {
      const keys = group.map((bucket) => bucketKey(this.folder(siteId), bucket));
      const found = keys.every((key) => this.knownBuckets?.has(key))
        ? keys.map((key) => this.knownBuckets.get(key))
        : await this.values.read(keys, 'farms');
      found.forEach(({ data, length, problem }, at) => {
        if (problem) {
          this.skip(group[at].id, problem, siteId);
        } else {
          this.knownBuckets?.set(keys[at], found[at]);
          this.index.add(siteId, group[at], data);
          visit(data, group[at], length);
        }
      });
    }
  }

  /**
   * Keeps the buckets that it reads in `known`, for a later snapshot: what a bucket's key holds never
   * changes.
   */
  rememberBuckets(known) {
    this.knownBuckets = known;
  }

  /** Finds the farms that pass `wanted`, deleted ones too, and holds their buckets for a commit. */
  async holdFarms(summary, wanted, buckets = summary.buckets) {
    const held = [];
    await this.readBuckets(summary.site.id, buckets, (farms, bucket) => {
      farms.filter(wanted).forEach((farm) => {
        this.found.set(farm.id, { farm, bucketId: bucket.id });
        this.heldBuckets.set(bucket.id, farms);
        held.push(farm);
      });
    });
    return held;
  }

  farm(id) {
    return this.found.get(id)?.farm;
  }

  site(id) {
    return this.summaries.get(id)?.site;
  }
}
