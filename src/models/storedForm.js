/**
 * Step n turns a value of version n + 1 into the next version: `(data, kind) => data`, where kind
 * is 'manifest', 'site', 'farms', 'job', 'attachment' or 'note'. Values are upgraded as they are read.
 */
const MIGRATIONS = [
  // Form 2 adds to form 1 and changes nothing in it. A farm's facts are filled in when it is checked again.
  (data) => data,
];

const VERSION = MIGRATIONS.length + 1;

/** Takes JSON text, so that a bucket can be measured while it is put together. */
export const toStoredForm = (json) => `{"version":${VERSION},"data":${json}}`;

const parsed = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** @returns {{data: object}|{problem: 'damaged'|'newer-version'}} */
export const fromStoredForm = (text, kind) => {
  const stored = parsed(text);
  if (!(stored?.version >= 1) || stored.data === undefined) return { problem: 'damaged' };
  if (stored.version > VERSION) return { problem: 'newer-version' };
  return { data: MIGRATIONS.slice(stored.version - 1).reduce((data, step) => step(data, kind), stored.data) };
};
