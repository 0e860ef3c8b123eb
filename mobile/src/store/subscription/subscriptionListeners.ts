import { isAnyOf } from '@reduxjs/toolkit';

import {
  appForegrounded,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import {
  selectIsSubscriber,
  selectUser,
  selectUserId,
  userUpdated,
} from 'store/session/sessionSlice';
import { refreshUser } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';
import { computeBackoffMs } from 'utils/backoff';
import { completePendingPurchase } from './lockedActionThunks';
import { handleStatusChange, retryConfirmation } from './receiptThunks';
import {
  pendingPurchaseChanged,
  receiptReceived,
  selectPendingPurchase,
  selectUnconfirmedReceipt,
  type PendingPurchase,
} from './subscriptionSlice';

/** A timeout above 24.8 days overflows and fires at once. */
const MAX_RECHECK_DELAY_MS = 24 * 60 * 60 * 1000;
/** Applies while the server still reports a period that has ended by the phone's clock. */
const OVERDUE_RECHECK_DELAY_MS = 60_000;

function computeRecheckDelayMs(periodEnd: string, nowMs: number): number {
  const remainingMs = Date.parse(periodEnd) - nowMs;
  return remainingMs > 0
    ? Math.min(remainingMs, MAX_RECHECK_DELAY_MS)
    : OVERDUE_RECHECK_DELAY_MS;
}

export function addSubscriptionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionOpened,
    effect: async (_action, { condition, dispatch, extra }) => {
      const unsubscribe = extra.services.billing.onStatusChange(
        (purchase) => void dispatch(handleStatusChange(purchase)),
      );
      await condition(sessionClosed.match);
      unsubscribe();
    },
  });

  // A deferred purchase can complete days later, in another process.
  startListening({
    actionCreator: pendingPurchaseChanged,
    effect: async ({ payload }, { extra, getState }) => {
      const userId = selectUserId(getState());
      if (userId)
        await extra.userSettings.writeSetting(
          userId,
          'pendingPurchase',
          payload,
        );
    },
  });

  startListening({
    actionCreator: sessionOpened,
    effect: async ({ payload: { userId } }, { dispatch, extra, getState }) => {
      const pendingPurchase =
        await extra.userSettings.readSetting<PendingPurchase>(
          userId,
          'pendingPurchase',
        );
      if (pendingPurchase && userId === selectUserId(getState())) {
        dispatch(pendingPurchaseChanged(pendingPurchase));
      }
    },
  });

  startListening({
    matcher: isAnyOf(userUpdated, pendingPurchaseChanged),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSubscriber(getState()) && selectPendingPurchase(getState())) {
        await dispatch(completePendingPurchase());
      }
    },
  });

  startListening({
    matcher: isAnyOf(receiptReceived, sessionClosed),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      let failureCount = 0;
      while (selectUnconfirmedReceipt(listener.getState()) !== null) {
        failureCount += 1;
        await listener.condition(
          isAnyOf(appForegrounded, connectivityChanged),
          computeBackoffMs(failureCount),
        );
        await listener.pause(listener.dispatch(retryConfirmation()));
      }
    },
  });

  // The server's event for a lapse comes from a periodic job, which may be late or stopped.
  startListening({
    matcher: isAnyOf(sessionOpened, userUpdated, sessionClosed),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      const user = selectUser(listener.getState());
      if (user?.tier !== 'subscriber' || !user.currentPeriodEnd) return;
      // A successful refresh dispatches `userUpdated`, which cancels this loop.
      for (;;) {
        const nowMs = listener.extra.services.clock.getNowMs();
        await listener.delay(
          computeRecheckDelayMs(user.currentPeriodEnd, nowMs),
        );
        await listener.pause(listener.dispatch(refreshUser()));
      }
    },
  });
}
