import { useEffect, useState } from 'react';

/** Follows a memoised async `read`, or null. `last` stays while a new one is on its way; `value` does not. */
const useRead = (read) => {
  const [state, setState] = useState({});
  useEffect(() => {
    let isWanted = true;
    const settle = (outcome) => isWanted && setState({ ...outcome, read });
    read?.().then((last) => settle({ last }), (error) => settle({ error }));
    return () => {
      isWanted = false;
    };
  }, [read]);
  return { last: state.last, value: state.read === read ? state.last : undefined, error: state.error };
};

export default useRead;
