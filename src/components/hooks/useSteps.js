import { startTransition, useEffect, useState } from 'react';
import { runSteps } from '../../services/runSteps';

const START = { result: null, error: null, progress: 0 };

/**
 * Keeps the result of a long computation. `makeSteps` must be memoised (or null): a new one cancels the
 * last, whose `result` stays on show while `busy`. With `quiet` no progress is told, and the result is drawn
 * without holding up the screen.
 */
const useSteps = (makeSteps, { quiet = false } = {}) => {
  const [state, setState] = useState(START);
  useEffect(() => {
    if (!makeSteps) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const update = (changes) => {
      if (!signal.aborted) setState((last) => ({ ...last, ...changes }));
    };
    const settle = (outcome) => {
      const show = () => update({ ...START, ...outcome, madeBy: makeSteps });
      if (quiet) startTransition(show);
      else show();
    };
    const onProgress = quiet ? undefined : (progress) => update({ progress });
    runSteps(makeSteps(), { signal, onProgress })
      .then((result) => settle({ result }), (error) => settle({ error }));
    return () => controller.abort();
  }, [makeSteps, quiet]);
  const { madeBy, ...outcome } = state;
  return { ...outcome, busy: Boolean(makeSteps) && madeBy !== makeSteps };
};

export default useSteps;
