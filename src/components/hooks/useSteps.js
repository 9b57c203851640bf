import { startTransition, useEffect, useState } from 'react';
import { giveWay, runSteps } from '../../services/runSteps';

const START = { result: null, error: null, progress: 0 };

/**
 * Keeps the result of a long computation. `makeSteps` must be memoised (or null): a new one cancels the
 * last, whose `result` stays on show while `busy`. With `quiet` no progress is told.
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
    const settle = (outcome) => startTransition(() => update({ ...START, ...outcome, madeBy: makeSteps }));
    const onProgress = quiet ? undefined : (progress) => update({ progress });
    // The first steps would otherwise add to the draw that asked for them.
    giveWay().then(() => runSteps(makeSteps(), { signal, onProgress }))
      .then((result) => settle({ result }), (error) => settle({ error }));
    return () => controller.abort();
  }, [makeSteps, quiet]);
  const { madeBy, ...outcome } = state;
  return { ...outcome, busy: Boolean(makeSteps) && madeBy !== makeSteps };
};

export default useSteps;
