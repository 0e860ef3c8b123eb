import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';

import type { KeyValueStorage } from '../storage/keyValueStorage';
import { guardLiveActivity } from './guardLiveActivity';
import type { LiveActivity, LiveActivityContent } from './liveActivity';

// The library cannot list activities, so the id is stored for the next process.
const ACTIVITY_ID_KEY = 'liveActivity.id';
/** The library requires a final state, and dismisses the activity without showing it. */
const FINAL_STATE: LiveActivityState = { title: '' };

function toActivityState({
  title,
  subtitle,
  progress,
}: LiveActivityContent): LiveActivityState {
  return progress === null
    ? { title, subtitle }
    : { title, subtitle, progressBar: { progress } };
}

export function createIosLiveActivity(storage: KeyValueStorage): LiveActivity {
  async function endActivity(): Promise<void> {
    const activityId = await storage.getItem(ACTIVITY_ID_KEY);
    if (activityId === null) return;
    try {
      stopActivity(activityId, FINAL_STATE);
    } catch {
      // The user or the system has already removed the activity.
    }
    await storage.removeItem(ACTIVITY_ID_KEY);
  }

  return guardLiveActivity({
    async start(content) {
      await endActivity();
      const activityId = startActivity(toActivityState(content));
      if (activityId) await storage.setItem(ACTIVITY_ID_KEY, activityId);
    },
    async update(content) {
      const activityId = await storage.getItem(ACTIVITY_ID_KEY);
      if (activityId !== null)
        updateActivity(activityId, toActivityState(content));
    },
    end: endActivity,
  });
}
