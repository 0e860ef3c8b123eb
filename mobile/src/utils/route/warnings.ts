import type { Route, RouteWarning, ScheduledRange } from 'types/domain';
import { isDark } from '../daylight';
import { computeCumulativeDistancesM } from '../geo';
import { getOpeningStatus } from './openingHours';

/** A way or place that closes within this time of the walker leaving it is about to close. */
const CLOSING_MARGIN_MS = 30 * 60_000;
const MS_PER_HOUR = 3_600_000;

export interface Departure {
  departureMs: number;
  speedKmh: number;
}

export interface JudgedWarning extends Omit<RouteWarning, 'closesAt'> {
  /** Of a `closing` warning: "HH:mm" in the route's time zone, or absent if closed on arrival. */
  closingTime?: string;
}

export function computeArrivalMs(
  { departureMs, speedKmh }: Departure,
  offsetM: number,
): number {
  return departureMs + (offsetM / 1000 / speedKmh) * MS_PER_HOUR;
}

function listUnlitWarnings(
  route: Route,
  departure: Departure,
): JudgedWarning[] {
  const warnings: JudgedWarning[] = [];
  for (const section of route.sections ?? []) {
    if (section.isLit !== false) continue;
    const { startIndex, endIndex, distanceM } = section;
    const previous = warnings.at(-1);
    if (previous?.endIndex === startIndex) {
      previous.endIndex = endIndex;
      previous.distanceM += distanceM;
    } else {
      warnings.push({ type: 'unlit', startIndex, endIndex, distanceM });
    }
  }
  const finishMs = computeArrivalMs(departure, route.actualKm * 1000);
  const needsLighting =
    route.options?.lighting === 'always' ||
    isDark(route.start, departure.departureMs, finishMs);
  return needsLighting ? warnings : [];
}

function listScheduledWaypoints(
  { waypoints }: Route,
  offsetsM: number[],
): ScheduledRange[] {
  return waypoints.flatMap(({ name, schedule, offsetM }) => {
    if (!schedule || typeof offsetM !== 'number') return [];
    const gapsM = offsetsM.map((pointM) => Math.abs(pointM - offsetM));
    const index = gapsM.indexOf(gapsM.reduce((a, b) => Math.min(a, b)));
    return [{ startIndex: index, endIndex: index, name, schedule }];
  });
}

function listClosingWarnings(
  route: Route,
  departure: Departure,
): JudgedWarning[] {
  const offsetsM = computeCumulativeDistancesM(route.geometry);
  return [
    ...(route.scheduledRanges ?? []),
    ...listScheduledWaypoints(route, offsetsM),
  ].flatMap(({ schedule, ...range }) => {
    const [startM, endM] = [
      offsetsM[range.startIndex],
      offsetsM[range.endIndex],
    ];
    const warning: JudgedWarning = {
      ...range,
      type: 'closing',
      distanceM: endM - startM,
    };
    const status = getOpeningStatus(
      schedule,
      computeArrivalMs(departure, startM),
    );
    if (status.type === 'closed') return [warning];
    const deadlineMs = computeArrivalMs(departure, endM) + CLOSING_MARGIN_MS;
    return status.type === 'open' && status.closesAtMs < deadlineMs
      ? [{ ...warning, closingTime: status.closingTime }]
      : [];
  });
}

/**
 * Returns the warnings that hold for `departure`, in walking order. The stored `unlit` and
 * `closing` warnings held for the time of generation, so they are computed again.
 */
export function judgeWarnings(
  route: Route,
  departure: Departure,
): JudgedWarning[] {
  return [
    ...(route.warnings ?? []).filter(
      ({ type }) => type !== 'unlit' && type !== 'closing',
    ),
    ...listUnlitWarnings(route, departure),
    ...listClosingWarnings(route, departure),
  ].sort((left, right) => left.startIndex - right.startIndex);
}
