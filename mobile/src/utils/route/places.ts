import { i18n } from 'i18n';
import type { Category, Route, Waypoint } from 'types/domain';
import { getOpeningStatus, listDayHours } from './openingHours';

/** A waypoint that the walker sees: a place of a category, or one that they asked for. */
export interface RoutePlace extends Waypoint {
  id: string;
  /** From 1, in walking order. */
  number: number;
  group: Category | 'stop';
  /** True for the end that the walker asked for. */
  isEnd: boolean;
}

export function listPlaces({
  waypoints,
  end,
}: Pick<Route, 'waypoints' | 'end'>): RoutePlace[] {
  const endWaypoint = end && waypoints.findLast(({ isRequired }) => isRequired);
  return waypoints
    .filter(({ category, isRequired }) => isRequired || category !== 'neutral')
    .map((waypoint, index) => ({
      ...waypoint,
      id: `place-${index + 1}`,
      number: index + 1,
      group: waypoint.category === 'neutral' ? 'stop' : waypoint.category,
      isEnd: waypoint === endWaypoint,
    }));
}

export function formatPlaceKind({ kind, group, isEnd }: RoutePlace): string {
  if (kind) return i18n.t(`placeKinds.${kind}`);
  if (group !== 'stop') return i18n.t(`categories.singular.${group}`);
  return i18n.t(isEnd ? 'routePlaces.end' : 'routePlaces.stop');
}

/** Returns "open until 22:00" or the like, or null if the hours are unknown. */
export function formatOpeningStatus(
  { schedule }: RoutePlace,
  arrivalMs: number,
): string | null {
  const status = schedule && getOpeningStatus(schedule, arrivalMs);
  if (!status || status.type === 'unknown') return null;
  return status.type === 'open'
    ? i18n.t('routePlaces.open', { time: status.closingTime })
    : i18n.t(`routePlaces.${status.type}`);
}

/** Returns "Today 09:00–17:00", the text of an unparsable schedule, or null without a schedule. */
export function formatDayHours(
  { schedule }: RoutePlace,
  timeMs: number,
): string | null {
  if (!schedule) return null;
  const hours = listDayHours(schedule, timeMs);
  if (!hours) return i18n.t('routePlaces.hours', { hours: schedule.text });
  return hours.length > 0
    ? i18n.t('routePlaces.hoursToday', { hours: hours.join(', ') })
    : i18n.t('routePlaces.closedToday');
}
