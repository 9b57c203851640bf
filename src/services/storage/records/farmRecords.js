import { newId } from '../../../models/ids';
import { deletedFarm, edited } from '../../../models/record';
import { farmCountOf } from '../../../models/summary';
import { findEarlierVersions, findFarms } from '../engine/findFarms';
import { runForEach } from '../../runSteps';
import { jobKey } from '../engine/keys';

/** Stores `change(farm, now)` for each of these farms that is still there. */
const changeFarms = async (database, snapshot, { siteId, ids }, change) => {
  await findFarms(snapshot, ids, siteId);
  const now = new Date().toISOString();
  const farms = [];
  await runForEach([...new Set(ids)], (id) => {
    const farm = snapshot.farm(id);
    if (farm && !farm.deleted) farms.push(change(farm, now));
  });
  await database.save(snapshot, { farms });
};

export const farmRecords = (database) => ({
  /** The live farms that can be read. A 'problem' event tells of the rest. */
  loadFarms: (siteId, { onProgress } = {}) => database.run(async (snapshot) => {
    const summary = await snapshot.requireSummary(siteId);
    const total = Math.max(1, farmCountOf(summary));
    const live = [];
    await snapshot.readBuckets(siteId, summary.buckets, (farms) => {
      live.push(...farms.filter((farm) => !farm.deleted));
      onProgress?.(Math.min(1, live.length / total));
    });
    return live;
  }),

  /** All or nothing. A farm without an `id` is new. Returns the farms as stored. */
  saveFarms: (siteId, farms, { importJob, onProgress, signal } = {}) => database.run(async (snapshot) => {
    const summary = await snapshot.requireSummary(siteId);
    await findEarlierVersions(snapshot, summary, farms);

    const now = new Date().toISOString();
    const saved = new Map();
    await runForEach(farms, (fields) => {
      // A farm that was deleted and purged while its form was open has only itself to follow.
      const farm = edited(fields, snapshot.farm(fields.id) ?? (fields.createdAt && fields), now);
      farm.siteId = siteId;
      farm.remoteId ??= null;
      saved.set(farm.id, farm);
    }, signal);

    const changes = { farms: [...saved.values()] };
    if (importJob) {
      changes.sites = [summary.site];
      changes.job = {
        ...importJob, id: newId(), siteId, createdAt: now,
      };
    }
    await database.save(snapshot, changes, { onProgress, signal });
    return changes.farms;
  }),

  moveFarms: (siteId, ids, toSiteId) => database.run(async (snapshot) => {
    await snapshot.requireSummary(toSiteId);
    await changeFarms(database, snapshot, { siteId, ids }, (farm, now) => (
      edited({ id: farm.id, siteId: toSiteId }, farm, now)
    ));
  }),

  deleteFarms: (siteId, ids) => database.run((snapshot) => (
    changeFarms(database, snapshot, { siteId, ids }, deletedFarm)
  )),

  /** Newest first. */
  listImportJobs: (siteId) => database.run(async (snapshot) => {
    const jobs = [];
    for (const suffix of (await snapshot.requireSummary(siteId)).jobs) {
      const [{ data, problem }] = await snapshot.values.read([jobKey(snapshot.folder(siteId), suffix)], 'job');
      if (problem) snapshot.report('history-unreadable', siteId);
      else jobs.push(data);
    }
    return jobs;
  }),
});
