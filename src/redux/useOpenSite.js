import { useCallback, useSyncExternalStore } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { CLOSED_SITE } from '../services/openSite';
import { useServices } from './hooks';
import { selectSummary, showSite } from './sitesSlice';

/**
 * A site with its farms. `survey` is null until they are loaded; `site` is undefined once it is deleted.
 * The survey changes in place, so memoise on `contents`, a new `{ survey }` after each change.
 */
const useOpenSite = (siteId) => {
  const dispatch = useDispatch();
  const { openSite } = useServices();
  const current = useSyncExternalStore(openSite.subscribe, openSite.view);
  const view = current.siteId === siteId ? current : CLOSED_SITE;
  const summary = useSelector((state) => selectSummary(state, siteId));
  const reload = useCallback(() => dispatch(showSite(siteId)), [dispatch, siteId]);
  useFocusEffect(reload);
  return {
    ...view, site: summary?.site, farmCount: summary?.farmCount, reload,
  };
};

export default useOpenSite;
