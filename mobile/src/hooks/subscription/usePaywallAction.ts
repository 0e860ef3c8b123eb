import { useEffect } from 'react';

import { useAppDispatch } from 'hooks/common/useStore';
import { paywallActionChanged } from 'store/subscription/subscriptionSlice';
import type { LockedAction } from 'types/navigation';

/** While mounted, keeps the store's listener from also performing `action`. */
export function usePaywallAction(action: LockedAction | undefined): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(paywallActionChanged(action ?? null));
    return () => void dispatch(paywallActionChanged(null));
  }, [action, dispatch]);
}
