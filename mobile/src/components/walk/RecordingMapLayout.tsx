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

import { WalkMap } from 'components/map/WalkMap';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { useGoBack } from 'hooks/common/useGoBack';
import { useFitCamera } from 'hooks/map/useFitCamera';
import { SPACE } from 'theme';
import { createTraceChunks } from 'tracking/traceChunks';
import type { Coordinate } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import { convertToLatLon } from 'utils/geo';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';

interface Props extends PropsWithChildren {
  recording: Pick<RecordingWithPoints, 'id' | 'points' | 'notes'>;
  footer: ReactNode;
  /** Floats over the map's top right corner. */
  corner?: ReactNode;
}

/** A finished walk's trace and notes on the map, over a sheet. */
export function RecordingMapLayout({
  recording: { id, points, notes },
  footer,
  corner,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const traceChunks = useMemo(() => createTraceChunks(points), [points]);
  const markers = buildNoteMarkers(notes);
  // Until the trace has downloaded, only the notes have positions.
  const coordinates: Coordinate[] = points.length > 0 ? points : markers;
  const cameraProps = useFitCamera(id, coordinates.map(convertToLatLon));

  return (
    <View style={styles.screen}>
      <WalkMap
        {...cameraProps}
        insets={{ top: insets.top, bottom: sheetHeight }}
        traceChunks={traceChunks}
        markers={markers}
        position={points.length === 1 ? points[0] : undefined}
      />
      <View style={[styles.controls, { top: insets.top + SPACE.x2 }]}>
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
