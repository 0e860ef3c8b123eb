import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteStar } from 'components/library/FavouriteStar';
import { FLOATING_BUTTON_INSET } from 'components/map/mapAppearance';
import { WalkMap } from 'components/map/WalkMap';
import { GenerationNotice } from 'components/plan/GenerationNotice';
import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { Notice } from 'components/ui/Notice';
import { useGoBack } from 'hooks/common/useGoBack';
import { useGpxExport } from 'hooks/library/useGpxExport';
import { useFitCamera } from 'hooks/map/useFitCamera';
import { useStartNavigation } from 'hooks/walk/useStartNavigation';
import { SPACE } from 'theme';
import type { Route } from 'types/domain';
import { clampDistanceKm } from 'utils/distanceScale';
import { buildRouteMarkers } from 'utils/routeMarkers';
import { RouteMetrics } from './RouteMetrics';
import { WaypointGroups } from './WaypointGroups';

interface Props {
  route: Route;
  isFromFavourite: boolean;
  isRegenerating: boolean;
  onRegenerate: () => void;
}

export function RoutePreview({
  route,
  isFromFavourite,
  isRegenerating,
  onRegenerate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const startNavigation = useStartNavigation();
  const { exportRoute } = useGpxExport();
  const cameraProps = useFitCamera(route.id, route.geometry);
  const [sheetHeight, setSheetHeight] = useState(0);
  const controlsTop = insets.top + SPACE.x2;

  return (
    <View style={styles.screen}>
      <WalkMap
        {...cameraProps}
        insets={{
          top: controlsTop + FLOATING_BUTTON_INSET,
          bottom: sheetHeight,
        }}
        plannedLine={route.geometry}
        markers={buildRouteMarkers(route)}
      />
      <View style={[styles.controls, { top: controlsTop }]}>
        <IconButton
          variant='floating'
          icon='chevron-back'
          label={t('common.back')}
          onPress={goBack}
        />
        <IconButton
          variant='floating'
          icon='share-outline'
          label={t('routePreview.export')}
          onPress={() => exportRoute(route)}
        />
      </View>
      <MapSheet
        maxRestingFraction={0.52}
        onHeightChange={setSheetHeight}
        footer={
          <>
            <GenerationNotice
              requestedKm={clampDistanceKm(route.requestedKm)}
              onRetry={onRegenerate}
            />
            <View style={styles.actions}>
              <FavouriteStar route={route} />
              <ActionButton
                variant='secondary'
                icon='shuffle'
                label={t('routePreview.regenerate')}
                isBusy={isRegenerating}
                onPress={onRegenerate}
                style={styles.action}
              />
              <ActionButton
                icon='navigate'
                label={t('routePreview.start')}
                isDisabled={isRegenerating}
                isThrottled
                onPress={() => startNavigation(route)}
                style={styles.startAction}
              />
            </View>
          </>
        }
      >
        <AppText role='heading' variant='sheetTitle' numberOfLines={2}>
          {route.name}
        </AppText>
        <RouteMetrics route={route} isFromFavourite={isFromFavourite} />
        {!route.hasPreferenceMatch && (
          <Notice
            tone='info'
            title={t('routePreview.noMatch')}
            detail={t('routePreview.noMatchDetail')}
          />
        )}
        <WaypointGroups route={route} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  action: { flexGrow: 1 },
  startAction: { flexGrow: 4 },
});
