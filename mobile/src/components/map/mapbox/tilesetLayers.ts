import { i18n } from 'i18n';
import type { Palette } from 'theme';
import type { BasemapKind } from 'types/map';
import { buildBasemapLayers, buildTextStyle } from '../style/basemapLayers';
import {
  buildMatchFilter,
  type Expression,
  type MapLayer,
} from '../style/mapLayer';

/** Each has a reference page under https://docs.mapbox.com/data/tilesets/reference/. */
export const TILESET_URLS = {
  streets: 'mapbox://mapbox.mapbox-streets-v8',
  terrain: 'mapbox://mapbox.mapbox-terrain-v2',
  elevation: 'mapbox://mapbox.mapbox-terrain-dem-v1',
};
export const LABEL_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

type Selector = Pick<MapLayer, 'source-layer' | 'filter'>;

const PAVEMENT_TYPES = ['sidewalk', 'crossing'];
const FACILITY_ICONS = [
  'toilet',
  'drinking-water',
  'playground',
  'viewpoint',
] as const;
const IS_LINE: Expression = ['==', ['geometry-type'], 'LineString'];
const IS_POINT: Expression = ['==', ['geometry-type'], 'Point'];

function selectClasses(
  sourceLayer: string,
  classes: string[],
  ...conditions: Expression[]
): Selector {
  return {
    'source-layer': sourceLayer,
    filter: ['all', buildMatchFilter('class', classes), ...conditions],
  };
}

function selectWays(classes: string[], ...conditions: Expression[]): Selector {
  return selectClasses(
    'road',
    classes,
    IS_LINE,
    ['!=', ['get', 'structure'], 'tunnel'],
    ...conditions,
  );
}

const STREETS_SELECTORS: Record<BasemapKind, Selector> = {
  park: selectClasses('landuse', ['park', 'grass', 'cemetery', 'pitch']),
  wood: selectClasses('landuse', ['wood', 'scrub']),
  water: { 'source-layer': 'water' },
  waterway: selectClasses('waterway', ['river', 'canal', 'stream']),
  building: {
    'source-layer': 'building',
    filter: ['!=', ['get', 'underground'], 'true'],
  },
  railway: selectWays(['major_rail', 'minor_rail']),
  pavement: selectWays(['path'], buildMatchFilter('type', PAVEMENT_TYPES)),
  path: selectWays(
    ['path', 'track'],
    [
      '!',
      buildMatchFilter('type', [
        ...PAVEMENT_TYPES,
        'steps',
        'corridor',
        'piste',
      ]),
    ],
  ),
  steps: selectWays(['path'], buildMatchFilter('type', ['steps'])),
  service: selectWays(['service']),
  street: selectWays([
    'street',
    'street_limited',
    'pedestrian',
    'tertiary',
    'tertiary_link',
  ]),
  busyRoad: selectWays(
    ['secondary', 'primary', 'trunk', 'motorway'].flatMap((name) => [
      name,
      `${name}_link`,
    ]),
  ),
  parkLabel: selectClasses(
    'poi_label',
    ['park_like'],
    ['<=', ['get', 'filterrank'], 3],
    ['!', buildMatchFilter('maki', [...FACILITY_ICONS])],
  ),
  waterLabel: selectClasses(
    'natural_label',
    ['water', 'reservoir', 'bay', 'sea'],
    IS_POINT,
  ),
  waterwayLabel: selectClasses(
    'natural_label',
    ['river', 'canal', 'stream'],
    IS_LINE,
  ),
  localityLabel: selectClasses('place_label', [
    'settlement',
    'settlement_subdivision',
  ]),
};

/** The shared basemap on Mapbox Streets, and the places that walkers look for. */
export function buildStreetsLayers(palette: Palette): MapLayer[] {
  return [
    ...buildBasemapLayers(palette, LABEL_FONTS).map(({ kind, ...layer }) => ({
      ...layer,
      ...STREETS_SELECTORS[kind],
    })),
    ...buildPointLayers(palette, 'facility', 15.5, {
      selector: {
        'source-layer': 'poi_label',
        filter: buildMatchFilter('maki', [...FACILITY_ICONS]),
      },
      text: [
        'match',
        ['get', 'maki'],
        ...FACILITY_ICONS.flatMap((icon) => [
          icon,
          i18n.t(`map.facilities.${icon}`),
        ]),
        '',
      ],
    }),
    ...buildPointLayers(palette, 'station', 13.5, {
      selector: {
        'source-layer': 'transit_stop_label',
        filter: buildMatchFilter('stop_type', ['station']),
      },
      text: ['get', 'name'],
    }),
  ];
}

export function buildContourLayer(palette: Palette): MapLayer {
  return {
    id: 'contour',
    type: 'line',
    minzoom: 12,
    'source-layer': 'contour',
    // Index -1 marks the coastline; 5 and 10 mark every fifth and tenth contour.
    filter: ['!=', ['get', 'index'], -1],
    paint: {
      'line-color': palette.mapPath,
      'line-opacity': 0.25,
      'line-width': ['match', ['get', 'index'], [5, 10], 1, 0.5],
    },
  };
}

export function buildHillshadeLayer(palette: Palette): MapLayer {
  return {
    id: 'hillshade',
    type: 'hillshade',
    paint: {
      'hillshade-exaggeration': 0.2,
      'hillshade-shadow-color': palette.isDark
        ? palette.page
        : palette.mapLabel,
      'hillshade-highlight-color': palette.mapStreet,
      'hillshade-accent-color': palette.mapLand,
    },
  };
}

function buildPointLayers(
  palette: Palette,
  id: string,
  minzoom: number,
  { selector, text }: { selector: Selector; text: Expression },
): MapLayer[] {
  return [
    {
      id,
      type: 'circle',
      minzoom,
      ...selector,
      paint: {
        'circle-radius': 3,
        'circle-color': palette.mapLabel,
        'circle-stroke-color': palette.mapLand,
        'circle-stroke-width': 1.5,
      },
    },
    {
      id: `${id}Text`,
      minzoom,
      ...selector,
      ...buildTextStyle(palette, LABEL_FONTS, palette.mapLabel, {
        'text-field': text,
        'text-anchor': 'top',
        'text-offset': [0, 0.5],
      }),
    },
  ];
}
