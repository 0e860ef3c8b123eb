import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';

import { createIosLiveActivity } from './iosLiveActivity';

jest.mock('expo-live-activity');

const RECORDING = {
  title: 'Recording',
  subtitle: '00:05 · 0.01 km',
  progress: null,
};
const NAVIGATING = {
  title: 'Walking',
  subtitle: '12:00 · 1.00 km · 3.0 km left',
  progress: 0.25,
};

const activities = new Map<string, LiveActivityState>();

function assertActivityExists(activityId: string) {
  if (!activities.has(activityId))
    throw new Error(`Activity ${activityId} not found`);
}

function launchProcess() {
  return createIosLiveActivity(AsyncStorage);
}

function listTitles() {
  return [...activities.values()].map(({ title }) => title);
}

beforeEach(async () => {
  activities.clear();
  await AsyncStorage.clear();
  let activityCount = 0;
  jest.mocked(startActivity).mockImplementation((state) => {
    const activityId = `activity-${++activityCount}`;
    activities.set(activityId, state);
    return activityId;
  });
  jest.mocked(updateActivity).mockImplementation((activityId, state) => {
    assertActivityExists(activityId);
    activities.set(activityId, state);
  });
  jest.mocked(stopActivity).mockImplementation((activityId) => {
    assertActivityExists(activityId);
    activities.delete(activityId);
  });
});

it('shows the figures and the progress of a route', async () => {
  await launchProcess().start(NAVIGATING);

  expect([...activities.values()]).toEqual([
    {
      title: 'Walking',
      subtitle: NAVIGATING.subtitle,
      progressBar: { progress: 0.25 },
    },
  ]);
});

it('shows no progress bar without a route', async () => {
  await launchProcess().start(RECORDING);

  expect([...activities.values()]).toEqual([
    { title: 'Recording', subtitle: RECORDING.subtitle },
  ]);
});

it('replaces the current activity on start', async () => {
  const liveActivity = launchProcess();

  await Promise.all([
    liveActivity.start(RECORDING),
    liveActivity.start(NAVIGATING),
  ]);

  expect(listTitles()).toEqual(['Walking']);
});

it('updates an activity that an earlier process started', async () => {
  await launchProcess().start(RECORDING);

  await launchProcess().update({ ...RECORDING, title: 'Paused' });

  expect(listTitles()).toEqual(['Paused']);
});

it('ends an activity that an earlier process left behind', async () => {
  await launchProcess().start(RECORDING);

  await launchProcess().end();

  expect(listTitles()).toEqual([]);
});

it('starts a new activity after the user dismissed the last one', async () => {
  const liveActivity = launchProcess();
  await liveActivity.start(RECORDING);
  activities.clear();

  await liveActivity.start(NAVIGATING);

  expect(listTitles()).toEqual(['Walking']);
});

it('ignores an update of a dismissed activity', async () => {
  const liveActivity = launchProcess();
  await liveActivity.start(RECORDING);
  activities.clear();

  await expect(liveActivity.update(RECORDING)).resolves.toBeUndefined();
});

it('resolves when the user has disabled live activities', async () => {
  jest.mocked(startActivity).mockImplementation(() => {
    throw new Error('Live Activities are not enabled');
  });

  await expect(launchProcess().start(RECORDING)).resolves.toBeUndefined();
});
