import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useFormat } from 'hooks/common/useFormat';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppDispatch } from 'hooks/common/useStore';
import { useCourse } from 'hooks/walk/useCourse';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { findReturnPath } from 'store/walk/walkCommands';
import type { Route } from 'types/domain';
import { buildRouteMarkers } from 'utils/routeMarkers';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';
import type { ActiveWalk } from 'walk/snapshot';
import { getBannerContent } from './bannerContent';
import { GuidanceBanner } from './GuidanceBanner';
import { LiveMapLayout } from './LiveMapLayout';
import { NavigationMetrics } from './NavigationMetrics';
import { WalkControls } from './WalkControls';

interface Props {
  route: Route;
  /** Null while the route waits for the location permission. */
  walk: ActiveWalk | null;
}

export function RouteGuidance({ route, walk }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { units } = useFormat();
  const { canTrack } = useTrackingPermission();
  const { status, traceChunks, notes } = walk ?? {};
  const position = status?.position ?? null;
  const { line, routeStatus, remainingGeometry } = useCourse(
    route,
    status?.route,
  );
  const isOffRoute = routeStatus.isOffRoute && status?.state === 'recording';
  const returnPath = (isOffRoute && walk?.returnPath) || undefined;
  const markers = useMemo(
    () => [...buildRouteMarkers(route), ...buildNoteMarkers(notes ?? [])],
    [route, notes],
  );

  return (
    <LiveMapLayout
      isSheetCompact={isOffRoute}
      centre={position ?? line.origin}
      mapContent={{
        // Off route, the way back may lead to a part that is already walked.
        plannedLine: isOffRoute ? line.geometry : remainingGeometry,
        position: position ?? undefined,
        heading: status?.courseDegrees ?? undefined,
        traceChunks,
        returnPath,
        markers,
      }}
      header={
        <GuidanceBanner
          {...getBannerContent({ status, canTrack, returnPath, units })}
        />
      }
      backButton={
        <IconButton
          variant='floating'
          icon='chevron-back'
          label={t('common.back')}
          onPress={goBack}
        />
      }
      footer={
        <>
          {isOffRoute && (
            <ActionButton
              icon='return-up-back'
              label={t('guidance.returnToRoute')}
              isBusy={walk?.isFindingReturnPath}
              onPress={() => dispatch(findReturnPath())}
            />
          )}
          {status && (
            <WalkControls
              status={status}
              onFinished={(walkId) =>
                navigation.replace('WalkSummary', { walkId })
              }
            />
          )}
        </>
      }
    >
      <NavigationMetrics
        speedKmh={status?.speedKmh ?? 0}
        distanceM={status?.distanceM ?? 0}
        totalKm={route.actualKm}
        routeStatus={routeStatus}
        isLoop={route.loop}
        hasStarted={walk !== null}
      />
    </LiveMapLayout>
  );
}
