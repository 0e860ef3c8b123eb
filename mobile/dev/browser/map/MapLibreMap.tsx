import { Map as LibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkerBadge } from 'components/map/MarkerBadge';
import { PositionDot } from 'components/map/PositionDot';
import { CAMERA_DURATION_MS } from 'components/map/mapAppearance';
import {
  LINE_IDS,
  LINE_STYLES,
  selectLines,
  type LineId,
  type LineProps,
} from 'components/map/style/lineLayers';
import { useMapViewport } from 'hooks/map/useMapViewport';
import { usePalette } from 'theme';
import type { MapViewProps } from 'types/map';
import type { MapViewport } from 'utils/mapViewport';
import { toLineFeatures } from 'utils/geoJson';
import { MapLibreMarker } from './MapLibreMarker';
import {
  applyPalette,
  buildBlankStyle,
  listDrawnSourceIds,
  setSourceData,
} from './mapLayers';
import { useBasemap } from './useBasemap';

/**
 * The preview's map. A right click stands for a long press. End-to-end tests read
 * `aria-busy`, and the IDs of the lines and the saved basemap on screen from `data-drawn-lines`.
 */
export function MapLibreMap({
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
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedViewportRef = useRef<MapViewport | null>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const [isPointerDown, setIsPointerDown] = useState(false);
  const [drawnLineIds, setDrawnLineIds] = useState('');
  const { viewport, bearing, onLayout } = useMapViewport(camera, insets);
  const { isLoading } = useBasemap(map, onTileAvailabilityChange);

  const buildInitialStyle = useEffectEvent(() => buildBlankStyle(palette));
  const reportUserPan = useEffectEvent(() => onUserPan?.());
  const reportLongPress = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
  );

  useEffect(() => {
    const newMap = new LibreMap({
      container: containerRef.current!,
      style: buildInitialStyle(),
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      // tilesetLayers.test.ts validates the layers.
      validateStyle: false,
    });
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('dragstart', () => reportUserPan());
    newMap.on('wheel', () => reportUserPan());
    newMap.on('contextmenu', (event) => reportLongPress(event));
    newMap.on('dataloading', () => setIsIdle(false));
    newMap.on('render', () => setIsIdle(false));
    newMap.on('idle', () => {
      setIsIdle(true);
      setDrawnLineIds(listDrawnSourceIds(newMap).join(' '));
    });
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (map) applyPalette(map, palette);
  }, [map, palette]);

  // Moving the camera cancels a drag that has begun, so it waits for the pointer's release.
  useEffect(() => {
    if (!map || isPointerDown) return;
    const previousViewport = appliedViewportRef.current;
    appliedViewportRef.current = viewport;
    if (!viewport || viewport === previousViewport) return;
    map.easeTo({
      center: [viewport.lon, viewport.lat],
      zoom: viewport.zoom,
      bearing: viewport.bearing,
      duration: previousViewport ? CAMERA_DURATION_MS : 0,
    });
  }, [map, viewport, isPointerDown]);

  const drawSavedBasemap = useEffectEvent((loadedMap: LibreMap) => {
    const features = savedBasemap ?? toLineFeatures([]);
    setSourceData(loadedMap, 'savedBasemap', features, palette);
  });
  useEffect(() => {
    if (map) drawSavedBasemap(map);
  }, [map, savedBasemap]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div
        ref={containerRef}
        data-testid='map'
        data-drawn-lines={drawnLineIds}
        aria-busy={isLoading || !isIdle}
        onPointerDown={(event) => setIsPointerDown(event.button === 0)}
        onPointerUp={() => setIsPointerDown(false)}
        onPointerLeave={() => setIsPointerDown(false)}
        style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
      />
      {map &&
        LINE_IDS.map((id) => (
          <LineData key={id} map={map} id={id} lineProps={lineProps} />
        ))}
      {map &&
        markers.map((marker) => (
          <MapLibreMarker
            key={marker.id}
            map={map}
            coordinate={marker}
            isInteractive={Boolean(marker.onPress)}
          >
            <MarkerBadge marker={marker} />
          </MapLibreMarker>
        ))}
      {map && position && (
        <MapLibreMarker map={map} coordinate={position}>
          <PositionDot heading={heading} mapBearing={bearing} />
        </MapLibreMarker>
      )}
    </View>
  );
}

function LineData({
  map,
  id,
  lineProps,
}: {
  map: LibreMap;
  id: LineId;
  lineProps: LineProps;
}): null {
  const lineValue = lineProps[LINE_STYLES[id].prop];
  const palette = usePalette();
  const drawLines = useEffectEvent(() => {
    const features = toLineFeatures(selectLines(id, lineProps));
    setSourceData(map, id, features, palette);
  });
  useEffect(() => drawLines(), [map, lineValue]);
  return null;
}
