import { isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { summaryLoaded } from 'store/library/librarySlice';
import {
  appForegrounded,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { RootState, StartListening } from 'store/types';
import { startOfflineMaps, updateOfflineMaps } from './offlineMapThunks';

/** `summaryLoaded` follows each change of the favourites, by the user or by sync. */
const isUpdateTrigger = isAnyOf(
  summaryLoaded,
  appForegrounded,
  connectivityChanged,
);

function haveMapInputsChanged(state: RootState, previous: RootState): boolean {
  return (
    state.walk.active?.id !== previous.walk.active?.id ||
    state.walk.unsavedWalks.length !== previous.walk.unsavedWalks.length ||
    !shallowEqual(
      selectPreferences(state).walkOptions,
      selectPreferences(previous).walkOptions,
    )
  );
}

export function addOfflineMapListeners(startListening: StartListening): void {
  let sessionController: AbortController | undefined;

  startListening({
    actionCreator: sessionOpened,
    effect: async (_action, { dispatch }) => {
      sessionController?.abort();
      sessionController = new AbortController();
      const { signal } = sessionController;
      dispatch(startOfflineMaps(await dispatch(openUserDatabase()), signal));
    },
  });

  startListening({
    actionCreator: sessionClosed,
    effect: () => sessionController?.abort(),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isUpdateTrigger(action) || haveMapInputsChanged(state, previousState),
    effect: (_action, { dispatch }) => dispatch(updateOfflineMaps()),
  });
}
