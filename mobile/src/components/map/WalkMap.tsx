import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectIsOnline } from 'store/device/deviceSlice';
import { SPACE, useStyles, type Palette } from 'theme';
import type { MapViewProps } from 'types/map';
import { CREDIT_HEIGHT } from './mapAppearance';

/** The map that screens use. It fills its parent and credits the map data above `insets.bottom`. */
export function WalkMap({
  savedBasemap,
  onTileAvailabilityChange,
  ...mapProps
}: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles(buildStyles);
  const [areTilesAvailable, setAreTilesAvailable] = useState(true);
  // Offline, cached tiles may cover only part of the route.
  const needsSavedBasemap =
    !useAppSelector(selectIsOnline) || !areTilesAvailable;

  const handleTileAvailabilityChange = (isAvailable: boolean): void => {
    setAreTilesAvailable(isAvailable);
    onTileAvailabilityChange?.(isAvailable);
  };

  return (
    <View style={styles.container}>
      <MapView
        {...mapProps}
        savedBasemap={needsSavedBasemap ? savedBasemap : undefined}
        onTileAvailabilityChange={handleTileAvailabilityChange}
      />
      <View style={[styles.captions, { bottom: mapProps.insets.bottom }]}>
        <AppText
          variant='footnote'
          colour='secondaryText'
          maxFontSizeMultiplier={1}
          style={[styles.caption, styles.credit]}
        >
          {t('map.credit')}
        </AppText>
        {!areTilesAvailable && !savedBasemap && (
          <View style={styles.note}>
            <Icon
              name='cloud-offline-outline'
              size={12}
              colour='secondaryText'
            />
            <AppText
              variant='footnoteBold'
              style={styles.caption}
              maxFontSizeMultiplier={1}
              colour='secondaryText'
            >
              {t('map.tilesUnavailable')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      backgroundColor: palette.mapLand,
    },
    captions: {
      position: 'absolute',
      left: SPACE.x3,
      height: CREDIT_HEIGHT,
      right: SPACE.x4,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      pointerEvents: 'none',
    },
    caption: { fontSize: 10 },
    // The fill keeps the credit legible where a line crosses it.
    credit: {
      paddingHorizontal: SPACE.x1,
      borderRadius: SPACE.x1,
      backgroundColor: palette.mapLand,
    },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x1,
    },
  });
