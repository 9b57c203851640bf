import { ApiError } from '../../api/ApiError';
import { createClient } from '../../api/client';
import { startForegroundWork, stopForegroundWork } from '../notification';
import { createLock } from '../storage/engine/tabs';
import { download } from './download';
import { failureKey } from './failureKey';
import {
  newEntry, readSyncLog, withEntry, writeSyncLog,
} from './syncLog';
import { upload } from './upload';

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

  showLog() {
    return this.lock(async () => this.onChange(await readSyncLog(this.records)));
  }

  backUp(signal) {
    return this.run('backup', signal, upload);
  }

  /**
   * Resolves to `{ session, remote, lacking }`, where `lacking` counts the records marked as synced that
   * the server turns out not to have. It changes nothing, so only a failure is logged.
   */
  download(signal) {
    return this.run('restore', signal, async ({ session, client, onProgress }) => {
      const remote = await download(client, { onProgress });
      return { session, remote, lacking: await this.records.countLacking(session, remote) };
    }, false);
  }

  /** Applies a download, once it has caught up with what reached the server while the user was deciding. */
  restore({ session, remote: earlier }, mode) {
    return this.run('restore', undefined, async (run) => {
      const remote = await download(run.client, { earlier });
      await this.records.restore(session, remote, mode, { onProgress: run.onProgress });
      const restored = [...remote.sites.values(), ...remote.farms.values()];
      run.onItems(restored.filter(({ deleted }) => !deleted).length);
    });
  }

  run(direction, signal, work, logsSuccess = true) {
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

      onProgress(0);
      // Android refuses the service to an app in the background. The run goes on without it.
      startForegroundWork({ id: FOREGROUND_ID, kind: 'dataSync', title: this.titleOf(direction) }).catch(() => {});
      try {
        if (logsSuccess) await log({});
        const client = createClient(session, signal);
        const result = await work({
          records, session, client, onProgress, onItems,
        });
        if (logsSuccess) await log({ status: 'done', finishedAt: new Date().toISOString() });
        return result;
      } catch (error) {
        if (logsSuccess || error.name !== 'AbortError') {
          await log({ status: 'failed', finishedAt: new Date().toISOString(), message: failureKey(error) });
        }
        if (error.code === 'unauthorized') {
          await records.endSession(session.token);
          this.onChange({ expired: true });
        }
        throw error;
      } finally {
        stopForegroundWork(FOREGROUND_ID);
        this.onChange({ running: null });
      }
    });
  }
}
