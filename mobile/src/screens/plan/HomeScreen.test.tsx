import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { GENERATE_URL } from 'constants/appIdentity';
import { appForegrounded } from 'store/lifecycle';
import { endChosen, stopAdded } from 'store/plan/itinerarySlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { createSignedInStore, type SignInOptions } from 'test/createTestStore';
import { buildRoute, buildSubscriber } from 'test/factories';
import { createErrorResponse, type FakeResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';
import type { ApiError, ErrorCode, PreferredWalkOptions } from 'types/domain';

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

async function tapButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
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

it('offers a route that arrived while another tab was open', async () => {
  const { services } = await renderHome();
  let respond: (response: FakeResponse) => void;
  services.server.setHandler(
    ENDPOINT,
    () => new Promise((resolve) => (respond = resolve)),
  );
  await tapButton('Generate');
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await act(async () => respond({ data: buildRoute() }));
  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  await tapButton('Show it');

  expect(await screen.findByText('Esplanadi loop')).toBeOnTheScreen();
});

it('opens the Paywall for a time beyond the free limit', async () => {
  await renderHome();
  await tapButton(/Plan by time/);

  fireEvent(
    screen.getByTestId('distance-slider', { includeHiddenElements: true }),
    'slidingComplete',
    0.425,
  );

  expect(
    await screen.findByText('6.0 km routes need Wend Plus.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByTestId('requested-distance', { includeHiddenElements: true }),
  ).toHaveTextContent('1:00');
});

describe('the options row', () => {
  const MIGRATED_REGION = {
    id: 'helsinki',
    name: 'Helsinki',
    centre: { lat: 60.17, lon: 24.94 },
    bounds: { south: 60, west: 24, north: 61, east: 25 },
    hasElevation: false,
    hasWayAttributes: false,
  };

  async function renderWithOptions(
    time: string,
    walkOptions: Partial<PreferredWalkOptions>,
    regions: object[] = [],
  ) {
    const app = await createSignedInStore();
    app.services.clock.nowMs = Date.parse(time);
    app.services.server.setHandler('GET /regions', () => ({
      data: { items: regions },
    }));
    await app.store.dispatch(updatePreferences({ walkOptions }));
    await renderWithApp(app);
    await screen.findByText('Current location');
    return app.services;
  }

  it.each([
    ['by day', '2026-12-01T10:00Z', {}, 'Any path'],
    ['for a walk that ends after dusk', '2026-12-01T13:50Z', {}, 'Lit streets'],
    [
      'at night with lighting off',
      '2026-12-01T20:00Z',
      { lighting: 'never', hills: 'flatter' },
      'Flatter',
    ],
  ] as const)(
    'names the options in force %s',
    async (_title, time, walkOptions, expectedText) => {
      await renderWithOptions(time, walkOptions);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('says that the area has no data for a chosen option', async () => {
    await renderWithOptions('2026-12-01T10:00Z', { stepFree: true }, [
      MIGRATED_REGION,
    ]);

    expect(await screen.findByText('No steps (no data here)')).toBeVisible();
  });

  it('reports missing data when such an area has no step-free walk', async () => {
    const { server } = await renderWithOptions(
      '2026-12-01T10:00Z',
      { stepFree: true },
      [MIGRATED_REGION],
    );
    server.setHandler(ENDPOINT, () =>
      createErrorResponse(422, 'no_step_free_route'),
    );

    await tapButton('Generate');

    expect(
      await screen.findByText('Wend’s map of this area doesn’t show steps'),
    ).toBeOnTheScreen();
  });
});

describe('after a rejected request', () => {
  /** Generates a step-free walk past two stops to an end. Only the first request fails. */
  async function generateWithError(
    code: ErrorCode,
    details?: ApiError['details'],
  ) {
    const app = await createGeneratingApp();
    const { server } = app.services;
    app.store.dispatch(stopAdded({ name: 'Castle', lat: 60.18, lon: 24.9 }));
    app.store.dispatch(stopAdded({ name: 'Island', lat: 60.14, lon: 24.98 }));
    app.store.dispatch(endChosen({ name: 'Station', lat: 60.17, lon: 24.94 }));
    await app.store.dispatch(
      updatePreferences({ walkOptions: { stepFree: true } }),
    );
    server.setHandler(ENDPOINT, () =>
      server.getRequests(ENDPOINT).length === 1
        ? createErrorResponse(422, code, details)
        : { data: buildRoute() },
    );
    await renderWithApp(app);
    await screen.findByText('Current location');
    await tapButton('Generate');
    return () => server.getRequests(ENDPOINT).at(-1)?.body;
  }

  it('generates at the shortest sufficient distance', async () => {
    const getLastRequest = await generateWithError('distance_too_short', {
      minimumKm: 4.2,
    });

    await tapButton('Make it 4.5 km');

    await screen.findByText('Esplanadi loop');
    expect(getLastRequest().requestedKm).toBe(4.5);
  });

  it('opens the Paywall for a sufficient distance beyond the free limit', async () => {
    await generateWithError('distance_too_short', { minimumKm: 7.2 });

    await tapButton('See plans');

    expect(
      await screen.findByText('7.5 km routes need Wend Plus.'),
    ).toBeOnTheScreen();
  });

  it('says that the places are too far for the longest walk', async () => {
    await generateWithError('distance_too_short', { minimumKm: 41 });

    expect(await screen.findByText(/too far for one walk/)).toBeVisible();
  });

  it('allows steps for one request and keeps the option', async () => {
    const getLastRequest = await generateWithError('no_step_free_route');

    await tapButton('Allow steps this time');

    await tapButton('Back');
    expect(getLastRequest().options.stepFree).toBe(false);
    expect(
      await screen.findByRole('button', { name: /^Walk options.*No steps/ }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['stop_unreachable', 'No path leads to stop 2, Island'],
    ['end_unreachable', 'No path leads to the end, Station'],
  ] as const)('names the place of %s', async (code, expectedText) => {
    await generateWithError(code, { stopIndex: 1 });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('removes the unreachable stop', async () => {
    await generateWithError('stop_unreachable', { stopIndex: 1 });

    await tapButton('Remove it');

    expect(screen.queryByText(/Island/)).toBeNull();
  });
});
