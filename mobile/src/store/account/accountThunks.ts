import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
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
    // A refused token ends the session meanwhile, and erases the account if it is deleted.
    if (userId !== selectUserId(getState())) return 'unauthorized';
    if (error) return getFailureCode(error);
    await dispatch(eraseLocalAccount(userId));
    return 'deleted';
  };
}
