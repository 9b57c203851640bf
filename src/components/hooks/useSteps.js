import { useEffect, useState } from 'react';
import { runSteps } from '../../services/runSteps';

const START = { result: null, error: null, progress: 0 };

/**
 * Keeps the result of a long computation. `makeSteps` must be memoised (or null): a new one cancels the
 * last, whose `result` stays on show while `busy`.
 */
const useSteps = (makeSteps) => {
  const [state, setState] = useState(START);
  useEffect(() => {
    if (!makeSteps) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const update = (changes) => {
      if (!signal.aborted) setState((last) => ({ ...last, ...changes }));
    };
    runSteps(makeSteps(), { signal, onProgress: (progress) => update({ progress }) }).then(
      (result) => update({ ...START, result, madeBy: makeSteps }),
      (error) => update({ ...START, error, madeBy: makeSteps }),
    );
    return () => controller.abort();
  }, [makeSteps]);
  const { madeBy, ...outcome } = state;
  return { ...outcome, busy: Boolean(makeSteps) && madeBy !== makeSteps };
};

export default useSteps;
