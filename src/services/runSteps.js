import { AbortError } from '../api/AbortError';
import { eachInSteps } from '../plots/steps';

const PAUSE_EVERY_MS = 30;
const REPORT_EVERY_MS = 200;

export const giveWay = () => new Promise((resolve) => {
  setTimeout(resolve, 0);
});

/** Passes on few reports of progress: each draws the screen again, which can take longer than the work. */
export const throttled = (onProgress) => {
  let reportAt = 0;
  return (share) => {
    if (Date.now() < reportAt) return;
    onProgress?.(share);
    reportAt = Date.now() + REPORT_EVERY_MS;
  };
};

/** Runs a generator of progress to its result, pausing often enough for the screen to answer. */
export const runSteps = async (steps, { onProgress, signal } = {}) => {
  let deadline = Date.now() + PAUSE_EVERY_MS;
  const report = throttled(onProgress);
  for (;;) {
    if (signal?.aborted) throw new AbortError();
    const { done, value } = steps.next();
    if (done) return value;
    if (Date.now() >= deadline) {
      report(value);
      await giveWay();
      deadline = Date.now() + PAUSE_EVERY_MS;
    }
  }
};

/** `items.forEach(visit)` that gives way to the screen. */
export const runForEach = (items, visit, signal) => runSteps(eachInSteps(items, visit), { signal });

export const runMap = async (items, change) => {
  const results = [];
  await runForEach(items, (item, index) => results.push(change(item, index)));
  return results;
};
