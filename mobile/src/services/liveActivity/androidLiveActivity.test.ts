import * as Notifications from 'expo-notifications';

import { createAndroidLiveActivity } from './androidLiveActivity';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = {
  title: 'Recording',
  subtitle: '00:05 · 0.01 km',
  progress: null,
};

const library = jest.mocked(Notifications);
const notifications = new Map<
  string | undefined,
  Notifications.NotificationContentInput
>();

function setPermission(granted: boolean) {
  library.requestPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

function listTitles() {
  return [...notifications.values()].map(({ title }) => title);
}

beforeEach(() => {
  jest.resetAllMocks();
  notifications.clear();
  setPermission(true);
  library.scheduleNotificationAsync.mockImplementation(
    async ({ identifier, content }) => {
      notifications.set(identifier, content);
      return String(identifier);
    },
  );
  library.dismissNotificationAsync.mockImplementation(async (identifier) => {
    notifications.delete(identifier);
  });
});

it('posts an ongoing notification with the figures', async () => {
  await createAndroidLiveActivity().start(CONTENT);

  expect([...notifications.values()]).toMatchObject([
    {
      title: 'Recording',
      body: CONTENT.subtitle,
      sticky: true,
      autoDismiss: false,
    },
  ]);
});

it('posts on a channel without sound or vibration', async () => {
  await createAndroidLiveActivity().start(CONTENT);

  const [{ trigger }] = library.scheduleNotificationAsync.mock.calls[0];
  const [channelId, channel] =
    library.setNotificationChannelAsync.mock.calls[0];
  expect(trigger).toEqual({ channelId });
  expect(channel).toMatchObject({ sound: null, enableVibrate: false });
});

it('lists the notification without a banner while the app is open', async () => {
  createAndroidLiveActivity();

  const [handler] = library.setNotificationHandler.mock.calls[0];
  await expect(
    handler?.handleNotification({} as Notifications.Notification),
  ).resolves.toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
  });
});

it('replaces the notification of an earlier process on update', async () => {
  await createAndroidLiveActivity().start(CONTENT);

  await createAndroidLiveActivity().update({ ...CONTENT, title: 'Paused' });

  expect(listTitles()).toEqual(['Paused']);
});

it('removes the notification of an earlier process', async () => {
  await createAndroidLiveActivity().start(CONTENT);

  await createAndroidLiveActivity().end();

  expect(listTitles()).toEqual([]);
});

it('leaves no notification when an update follows the end', async () => {
  const liveActivity = createAndroidLiveActivity();

  await Promise.all([
    liveActivity.start(CONTENT),
    liveActivity.end(),
    liveActivity.update(CONTENT),
  ]);

  expect(listTitles()).toEqual([]);
});

it('posts nothing when the user denies notifications', async () => {
  setPermission(false);

  await createAndroidLiveActivity().start(CONTENT);

  expect(listTitles()).toEqual([]);
});

it('resolves when the system rejects the notification', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(
    new Error('Failed to schedule'),
  );

  await expect(
    createAndroidLiveActivity().update(CONTENT),
  ).resolves.toBeUndefined();
});
