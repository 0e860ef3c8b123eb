import { AppState } from 'react-native';

import { selectLocationPermission } from 'store/location/locationSlice';
import { requestForegroundPermission } from 'store/location/locationThunks';
import type { AppThunk } from 'store/types';
import type { RouteStatus } from 'tracking/trackerStatus';
import type { DistanceRange } from 'tracking/trimRecording';
import type { Route } from 'types/domain';
import { isTrackingAllowed } from 'utils/walk/trackingPermission';
import type { NoteTarget } from 'walk/draftCommands';
import type { HeadBackPath } from 'walk/headBack';
import type { UnsavedWalk } from 'walk/snapshot';
import type { WalkSession } from 'walk/walkSession';
import {
  conflictingRouteChanged,
  noteTargetChanged,
  pendingRouteChanged,
  selectNoteTarget,
  selectSummaryWalkId,
  selectSupersededWalks,
  selectUnsavedWalk,
  selectWalkInProgress,
} from './walkSlice';

/** Does nothing while no user is signed in. */
function sendCommand(
  command: (session: WalkSession) => Promise<void>,
): AppThunk {
  return async (_dispatch, _getState, { walkRuntime: { session } }) => {
    if (session) await command(session);
  };
}

/** Starts navigating `route`, or recording without one. Does nothing during a walk or without permission. */
export function startWalk(route: Route | null): AppThunk {
  return async (dispatch, getState) => {
    if (isTrackingAllowed(selectLocationPermission(getState()))) {
      await dispatch(sendCommand((session) => session.startWalk(route)));
    }
  };
}

/** Asks again after an "allow once" has expired. */
export function requestMissingPermission(): AppThunk {
  return async (dispatch, getState) => {
    if (selectLocationPermission(getState())?.access === 'undetermined') {
      await dispatch(requestForegroundPermission());
    }
  };
}

/** Returns false when another walk is in progress, which the user must end first. */
export function requestNavigation(route: Route): AppThunk<boolean> {
  return (dispatch, getState) => {
    const walk = selectWalkInProgress(getState());
    if (!walk) {
      dispatch(pendingRouteChanged(route));
      void dispatch(requestMissingPermission());
      return true;
    }
    const isSameRoute = walk.plannedRoute?.id === route.id;
    if (!isSameRoute) dispatch(conflictingRouteChanged(route));
    return isSameRoute;
  };
}

export function pauseWalk(): AppThunk {
  return sendCommand((session) => session.pauseWalk());
}

export function resumeWalk(): AppThunk {
  return sendCommand((session) => session.resumeWalk());
}

export function findReturnPath(): AppThunk {
  return sendCommand((session) => session.findReturnPath());
}

export function startHeadBack(headBackPath: HeadBackPath): AppThunk {
  return sendCommand((session) => session.startHeadBack(headBackPath));
}

export function cancelHeadBack(): AppThunk {
  return sendCommand((session) => session.cancelHeadBack());
}

export function measurePlannedRoute(): AppThunk<RouteStatus | null> {
  return (_dispatch, _getState, { walkRuntime }) =>
    walkRuntime.session?.measurePlannedRoute() ?? null;
}

/** Opens the note dialog. The note stays at the current position, however far the walker moves while typing. */
export function beginWalkNote(): AppThunk<void> {
  return (dispatch, _getState, { walkRuntime }) => {
    const walk = walkRuntime.session?.getSnapshot().active;
    if (!walk) return;
    dispatch(
      noteTargetChanged({
        walkId: walk.id,
        position: walk.status.currentPosition,
      }),
    );
  };
}

export function addWalkNote(text: string, target: NoteTarget): AppThunk {
  return sendCommand((session) => session.addNote(text, target));
}

/** Resolves to the id of the unsaved walk, or to null when no walk was in progress. */
export function finishWalk(): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { services, walkRuntime }) => {
    const walkId = await walkRuntime.session?.finishWalk();
    void services.speech.stopSpeaking();
    return walkId ?? null;
  };
}

export function trimWalk(
  walkId: string,
  range: DistanceRange | null,
): AppThunk {
  return sendCommand((session) => session.trimWalk(walkId, range));
}

export function renameWalk(walkId: string, name: string): AppThunk {
  return sendCommand((session) => session.renameWalk(walkId, name));
}

export function discardWalk(walkId: string): AppThunk {
  return sendCommand((session) => session.discardWalk(walkId));
}

export function saveWalk(walkId: string): AppThunk {
  return sendCommand((session) => session.saveWalk(walkId));
}

/** Discards a walk that has neither distance nor notes. */
function saveNonEmptyWalk({ recording }: UnsavedWalk): AppThunk {
  const { id, distanceKm, notes } = recording;
  return distanceKm === 0 && notes.length === 0
    ? discardWalk(id)
    : saveWalk(id);
}

export function finishAndSaveWalk(): AppThunk {
  return async (dispatch, getState) => {
    const walkId = await dispatch(finishWalk());
    const walk = walkId && selectUnsavedWalk(getState(), walkId);
    if (walk) await dispatch(saveNonEmptyWalk(walk));
  };
}

/** Skips a walk while the user is writing a note for it or reading its summary. */
export function saveSupersededWalks(): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const isInBackground = AppState.currentState === 'background';
    const walkIdsInUse = [
      selectNoteTarget(state)?.walkId,
      isInBackground ? null : selectSummaryWalkId(state),
    ];
    for (const walk of selectSupersededWalks(state)) {
      if (walkIdsInUse.includes(walk.recording.id)) continue;
      // After a failure the walk keeps its draft, and the next change of state retries.
      await dispatch(saveNonEmptyWalk(walk)).catch(() => undefined);
    }
  };
}
