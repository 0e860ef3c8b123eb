import { isAnyOf } from '@reduxjs/toolkit';

import { connectivityChanged } from 'store/lifecycle';
import { preferencesEdited } from 'store/preferences/preferencesSlice';
import { selectUserId } from 'store/session/sessionSlice';
import { refreshUser } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';
import {
  failureDismissed,
  generationFailed,
  planOptionsChanged,
  selectPlanOptions,
} from './planSlice';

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
    matcher: isAnyOf(connectivityChanged, preferencesEdited),
    effect: (_action, { dispatch }) => {
      dispatch(failureDismissed());
    },
  });

  // The server knows of a lapse that this phone has not heard about.
  startListening({
    actionCreator: generationFailed,
    effect: async ({ payload }, { dispatch }) => {
      if (payload === 'distance_limit_exceeded') await dispatch(refreshUser());
    },
  });
}
