import { AppState } from 'react-native';

import { markRouteWalked, saveRecording } from 'store/library/libraryThunks';
import { selectLocationPermission } from 'store/location/locationSlice';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import type { AppThunk } from 'store/types';
import type { RecordingWithPoints } from 'types/library';
import { isTrackingAllowed } from 'utils/walk/trackingPermission';
import type { WalkSnapshot } from 'walk/snapshot';
import { createWalkSession } from 'walk/walkSession';
import { fetchReturnPath, findHeadBackPath } from './pathThunks';
import { playCue, syncDeviceServices, updateLiveActivity } from './walkOutputs';
import { snapshotPublished } from './walkSlice';

function hasStateChanged(a: WalkSnapshot, b: WalkSnapshot): boolean {
  return (
    a.active?.id !== b.active?.id ||
    a.active?.status.state !== b.active?.status.state ||
    a.unsavedWalks !== b.unsavedWalks
  );
}

/**
 * In the background the store receives only state changes: Android queues each render
 * while the activity is paused, and mounts them all when it resumes.
 */
function mirrorSnapshot(snapshot: WalkSnapshot): AppThunk<void> {
  return (dispatch, getState) => {
    const { walk: previous } = getState();
    const isInBackground = AppState.currentState === 'background';
    if (!isInBackground || hasStateChanged(previous, snapshot)) {
      dispatch(snapshotPublished(snapshot));
    }
    const hasWalkChanged = snapshot.active?.id !== previous.active?.id;
    if (snapshot.active && !hasWalkChanged) {
      dispatch(updateLiveActivity(snapshot.active));
    }
    // Android's quick settings turn location on without any event for the app.
    if (hasWalkChanged || previous.hasUpdatesFailed) {
      void dispatch(syncDeviceServices());
    }
  };
}

function saveWalkedRecording(recording: RecordingWithPoints): AppThunk {
  return async (dispatch) => {
    await dispatch(saveRecording(recording));
    if (recording.routeId && recording.distanceKm > 0) {
      const walkedAtMs = Date.parse(recording.endedAt ?? recording.startedAt);
      await dispatch(markRouteWalked(recording.routeId, walkedAtMs));
    }
  };
}

export function openWalkSession(userId: string): AppThunk {
  return (dispatch, _getState, { services, userDatabases, walkRuntime }) => {
    walkRuntime.session = createWalkSession({
      clock: services.clock,
      crashReporter: services.crashReporter,
      generateId: services.generateId,
      openDatabase: () => userDatabases.openDatabase(userId),
      fetchReturnPath: (request) => dispatch(fetchReturnPath(request)),
      fetchHeadBackPath: (start, end, plannedRoute) =>
        dispatch(findHeadBackPath(start, end, plannedRoute)),
      saveRecording: (recording) => dispatch(saveWalkedRecording(recording)),
      onSnapshot: (snapshot) => dispatch(mirrorSnapshot(snapshot)),
      onCue: (cue) => dispatch(playCue(cue)),
    });
    return walkRuntime.session.restoreWalks();
  };
}

export function closeWalkSession(options: { keepsDrafts: boolean }): AppThunk {
  return async (dispatch, _getState, { services, walkRuntime }) => {
    const { session } = walkRuntime;
    walkRuntime.session = null;
    void services.speech.stopSpeaking();
    await Promise.all([
      session?.close(options),
      dispatch(syncDeviceServices()),
    ]);
  };
}

/** Arms or disarms Auto mode to match the preferences and the permission. */
export function syncAutoMode(): AppThunk {
  return async (dispatch, getState, { walkRuntime }) => {
    const { autoRecord, autoStartSpeedKmh } = selectPreferences(getState());
    await walkRuntime.session?.configureAutoMode({
      isEnabled:
        autoRecord && isTrackingAllowed(selectLocationPermission(getState())),
      startSpeedKmh: autoStartSpeedKmh,
    });
    await dispatch(syncDeviceServices());
  };
}
