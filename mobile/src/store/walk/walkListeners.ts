import { isAnyOf } from '@reduxjs/toolkit';

import { appLaunched, sessionClosed, sessionOpened } from 'store/lifecycle';
import { permissionRead } from 'store/location/locationSlice';
import { refreshLocationPermission } from 'store/location/locationThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { selectSessionStatus } from 'store/session/sessionSlice';
import type { RootState, StartListening } from 'store/types';
import { saveSupersededWalks, startWalk } from './walkCommands';
import { syncDeviceServices } from './walkOutputs';
import {
  closeWalkSession,
  openWalkSession,
  syncAutoMode,
} from './walkSessionThunks';
import { pendingRouteChanged, selectPendingRoute } from './walkSlice';

function isSignedIn(state: RootState): boolean {
  return selectSessionStatus(state) === 'signedIn';
}

function hasAutoModeChanged(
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

function hasWalkUsageChanged(
  { walk }: RootState,
  { walk: previous }: RootState,
): boolean {
  return (
    walk.active?.status.state !== previous.active?.status.state ||
    walk.unsavedWalks !== previous.unsavedWalks ||
    walk.summaryWalkId !== previous.summaryWalkId ||
    walk.noteTarget !== previous.noteTarget
  );
}

export function addWalkListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionOpened,
    effect: async ({ payload }, { dispatch }) => {
      await Promise.all([
        dispatch(openWalkSession(payload.userId)),
        dispatch(refreshLocationPermission()),
      ]);
    },
  });

  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, getState, extra }) => {
      // Reading the permission arms Auto mode, which must precede the first fixes.
      await dispatch(refreshLocationPermission()).finally(
        extra.walkRuntime.startFixDelivery,
      );
      // Removes the updates and the live activity that an earlier process left.
      if (!isSignedIn(getState())) await dispatch(syncDeviceServices());
    },
  });

  // The permission is read at each restore and each return to the foreground.
  startListening({
    predicate: (action, state, previousState) =>
      isSignedIn(state) &&
      (permissionRead.match(action) ||
        hasAutoModeChanged(state, previousState)),
    effect: (_action, { dispatch }) => dispatch(syncAutoMode()),
  });

  startListening({
    matcher: isAnyOf(pendingRouteChanged, permissionRead),
    effect: async (_action, { dispatch, getState }) => {
      const route = selectPendingRoute(getState());
      if (route) await dispatch(startWalk(route));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      hasWalkUsageChanged(state, previousState),
    effect: (_action, { dispatch }) => dispatch(saveSupersededWalks()),
  });

  startListening({
    actionCreator: sessionClosed,
    effect: ({ payload }, { dispatch }) =>
      dispatch(
        closeWalkSession({ keepsDrafts: payload.reason !== 'accountDeleted' }),
      ),
  });
}
