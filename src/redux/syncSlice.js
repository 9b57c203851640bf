import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    online: true,
    // Until the device has said so, a connection is not taken for Wi-Fi.
    wifi: false,
    pending: 0,
    /** `{ direction, progress }` while a backup or restore is under way. */
    running: null,
    /** The key of the sentence on why the last backup failed, and when the next attempt is due. */
    failure: null,
    retryAt: null,
    /** The server ended the session. */
    expired: false,
    log: [],
    lastBackupAt: null,
    /** The number of records with a value to take back. */
    kept: 0,
    /** Milliseconds by which the device's clock is behind the server's; 0 when it is about right. */
    clockSkew: 0,
    /** The account holds work that this device has not restored. */
    offersRestore: false,
    offerPutOff: false,
  },
  reducers: {
    syncChanged: (state, { payload }) => Object.assign(state, payload),
  },
});

export const { syncChanged } = syncSlice.actions;

export const selectWaitsForWifi = ({ settings, sync }) => settings.wifiOnly && !sync.wifi;

export const selectOffersRestore = ({ session, sync }) => Boolean(session.user) && sync.offersRestore;

export const selectMayBackUp = (state) => (
  Boolean(state.session.user) && state.sync.online && !selectWaitsForWifi(state)
);

export default syncSlice.reducer;
