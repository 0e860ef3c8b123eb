import { isAnyOf } from '@reduxjs/toolkit';

import { connectivityChanged } from 'store/lifecycle';
import { preferencesEdited } from 'store/preferences/preferencesSlice';
import { selectUserId } from 'store/session/sessionSlice';
import { refreshUser } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';
import { selectItinerary } from './itinerarySlice';
import {
  failureDismissed,
  generationFailed,
  planOptionsChanged,
  selectPlanOptions,
} from './planSlice';
import {
  recentPlaceAdded,
  recentPlacesCleared,
  selectRecentPlaces,
} from './recentPlacesSlice';

export function addPlanListeners(startListening: StartListening): void {
  startListening({
    actionCreator: planOptionsChanged,
    effect: async (_action, { getState, extra }) => {
      const userId = selectUserId(getState());
      if (!userId) return;
      const options = selectPlanOptions(getState());
      await extra.userSettings.writeSetting(userId, 'plan', options);
    },
  });

  startListening({
    matcher: isAnyOf(recentPlaceAdded, recentPlacesCleared),
    effect: async (_action, { getState, extra }) => {
      const userId = selectUserId(getState());
      if (!userId) return;
      const places = selectRecentPlaces(getState());
      await extra.userSettings.writeSetting(userId, 'recentPlaces', places);
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(connectivityChanged, preferencesEdited)(action) ||
      selectItinerary(state) !== selectItinerary(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(failureDismissed());
    },
  });

  // The server knows of a lapse that this phone has not heard about.
  startListening({
    actionCreator: generationFailed,
    effect: async ({ payload }, { dispatch }) => {
      if (payload.code === 'distance_limit_exceeded')
        await dispatch(refreshUser());
    },
  });
}
