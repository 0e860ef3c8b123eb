import type { Coordinate } from 'types/geo';
import { GpxError } from './gpxError';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,](\d+))?\s*(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
/** Earlier times are placeholders, such as the epoch, that planners write. */
const MIN_TIME_MS = Date.UTC(1990, 0);
const MAX_TIME_MS = Date.UTC(3000, 0);
const MAX_QUOTED_LENGTH = 40;

function quoteValue(text: string | undefined): string {
  return JSON.stringify(text?.slice(0, MAX_QUOTED_LENGTH) ?? null);
}

/** Returns null unless `text` is a decimal number. */
export function parseDecimal(text = ''): number | null {
  return DECIMAL_PATTERN.test(text.trim())
    ? Number(text.replace(',', '.'))
    : null;
}

export function parseCoordinate(
  attributes: Partial<Record<string, string>>,
  lineNumber: number,
): Coordinate {
  const [lat, lon] = [attributes.lat, attributes.lon].map((text) =>
    parseDecimal(text),
  );
  if (
    lat === null ||
    lon === null ||
    Math.abs(lat) > 90 ||
    Math.abs(lon) > 180
  ) {
    throw new GpxError(
      'invalidCoordinate',
      `lat must be within 90 degrees and lon within 180, found ${quoteValue(attributes.lat)} and ${quoteValue(attributes.lon)}`,
      lineNumber,
    );
  }
  return { lat, lon };
}

/** Returns null for an empty or placeholder time. A time without a zone is UTC, as GPX specifies. */
export function parseTimeMs(text: string, lineNumber: number): number | null {
  if (text.trim() === '') return null;
  const [, date, time, fraction = '0', zoneHours, zoneMinutes = '00'] =
    TIME_PATTERN.exec(text.trim()) ?? [];
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const timeMs =
    Date.parse(`${date}T${time}${zone}`) +
    Math.round(Number(`0.${fraction}`) * 1000);
  if (!date || Number.isNaN(timeMs) || timeMs >= MAX_TIME_MS) {
    throw new GpxError(
      'invalidTime',
      `time must be ISO 8601, found ${quoteValue(text)}`,
      lineNumber,
    );
  }
  return timeMs < MIN_TIME_MS ? null : timeMs;
}
