import {
  DISTANCE_STEP_KM,
  FREE_MAX_DISTANCE_KM,
  MAX_DISTANCE_ERROR_RATIO,
  MAX_DISTANCE_KM,
  MIN_DISTANCE_KM,
} from 'constants/limits';
import type { Units } from 'types/domain';

export type ScaleUnit = Units | 'min';

/** One position of the slider. `amount` is a round number of the scale's unit. */
export interface ScaleStep {
  amount: number;
  distanceKm: number;
}

/** The size of a step within the free limit, and beyond it. */
const STEP_SIZES: Record<ScaleUnit, { free: number; paid: number }> = {
  km: { free: DISTANCE_STEP_KM, paid: DISTANCE_STEP_KM },
  mi: { free: 0.25, paid: 0.5 },
  min: { free: 5, paid: 15 },
};

/** The free distances take this fraction of the slider's track, so that each step is easy to hit. */
const FREE_TRACK_FRACTION = 0.4;

const FREE_KM_PER_TRACK =
  (FREE_MAX_DISTANCE_KM - MIN_DISTANCE_KM) / FREE_TRACK_FRACTION;
const PAID_KM_PER_TRACK =
  (MAX_DISTANCE_KM - FREE_MAX_DISTANCE_KM) / (1 - FREE_TRACK_FRACTION);

/** Returns the steps from the minimum to the maximum distance, in ascending order. */
export function buildScaleSteps(
  unit: ScaleUnit,
  kmPerUnit: number,
): ScaleStep[] {
  const { free, paid } = STEP_SIZES[unit];
  const stepCount = Math.ceil(MAX_DISTANCE_KM / kmPerUnit / free);
  return Array.from({ length: stepCount }, (_, index) => {
    const amount = (index + 1) * free;
    return { amount, distanceKm: Math.round(amount * kmPerUnit * 100) / 100 };
  }).filter(({ amount, distanceKm }) =>
    distanceKm <= FREE_MAX_DISTANCE_KM
      ? distanceKm >= MIN_DISTANCE_KM
      : distanceKm <= MAX_DISTANCE_KM && amount % paid === 0,
  );
}

/** Returns the step nearest to `distanceKm` among those of at most `maxKm`. */
export function findNearestStep(
  steps: ScaleStep[],
  distanceKm: number,
  maxKm = MAX_DISTANCE_KM,
): ScaleStep {
  const getErrorKm = (step: ScaleStep): number =>
    Math.abs(step.distanceKm - distanceKm);
  return steps
    .filter((step) => step.distanceKm <= maxKm)
    .reduce((nearest, step) =>
      getErrorKm(step) <= getErrorKm(nearest) ? step : nearest,
    );
}

/**
 * Returns the first step of at least `minimumKm`. A route may be longer than its request,
 * so the last step within `maxKm` takes precedence over a locked one if it is close enough.
 */
export function findSufficientStep(
  steps: ScaleStep[],
  minimumKm: number,
  maxKm: number,
): ScaleStep | undefined {
  const lastAllowed = findNearestStep(steps, maxKm, maxKm);
  const isWithinTolerance =
    minimumKm > lastAllowed.distanceKm &&
    minimumKm <= lastAllowed.distanceKm * (1 + MAX_DISTANCE_ERROR_RATIO);
  if (isWithinTolerance) return lastAllowed;
  return steps.find((step) => step.distanceKm >= minimumKm);
}

/** Returns the nearest distance that the server accepts. */
export function clampDistanceKm(distanceKm: number): number {
  return Math.min(Math.max(distanceKm, MIN_DISTANCE_KM), MAX_DISTANCE_KM);
}

export function convertToTrackFraction(distanceKm: number): number {
  const offsetKm = distanceKm - FREE_MAX_DISTANCE_KM;
  const kmPerTrack = offsetKm > 0 ? PAID_KM_PER_TRACK : FREE_KM_PER_TRACK;
  return FREE_TRACK_FRACTION + offsetKm / kmPerTrack;
}

export function convertToDistanceKm(trackFraction: number): number {
  const offset = trackFraction - FREE_TRACK_FRACTION;
  const kmPerTrack = offset > 0 ? PAID_KM_PER_TRACK : FREE_KM_PER_TRACK;
  return FREE_MAX_DISTANCE_KM + offset * kmPerTrack;
}
