import { pieceIdsOf } from '../../../models/lot';
import {
  accountFolder, attachmentKey, bucketKey, folderOf, jobKey, lotFolder, lotKey, pieceKey, summaryKey,
} from './keys';
import { valueKeyOf } from './values';

/** Removes what nothing points to, such as the buckets of an import that was cut short. */
export const sweep = async (snapshot) => {
  const inUse = new Set();
  (await snapshot.readSummaries()).forEach(({
    site, buckets, jobs, attachments = {},
  }) => {
    const folder = snapshot.folder(site.id);
    inUse.add(summaryKey(folder, snapshot.summarySuffixes.get(site.id)));
    buckets.forEach((bucket) => inUse.add(bucketKey(folder, bucket)));
    Object.values(attachments).flat().forEach((suffix) => inUse.add(attachmentKey(folder, suffix)));
    jobs.forEach((suffix) => inUse.add(jobKey(folder, suffix)));
  });
  // Without its summary there is no telling which of a site's values are in use.
  const unread = snapshot.siteIds.filter((id) => !snapshot.site(id));
  const spared = new Set(unread.map((id) => snapshot.folder(id)));

  const { id: accountId } = snapshot.account;
  const lots = await snapshot.readLots();
  snapshot.lotSuffixes.forEach((suffix) => inUse.add(lotKey(accountId, suffix)));
  lots.flatMap(pieceIdsOf).forEach((id) => inUse.add(pieceKey(accountId, id)));
  if (lots.length < snapshot.lotSuffixes.size) spared.add(lotFolder(accountId));

  const account = accountFolder(accountId);
  const keys = await snapshot.values.keys();
  await snapshot.values.remove(keys.filter((key) => (
    key.startsWith(account) && !inUse.has(valueKeyOf(key)) && !spared.has(folderOf(key))
  )));
};
