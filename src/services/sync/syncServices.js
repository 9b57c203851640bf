import { AuthProvider } from '../auth/AuthProvider';
import { BackupSchedule } from './BackupSchedule';
import { SyncEngine } from './SyncEngine';

/** The engine and the schedule follow the app's state, so they come to life with `sync.connect`. */
export const createSyncServices = ({ records }) => {
  const sync = {
    engine: null,
    schedule: null,
    connect({ onChange, titleOf, mayStart }) {
      sync.engine = new SyncEngine({ records, onChange, titleOf });
      sync.schedule = new BackupSchedule({
        backUp: (signal, isQuiet) => sync.engine.backUp(signal, isQuiet),
        hasPending: () => records.pendingCount() > 0,
        mayStart,
        onChange,
      });
    },
  };
  return { auth: new AuthProvider(records), sync };
};
