import type { Schedule } from 'types/domain';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

type Interval = [fromMinute: number, untilMinute: number];

/** Times are "HH:mm" in the schedule's own time zone. */
export type OpeningStatus =
  | { type: 'unknown' }
  | { type: 'closed' }
  | { type: 'openAllDay' }
  | { type: 'open'; closingTime: string; closesAtMs: number };

interface LocalWeek {
  /** Minutes since Monday 00:00. */
  minute: number;
  /** An interval that continues over Sunday midnight extends beyond the week at both ends. */
  intervals: Interval[];
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

/** Returns null for a `timeZone` that is newer than the phone's time zone database. */
function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Returns the date whose UTC fields are the wall-clock time of `timeMs` in `timeZone`. */
function getWallClock(timeMs: number, timeZone: string): Date | null {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createFormat(timeZone));
  }
  const parts = formatsByTimeZone.get(timeZone)?.formatToParts(timeMs);
  if (!parts) return null;
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  return new Date(Date.UTC(year, month - 1, day, hour, minute));
}

function joinOverWeekBoundary(intervals: Interval[]): Interval[] {
  const [first, last] = [intervals[0], intervals.at(-1)];
  if (first?.[0] !== 0 || last?.[1] !== MINUTES_PER_WEEK) return intervals;
  return intervals.map(([from, until]) => [
    from === 0 ? last[0] - MINUTES_PER_WEEK : from,
    until === MINUTES_PER_WEEK ? until + first[1] : until,
  ]);
}

function getLocalWeek(schedule: Schedule, timeMs: number): LocalWeek | null {
  const wallClock = getWallClock(timeMs, schedule.timeZone);
  if (!wallClock) return null;
  const monthAndDay = wallClock.toISOString().slice(5, 10);
  const season = schedule.seasons?.findLast(
    ({ firstDay }) => firstDay <= monthAndDay,
  );
  if (!season) return null;
  return {
    minute:
      ((wallClock.getUTCDay() + 6) % 7) * MINUTES_PER_DAY +
      wallClock.getUTCHours() * 60 +
      wallClock.getUTCMinutes(),
    intervals: joinOverWeekBoundary(season.openMinutes),
  };
}

function formatMinute(minute: number): string {
  return new Date(minute * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export function getOpeningStatus(
  schedule: Schedule,
  timeMs: number,
): OpeningStatus {
  const week = getLocalWeek(schedule, timeMs);
  if (!week) return { type: 'unknown' };
  const interval = week.intervals.find(
    ([from, until]) => from <= week.minute && week.minute < until,
  );
  if (!interval) return { type: 'closed' };
  const openMinuteCount = interval[1] - week.minute;
  if (openMinuteCount >= MINUTES_PER_DAY) return { type: 'openAllDay' };
  return {
    type: 'open',
    closingTime: formatMinute(interval[1]),
    closesAtMs:
      (Math.floor(timeMs / MS_PER_MINUTE) + openMinuteCount) * MS_PER_MINUTE,
  };
}

/**
 * Returns the hours, such as "09:00–17:00", that begin on the local day of `timeMs`
 * or are in force at `timeMs`. Returns null for an unparsable `schedule`.
 */
export function listDayHours(
  schedule: Schedule,
  timeMs: number,
): string[] | null {
  const week = getLocalWeek(schedule, timeMs);
  if (!week) return null;
  const dayStart = week.minute - (week.minute % MINUTES_PER_DAY);
  const dayEnd = dayStart + MINUTES_PER_DAY;
  return week.intervals
    .filter(
      ([from, until]) =>
        from < dayEnd && (from >= dayStart || until > week.minute),
    )
    .map(([from, until]) => {
      const isMultiDay = until - from >= MINUTES_PER_DAY;
      const fromText = formatMinute(
        isMultiDay ? Math.max(from, dayStart) : from,
      );
      const untilText =
        isMultiDay && until >= dayEnd ? '24:00' : formatMinute(until);
      return `${fromText}–${untilText}`;
    });
}
