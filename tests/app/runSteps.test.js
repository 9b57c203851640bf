import { runSteps } from '../../src/services/runSteps';

// Each step moves the clock on, so that pauses come without any real waiting.
function* slowSteps(count, log) {
  for (let step = 1; step <= count; step += 1) {
    jest.setSystemTime(Date.now() + 20);
    log.push(step);
    yield step / count;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('gives way between steps, reports progress five times a second and returns the result', async () => {
  const log = [];
  const progress = [];
  const running = runSteps(slowSteps(16, log), { onProgress: (share) => progress.push(share) });
  expect(log).toEqual([1, 2]);
  await expect(running).resolves.toBe('result');
  expect(progress).toEqual([2 / 16, 12 / 16]);
});

test('takes no further step once cancelled', async () => {
  const log = [];
  const controller = new AbortController();
  const running = runSteps(slowSteps(100, log), { signal: controller.signal });
  controller.abort();
  await expect(running).rejects.toMatchObject({ name: 'AbortError' });
  expect(log).toEqual([1, 2]);
});
