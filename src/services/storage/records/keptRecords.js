import { byKind } from '../../../models/kinds';
import { afterChoice } from '../../../models/merge';
import { keptCountOf } from '../../../models/summary';
import { withCurrentRules } from '../../../plots/checks/revise';
import { runForEach } from '../../runSteps';
import { holdSome } from './mergeChanges';

/** The values that lost to another device's change (models/merge.js). */
export const keptRecords = (database) => ({
  /** The number of records that hold any. */
  keptCount: () => [...database.summaries.values()].reduce((sum, each) => sum + keptCountOf(each), 0)
    + [...database.lots.values()].filter(({ kept }) => kept).length,

  /** Those records, deleted ones too, as `{ kind, record }`. */
  listKept: () => database.run(async (snapshot) => {
    const found = [];
    const add = (kind, records) => records.forEach((record) => record.kept && found.push({ kind, record }));
    for (const { site, buckets } of await snapshot.readSummaries()) {
      add('sites', [site]);
      await snapshot.readBuckets(site.id, buckets.filter(({ kept }) => kept > 0), (farms) => add('farms', farms));
    }
    add('lots', await snapshot.readLots());
    return found;
  }),

  /** Takes back or dismisses kept values, each named as `{ kind, id, entryIds }`. */
  chooseKept: (choices, takesBack, control = {}) => database.run(async (snapshot) => {
    const named = byKind((kind) => choices.filter((each) => each.kind === kind).map(({ id }) => id));
    const local = await holdSome(snapshot, named);
    const changes = byKind(() => []);
    const now = new Date().toISOString();
    await runForEach(choices, ({ kind, id, entryIds }) => {
      const stored = local[kind].get(id);
      const record = kind === 'farms' && stored ? withCurrentRules(stored) : stored;
      const entries = record?.kept?.filter((entry) => entryIds.includes(entry.id));
      if (entries?.length > 0) changes[kind].push(afterChoice(kind, record, entries, takesBack, now));
    }, control.signal);
    await database.save(snapshot, changes, control);
  }),
});
