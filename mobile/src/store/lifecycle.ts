import { createAction } from '@reduxjs/toolkit';

/** Dispatched once per process, after the stored session, if any, has opened. */
export const appLaunched = createAction('lifecycle/appLaunched');

export const appForegrounded = createAction('lifecycle/appForegrounded');

/** The user, their preferences and their database are ready. */
export const sessionOpened = createAction<{ userId: string }>(
  'lifecycle/sessionOpened',
);

/** The user signed out or was signed out. Resets every slice that holds user data. */
export const sessionClosed = createAction<{
  reason: 'signedOut' | 'expired' | 'accountDeleted';
}>('lifecycle/sessionClosed');

export const connectivityChanged = createAction<{ isOnline: boolean }>(
  'lifecycle/connectivityChanged',
);
