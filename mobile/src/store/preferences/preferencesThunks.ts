import { FRESH_QUERY, UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import { computeUpdatedAt } from 'utils/updatedAt';
import {
  preferencesEdited,
  preferencesReceived,
  preferencesRestored,
  selectPreferences,
  type PreferencesState,
  type PreferenceValues,
} from './preferencesSlice';

export type PreferenceChanges = Partial<Omit<PreferenceValues, 'updatedAt'>>;

function persistPreferences(): AppThunk {
  return async (_dispatch, getState, { userSettings }) => {
    const state = getState();
    const userId = selectUserId(state);
    if (!userId) return;
    await userSettings.writeSetting(userId, 'preferences', state.preferences);
  };
}

export function restorePreferences(userId: string): AppThunk {
  return async (dispatch, _getState, { userSettings }) => {
    const storedState = await userSettings.readSetting<PreferencesState>(
      userId,
      'preferences',
    );
    if (storedState) dispatch(preferencesRestored(storedState));
  };
}

/** Applies `changes` at once and stores them on the phone; sync uploads them. */
export function updatePreferences(changes: PreferenceChanges): AppThunk {
  return async (dispatch, getState, { services }) => {
    const updatedAt = computeUpdatedAt(
      services.clock.getNowMs(),
      selectPreferences(getState()).updatedAt,
    );
    dispatch(preferencesEdited({ ...changes, updatedAt }));
    await dispatch(persistPreferences());
  };
}

/** One request: uploads an edit or reads the server's version. Rejects with an `ApiFailure`. */
export function syncPreferences(): AppThunk {
  return async (dispatch, getState) => {
    const { values, isSynced } = getState().preferences;
    const { getPreferences, putPreferences } = wendApi.endpoints;
    const request = isSynced
      ? dispatch(getPreferences.initiate(undefined, FRESH_QUERY))
      : dispatch(putPreferences.initiate(values, UNTRACKED_MUTATION));
    const { userId, ...storedValues } = await request.unwrap();
    if (userId !== selectUserId(getState())) return;
    dispatch(preferencesReceived(storedValues));
    await dispatch(persistPreferences());
  };
}
