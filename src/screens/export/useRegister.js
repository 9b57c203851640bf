import {
  useEffect, useMemo, useState, useSyncExternalStore,
} from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useServices } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';

/** Keeps what `useRegister` reads in memory while this screen lasts. */
export const useFarmCache = () => {
  const cache = useServices().farmCache;
  return { cache, version: useSyncExternalStore(cache.subscribe, cache.version) };
};

/**
 * One site, or without `siteId` all of them, as `sites` and their `farms`. `farms` is null while they are
 * read, and from any change until they have been read again.
 */
const useRegister = (siteId) => {
  const { cache, version } = useFarmCache();
  const focused = useIsFocused();
  // As text, so that a backup, which touches every summary, does not start the reading again.
  const sitesText = useSelector((state) => JSON.stringify(selectSummaries(state)
    .filter(({ site }) => !siteId || site.id === siteId)
    .map(({ site: { id, name, country } }) => ({ id, name, country }))));
  const sites = useMemo(() => JSON.parse(sitesText), [sitesText]);
  const [state, setState] = useState({});
  const [progress, setProgress] = useState(0);
  const current = state.sites === sites && state.version === version;

  useEffect(() => {
    if (!focused || current) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (outcome) => {
      if (signal.aborted) return;
      setState(outcome);
      setProgress(0);
    };
    const read = async () => {
      const lists = [];
      for (const { id } of sites) {
        // In tenths, since each new figure draws the screen again.
        const onProgress = (share) => signal.aborted
          || setProgress(Math.ceil((10 * (lists.length + share)) / sites.length) / 10);
        lists.push(await cache.farmsOf(id, { signal, onProgress }));
      }
      return [].concat(...lists);
    };
    read().then((farms) => report({ farms, sites, version }), (error) => report({ error }));
    return () => controller.abort();
  }, [focused, current, sites, version, cache]);

  return {
    sites, farms: current ? state.farms : null, progress, error: state.error,
  };
};

export default useRegister;
