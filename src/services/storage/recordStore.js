import { accountRecords } from './records/accountRecords';
import { Database } from './engine/Database';
import { farmRecords } from './records/farmRecords';
import { importRecords } from './records/importRecords';
import { keptRecords } from './records/keptRecords';
import { lotRecords } from './records/lotRecords';
import { mendRecords } from './records/mendRecords';
import { noteRecords } from './records/noteRecords';
import { siteRecords } from './records/siteRecords';
import { syncRecords } from './records/syncRecords';

/**
 * Sites, farms, lots and notes on this device; docs/storage.md explains how they are kept.
 * Every failure is a StorageError. Listeners hear:
 * - `{ type: 'summaries', byUser }`: counts, sites or the session may have changed
 * - `{ type: 'farms', siteId, put, removed }`: before the write's promise resolves; not for sync states
 * - `{ type: 'lots' }`: list the lots again
 * - `{ type: 'stale', siteId }`: load the site again, or everything when it is null
 * - `{ type: 'problem', code, siteId }`: something could not be read, and was left as it is
 */
export const createRecordStore = (databaseName = 'records') => {
  const database = new Database(databaseName);
  return {
    open: () => database.open(),
    subscribe(listener) {
      database.listeners.add(listener);
      return () => {
        database.listeners.delete(listener);
      };
    },
    ...siteRecords(database),
    ...farmRecords(database),
    ...importRecords(database),
    ...mendRecords(database),
    ...lotRecords(database),
    ...noteRecords(database),
    ...accountRecords(database),
    ...keptRecords(database),
    ...syncRecords(database),
  };
};
