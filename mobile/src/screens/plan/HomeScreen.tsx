import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastArea } from 'components/feedback/toastArea';
import { WalkMap } from 'components/map/WalkMap';
import { GenerationNotice } from 'components/plan/GenerationNotice';
import { LocationRefusalDialog } from 'components/plan/LocationRefusalDialog';
import { START_BAR_HEIGHT, StartBar } from 'components/plan/StartBar';
import { WalkOptions } from 'components/plan/WalkOptions';
import { ActionButton } from 'components/ui/ActionButton';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useCurrentLocation } from 'hooks/plan/useCurrentLocation';
import { useGeneration } from 'hooks/plan/useGeneration';
import { useHomeMap } from 'hooks/plan/useHomeMap';
import { useStartPoint } from 'hooks/plan/useStartPoint';
import { selectPlanOptions } from 'store/plan/planSlice';
import { SPACE } from 'theme';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const start = useStartPoint();
  const currentLocation = useCurrentLocation();
  const { mapProps, recentreMap } = useHomeMap();
  const { isGenerating, generateAndPreview } = useGeneration();
  const { requestedKm } = useAppSelector(selectPlanOptions);
  const startBarBottom = insets.top + SPACE.x2 + START_BAR_HEIGHT;
  useToastArea({ top: startBarBottom + SPACE.x3, left: SPACE.x4 });

  function openStartSearch(): void {
    navigation.navigate('StartSearch');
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
        onPress={openStartSearch}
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
        maxRestingFraction={0.7}
        onHeightChange={setSheetHeight}
        footer={
          <>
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
                onPress={generateAndPreview}
              />
            )}
          </>
        }
      >
        <WalkOptions />
      </MapSheet>
      <LocationRefusalDialog choice={currentLocation} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  locateButton: { position: 'absolute', right: SPACE.x4 },
});
