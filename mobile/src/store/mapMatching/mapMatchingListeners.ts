import { isAnyOf } from '@reduxjs/toolkit';

import { summaryLoaded } from 'store/library/librarySlice';
import {
  appForegrounded,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import type { StartListening } from 'store/types';
import { createSyncScheduler } from 'sync/syncScheduler';
import { matchFavourites } from './mapMatchingThunks';

/** The summary is loaded when a session opens, and after each saved or downloaded change. */
const isMatchingTrigger = isAnyOf(
  summaryLoaded,
  connectivityChanged,
  appForegrounded,
);

export function addMapMatchingListeners(startListening: StartListening): void {
  let sessionController: AbortController | undefined;
  let scheduler: ReturnType<typeof createSyncScheduler> | undefined;

  startListening({
    actionCreator: sessionOpened,
    effect: ({ payload: { userId } }, { dispatch }) => {
      sessionController?.abort();
      sessionController = new AbortController();
      const { signal } = sessionController;
      scheduler = createSyncScheduler({
        runSync: () => dispatch(matchFavourites(userId, signal)),
        signal,
      });
    },
  });

  startListening({
    actionCreator: sessionClosed,
    effect: () => sessionController?.abort(),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isMatchingTrigger(action) ||
      selectIsSubscriber(state) !== selectIsSubscriber(previousState),
    effect: () => scheduler?.requestRun(),
  });
}
