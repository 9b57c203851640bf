import { AuthProvider } from '../auth/AuthProvider';
import { BackupSchedule } from './BackupSchedule';
import { SyncEngine } from './SyncEngine';

/** The engine and the schedule follow the app's state, so they come to life with `sync.connect`. */
export const createSyncServices = ({ records }) => {
  const sync = {
    engine: null,
    schedule: null,
    connect({ onChange, titleOf, isDue }) {
      sync.engine = new SyncEngine({ records, onChange, titleOf });
      sync.schedule = new BackupSchedule({ backUp: (signal) => sync.engine.backUp(signal), isDue, onChange });
    },
  };
  return { auth: new AuthProvider(records), sync };
};
