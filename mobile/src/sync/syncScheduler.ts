import { computeBackoffMs } from 'utils/backoff';

interface SyncScheduler {
  /** Resolves, and never rejects, once a run that started after this call has ended. */
  requestRun(): Promise<void>;
}

interface SchedulerOptions {
  /** Resolves to false, or rejects, when work remains that a retry could complete. */
  runSync(hasNextRun: () => boolean): Promise<boolean>;
  signal: AbortSignal;
}

/** Runs one sync at a time, merges the requests made meanwhile into one more run, and retries with backoff. */
export function createSyncScheduler({
  runSync,
  signal,
}: SchedulerOptions): SyncScheduler {
  let lastRun: Promise<void> = Promise.resolve();
  let isNextRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function executeRun(): Promise<void> {
    isNextRunRequested = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    const isComplete = await runSync(() => isNextRunRequested).catch(
      () => false,
    );
    failureCount = isComplete ? 0 : failureCount + 1;
    if (!isComplete && !signal.aborted) {
      retryTimer = setTimeout(requestRun, computeBackoffMs(failureCount));
    }
  }

  function requestRun(): Promise<void> {
    if (!isNextRunRequested) {
      isNextRunRequested = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { requestRun };
}
