import { i18n } from 'i18n';
import type { Rejoin, TrackerStatus } from 'tracking/trackerStatus';
import type { GlyphName } from 'types/common';
import type { Units } from 'types/domain';
import type { MapReturnPath } from 'types/map';
import { formatShortDistance, joinQuantity } from 'utils/format';
import {
  describeFollowingTurn,
  describeHazard,
  describeTurn,
} from 'store/walk/directionText';
import type { UpcomingTurn } from 'walk/returnPath';
import type { ActiveWalk } from 'walk/snapshot';
import type { TurnShape } from './TurnArrow';

/** A shorter distance would be rounded to 0 m. */
const MIN_SHOWN_TURN_DISTANCE_M = 5;

export interface BannerContent {
  tone: 'guiding' | 'alert' | 'idle';
  icon: GlyphName | TurnShape;
  title: string;
  detail: string;
  /** A second message, in a strip under the first. */
  footnote?: string;
  /** The hazards ahead, in the same strip. */
  warnings?: string[];
}

interface BannerInput {
  /** Missing until the walk starts. */
  status: TrackerStatus | undefined;
  canTrack: boolean;
  returnPath: MapReturnPath | undefined;
  returnTurn?: UpcomingTurn | null;
  headBack?: ActiveWalk['headBack'];
  units: Units;
}

function describeReturnPath(returnPath: MapReturnPath | undefined): string {
  if (!returnPath) return i18n.t('guidance.banner.offRouteDetail');
  return i18n.t(
    `guidance.banner.${returnPath.isDirect ? 'directLine' : 'pathBack'}`,
  );
}

function describeRejoin(
  rejoin: Rejoin | null,
  units: Units,
): string | undefined {
  if (!rejoin?.skippedM) return undefined;
  return i18n.t(
    `guidance.banner.${rejoin.skippedM > 0 ? 'skips' : 'repeats'}`,
    {
      distance: joinQuantity(
        formatShortDistance(Math.abs(rejoin.skippedM), units),
      ),
    },
  );
}

function describeReturnTurn(
  { turn, distanceM }: UpcomingTurn,
  units: Units,
): string {
  return i18n.t('guidance.banner.returnTurn', {
    turn: describeTurn(turn),
    distance: joinQuantity(formatShortDistance(distanceM, units)),
  });
}

export function getBannerContent({
  status,
  canTrack,
  returnPath,
  returnTurn,
  headBack,
  units,
}: BannerInput): BannerContent {
  if (!canTrack) {
    return {
      tone: 'idle',
      icon: 'location-outline',
      title: i18n.t('guidance.banner.unavailable'),
      detail: i18n.t('guidance.banner.unavailableDetail'),
    };
  }
  if (status?.state === 'paused') {
    return {
      tone: 'idle',
      icon: 'pause',
      title: i18n.t('walk.states.paused'),
      detail: i18n.t('guidance.banner.pausedDetail'),
    };
  }
  if (!status?.route || !status.position) {
    return {
      tone: 'idle',
      icon: 'locate',
      title: i18n.t('guidance.banner.searching'),
      detail: i18n.t('guidance.banner.searchingDetail'),
    };
  }

  const {
    hasArrived,
    isOffRoute,
    isWrongWay,
    rejoin,
    nextTurn,
    nextTurnDistanceM,
    followingTurn,
    hazardTypes,
  } = status.route;
  if (hasArrived) {
    return {
      tone: 'guiding',
      icon: 'checkmark-circle',
      title: i18n.t('walk.states.arrived'),
      detail: i18n.t('guidance.banner.arrivedDetail'),
    };
  }
  if (status.isRiding) {
    return {
      tone: 'idle',
      icon: 'bus',
      title: i18n.t('guidance.banner.riding'),
      detail: i18n.t('guidance.banner.ridingDetail'),
    };
  }
  if (headBack === 'directLine') {
    return {
      tone: 'guiding',
      icon: 'compass',
      title: joinQuantity(formatShortDistance(status.route.remainingM, units)),
      detail: i18n.t('headBack.directBanner'),
    };
  }
  if (isOffRoute) {
    return {
      tone: 'alert',
      icon: 'warning',
      title: i18n.t('walk.states.offRoute'),
      detail: describeReturnPath(returnPath),
      footnote:
        [
          returnTurn && describeReturnTurn(returnTurn, units),
          !headBack && describeRejoin(rejoin, units),
        ]
          .filter(Boolean)
          .join('\n') || undefined,
    };
  }
  if (isWrongWay) {
    return {
      tone: 'alert',
      icon: { type: 'turn_around' },
      title: i18n.t('walk.states.wrongWay'),
      detail: i18n.t('guidance.banner.wrongWayDetail'),
    };
  }
  return {
    tone: 'guiding',
    icon: nextTurn ?? 'flag',
    title:
      nextTurn && nextTurnDistanceM < MIN_SHOWN_TURN_DISTANCE_M
        ? i18n.t('guidance.banner.now')
        : joinQuantity(formatShortDistance(nextTurnDistanceM, units)),
    detail: nextTurn
      ? describeTurn(nextTurn)
      : i18n.t('guidance.banner.lastLeg'),
    footnote:
      nextTurn && followingTurn
        ? describeFollowingTurn(followingTurn, nextTurn)
        : undefined,
    warnings: hazardTypes.map(describeHazard),
  };
}
