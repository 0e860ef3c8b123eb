import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WalkMap } from 'components/map/WalkMap';
import type { GpxContent } from 'gpx/convertGpx';
import { CORNER, SPACE } from 'theme';
import type { MapViewProps } from 'types/map';
import { computeBounds } from 'utils/geo';
import { listContentLines } from './contentLines';

const HEIGHT_FRACTION = 0.28;
const NO_INSETS = { top: 0, bottom: 0 };

/** The line that an import would save. */
export function ImportMap({ content }: { content: GpxContent }): ReactElement {
  const { height } = useWindowDimensions();
  const mapProps = useMemo((): Omit<MapViewProps, 'insets'> => {
    const lines = listContentLines(content);
    const camera = {
      mode: 'fit',
      bounds: computeBounds(lines.flat()),
    } as const;
    return content.type === 'route'
      ? { camera, plannedLine: lines[0] }
      : {
          camera,
          traceChunks: lines.map((geometry, index) => ({
            id: String(index),
            geometry,
          })),
        };
  }, [content]);

  return (
    <View style={[styles.frame, { height: height * HEIGHT_FRACTION }]}>
      <WalkMap {...mapProps} insets={NO_INSETS} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SPACE.side,
    marginBottom: SPACE.x3,
    borderRadius: CORNER.card,
    overflow: 'hidden',
  },
});
