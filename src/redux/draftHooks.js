import {
  useCallback, useEffect, useMemo, useState,
} from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDraftFailed, selectDrafts } from './draftSlice';
import { blankDraft, changeDraft, loadDrafts } from './draftThunks';
import useOpenSite from './useOpenSite';

/**
 * One farm being written: its `draft`, the stored `farm` (undefined while it is new) and its site.
 * Nothing may be changed before `ready`, or a waiting draft would be overwritten.
 */
export const useDraft = (siteId, id) => {
  const dispatch = useDispatch();
  const openSite = useOpenSite(siteId);
  const waiting = useSelector((state) => selectDrafts(state)[id]);
  const unstored = useSelector((state) => selectDraftFailed(state, id));
  const [reading, setReading] = useState({ done: false, error: null });

  const read = useCallback(() => dispatch(loadDrafts(id)).then(
    () => setReading({ done: true, error: null }),
    (error) => setReading({ done: false, error }),
  ), [dispatch, id]);
  useEffect(() => {
    read();
  }, [read]);

  const farm = openSite.survey?.get(id);
  const storedName = farm?.farmerName ?? null;
  const blank = useMemo(() => blankDraft(siteId, id, storedName), [siteId, id, storedName]);

  return {
    ready: reading.done && openSite.survey !== null,
    error: reading.error ?? openSite.error,
    retry: () => Promise.all([read(), openSite.reload()]),
    site: openSite.site,
    survey: openSite.survey,
    farm,
    draft: waiting ?? blank,
    isWaiting: waiting !== undefined,
    unstored,
    change: useCallback((change) => dispatch(changeDraft(blank, change)), [dispatch, blank]),
  };
};
