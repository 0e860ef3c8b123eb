import { i18n } from 'i18n';
import { saveFavourite } from 'store/library/libraryThunks';
import { planOptionsChanged } from 'store/plan/planSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import type { AppThunk } from 'store/types';
import type { LockedAction } from 'types/navigation';
import { showToast } from 'utils/toast';
import {
  pendingPurchaseChanged,
  selectPaywallAction,
  selectPendingPurchase,
} from './subscriptionSlice';

export function resumeLockedAction(action: LockedAction): AppThunk {
  return async (dispatch) => {
    switch (action.type) {
      case 'distance':
        dispatch(planOptionsChanged({ requestedKm: action.requestedKm }));
        break;
      case 'favourite':
        await dispatch(
          saveFavourite({ route: action.route, name: action.route.name }),
        );
        break;
      case 'wallpaper':
        await dispatch(
          updatePreferences({ widgetWallpaperId: action.wallpaperId }),
        );
    }
  };
}

/** Performs the locked action of a purchase that completed after its Paywall had closed. */
export function completePendingPurchase(): AppThunk {
  return async (dispatch, getState) => {
    const action = selectPendingPurchase(getState())?.lockedAction;
    dispatch(pendingPurchaseChanged(null));
    if (!action || action === selectPaywallAction(getState())) return;
    await dispatch(resumeLockedAction(action)).then(
      () => showToast('success', i18n.t('paywall.purchasedTitle')),
      () => showToast('error', i18n.t('errors.saveFailed')),
    );
  };
}
