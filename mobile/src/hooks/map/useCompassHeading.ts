import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectIsLocationGranted } from 'store/location/locationSlice';
import { computeAngleBetween } from 'utils/angles';

const MIN_UPDATE_INTERVAL_MS = 250;
/** A phone in a steady hand varies by less. */
const MIN_CHANGE_DEGREES = 5;

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

function isJitter(previous: number | null, next: number | null): boolean {
  return (
    previous !== null &&
    next !== null &&
    computeAngleBetween(previous, next) < MIN_CHANGE_DEGREES
  );
}

/** Returns where the phone points, if known. The sensor runs only while the screen is visible. */
export function useCompassHeading(): number | undefined {
  const { compass } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const isGranted = useAppSelector(selectIsLocationGranted);
  const isEnabled = isFocused && isVisible && isGranted;
  const [heading, setHeading] = useState<number | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let latest: number | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = compass.onHeading((degrees) => {
      latest = degrees;
      timer ??= setTimeout(() => {
        timer = undefined;
        setHeading((shown) => (isJitter(shown, latest) ? shown : latest));
      }, MIN_UPDATE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setHeading(null);
    };
  }, [compass, isEnabled]);

  return heading ?? undefined;
}
