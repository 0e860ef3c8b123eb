import { isApiFailure } from 'api/apiFailure';

const MAX_CONSECUTIVE_SERVER_FAILURES = 3;

interface ProcessOptions {
  shouldStop(): boolean;
  onError(error: unknown): void;
}

/** True if the next item would probably fail for the same reason. */
function isServerUnavailable(error: unknown): boolean {
  return isApiFailure(error) && (error.status === null || error.status < 500);
}

/**
 * Processes items in order, continuing after a failure unless the server is
 * unavailable. Returns whether every item succeeded.
 */
export async function processItems<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  { shouldStop, onError }: ProcessOptions,
): Promise<boolean> {
  let isComplete = true;
  let failureCount = 0;
  for (const item of items) {
    if (shouldStop() || failureCount >= MAX_CONSECUTIVE_SERVER_FAILURES) {
      return false;
    }
    try {
      await processItem(item);
      failureCount = 0;
    } catch (error) {
      onError(error);
      isComplete = false;
      if (isServerUnavailable(error)) failureCount += 1;
    }
  }
  return isComplete;
}
