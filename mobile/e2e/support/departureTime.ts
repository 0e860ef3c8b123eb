import dayjs from 'dayjs';

const DEPARTURE_HOUR = Number(process.env.WEND_DEPARTURE_HOUR ?? 12);

/** Darkness and opening hours change a route, so tests request it for a fixed hour of today. */
export function getFixedDepartureTime(): string {
  return dayjs().startOf('day').hour(DEPARTURE_HOUR).toISOString();
}

/** Returns the time until the next local `hour`. */
export function computeDelayUntilHourMs(hour: number): number {
  const today = dayjs().startOf('day').hour(hour);
  return (today.isAfter() ? today : today.add(1, 'day')).diff();
}
