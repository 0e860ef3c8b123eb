import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  Map as LibreMap,
  StyleSpecification,
} from 'maplibre-gl';

import {
  ARROW_SPACING,
  CASING_WIDTH,
  DIRECT_LINE_DASHES,
  LINE_WIDTH,
  getLineColours,
} from 'components/map/mapAppearance';
import type { Palette } from 'theme';
import { toLineFeatures } from 'utils/geoJson';

/** Each names a source and the layer that draws it, from bottom to top. */
export const LINE_IDS = [
  'planned',
  'trace',
  'returnPath',
  'directReturnPath',
] as const;
export type LineId = (typeof LINE_IDS)[number];

const ARROW_PIXEL_RATIO = 3;
const ARROW_SIZE = 8;

export function buildStyle(palette: Palette): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: Object.fromEntries(
      ['basemap', ...LINE_IDS].map((id) => [
        id,
        { type: 'geojson', data: toLineFeatures([]) },
      ]),
    ),
    layers: buildLayers(palette),
  };
}

export function applyPalette(map: LibreMap, palette: Palette): void {
  for (const layer of buildLayers(palette)) {
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name, value);
    }
  }
  if (map.hasImage('arrow')) map.removeImage('arrow');
  map.addImage('arrow', drawArrow(getLineColours(palette).casing), {
    pixelRatio: ARROW_PIXEL_RATIO,
  });
}

function buildLayers(palette: Palette): LayerSpecification[] {
  const colours = getLineColours(palette);
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.mapLand },
    },
    buildArea('green', palette.mapGreen),
    buildArea('water', palette.mapWater),
    buildWay('waterway', palette.mapWater, 4),
    buildWay('path', palette.mapRoad, 1.1),
    buildWay('road', palette.mapRoad, [
      'match',
      ['get', 'rank'],
      1,
      8,
      2,
      5.5,
      3,
    ]),
    ...buildCasedLine('planned', colours.planned, colours.casing),
    {
      id: 'arrows',
      type: 'symbol',
      source: 'planned',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': ARROW_SPACING,
        'icon-image': 'arrow',
        'icon-allow-overlap': true,
      },
    },
    ...buildCasedLine('trace', colours.trace, colours.casing),
    ...buildCasedLine('returnPath', colours.returnPath, colours.casing),
    {
      id: 'directReturnPath',
      type: 'line',
      source: 'directReturnPath',
      paint: {
        'line-color': colours.returnPath,
        'line-width': LINE_WIDTH,
        'line-dasharray': DIRECT_LINE_DASHES,
      },
    },
  ];
}

function buildArea(id: string, colour: string): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'basemap',
    filter: ['==', ['get', 'layer'], id],
    paint: { 'fill-color': colour },
  };
}

/** `width` applies at zoom level 15. */
function buildWay(
  id: string,
  colour: string,
  width: number | ExpressionSpecification,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'basemap',
    filter: ['==', ['get', 'layer'], id],
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': colour,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        12,
        ['*', width, 0.3],
        15,
        width,
        18,
        ['*', width, 3],
      ],
    },
  };
}

function buildCasedLine(
  source: LineId,
  colour: string,
  casingColour: string,
): LineLayerSpecification[] {
  return [
    { id: `${source}Casing`, colour: casingColour, width: CASING_WIDTH },
    { id: source, colour, width: LINE_WIDTH },
  ].map((stroke) => ({
    id: stroke.id,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': stroke.colour, 'line-width': stroke.width },
  }));
}

function drawArrow(colour: string): ImageData {
  const pixelSize = ARROW_SIZE * ARROW_PIXEL_RATIO;
  const context = new OffscreenCanvas(pixelSize, pixelSize).getContext('2d')!;
  context.scale(ARROW_PIXEL_RATIO, ARROW_PIXEL_RATIO);
  context.strokeStyle = colour;
  context.lineWidth = 1.5;
  context.lineCap = 'round';
  context.stroke(new Path2D('M3 2 L5.2 4 L3 6'));
  return context.getImageData(0, 0, pixelSize, pixelSize);
}
