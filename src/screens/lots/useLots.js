import {
  useCallback, useEffect, useMemo, useState,
} from 'react';
import useRead from '../../components/hooks/useRead';
import { useRecords } from '../../redux/hooks';
import { readItems } from '../../services/lots/storedLots';

/** The account's lots, newest first, as `useRead` gives them. */
export const useLots = () => {
  const records = useRecords();
  const [read, setRead] = useState(() => () => records.listLots());
  useEffect(() => records.subscribe(({ type }) => {
    if (type === 'lots') setRead(() => () => records.listLots());
  }), [records]);
  return useRead(read);
};

/** The items behind one of a lot's text refs. A text never changes, so it is read once. */
export const useItems = (ref) => {
  const records = useRecords();
  const refText = JSON.stringify(ref ?? null);
  const stableRef = useMemo(() => JSON.parse(refText), [refText]);
  return useRead(useCallback(() => readItems(records, stableRef), [records, stableRef]));
};
