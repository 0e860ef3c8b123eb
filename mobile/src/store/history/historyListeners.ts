import { isAnyOf } from '@reduxjs/toolkit';

import {
  storeMissingLines,
  storeMissingStreets,
} from 'database/history/streetIndexer';
import { libraryApi } from 'store/library/libraryApi';
import { summaryLoaded } from 'store/library/librarySlice';
import { sessionClosed, sessionOpened } from 'store/lifecycle';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';

/** Sync and import store walks in bursts, and each older walk discards the later results. */
const DEBOUNCE_MS = 400;

/** Keeps the lines and new streets of all walks current. The summary loads after each write. */
export function addHistoryListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionOpened, summaryLoaded, sessionClosed),
    effect: async (action, listenerApi) => {
      const { dispatch, delay, extra, pause, signal } = listenerApi;
      listenerApi.cancelActiveListeners();
      if (sessionClosed.match(action)) return;

      await delay(DEBOUNCE_MS);
      const throwIfCancelled = (): Promise<void> => pause(Promise.resolve());
      try {
        const database = await dispatch(openUserDatabase());
        for (const storeMissing of [storeMissingLines, storeMissingStreets]) {
          if ((await storeMissing(database, throwIfCancelled)) > 0) {
            dispatch(libraryApi.util.invalidateTags(['streets']));
          }
        }
      } catch (error) {
        if (!signal.aborted) {
          extra.services.crashReporter.reportUnhandledError(error);
        }
      }
    },
  });
}
