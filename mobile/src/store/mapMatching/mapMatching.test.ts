import { waitFor } from '@testing-library/react-native';

import {
  findFavourite,
  listFavouriteIdsByRoute,
} from 'database/library/favouriteRepository';
import {
  replaceFavouriteRoute,
  saveFavourite,
} from 'store/library/libraryThunks';
import { appForegrounded, connectivityChanged } from 'store/lifecycle';
import { userUpdated } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import {
  createSignedInStore,
  launchStore,
  type SignInOptions,
  type TestApp,
} from 'test/createTestStore';
import { buildRoute, buildSubscriber, buildUser } from 'test/factories';
import { createErrorResponse, type FakeResponse } from 'test/fakeServer';
import type { Instruction } from 'types/domain';

const MATCH = 'POST /routes/match';
const DAY_MS = 24 * 3_600_000;
const INSTRUCTIONS: Instruction[] = [
  {
    type: 'depart',
    pointIndex: 0,
    streetName: 'Quay',
    previousStreetName: null,
  },
];
const MATCHED_PATH = {
  geometry: [
    [60.0001, 25],
    [60.02, 25],
  ],
  distanceKm: 2.2,
  instructions: INSTRUCTIONS,
};

function flushTasks() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function createApp(
  response: FakeResponse = { data: MATCHED_PATH },
  options?: SignInOptions,
) {
  const app = await createSignedInStore(options);
  app.services.server.setHandler(MATCH, () => response);
  return app;
}

async function saveRoute(
  { store, services }: TestApp,
  id = 'trace',
  instructions: Instruction[] = [],
) {
  services.clock.nowMs += 1000;
  const route = buildRoute({ id, instructions });
  await store.dispatch(saveFavourite({ route, name: id }));
  await flushTasks();
}

async function readFavourite({ store }: TestApp, routeId = 'trace') {
  const database = await store.dispatch(openUserDatabase());
  const [id] = await listFavouriteIdsByRoute(database, routeId);
  return (await findFavourite(database, id))!;
}

function waitForDirections(app: TestApp, routeId?: string) {
  return waitFor(async () => {
    const { route } = await readFavourite(app, routeId);
    expect(route.instructions).toEqual(INSTRUCTIONS);
  });
}

function countRequests({ services }: TestApp) {
  return services.server.getRequests(MATCH).length;
}

async function foregroundApp({ store }: TestApp) {
  store.dispatch(appForegrounded());
  await flushTasks();
}

describe('map matching', () => {
  it('replaces the line of a saved trace and keeps its id and name', async () => {
    const app = await createApp();
    await saveRoute(app);
    await waitForDirections(app);
    expect(await readFavourite(app)).toMatchObject({
      name: 'trace',
      route: {
        id: 'trace',
        geometry: MATCHED_PATH.geometry,
        start: { lat: 60.0001, lon: 25 },
        actualKm: 2.2,
        estMinutes: expect.closeTo(27.5),
      },
    });
  });

  it('matches a route saved offline once the phone is online', async () => {
    const app = await createApp();
    app.store.dispatch(connectivityChanged({ isOnline: false }));
    await saveRoute(app);
    expect(countRequests(app)).toBe(0);
    app.store.dispatch(connectivityChanged({ isOnline: true }));
    await waitForDirections(app);
  });

  it('matches a stored favourite at launch', async () => {
    const app = await createApp();
    app.store.dispatch(connectivityChanged({ isOnline: false }));
    await saveRoute(app);
    await waitForDirections(await launchStore(app.services));
    expect(countRequests(app)).toBe(1);
  });

  it('sends no route that has directions', async () => {
    const app = await createApp();
    await saveRoute(app, 'generated', INSTRUCTIONS);
    await foregroundApp(app);
    expect(countRequests(app)).toBe(0);
  });

  it('keeps a route that was replaced during the request', async () => {
    const app = await createApp();
    const otherResult = buildRoute({ id: 'trace', instructions: INSTRUCTIONS });
    app.services.server.setHandler(MATCH, async () => {
      const { id } = await readFavourite(app);
      await app.store.dispatch(replaceFavouriteRoute(id, otherResult));
      return { data: MATCHED_PATH };
    });
    await saveRoute(app);
    await foregroundApp(app);
    expect((await readFavourite(app)).route).toEqual(otherResult);
  });

  it('skips a read-only favourite until the user subscribes', async () => {
    const app = await createApp(undefined, { user: buildSubscriber() });
    app.store.dispatch(connectivityChanged({ isOnline: false }));
    for (const id of ['a', 'b', 'c', 'd']) await saveRoute(app, id);
    app.services.server.setHandler('GET /me', () => ({ data: buildUser() }));
    app.store.dispatch(userUpdated(buildUser()));
    app.store.dispatch(connectivityChanged({ isOnline: true }));
    await waitForDirections(app, 'a');
    expect(countRequests(app)).toBe(3);
    app.store.dispatch(userUpdated(buildSubscriber()));
    await waitForDirections(app, 'd');
  });

  it.each([
    [422, 'outside_coverage'],
    [422, 'validation_failed'],
    [413, 'payload_too_large'],
  ] as const)(
    'sends a line once after %i %s, across a relaunch',
    async (status, code) => {
      const app = await createApp(createErrorResponse(status, code));
      await saveRoute(app);
      await foregroundApp(await launchStore(app.services));
      expect(countRequests(app)).toBe(1);
    },
  );

  it('sends a rejected line again after 30 days', async () => {
    const app = await createApp(createErrorResponse(422, 'outside_coverage'));
    await saveRoute(app);
    app.services.clock.nowMs += 30 * DAY_MS;
    await foregroundApp(app);
    expect(countRequests(app)).toBe(2);
  });

  it('tries again after a rate limit', async () => {
    const app = await createApp(createErrorResponse(429, 'rate_limited'));
    await saveRoute(app);
    app.services.server.setHandler(MATCH, () => ({ data: MATCHED_PATH }));
    await foregroundApp(app);
    await waitForDirections(app);
  });
});
