import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { selectIsSubscriber } from 'store/session/sessionSlice';

/**
 * The returned function opens the Paywall for `requestedKm`. `onUpgraded` is then called
 * once, when this screen has focus and the user is a subscriber.
 */
export function useDistanceUpgrade(
  requestedKm: number,
  onUpgraded: () => void,
): () => void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const isAwaitingUpgradeRef = useRef(false);

  useEffect(() => {
    if (!isAwaitingUpgradeRef.current || !isFocused || !isSubscriber) return;
    isAwaitingUpgradeRef.current = false;
    onUpgraded();
  }, [isFocused, isSubscriber, onUpgraded]);

  return () => {
    isAwaitingUpgradeRef.current = true;
    navigation.navigate('Paywall', {
      lockedAction: { type: 'distance', requestedKm },
    });
  };
}
