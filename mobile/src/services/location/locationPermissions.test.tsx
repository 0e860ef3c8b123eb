import { screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { TrackingNotice } from 'components/walk/TrackingNotice';
import { refreshLocationPermission } from 'store/location/locationThunks';
import { createTestServices } from 'test/createTestServices';
import { launchStore } from 'test/createTestStore';
import {
  FakeAndroidPermissions,
  FakeIosPermissions,
} from 'test/fakeLocationPermissions';
import { renderWithApp } from 'test/renderWithApp';
import { deviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  __esModule: true,
  hasStartedLocationUpdatesAsync: async () => false,
}));

const DISCLOSURE = /even when the app is closed or not in use/;

let phone: FakeAndroidPermissions | FakeIosPermissions;

function setPhone(platform: 'android' | 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  phone =
    platform === 'ios'
      ? new FakeIosPermissions()
      : new FakeAndroidPermissions();
  Object.assign(Location, phone);
}

async function answerForegroundPrompt(answer: typeof phone.answer) {
  phone.answer = answer;
  await deviceLocationProvider.requestForegroundPermission();
}

async function denyBackgroundPrompt() {
  phone.answer = 'deny';
  await deviceLocationProvider.requestBackgroundPermission();
}

async function renderNotice() {
  const services = createTestServices();
  Object.assign(services.locationProvider, deviceLocationProvider);
  const app = await launchStore(services);
  await app.store.dispatch(refreshLocationPermission());
  await renderWithApp(app, <TrackingNotice />);
  phone.promptCount = 0;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('on Android', () => {
  beforeEach(() => setPhone('android'));

  it('prompts again after "Only this time" has expired', async () => {
    await answerForegroundPrompt('allowOnce');
    phone.relaunchApp();
    await renderNotice();

    await pressButton('Allow location');

    expect(phone.promptCount).toBe(1);
  });

  it('opens settings once location is permanently denied', async () => {
    await answerForegroundPrompt('deny');
    await answerForegroundPrompt('deny');
    await renderNotice();

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  describe('with foreground access', () => {
    beforeEach(() => answerForegroundPrompt('allow'));

    it('explains background location before any prompt', async () => {
      await renderNotice();

      await pressButton('Allow all the time');

      expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
      expect(phone.promptCount).toBe(0);
    });

    it('gains background access after the explanation is accepted', async () => {
      await renderNotice();
      await pressButton('Allow all the time');

      await pressButton('Continue');

      expect(
        screen.queryByText('Recording stops in the background'),
      ).toBeNull();
    });

    it('shows no prompt after the explanation is declined', async () => {
      await renderNotice();
      await pressButton('Allow all the time');

      await pressButton('Not now');

      expect(screen.queryByText(DISCLOSURE)).toBeNull();
      expect(phone.promptCount).toBe(0);
    });

    it('opens settings once background access is permanently denied', async () => {
      await denyBackgroundPrompt();
      await denyBackgroundPrompt();
      await renderNotice();
      await pressButton('Allow all the time');

      await pressButton('Continue');

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => setPhone('ios'));

  it('stays in the app when the "Always" prompt is declined', async () => {
    await answerForegroundPrompt('allow');
    await renderNotice();
    phone.answer = 'deny';

    await pressButton('Allow all the time');

    expect(phone.promptCount).toBe(1);
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it('opens settings when an earlier launch used the "Always" prompt', async () => {
    await answerForegroundPrompt('allow');
    await denyBackgroundPrompt();
    phone.relaunchApp();
    await renderNotice();

    await pressButton('Allow all the time');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens settings after "Allow Once", which has no "Always" prompt', async () => {
    await answerForegroundPrompt('allowOnce');
    await renderNotice();

    await pressButton('Allow all the time');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
