import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useRecords, useServices } from '../../redux/hooks';

/**
 * The farms of `sites` (memoised), narrowed to `farmIds` if given. They are read again on coming back
 * to the screen and whenever `sites` changes; `farms` is null meanwhile.
 */
const useScopeFarms = (sites, farmIds) => {
  const records = useRecords();
  const { openSite } = useServices();
  const focused = useIsFocused();
  const [state, setState] = useState({ farms: null, progress: 0 });

  useEffect(() => {
    if (!focused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const report = (next) => signal.aborted || setState({ farms: null, progress: 0, ...next });
    const read = async () => {
      const lists = [];
      for (const { id } of sites) {
        const onProgress = (share) => report({ progress: (lists.length + share) / sites.length });
        lists.push(openSite.farmsOf(id) ?? await records.loadFarms(id, { signal, onProgress }));
      }
      const wanted = farmIds && new Set(farmIds);
      return lists.flat().filter(({ id }) => !wanted || wanted.has(id));
    };
    read().then((farms) => report({ farms, sites, farmIds }), (error) => report({ error }));
    return () => controller.abort();
  }, [focused, sites, farmIds, records, openSite]);

  const current = state.sites === sites && state.farmIds === farmIds;
  return { farms: current ? state.farms : null, progress: state.progress, error: state.error };
};

export default useScopeFarms;
