import { createSlice } from '@reduxjs/toolkit';
import { ACCURACY_GATE_M } from '../plots/limits';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    areaUnit: 'ha',
    minAccuracyM: ACCURACY_GATE_M,
    wifiOnly: false,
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
