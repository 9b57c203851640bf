import { StorageError } from '../StorageError';
import { attachmentKey } from './keys';

/** The list that a site's summary has under this name, or an empty one. */
export const readAttachment = async (snapshot, { site, attachments }, name) => {
  const pieces = [];
  for (const suffix of attachments?.[name] ?? []) {
    const [{ data, problem }] = await snapshot.values.read([attachmentKey(snapshot.folder(site.id), suffix)], 'attachment');
    if (problem) throw new StorageError(problem);
    pieces.push(data);
  }
  return pieces.flat();
};
