import { newId } from '../../models/ids';

const NOTE = 'sync-log';
const KEPT_ENTRIES = 30;

/** `message` is a key of the locale files, so that the log reads in the language of the day. */
export const newEntry = (direction) => ({
  id: newId(),
  startedAt: new Date().toISOString(),
  finishedAt: null,
  direction,
  status: 'running',
  itemCount: 0,
  message: null,
});

/** `{ log, lastBackupAt }`, newest first. Read it only while no run is under way. */
export const readSyncLog = async (records) => {
  const { log = [], lastBackupAt = null } = await records.readNote(NOTE).catch(() => null) ?? {};
  const cutShort = (entry) => ({ ...entry, status: 'failed', message: 'sync.failures.interrupted' });
  return { log: log.map((entry) => (entry.status === 'running' ? cutShort(entry) : entry)), lastBackupAt };
};

export const withEntry = ({ log, lastBackupAt }, entry) => ({
  log: [entry, ...log].slice(0, KEPT_ENTRIES),
  lastBackupAt: entry.direction === 'backup' && entry.status === 'done' ? entry.finishedAt : lastBackupAt,
});

/** A backup must go ahead even if its log cannot be written. */
export const writeSyncLog = (records, history) => records.writeNote(NOTE, history).catch(() => {});
