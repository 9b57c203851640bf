import { textFor } from '../i18n/text';
import { watchConnection } from '../services/connectivity';
import { selectServerUrl, userChanged } from './sessionSlice';
import { settingsChanged } from './settingsSlice';
import { selectMayBackUp, syncChanged } from './syncSlice';

/** Starts or stops automatic backups when the connection or a setting has changed. */
const whileReconsidering = (action) => (dispatch, getState, { sync }) => {
  const before = selectMayBackUp(getState());
  dispatch(action);
  if (selectMayBackUp(getState()) !== before) sync.schedule.reset();
};

/** Follows the records and the connection from now on. Returns a function that stops it. */
export const startSync = () => (dispatch, getState, { records, auth, sync }) => {
  let stopped = false;
  sync.connect({
    onChange({ lastBackupAt, ...changes }) {
      if (lastBackupAt !== undefined && lastBackupAt !== getState().settings.lastBackupAt) {
        dispatch(settingsChanged({ lastBackupAt }));
      }
      dispatch(syncChanged(changes));
    },
    titleOf: (direction) => textFor(getState().settings.language).t(`sync.running.${direction}`),
    isDue: () => !stopped && selectMayBackUp(getState()) && records.pendingCount() > 0,
  });

  let shownToken;
  const follow = ({ byUser }) => {
    dispatch(syncChanged({ pending: records.pendingCount() }));
    const { token = null, user = null, serverUrl } = auth.getSession() ?? {};
    if (token !== shownToken) {
      shownToken = token;
      if (token && serverUrl !== selectServerUrl(getState())) dispatch(settingsChanged({ serverUrl }));
      dispatch(userChanged(user));
      dispatch(syncChanged({ expired: false }));
      sync.schedule.reset();
      sync.engine.showLog();
    } else if (byUser) {
      sync.schedule.edited();
    }
  };
  follow({});
  const stopFollowing = records.subscribe((event) => event.type === 'summaries' && follow(event));
  const stopWatching = watchConnection((connection) => dispatch(whileReconsidering(syncChanged(connection))));

  return () => {
    stopped = true;
    stopFollowing();
    stopWatching();
    sync.schedule.reset();
  };
};

export const setWifiOnly = (wifiOnly) => whileReconsidering(settingsChanged({ wifiOnly }));

/** Another tab may have added to the log. */
export const refreshSyncLog = () => (dispatch, getState, { sync }) => sync.engine.showLog();

export const backUpNow = () => (dispatch, getState, { sync }) => sync.schedule.now();

export const downloadBackup = (signal) => (dispatch, getState, { sync }) => sync.engine.download(signal);

export const restoreBackup = (backup, mode) => async (dispatch, getState, { sync }) => {
  await sync.engine.restore(backup, mode);
  sync.schedule.reset();
};
