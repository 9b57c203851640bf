import { AppState } from 'react-native';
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

/**
 * Follows the records, the connection and the app's coming and going from now on. Returns a function that
 * stops it.
 */
export const startSync = () => (dispatch, getState, { records, auth, sync }) => {
  let stopped = false;
  sync.connect({
    onChange: (changes) => dispatch(syncChanged(changes)),
    titleOf: (direction) => textFor(getState().settings.language).t(`sync.running.${direction}`),
    mayStart: () => !stopped && selectMayBackUp(getState()),
  });

  let shown;
  const follow = ({ byUser }) => {
    dispatch(syncChanged({ pending: records.pendingCount(), kept: records.keptCount() }));
    const { token = null, user = null, serverUrl } = auth.getSession() ?? {};
    if (token !== shown?.token || records.accountId() !== shown.accountId) {
      const isSignIn = Boolean(token && shown);
      shown = { token, accountId: records.accountId() };
      if (token && serverUrl !== selectServerUrl(getState())) dispatch(settingsChanged({ serverUrl }));
      dispatch(userChanged(user));
      dispatch(syncChanged({
        expired: false, offersRestore: false, offerPutOff: false, clockSkew: 0,
      }));
      sync.schedule.reset();
      sync.engine.showState();
      // Also on mobile data. If it fails, the first backup asks again.
      if (isSignIn) sync.engine.meet().catch(() => {});
    } else if (byUser) {
      sync.schedule.edited();
    }
  };
  follow({});
  const stopFollowing = records.subscribe((event) => event.type === 'summaries' && follow(event));
  const stopWatching = watchConnection((connection) => dispatch(whileReconsidering(syncChanged(connection))));
  const visibility = AppState.addEventListener('change', (state) => {
    if (state === 'background') sync.schedule.left();
    if (state === 'active') sync.schedule.returned();
  });

  return () => {
    stopped = true;
    visibility.remove();
    stopFollowing();
    stopWatching();
    sync.schedule.reset();
  };
};

export const setWifiOnly = (wifiOnly) => whileReconsidering(settingsChanged({ wifiOnly }));

/** Another tab may have added to the log. */
export const refreshSyncState = () => (dispatch, getState, { sync }) => sync.engine.showState();

export const backUpNow = () => (dispatch, getState, { sync }) => sync.schedule.now();

export const downloadBackup = (signal) => (dispatch, getState, { sync }) => sync.engine.download(signal);

export const restoreBackup = (backup, mode, signal) => async (dispatch, getState, { sync }) => {
  await sync.engine.restore(backup, mode, signal);
  sync.schedule.reset();
};
