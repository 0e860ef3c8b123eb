import dayjs from 'dayjs';

import { i18n } from 'i18n';
import type { Recording } from 'types/domain';

function getDayPart(
  hour: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** "Sunday morning walk". */
function formatWalkTitle(startedAt: string | number): string {
  const start = dayjs(startedAt);
  return i18n.t(`walkSummary.titles.${getDayPart(start.hour())}`, {
    weekday: start.format('dddd'),
  });
}

/** The walk's name, or its default title. */
export function getWalkTitle(recording: {
  name?: string | null;
  startedAt: string | number;
}): string {
  return recording.name ?? formatWalkTitle(recording.startedAt);
}

/** "09:12". */
export function formatTimeOfDay(timestamp: string | number): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "Sunday 10 January · 09:12 to 10:14", with the year if it is not that of `nowMs`. */
export function formatWalkPeriod(
  { startedAt, endedAt }: Pick<Recording, 'startedAt' | 'endedAt'>,
  nowMs: number,
): string {
  const start = dayjs(startedAt);
  return i18n.t('walkSummary.period', {
    date: start.format(
      start.isSame(nowMs, 'year') ? 'dddd D MMMM' : 'ddd D MMM YYYY',
    ),
    start: formatTimeOfDay(startedAt),
    end: formatTimeOfDay(endedAt ?? startedAt),
  });
}
