import { KINDS } from './kinds.js';
import { isPending } from './record.js';
import { traceOfEdit } from './seen.js';

const NEW_IN_FORM_2 = new Set(['plotId', 'heldBack', 'accepted']);

/** Form 1 does not say which fields an unsent edit changed, so it counts as an edit of them all. */
const withUnsentEdit = (kind, record) => {
  const { createdAt, updatedAt } = record;
  if (!isPending(record) || record.deleted || createdAt === updatedAt) return record;
  const names = KINDS[kind].fieldsOf(record, record).map(({ name }) => name)
    .filter((name) => !NEW_IN_FORM_2.has(name));
  return {
    ...record,
    ...traceOfEdit({ updatedAt: createdAt }, names, updatedAt, updatedAt),
    unsent: { since: createdAt, savedAt: updatedAt },
  };
};

/**
 * Step n turns a value of version n + 1 into the next version: `(data, kind) => data`, where kind is
 * 'manifest', 'site', 'farms', 'job', 'attachment', 'lot', 'piece', 'backup' or 'note'. Values are upgraded
 * as they are read.
 */
const MIGRATIONS = [
  // A farm's facts are filled in when it is checked again.
  (data, kind) => {
    if (kind === 'farms') return data.map((farm) => withUnsentEdit(kind, farm));
    return kind === 'site' ? { ...data, site: withUnsentEdit('sites', data.site) } : data;
  },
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
