import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { GENERATE_URL } from 'constants/appIdentity';
import { appForegrounded } from 'store/lifecycle';
import { createSignedInStore, type SignInOptions } from 'test/createTestStore';
import { buildRoute, buildSubscriber } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';

const ENDPOINT = 'POST /routes/generate';

async function createGeneratingApp(options?: SignInOptions) {
  const app = await createSignedInStore(options);
  app.services.server.setHandler(ENDPOINT, () => ({ data: buildRoute() }));
  return app;
}

async function renderHome(options?: SignInOptions) {
  const app = await createGeneratingApp(options);
  await renderWithApp(app);
  await screen.findByText('Current location');
  return app;
}

function tapButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('steps the distance by half a kilometre for a screen reader', async () => {
  await renderHome();

  fireEvent(
    screen.getByRole('adjustable', { name: 'Distance' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );

  expect(screen.getByTestId('requested-distance')).toHaveTextContent('3.5');
});

it('lets a subscriber choose 30 km', async () => {
  await renderHome({ user: buildSubscriber() });

  fireEvent(
    screen.getByTestId('distance-slider', { includeHiddenElements: true }),
    'slidingComplete',
    1,
  );

  expect(screen.getByTestId('requested-distance')).toHaveTextContent('30.0');
});

it('says when the distance does not fit', async () => {
  const { services } = await renderHome();
  services.server.setHandler(ENDPOINT, () =>
    createErrorResponse(422, 'no_route_found'),
  );

  await tapButton('Generate');

  expect(
    await screen.findByText(
      "Couldn't fit that distance here; try another length",
    ),
  ).toBeVisible();
});

it('says when no place matches the preferences', async () => {
  const { services } = await renderHome();
  services.server.setHandler(ENDPOINT, () => ({
    data: buildRoute({ hasPreferenceMatch: false }),
  }));

  await tapButton('Generate');

  expect(
    await screen.findByText('No matches for your preferences nearby'),
  ).toBeOnTheScreen();
});

it('lists no neutral waypoint in the preview', async () => {
  await renderHome();

  await tapButton('Generate');

  await screen.findByText('Esplanadi');
  expect(screen.queryByText('Waypoint')).toBeNull();
});

it('generates a route when the widget shortcut opens a new screen in a running process', async () => {
  const app = await createGeneratingApp();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(GENERATE_URL);

  await renderWithApp(app);

  expect(await screen.findByText('Esplanadi loop')).toBeOnTheScreen();
});

it('generates a route when the widget shortcut arrives on another screen', async () => {
  await renderHome();
  await tapButton('Start point: Current location. Change');
  const [, notifyUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  act(() => notifyUrl({ url: GENERATE_URL }));

  expect(await screen.findByText('Esplanadi loop')).toBeOnTheScreen();
});

it.each([
  [60_000, 'Current location'],
  [3_600_000, 'Finding your location…'],
])(
  'while it re-reads a position %d ms old shows "%s"',
  async (ageMs, expectedText) => {
    const { store, services } = await renderHome();
    services.locationProvider.permission = {
      ...services.locationProvider.permission,
    };
    services.locationProvider.getCurrentFix.mockReturnValue(
      new Promise(() => undefined),
    );
    services.clock.nowMs += ageMs;

    await act(async () => void store.dispatch(appForegrounded()));

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('says when the phone finds no position', async () => {
  const { services } = await renderHome();
  services.locationProvider.getCurrentFix.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  await tapButton('Use my location');

  expect(
    await screen.findByText(
      'Couldn’t find you. Check that your phone’s location is on.',
    ),
  ).toBeOnTheScreen();
});
