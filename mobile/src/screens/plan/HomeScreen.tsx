import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastArea } from 'components/feedback/toastArea';
import { WalkMap } from 'components/map/WalkMap';
import { DroppedPinMenu } from 'components/plan/DroppedPinMenu';
import { GenerationNotice } from 'components/plan/GenerationNotice';
import { LocationDeniedDialog } from 'components/plan/LocationDeniedDialog';
import { PlanControls } from 'components/plan/PlanControls';
import { START_BAR_HEIGHT, StartBar } from 'components/plan/StartBar';
import { WalkOptionsRow } from 'components/plan/WalkOptionsRow';
import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { Notice } from 'components/ui/Notice';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useCurrentLocation } from 'hooks/plan/useCurrentLocation';
import { useGeneration } from 'hooks/plan/useGeneration';
import { useHomeMap } from 'hooks/plan/useHomeMap';
import { useStartPoint } from 'hooks/plan/useStartPoint';
import { selectCanAddStop, selectItinerary } from 'store/plan/itinerarySlice';
import { selectPlanOptions } from 'store/plan/planSlice';
import { SPACE } from 'theme';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const start = useStartPoint();
  const currentLocation = useCurrentLocation();
  const { mapProps, droppedPin, dismissPin, recentreMap } = useHomeMap();
  const generation = useGeneration();
  const { isGenerating, generateAndPreview } = generation;
  const canAddStop = useAppSelector(selectCanAddStop);
  const { end } = useAppSelector(selectItinerary);
  const { requestedKm } = useAppSelector(selectPlanOptions);
  const startBarBottom = insets.top + SPACE.x2 + START_BAR_HEIGHT;
  useToastArea({ top: startBarBottom + SPACE.x3, left: SPACE.x4 });

  function openStartSearch(): void {
    navigation.navigate('StartSearch');
  }

  function openPlaceSearch(): void {
    navigation.navigate('StartSearch', {
      placeRole: canAddStop ? 'stop' : 'end',
    });
  }

  function showCurrentLocation(): void {
    recentreMap();
    void currentLocation.chooseCurrentLocation();
  }

  return (
    <View style={styles.screen}>
      <WalkMap
        {...mapProps}
        insets={{ top: insets.top + START_BAR_HEIGHT, bottom: sheetHeight }}
      />
      <StartBar
        name={start.name}
        isLocating={start.status === 'locating'}
        onChangeStart={openStartSearch}
        onAddPlace={canAddStop || !end ? openPlaceSearch : undefined}
      />
      <IconButton
        variant='floating'
        icon='locate'
        label={t('home.useCurrentLocation')}
        onPress={showCurrentLocation}
        style={[styles.locateButton, { bottom: sheetHeight + SPACE.x4 }]}
      />
      <MapSheet
        isAboveTabBar
        maxRestingFraction={0.62}
        onHeightChange={setSheetHeight}
        footer={
          <>
            <WalkOptionsRow />
            {generation.isPreviewPending && (
              <Notice
                tone='info'
                icon='checkmark-circle'
                title={t('home.routeReady')}
                action={{
                  label: t('home.showRoute'),
                  onPress: generation.openPreview,
                }}
                onDismiss={generation.dismissPreview}
              />
            )}
            <GenerationNotice
              requestedKm={requestedKm}
              onRetry={generateAndPreview}
            />
            {start.status === 'missing' ? (
              <ActionButton
                icon='search'
                label={t('home.setStartManually')}
                onPress={openStartSearch}
              />
            ) : (
              <ActionButton
                label={t(isGenerating ? 'home.generating' : 'home.generate')}
                isBusy={isGenerating}
                isDisabled={start.status === 'locating'}
                onPress={() => generateAndPreview()}
              />
            )}
          </>
        }
      >
        <PlanControls />
      </MapSheet>
      {droppedPin && <DroppedPinMenu pin={droppedPin} onClose={dismissPin} />}
      <LocationDeniedDialog choice={currentLocation} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  locateButton: { position: 'absolute', right: SPACE.x4 },
});
