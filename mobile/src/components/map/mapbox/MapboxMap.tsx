import { Camera, MapView, MarkerView } from '@rnmapbox/maps';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapViewport } from 'hooks/map/useMapViewport';
import { SPACE, usePalette } from 'theme';
import type { MapViewProps } from 'types/map';
import { CREDIT_HEIGHT } from '../mapAppearance';
import { MarkerBadge } from '../MarkerBadge';
import { PositionDot } from '../PositionDot';
import { Basemap } from './Basemap';
import { WalkLines } from './WalkLines';
import { useCameraAnimation } from './useCameraAnimation';
import { useTileAvailability } from './useTileAvailability';

/**
 * The style needs no request to load, and the basemap is a source like any other.
 * The lines therefore draw over a blank background whenever tiles fail or are slow.
 */
const BLANK_STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [],
});
const LOGO_WIDTH = 92;

export function MapboxMap({
  camera,
  insets,
  savedBasemap,
  markers = [],
  position,
  heading,
  onUserPan,
  onLongPress,
  onTileAvailabilityChange,
  ...lineProps
}: MapViewProps): ReactElement {
  const palette = usePalette();
  const cameraAnimation = useCameraAnimation();
  const mapRef = useRef<MapView>(null);
  const { size, viewport, bearing, onLayout } = useMapViewport(camera, insets);
  const tileEventHandlers = useTileAvailability(
    mapRef,
    onTileAvailabilityChange,
  );
  const cameraStop = useMemo(
    () =>
      viewport
        ? {
            centerCoordinate: [viewport.lon, viewport.lat],
            zoomLevel: viewport.zoom,
            heading: viewport.bearing,
          }
        : undefined,
    [viewport],
  );
  const ornamentBottom = insets.bottom + CREDIT_HEIGHT;

  return (
    <View testID='map' style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {size && (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          styleJSON={BLANK_STYLE_JSON}
          projection='mercator'
          pitchEnabled={false}
          rotateEnabled={false}
          compassEnabled={false}
          scaleBarEnabled={false}
          // A SurfaceView ignores the clipping and opacity of screen transitions.
          surfaceView={false}
          logoPosition={{ bottom: ornamentBottom, left: SPACE.x4 }}
          attributionPosition={{
            bottom: ornamentBottom,
            left: SPACE.x4 + LOGO_WIDTH,
          }}
          tintColor={palette.secondaryText}
          onCameraChanged={({ gestures }) => {
            if (gestures.isGestureActive && camera.mode !== 'free')
              onUserPan?.();
          }}
          onLongPress={({ geometry }) => {
            const [lon, lat] = geometry.coordinates;
            onLongPress?.({ lat, lon });
          }}
          {...tileEventHandlers}
        >
          <Camera
            {...cameraStop}
            {...cameraAnimation}
            defaultSettings={cameraStop}
          />
          <Basemap savedBasemap={savedBasemap} />
          <WalkLines {...lineProps} />
          {markers.map((marker) => (
            <MarkerView
              key={marker.id}
              allowOverlap
              pointerEvents={marker.onPress ? 'auto' : 'none'}
              isSelected={marker.isSelected}
              coordinate={[marker.lon, marker.lat]}
            >
              <MarkerBadge marker={marker} />
            </MarkerView>
          ))}
          {position && (
            <MarkerView
              allowOverlap
              pointerEvents='none'
              coordinate={[position.lon, position.lat]}
            >
              <PositionDot heading={heading} mapBearing={bearing} />
            </MarkerView>
          )}
        </MapView>
      )}
    </View>
  );
}
