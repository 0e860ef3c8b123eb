import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeadBackButton } from 'components/headBack/HeadBackButton';
import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useFormat } from 'hooks/common/useFormat';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppDispatch } from 'hooks/common/useStore';
import { useCourse } from 'hooks/walk/useCourse';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { useWalkMarkers } from 'hooks/walk/useWalkMarkers';
import { findReturnPath } from 'store/walk/walkCommands';
import { SPACE } from 'theme';
import type { Route } from 'types/domain';
import { getDestinationKind } from 'utils/walk/destination';
import type { FollowedRoute } from 'walk/headBack';
import type { ActiveWalk } from 'walk/snapshot';
import { getBannerContent } from './bannerContent';
import { GuidanceBanner } from './GuidanceBanner';
import { LiveMapLayout } from './LiveMapLayout';
import { NavigationMetrics } from './NavigationMetrics';
import { WalkControls } from './WalkControls';

interface Props {
  route: FollowedRoute;
  plannedRoute: Route | null;
  /** Null while the route waits for the location permission. */
  walk: ActiveWalk | null;
}

export function RouteGuidance({
  route,
  plannedRoute,
  walk,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { units } = useFormat();
  const { canTrack } = useTrackingPermission();
  const { status, traceChunks, headBack, returnTurn } = walk ?? {};
  const position = status?.position ?? null;
  const { line, routeStatus, remainingGeometry } = useCourse(
    route,
    status?.route,
  );
  const isOffRoute = routeStatus.isOffRoute && status?.state === 'recording';
  const isDirectLine = headBack === 'directLine';
  const { geometry: returnGeometry, isDirect = false } =
    ((isOffRoute || isDirectLine) && walk?.returnPath) || {};
  // Each snapshot has a new object, which would redraw an unchanged path.
  const returnPath = useMemo(
    () => returnGeometry && { geometry: returnGeometry, isDirect },
    [returnGeometry, isDirect],
  );
  // Off route, the way back may lead to a part that is already walked.
  const plannedLine = isOffRoute ? line.geometry : remainingGeometry;
  const markers = useWalkMarkers(route, walk);

  return (
    <LiveMapLayout
      isSheetCompact={isOffRoute}
      centre={position ?? line.origin}
      offlineRoute={plannedRoute}
      mapContent={{
        plannedLine: isDirectLine ? undefined : plannedLine,
        position: position ?? undefined,
        heading: status?.courseDegrees ?? undefined,
        traceChunks,
        returnPath,
        markers,
      }}
      header={
        <GuidanceBanner
          {...getBannerContent({
            status,
            canTrack,
            returnPath,
            returnTurn,
            headBack,
            units,
          })}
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
      mapButton={
        canTrack &&
        position &&
        !isOffRoute &&
        !routeStatus.hasArrived && (
          <HeadBackButton
            isHeadingBack={Boolean(headBack) && !routeStatus.isWrongWay}
            isSuggested={routeStatus.isWrongWay}
          />
        )
      }
      footer={
        <>
          {isOffRoute && (
            <View style={styles.row}>
              <ActionButton
                icon='return-up-back'
                label={t('guidance.returnToRoute')}
                isBusy={walk?.isFindingReturnPath}
                onPress={() => dispatch(findReturnPath())}
                style={styles.returnButton}
              />
              <HeadBackButton isInFooter isHeadingBack={Boolean(headBack)} />
            </View>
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
        isLoop={getDestinationKind(plannedRoute) === 'start'}
        hasStarted={walk !== null}
      />
    </LiveMapLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  returnButton: { flexGrow: 1 },
});
