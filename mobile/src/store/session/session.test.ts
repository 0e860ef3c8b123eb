import { waitFor } from '@testing-library/react-native';

import { selectPreferences } from 'store/preferences/preferencesSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { createSignedInStore, launchStore } from 'test/createTestStore';
import {
  buildSubscriber,
  buildTokens,
  buildUser,
  USER_ID,
} from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import {
  selectIsSubscriber,
  selectSessionStatus,
  selectUser,
  userUpdated,
} from './sessionSlice';
import {
  completeSignIn,
  eraseLocalAccount,
  refreshUser,
  signOut,
} from './sessionThunks';

it('launches signed out on a new phone', async () => {
  const { store } = await launchStore();

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

it('launches signed in without a connection', async () => {
  const { services } = await createSignedInStore();
  services.server.isReachable = false;

  const { store } = await launchStore(services);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

it('applies the last known tier without a connection', async () => {
  const { services } = await createSignedInStore({ user: buildSubscriber() });
  services.server.isReachable = false;

  const { store } = await launchStore(services);

  expect(selectIsSubscriber(store.getState())).toBe(true);
});

it('returns to sign-in when both tokens are rejected', async () => {
  const { store, services } = await createSignedInStore();
  const rejectToken = () => createErrorResponse(401, 'unauthorized');
  services.server.setHandler('GET /me', rejectToken);
  services.server.setHandler('POST /auth/refresh', rejectToken);

  await store.dispatch(refreshUser());

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

it('revokes the refresh token on sign-out', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(signOut());

  await waitFor(() =>
    expect(services.server.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1' } },
    ]),
  );
});

it('revokes the refresh token of an offline sign-out at the next launch', async () => {
  const { store, services } = await createSignedInStore();
  const { server } = services;
  await store.dispatch(signOut());
  await waitFor(() =>
    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1),
  );
  const revokeToken = jest.fn(() => ({ status: 204 }));
  server.setHandler('POST /auth/sign-out', revokeToken);

  await launchStore(services);

  await waitFor(() => expect(services.secureStorage.values.size).toBe(0));
  expect(revokeToken).toHaveBeenCalledWith(
    expect.objectContaining({ body: { refreshToken: 'refresh-1' } }),
  );
});

it('keeps nothing of a user whose sign-in failed halfway', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(updatePreferences({ units: 'mi' }));
  await store.dispatch(signOut());
  const { setItem } = services.settingsStorage;
  services.settingsStorage.setItem = (key, value) =>
    key === 'signedInUser'
      ? Promise.reject(new Error('disk full'))
      : setItem(key, value);

  await expect(store.dispatch(completeSignIn(buildTokens()))).rejects.toThrow(
    'disk full',
  );

  expect(selectUser(store.getState())).toBeNull();
  expect(selectPreferences(store.getState()).units).toBe('km');
});

it('keeps the database after sign-out', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(signOut());

  expect(services.sqliteDriver.files.size).toBe(1);
});

it("shows the next user none of the previous user's preferences", async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(updatePreferences({ units: 'mi' }));
  await store.dispatch(signOut());

  const next = await createSignedInStore({
    services,
    user: buildUser({ id: 'other-user' }),
  });

  expect(selectPreferences(next.store.getState()).units).toBe('km');
});

it('ignores a late response about another user', async () => {
  const { store } = await createSignedInStore();

  store.dispatch(userUpdated(buildSubscriber({ id: 'other-user' })));

  expect(selectUser(store.getState())).toEqual(buildUser());
});

it('erases the database, tokens and settings of a deleted account', async () => {
  const { store, services } = await createSignedInStore();

  await store.dispatch(eraseLocalAccount(USER_ID));

  expect([
    ...services.sqliteDriver.files.keys(),
    ...services.secureStorage.values.keys(),
    ...services.settingsStorage.values.keys(),
  ]).toEqual([]);
});
