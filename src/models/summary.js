import { isPending } from './record.js';

/**
 * A summary is all that launch reads of a site: `{ site, editedAt, buckets, openBucket, jobs, attachments }`.
 * Each of `buckets` is `{ id, revision, live, pending, kept }`, with the counts of such farms; `openBucket`
 * is the id of the one with room.
 */
export const emptySummary = (site) => ({
  site, editedAt: site.updatedAt, buckets: [], openBucket: null, jobs: [],
});

export const countFarms = (farms) => ({
  live: farms.filter((farm) => !farm.deleted).length,
  pending: farms.filter(isPending).length,
  kept: farms.filter((farm) => farm.kept).length,
});

const total = (summary, count) => summary.buckets.reduce((sum, bucket) => sum + (bucket[count] ?? 0), 0);

export const farmCountOf = (summary) => total(summary, 'live');

export const pendingCountOf = (summary) => total(summary, 'pending') + (isPending(summary.site) ? 1 : 0);

export const keptCountOf = (summary) => total(summary, 'kept') + (summary.site.kept ? 1 : 0);
