import { createTaskQueue } from 'utils/taskQueue';
import type { LiveActivity } from './liveActivity';

/**
 * Runs the calls of a platform's activity in order, and ignores their failures: the
 * system rejects them when the user has disabled or dismissed the activity.
 */
export function guardLiveActivity(activity: LiveActivity): LiveActivity {
  const enqueueTask = createTaskQueue();

  function runGuarded(task: () => Promise<void>): Promise<void> {
    return enqueueTask(task).catch(() => undefined);
  }

  return {
    start: (content) => runGuarded(() => activity.start(content)),
    update: (content) => runGuarded(() => activity.update(content)),
    end: () => runGuarded(() => activity.end()),
  };
}
