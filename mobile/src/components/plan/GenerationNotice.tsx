import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from 'api/failureMessage';
import { Notice } from 'components/ui/Notice';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useScaleFormat } from 'hooks/plan/useScaleFormat';
import { useDistanceUpgrade } from 'hooks/subscription/useDistanceUpgrade';
import {
  selectMaxDistanceKm,
  selectScaleSteps,
} from 'store/plan/planSelectors';
import { selectGenerationFailure } from 'store/plan/planSlice';
import type { RequestChanges } from 'types/plan';
import { findSufficientStep } from 'utils/distanceScale';
import { CoveredAreaButtons } from './CoveredAreaButtons';
import { NoStepFreeRouteNotice } from './NoStepFreeRouteNotice';
import { UnreachablePlaceNotice } from './UnreachablePlaceNotice';

interface Props {
  /** The distance that the screen generates for. */
  requestedKm: number;
  /** Repeats the generation, with `changes` or after a purchase has lifted the distance limit. */
  onRetry: (changes?: RequestChanges) => void;
}

/** Explains why the last generation failed, and what to do next. */
export function GenerationNotice({
  requestedKm,
  onRetry,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failure = useAppSelector(selectGenerationFailure);
  const steps = useAppSelector(selectScaleSteps);
  const maxKm = useAppSelector(selectMaxDistanceKm);
  const { formatStep } = useScaleFormat();
  const sufficientStep = failure?.minimumKm
    ? findSufficientStep(steps, failure.minimumKm, maxKm)
    : undefined;
  const retryWith = (changes: RequestChanges): void =>
    onRetry({ ...failure?.changes, ...changes });
  const openPaywall = useDistanceUpgrade(
    sufficientStep?.distanceKm ?? requestedKm,
    onRetry,
  );
  const paywallAction = {
    label: t('generation.seePlans'),
    onPress: openPaywall,
  };

  function renderTooShortNotice(): ReactElement {
    if (!sufficientStep) {
      return (
        <Notice
          tone='caution'
          title={t('generation.tooFar')}
          detail={t('generation.tooFarDetail')}
        />
      );
    }
    const { distanceKm } = sufficientStep;
    const length = formatStep(sufficientStep);
    return distanceKm > maxKm ? (
      <Notice
        tone='info'
        icon='lock-closed'
        title={t('generation.tooShortLocked', { length })}
        action={paywallAction}
      />
    ) : (
      <Notice
        tone='caution'
        title={t('generation.tooShort')}
        action={{
          label: t('generation.lengthen', { length }),
          onPress: () => retryWith({ requestedKm: distanceKm }),
        }}
      />
    );
  }

  if (!failure) return null;
  if (failure.unreachablePlace) {
    return <UnreachablePlaceNotice place={failure.unreachablePlace} />;
  }

  switch (failure.code) {
    case 'distance_too_short':
      return renderTooShortNotice();
    case 'no_step_free_route':
      return (
        <NoStepFreeRouteNotice
          start={failure.start ?? null}
          onAllowSteps={() => retryWith({ allowsSteps: true })}
        />
      );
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
          action={paywallAction}
        />
      );
    default:
      return <Notice tone='error' title={getFailureMessage(failure.code)} />;
  }
}
