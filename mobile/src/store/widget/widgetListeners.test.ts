import { waitFor } from '@testing-library/react-native';

import { deleteRecording, saveRecording } from 'store/library/libraryThunks';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { userUpdated } from 'store/session/sessionSlice';
import { signOut } from 'store/session/sessionThunks';
import type { TestServices } from 'test/createTestServices';
import { createSignedInStore, launchStore } from 'test/createTestStore';
import { buildSubscriber, buildUser } from 'test/factories';
import { buildRecording } from 'test/libraryFactories';

function expectWidgetContent({ homeWidget }: TestServices, content: object) {
  return waitFor(() =>
    expect(homeWidget.update).toHaveBeenLastCalledWith(
      expect.objectContaining(content),
    ),
  );
}

async function createStoreWithPremiumWallpaper() {
  const app = await createSignedInStore({
    user: buildSubscriber(),
    preferences: { widgetWallpaperId: 'dusk' },
  });
  await expectWidgetContent(app.services, { wallpaperId: 'dusk' });
  return app;
}

it('shows the empty state for a new account', async () => {
  const { services } = await createSignedInStore();

  await expectWidgetContent(services, {
    lastWalkDistanceM: null,
    units: 'km',
    wallpaperId: 'meadow',
  });
});

it('shows the distance of a saved walk', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(saveRecording(buildRecording({ distanceKm: 2.75 })));

  await expectWidgetContent(services, { lastWalkDistanceM: 2750 });
});

it('drops the distance of a deleted walk', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(saveRecording(buildRecording({ id: 'walk-1' })));
  await expectWidgetContent(services, { lastWalkDistanceM: 1000 });

  await store.dispatch(deleteRecording('walk-1'));

  await expectWidgetContent(services, { lastWalkDistanceM: null });
});

it('follows the units', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(updatePreferences({ units: 'mi' }));

  await expectWidgetContent(services, { units: 'mi' });
});

it('reverts to a free wallpaper after a lapse', async () => {
  const { store, services } = await createStoreWithPremiumWallpaper();

  store.dispatch(userUpdated(buildUser()));

  await expectWidgetContent(services, { wallpaperId: 'meadow' });
});

it('brings the premium wallpaper back with the tier', async () => {
  const { store, services } = await createStoreWithPremiumWallpaper();
  store.dispatch(userUpdated(buildUser()));
  await expectWidgetContent(services, { wallpaperId: 'meadow' });

  store.dispatch(userUpdated(buildSubscriber()));

  await expectWidgetContent(services, { wallpaperId: 'dusk' });
});

it('never shows the empty state while a relaunch loads the last walk', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(saveRecording(buildRecording({ distanceKm: 2 })));
  await expectWidgetContent(services, { lastWalkDistanceM: 2000 });
  services.homeWidget.update.mockClear();

  await launchStore(services);

  await expectWidgetContent(services, { lastWalkDistanceM: 2000 });
  expect(services.homeWidget.update).toHaveBeenCalledTimes(1);
});

it('clears the widget on sign-out', async () => {
  const { store, services } = await createStoreWithPremiumWallpaper();
  services.homeWidget.clear.mockClear();

  await store.dispatch(signOut());

  await waitFor(() =>
    expect(services.homeWidget.clear).toHaveBeenCalledTimes(1),
  );
});
