import { waitFor } from '@testing-library/react-native';

import {
  findFavourite,
  listFavouriteIdsByRoute,
} from 'database/library/favouriteRepository';
import { appForegrounded, connectivityChanged } from 'store/lifecycle';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import {
  selectIsSubscriber,
  selectSessionStatus,
  userUpdated,
} from 'store/session/sessionSlice';
import {
  completeSignIn,
  openUserDatabase,
  signOut,
} from 'store/session/sessionThunks';
import {
  createSignedInStore,
  launchStore,
  serveAccount,
  type SignInOptions,
  type TestApp,
} from 'test/createTestStore';
import {
  buildRoute,
  buildSubscriber,
  buildTokens,
  buildUser,
} from 'test/factories';
import { createErrorResponse, type FakeResponse } from 'test/fakeServer';
import { buildRecording } from 'test/libraryFactories';
import { pullEmptyLibrary } from 'test/libraryServer';
import {
  selectFavouriteCount,
  selectLastWalkDistanceM,
  selectUnsyncedCount,
} from './librarySlice';
import { saveFavourite, saveRecording } from './libraryThunks';
import { requestSync } from './syncThunks';

const OTHER_USER = buildUser({ id: '00000000-0000-4000-8000-000000000002' });

async function createSyncedApp(options?: SignInOptions): Promise<TestApp> {
  const app = await createSignedInStore(options);
  await pullEmptyLibrary(app);
  return app;
}

function saveRoute({ store }: TestApp, routeId: string, name = routeId) {
  return store.dispatch(
    saveFavourite({ route: buildRoute({ id: routeId }), name }),
  );
}

function saveRoutes(app: TestApp, routeIds: string[]) {
  return Promise.all(routeIds.map((routeId) => saveRoute(app, routeId)));
}

describe('saveFavourite', () => {
  it('rejects a free user’s fourth favourite, offline and in concurrent calls', async () => {
    const app = await createSignedInStore();
    app.services.server.isReachable = false;
    expect(await saveRoutes(app, ['a', 'b', 'c', 'd'])).toEqual([
      'saved',
      'saved',
      'saved',
      'limitReached',
    ]);
  });

  it('has no limit for a subscriber', async () => {
    const app = await createSignedInStore({ user: buildSubscriber() });
    await saveRoutes(app, ['a', 'b', 'c', 'd']);
    expect(selectFavouriteCount(app.store.getState())).toBe(4);
  });

  it('saves a route once after a double tap', async () => {
    const app = await createSignedInStore();
    await saveRoutes(app, ['a', 'a']);
    expect(selectFavouriteCount(app.store.getState())).toBe(1);
  });

  it('uploads a generated name cut to 60 characters', async () => {
    const app = await createSyncedApp();
    jest.spyOn(app.services, 'generateId').mockReturnValue('id' as never);
    await saveRoute(app, 'a', '🦆'.repeat(70));
    await app.store.dispatch(requestSync());
    expect(
      app.services.server.getRequests('PUT /favourites/id')[0].body.name,
    ).toBe('🦆'.repeat(60));
  });
});

it('gives a second favourite of the same default name a number', async () => {
  const app = await createSignedInStore();
  await saveRoute(app, 'route-1', 'Park loop');
  await saveRoute(app, 'route-2', 'Park loop');

  const database = await app.store.dispatch(openUserDatabase());
  const [id] = await listFavouriteIdsByRoute(database, 'route-2');
  expect((await findFavourite(database, id))?.name).toBe('Park loop (2)');
});

describe('saveRecording', () => {
  it('is idempotent by id', async () => {
    const { store } = await createSignedInStore();
    await store.dispatch(saveRecording(buildRecording()));
    await store.dispatch(saveRecording(buildRecording()));
    expect(selectUnsyncedCount(store.getState())).toBe(1);
  });

  it('survives a relaunch without a connection', async () => {
    const { store, services } = await createSignedInStore();
    services.server.isReachable = false;
    await store.dispatch(saveRecording(buildRecording({ distanceKm: 2.75 })));
    const relaunched = await launchStore(services);
    await waitFor(() =>
      expect(selectLastWalkDistanceM(relaunched.store.getState())).toBe(2750),
    );
  });
});

