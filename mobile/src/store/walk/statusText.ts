import { i18n } from 'i18n';
import type { LiveActivityContent } from 'services/liveActivity/liveActivity';
import type { RouteStatus, TrackerStatus } from 'tracking/trackerStatus';
import type { Units } from 'types/domain';
import { formatDistance, formatStopwatch, joinQuantity } from 'utils/format';
import type { ActiveWalk } from 'walk/snapshot';

/** The live activity's Swift views split the subtitle into columns at this text. */
const METRIC_SEPARATOR = ' · ';

export function getRouteFraction({ lengthM, remainingM }: RouteStatus): number {
  return Math.max(1 - remainingM / lengthM, 0);
}

export function describeWalkState(
  { state, isRiding, route }: TrackerStatus,
  isHeadingBack = false,
): string {
  if (state === 'recording' && isRiding) return i18n.t('walk.states.riding');
  if (state !== 'recording' || !route) return i18n.t(`walk.states.${state}`);
  if (route.hasArrived) return i18n.t('walk.states.arrived');
  if (route.isOffRoute) return i18n.t('walk.states.offRoute');
  if (route.isWrongWay) return i18n.t('walk.states.wrongWay');
  return i18n.t(isHeadingBack ? 'headBack.state' : 'walk.states.navigating');
}

/** "34:08 · 2.75 km · 1.2 km left". */
export function describeWalkMetrics(
  { elapsedMs, distanceM, route }: TrackerStatus,
  units: Units,
): string {
  const metrics = [
    formatStopwatch(elapsedMs / 1000),
    joinQuantity(formatDistance(distanceM / 1000, units, 2)),
  ];
  if (route) {
    const distance = joinQuantity(
      formatDistance(route.remainingM / 1000, units),
    );
    metrics.push(i18n.t('walk.distanceLeft', { distance }));
  }
  return metrics.join(METRIC_SEPARATOR);
}

export function buildLiveActivityContent(
  { status, headBack }: ActiveWalk,
  units: Units,
): LiveActivityContent {
  return {
    title: describeWalkState(status, headBack !== null),
    subtitle: describeWalkMetrics(status, units),
    progress: status.route && getRouteFraction(status.route),
  };
}
