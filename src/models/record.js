import { changedFields } from '../plots/farm/fields.js';
import { newId } from './ids.js';

export const isPending = (record) => record.syncState !== 'synced';

export const isLater = (record, other) => Date.parse(record.updatedAt) > Date.parse(other.updatedAt);

/** A deletion that the server knows of need not be kept. */
export const isSyncedDeletion = (record) => record.deleted && !isPending(record);

export const withSyncState = (record, syncState) => ({ ...record, syncState });

/** The later version wins a conflict, so an edit must follow what it changed even if the clock went back. */
const timeAfter = (previous, now) => {
  if (!previous || Date.parse(now) > Date.parse(previous.updatedAt)) return now;
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
};

/** The site or farm that results from saving `fields` over `previous`, if there is one. */
export const edited = (fields, previous, now) => ({
  ...previous,
  ...fields,
  id: fields.id ?? newId(),
  createdAt: previous?.createdAt ?? now,
  updatedAt: timeAfter(previous, now),
  deleted: false,
  syncState: 'pending',
});

/**
 * The same for a farm, which `farm` replaces whole. `changedAt` holds the time at which each field, or
 * 'siteId', last changed; under `rest` that of the others. A farm without it is all as old as its
 * `updatedAt`.
 */
export const editedFarm = (farm, previous, now) => {
  const { changedAt, ...fields } = farm;
  const times = previous && { createdAt: previous.createdAt, updatedAt: previous.updatedAt };
  const next = edited(fields, times, now);
  if (!previous || previous.deleted) return next;
  const names = changedFields(previous, next).map(({ name }) => name);
  if (next.siteId !== previous.siteId) names.push('siteId');
  next.changedAt = { rest: previous.updatedAt, ...previous.changedAt };
  names.forEach((name) => {
    next.changedAt[name] = next.updatedAt;
  });
  return next;
};

/** Nothing about the farmer stays in a deleted farm. */
export const deletedFarm = (farm, now) => ({
  id: farm.id, siteId: farm.siteId, updatedAt: timeAfter(farm, now), deleted: true, syncState: 'pending',
});

/** A deleted site keeps its fields, since a farm from another phone may bring it back. */
export const deletedSite = (site, now) => ({ ...edited(site, site, now), deleted: true });