describe('sync', () => {
  it.each<[string, (app: TestApp) => unknown]>([
    [
      'a reconnect',
      ({ store }) => store.dispatch(connectivityChanged({ isOnline: true })),
    ],
    [
      'a return to the foreground',
      ({ store }) => store.dispatch(appForegrounded()),
    ],
    ['a write', ({ store }) => store.dispatch(saveRecording(buildRecording()))],
    [
      'a preference change',
      ({ store }) => store.dispatch(updatePreferences({ units: 'mi' })),
    ],
    [
      'a server event',
      ({ services }) => services.serverEvents.emitEvent('sync'),
    ],
    ['a launch', ({ services }) => launchStore(services)],
  ])('runs after %s', async (_case, triggerSync) => {
    const app = await createSyncedApp();
    const countPulls = () =>
      app.services.server.getRequests('GET /recordings').length;
    const previousCount = countPulls();
    await triggerSync(app);
    await waitFor(() => expect(countPulls()).toBeGreaterThan(previousCount));
  });

  it('resends a rejected favourite when the tier changes', async () => {
    const app = await createSyncedApp();
    const { server } = app.services;
    jest.spyOn(app.services, 'generateId').mockReturnValue('id' as never);
    server.setHandler('PUT /favourites/id', () =>
      createErrorResponse(403, 'favourite_limit_reached'),
    );
    await saveRoute(app, 'a');
    await app.store.dispatch(requestSync());
    app.store.dispatch(userUpdated(buildSubscriber()));
    await waitFor(() =>
      expect(server.getRequests('PUT /favourites/id')).toHaveLength(2),
    );
  });

  it('returns to Sign-in when the server rejects both tokens', async () => {
    const { store, services } = await createSyncedApp();
    for (const endpoint of ['GET /favourites', 'POST /auth/refresh']) {
      services.server.setHandler(endpoint, () =>
        createErrorResponse(401, 'unauthorized'),
      );
    }
    await store.dispatch(requestSync());
    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  it.each([
    ['times out', createErrorResponse(504, 'internal_error')],
    ['needs a new token', createErrorResponse(401, 'unauthorized')],
  ])(
    'sends nothing with the next user’s token when an upload %s during an account switch',
    async (_case, response) => {
      const { store, services } = await createSyncedApp();
      const { server } = services;
      const listUploadTokens = () =>
        ['a', 'b']
          .flatMap((id) => server.getRequests(`PUT /recordings/${id}`))
          .map((request) => request.accessToken);
      let sendResponse: (response: FakeResponse) => void = () => undefined;
      server.setHandler(
        'PUT /recordings/a',
        () => new Promise((resolve) => (sendResponse = resolve)),
      );
      await Promise.all(
        ['a', 'b'].map((id) =>
          store.dispatch(saveRecording(buildRecording({ id }))),
        ),
      );
      const firstUserSync = store.dispatch(requestSync());
      await waitFor(() => expect(listUploadTokens()).toHaveLength(1));

      await store.dispatch(signOut());
      serveAccount(services, OTHER_USER);
      await store.dispatch(completeSignIn(buildTokens('2')));
      sendResponse(response);
      await firstUserSync;
      await store.dispatch(requestSync());

      expect(listUploadTokens()).toEqual(['access-1']);
    },
  );
});

describe('server events', () => {
  it('re-read the tier', async () => {
    const { store, services } = await createSyncedApp();
    serveAccount(services, buildSubscriber());
    services.serverEvents.emitEvent('user');
    await waitFor(() =>
      expect(selectIsSubscriber(store.getState())).toBe(true),
    );
  });

  it('get a renewed token after a rejection', async () => {
    const { services } = await createSyncedApp();
    services.server.setHandler('POST /auth/refresh', () => ({
      data: buildTokens('2'),
    }));
    services.server.setHandler('GET /me', ({ accessToken }) =>
      accessToken === 'access-2'
        ? { data: buildUser() }
        : createErrorResponse(401, 'unauthorized'),
    );
    const [subscriber] = services.serverEvents.subscribers;
    expect(await subscriber.getAccessToken(true)).toBe('access-2');
  });

  it('stop at sign-out', async () => {
    const { store, services } = await createSyncedApp();
    await store.dispatch(signOut());
    expect(services.serverEvents.subscribers.size).toBe(0);
  });
});

it('deletes exported GPX files at sign-out', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(signOut());
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
});
