import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import {
  createPreferencesUpload,
  type PreferenceChanges,
} from 'sync/localPreferences';
import type { Preferences } from 'types/domain';
import {
  clockSampled,
  preferencesEdited,
  preferencesReceived,
  preferencesRestored,
} from './preferencesSlice';
import {
  upgradeStoredPreferences,
  type StoredPreferences,
} from './storedPreferences';

export type { PreferenceChanges };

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
    const stored = await userSettings.readSetting<StoredPreferences>(
      userId,
      'preferences',
    );
    if (stored) dispatch(preferencesRestored(upgradeStoredPreferences(stored)));
  };
}

/** Applies `changes` at once and stores them on the phone; sync uploads them. */
export function updatePreferences(changes: PreferenceChanges): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(preferencesEdited({ changes, nowMs: services.clock.getNowMs() }));
    await dispatch(persistPreferences());
  };
}

/** Ignores a response that arrives after its user signed out. */
function receivePreferences(preferences: Preferences): AppThunk {
  return async (dispatch, getState, { apiClient, services }) => {
    if (preferences.userId !== selectUserId(getState())) return;
    const sample = apiClient.getClockSample();
    if (sample)
      dispatch(clockSampled({ sample, nowMs: services.clock.getNowMs() }));
    dispatch(preferencesReceived(preferences));
    await dispatch(persistPreferences());
  };
}

/** Reads the server's version, then uploads the edits that it lacks. Rejects with an `ApiFailure`. */
export function syncPreferences(): AppThunk {
  return async (dispatch, getState) => {
    const { getPreferences, putPreferences } = wendApi.endpoints;
    const pulled = await dispatch(
      getPreferences.initiate(undefined, UNTRACKED_MUTATION),
    ).unwrap();
    await dispatch(receivePreferences(pulled));

    const upload = createPreferencesUpload(getState().preferences);
    if (!upload) return;
    const merged = await dispatch(
      putPreferences.initiate(upload, UNTRACKED_MUTATION),
    ).unwrap();
    await dispatch(receivePreferences(merged));
  };
}
