import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from 'i18n';
import { selectIsOnline } from 'store/device/deviceSlice';
import {
  appForegrounded,
  appLaunched,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import type { StartListening } from 'store/types';
import { createTaskQueue } from 'utils/taskQueue';
import { showToast } from 'utils/toast';
import { eraseDeletedAccounts } from './accountThunks';

export function addAccountListeners(startListening: StartListening): void {
  // Two checks at once would both delete the same database file.
  const enqueueCheck = createTaskQueue();

  startListening({
    matcher: isAnyOf(
      appLaunched,
      appForegrounded,
      connectivityChanged,
      sessionOpened,
    ),
    effect: async (_action, { dispatch, getState }) => {
      if (!selectIsOnline(getState())) return;
      await enqueueCheck(() => dispatch(eraseDeletedAccounts()));
    },
  });

  // Also explains the return to Sign-in on the user's other phones.
  startListening({
    actionCreator: sessionClosed,
    effect: ({ payload }) => {
      if (payload.reason !== 'accountDeleted') return;
      showToast('success', i18n.t('account.deleted'));
    },
  });
}
