import {
  BackgroundLayer,
  FillLayer,
  LineLayer,
  SymbolLayer,
  VectorSource,
  type LineLayerStyle,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { usePalette } from 'theme';
import { WAY_WIDTHS, buildWayWidth } from '../mapAppearance';

/** Layers and classes: https://docs.mapbox.com/data/tilesets/reference/mapbox-streets-v8/ */
const TILESET_URL = 'mapbox://mapbox.mapbox-streets-v8';
const GREEN_CLASSES = ['park', 'grass', 'wood', 'scrub', 'cemetery', 'pitch'];
const ROAD_CLASSES = {
  path: ['path', 'track'],
  minorRoad: ['service', 'pedestrian', 'street_limited'],
  middleRoad: ['street', 'tertiary', 'tertiary_link'],
  majorRoad: [
    'secondary',
    'secondary_link',
    'primary',
    'primary_link',
    'trunk',
    'trunk_link',
    'motorway',
    'motorway_link',
  ],
};

export const BASEMAP_GROUND_LAYER_IDS = [
  'green',
  'water',
  ...Object.keys(ROAD_CLASSES),
];

function buildWayStyle(lineColor: string, width: number): LineLayerStyle {
  return {
    lineColor,
    lineCap: 'round',
    lineJoin: 'round',
    lineWidth: buildWayWidth(width),
  };
}

/** Not a component, since a source passes its ID only to its direct children. */
function renderRoadLayer(
  id: keyof typeof ROAD_CLASSES,
  colour: string,
): ReactElement {
  return (
    <LineLayer
      id={id}
      sourceLayerID='road'
      filter={[
        'all',
        ['==', ['geometry-type'], 'LineString'],
        ['match', ['get', 'class'], ROAD_CLASSES[id], true, false],
      ]}
      style={buildWayStyle(colour, WAY_WIDTHS[id])}
    />
  );
}

/** Mapbox's street data in the palette's map colours. */
export const Basemap = memo(function Basemap(): ReactElement {
  const palette = usePalette();
  const labelStyle: SymbolLayerStyle = {
    textField: ['get', 'name'],
    textFont: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
    textColor: palette.secondaryText,
    textHaloColor: palette.mapLand,
    textHaloWidth: 1.5,
  };

  return (
    <>
      <BackgroundLayer id='land' style={{ backgroundColor: palette.mapLand }} />
      <VectorSource id='streets' url={TILESET_URL}>
        <FillLayer
          id='green'
          sourceLayerID='landuse'
          filter={['match', ['get', 'class'], GREEN_CLASSES, true, false]}
          style={{ fillColor: palette.mapGreen }}
        />
        <FillLayer
          id='water'
          sourceLayerID='water'
          style={{ fillColor: palette.mapWater }}
        />
        <LineLayer
          id='waterway'
          sourceLayerID='waterway'
          style={buildWayStyle(palette.mapWater, WAY_WIDTHS.waterway)}
        />
        <FillLayer
          id='building'
          sourceLayerID='building'
          minZoomLevel={15}
          style={{ fillColor: palette.divider, fillOpacity: 0.4 }}
        />
        {renderRoadLayer('path', palette.mapRoad)}
        {renderRoadLayer('minorRoad', palette.mapRoad)}
        {renderRoadLayer('middleRoad', palette.mapRoad)}
        {renderRoadLayer('majorRoad', palette.mapRoad)}
        <SymbolLayer
          id='roadLabel'
          sourceLayerID='road'
          minZoomLevel={14}
          style={{ ...labelStyle, symbolPlacement: 'line', textSize: 11 }}
        />
        <SymbolLayer
          id='parkLabel'
          sourceLayerID='poi_label'
          minZoomLevel={14}
          filter={['==', ['get', 'class'], 'park_like']}
          style={{ ...labelStyle, textColor: palette.park, textSize: 12 }}
        />
        <SymbolLayer
          id='localityLabel'
          sourceLayerID='place_label'
          maxZoomLevel={15}
          style={{ ...labelStyle, textSize: 13 }}
        />
      </VectorSource>
    </>
  );
});
