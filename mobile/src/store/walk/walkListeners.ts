import { isAnyOf } from '@reduxjs/toolkit';

import { appLaunched, sessionClosed, sessionOpened } from 'store/lifecycle';
import { permissionRead } from 'store/location/locationSlice';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { selectSessionStatus } from 'store/session/sessionSlice';
import type { RootState, StartListening } from 'store/types';
import {
  closeTracking,
  receiveFixes,
  restoreWalks,
  syncTracking,
} from './trackingThunks';
import { startWalk } from './walkCommands';
import { syncDeviceServices } from './walkOutputs';
import { pendingRouteChanged, selectPendingRoute } from './walkSlice';

function checkIsSignedIn(state: RootState): boolean {
  return selectSessionStatus(state) === 'signedIn';
}

function checkHasAutoModeChanged(
  state: RootState,
  previousState: RootState,
): boolean {
  const current = selectPreferences(state);
  const previous = selectPreferences(previousState);
  return (
    current.autoRecord !== previous.autoRecord ||
    current.autoStartSpeedKmh !== previous.autoStartSpeedKmh
  );
}

export function addWalkListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionOpened,
    effect: ({ payload }, { dispatch }) =>
      dispatch(restoreWalks(payload.userId)),
  });

  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, getState, extra }) => {
      extra.walkRuntime.attachFixListener((fixes) =>
        dispatch(receiveFixes(fixes)),
      );
      // Removes the updates and the live activity that an earlier process left.
      if (!checkIsSignedIn(getState())) await dispatch(syncDeviceServices());
    },
  });

  // The permission is read at each restore and each return to the foreground.
  startListening({
    predicate: (action, state, previousState) =>
      checkIsSignedIn(state) &&
      (permissionRead.match(action) ||
        checkHasAutoModeChanged(state, previousState)),
    effect: (_action, { dispatch }) => dispatch(syncTracking()),
  });

  startListening({
    matcher: isAnyOf(pendingRouteChanged, permissionRead),
    effect: async (_action, { dispatch, getState }) => {
      const route = selectPendingRoute(getState());
      if (route) await dispatch(startWalk(route));
    },
  });

  startListening({
    actionCreator: sessionClosed,
    effect: ({ payload }, { dispatch }) =>
      dispatch(
        closeTracking({ keepsDraft: payload.reason !== 'accountDeleted' }),
      ),
  });
}
