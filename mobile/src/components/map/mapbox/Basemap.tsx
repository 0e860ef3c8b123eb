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
const PATH_CLASSES = ['path', 'track', 'service'];
const MINOR_ROAD_CLASSES = ['street', 'street_limited', 'pedestrian'];
const MIDDLE_ROAD_CLASSES = [
  'secondary',
  'secondary_link',
  'tertiary',
  'tertiary_link',
];
const MAJOR_ROAD_CLASSES = [
  'motorway',
  'motorway_link',
  'trunk',
  'trunk_link',
  'primary',
  'primary_link',
];

const ROAD_LAYERS = [
  { id: 'path', classes: PATH_CLASSES, width: WAY_WIDTHS.path },
  { id: 'minorRoad', classes: MINOR_ROAD_CLASSES, width: WAY_WIDTHS.minorRoad },
  {
    id: 'middleRoad',
    classes: MIDDLE_ROAD_CLASSES,
    width: WAY_WIDTHS.middleRoad,
  },
  { id: 'majorRoad', classes: MAJOR_ROAD_CLASSES, width: WAY_WIDTHS.majorRoad },
];

export const BASEMAP_GROUND_LAYER_IDS = [
  'green',
  'water',
  ...ROAD_LAYERS.map(({ id }) => id),
];

function buildWayStyle(lineColor: string, width: number): LineLayerStyle {
  return {
    lineColor,
    lineCap: 'round',
    lineJoin: 'round',
    lineWidth: buildWayWidth(width),
  };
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
        {ROAD_LAYERS.map(({ id, classes, width }) => (
          <LineLayer
            key={id}
            id={id}
            sourceLayerID='road'
            filter={[
              'all',
              ['==', ['geometry-type'], 'LineString'],
              ['match', ['get', 'class'], classes, true, false],
            ]}
            style={buildWayStyle(palette.mapRoad, width)}
          />
        ))}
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
