import {
  act,
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';

import {
  findFavourite,
  listFavouriteIdsByRoute,
} from 'database/library/favouriteRepository';
import { saveFavourite } from 'store/library/libraryThunks';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { openUserDatabase } from 'store/session/sessionThunks';
import { createSignedInStore } from 'test/createTestStore';
import { buildDescribedRoute } from 'test/describedRoute';
import { buildRoute } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';
import type { Route } from 'types/domain';

const ENDPOINT = 'POST /routes/generate';
const SECOND_ROUTE = buildRoute({
  id: '00000000-0000-4000-8000-0000000000a2',
  name: 'Harbour loop',
});

function tapButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function findTitle(name: string) {
  return screen.findByRole('heading', { name });
}

async function renderPreview(route: Route) {
  const app = await createSignedInStore();
  app.services.server.setHandler(ENDPOINT, () => ({ data: route }));
  await renderWithApp(app);
  await screen.findByText('Current location');
  await tapButton('Generate');
  await findTitle(route.name);
  app.services.server.setHandler(ENDPOINT, () => ({ data: SECOND_ROUTE }));
  return app;
}

async function renderFavourite(route: Route) {
  const app = await createSignedInStore();
  app.services.server.setHandler(ENDPOINT, () => ({ data: SECOND_ROUTE }));
  await app.store.dispatch(saveFavourite({ route, name: 'Lunch break' }));
  await renderWithApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Favourites' }));
  await userEvent.press(await screen.findByText('Lunch break'));
  await findTitle('Lunch break');
  return app;
}

describe('earlier routes', () => {
  it('pages back to the route that Regenerate replaced', async () => {
    await renderPreview(buildRoute());
    await tapButton('Regenerate');
    await findTitle('Harbour loop');

    await tapButton('Previous route');

    expect(await findTitle('Esplanadi loop')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('pages back to the favourite that the preview opened with', async () => {
    await renderFavourite(buildDescribedRoute());
    await tapButton('Regenerate');
    await findTitle('Harbour loop');

    await tapButton('Previous route');

    expect(await findTitle('Lunch break')).toBeOnTheScreen();
  });

  it('keeps the route when Regenerate fails', async () => {
    const { services } = await renderPreview(buildRoute());
    services.server.setHandler(ENDPOINT, () =>
      createErrorResponse(422, 'no_route_found'),
    );

    await tapButton('Regenerate');

    await screen.findByText(/Couldn't fit that distance/);
    expect(await findTitle('Esplanadi loop')).toBeOnTheScreen();
  });
});

it('regenerates with steps allowed when no step-free route exists', async () => {
  const { services } = await renderPreview(buildRoute());
  services.server.setHandler(ENDPOINT, () =>
    createErrorResponse(422, 'no_step_free_route'),
  );
  await tapButton('Regenerate');
  services.server.setHandler(ENDPOINT, () => ({ data: SECOND_ROUTE }));

  await userEvent.press(
    await screen.findByRole('button', { name: /^Allow steps/ }),
  );

  expect(await findTitle('Harbour loop')).toBeOnTheScreen();
});

it('keeps steps allowed when the walk then needs more distance', async () => {
  const { services, store } = await renderPreview(buildRoute());
  await act(() =>
    store.dispatch(updatePreferences({ walkOptions: { stepFree: true } })),
  );
  services.server.setHandler(ENDPOINT, ({ body }) => {
    if (body.options.stepFree)
      return createErrorResponse(422, 'no_step_free_route');
    return body.requestedKm < 4.5
      ? createErrorResponse(422, 'distance_too_short', { minimumKm: 4.2 })
      : { data: SECOND_ROUTE };
  });
  await tapButton('Regenerate');
  await userEvent.press(await screen.findByText('Allow steps this time'));

  await userEvent.press(await screen.findByText('Make it 4.5 km'));

  expect(await findTitle('Harbour loop')).toBeOnTheScreen();
});

it('saves the shown direction when a removed favourite is saved again', async () => {
  const route = buildDescribedRoute();
  const app = await renderFavourite(route);
  await tapButton('Reverse direction');
  await userEvent.press(
    await screen.findByRole('button', { name: 'Remove from favourites' }),
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Save to favourites' }),
  );

  await screen.findByRole('button', { name: 'Remove from favourites' });
  const database = await app.store.dispatch(openUserDatabase());
  const [id] = await listFavouriteIdsByRoute(database, route.id);
  expect((await findFavourite(database, id))?.route.geometry).toEqual(
    route.geometry.toReversed(),
  );
});

it('numbers the places again when a loop is reversed', async () => {
  await renderPreview(buildDescribedRoute());

  await tapButton('Reverse direction');

  expect(
    screen.getByRole('button', { name: /^1\. Kappeli, Café.*0\.5 km$/ }),
  ).toBeOnTheScreen();
});

it('shows the kind and hours of a selected place', async () => {
  await renderPreview(buildDescribedRoute());

  await tapButton(/^2\. Kappeli,/);

  expect(
    within(screen.getByTestId('place-callout')).getByText(
      'Café · Today 09:00–18:00',
    ),
  ).toBeOnTheScreen();
});

it('moves along the elevation profile for a screen reader', async () => {
  await renderPreview(buildDescribedRoute());
  const profile = screen.getByRole('adjustable', { name: /^Elevation/ });

  fireEvent(profile, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(profile).toHaveAccessibilityValue({ text: '14 m at 0.1 km' });
});

it('says how long the climb makes the walk', async () => {
  await renderPreview(buildDescribedRoute({ ascentM: 100 }));

  expect(screen.getByText('About 35 min with the climb')).toBeOnTheScreen();
});

it('names a chosen category that is missing', async () => {
  await renderPreview(buildRoute({ missingCategories: ['water', 'cafe'] }));

  expect(screen.getByText('Couldn’t include: Water, Cafés')).toBeOnTheScreen();
});

it('shows no figure that is zero', async () => {
  await renderPreview(
    buildDescribedRoute({ ascentM: 0, greenRatio: 0.001, noveltyRatio: 0 }),
  );

  expect(screen.queryByText(/^Climb$|^New to you$|% green$/)).toBeNull();
});

it('shows only the places of a route that was stored without a description', async () => {
  await renderFavourite(buildRoute());

  expect(
    screen.getByRole('button', { name: '1. Esplanadi, Park, 0.5 km' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Climb|quiet|steepest/)).toBeNull();
});
