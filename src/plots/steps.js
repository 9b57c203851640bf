// Long work is a generator that yields its progress, 0 to 1, and returns its result.
const STEP_MS = 4;
const STEP_ITEMS = 256;

/** Runs long work at once. */
export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Visits every item, with progress running from `from` to `to`. */
export function* eachInSteps(items, visit, from = 0, to = 1) {
  let index = 0;
  const step = () => {
    const end = Math.min(items.length, index + STEP_ITEMS);
    const deadline = Date.now() + STEP_MS;
    do {
      visit(items[index], index);
      index += 1;
    } while (index < end && Date.now() < deadline);
  };
  while (index < items.length) {
    step();
    yield from + ((to - from) * index) / items.length;
  }
}

/** Runs long work as part of a longer job, whose progress it takes from `from` to `to`. */
export function* withinProgress(steps, from, to) {
  // Or what ends one part and what starts the next would make one long step.
  yield from;
  let step = steps.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = steps.next();
  }
  return step.value;
}
