import { createSyncScheduler } from './syncScheduler';

function createScheduler(runSync: () => Promise<boolean>) {
  const controller = new AbortController();
  const startTimesMs: number[] = [];
  const { requestRun } = createSyncScheduler({
    signal: controller.signal,
    runSync() {
      startTimesMs.push(Date.now());
      return runSync();
    },
  });
  return { controller, requestRun, startTimesMs };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('merges the requests made during a run into one more run', async () => {
  const { requestRun, startTimesMs } = createScheduler(
    () => new Promise((resolve) => setTimeout(() => resolve(true), 100)),
  );
  void requestRun();
  await jest.advanceTimersByTimeAsync(10);
  void requestRun();
  void requestRun();
  await jest.advanceTimersByTimeAsync(1000);
  expect(startTimesMs).toEqual([0, 100]);
});

it('doubles the delay after each failure, up to five minutes', async () => {
  const { requestRun, startTimesMs } = createScheduler(async () => false);
  await requestRun();
  await jest.advanceTimersByTimeAsync(1_110_000);
  const delaysSeconds = startTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - startTimesMs[index]) / 1000);
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

it('retries a run that rejects, and stops after a success', async () => {
  const { requestRun, startTimesMs } = createScheduler(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('disk full'))
      .mockResolvedValue(true),
  );
  await requestRun();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(startTimesMs).toEqual([0, 2000]);
});

it('runs a request at once during the backoff', async () => {
  const { requestRun, startTimesMs } = createScheduler(
    jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true),
  );
  await requestRun();
  await jest.advanceTimersByTimeAsync(500);
  await requestRun();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(startTimesMs).toEqual([0, 500]);
});

it('runs nothing after the signal aborts', async () => {
  const { controller, requestRun, startTimesMs } = createScheduler(
    async () => false,
  );
  await requestRun();
  controller.abort();
  await requestRun();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(startTimesMs).toEqual([0]);
});
