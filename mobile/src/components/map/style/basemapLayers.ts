import type { Palette } from 'theme';
import type { BasemapKind } from 'types/map';
import { ROUND_LINE_LAYOUT, type Expression, type MapLayer } from './mapLayer';

/** A layer, and the kind of feature that it draws. */
export interface BasemapLayer extends MapLayer {
  kind: BasemapKind;
}

/** Widths in points at zoom level 15. */
const WIDTHS = {
  waterway: 4,
  railway: 1.5,
  pavement: 0.7,
  path: 1.2,
  steps: 3.5,
  service: 2,
  street: 5,
  busyRoad: 7.5,
};
const CASING_MARGIN = 1.6;

/** The basemap from bottom to top. `fonts` is the renderer's font stack for labels. */
export function buildBasemapLayers(
  palette: Palette,
  fonts: string[],
): BasemapLayer[] {
  return [...buildGroundLayers(palette), ...buildLabelLayers(palette, fonts)];
}

/** The same layers for a source of `BasemapFeatures`. */
export function buildGeoJsonBasemapLayers(
  palette: Palette,
  fonts: string[],
  sourceId: string,
): MapLayer[] {
  return buildBasemapLayers(palette, fonts).map(({ kind, ...layer }) => ({
    ...layer,
    id: `${sourceId}-${layer.id}`,
    filter: ['==', ['get', 'kind'], kind],
  }));
}

export function buildTextStyle(
  palette: Palette,
  fonts: string[],
  colour: string,
  layout: Record<string, unknown>,
): Pick<MapLayer, 'type' | 'layout' | 'paint'> {
  return {
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': fonts,
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 12,
      ...layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': palette.mapLand,
      'text-halo-width': 1.5,
    },
  };
}

function buildGroundLayers(palette: Palette): BasemapLayer[] {
  return [
    buildArea('park', palette.mapPark),
    buildArea('wood', palette.mapWood),
    buildArea('water', palette.mapWater),
    buildWay('waterway', palette.mapWater),
    { ...buildArea('building', palette.mapBuilding), minzoom: 13.5 },
    buildWay('railway', palette.mapRailway),
    { ...buildDashedWay('pavement', palette.mapPath, [2.5, 2]), minzoom: 16.5 },
    { ...buildDashedWay('path', palette.mapPath, [2.5, 2]), minzoom: 12.5 },
    { ...buildDashedWay('steps', palette.mapPath, [0.3, 0.3]), minzoom: 14 },
    { ...buildCasing('service', palette.mapStreetCasing), minzoom: 14.5 },
    { ...buildCasing('street', palette.mapStreetCasing), minzoom: 12 },
    buildCasing('busyRoad', palette.mapBusyRoadCasing),
    { ...buildWay('service', palette.mapStreet), minzoom: 13.5 },
    buildWay('street', palette.mapStreet),
    buildWay('busyRoad', palette.mapBusyRoad),
  ];
}

/** Where labels collide, the later layer wins. */
function buildLabelLayers(palette: Palette, fonts: string[]): BasemapLayer[] {
  const alongLine = { 'symbol-placement': 'line', 'text-max-angle': 30 };
  const buildLabel = (
    kind: BasemapKind,
    minzoom: number,
    colour: string,
    layout: Record<string, unknown>,
  ): BasemapLayer => ({
    id: `${kind}Text`,
    kind,
    minzoom,
    ...buildTextStyle(palette, fonts, colour, layout),
  });

  return [
    buildLabel('path', 16, palette.mapLabel, alongLine),
    buildLabel('street', 13.5, palette.mapLabel, alongLine),
    buildLabel('busyRoad', 13, palette.mapLabel, alongLine),
    buildLabel('waterwayLabel', 12, palette.water, alongLine),
    buildLabel('waterLabel', 11.5, palette.water, { 'text-size': 12 }),
    buildLabel('parkLabel', 12, palette.park, { 'text-size': 12 }),
    {
      ...buildLabel('localityLabel', 0, palette.mapLabel, { 'text-size': 13 }),
      maxzoom: 13.5,
    },
  ];
}

function buildArea(kind: BasemapKind, colour: string): BasemapLayer {
  return { id: kind, kind, type: 'fill', paint: { 'fill-color': colour } };
}

function buildWay(
  kind: keyof typeof WIDTHS,
  colour: string,
  margin = 0,
): BasemapLayer {
  return {
    id: kind,
    kind,
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': colour,
      'line-width': buildWidth(WIDTHS[kind], margin),
    },
  };
}

function buildCasing(kind: keyof typeof WIDTHS, colour: string): BasemapLayer {
  return { ...buildWay(kind, colour, CASING_MARGIN), id: `${kind}Casing` };
}

function buildDashedWay(
  kind: keyof typeof WIDTHS,
  colour: string,
  dashes: number[],
): BasemapLayer {
  const width = WIDTHS[kind];
  return {
    id: kind,
    kind,
    type: 'line',
    paint: {
      'line-color': colour,
      'line-dasharray': dashes,
      'line-opacity': [
        'interpolate',
        ['linear'],
        ['zoom'],
        12.5,
        0.45,
        15,
        0.9,
      ],
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        12,
        width * 0.5,
        15,
        width,
        18,
        width * 2,
      ],
    },
  };
}

function buildWidth(width: number, margin: number): Expression {
  return [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    11,
    width * 0.18 + margin * 0.4,
    15,
    width + margin,
    18,
    width * 3.5 + margin,
  ];
}
