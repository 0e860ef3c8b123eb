import { SyncRequestError } from './syncApi';

const MAX_CONSECUTIVE_SERVER_FAILURES = 3;

/** True if the next item would probably fail for the same reason. */
function checkIsServerUnavailable(error: unknown): boolean {
  return (
    error instanceof SyncRequestError &&
    (error.status === null || error.status < 500)
  );
}

/**
 * Processes items in order, going on after a failure unless the server stops
 * answering. Returns whether every item succeeded.
 */
export async function processItems<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  checkShouldStop: () => boolean,
): Promise<boolean> {
  let isComplete = true;
  let failureCount = 0;
  for (const item of items) {
    if (checkShouldStop() || failureCount >= MAX_CONSECUTIVE_SERVER_FAILURES) {
      return false;
    }
    try {
      await processItem(item);
      failureCount = 0;
    } catch (error) {
      isComplete = false;
      if (checkIsServerUnavailable(error)) failureCount += 1;
    }
  }
  return isComplete;
}
