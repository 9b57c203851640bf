import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createFarmCache } from '../services/lots/farmCache';
import { createOpenSite } from '../services/openSite';
import { createPersistStorage } from '../services/storage/persistStorage';
import { createRecordStore } from '../services/storage/recordStore';
import { createSyncServices } from '../services/sync/syncServices';
import drafts from './draftSlice';
import session from './sessionSlice';
import settings from './settingsSlice';
import sites, { followRecords, problemFound } from './sitesSlice';
import sync from './syncSlice';

const createServices = () => {
  const records = createRecordStore();
  const openSite = createOpenSite(records);
  return {
    records, openSite, farmCache: createFarmCache({ records, openSite }), ...createSyncServices({ records }),
  };
};

/** The store, the services that its thunks use, and a promise that settings and session are read. */
export const createAppStore = () => {
  const services = createServices();
  const storage = createPersistStorage((code) => store.dispatch(problemFound({ code })));
  // With a timeout, a slow read would be overwritten by the defaults.
  const persisted = (key, reducer) => persistReducer({
    key, storage, version: 1, timeout: 0,
  }, reducer);
  const store = configureStore({
    reducer: combineReducers({
      settings: persisted('settings', settings), session: persisted('session', session), sites, drafts, sync,
    }),
    middleware: (defaults) => defaults({
      thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false,
    }),
  });
  store.dispatch(followRecords());
  const rehydrated = new Promise((resolve) => {
    persistStore(store, null, resolve);
  });
  return { store, services, rehydrated };
};
