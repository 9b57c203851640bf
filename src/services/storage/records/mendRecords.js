import { undoStepOf } from '../../../models/edits';
import { newKeySuffix } from '../../../models/ids';
import { reviseFarm } from '../../../plots/checks/revise';
import { runMap } from '../../runSteps';
import { readAttachment } from '../engine/readAttachment';
import { settleEdits, settleUndo } from './storeEdits';

const MAX_MENDS = 20;
const HISTORY = 'mends';
const STEPS = 'mend-';

// A damaged history must not stop new mends.
const readHistory = (snapshot, summary) => readAttachment(snapshot, summary, HISTORY).catch((error) => {
  if (error.code !== 'damaged') throw error;
  return [];
});

/** The changes that store `history`, with any `newLists`, and drop the steps of the mends that left it. */
const withHistory = ({ site, attachments = {} }, history, newLists) => {
  const dropped = Object.keys(attachments)
    .filter((name) => name.startsWith(STEPS) && !history.some(({ id }) => name === STEPS + id));
  const lists = { ...Object.fromEntries(dropped.map((name) => [name, []])), ...newLists, [HISTORY]: history };
  return { sites: [site], attach: { siteId: site.id, lists } };
};

/** Each farm's step, and those that follow it: of the parts split off it, or the double merged into it. */
const stepsByFarm = (steps) => steps.reduce((groups, step) => {
  if (step.values || groups.length === 0) groups.push([step]);
  else groups.at(-1).push(step);
  return groups;
}, []);

/**
 * The steps to take where some farms are `left` as they are. Parts stay together, or ground would be lost or
 * counted twice. A double comes back, but without the plot ID that it gave away.
 */
const stepsBeside = (left, steps) => {
  const leftById = new Map(left.map((farm) => [farm.id, farm]));
  return stepsByFarm(steps).flatMap((group) => {
    const stays = group.map(({ id }) => leftById.get(id)).find(Boolean);
    if (!stays) return group;
    return group.filter((step) => step.deletedFarm).map(({ id, deletedFarm: farm }) => (
      { id, deletedFarm: farm.plotId === stays.plotId ? reviseFarm(farm, { plotId: null }).farm : farm }
    ));
  });
};

/**
 * A site's last mends are stored with what takes them back, so that they can be undone on another day too.
 */
export const mendRecords = (database) => ({
  /** As `editFarms`, and puts `label`, any plain object, at the head of the history. */
  mendFarms: (siteId, edits, label, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const { farms, edits: made } = await settleEdits(snapshot, summary, edits, control.signal);
    const id = newKeySuffix();
    const history = [{ ...label, id }, ...await readHistory(snapshot, summary)].slice(0, MAX_MENDS);
    const steps = { [STEPS + id]: await runMap(made, undoStepOf) };
    await database.save(snapshot, { farms, ...withHistory(summary, history, steps) }, control);
  }),

  /** The labels, each with an `id`, the last first. */
  listMends: (siteId) => database.runInSite(siteId, readHistory),

  /** Returns the farms that it leaves, because they were edited since. */
  undoMend: (siteId, id, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
    const history = (await readHistory(snapshot, summary)).filter((mend) => mend.id !== id);
    const settle = (steps) => settleUndo(snapshot, summary, steps, control.signal);
    const steps = await readAttachment(snapshot, summary, STEPS + id);
    const { left, ...whole } = await settle(steps);
    const { farms } = left.length > 0 ? await settle(stepsBeside(left, steps)) : whole;
    await database.save(snapshot, { farms, ...withHistory(summary, history) }, control);
    return left;
  }),

  forgetMends: (siteId) => database.runInSite(siteId, async (snapshot, summary) => {
    await database.save(snapshot, { farms: [], ...withHistory(summary, []) });
  }),
});
