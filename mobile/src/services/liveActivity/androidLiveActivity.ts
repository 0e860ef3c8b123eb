import * as Notifications from 'expo-notifications';

import { i18n } from 'i18n';
import { guardLiveActivity } from './guardLiveActivity';
import type { LiveActivity, LiveActivityContent } from './liveActivity';

const CHANNEL_ID = 'walk-progress';
/** Posting under the same identifier replaces the notification, from any process. */
const NOTIFICATION_ID = 'walk-progress';

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('liveActivity.channelName'),
    // The lock screen hides lower importances by default.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

async function postNotification({
  title,
  subtitle,
}: LiveActivityContent): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title,
      body: subtitle,
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** An ongoing notification. That of the location service cannot change in the background. */
export function createAndroidLiveActivity(): LiveActivity {
  let hasEnded = false;

  // Without a handler, a notification posted in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return guardLiveActivity({
    async start(content) {
      hasEnded = false;
      // Android 13 shows the permission prompt only once a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      if (granted) await postNotification(content);
    },
    async update(content) {
      if (!hasEnded) await postNotification(content);
    },
    async end() {
      hasEnded = true;
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    },
  });
}
