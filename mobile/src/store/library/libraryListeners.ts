import {
  appForegrounded,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import { preferencesEdited } from 'store/preferences/preferencesSlice';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';
import { libraryApi } from './libraryApi';
import { requestSync, startSync } from './syncThunks';

export function addLibraryListeners(startListening: StartListening): void {
  let sessionController: AbortController | undefined;

  startListening({
    actionCreator: sessionOpened,
    effect: async (_action, { dispatch }) => {
      sessionController?.abort();
      sessionController = new AbortController();
      const { signal } = sessionController;
      dispatch(startSync(await dispatch(openUserDatabase()), signal));
    },
  });

  startListening({
    actionCreator: sessionClosed,
    // Synchronous, so that no request of this user can start with the next user's token.
    effect: (_action, { dispatch, extra }) => {
      sessionController?.abort();
      dispatch(libraryApi.util.resetApiState());
      extra.services.sharing.deleteSharedFiles();
    },
  });

  startListening({
    predicate: (action) =>
      preferencesEdited.match(action) ||
      (connectivityChanged.match(action) && action.payload.isOnline),
    effect: (_action, { dispatch }) => dispatch(requestSync()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      selectIsSubscriber(state) !== selectIsSubscriber(previousState),
    effect: (_action, { dispatch }) =>
      dispatch(requestSync({ shouldRetryRejected: true })),
  });
}
