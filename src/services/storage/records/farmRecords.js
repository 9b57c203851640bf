import { undoStepOf } from '../../../models/edits';
import { deletedFarm, editedFarm } from '../../../models/record';
import { farmCountOf } from '../../../models/summary';
import { withCurrentRules } from '../../../plots/checks/revise';
import { runForEach, runMap } from '../../runSteps';
import { findFarms } from '../engine/findFarms';
import { liveFarm, settleEdits, settleUndo } from './storeEdits';

/** Stores `change(farm, now)` for each of these farms that is still there. */
const changeFarms = async (database, snapshot, { siteId, ids, control }, change) => {
  await findFarms(snapshot, ids, siteId);
  const now = new Date().toISOString();
  const farms = [];
  await runForEach([...new Set(ids)], (id) => {
    const farm = liveFarm(snapshot, id);
    if (farm) farms.push(change(farm, now));
  }, control?.signal);
  await database.save(snapshot, { farms }, control);
};

/** Every write is all or nothing, and takes a `control` of `{ onProgress, signal }`. */
export const farmRecords = (database) => ({
  /** The live farms that can be read. A 'problem' event tells of the rest. */
  loadFarms: (siteId, { onProgress } = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const total = Math.max(1, farmCountOf(summary));
    const live = [];
    await snapshot.readBuckets(siteId, summary.buckets, (farms) => {
      live.push(...farms.filter((farm) => !farm.deleted));
      onProgress?.(Math.min(1, live.length / total));
    });
    return runMap(live, withCurrentRules);
  }),

  /** Replaces each farm whole; one without an `id` is new. Returns the farms as stored. */
  saveFarms: (siteId, farms, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const edits = farms.map((after) => ({ before: null, after }));
    const settled = await settleEdits(snapshot, summary, edits, control.signal);
    await database.save(snapshot, { farms: settled.farms }, control);
    return settled.farms;
  }),

  /**
   * Makes edits (models/edits.js). Only the fields that an edit changes are written, over the farm as it is
   * stored now and in whichever site it lies. Returns the steps that `undoEdits` takes back.
   */
  editFarms: (siteId, edits, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const settled = await settleEdits(snapshot, summary, edits, control.signal);
    const steps = await runMap(settled.edits, undoStepOf);
    await database.save(snapshot, { farms: settled.farms }, control);
    return steps;
  }),

  /** Returns the farms that it leaves, because they were edited since. */
  undoEdits: (siteId, steps, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const { farms, left } = await settleUndo(snapshot, summary, steps, control.signal);
    await database.save(snapshot, { farms }, control);
    return left;
  }),

  /** `change(farm)` may alter each farm on its way. */
  moveFarms: (siteId, ids, toSiteId, { change = (farm) => farm, ...control } = {}) => (
    database.run(async (snapshot) => {
      await snapshot.requireSummary(toSiteId);
      await changeFarms(database, snapshot, { siteId, ids, control }, (farm, now) => (
        editedFarm({ ...change(farm), siteId: toSiteId }, farm, now)
      ));
    })
  ),

  deleteFarms: (siteId, ids, control) => database.run((snapshot) => (
    changeFarms(database, snapshot, { siteId, ids, control }, deletedFarm)
  )),

  /** The live farms with these ids, in whichever site they lie. */
  findFarms: (ids) => database.run(async (snapshot) => {
    await findFarms(snapshot, ids, snapshot.siteIds[0]);
    return (await runMap(ids, (id) => liveFarm(snapshot, id))).filter(Boolean);
  }),
});
