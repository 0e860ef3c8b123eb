import type { Database } from 'database/database';
import { baseApi, FRESH_QUERY } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { appLaunched, sessionClosed, sessionOpened } from 'store/lifecycle';
import { restorePlan } from 'store/plan/planThunks';
import {
  restorePreferences,
  syncPreferences,
} from 'store/preferences/preferencesThunks';
import type { AppThunk } from 'store/types';
import type { SessionTokens, User } from 'types/domain';
import {
  accountLoaded,
  launchFailed,
  noSessionFound,
  selectUserId,
  userUpdated,
} from './sessionSlice';
import {
  readStoredUser,
  removeStoredUser,
  writeStoredUser,
} from './storedUser';
import { queueRevocation, revokePendingTokens } from './tokenRevocation';

type CloseReason = Parameters<typeof sessionClosed>[0]['reason'];

/** Loads what this phone holds for `user`. Needs no connection. */
function loadAccount(user: User): AppThunk {
  return async (dispatch, _getState, { userDatabases, userSettings }) => {
    await userDatabases.openDatabase(user.id);
    const hasCompletedOnboarding =
      (await userSettings.readSetting<boolean>(user.id, 'onboarding')) ?? false;
    dispatch(accountLoaded({ user, hasCompletedOnboarding }));
    await dispatch(restorePreferences(user.id));
    await dispatch(restorePlan(user.id));
  };
}

export function launchApp(): AppThunk {
  return async (dispatch, _getState, { apiClient, services }) => {
    try {
      const user = await readStoredUser(services.settingsStorage);
      if (user && (await apiClient.restoreTokens())) {
        await dispatch(loadAccount(user));
        dispatch(sessionOpened({ userId: user.id }));
      } else {
        dispatch(noSessionFound());
      }
      dispatch(appLaunched());
    } catch (error) {
      services.crashReporter.reportUnhandledError(error);
      dispatch(launchFailed());
    }
  };
}

/** Opens a session with newly issued tokens. Rejects with an `ApiFailure` and can be retried. */
export function completeSignIn(tokens: SessionTokens): AppThunk {
  return async (dispatch, _getState, { apiClient, services }) => {
    await apiClient.storeTokens(tokens);
    try {
      const user = await dispatch(
        wendApi.endpoints.getMe.initiate(undefined, FRESH_QUERY),
      ).unwrap();
      await dispatch(loadAccount(user));
      // The first screen should have the account's theme. After a failure, sync retries.
      await dispatch(syncPreferences()).catch(() => undefined);
      await writeStoredUser(services.settingsStorage, user);
      dispatch(sessionOpened({ userId: user.id }));
    } catch (error) {
      // The store can already hold this user's preferences.
      await dispatch(closeSession('signedOut'));
      throw error;
    }
  };
}

/** Re-reads the tier and subscription. Keeps the last known user when the request fails. */
export function refreshUser(): AppThunk {
  return (dispatch, getState, { enqueueUserRequest }) =>
    enqueueUserRequest(async () => {
      if (!selectUserId(getState())) return;
      const { data: user, isSuccess } = await dispatch(
        wendApi.endpoints.getMe.initiate(undefined, FRESH_QUERY),
      );
      if (isSuccess) dispatch(userUpdated(user));
    });
}

/** Forgets the tokens. The user's database and settings stay for their next sign-in. */
export function closeSession(reason: CloseReason): AppThunk {
  return async (dispatch, _getState, { apiClient, services }) => {
    dispatch(sessionClosed({ reason }));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([
      apiClient.clearTokens(),
      removeStoredUser(services.settingsStorage),
    ]);
  };
}

/** Signs out at once, also offline; revoking the refresh token does not delay it. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const tokens = apiClient.getTokens();
    await dispatch(closeSession('signedOut'));
    if (!tokens) return;
    await dispatch(queueRevocation(tokens.refreshToken));
    void dispatch(revokePendingTokens());
  };
}

/** The settings go last: while they exist, an interrupted erasure is repeated. */
export function eraseUserData(userId: string): AppThunk {
  return async (
    _dispatch,
    _getState,
    { purchaseClaims, userDatabases, userSettings },
  ) => {
    await purchaseClaims.removeUser(userId);
    await userDatabases.deleteDatabase(userId);
    await userSettings.eraseSettings(userId);
  };
}

/** Signs out `userId`, whose account the server has deleted, and erases their data. */
export function eraseLocalAccount(userId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(closeSession('accountDeleted'));
    await dispatch(eraseUserData(userId));
  };
}

export function openUserDatabase(): AppThunk<Promise<Database>> {
  return async (_dispatch, getState, { userDatabases }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('openUserDatabase requires a signed-in user');
    return userDatabases.openDatabase(userId);
  };
}
