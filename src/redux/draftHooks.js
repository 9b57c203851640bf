import {
  useCallback, useEffect, useMemo, useState,
} from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { blankDraft, hasChanges, seenOf } from './draftChanges';
import { selectDraftFailed, selectDrafts } from './draftSlice';
import { changeDraft, followFarms, loadDrafts } from './draftThunks';
import { useRecords } from './hooks';
import { selectSummaries } from './sitesSlice';
import useOpenSite from './useOpenSite';

/** The site that a farm lies in, wherever it is moved. `isGone` once a stored farm is found in none. */
const useFarmInSite = (firstSiteId, id, draftedName) => {
  const records = useRecords();
  const [siteId, setSiteId] = useState(firstSiteId);
  const [lastName, setLastName] = useState(null);
  const [search, setSearch] = useState({});
  const openSite = useOpenSite(siteId);
  const farm = openSite.survey?.get(id);
  if (farm && farm.farmerName !== lastName) setLastName(farm.farmerName);
  const storedName = lastName ?? draftedName ?? null;
  const isMissing = openSite.survey !== null && !farm && storedName !== null;

  const find = useCallback(() => records.findFarms([id]).then(([found]) => {
    if (found) setSiteId(found.siteId);
    setSearch({ isGone: !found });
  }, (error) => setSearch({ error })), [records, id]);
  useEffect(() => {
    if (isMissing) find();
  }, [isMissing, find]);

  return {
    siteId,
    site: openSite.site,
    survey: openSite.survey,
    farm,
    storedName,
    isGone: isMissing && Boolean(search.isGone),
    isFound: openSite.survey !== null && (!isMissing || Boolean(search.isGone)),
    error: openSite.error ?? search.error,
    retry: () => Promise.all([openSite.reload(), isMissing && find()]),
  };
};

/**
 * One farm being written: its `draft`, the stored `farm` (undefined while it is new) and its site. A new
 * farm starts with `values`. Nothing may be changed before `ready`, or a waiting draft
 * would be overwritten.
 */
export const useDraft = ({ siteId: firstSiteId, draftId: id, values }) => {
  const dispatch = useDispatch();
  const waiting = useSelector((state) => selectDrafts(state)[id]);
  const unstored = useSelector((state) => selectDraftFailed(state, id));
  const {
    siteId, storedName, isFound, ...where
  } = useFarmInSite(firstSiteId, id, waiting?.storedName);
  const { farm, isGone } = where;
  const [reading, setReading] = useState({ done: false, error: null });

  const read = useCallback(() => dispatch(loadDrafts(id)).then(
    () => setReading({ done: true, error: null }),
    (error) => setReading({ done: false, error }),
  ), [dispatch, id]);
  useEffect(() => {
    read();
  }, [read]);

  const blank = useMemo(
    () => blankDraft(id, { siteId, storedName, preset: values }),
    [id, siteId, storedName, values],
  );
  const change = (changesOf) => dispatch(changeDraft(blank, (latest) => {
    const changes = changesOf(latest);
    if (Object.keys(changes).length === 0) return changes;
    return {
      ...changes, siteId, isOrphan: isGone, seen: seenOf({ ...latest, ...changes }, farm),
    };
  }));
  const isWaiting = waiting !== undefined && hasChanges(waiting);

  return {
    ...where,
    ready: reading.done && isFound,
    error: reading.error ?? where.error,
    retry: () => Promise.all([read(), where.retry()]),
    params: { siteId, draftId: id, values },
    draft: waiting ?? blank,
    isWaiting,
    unstored: isWaiting && unstored,
    change,
  };
};

/** The unsaved farms, for a screen that offers them. They follow moves and deletions while it is in front. */
export const useWaitingDrafts = () => {
  const dispatch = useDispatch();
  const summaries = useSelector(selectSummaries);
  const [reading, setReading] = useState(null);
  // Nothing shows until it has been read for this account, nor follows keystrokes from behind the form.
  const drafts = useSelector((state) => (reading ? selectDrafts(state) : null));

  useFocusEffect(useCallback(() => () => setReading(null), []));
  useFocusEffect(useCallback(() => {
    let isShown = true;
    const show = (result) => isShown && setReading(result);
    dispatch(loadDrafts())
      .then(() => isShown && dispatch(followFarms()))
      .then(() => show({ summaries }), (error) => show({ summaries, error }));
    return () => {
      isShown = false;
    };
  }, [dispatch, summaries]));

  return {
    drafts: Object.values(drafts ?? {}).filter(hasChanges),
    siteOf: (draft) => reading.summaries.find(({ site }) => site.id === draft.siteId)?.site,
    error: reading?.error,
  };
};
