import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_INSET } from 'components/map/mapAppearance';
import { WalkMap } from 'components/map/WalkMap';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { useGoBack } from 'hooks/common/useGoBack';
import { useFitCamera } from 'hooks/map/useFitCamera';
import { SPACE } from 'theme';
import { createTraceChunks } from 'tracking/traceChunks';
import type { RecordingWithPoints } from 'types/library';
import type { MapViewProps } from 'types/map';
import { convertToLatLon } from 'utils/geo';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';

interface Props extends PropsWithChildren {
  recording: Pick<RecordingWithPoints, 'id' | 'points' | 'notes'>;
  /** Replaces what the map draws. The camera still fits `recording`. */
  mapContent?: Pick<MapViewProps, 'markers' | 'plannedLine' | 'traceChunks'>;
  footer: ReactNode;
  /** Floats over the map's top right corner. */
  corner?: ReactNode;
}

/** A finished walk's trace and notes on the map, over a sheet. */
export function RecordingMapLayout({
  recording: { id, points, notes },
  mapContent,
  footer,
  corner,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const controlsTop = useSafeAreaInsets().top + SPACE.x2;
  const [sheetHeight, setSheetHeight] = useState(0);
  const traceChunks = useMemo(() => createTraceChunks(points), [points]);
  const markers = buildNoteMarkers(notes);
  // A note can lie off the trace, as when it was written during a pause.
  const cameraProps = useFitCamera(
    id,
    [...points, ...markers].map(convertToLatLon),
  );

  return (
    <View style={styles.screen}>
      <WalkMap
        {...cameraProps}
        insets={{
          top: controlsTop + FLOATING_BUTTON_INSET,
          bottom: sheetHeight,
        }}
        traceChunks={traceChunks}
        markers={markers}
        position={points.length === 1 ? points[0] : undefined}
        {...mapContent}
      />
      <View style={[styles.controls, { top: controlsTop }]}>
        <IconButton
          variant='floating'
          icon='chevron-back'
          label={t('common.back')}
          onPress={goBack}
        />
        {corner}
      </View>
      <MapSheet
        maxRestingFraction={0.64}
        footer={footer}
        onHeightChange={setSheetHeight}
      >
        {children}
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
});
