import { createSelector } from '@reduxjs/toolkit';

import { FREE_MAX_DISTANCE_KM, MAX_DISTANCE_KM } from 'constants/limits';
import { selectWalkingSpeedKmh } from 'store/library/librarySlice';
import { selectPosition } from 'store/location/locationSlice';
import { selectUnits } from 'store/preferences/preferencesSlice';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import type { RootState } from 'store/types';
import type { Coordinate } from 'types/geo';
import {
  buildScaleSteps,
  findNearestStep,
  type ScaleStep,
} from 'utils/distanceScale';
import { KM_PER_UNIT } from 'utils/format';
import { selectItinerary } from './itinerarySlice';
import { selectMeasure, selectPlanOptions } from './planSlice';

export function selectMaxDistanceKm(state: RootState): number {
  return selectIsSubscriber(state) ? MAX_DISTANCE_KM : FREE_MAX_DISTANCE_KM;
}

export const selectScaleSteps = createSelector(
  [selectMeasure, selectUnits, selectWalkingSpeedKmh],
  (measure, units, speedKmh) =>
    measure === 'time'
      ? buildScaleSteps('min', speedKmh / 60)
      : buildScaleSteps(units, KM_PER_UNIT[units]),
);

/** The step nearest to the chosen distance, held to the tier's limit after a lapse. */
export function selectRequestedStep(state: RootState): ScaleStep {
  return findNearestStep(
    selectScaleSteps(state),
    selectPlanOptions(state).requestedKm,
    selectMaxDistanceKm(state),
  );
}

export function selectRequestedKm(state: RootState): number {
  return selectRequestedStep(state).distanceKm;
}

export function selectStart(state: RootState): Coordinate | null {
  return selectPlanOptions(state).manualStart ?? selectPosition(state);
}

/** An end overrides the chosen shape, which returns when the end is removed. */
export function selectIsLoop(state: RootState): boolean {
  return selectPlanOptions(state).loop && !selectItinerary(state).end;
}
