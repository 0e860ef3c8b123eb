import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { MarkerBadge } from 'components/map/MarkerBadge';
import { PositionDot } from 'components/map/PositionDot';
import {
  LINE_IDS,
  LINE_STYLES,
  selectLines,
} from 'components/map/style/lineLayers';
import { useMapViewport } from 'hooks/map/useMapViewport';
import { usePalette } from 'theme';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapViewProps } from 'types/map';
import { convertToCoordinate } from 'utils/geo';
import { projectToScreen } from 'utils/mapViewport';

const MARKER_BOX_SIZE = 48;

/** The lines and markers alone, for a phone without a Mapbox token. It takes no gestures. */
export function SvgMap({
  camera,
  insets,
  markers = [],
  position,
  heading,
  ...lineProps
}: MapViewProps): ReactElement {
  const palette = usePalette();
  const {
    size,
    viewport: requestedViewport,
    onLayout,
  } = useMapViewport(camera, insets);
  const [viewport, setViewport] = useState(requestedViewport);
  if (requestedViewport && requestedViewport !== viewport)
    setViewport(requestedViewport);

  if (!size || !viewport) {
    return (
      <View testID='map' style={StyleSheet.absoluteFill} onLayout={onLayout} />
    );
  }

  const projectCoordinate = (
    coordinate: Coordinate,
  ): { x: number; y: number } => projectToScreen(coordinate, viewport, size);
  const formatPoints = (geometry: Geometry): string =>
    geometry
      .map((point) => projectCoordinate(convertToCoordinate(point)))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');

  return (
    <View testID='map' style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Svg {...size} fill='none' strokeLinejoin='round'>
        {LINE_IDS.flatMap((id) => {
          const { colour, width, opacity, dashes } = LINE_STYLES[id];
          return selectLines(id, lineProps).map((line, index) => (
            <Polyline
              key={`${id}-${index}`}
              points={formatPoints(line)}
              stroke={palette[colour]}
              strokeWidth={width}
              strokeOpacity={opacity}
              strokeDasharray={dashes?.map((length) => length * width)}
            />
          ));
        })}
      </Svg>
      {markers.map((marker) => (
        <CentredAt key={marker.id} {...projectCoordinate(marker)}>
          <MarkerBadge marker={marker} />
        </CentredAt>
      ))}
      {position && (
        <CentredAt {...projectCoordinate(position)}>
          <PositionDot heading={heading} mapBearing={viewport.bearing} />
        </CentredAt>
      )}
    </View>
  );
}

function CentredAt({
  x,
  y,
  children,
}: PropsWithChildren<{ x: number; y: number }>): ReactElement {
  return (
    <View style={[styles.markerBox, { left: x, top: y }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
