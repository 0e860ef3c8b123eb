import { connectivityChanged } from 'store/lifecycle';
import { locateDevice } from 'store/location/locationThunks';
import { createSignedInStore, launchStore } from 'test/createTestStore';
import { buildRoute } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import {
  planOptionsChanged,
  selectGeneratedRoute,
  selectGenerationFailure,
  selectPlanOptions,
} from './planSlice';
import { generateRoute, regenerateRoute } from './planThunks';

const ENDPOINT = 'POST /routes/generate';
const MANUAL_START = { name: 'Kaisaniemi', lat: 60.175, lon: 24.946 };

async function createPlanningStore() {
  const app = await createSignedInStore({
    preferences: { categories: ['park'] },
  });
  const { server } = app.services;
  server.setHandler(ENDPOINT, () => ({ data: buildRoute() }));
  app.store.dispatch(planOptionsChanged({ manualStart: MANUAL_START }));
  return { ...app, server };
}

it('requests the chosen start, distance, shape and categories', async () => {
  const { store, server } = await createPlanningStore();
  store.dispatch(planOptionsChanged({ requestedKm: 4.5, loop: false }));

  await store.dispatch(generateRoute());

  expect(server.getRequests(ENDPOINT)[0].body).toEqual({
    start: { lat: 60.175, lon: 24.946 },
    requestedKm: 4.5,
    loop: false,
    categories: ['park'],
  });
});

it('starts at a fresh position after the user has moved', async () => {
  const { store, server, services } = await createPlanningStore();
  store.dispatch(planOptionsChanged({ manualStart: null }));
  await store.dispatch(locateDevice());
  const fix = await services.locationProvider.getCurrentFix();
  services.locationProvider.getCurrentFix.mockResolvedValue({
    ...fix,
    lat: 60.1744,
  });

  await store.dispatch(generateRoute());

  expect(server.getRequests(ENDPOINT)[0].body.start.lat).toBe(60.1744);
});

it.each([
  [60, 1],
  [300, 0],
])(
  'without a signal, %i s after the last position, sends %i requests',
  async (ageSeconds, expectedCount) => {
    const { store, server, services } = await createPlanningStore();
    store.dispatch(planOptionsChanged({ manualStart: null }));
    await store.dispatch(locateDevice());
    services.clock.nowMs += ageSeconds * 1000;
    services.locationProvider.getCurrentFix.mockRejectedValue(
      new Error('No signal'),
    );

    await store.dispatch(generateRoute());

    expect(server.getRequests(ENDPOINT)).toHaveLength(expectedCount);
  },
);

it('holds a distance chosen before a lapse to the free limit', async () => {
  const { store, server } = await createPlanningStore();
  store.dispatch(planOptionsChanged({ requestedKm: 20 }));

  await store.dispatch(generateRoute());

  expect(server.getRequests(ENDPOINT)[0].body.requestedKm).toBe(5);
});

it('sends one request for a double tap', async () => {
  const { store, server } = await createPlanningStore();

  await Promise.all([
    store.dispatch(generateRoute()),
    store.dispatch(generateRoute()),
  ]);

  expect(server.getRequests(ENDPOINT)).toHaveLength(1);
});

it('reports offline when the device has no connection', async () => {
  const { store } = await createPlanningStore();
  store.dispatch(connectivityChanged({ isOnline: false }));

  await store.dispatch(generateRoute());

  expect(selectGenerationFailure(store.getState())).toBe('offline');
});

it('reports no connection when the server is unreachable', async () => {
  const { store, server } = await createPlanningStore();
  server.isReachable = false;

  await store.dispatch(generateRoute());

  expect(selectGenerationFailure(store.getState())).toBe('no_connection');
});

it('keeps the previous route when regeneration fails', async () => {
  const { store, server } = await createPlanningStore();
  await store.dispatch(generateRoute());
  server.setHandler(ENDPOINT, () => createErrorResponse(422, 'no_route_found'));

  await store.dispatch(regenerateRoute(buildRoute()));

  expect(selectGeneratedRoute(store.getState())).toEqual(buildRoute());
});

it('regenerates a route made from a short recording at the minimum distance', async () => {
  const { store, server } = await createPlanningStore();

  await store.dispatch(regenerateRoute(buildRoute({ requestedKm: 0.31 })));

  expect(server.getRequests(ENDPOINT)[0].body.requestedKm).toBe(1);
});

it('restores the manual start of a user who denies location', async () => {
  const { services } = await createPlanningStore();
  services.locationProvider.permission = {
    access: 'denied',
    isPrecise: false,
  };

  const { store } = await launchStore(services);

  expect(selectPlanOptions(store.getState()).manualStart).toEqual(MANUAL_START);
});

it("starts from the device's position again after a relaunch", async () => {
  const { services } = await createPlanningStore();

  const { store } = await launchStore(services);

  expect(selectPlanOptions(store.getState()).manualStart).toBeNull();
});
