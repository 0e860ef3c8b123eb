import { waitFor } from '@testing-library/react-native';

import { readLibrarySummary } from 'database/library/listQueries';
import { createUserDatabases } from 'database/userDatabases';
import { saveRecording } from 'store/library/libraryThunks';
import { selectSessionStatus } from 'store/session/sessionSlice';
import { refreshUser, signOut } from 'store/session/sessionThunks';
import { purchasePlan } from 'store/subscription/purchaseThunks';
import type { TestServices } from 'test/createTestServices';
import { createSignedInStore, launchStore } from 'test/createTestStore';
import { USER_ID } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { buildRecording } from 'test/libraryFactories';
import type { ErrorCode } from 'types/domain';
import { deleteAccount, eraseDeletedAccounts } from './accountThunks';

async function createStoreWithWalk() {
  const app = await createSignedInStore();
  await app.store.dispatch(saveRecording(buildRecording()));
  return app;
}

async function countStoredWalks({ sqliteDriver }: TestServices) {
  const database =
    await createUserDatabases(sqliteDriver).openDatabase(USER_ID);
  return (await readLibrarySummary(database)).recordings.itemCount;
}

function rejectTokens({ server }: TestServices, code: ErrorCode) {
  server.setHandler('GET /me', () => createErrorResponse(401, 'unauthorized'));
  server.setHandler('DELETE /me', () =>
    createErrorResponse(401, 'unauthorized'),
  );
  server.setHandler('POST /auth/refresh', () => createErrorResponse(401, code));
}

it('erases the database after the server has deleted the account', async () => {
  const { store, services } = await createStoreWithWalk();
  services.server.setHandler('DELETE /me', () => ({ status: 204 }));

  expect(await store.dispatch(deleteAccount())).toBe('deleted');

  expect(await countStoredWalks(services)).toBe(0);
});

it('leaves no token, setting or user id in storage', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(purchasePlan('monthly'));
  services.server.setHandler('DELETE /me', () => ({ status: 204 }));

  await store.dispatch(deleteAccount());

  expect(services.secureStorage.values.size).toBe(0);
  expect(JSON.stringify([...services.settingsStorage.values])).not.toMatch(
    new RegExp(`${USER_ID}|access-`),
  );
});

it('keeps the session and the walks when the server is unreachable', async () => {
  const { store, services } = await createStoreWithWalk();

  expect(await store.dispatch(deleteAccount())).toBe('no_connection');

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
  expect(await countStoredWalks(services)).toBe(1);
});

it('keeps the walks when the session had expired before the deletion', async () => {
  const { store, services } = await createStoreWithWalk();
  rejectTokens(services, 'unauthorized');

  expect(await store.dispatch(deleteAccount())).toBe('unauthorized');

  expect(await countStoredWalks(services)).toBe(1);
});

it('erases the database when a later request reveals the deletion', async () => {
  const { store, services } = await createStoreWithWalk();
  const deleteFile = jest.spyOn(services.sqliteDriver, 'deleteFile');
  rejectTokens(services, 'account_deleted');

  await store.dispatch(refreshUser());

  await waitFor(() => expect(deleteFile).toHaveBeenCalledTimes(1));
  expect(await countStoredWalks(services)).toBe(0);
});

describe('on a phone that is signed out', () => {
  async function createSignedOutStore(deletedUserIds: string[]) {
    const app = await createStoreWithWalk();
    await app.store.dispatch(signOut());
    app.services.server.setHandler('POST /auth/deleted-accounts', () => ({
      data: { deletedUserIds },
    }));
    return app;
  }

  it('erases a deleted account’s database and settings at the next launch', async () => {
    const { services } = await createSignedOutStore([USER_ID]);

    await launchStore(services);

    await waitFor(async () =>
      expect(
        (await services.settingsStorage.getAllKeys()).join(),
      ).not.toContain(USER_ID),
    );
    expect(services.sqliteDriver.files.size).toBe(0);
  });

  it('keeps the walks of an account that the server does not report as deleted', async () => {
    const { store, services } = await createSignedOutStore([]);

    await store.dispatch(eraseDeletedAccounts());

    expect(await countStoredWalks(services)).toBe(1);
  });
});
