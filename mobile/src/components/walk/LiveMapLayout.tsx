import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastArea } from 'components/feedback/toastArea';
import {
  CREDIT_HEIGHT,
  FLOATING_BUTTON_INSET,
} from 'components/map/mapAppearance';
import { RouteMap } from 'components/offline/RouteMap';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { useCompassHeading } from 'hooks/map/useCompassHeading';
import { useFollowCamera } from 'hooks/walk/useFollowCamera';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { SIZE, SPACE } from 'theme';
import type { Coordinate } from 'types/geo';
import type { MapViewProps } from 'types/map';
import type { MappedRoute } from 'utils/offlineMapKey';
import { OrientationButton } from './OrientationButton';
import { TrackingNotice } from './TrackingNotice';

/** Fits the back and recentre buttons between the header and the sheet. */
const MIN_MAP_HEIGHT = SPACE.x3 + SIZE.touchTarget + SPACE.x8;
/** Also fits the orientation button above the bottom row of buttons. */
const MIN_TWO_ROW_MAP_HEIGHT = MIN_MAP_HEIGHT + SIZE.touchTarget + SPACE.x2;

interface Props extends PropsWithChildren {
  /** The camera follows this point. */
  centre: Coordinate | null;
  /** Without its `heading`, the compass supplies one. */
  mapContent: Omit<MapViewProps, 'camera' | 'insets'>;
  header: ReactNode;
  footer: ReactNode;
  /** Floats under the header's left edge. */
  backButton?: ReactNode;
  /** Floats above the sheet's right edge. */
  mapButton?: ReactNode;
  /** The route whose offline map replaces missing tiles. */
  offlineRoute?: MappedRoute | null;
  isAboveTabBar?: boolean;
  /** Limits the sheet to half of the screen, with notices below the metrics. */
  isSheetCompact?: boolean;
}

/** A map that follows the walker, between a floating header and a sheet of figures and notices. */
export function LiveMapLayout({
  centre,
  mapContent,
  header,
  footer,
  backButton,
  mapButton,
  offlineRoute,
  isAboveTabBar,
  isSheetCompact = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const headerTop = useSafeAreaInsets().top + SPACE.x2;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const compassHeading = useCompassHeading();
  const heading = mapContent.heading ?? compassHeading;
  const { camera, isFollowing, releaseCamera, recentreCamera } =
    useFollowCamera(centre, heading, mapContent.returnPath?.geometry);
  const headerBottom = headerTop + headerHeight;
  const { canTrack } = useTrackingPermission();
  // In large text a notice fills the sheet, and would hide the figures for a whole walk.
  const isNoticeLast = (useIsLargeText() || isSheetCompact) && canTrack;
  const belowHeaderTop = headerBottom + SPACE.x3;
  // A fitted path must also clear the back button and the offline map's label.
  const mapTop =
    headerBottom + (camera.mode === 'fit' ? FLOATING_BUTTON_INSET : 0);
  const hasBottomButtons = !isFollowing || Boolean(mapButton);
  const mapHeight = screenHeight - headerBottom - sheetHeight;
  const canOrient =
    camera.mode !== 'fit' &&
    (!hasBottomButtons || mapHeight >= MIN_TWO_ROW_MAP_HEIGHT);
  useToastArea({ top: belowHeaderTop });

  return (
    <View
      style={styles.screen}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      <RouteMap
        {...mapContent}
        offlineRoute={offlineRoute}
        labelTop={belowHeaderTop}
        camera={camera}
        heading={heading}
        insets={{ top: mapTop, bottom: sheetHeight }}
        onUserPan={releaseCamera}
      />
      <View
        style={[styles.header, { top: headerTop }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View style={[styles.back, { top: belowHeaderTop }]}>{backButton}</View>
      {canOrient && (
        <View style={[styles.orientation, { top: belowHeaderTop }]}>
          <OrientationButton onChange={recentreCamera} />
        </View>
      )}
      <View
        style={[styles.mapButtons, { bottom: sheetHeight + CREDIT_HEIGHT }]}
      >
        {!isFollowing && (
          <IconButton
            variant='floating'
            icon='navigate'
            label={t('walk.recentre')}
            onPress={recentreCamera}
          />
        )}
        {mapButton}
      </View>
      <MapSheet
        isAboveTabBar={isAboveTabBar}
        maxRestingFraction={isSheetCompact ? 0.5 : 0.68}
        topClearance={SPACE.x2 + headerHeight + MIN_MAP_HEIGHT}
        footer={footer}
        onHeightChange={setSheetHeight}
      >
        {!isNoticeLast && <TrackingNotice />}
        {children}
        {isNoticeLast && <TrackingNotice />}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    left: SPACE.x4,
    right: SPACE.x4,
    pointerEvents: 'box-none',
  },
  back: { position: 'absolute', left: SPACE.x4 },
  orientation: { position: 'absolute', right: SPACE.x4 },
  mapButtons: {
    position: 'absolute',
    right: SPACE.x4,
    flexDirection: 'row',
    gap: SPACE.x2,
    pointerEvents: 'box-none',
  },
});
