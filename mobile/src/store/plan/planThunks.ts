import { getFailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import { isLocationGranted } from 'store/location/locationSlice';
import { locateDevice } from 'store/location/locationThunks';
import { selectPreferredCategories } from 'store/preferences/preferencesSlice';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import type { Route } from 'types/domain';
import { roundToDistanceStep } from 'utils/distanceScale';
import { selectRequestedKm, selectStart } from './planSelectors';
import {
  generationFailed,
  generationStarted,
  generationSucceeded,
  planOptionsChanged,
  selectIsGenerating,
  selectPlanOptions,
  startLocated,
  type PlanOptions,
} from './planSlice';

type GenerationOptions = Pick<
  Route,
  'start' | 'requestedKm' | 'loop' | 'categories'
>;

/** Resolves to true when a new route is in the store. */
type GenerationThunk = AppThunk<Promise<boolean>>;

/** A new launch starts from the device's position again, if the user allows location. */
export function restorePlan(userId: string): AppThunk {
  return async (dispatch, _getState, { services, userSettings }) => {
    const options = await userSettings.readSetting<PlanOptions>(userId, 'plan');
    if (!options) return;
    const permission = await services.locationProvider.getPermission();
    const manualStart = isLocationGranted(permission)
      ? null
      : options.manualStart;
    dispatch(planOptionsChanged({ ...options, manualStart }));
  };
}

function requestRoute(request: GenerationOptions): GenerationThunk {
  return async (dispatch, getState) => {
    if (selectIsGenerating(getState())) return false;
    if (!selectIsOnline(getState())) {
      dispatch(generationFailed('offline'));
      return false;
    }

    const userId = selectUserId(getState());
    dispatch(generationStarted());
    const result = await dispatch(
      wendApi.endpoints.generateRoute.initiate(request, UNTRACKED_MUTATION),
    );
    if (userId !== selectUserId(getState())) return false;

    if (result.data) {
      dispatch(generationSucceeded(result.data));
      return true;
    }
    const isOnline = selectIsOnline(getState());
    dispatch(
      generationFailed(isOnline ? getFailureCode(result.error) : 'offline'),
    );
    return false;
  };
}

/** The user can move while Home stays open. The reading counts as part of the generation. */
function refreshStartPosition(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectPlanOptions(state).manualStart || !selectIsOnline(state)) return;
    dispatch(generationStarted());
    await dispatch(locateDevice());
    dispatch(startLocated());
  };
}

/** Generates a route from the options on Home. */
export function generateRoute(): GenerationThunk {
  return async (dispatch, getState) => {
    if (selectIsGenerating(getState())) return false;
    await dispatch(refreshStartPosition());
    const state = getState();
    const start = selectStart(state);
    if (!start) return false;
    return dispatch(
      requestRoute({
        start: { lat: start.lat, lon: start.lon },
        requestedKm: selectRequestedKm(state),
        loop: selectPlanOptions(state).loop,
        categories: selectPreferredCategories(state),
      }),
    );
  };
}

/** Generates another route like `route`, whose length can be any if it was made from a recording. */
export function regenerateRoute(route: Route): GenerationThunk {
  const { start, loop, categories } = route;
  const requestedKm = roundToDistanceStep(route.requestedKm);
  return requestRoute({ start, requestedKm, loop, categories });
}
