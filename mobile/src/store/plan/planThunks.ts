import { getFailureCode, isApiFailure } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi, type GenerateRouteRequest } from 'api/generatedApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import { isLocationGranted } from 'store/location/locationSlice';
import { locateDevice } from 'store/location/locationThunks';
import {
  selectPreferences,
  selectPreferredCategories,
} from 'store/preferences/preferencesSlice';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import type { RequiredStop, Route } from 'types/domain';
import type {
  ChosenPlace,
  PlaceRole,
  RecentPlace,
  RequestChanges,
} from 'types/plan';
import { clampDistanceKm } from 'utils/distanceScale';
import { endChosen, selectItinerary, stopAdded } from './itinerarySlice';
import { selectIsLoop, selectRequestedKm, selectStart } from './planSelectors';
import {
  generationFailed,
  generationStarted,
  generationSucceeded,
  planOptionsChanged,
  selectIsGenerating,
  selectPlanOptions,
  startLocated,
  type GenerationFailure,
  type PlanOptions,
} from './planSlice';
import { recentPlacesRestored } from './recentPlacesSlice';

type PlannedWalk = Omit<GenerateRouteRequest, 'options' | 'departureTime'>;

/** Resolves to true when a new route is in the store. */
type GenerationThunk = AppThunk<Promise<boolean>>;

/** A new launch starts from the device's position again, if the user allows location. */
export function restorePlan(userId: string): AppThunk {
  return async (dispatch, _getState, { services, userSettings }) => {
    const [options, recentPlaces] = await Promise.all([
      userSettings.readSetting<PlanOptions>(userId, 'plan'),
      userSettings.readSetting<RecentPlace[]>(userId, 'recentPlaces'),
    ]);
    if (recentPlaces) dispatch(recentPlacesRestored(recentPlaces));
    if (!options) return;
    const permission = await services.locationProvider.getPermission();
    const manualStart = isLocationGranted(permission)
      ? null
      : options.manualStart;
    dispatch(planOptionsChanged({ ...options, manualStart }));
  };
}

export function choosePlace(
  role: PlaceRole,
  place: ChosenPlace,
): AppThunk<void> {
  return (dispatch) => {
    if (role === 'start') dispatch(planOptionsChanged({ manualStart: place }));
    else dispatch(role === 'stop' ? stopAdded(place) : endChosen(place));
  };
}

function buildFailure(
  error: unknown,
  { start, stops, end }: PlannedWalk,
): GenerationFailure {
  const code = getFailureCode(error);
  const details = isApiFailure(error) ? error.details : undefined;
  if (code === 'distance_too_short') {
    return { code, minimumKm: Number(details?.minimumKm) };
  }
  if (code === 'no_step_free_route') return { code, start };
  if (code === 'stop_unreachable' && stops) {
    const stopIndex = Number(details?.stopIndex);
    return { code, unreachablePlace: { ...stops[stopIndex], stopIndex } };
  }
  if (code === 'end_unreachable' && end) return { code, unreachablePlace: end };
  return { code };
}

/** Requests `walk` for a departure now, with the user's current walk options. */
function requestRoute(
  walk: PlannedWalk,
  changes: RequestChanges,
): GenerationThunk {
  return async (dispatch, getState, { services }) => {
    if (selectIsGenerating(getState())) return false;
    if (!selectIsOnline(getState())) {
      dispatch(generationFailed({ code: 'offline' }));
      return false;
    }

    const userId = selectUserId(getState());
    const { walkOptions } = selectPreferences(getState());
    const request = {
      ...walk,
      options: changes.allowsSteps
        ? { ...walkOptions, stepFree: false }
        : walkOptions,
      departureTime: new Date(services.clock.getNowMs()).toISOString(),
    };
    dispatch(generationStarted());
    const result = await dispatch(
      wendApi.endpoints.generateRoute.initiate(request, UNTRACKED_MUTATION),
    );
    if (userId !== selectUserId(getState())) return false;

    if (result.data) {
      dispatch(generationSucceeded(result.data));
      return true;
    }
    dispatch(
      generationFailed(
        selectIsOnline(getState())
          ? { ...buildFailure(result.error, walk), changes }
          : { code: 'offline' },
      ),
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

function convertToRequiredStop({ lat, lon, name }: ChosenPlace): RequiredStop {
  return { lat, lon, name };
}

/** Generates a route from the choices on Home, where a changed distance stays. */
export function generateRoute(changes: RequestChanges = {}): GenerationThunk {
  return async (dispatch, getState) => {
    if (selectIsGenerating(getState())) return false;
    const { requestedKm } = changes;
    if (requestedKm) dispatch(planOptionsChanged({ requestedKm }));
    await dispatch(refreshStartPosition());
    const state = getState();
    const start = selectStart(state);
    if (!start) return false;
    const { stops, end } = selectItinerary(state);
    const walk = {
      start: { lat: start.lat, lon: start.lon },
      requestedKm: selectRequestedKm(state),
      loop: selectIsLoop(state),
      categories: selectPreferredCategories(state),
      stops: stops.map(convertToRequiredStop),
      end: end && convertToRequiredStop(end),
    };
    return dispatch(requestRoute(walk, changes));
  };
}

/** Generates another route like `route`, whose length can be any if it was made from a recording. */
export function regenerateRoute(
  route: Route,
  changes: RequestChanges = {},
): GenerationThunk {
  const { start, loop, categories, stops, end } = route;
  const requestedKm = clampDistanceKm(changes.requestedKm ?? route.requestedKm);
  return requestRoute(
    { start, requestedKm, loop, categories, stops, end },
    changes,
  );
}
