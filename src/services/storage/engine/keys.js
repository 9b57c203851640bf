export const MANIFEST_KEYS = ['manifest', 'manifest-copy'];

export const accountFolder = (accountId) => `records/${accountId}/`;

export const siteFolder = (accountId, siteId) => `${accountFolder(accountId)}${encodeURIComponent(siteId)}/`;

export const folderOf = (key) => key.slice(0, key.lastIndexOf('/') + 1);

export const summaryKey = (folder, suffix) => `${folder}site-${suffix}`;

export const bucketKey = (folder, { id, revision }) => `${folder}farms-${id}-${revision}`;

export const jobKey = (folder, suffix) => `${folder}job-${suffix}`;

export const attachmentKey = (folder, suffix) => `${folder}attachment-${suffix}`;

// No site's folder has this name, since its id is encoded.
export const lotFolder = (accountId) => `${accountFolder(accountId)}@lots/`;

export const lotKey = (accountId, suffix) => `${lotFolder(accountId)}lot-${suffix}`;

export const pieceKey = (accountId, pieceId) => `${lotFolder(accountId)}piece-${pieceId}`;

export const linkKey = (accountId) => `backup/${accountId}/link`;

export const deletionsFolder = (accountId) => `backup/${accountId}/deleted-`;

export const noteKey = (accountId, name) => `notes/${accountId}/${encodeURIComponent(name)}`;
