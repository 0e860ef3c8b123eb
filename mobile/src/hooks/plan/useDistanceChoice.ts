import { useState } from 'react';

import { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from 'constants/limits';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import {
  selectMaxDistanceKm,
  selectRequestedKm,
} from 'store/plan/planSelectors';
import { planOptionsChanged } from 'store/plan/planSlice';

export interface DistanceChoice {
  committedKm: number;
  /** Follows the thumb during a drag, up to the tier's limit. */
  displayedKm: number;
  hasLockedDistances: boolean;
  previewDistance: (distanceKm: number) => void;
  /** Stops at the tier's limit and opens the Paywall for a distance beyond it. */
  commitDistance: (distanceKm: number) => void;
  openPaywall: () => void;
}

export function useDistanceChoice(): DistanceChoice {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const committedKm = useAppSelector(selectRequestedKm);
  const maxKm = useAppSelector(selectMaxDistanceKm);
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const displayedKm = draggedKm ?? committedKm;

  function previewDistance(distanceKm: number): void {
    const allowedKm = Math.min(distanceKm, maxKm);
    if (allowedKm === displayedKm) return;
    haptics.playPattern('selection');
    setDraggedKm(allowedKm);
  }

  function commitDistance(distanceKm: number): void {
    if (distanceKm < MIN_DISTANCE_KM || distanceKm > MAX_DISTANCE_KM) return;
    setDraggedKm(null);
    dispatch(planOptionsChanged({ requestedKm: Math.min(distanceKm, maxKm) }));
    if (distanceKm > maxKm) {
      navigation.navigate('Paywall', {
        lockedAction: { type: 'distance', requestedKm: distanceKm },
      });
    }
  }

  return {
    committedKm,
    displayedKm,
    hasLockedDistances: maxKm < MAX_DISTANCE_KM,
    previewDistance,
    commitDistance,
    openPaywall: () => navigation.navigate('Paywall'),
  };
}
