import { AbortError } from '../api/AbortError';

const SLICE_MS = 30;

const giveWay = () => new Promise((resolve) => {
  setTimeout(resolve, 0);
});

/** Runs a generator of progress to its result, pausing often enough for the screen to answer. */
export const runInSlices = async (steps, { onProgress, signal } = {}) => {
  let deadline = Date.now() + SLICE_MS;
  for (;;) {
    if (signal?.aborted) throw new AbortError();
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() >= deadline) {
      onProgress?.(value);
      await giveWay();
      deadline = Date.now() + SLICE_MS;
    }
  }
};
