import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { shortcutOpened } from 'store/plan/planSlice';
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
    screen.getByRole('slider', { name: 'Distance' }),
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

it('generates a route when the widget shortcut starts the app', async () => {
  const app = await createGeneratingApp();
  app.store.dispatch(shortcutOpened());

  await renderWithApp(app);

  expect(await screen.findByText('Esplanadi loop')).toBeOnTheScreen();
});

it('generates a route when the widget shortcut arrives on another screen', async () => {
  const { store } = await renderHome();
  await tapButton('Start point: Current location. Change');

  act(() => void store.dispatch(shortcutOpened()));

  expect(await screen.findByText('Esplanadi loop')).toBeOnTheScreen();
});
