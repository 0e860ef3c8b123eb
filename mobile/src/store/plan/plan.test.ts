import { deleteAccount } from 'store/account/accountThunks';
import { saveRecording } from 'store/library/libraryThunks';
import { connectivityChanged } from 'store/lifecycle';
import { locateDevice } from 'store/location/locationThunks';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { createSignedInStore, launchStore } from 'test/createTestStore';
import { buildRoute, USER_ID } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { buildRecording } from 'test/libraryFactories';
import { endChosen, stopAdded } from './itinerarySlice';
import { selectRequestedKm, selectRequestedStep } from './planSelectors';
import {
  measureToggled,
  planOptionsChanged,
  selectGeneratedRoute,
  selectGenerationFailure,
  selectPlanOptions,
} from './planSlice';
import { generateRoute, regenerateRoute } from './planThunks';
import { recentPlaceAdded, selectRecentPlaces } from './recentPlacesSlice';

const ENDPOINT = 'POST /routes/generate';
const MANUAL_START = { name: 'Kaisaniemi', lat: 60.175, lon: 24.946 };
const STOP = { name: 'Cathedral', lat: 60.1704, lon: 24.9522 };
const END = { name: 'Station', lat: 60.1715, lon: 24.9414 };
const RECENT_PLACE = {
  ...END,
  kind: 'poi',
  placeType: 'station',
  category: null,
  detail: null,
} as const;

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

  expect(server.getRequests(ENDPOINT)[0].body).toMatchObject({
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

  expect(selectGenerationFailure(store.getState())?.code).toBe('offline');
});

it('reports no connection when the server is unreachable', async () => {
  const { store, server } = await createPlanningStore();
  server.isReachable = false;

  await store.dispatch(generateRoute());

  expect(selectGenerationFailure(store.getState())?.code).toBe('no_connection');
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

it('loads the options that version 1.0 stored', async () => {
  const { services } = await createPlanningStore();
  await services.settingsStorage.setItem(
    `user.${USER_ID}.plan`,
    '{"requestedKm":4.5,"loop":false,"manualStart":null}',
  );
  const { store } = await launchStore(services);
  await store.dispatch(locateDevice());

  await store.dispatch(generateRoute());

  expect(services.server.getRequests(ENDPOINT)[0].body).toMatchObject({
    requestedKm: 4.5,
    loop: false,
  });
});

it("departs at the time of the app's clock", async () => {
  const { store, server, services } = await createPlanningStore();
  services.clock.nowMs = Date.parse('2026-11-05T19:30:00.000Z');

  await store.dispatch(generateRoute());

  expect(server.getRequests(ENDPOINT)[0].body.departureTime).toBe(
    '2026-11-05T19:30:00.000Z',
  );
});

it('requests a one-way walk through the stops when there is an end', async () => {
  const { store, server } = await createPlanningStore();
  store.dispatch(stopAdded({ ...STOP, detail: 'Church' }));
  store.dispatch(endChosen(END));

  await store.dispatch(generateRoute());

  const { loop, stops, end } = server.getRequests(ENDPOINT)[0].body;
  expect({ loop, stops, end }).toEqual({
    loop: false,
    stops: [STOP],
    end: END,
  });
});

it("regenerates with the route's stops and the current walk options", async () => {
  const { store, server } = await createPlanningStore();
  await store.dispatch(updatePreferences({ walkOptions: { stepFree: true } }));

  await store.dispatch(
    regenerateRoute(
      buildRoute({ stops: [STOP], options: { stepFree: false } }),
    ),
  );

  expect(server.getRequests(ENDPOINT)[0].body).toMatchObject({
    stops: [STOP],
    options: { stepFree: true },
  });
});

it("converts a time to a distance at the user's own pace", async () => {
  const { store } = await createPlanningStore();
  await store.dispatch(
    saveRecording(buildRecording({ distanceKm: 3.9, movingSeconds: 3600 })),
  );

  store.dispatch(measureToggled());

  expect(selectRequestedStep(store.getState())).toEqual({
    amount: 45,
    distanceKm: 2.93,
  });
});

it('returns to the same distance after two changes of measure', async () => {
  const { store } = await createPlanningStore();

  store.dispatch(measureToggled());
  store.dispatch(measureToggled());

  expect(selectRequestedKm(store.getState())).toBe(3);
});

it('restores recent places after a relaunch, without duplicates', async () => {
  const app = await createPlanningStore();
  app.store.dispatch(recentPlaceAdded(RECENT_PLACE));
  app.store.dispatch(recentPlaceAdded(RECENT_PLACE));

  const { store } = await launchStore(app.services);

  expect(selectRecentPlaces(store.getState())).toEqual([RECENT_PLACE]);
});

it('erases recent places with the account', async () => {
  const { store, server, services } = await createPlanningStore();
  store.dispatch(recentPlaceAdded(RECENT_PLACE));
  server.setHandler('DELETE /me', () => ({ status: 204 }));

  await store.dispatch(deleteAccount());

  expect(JSON.stringify([...services.settingsStorage.values])).not.toContain(
    RECENT_PLACE.name,
  );
});
