import {
  startTransition, useCallback, useMemo, useState,
} from 'react';
import { usePreventRemove } from '@react-navigation/native';

/**
 * The `ids` and `farms` ticked in multi-select, which is off while they are null. Ticks outlast a search, so
 * some may be `hidden` from the listing. Back leaves multi-select, not the screen.
 */
const useSelection = (navigation, contents, listing) => {
  const [ids, setIds] = useState(null);
  const end = useCallback(() => setIds(null), []);

  usePreventRemove(ids !== null, ({ data: { action } }) => (
    action.type === 'GO_BACK' ? end() : navigation.dispatch(action)
  ));

  const toggle = useCallback(({ id }) => setIds((last) => {
    const next = new Set(last);
    if (!next.delete(id)) next.add(id);
    return next;
  }), []);

  const farms = useMemo(
    () => ids && [...ids].map((id) => contents?.survey.get(id)).filter(Boolean),
    [contents, ids],
  );
  const hidden = useMemo(() => farms?.filter(({ id }) => !listing?.indexOf.has(id)) ?? [], [farms, listing]);
  const shownCount = (farms?.length ?? 0) - hidden.length;
  const hiddenIds = () => hidden.map(({ id }) => id);
  const set = (list) => setIds(new Set(list));

  return {
    ids,
    farms,
    hidden,
    holdsAllShown: shownCount > 0 && shownCount === listing.ids.length,
    toggle,
    end,
    set,
    tickShown: () => startTransition(() => set(listing.ids.concat(hiddenIds()))),
    untickShown: () => set(hiddenIds()),
  };
};

export default useSelection;
