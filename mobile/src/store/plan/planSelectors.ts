import { FREE_MAX_DISTANCE_KM, MAX_DISTANCE_KM } from 'constants/limits';
import { selectPosition } from 'store/location/locationSlice';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import type { RootState } from 'store/types';
import type { Coordinate } from 'types/geo';
import { selectPlanOptions } from './planSlice';

export function selectMaxDistanceKm(state: RootState): number {
  return selectIsSubscriber(state) ? MAX_DISTANCE_KM : FREE_MAX_DISTANCE_KM;
}

/** The chosen distance, held to the tier's limit after a lapse. */
export function selectRequestedKm(state: RootState): number {
  return Math.min(
    selectPlanOptions(state).requestedKm,
    selectMaxDistanceKm(state),
  );
}

export function selectStart(state: RootState): Coordinate | null {
  return selectPlanOptions(state).manualStart ?? selectPosition(state);
}
