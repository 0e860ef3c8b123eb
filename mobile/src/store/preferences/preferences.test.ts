import { createSignedInStore, launchStore } from 'test/createTestStore';
import { buildPreferences } from 'test/factories';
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
      buildPreferences({ units: 'km', updatedAt: '2026-06-01T10:00:00.000Z' }),
    ),
  );

  expect(selectUnits(store.getState())).toBe('km');
});
