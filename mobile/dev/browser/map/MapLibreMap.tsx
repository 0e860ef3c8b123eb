import {
  Map as LibreMap,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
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
import { useMapViewport } from 'hooks/map/useMapViewport';
import { usePalette } from 'theme';
import type { Geometry } from 'types/geo';
import type { MapViewProps } from 'types/map';
import type { MapViewport } from 'utils/mapViewport';
import { toLineFeatures } from 'utils/geoJson';
import { MapLibreMarker } from './MapLibreMarker';
import { LINE_IDS, applyPalette, buildStyle, type LineId } from './mapLayers';
import { useBasemap } from './useBasemap';

/**
 * The preview's map. A right click stands for a long press. End-to-end tests read
 * `aria-busy`, and the IDs of the lines on screen from `data-drawn-lines`.
 */
export function MapLibreMap({
  camera,
  insets,
  plannedLine,
  traceChunks,
  returnPath,
  markers = [],
  position,
  onUserPan,
  onLongPress,
  onTileAvailabilityChange,
}: MapViewProps): ReactElement {
  const palette = usePalette();
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedViewportRef = useRef<MapViewport | null>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const [isPointerDown, setIsPointerDown] = useState(false);
  const [drawnLineIds, setDrawnLineIds] = useState('');
  const { viewport, onLayout } = useMapViewport(camera, insets);
  const { isLoading } = useBasemap(map, onTileAvailabilityChange);

  const buildInitialStyle = useEffectEvent(() => buildStyle(palette));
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
    });
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('dragstart', () => reportUserPan());
    newMap.on('wheel', () => reportUserPan());
    newMap.on('contextmenu', (event) => reportLongPress(event));
    newMap.on('dataloading', () => setIsIdle(false));
    newMap.on('render', () => setIsIdle(false));
    newMap.on('idle', () => {
      setIsIdle(true);
      setDrawnLineIds(
        LINE_IDS.filter(
          (id) => newMap.queryRenderedFeatures({ layers: [id] }).length > 0,
        ).join(' '),
      );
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
      duration: previousViewport ? CAMERA_DURATION_MS : 0,
    });
  }, [map, viewport, isPointerDown]);

  useEffect(() => {
    setLines(map, 'planned', [plannedLine]);
  }, [map, plannedLine]);

  useEffect(() => {
    setLines(map, 'trace', traceChunks?.map((chunk) => chunk.geometry) ?? []);
  }, [map, traceChunks]);

  useEffect(() => {
    setLines(
      map,
      'returnPath',
      returnPath?.isDirect ? [] : [returnPath?.geometry],
    );
    setLines(
      map,
      'directReturnPath',
      returnPath?.isDirect ? [returnPath.geometry] : [],
    );
  }, [map, returnPath]);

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
        markers.map((marker) => (
          <MapLibreMarker key={marker.id} map={map} coordinate={marker}>
            <MarkerBadge marker={marker} />
          </MapLibreMarker>
        ))}
      {map && position && (
        <MapLibreMarker map={map} coordinate={position}>
          <PositionDot />
        </MapLibreMarker>
      )}
    </View>
  );
}

function setLines(
  map: LibreMap | null,
  id: LineId,
  lines: (Geometry | undefined)[],
): void {
  map?.getSource<GeoJSONSource>(id)?.setData(toLineFeatures(lines));
}
