import pTimeout from 'p-timeout';

import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import {
  findOfflinePathToEnd,
  findOfflinePathToJoin,
  findOfflinePathToLine,
} from 'offline/offlinePaths';
import type { SavedMap } from 'offline/savedMap';
import { selectIsOnline } from 'store/device/deviceSlice';
import { loadSavedMap } from 'store/offline/offlineMapThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import type { AppThunk } from 'store/types';
import type { Route, WalkingPath, WalkOptions } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { buildDirectPath, connectPath, type HeadBackPath } from 'walk/headBack';
import type { ReturnPathRequest } from 'walk/returnPath';

/** On a weak connection, a request that takes longer yields to the saved map. */
const SLOW_REQUEST_MS = 3000;

export type PathFailure =
  'noConnection' | 'outsideSavedMap' | 'noStepFreePath' | 'noPath';

type PathResult =
  { path: WalkingPath; failure: null } | { path: null; failure: PathFailure };

interface PathSearch {
  plannedRoute: Route | null;
  requestPath(options: WalkOptions): Promise<WalkingPath>;
  searchSavedMap(map: SavedMap): WalkingPath | null;
}

function classifyFailure(code: FailureCode): PathFailure {
  if (code === 'no_connection') return 'noConnection';
  return code === 'no_step_free_route' ? 'noStepFreePath' : 'noPath';
}

function findOfflinePath(
  { plannedRoute, searchSavedMap }: PathSearch,
  { stepFree }: WalkOptions,
): AppThunk<Promise<PathResult>> {
  return async (dispatch) => {
    const map = plannedRoute && (await dispatch(loadSavedMap(plannedRoute)));
    if (!map) return { path: null, failure: 'noConnection' };
    const path = searchSavedMap(map);
    if (!path) return { path: null, failure: 'outsideSavedMap' };
    // The map predates the option if the user set it while offline.
    const hasSteps = path.instructions.some((step) => step.wayKind === 'steps');
    return stepFree && hasSteps
      ? { path: null, failure: 'noStepFreePath' }
      : { path, failure: null };
  };
}

/** Prefers the server, which knows the opening hours and the ways beyond the saved map. */
function findPath(search: PathSearch): AppThunk<Promise<PathResult>> {
  return async (dispatch, getState) => {
    const options =
      search.plannedRoute?.options ?? selectPreferences(getState()).walkOptions;
    if (!selectIsOnline(getState())) {
      return dispatch(findOfflinePath(search, options));
    }
    const request = search.requestPath(options).then(
      (path): PathResult => ({ path, failure: null }),
      (error): PathResult => ({
        path: null,
        failure: classifyFailure(getFailureCode(error)),
      }),
    );
    const promptResult = await pTimeout(request, {
      milliseconds: SLOW_REQUEST_MS,
      message: false,
    });
    if (promptResult?.path) return promptResult;
    const offlineResult = await dispatch(findOfflinePath(search, options));
    return offlineResult.path ? offlineResult : request;
  };
}

export function fetchReturnPath({
  position,
  line,
  plannedRoute,
  isHeadingBack,
}: ReturnPathRequest): AppThunk<Promise<WalkingPath | null>> {
  const findInSavedMap = isHeadingBack
    ? findOfflinePathToJoin
    : findOfflinePathToLine;
  return async (dispatch) => {
    const { path } = await dispatch(
      findPath({
        plannedRoute,
        requestPath: (options) =>
          dispatch(
            wendApi.endpoints.findReturnPath.initiate(
              { position, geometry: line.geometry, options },
              UNTRACKED_MUTATION,
            ),
          ).unwrap(),
        searchSavedMap: (map) => findInSavedMap(map, position, line),
      }),
    );
    return path;
  };
}

export interface HeadBackResult extends HeadBackPath {
  /** Why the path is a direct line. */
  failure: PathFailure | null;
}

/** Never rejects: without a path, the result is the direct line. */
export function findHeadBackPath(
  start: Coordinate,
  end: Coordinate,
  plannedRoute: Route | null,
): AppThunk<Promise<HeadBackResult>> {
  return async (dispatch) => {
    const { path, failure } = await dispatch(
      findPath({
        plannedRoute,
        requestPath: (options) =>
          dispatch(
            wendApi.endpoints.findDirectPath.initiate(
              { start, end, options },
              UNTRACKED_MUTATION,
            ),
          )
            .unwrap()
            .then((found) => connectPath(found, start, end)),
        searchSavedMap: (map) => findOfflinePathToEnd(map, start, end),
      }),
    );
    return {
      path: path ?? buildDirectPath(start, end),
      isDirect: !path,
      failure,
    };
  };
}
