import { i18n } from 'i18n';
import type { Route, Units, WarningType } from 'types/domain';
import type { Geometry } from 'types/geo';
import { isDark } from '../daylight';
import { formatShortDistance, joinQuantity } from '../format';
import {
  computeArrivalMs,
  judgeWarnings,
  type Departure,
  type JudgedWarning,
} from './warnings';

/** The most serious first. */
const WARNING_ORDER: WarningType[] = [
  'fast_road',
  'ford',
  'unlit',
  'closing',
  'steep',
  'steps',
  'soft_ground',
  'unknown_hours',
];
/** A shorter distance would be shown as zero. */
const MIN_SHOWN_DISTANCE_M = 10;

/** The warnings that share one line of text. */
export interface WarningGroup {
  id: string;
  type: WarningType;
  text: string;
  stretches: Geometry[];
}

function getGroupId({ type, name, closingTime }: JudgedWarning): string {
  const isAboutPlace = type === 'closing' || type === 'unknown_hours';
  return isAboutPlace ? [type, name, closingTime].join(':') : type;
}

/** A warning at a single point takes the segments on both sides, so that it has a line. */
function getStretch(
  geometry: Geometry,
  { startIndex, endIndex }: JudgedWarning,
): Geometry {
  const margin = startIndex === endIndex ? 1 : 0;
  return geometry.slice(
    Math.max(startIndex - margin, 0),
    endIndex + margin + 1,
  );
}

function getUnlitKey(
  { start, actualKm }: Route,
  departure: Departure,
): 'unlit' | 'unlitAtStart' | 'unlitAtFinish' {
  if (isDark(start, departure.departureMs)) return 'unlitAtStart';
  const finishMs = computeArrivalMs(departure, actualKm * 1000);
  return isDark(start, finishMs) ? 'unlitAtFinish' : 'unlit';
}

export function groupWarnings(
  route: Route,
  departure: Departure,
  units: Units,
): WarningGroup[] {
  function formatText(warnings: JudgedWarning[]): string {
    const [{ type, closingTime: time, name: ownName }] = warnings;
    const name = ownName ?? i18n.t('routeWarnings.unnamedWay');
    const totalM = warnings.reduce((sumM, item) => sumM + item.distanceM, 0);
    const distance = joinQuantity(
      formatShortDistance(Math.max(totalM, MIN_SHOWN_DISTANCE_M), units),
    );
    switch (type) {
      case 'steps':
      case 'ford':
        return i18n.t(`routeWarnings.${type}`, { count: warnings.length });
      case 'unlit':
        return i18n.t(`routeWarnings.${getUnlitKey(route, departure)}`, {
          distance,
        });
      case 'closing':
        return time
          ? i18n.t('routeWarnings.closing', { name, time })
          : i18n.t('routeWarnings.closed', { name });
      case 'unknown_hours':
        return i18n.t('routeWarnings.unknown_hours', { name });
      default:
        return i18n.t(`routeWarnings.${type}`, { distance });
    }
  }

  const judged = judgeWarnings(route, departure);
  const warnings = WARNING_ORDER.flatMap((type) =>
    judged.filter((warning) => warning.type === type),
  );
  return [...new Set(warnings.map(getGroupId))].map((id) => {
    const members = warnings.filter((warning) => getGroupId(warning) === id);
    return {
      id,
      type: members[0].type,
      text: formatText(members),
      stretches: members.map((warning) => getStretch(route.geometry, warning)),
    };
  });
}
