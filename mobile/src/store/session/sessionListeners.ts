import { isAnyOf } from '@reduxjs/toolkit';

import { sessionExpired } from 'api/baseApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import {
  appForegrounded,
  appLaunched,
  connectivityChanged,
} from 'store/lifecycle';
import type { StartListening } from 'store/types';
import {
  onboardingCompleted,
  selectSessionStatus,
  selectUser,
  selectUserId,
  userUpdated,
} from './sessionSlice';
import { closeSession, eraseLocalAccount, refreshUser } from './sessionThunks';
import { writeStoredUser } from './storedUser';
import { revokePendingTokens } from './tokenRevocation';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionExpired,
    effect: async ({ payload }, { dispatch, getState }) => {
      const userId = selectUserId(getState());
      if (!userId || selectSessionStatus(getState()) !== 'signedIn') return;
      await dispatch(
        payload.isAccountDeleted
          ? eraseLocalAccount(userId)
          : closeSession('expired'),
      );
    },
  });

  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded, connectivityChanged),
    effect: async (_action, { dispatch, getState }) => {
      const state = getState();
      if (!selectIsOnline(state)) return;
      if (selectSessionStatus(state) === 'signedIn')
        await dispatch(refreshUser());
      await dispatch(revokePendingTokens());
    },
  });

  startListening({
    actionCreator: userUpdated,
    effect: async (_action, { getState, extra }) => {
      const user = selectUser(getState());
      if (user) await writeStoredUser(extra.services.settingsStorage, user);
    },
  });

  startListening({
    actionCreator: onboardingCompleted,
    effect: async (_action, { getState, extra }) => {
      const userId = selectUserId(getState());
      if (!userId) return;
      await extra.userSettings.writeSetting(userId, 'onboarding', true);
    },
  });
}
