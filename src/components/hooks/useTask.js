import { useCallback, useRef, useState } from 'react';
import { throttled } from '../../services/runSteps';

/**
 * Runs something that the user asked for, once at a time, so that a double tap does it once.
 * `run(work)` calls `work({ onProgress, signal })` and resolves to whether it finished.
 */
const useTask = () => {
  const running = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  const run = async (work) => {
    if (running.current) return false;
    running.current = new AbortController();
    setError(null);
    setProgress(0);
    try {
      await work({ onProgress: throttled(setProgress), signal: running.current.signal });
      return true;
    } catch (failure) {
      if (failure.name !== 'AbortError') setError(failure);
      return false;
    } finally {
      running.current = null;
      setProgress(null);
    }
  };

  const cancel = useCallback(() => running.current?.abort(), []);

  return {
    run, cancel, busy: progress !== null, progress, error, forgetError: () => setError(null),
  };
};

export default useTask;
