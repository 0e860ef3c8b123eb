import { validate } from '@mapbox/mapbox-gl-style-spec';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from 'theme';
import { buildGeoJsonBasemapLayers } from '../style/basemapLayers';
import { LINE_IDS, buildLineLayers } from '../style/lineLayers';
import {
  LABEL_FONTS,
  TILESET_URLS,
  buildContourLayer,
  buildHillshadeLayer,
  buildStreetsLayers,
} from './tilesetLayers';

/** From the reference pages of Mapbox Streets v8 and Mapbox Terrain v2. */
const DOCUMENTED_FIELDS = {
  building: ['extrude', 'height', 'min_height', 'type', 'underground'],
  contour: ['ele', 'index'],
  landuse: ['class', 'type'],
  natural_label: ['class', 'filterrank', 'maki', 'name', 'sizerank'],
  place_label: ['class', 'filterrank', 'name', 'symbolrank', 'type'],
  poi_label: ['class', 'filterrank', 'maki', 'name', 'sizerank', 'type'],
  road: ['class', 'layer', 'name', 'oneway', 'structure', 'surface', 'type'],
  transit_stop_label: ['maki', 'mode', 'name', 'network', 'stop_type'],
  water: [],
  waterway: ['class', 'type'],
};

function buildFullStyle(palette: Palette) {
  const layersBySource = {
    streets: buildStreetsLayers(palette),
    terrain: [buildContourLayer(palette)],
    elevation: [buildHillshadeLayer(palette)],
    shapes: [
      ...buildGeoJsonBasemapLayers(palette, LABEL_FONTS, 'saved'),
      ...LINE_IDS.flatMap((id) => buildLineLayers(id, palette)),
    ],
  };
  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      streets: { type: 'vector', url: TILESET_URLS.streets },
      terrain: { type: 'vector', url: TILESET_URLS.terrain },
      elevation: { type: 'raster-dem', url: TILESET_URLS.elevation },
      shapes: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: [] },
      },
    },
    layers: Object.entries(layersBySource).flatMap(([source, layers]) =>
      layers.map((layer) => ({ ...layer, source })),
    ),
  };
}

it.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])(
  'follows the Mapbox style specification in the %s theme',
  (_name, palette) => {
    expect(validate(JSON.stringify(buildFullStyle(palette)))).toEqual([]);
  },
);

it.each([
  ...buildStreetsLayers(LIGHT_PALETTE),
  buildContourLayer(LIGHT_PALETTE),
])('reads only documented fields in the $id layer', (layer) => {
  const fields = [...JSON.stringify(layer).matchAll(/\["get","(\w+)"\]/g)].map(
    (match) => match[1],
  );

  expect(DOCUMENTED_FIELDS[layer['source-layer']]).toEqual(
    expect.arrayContaining(fields),
  );
});
