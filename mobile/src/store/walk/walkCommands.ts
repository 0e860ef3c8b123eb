import { deleteDraft } from 'database/walk/draftRepository';
import { markRouteWalked, saveRecording } from 'store/library/libraryThunks';
import { selectLocationPermission } from 'store/location/locationSlice';
import { requestForegroundPermission } from 'store/location/locationThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import { finishRecorder, pauseRecorder } from 'tracking/recorder';
import { createTracker, resumeTracker } from 'tracking/tracker';
import type { Route } from 'types/domain';
import { checkCanTrack } from 'utils/walk/trackingPermission';
import { appendPoints, type LiveWalk } from './liveWalk';
import { endWalk, enqueueThunk, openWalk } from './trackingThunks';
import { persistWalk, publishWalk, syncDeviceServices } from './walkOutputs';
import type { WalkRuntime } from './walkRuntime';
import {
  conflictingRouteChanged,
  pendingRouteChanged,
  selectUnsavedWalk,
  selectWalkInProgress,
  unsavedWalkRemoved,
} from './walkSlice';

function getWalkInProgress({ walk }: WalkRuntime): LiveWalk | null {
  return walk?.tracker.recorder.state === 'armed' ? null : walk;
}

/** Starts navigating `route`, or recording without one. Does nothing during a walk or without permission. */
export function startWalk(route: Route | null): AppThunk {
  return enqueueThunk(async (dispatch, getState, { services, walkRuntime }) => {
    const canTrack = checkCanTrack(selectLocationPermission(getState()));
    if (!canTrack || getWalkInProgress(walkRuntime)) return;
    const { autoStartSpeedKmh } = selectPreferences(getState());
    const nowMs = services.clock.getNowMs();
    dispatch(
      openWalk(createTracker('manual', nowMs, autoStartSpeedKmh), route),
    );
    await dispatch(syncDeviceServices());
    if (walkRuntime.walk) await dispatch(persistWalk(walkRuntime.walk));
  });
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
    const isSameRoute = walk.route?.id === route.id;
    if (!isSameRoute) dispatch(conflictingRouteChanged(route));
    return isSameRoute;
  };
}

/** Does nothing when no walk is in progress. */
function changeWalk(
  applyChange: (walk: LiveWalk, nowMs: number) => void,
): AppThunk {
  return enqueueThunk(
    async (dispatch, _getState, { services, walkRuntime }) => {
      const walk = getWalkInProgress(walkRuntime);
      if (!walk) return;
      applyChange(walk, services.clock.getNowMs());
      dispatch(publishWalk());
      await dispatch(persistWalk(walk));
    },
  );
}

export function pauseWalk(): AppThunk {
  return changeWalk((walk, nowMs) =>
    appendPoints(walk, pauseRecorder(walk.tracker.recorder, nowMs)),
  );
}

export function resumeWalk(): AppThunk {
  return changeWalk((walk, nowMs) => resumeTracker(walk.tracker, nowMs));
}

/** Resolves to the id of the unsaved walk, or to null when no walk was in progress. */
export function finishWalk(): AppThunk<Promise<string | null>> {
  return enqueueThunk(
    async (dispatch, _getState, { services, walkRuntime }) => {
      const walk = getWalkInProgress(walkRuntime);
      if (!walk) return null;
      const { recorder } = walk.tracker;
      appendPoints(walk, finishRecorder(recorder, services.clock.getNowMs()));
      if (walk.route && recorder.trace.distanceM > 0) {
        // A failure to date the favourite must not keep the walk from ending.
        await dispatch(markRouteWalked(walk.route.id)).catch(() => undefined);
      }
      await dispatch(endWalk(walk, 'user'));
      void services.speech.stopSpeaking();
      void dispatch(syncDeviceServices());
      return walk.id;
    },
  );
}

export function discardWalk(walkId: string): AppThunk {
  return async (dispatch) => {
    await deleteDraft(await dispatch(openUserDatabase()), walkId);
    dispatch(unsavedWalkRemoved(walkId));
  };
}

/** The draft goes only after the recording is stored, and storing it twice is harmless. */
export function saveWalk(walkId: string): AppThunk {
  return async (dispatch, getState) => {
    const walk = selectUnsavedWalk(getState(), walkId);
    if (!walk) return;
    await dispatch(saveRecording(walk.recording));
    await dispatch(discardWalk(walkId));
  };
}

/** Makes way for a new walk: saves the one in progress, unless it has neither distance nor notes. */
export function finishAndSaveWalk(): AppThunk {
  return async (dispatch, getState) => {
    const walkId = await dispatch(finishWalk());
    const walk = walkId && selectUnsavedWalk(getState(), walkId);
    if (!walk) return;
    const { id, distanceKm, notes } = walk.recording;
    const isEmpty = distanceKm === 0 && notes.length === 0;
    await dispatch(isEmpty ? discardWalk(id) : saveWalk(id));
  };
}
