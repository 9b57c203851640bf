import { isEditedSince, rebased, undoingEdit } from '../../../models/edits';
import { deletedFarm, editedFarm } from '../../../models/record';
import { withCurrentRules } from '../../../plots/checks/revise';
import { runForEach } from '../../runSteps';
import { findEarlierVersions, findFarms } from '../engine/findFarms';

/** A farm that the snapshot has found, unless it is deleted. */
export const liveFarm = (snapshot, id) => {
  const farm = snapshot.farm(id);
  return farm && !farm.deleted ? withCurrentRules(farm) : null;
};

/**
 * The `farms` to commit for some edits, and the edits as they turn out. New farms go into the summary's
 * site.
 */
export const settleEdits = async (snapshot, summary, edits, signal) => {
  await findEarlierVersions(snapshot, summary, edits.map(({ before, after }) => before ?? after));
  const now = new Date().toISOString();
  const farms = [];
  const made = [];
  await runForEach(edits, (edit) => {
    const source = edit.before ?? edit.after;
    const before = liveFarm(snapshot, source.id);
    if (edit.after) {
      // A farm that was deleted and purged meanwhile has only itself to follow.
      const previous = before ?? snapshot.farm(source.id)
        ?? (source.createdAt ? deletedFarm(source, now) : null);
      // One that still holds another device's edit comes back with it.
      const values = !before && previous?.kept
        ? rebased({ ...edit, before: source }, previous)
        : rebased(edit, before);
      const fields = { remoteId: null, ...values, siteId: before?.siteId ?? summary.site.id };
      const after = editedFarm(fields, previous, now);
      farms.push(after);
      made.push({ before, after });
    } else if (before) {
      farms.push(deletedFarm(before, now));
      made.push({ before, after: null });
    }
  }, signal);
  return { farms, edits: made };
};

/** The `farms` to commit to take `steps` back, and those that are `left` because they were edited since. */
export const settleUndo = async (snapshot, summary, steps, signal) => {
  await findFarms(snapshot, steps.map(({ id }) => id), summary.site.id);
  const left = [];
  const edits = [];
  await runForEach(steps, (step) => {
    const farm = liveFarm(snapshot, step.id);
    if (!step.deletedFarm && isEditedSince(step, farm)) left.push(farm);
    else edits.push(undoingEdit(step, farm));
  }, signal);
  const { farms } = await settleEdits(snapshot, summary, edits.filter(Boolean), signal);
  return { farms, left };
};
