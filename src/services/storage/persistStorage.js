import { createSmallValues } from './engine/smallValues';
import { createValues } from './engine/values';

/** The storage for redux-persist, which by itself writes its defaults over whatever it fails to read. */
export const createPersistStorage = (onProblem) => {
  const stored = createSmallValues(createValues('preferences'), () => onProblem('settings-unreadable'));
  return {
    getItem: (key) => stored.read(key).catch(() => {
      onProblem('settings-unreadable');
      return null;
    }),
    setItem: (key, text) => stored.write(key, text).catch(() => onProblem('settings-not-saved')),
    removeItem: stored.remove,
  };
};
