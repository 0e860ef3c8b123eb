import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { STORE_SUBSCRIPTIONS_URL } from 'constants/links';
import { saveRecording } from 'store/library/libraryThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { selectSessionStatus } from 'store/session/sessionSlice';
import { createTestServices } from 'test/createTestServices';
import { createSignedInStore, type SignInOptions } from 'test/createTestStore';
import { buildSubscriber, buildUser } from 'test/factories';
import { buildRecording } from 'test/libraryFactories';
import { renderWithApp } from 'test/renderWithApp';

async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1)!);
}

async function openSettings(options?: SignInOptions) {
  const app = await createSignedInStore(options);
  await renderWithApp(app);
  await pressControl('tab', 'Settings');
  return app;
}

it.each([
  ['radio', 'Dark', { theme: 'dark' }],
  ['radio', 'Miles', { units: 'mi' }],
  ['radio', 'High', { autoStartSpeedKmh: 1.5 }],
  ['checkbox', 'Cafés', { categories: ['cafe'] }],
  ['switch', 'Auto-record', { autoRecord: true }],
  ['switch', 'Voice cues', { voiceCuesEnabled: false }],
])('stores the choice of the %s "%s"', async (role, name, expectedValues) => {
  const { store } = await openSettings();

  await pressControl(role, name);

  expect(selectPreferences(store.getState())).toMatchObject(expectedValues);
});

it('states the start speed in the chosen units', async () => {
  await openSettings({ preferences: { units: 'mi' } });

  expect(screen.getByText('Starts once you keep up 1.6 mph')).toBeOnTheScreen();
});

it.each([
  [/^Free plan, Go further/, buildUser()],
  [/^Wend Plus, monthly, Renews on/, buildSubscriber()],
  [
    /Cancelled. Plus ends on/,
    buildSubscriber({ subscriptionStatus: 'canceled' }),
  ],
  [
    /Payment failed. Plus ends on/,
    buildSubscriber({ subscriptionStatus: 'past_due' }),
  ],
  [
    /^Free plan, Payment failed. Plus ended on/,
    buildSubscriber({ tier: 'free', subscriptionStatus: 'past_due' }),
  ],
  [/^Free plan, Plus ended on/, buildSubscriber({ tier: 'free' })],
])('shows the subscription status %s', async (name, user) => {
  await openSettings({ user });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens the store to manage a subscription', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSettings({ user: buildSubscriber() });

  await pressControl('button', /^Wend Plus/);
  await pressControl('button', 'Manage in store');

  expect(openUrl).toHaveBeenCalledWith(STORE_SUBSCRIPTIONS_URL);
});

it('opens the Paywall for a premium wallpaper and keeps the free one', async () => {
  const { store } = await openSettings();

  await pressControl('button', /^Widget wallpaper/);
  await pressControl('radio', 'Dusk, needs Wend Plus');

  expect(
    await screen.findByText('Dusk is a Wend Plus wallpaper.'),
  ).toBeOnTheScreen();
  expect(selectPreferences(store.getState()).widgetWallpaperId).toBe('meadow');
});

it('warns before signing out with a walk that is not backed up', async () => {
  const app = await createSignedInStore();
  await app.store.dispatch(saveRecording(buildRecording()));
  await renderWithApp(app);
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Sign out');

  expect(screen.getByText('1 change isn’t backed up')).toBeOnTheScreen();
  expect(selectSessionStatus(app.store.getState())).toBe('signedIn');
});

it('says that store billing continues before deleting the account', async () => {
  await openSettings({ user: buildSubscriber() });

  await pressControl('button', 'Delete account');

  expect(screen.getByText('Store billing continues')).toBeOnTheScreen();
});

it('deletes nothing until the user acknowledges the loss', async () => {
  const { services } = await openSettings();

  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete for good');

  expect(services.server.getRequests('DELETE /me')).toEqual([]);
});

it('shows a failed deletion in its dialog', async () => {
  await openSettings();

  await pressControl('button', 'Delete account');
  await pressControl('checkbox', /can’t be undone/);
  await pressControl('button', 'Delete for good');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});

it('says that auto-record needs a location permission that is missing', async () => {
  const services = createTestServices();
  services.locationProvider.permission = {
    ...services.locationProvider.permission,
    access: 'denied',
  };
  await openSettings({ services });

  await pressControl('switch', 'Auto-record');

  expect(screen.getByText('Location is off for Wend')).toBeOnTheScreen();
});

it('leaves one page when Back is tapped twice', async () => {
  await openSettings();
  await pressControl('button', /^About Wend/);
  await pressControl('button', 'Privacy');
  const backButton = screen.getByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(await screen.findByText('Map credits')).toBeOnTheScreen();
});
