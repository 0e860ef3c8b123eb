import { i18n } from 'i18n';
import { sessionClosed } from 'store/lifecycle';
import type { StartListening } from 'store/types';
import { showToast } from 'utils/toast';

export function addAccountListeners(startListening: StartListening): void {
  // Also explains the return to Sign-in on the user's other phones.
  startListening({
    actionCreator: sessionClosed,
    effect: ({ payload }) => {
      if (payload.reason !== 'accountDeleted') return;
      showToast('success', i18n.t('account.deleted'));
    },
  });
}
