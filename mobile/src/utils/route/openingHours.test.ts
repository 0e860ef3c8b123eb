import { buildDailySchedule } from 'test/describedRoute';
import type { Schedule } from 'types/domain';
import { getOpeningStatus, listDayHours } from './openingHours';

const SUNDAY_EVENING_MS = Date.parse('2026-06-07T23:00+03:00');
const MONDAY_NOON_MS = Date.parse('2026-06-01T12:00+03:00');

function buildSchedule(openMinutes: [number, number][]): Schedule {
  return {
    ...buildDailySchedule(9, 18),
    seasons: [{ firstDay: '01-01', openMinutes }],
  };
}

const SUNDAY_NIGHT_SCHEDULE = buildSchedule([
  [0, 120],
  [9840, 10080],
]);

describe('getOpeningStatus', () => {
  it('gives the closing time while open', () => {
    expect(getOpeningStatus(buildDailySchedule(9, 18), MONDAY_NOON_MS)).toEqual(
      {
        type: 'open',
        closingTime: '18:00',
        closesAtMs: Date.parse('2026-06-01T18:00+03:00'),
      },
    );
  });

  it('uses the time zone of the schedule', () => {
    const schedule = {
      ...buildDailySchedule(9, 18),
      timeZone: 'America/Vancouver',
    };

    expect(getOpeningStatus(schedule, MONDAY_NOON_MS).type).toBe('closed');
  });

  it('uses the season of the date', () => {
    const schedule = buildDailySchedule(9, 18);
    schedule.seasons!.push({ firstDay: '05-16', openMinutes: [] });

    expect(getOpeningStatus(schedule, MONDAY_NOON_MS).type).toBe('closed');
  });

  it('continues an interval over Sunday midnight', () => {
    expect(
      getOpeningStatus(SUNDAY_NIGHT_SCHEDULE, SUNDAY_EVENING_MS),
    ).toMatchObject({ closingTime: '02:00' });
  });

  it('gives no closing time for a place that never closes', () => {
    expect(
      getOpeningStatus(buildSchedule([[0, 10080]]), SUNDAY_EVENING_MS).type,
    ).toBe('openAllDay');
  });

  it.each([{ seasons: null }, { timeZone: 'Europe/Atlantis' }])(
    'is unknown with %j',
    (overrides) => {
      const schedule = { ...buildDailySchedule(9, 18), ...overrides };

      expect(getOpeningStatus(schedule, MONDAY_NOON_MS).type).toBe('unknown');
    },
  );
});

describe('listDayHours', () => {
  it('lists only the hours of that day', () => {
    expect(listDayHours(buildDailySchedule(9, 18), MONDAY_NOON_MS)).toEqual([
      '09:00–18:00',
    ]);
  });

  it('counts a night as part of the day on which it begins', () => {
    expect(listDayHours(SUNDAY_NIGHT_SCHEDULE, SUNDAY_EVENING_MS)).toEqual([
      '20:00–02:00',
    ]);
    expect(listDayHours(SUNDAY_NIGHT_SCHEDULE, MONDAY_NOON_MS)).toEqual([]);
  });

  it('limits an interval of several days to the day', () => {
    expect(listDayHours(buildSchedule([[0, 10080]]), MONDAY_NOON_MS)).toEqual([
      '00:00–24:00',
    ]);
  });
});
