import { i18n } from 'i18n';
import type { Units } from 'types/domain';

export interface Quantity {
  value: string;
  unit: string;
}

export const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

const METRES_PER_FOOT = 0.3048;
const MAX_SHORT_DISTANCE = 1000;
/** In kilometres or miles. One decimal cannot show a shorter distance. */
const MIN_DECIMAL_DISTANCE = 0.1;
const MAX_PACE_SECONDS = 100 * 60;
const UNKNOWN_PACE = '–:––';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function convertToShortUnit(distanceM: number, units: Units): number {
  return units === 'km' ? distanceM : distanceM / METRES_PER_FOOT;
}

/** Without `fractionDigits`: one decimal, or whole metres or feet below a tenth of the unit. */
export function formatDistance(
  distanceKm: number,
  units: Units,
  fractionDigits?: number,
): Quantity {
  const distance = distanceKm / KM_PER_UNIT[units];
  const isShort = distance > 0 && distance < MIN_DECIMAL_DISTANCE;
  if (isShort && fractionDigits === undefined) {
    return {
      value: convertToShortUnit(distanceKm * 1000, units).toFixed(0),
      unit: i18n.t(`units.shortDistance.${units}`),
    };
  }
  return {
    value: distance.toFixed(fractionDigits ?? 1),
    unit: i18n.t(`units.distance.${units}`),
  };
}

/** Metres or feet in tens; kilometres or miles from 1,000 of those. */
export function formatShortDistance(distanceM: number, units: Units): Quantity {
  const length = convertToShortUnit(distanceM, units);
  const roundedLength = Math.round(length / 10) * 10;
  if (roundedLength >= MAX_SHORT_DISTANCE) {
    return formatDistance(distanceM / 1000, units);
  }
  return {
    value: String(roundedLength),
    unit: i18n.t(`units.shortDistance.${units}`),
  };
}

/** Whole metres or feet. */
export function formatHeight(heightM: number, units: Units): Quantity {
  return {
    value: String(Math.round(convertToShortUnit(heightM, units))),
    unit: i18n.t(`units.shortDistance.${units}`),
  };
}

export function formatSpeed(speedKmh: number, units: Units): Quantity {
  return {
    value: (speedKmh / KM_PER_UNIT[units]).toFixed(1),
    unit: i18n.t(`units.speed.${units}`),
  };
}

/** Shows dashes for a pace that is zero, not finite or too slow to be a walk. */
export function formatPace(secondsPerKm: number, units: Units): Quantity {
  const seconds = Math.round(secondsPerKm * KM_PER_UNIT[units]);
  const isKnown = seconds > 0 && seconds < MAX_PACE_SECONDS;
  return {
    value: isKnown
      ? `${Math.floor(seconds / 60)}:${padNumber(seconds % 60)}`
      : UNKNOWN_PACE,
    unit: i18n.t(`units.pace.${units}`),
  };
}

/** "34:08" or "1:02:05". */
export function formatStopwatch(durationSeconds: number): string {
  const seconds = Math.floor(durationSeconds);
  const hours = Math.floor(seconds / 3600);
  const minutesAndSeconds = `${padNumber(Math.floor(seconds / 60) % 60)}:${padNumber(seconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "24 s", "38 min" or "1:02 h", for a metric. */
export function formatDuration(durationMinutes: number): Quantity {
  const seconds = Math.round(durationMinutes * 60);
  if (seconds > 0 && seconds < 60) {
    return { value: String(seconds), unit: i18n.t('units.seconds') };
  }
  const minutes = Math.round(durationMinutes);
  if (minutes < 60) {
    return { value: String(minutes), unit: i18n.t('units.minutes') };
  }
  return {
    value: `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`,
    unit: i18n.t('units.hours'),
  };
}

/** "38 min", "2 h" or "1 h 3 min", for a sentence. */
export function formatDurationText(durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return joinQuantity(formatDuration(durationMinutes));
  if (minutes === 0) return `${hours} ${i18n.t('units.hours')}`;
  return i18n.t('units.hoursAndMinutes', { hours, minutes });
}

export function formatPercentage(ratio: number): Quantity {
  return {
    value: String(Math.round(ratio * 100)),
    unit: i18n.t('units.percent'),
  };
}
