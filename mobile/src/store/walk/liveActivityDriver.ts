import { shallowEqual } from 'react-redux';

import type { LiveActivityContent } from 'services/liveActivity/liveActivity';
import type { Services } from 'services/services';
import { createTaskQueue } from 'utils/taskQueue';

const MIN_UPDATE_INTERVAL_MS = 5000;
/** iOS ends an activity after 8 hours, and Auto mode can stay armed for longer. */
const RENEWAL_AGE_MS = 60 * 60_000;

/** Calls do not wait for the system: on Android a start waits for the notification prompt. */
export interface LiveActivityDriver {
  /** Leaves a recently started activity in place. */
  startActivity(content: LiveActivityContent): void;
  /** Drops an update within 5 s of the last one; the next fix or tick brings newer content. */
  updateActivity(content: LiveActivityContent): void;
  endActivity(): void;
}

export function createLiveActivityDriver({
  clock,
  liveActivity,
}: Services): LiveActivityDriver {
  const enqueueTask = createTaskQueue();
  let startedAtMs = -Infinity;
  let updatedAtMs = -Infinity;
  let shownContent: LiveActivityContent | null = null;

  /** True also after the clock has been set back by `durationMs` or more. */
  function hasElapsed(sinceMs: number, durationMs: number): boolean {
    return Math.abs(clock.getNowMs() - sinceMs) >= durationMs;
  }

  function showContent(
    method: 'start' | 'update',
    content: LiveActivityContent,
  ): void {
    updatedAtMs = clock.getNowMs();
    shownContent = content;
    void enqueueTask(() => liveActivity[method](content));
  }

  return {
    startActivity(content) {
      if (hasElapsed(startedAtMs, RENEWAL_AGE_MS)) {
        startedAtMs = clock.getNowMs();
        showContent('start', content);
      }
    },
    updateActivity(content) {
      const isDue = hasElapsed(updatedAtMs, MIN_UPDATE_INTERVAL_MS);
      if (isDue && !shallowEqual(content, shownContent)) {
        showContent('update', content);
      }
    },
    endActivity() {
      startedAtMs = -Infinity;
      void enqueueTask(() => liveActivity.end());
    },
  };
}
