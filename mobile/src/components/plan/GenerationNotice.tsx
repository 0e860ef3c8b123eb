import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useDistanceUpgrade } from 'hooks/subscription/useDistanceUpgrade';
import { getFailureMessage } from 'api/failureMessage';
import { selectGenerationFailure } from 'store/plan/planSlice';
import { CoveredAreaButtons } from './CoveredAreaButtons';

interface Props {
  /** The distance that the screen generates for. */
  requestedKm: number;
  /** Repeats the generation, after a purchase has lifted the distance limit. */
  onRetry: () => void;
}

/** Explains why the last generation failed, and what to do next. */
export function GenerationNotice({
  requestedKm,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failure = useAppSelector(selectGenerationFailure);
  const openPaywall = useDistanceUpgrade(requestedKm, onRetry);

  switch (failure) {
    case null:
      return null;
    case 'offline':
      return (
        <Notice
          tone='caution'
          icon='cloud-offline'
          title={t('generation.offline')}
          action={{
            label: t('generation.openFavourites'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Favourites' }),
          }}
        />
      );
    case 'no_route_found':
      return <Notice tone='caution' title={t('generation.noFit')} />;
    case 'region_too_small':
      return (
        <Notice
          tone='caution'
          title={t('generation.noFit')}
          detail={t('generation.regionTooSmall')}
        />
      );
    case 'outside_coverage':
      return (
        <>
          <Notice
            tone='caution'
            icon='map'
            title={t('generation.outsideCoverage')}
            detail={t('generation.coveredAreas')}
          />
          <CoveredAreaButtons />
        </>
      );
    case 'no_walkable_way':
      return (
        <Notice
          tone='caution'
          title={t('generation.noWalkableWay')}
          detail={t('generation.noWalkableWayDetail')}
        />
      );
    case 'distance_limit_exceeded':
      return (
        <Notice
          tone='info'
          icon='lock-closed'
          title={t('generation.distanceLimit')}
          action={{
            label: t('generation.seePlans'),
            onPress: openPaywall,
          }}
        />
      );
    default:
      return <Notice tone='error' title={getFailureMessage(failure)} />;
  }
}
