import {
  deleted, deletedFarm, edited, isPending,
} from '../../../models/record';
import { tidySite } from '../../../models/site';
import { farmCountOf, pendingCountOf } from '../../../models/summary';
import { runMap } from '../../runSteps';

export const siteRecords = (database) => ({
  summaries: () => [...database.summaries.values()]
    .filter(({ site }) => !site.deleted)
    .map((summary) => ({
      site: summary.site,
      farmCount: farmCountOf(summary),
      pendingCount: pendingCountOf(summary),
      editedAt: summary.editedAt,
    })),

  /** Counts deletions and lots too. */
  pendingCount: () => [...database.summaries.values()].reduce((sum, each) => sum + pendingCountOf(each), 0)
    + [...database.lots.values()].filter(isPending).length,

  /** Writes the given fields over the site as it is stored. Without an `id` the site is new. */
  saveSite: (fields) => database.run(async (snapshot) => {
    const previous = fields.id ? (await snapshot.requireSummary(fields.id)).site : null;
    const site = edited('sites', {
      ...previous,
      ...tidySite({ ...previous, ...fields }),
      id: fields.id,
      ownerId: snapshot.account.owner?.user.id ?? null,
    }, previous, new Date().toISOString());
    await database.save(snapshot, { sites: [site] });
    return site;
  }),

  deleteSite: (siteId, control) => database.runInSite(siteId, async (snapshot, summary) => {
    const farms = await snapshot.holdFarms(summary, (farm) => !farm.deleted);
    snapshot.requireCertainty();
    const now = new Date().toISOString();
    await database.save(snapshot, {
      sites: [deleted('sites', summary.site, now)],
      farms: await runMap(farms, (farm) => deletedFarm(farm, now)),
      uncountDamaged: true,
    }, control);
  }),
});
