import { selectUnits } from 'store/preferences/preferencesSlice';
import type { Units } from 'types/domain';
import {
  formatDistance,
  formatPace,
  formatShortDistance,
  formatSpeed,
  joinQuantity,
  type Quantity,
} from 'utils/format';
import { useAppSelector } from './useStore';

export interface Formatters {
  units: Units;
  formatDistance(distanceKm: number, fractionDigits?: number): Quantity;
  /** "30 km" or "18.6 mi", for a limit that is a whole number of kilometres. */
  formatDistanceLimit(distanceKm: number): string;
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
    formatDistanceLimit: (distanceKm) =>
      joinQuantity(formatDistance(distanceKm, units, units === 'km' ? 0 : 1)),
    formatShortDistance: (distanceM) => formatShortDistance(distanceM, units),
    formatSpeed: (speedKmh) => formatSpeed(speedKmh, units),
    formatPace: (secondsPerKm) => formatPace(secondsPerKm, units),
  };
}
