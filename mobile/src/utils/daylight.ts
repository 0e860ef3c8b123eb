import { getPosition, getTimes } from 'suncalc';

import type { Coordinate } from 'types/geo';

const CIVIL_TWILIGHT_DEGREES = -6;
/** suncalc adds this to every altitude below the horizon; twilight is defined without it. */
const REFRACTION_DEGREES = 0.484;

function isDarkAt({ lat, lon }: Coordinate, timeMs: number): boolean {
  const { altitude } = getPosition(new Date(timeMs), lat, lon);
  return altitude - REFRACTION_DEGREES < CIVIL_TWILIGHT_DEGREES;
}

/**
 * Returns whether any instant from `startMs` to `endMs` falls outside civil twilight.
 * The sun is lowest at one of those or at solar midnight, in polar day and night too.
 */
export function isDark(
  coordinate: Coordinate,
  startMs: number,
  endMs = startMs,
): boolean {
  const { nadir } = getTimes(new Date(endMs), coordinate.lat, coordinate.lon);
  const midnightMs = Math.min(Math.max(nadir.getTime(), startMs), endMs);
  return [startMs, midnightMs, endMs].some((timeMs) =>
    isDarkAt(coordinate, timeMs),
  );
}

/** Returns the end of civil twilight on the solar day of `timeMs`, or null if that day has none. */
export function findDuskMs(
  { lat, lon }: Coordinate,
  timeMs: number,
): number | null {
  return getTimes(new Date(timeMs), lat, lon).dusk?.getTime() ?? null;
}
