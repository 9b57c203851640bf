import { ApiError } from '../../api/ApiError';
import { createClient } from '../../api/client';
import { byKind, recordsOf } from '../../models/kinds';
import { startForegroundWork, stopForegroundWork } from '../notification';
import { createLock } from '../storage/engine/tabs';
import { StorageError } from '../storage/StorageError';
import {
  download, fetchChanges, fetchPieces, meetServer,
} from './download';
import { failureKey } from './failureKey';
import {
  newEntry, readSyncLog, withEntry, writeSyncLog,
} from './syncLog';
import { failFirstBatch, upload } from './upload';

const FOREGROUND_ID = 'sync';

/** Runs backups and restores one at a time, across tabs too, and logs them. */
export class SyncEngine {
  /** `onChange` hears parts of the sync state; `titleOf(direction)` names the notification. */
  constructor({ records, onChange, titleOf }) {
    this.records = records;
    this.onChange = onChange;
    this.titleOf = titleOf;
    this.lock = createLock('sync');
  }

  /** Tells the log, and whether the account has a backup that this device has not restored. */
  showState() {
    return this.lock(async () => {
      this.onChange({ ...await readSyncLog(this.records), ...await this.readOffer() });
    });
  }

  async readOffer() {
    const link = await this.records.readLink().catch(() => null);
    return { offersRestore: link?.follows === false };
  }

  /** Finds out whether to offer Restore, at the cost of one small request. */
  meet() {
    return this.run('backup', { isQuiet: true }, async (run) => {
      if (await this.records.isNewToServer(run.session)) await meetServer(run);
    });
  }

  /** Fetches the others' changes, then sends this device's. A quiet one is logged only if it moves any. */
  backUp(signal, isQuiet = false) {
    return this.run('backup', { signal, isQuiet }, async (run) => {
      const hasPending = this.records.pendingCount() > 0;
      const { clock, isPutOff } = await fetchChanges(run, hasPending).catch(async (error) => {
        await failFirstBatch(run, error);
        throw error;
      });
      this.onChange({ clockSkew: clock.skew, ...await this.readOffer() });
      const refusal = await upload(run, clock);
      if (isPutOff) await fetchChanges(run, false);
      // A sweep may have taken pieces between their download and their lot's commit.
      await fetchPieces(run, await this.records.listLots());
      if (refusal) throw refusal;
    });
  }

  /**
   * Resolves to `{ session, remote, lacking }`, where `lacking` counts the records marked as synced that
   * the server turns out not to have. It changes nothing, so only a failure is logged.
   */
  download(signal) {
    return this.run('restore', { signal, isQuiet: true }, async ({ session, client, onProgress }) => {
      const remote = await download(client, { onProgress });
      return { session, remote, lacking: await this.records.countLacking(session, remote) };
    });
  }

  /**
   * Applies a download, once it has caught up with what reached the server while the user was deciding.
   * Until its one commit, `signal` stops it with nothing changed.
   */
  restore({ session, remote: earlier }, mode, signal) {
    return this.run('restore', { signal }, async (run) => {
      if (run.session.token !== session.token) throw new StorageError('signed-out');
      const remote = await download(run.client, { earlier });
      const live = byKind((kind) => [...remote[kind].values()].filter(({ deleted }) => !deleted));
      await fetchPieces(run, live.lots, true);
      await this.records.takeAll(session, remote, {
        mode, follows: true, signal, onProgress: run.onProgress,
      });
      run.onItems(recordsOf(live).length);
    });
  }

  run(direction, { signal, isQuiet }, work) {
    return this.lock(async () => {
      const { records } = this;
      const session = records.session();
      if (!session) throw new ApiError('unauthorized');

      const history = await readSyncLog(records);
      const entry = newEntry(direction);
      const log = async (changes) => {
        if (records.owner()?.user.id !== session.user.id) return;
        const updated = withEntry(history, { ...entry, ...changes });
        this.onChange(updated);
        await writeSyncLog(records, updated);
      };
      const onProgress = (progress) => this.onChange({ running: { direction, progress } });
      const onItems = (count) => {
        entry.itemCount += count;
      };
      // A mere look at the server, as at each launch, is worth no notification and no line in the log.
      const isNoticed = !isQuiet || direction === 'restore';

      onProgress(0);
      if (isNoticed) {
        // Android may refuse the service to an app in the background. The run goes on without it.
        startForegroundWork({ id: FOREGROUND_ID, kind: 'dataSync', title: this.titleOf(direction) }).catch(() => {});
      }
      try {
        if (!isQuiet) await log({});
        const client = createClient(session, signal);
        const result = await work({
          records, session, client, onProgress, onItems,
        });
        if (!isQuiet || entry.itemCount > 0) await log({ status: 'done', finishedAt: new Date().toISOString() });
        return result;
      } catch (error) {
        if (!isQuiet || (isNoticed && error.name !== 'AbortError')) {
          await log({ status: 'failed', finishedAt: new Date().toISOString(), message: failureKey(error) });
        }
        if (error.code === 'unauthorized') {
          await records.endSession(session.token);
          this.onChange({ expired: true });
        }
        throw error;
      } finally {
        if (isNoticed) stopForegroundWork(FOREGROUND_ID);
        this.onChange({ running: null, ...await this.readOffer() });
      }
    });
  }
}
