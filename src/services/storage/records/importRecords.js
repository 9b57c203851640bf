import { undoStepOf } from '../../../models/edits';
import { newId } from '../../../models/ids';
import { cutText } from '../../cutText';
import { runMap } from '../../runSteps';
import { jobKey } from '../engine/keys';
import { readAttachment } from '../engine/readAttachment';
import { StorageError } from '../StorageError';
import { settleEdits, settleUndo } from './storeEdits';

// A job's long lists are attachments of its site, named `<kind> <job id>`, so that listing jobs reads none.
const nameOf = (kind, jobId) => `${kind} ${jobId}`;
// How many of the latest imports keep each kind. The rest are kept for good.
const KEPT = Object.entries({ undo: 1, refused: 10 });
const PIECE_LENGTH = 20000;

/** Empty lists, which remove the attachments that a new import puts out of date. */
const outdated = ({ attachments = {} }) => Object.fromEntries(KEPT.flatMap(([kind, count]) => (
  Object.keys(attachments).filter((name) => name.startsWith(`${kind} `)).reverse().slice(count - 1)
    .map((name) => [name, []])
)));

/** The parts of a plot stay together, or ground would be lost or counted twice. */
const withoutPartsOf = (farms, steps) => {
  const ids = new Set(farms.map(({ id }) => id));
  const plots = new Set(steps.filter(({ id, partOf }) => partOf && ids.has(id)).map(({ partOf }) => partOf));
  return steps.filter(({ partOf }) => !plots.has(partOf));
};

export const importRecords = (database) => {
  const read = (siteId, name) => (
    database.runInSite(siteId, (snapshot, summary) => readAttachment(snapshot, summary, name))
  );

  return {
    /**
     * Stores an import's `edits` with its `job`, all or nothing, and returns the job. `errors` are the rows
     * that it left out, and `refusedFile` the text of the invalid ones. The edits of one split plot have
     * the same `partOf`.
     */
    saveImport: (siteId, {
      edits, job: facts, errors = [], refusedFile = '',
    }, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
      const settled = await settleEdits(snapshot, summary, edits, control.signal);
      const undo = await runMap(settled.edits, (edit, index) => {
        if (edit.before) Object.assign(edit.after, { importedAt: edit.after.updatedAt });
        const { partOf } = edits[index];
        return partOf ? { ...undoStepOf(edit), partOf } : undoStepOf(edit);
      });
      const job = {
        ...facts, id: newId(), siteId, createdAt: new Date().toISOString(),
      };
      const lists = {
        ...outdated(summary),
        [nameOf('undo', job.id)]: undo,
        [nameOf('errors', job.id)]: errors,
        [nameOf('refused', job.id)]: cutText(refusedFile, PIECE_LENGTH),
      };
      await database.save(snapshot, {
        farms: settled.farms, sites: [summary.site], job, attach: { siteId, lists },
      }, control);
      return job;
    }),

    /** Takes the last import back. Returns the names of the farms that it leaves, as edited since. */
    undoImport: (siteId, jobId, control = {}) => database.runInSite(siteId, async (snapshot, summary) => {
      const steps = await readAttachment(snapshot, summary, nameOf('undo', jobId));
      if (steps.length === 0) throw new StorageError('undo-gone');
      const settle = (taken) => settleUndo(snapshot, summary, taken, control.signal);
      const whole = await settle(steps);
      const others = withoutPartsOf(whole.left, steps);
      const settled = others.length < steps.length ? await settle(others) : whole;
      const left = whole.left.map(({ id, plotId, farmerName }) => ({ id, plotId, farmerName }));
      const lists = { [nameOf('undo', jobId)]: [], [nameOf('undone', jobId)]: [{ leftCount: left.length }] };
      await database.save(snapshot, {
        farms: settled.farms, sites: [summary.site], attach: { siteId, lists },
      }, control);
      return left;
    }),

    /** Newest first, each with `canUndo`, `isUndone` and `hasRefusedFile`. */
    listImportJobs: (siteId) => database.runInSite(siteId, async (snapshot, summary) => {
      const { jobs: suffixes, attachments = {} } = summary;
      const jobs = [];
      for (const suffix of suffixes) {
        const [{ data: job, problem }] = await snapshot.values.read([jobKey(snapshot.folder(siteId), suffix)], 'job');
        const has = (kind) => nameOf(kind, job.id) in attachments;
        if (problem) snapshot.report('history-unreadable', siteId);
        else {
          jobs.push({
            ...job, canUndo: has('undo'), isUndone: has('undone'), hasRefusedFile: has('refused'),
          });
        }
      }
      return jobs;
    }),

    /** `{ row, name, findings }` each. A job of release 0.1.0 holds its own, as `{ row, message }`. */
    readImportErrors: async (job) => job.errors ?? read(job.siteId, nameOf('errors', job.id)),

    readRefusedFile: async (job) => (await read(job.siteId, nameOf('refused', job.id))).join(''),
  };
};
