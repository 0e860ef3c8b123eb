import { getFailureCode, type FailureCode } from 'store/api/apiFailure';
import { UNTRACKED_MUTATION } from 'store/api/baseApi';
import { wendApi } from 'store/api/generatedApi';
import { selectUserId } from 'store/session/sessionSlice';
import { eraseLocalAccount } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';

/** Erases the phone's copy only after the server has deleted the account. */
export function deleteAccount(): AppThunk<Promise<'deleted' | FailureCode>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return 'unauthorized';
    const { error } = await dispatch(
      wendApi.endpoints.deleteMe.initiate(undefined, UNTRACKED_MUTATION),
    );
    if (error) return getFailureCode(error);
    // A concurrent request can learn of the deletion, and erase the account, first.
    if (userId === selectUserId(getState()))
      await dispatch(eraseLocalAccount(userId));
    return 'deleted';
  };
}
