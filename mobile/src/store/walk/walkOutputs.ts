import { AppState } from 'react-native';

import { i18n } from 'i18n';
import type { HapticPattern } from 'services/haptics/haptics';
import {
  selectPreferences,
  selectUnits,
} from 'store/preferences/preferencesSlice';
import type { AppThunk } from 'store/types';
import type { Cue } from 'tracking/guidance';
import type { ActiveWalk } from 'walk/snapshot';
import { describeCue } from './directionText';
import { buildLiveActivityContent } from './statusText';
import { updatesStartSettled } from './walkSlice';

const ARMED_DELIVERY_INTERVAL_MS = 10_000;

const CUE_PATTERNS: Record<Cue['type'], HapticPattern> = {
  turn: 'turn',
  reversed: 'turn',
  hazard: 'warning',
  wrongWay: 'warning',
  skipped: 'warning',
  repeated: 'warning',
  waypoint: 'success',
  backOnRoute: 'success',
  arrival: 'success',
  offRoute: 'warning',
};

export function playCue(cue: Cue): AppThunk<void> {
  return (_dispatch, getState, { services }) => {
    const { units, voiceCuesEnabled } = selectPreferences(getState());
    services.haptics.playPattern(CUE_PATTERNS[cue.type]);
    if (voiceCuesEnabled) {
      void services.speech.speakText(describeCue(cue, units));
    }
  };
}

export function updateLiveActivity(walk: ActiveWalk): AppThunk<void> {
  return (_dispatch, getState, { walkRuntime }) =>
    walkRuntime.liveActivityDriver.updateActivity(
      buildLiveActivityContent(walk, selectUnits(getState())),
    );
}

/** Makes location updates and the live activity run exactly while a walk is active. */
export function syncDeviceServices(): AppThunk {
  return (dispatch, getState, { services, walkRuntime }) =>
    walkRuntime.enqueueLocationTask(async () => {
      const walk = walkRuntime.session?.getSnapshot().active;
      if (!walk) {
        walkRuntime.liveActivityDriver.endActivity();
        await services.locationProvider.stopUpdates();
        return;
      }
      // Neither can start in the background, where those of an earlier start still run.
      if (AppState.currentState === 'background') return;

      const isArmed = walk.status.state === 'armed';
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
      walkRuntime.liveActivityDriver.startActivity(
        buildLiveActivityContent(walk, selectUnits(getState())),
      );
    });
}
