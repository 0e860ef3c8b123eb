import { selectUnits } from 'store/preferences/preferencesSlice';
import type { Units } from 'types/domain';
import {
  formatDistance,
  formatPace,
  formatShortDistance,
  formatSpeed,
  type Quantity,
} from 'utils/format';
import { useAppSelector } from './useStore';

export interface Formatters {
  units: Units;
  formatDistance(distanceKm: number, fractionDigits?: number): Quantity;
  formatShortDistance(distanceM: number): Quantity;
  formatSpeed(speedKmh: number): Quantity;
  formatPace(secondsPerKm: number): Quantity;
}

/** The formatters of `utils/format` that depend on the user's units. */
export function useFormat(): Formatters {
  const units = useAppSelector(selectUnits);
  return {
    units,
    formatDistance: (distanceKm, fractionDigits) =>
      formatDistance(distanceKm, units, fractionDigits),
    formatShortDistance: (distanceM) => formatShortDistance(distanceM, units),
    formatSpeed: (speedKmh) => formatSpeed(speedKmh, units),
    formatPace: (secondsPerKm) => formatPace(secondsPerKm, units),
  };
}
