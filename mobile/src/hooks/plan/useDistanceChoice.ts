import { useState } from 'react';

import { MAX_DISTANCE_KM } from 'constants/limits';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import {
  selectMaxDistanceKm,
  selectRequestedStep,
  selectScaleSteps,
} from 'store/plan/planSelectors';
import { planOptionsChanged } from 'store/plan/planSlice';
import { findNearestStep, type ScaleStep } from 'utils/distanceScale';

export interface DistanceChoice {
  steps: ScaleStep[];
  committedStep: ScaleStep;
  /** Follows the thumb during a drag, up to the tier's limit. */
  displayedStep: ScaleStep;
  hasLockedDistances: boolean;
  previewDistance: (distanceKm: number) => void;
  /** Stops at the tier's limit and opens the Paywall for a step beyond it. */
  commitDistance: (distanceKm: number) => void;
  openPaywall: () => void;
}

export function useDistanceChoice(): DistanceChoice {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const steps = useAppSelector(selectScaleSteps);
  const committedStep = useAppSelector(selectRequestedStep);
  const maxKm = useAppSelector(selectMaxDistanceKm);
  const [draggedStep, setDraggedStep] = useState<ScaleStep | null>(null);
  const displayedStep = draggedStep ?? committedStep;

  function previewDistance(distanceKm: number): void {
    const allowedStep = findNearestStep(steps, distanceKm, maxKm);
    if (allowedStep === displayedStep) return;
    haptics.playPattern('selection');
    setDraggedStep(allowedStep);
  }

  function commitDistance(distanceKm: number): void {
    const step = findNearestStep(steps, distanceKm);
    const allowedStep = findNearestStep(steps, distanceKm, maxKm);
    setDraggedStep(null);
    dispatch(planOptionsChanged({ requestedKm: allowedStep.distanceKm }));
    if (step !== allowedStep) {
      navigation.navigate('Paywall', {
        lockedAction: { type: 'distance', requestedKm: step.distanceKm },
      });
    }
  }

  return {
    steps,
    committedStep,
    displayedStep,
    hasLockedDistances: maxKm < MAX_DISTANCE_KM,
    previewDistance,
    commitDistance,
    openPaywall: () => navigation.navigate('Paywall'),
  };
}
