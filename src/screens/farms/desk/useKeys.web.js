import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';

/** Arrows serve the table from anywhere, so that they still do after a mend has removed its own button. */
const isForTable = ({ key, target, altKey }) => {
  if (altKey || document.querySelector('[aria-modal=true]')) return false;
  if (target.matches('input, select, textarea')) return key === 'ArrowDown' && target.matches('[role=searchbox]');
  return key.startsWith('Arrow') || key === 'Escape' || target.matches('body, [role=grid]');
};

/** Gives the screen in front the keys that no control needs. `onKey` says whether it took one. */
const useKeys = (onKey) => {
  const isFocused = useIsFocused();
  const receive = useEffectEvent((event) => {
    if (isForTable(event) && onKey(event)) event.preventDefault();
  });
  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event) => receive(event);
    // A text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
};

export default useKeys;
