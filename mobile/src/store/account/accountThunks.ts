import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { selectUserId } from 'store/session/sessionSlice';
import { eraseLocalAccount, eraseUserData } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';

/** The API's limit for one request. */
const MAX_USER_ID_COUNT = 50;

/** Erases the phone's copy only after the server has deleted the account. */
export function deleteAccount(): AppThunk<Promise<'deleted' | FailureCode>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return 'unauthorized';
    const { error } = await dispatch(
      wendApi.endpoints.deleteMe.initiate(undefined, UNTRACKED_MUTATION),
    );
    // A rejected token ends the session meanwhile, and erases the account if it is deleted.
    if (userId !== selectUserId(getState())) return 'unauthorized';
    if (error) return getFailureCode(error);
    await dispatch(eraseLocalAccount(userId));
    return 'deleted';
  };
}

/**
 * Erases the data of signed-out users whose accounts have been deleted. An
 * account that the server merely lacks, as after a restore, keeps its data.
 */
export function eraseDeletedAccounts(): AppThunk {
  return async (dispatch, getState, { userSettings }) => {
    const userIds = (await userSettings.listUserIds())
      .filter((userId) => userId !== selectUserId(getState()))
      .slice(0, MAX_USER_ID_COUNT);
    if (userIds.length === 0) return;
    const { data } = await dispatch(
      wendApi.endpoints.findDeletedAccounts.initiate(
        { userIds },
        UNTRACKED_MUTATION,
      ),
    );
    for (const userId of data?.deletedUserIds ?? []) {
      await dispatch(eraseUserData(userId));
    }
  };
}
