import { isAnyOf } from '@reduxjs/toolkit';

import {
  appForegrounded,
  connectivityChanged,
  sessionClosed,
  sessionOpened,
} from 'store/lifecycle';
import { selectUser, userUpdated } from 'store/session/sessionSlice';
import { refreshUser } from 'store/session/sessionThunks';
import type { StartListening } from 'store/types';
import { computeBackoffMs } from 'utils/backoff';
import { receiptReceived, selectUnconfirmedReceipt } from './subscriptionSlice';
import { handleStatusChange, retryConfirmation } from './subscriptionThunks';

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
