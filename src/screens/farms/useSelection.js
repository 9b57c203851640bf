import { useCallback, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

/** The ids ticked in multi-select, which is off while `ids` is null. Back leaves it, not the screen. */
const useSelection = (navigation) => {
  const [ids, setIds] = useState(null);
  const end = () => setIds(null);

  usePreventRemove(ids !== null, ({ data: { action } }) => (
    action.type === 'GO_BACK' ? end() : navigation.dispatch(action)
  ));

  const toggle = useCallback(({ id }) => setIds((last) => {
    const next = new Set(last);
    if (!next.delete(id)) next.add(id);
    return next;
  }), []);

  return {
    ids, toggle, end, select: (farms) => setIds(new Set(farms.map(({ id }) => id))),
  };
};

export default useSelection;
