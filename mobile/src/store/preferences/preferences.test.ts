import { selectSessionStatus } from 'store/session/sessionSlice';
import { completeSignIn } from 'store/session/sessionThunks';
import { START_TIME_MS } from 'test/createTestServices';
import {
  createSignedInStore,
  launchStore,
  serveAccount,
} from 'test/createTestStore';
import { buildPreferences, buildTokens } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { preferencesReceived, selectUnits } from './preferencesSlice';
import { syncPreferences, updatePreferences } from './preferencesThunks';

it("takes the account's preferences at sign-in", async () => {
  const { store } = await createSignedInStore({ preferences: { units: 'mi' } });

  expect(selectUnits(store.getState())).toBe('mi');
});

it('uploads an offline edit after a relaunch', async () => {
  const { store, services } = await createSignedInStore();
  services.server.isReachable = false;
  await store.dispatch(updatePreferences({ units: 'mi' }));
  const relaunched = await launchStore(services);
  services.server.isReachable = true;

  await relaunched.store.dispatch(syncPreferences());

  expect(
    services.server.getRequests('PUT /me/preferences').at(-1)?.body.units,
  ).toBe('mi');
});

it('keeps an edit that is newer than the version received', async () => {
  const { store } = await createSignedInStore();
  await store.dispatch(updatePreferences({ units: 'mi' }));

  store.dispatch(preferencesReceived(buildPreferences({ units: 'km' })));

  expect(selectUnits(store.getState())).toBe('mi');
});

it('replaces an edit that is older than the version received', async () => {
  const { store } = await createSignedInStore();
  await store.dispatch(updatePreferences({ units: 'mi' }));

  store.dispatch(
    preferencesReceived(
      buildPreferences({
        units: 'km',
        settingUpdatedAt: { units: '2026-06-01T10:00:00.000Z' },
      }),
    ),
  );

  expect(selectUnits(store.getState())).toBe('km');
});

it('dates an edit by the server’s clock when the phone’s is two days ahead', async () => {
  const { store, services } = await createSignedInStore();
  const serverTime = new Date(START_TIME_MS + 1000).toISOString();
  services.server.setHandler('GET /me/preferences', () => ({
    data: buildPreferences(),
    headers: { 'server-time': serverTime },
  }));
  services.clock.nowMs += 2 * 86_400_000;

  await store.dispatch(updatePreferences({ units: 'mi' }));
  await store.dispatch(syncPreferences());

  const [upload] = services.server.getRequests('PUT /me/preferences');
  expect(upload.body.editedAt).toEqual({ units: serverTime });
});

it('signs in when the preferences fail to sync', async () => {
  const { store, services } = await launchStore();
  serveAccount(services);
  services.server.setHandler('GET /me/preferences', () =>
    createErrorResponse(500, 'internal_error'),
  );

  await store.dispatch(completeSignIn(buildTokens()));

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});
