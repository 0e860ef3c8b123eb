import {
  DISTANCE_STEP_KM,
  FREE_MAX_DISTANCE_KM,
  MAX_DISTANCE_KM,
  MIN_DISTANCE_KM,
} from 'constants/limits';

/** The free distances take this fraction of the slider's track, so that each step is easy to hit. */
const FREE_TRACK_FRACTION = 0.4;

const FREE_KM_PER_TRACK =
  (FREE_MAX_DISTANCE_KM - MIN_DISTANCE_KM) / FREE_TRACK_FRACTION;
const PAID_KM_PER_TRACK =
  (MAX_DISTANCE_KM - FREE_MAX_DISTANCE_KM) / (1 - FREE_TRACK_FRACTION);

/** Returns the nearest distance that the slider offers. */
export function roundToDistanceStep(distanceKm: number): number {
  const roundedKm =
    Math.round(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM;
  return Math.min(Math.max(roundedKm, MIN_DISTANCE_KM), MAX_DISTANCE_KM);
}

export function convertToTrackFraction(distanceKm: number): number {
  const offsetKm = distanceKm - FREE_MAX_DISTANCE_KM;
  const kmPerTrack = offsetKm > 0 ? PAID_KM_PER_TRACK : FREE_KM_PER_TRACK;
  return FREE_TRACK_FRACTION + offsetKm / kmPerTrack;
}

/** Returns the distance at `trackFraction`, rounded to the slider's step. */
export function convertToDistanceKm(trackFraction: number): number {
  const offset = trackFraction - FREE_TRACK_FRACTION;
  const kmPerTrack = offset > 0 ? PAID_KM_PER_TRACK : FREE_KM_PER_TRACK;
  return roundToDistanceStep(FREE_MAX_DISTANCE_KM + offset * kmPerTrack);
}
