import { MAX_DISTANCE_ERROR_RATIO } from 'constants/limits';
import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import { useClockMs } from 'hooks/common/useClockMs';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectRequestedKm, selectStart } from 'store/plan/planSelectors';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import type { PreferredWalkOptions } from 'types/domain';
import { findDuskMs, isDark } from 'utils/daylight';
import { useAreaData, type AreaData } from './useAreaData';

const HOUR_MS = 3_600_000;

export type Daylight =
  | { status: 'unknown' | 'dark' | 'lightAllNight' }
  | { status: 'beforeDusk'; duskMs: number };

export interface WalkOptionsChoice extends AreaData {
  options: PreferredWalkOptions;
  daylight: Daylight;
  prefersLitStreets: boolean;
  changeOptions: (changes: Partial<PreferredWalkOptions>) => void;
}

/** The walk options, and what they mean at the start point now. */
export function useWalkOptions(): WalkOptionsChoice {
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectPreferences).walkOptions;
  const start = useAppSelector(selectStart);
  const requestedKm = useAppSelector(selectRequestedKm);
  const nowMs = useClockMs('minute');
  const areaData = useAreaData(start);

  // The server tests for darkness over the longest route that it may return.
  const longestKm = requestedKm * (1 + MAX_DISTANCE_ERROR_RATIO);
  const arrivalMs = nowMs + (longestKm / DEFAULT_WALKING_SPEED_KMH) * HOUR_MS;
  const isWalkDark = start !== null && isDark(start, nowMs, arrivalMs);

  function getDaylight(): Daylight {
    if (!start) return { status: 'unknown' };
    if (isDark(start, nowMs)) return { status: 'dark' };
    const duskMs = findDuskMs(start, nowMs);
    return duskMs === null
      ? { status: 'lightAllNight' }
      : { status: 'beforeDusk', duskMs };
  }

  return {
    ...areaData,
    options,
    daylight: getDaylight(),
    prefersLitStreets:
      options.lighting === 'always' ||
      (options.lighting === 'after_dark' && isWalkDark),
    changeOptions: (walkOptions) =>
      void dispatch(updatePreferences({ walkOptions })),
  };
}
