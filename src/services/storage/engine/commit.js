import { newKeySuffix } from '../../../models/ids';
import { withCurrentAccount } from '../../../models/manifest';
import { edited, isSyncedDeletion, withSyncState } from '../../../models/record';
import { standInSite } from '../../../models/site';
import {
  countFarms, emptySummary, farmCountOf, keptCountOf, pendingCountOf,
} from '../../../models/summary';
import { Batch } from './Batch';
import { editsBySite } from './editsBySite';
import {
  attachmentKey, jobKey, lotKey, pieceKey, summaryKey,
} from './keys';
import { pack, rewriteBuckets } from './rewriteBuckets';
import { manifestEntries } from './storedManifest';
import { entriesFor } from './values';

// More summaries than this do not fit one transaction: they take new keys, and the manifest switches to them.
const MAX_SUMMARIES_IN_PLACE = 50;

/** Writes each of `lists` in pieces, in place of the attachment of that name. An empty list removes it. */
const nextAttachments = async (batch, folder, before, lists) => {
  const attachments = { ...before };
  for (const [name, items] of Object.entries(lists)) {
    attachments[name]?.forEach((suffix) => batch.supersede(attachmentKey(folder, suffix)));
    attachments[name] = [];
    for (const { json } of pack(items)) {
      const suffix = newKeySuffix();
      await batch.add(attachmentKey(folder, suffix), json);
      attachments[name].push(suffix);
    }
    if (items.length === 0) delete attachments[name];
  }
  return attachments;
};

/** A site's summary after its edits, or null when nothing of it need be kept. */
const nextSummary = async (snapshot, batch, siteId, edits, {
  job, attach, uncountDamaged, isRedating, onWritten,
}) => {
  const before = snapshot.summarySuffixes.has(siteId)
    ? await snapshot.requireSummary(siteId)
    : emptySummary(edits.site ?? withSyncState(standInSite(edits.added[0]), 'pending'));
  const site = edits.site ?? before.site;
  const summary = {
    ...before,
    ...await rewriteBuckets(snapshot, batch, before, edits, onWritten),
    site,
    editedAt: [isRedating ? '' : before.editedAt, site.updatedAt, edits.editedAt].sort().pop(),
  };

  if (uncountDamaged) {
    summary.buckets = summary.buckets.map((bucket) => (
      snapshot.problems.get(bucket.id) === 'damaged' ? { ...bucket, ...countFarms([]) } : bucket
    ));
  }
  if (job?.siteId === siteId) {
    const suffix = newKeySuffix();
    await batch.add(jobKey(snapshot.folder(siteId), suffix), JSON.stringify(job));
    summary.jobs = [suffix, ...summary.jobs];
  }
  if (attach?.siteId === siteId) {
    const folder = snapshot.folder(siteId);
    summary.attachments = await nextAttachments(batch, folder, before.attachments, attach.lists);
  }

  if (!site.deleted) return summary;
  // Another phone added a farm to it: the site comes back, so that the farm stays in view.
  if (farmCountOf(summary) > 0) return { ...summary, site: edited('sites', site, site, new Date().toISOString()) };
  return pendingCountOf(summary) + keptCountOf(summary) > 0 ? summary : null;
};

/** Writes lots and their new pieces under new keys, and returns the manifest's list of lots. */
const nextLots = async (snapshot, batch, { lots = [], pieces = [] }, onProgress) => {
  const { id: accountId } = snapshot.account;
  for (const [at, { id, text }] of pieces.entries()) {
    await batch.add(pieceKey(accountId, id), JSON.stringify(text));
    onProgress?.((at + 1) / pieces.length);
  }
  const suffixes = new Map(snapshot.lotSuffixes);
  for (const lot of lots) {
    if (suffixes.has(lot.id)) batch.supersede(lotKey(accountId, suffixes.get(lot.id)));
    suffixes.delete(lot.id);
    if (!isSyncedDeletion(lot)) {
      suffixes.set(lot.id, newKeySuffix());
      await batch.add(lotKey(accountId, suffixes.get(lot.id)), JSON.stringify(lot));
    }
  }
  return [...suffixes];
};

/**
 * Stores `changes` whole or not at all. Buckets and jobs go to new keys; one last transaction writes
 * the summaries or the manifest that point to them.
 * @param {object} snapshot
 * @param {object} changes `sites`, `farms` and `lots` as they are to be stored, the lots' new `pieces`, an
 *   import `job`, long lists to `attach` to a site that is among `sites`, as `{ siteId, lists }`,
 *   `uncountDamaged` to stop counting the farms of damaged buckets, `rewriteManifest` where the
 *   snapshot's is not the stored one, `isRedating` where times may go back, and other `values` as
 *   `[key, json]`: the `early` ones may land even if the commit fails, the `last` only with it
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 */
export const commit = async (snapshot, changes, { onProgress, signal } = {}) => {
  const edits = await editsBySite(snapshot, changes, signal);
  await snapshot.readSummaries([...edits.keys()]);

  let written = 0;
  const onWritten = (count) => {
    written += count;
    onProgress?.(Math.min(1, written / changes.farms.length));
  };

  const batch = new Batch(snapshot.values, signal);
  const suffixes = new Map(snapshot.summarySuffixes);
  const summaries = new Map();
  const { early = [], last = [] } = changes.values ?? {};
  for (const [key, json] of early) await batch.add(key, json);
  const lastEntries = last.flatMap(([key, json]) => entriesFor(key, json));
  let relisted = Boolean(changes.rewriteManifest) || changes.lots?.length > 0;

  for (const [siteId, siteEdits] of edits) {
    const summary = await nextSummary(snapshot, batch, siteId, siteEdits, { ...changes, onWritten });
    const keyNow = () => summaryKey(snapshot.folder(siteId), suffixes.get(siteId));
    summaries.set(siteId, summary);

    if (summary && suffixes.has(siteId) && edits.size <= MAX_SUMMARIES_IN_PLACE) {
      lastEntries.push(...entriesFor(keyNow(), JSON.stringify(summary)));
      continue;
    }
    relisted = true;
    if (suffixes.has(siteId)) batch.supersede(keyNow());
    if (summary) {
      suffixes.set(siteId, newKeySuffix());
      await batch.add(keyNow(), JSON.stringify(summary));
    } else {
      suffixes.delete(siteId);
    }
  }

  const lots = await nextLots(snapshot, batch, changes, onProgress);
  const manifest = withCurrentAccount(snapshot.manifest, { sites: [...suffixes], lots });
  await batch.finish(relisted ? [...lastEntries, ...manifestEntries(manifest)] : lastEntries);
  return { manifest, summaries, edits };
};
