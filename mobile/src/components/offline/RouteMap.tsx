import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WalkMap } from 'components/map/WalkMap';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useAppSelector } from 'hooks/common/useStore';
import { useSavedBasemap } from 'hooks/offline/useSavedBasemap';
import { selectIsOnline } from 'store/device/deviceSlice';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  SIZE,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { MapViewProps } from 'types/map';
import type { MappedRoute } from 'utils/offlineMapKey';

/** Clears the button in each corner of the label's row. */
const LABEL_SIDE_INSET = SPACE.x4 + SIZE.touchTarget + SPACE.x1;

interface Props extends Omit<
  MapViewProps,
  'savedBasemap' | 'onTileAvailabilityChange'
> {
  /** The route whose offline map replaces missing tiles. */
  offlineRoute?: MappedRoute | null;
  /** The top of the row of floating buttons, between which the offline map is labelled. */
  labelTop: number;
  /** The width that the row's right side needs beyond its corner button. */
  labelRightMargin?: number;
}

/** A `WalkMap` that draws a route's offline map when it has no connection or no tiles. */
export function RouteMap({
  offlineRoute = null,
  labelTop,
  labelRightMargin = 0,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const [areTilesAvailable, setAreTilesAvailable] = useState(true);
  const savedBasemap = useSavedBasemap(
    isOnline && areTilesAvailable ? null : offlineRoute,
  );

  return (
    <>
      <WalkMap
        {...mapProps}
        savedBasemap={savedBasemap}
        onTileAvailabilityChange={setAreTilesAvailable}
      />
      {savedBasemap && (
        <View
          style={[
            styles.labelRow,
            { top: labelTop, marginRight: labelRightMargin },
          ]}
        >
          <View style={styles.label}>
            <Icon name='cloud-offline' size={16} />
            <AppText
              variant='detailBold'
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(isOnline ? 'offlineMap.savedMap' : 'offlineMap.offline')}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    labelRow: {
      position: 'absolute',
      left: LABEL_SIDE_INSET,
      right: LABEL_SIDE_INSET,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    label: {
      ...FLOATING_SHADOW,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      paddingHorizontal: SPACE.x3,
      paddingVertical: SPACE.x2,
      borderRadius: CORNER.round,
      backgroundColor: palette.card,
    },
  });
