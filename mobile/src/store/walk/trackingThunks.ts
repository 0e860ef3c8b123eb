import { countDraftRows, readDrafts } from 'database/walk/draftRepository';
import { selectLocationPermission } from 'store/location/locationSlice';
import { refreshLocationPermission } from 'store/location/locationThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { selectUserId } from 'store/session/sessionSlice';
import type { AppThunk } from 'store/types';
import { finishRecorder } from 'tracking/recorder';
import {
  createNextTracker,
  createTracker,
  trackFixes,
  type Tracker,
} from 'tracking/tracker';
import type { Route } from 'types/domain';
import type { LocationFix } from 'types/location';
import { checkCanTrack } from 'utils/walk/trackingPermission';
import {
  appendPoints,
  createLiveWalk,
  toRecording,
  type LiveWalk,
} from './liveWalk';
import {
  persistWalk,
  playCues,
  publishWalk,
  showLiveActivity,
  syncDeviceServices,
} from './walkOutputs';
import {
  selectHasUpdatesFailed,
  walkEnded,
  type UnsavedWalk,
} from './walkSlice';

const TICK_INTERVAL_MS = 1000;

/** Runs `thunk` after every earlier fix and command. A queued thunk must not await another. */
export function enqueueThunk<Result>(
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { walkRuntime }) =>
    walkRuntime.enqueueTask(() => dispatch(thunk));
}

function handleTick(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(receiveFixes([]));
    // Android's quick settings turn location on without any event for the app.
    if (selectHasUpdatesFailed(getState()))
      await dispatch(syncDeviceServices());
  };
}

function setLiveWalk(walk: LiveWalk | null): AppThunk<void> {
  return (dispatch, _getState, { walkRuntime }) => {
    walkRuntime.walk = walk;
    clearInterval(walkRuntime.tickTimer);
    walkRuntime.tickTimer = walk
      ? setInterval(() => dispatch(handleTick()), TICK_INTERVAL_MS)
      : undefined;
    dispatch(publishWalk());
  };
}

export function openWalk(
  tracker: Tracker,
  route: Route | null,
): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const id = services.generateId();
    const draft = { id, route, tracker, points: [], notes: [] };
    dispatch(setLiveWalk(createLiveWalk(userId, draft, null)));
  };
}

/** Stores a finished `walk` and moves it to the unsaved walks. */
export function endWalk(
  walk: LiveWalk,
  ending: UnsavedWalk['ending'],
): AppThunk {
  return async (dispatch, _getState, { walkRuntime }) => {
    await dispatch(persistWalk(walk));
    // The user may have signed out during the write.
    if (walkRuntime.walk !== walk) return;
    dispatch(setLiveWalk(null));
    dispatch(walkEnded({ recording: toRecording(walk), ending }));
  };
}

function applyFixes(fixes: LocationFix[]): AppThunk {
  return async (dispatch, getState, { services, walkRuntime: { walk } }) => {
    if (!walk) return;
    const { tracker } = walk;
    const previousState = tracker.recorder.state;
    const previousFixMs = tracker.recorder.filter.lastTimestampMs;
    const nowMs = services.clock.getNowMs();
    const { points, cues } = trackFixes(tracker, walk.courses, fixes, nowMs);
    appendPoints(walk, points);

    if (tracker.recorder.state === 'finished') {
      await dispatch(endWalk(walk, 'timeout'));
      if (selectPreferences(getState()).autoRecord) {
        dispatch(openWalk(createNextTracker(tracker), null));
        await dispatch(applyFixes(fixes));
      }
      await dispatch(syncDeviceServices());
      return;
    }

    dispatch(publishWalk());
    dispatch(playCues(cues));
    dispatch(showLiveActivity('updateActivity'));
    const { state, filter } = tracker.recorder;
    const hasRecordedFix =
      state === 'recording' && filter.lastTimestampMs !== previousFixMs;
    if (hasRecordedFix || state !== previousState) {
      await dispatch(persistWalk(walk));
    }
  };
}

/** Resolves once the accepted fixes are in the database. An empty batch evaluates the timeouts. */
export function receiveFixes(fixes: LocationFix[]): AppThunk {
  return enqueueThunk(applyFixes(fixes));
}

/** Arms or disarms Auto mode to match the preferences and the permission. A walk in progress continues. */
export function syncTracking(): AppThunk {
  return enqueueThunk(async (dispatch, getState, { services, walkRuntime }) => {
    const { autoRecord, autoStartSpeedKmh } = selectPreferences(getState());
    const shouldArm =
      autoRecord && checkCanTrack(selectLocationPermission(getState()));
    const recorder = walkRuntime.walk?.tracker.recorder;
    if (!recorder && shouldArm) {
      const nowMs = services.clock.getNowMs();
      dispatch(openWalk(createTracker('auto', nowMs, autoStartSpeedKmh), null));
    } else if (recorder?.state === 'armed' && !shouldArm) {
      dispatch(setLiveWalk(null));
    } else if (recorder) {
      recorder.autoStart.speedKmh = autoStartSpeedKmh;
    }
    await dispatch(syncDeviceServices());
  });
}

/** Continues the user's newest draft if it was in progress, and offers the others for saving. */
export function restoreWalks(userId: string): AppThunk {
  return enqueueThunk(async (dispatch, getState, extra) => {
    await dispatch(refreshLocationPermission());
    const drafts = await readDrafts(
      await extra.userDatabases.openDatabase(userId),
    );
    if (selectUserId(getState()) !== userId) return;

    for (const draft of drafts) {
      const walk = createLiveWalk(userId, draft, countDraftRows(draft));
      const { recorder } = walk.tracker;
      if (draft === drafts.at(-1) && recorder.state !== 'finished') {
        dispatch(setLiveWalk(walk));
        return;
      }
      // An older draft is unfinished only if its last write failed.
      appendPoints(
        walk,
        finishRecorder(recorder, extra.services.clock.getNowMs()),
      );
      dispatch(
        walkEnded({ recording: toRecording(walk), ending: 'recovered' }),
      );
    }
  });
}

/** Stops all tracking at sign-out. A kept draft opens as a summary at the user's next sign-in. */
export function closeTracking({
  keepsDraft,
}: {
  keepsDraft: boolean;
}): AppThunk {
  return async (dispatch, _getState, { services, walkRuntime: { walk } }) => {
    dispatch(setLiveWalk(null));
    void services.speech.stopSpeaking();
    await dispatch(syncDeviceServices());
    if (!walk || !keepsDraft || walk.tracker.recorder.state === 'armed') return;
    await dispatch(
      enqueueThunk(() => {
        const nowMs = services.clock.getNowMs();
        appendPoints(walk, finishRecorder(walk.tracker.recorder, nowMs));
        return dispatch(persistWalk(walk));
      }),
    );
  };
}
