import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    areaUnit: 'ha',
    minAccuracyM: 30,
    wifiOnly: false,
    lastBackupAt: null,
    // Null follows the device's language, or the build's server.
    language: null,
    serverUrl: null,
  },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export default settingsSlice.reducer;
