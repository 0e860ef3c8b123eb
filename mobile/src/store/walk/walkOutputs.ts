import { AppState } from 'react-native';

import { writeDraft } from 'database/walk/draftRepository';
import { i18n } from 'i18n';
import type { HapticPattern } from 'services/haptics/haptics';
import {
  selectPreferences,
  selectUnits,
} from 'store/preferences/preferencesSlice';
import type { AppThunk } from 'store/types';
import type { Cue } from 'tracking/guidance';
import { getTrackerStatus } from 'tracking/trackerStatus';
import { describeCue } from './directionText';
import { buildLiveActivityContent } from './statusText';
import type { LiveWalk } from './liveWalk';
import {
  activeWalkChanged,
  draftWriteSettled,
  selectActiveWalk,
  updatesStartSettled,
} from './walkSlice';

const ARMED_DELIVERY_INTERVAL_MS = 10_000;

const CUE_PATTERNS: Record<Cue['type'], HapticPattern> = {
  turn: 'turn',
  reversed: 'turn',
  waypoint: 'success',
  backOnRoute: 'success',
  arrival: 'success',
  offRoute: 'warning',
};

/** Copies the walk's current figures to the Redux state. */
export function publishWalk(): AppThunk<void> {
  return (dispatch, _getState, { services, walkRuntime: { walk } }) => {
    const nowMs = services.clock.getNowMs();
    dispatch(
      activeWalkChanged(
        walk && {
          route: walk.route,
          status: getTrackerStatus(walk.tracker, walk.courses, nowMs),
          traceChunks: walk.traceChunks,
          notes: walk.notes,
        },
      ),
    );
  };
}

/** After a failed write the walk continues in memory, and the next write includes what this one lost. */
export function persistWalk(walk: LiveWalk): AppThunk {
  return async (dispatch, _getState, { userDatabases }) => {
    try {
      const database = await userDatabases.openDatabase(walk.userId);
      walk.storedCounts = await writeDraft(database, walk, walk.storedCounts);
      dispatch(draftWriteSettled({ hasFailed: false }));
    } catch {
      dispatch(draftWriteSettled({ hasFailed: true }));
    }
  };
}

export function playCues(cues: Cue[]): AppThunk<void> {
  return (_dispatch, getState, { services }) => {
    const { units, voiceCuesEnabled } = selectPreferences(getState());
    for (const cue of cues) {
      services.haptics.playPattern(CUE_PATTERNS[cue.type]);
      if (voiceCuesEnabled) {
        void services.speech.speakText(describeCue(cue, units));
      }
    }
  };
}

export function showLiveActivity(
  method: 'startActivity' | 'updateActivity',
): AppThunk<void> {
  return (_dispatch, getState, { walkRuntime }) => {
    const walk = selectActiveWalk(getState());
    if (walk) {
      walkRuntime.liveActivityDriver[method](
        buildLiveActivityContent(walk.status, selectUnits(getState())),
      );
    }
  };
}

/** Makes location updates and the live activity run exactly while a walk is active. */
export function syncDeviceServices(): AppThunk {
  return (dispatch, _getState, { services, walkRuntime }) =>
    walkRuntime.enqueueLocationTask(async () => {
      const { walk } = walkRuntime;
      if (!walk) {
        walkRuntime.liveActivityDriver.endActivity();
        await services.locationProvider.stopUpdates();
        return;
      }
      // Neither can start in the background, where those of an earlier start still run.
      if (AppState.currentState === 'background') return;

      const isArmed = walk.tracker.recorder.state === 'armed';
      const hasFailed = await services.locationProvider
        .startUpdates({
          deliveryIntervalMs: isArmed ? ARMED_DELIVERY_INTERVAL_MS : 0,
          notificationTitle: i18n.t('walk.service.title'),
          notificationBody: i18n.t('walk.service.body'),
        })
        .then(
          () => false,
          () => true,
        );
      dispatch(updatesStartSettled({ hasFailed }));
      dispatch(showLiveActivity('startActivity'));
    });
}
