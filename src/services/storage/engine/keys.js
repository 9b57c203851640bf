export const MANIFEST_KEYS = ['manifest', 'manifest-copy'];

export const accountFolder = (accountId) => `records/${accountId}/`;

export const siteFolder = (accountId, siteId) => `${accountFolder(accountId)}${encodeURIComponent(siteId)}/`;

export const folderOf = (key) => key.slice(0, key.lastIndexOf('/') + 1);

export const summaryKey = (folder, suffix) => `${folder}site-${suffix}`;

export const bucketKey = (folder, { id, revision }) => `${folder}farms-${id}-${revision}`;

export const jobKey = (folder, suffix) => `${folder}job-${suffix}`;

export const attachmentKey = (folder, suffix) => `${folder}attachment-${suffix}`;

export const noteKey = (accountId, name) => `notes/${accountId}/${encodeURIComponent(name)}`;
