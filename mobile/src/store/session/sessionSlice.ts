import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from 'store/lifecycle';
import type { User } from 'types/domain';

export type SessionStatus = 'launching' | 'failed' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  user: User | null;
  hasCompletedOnboarding: boolean;
  hasExpired: boolean;
}

const initialState: SessionState = {
  status: 'launching',
  user: null,
  hasCompletedOnboarding: false,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    noSessionFound(state) {
      state.status = 'signedOut';
    },
    launchFailed(state) {
      state.status = 'failed';
    },
    accountLoaded(
      state,
      action: PayloadAction<{ user: User; hasCompletedOnboarding: boolean }>,
    ) {
      Object.assign(state, action.payload);
    },
    /** Ignores a response that arrives after its user signed out. */
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
    onboardingCompleted(state) {
      state.hasCompletedOnboarding = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionOpened, (state) => {
        state.status = 'signedIn';
        state.hasExpired = false;
      })
      .addCase(sessionClosed, (state, { payload }) => {
        state.status = 'signedOut';
        state.hasExpired = payload.reason === 'expired';
      });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    /** The tier that the server last reported, which also applies offline. */
    selectIsSubscriber: (state) => state.user?.tier === 'subscriber',
    selectHasCompletedOnboarding: (state) => state.hasCompletedOnboarding,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const {
  accountLoaded,
  launchFailed,
  noSessionFound,
  onboardingCompleted,
  userUpdated,
} = sessionSlice.actions;

export const {
  selectHasCompletedOnboarding,
  selectHasSessionExpired,
  selectIsSubscriber,
  selectSessionStatus,
  selectUser,
  selectUserId,
} = sessionSlice.selectors;
