import type {
  FilterSpecification,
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
  WAY_WIDTHS,
  buildWayWidth,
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
    buildWay(
      'waterway',
      ['==', ['get', 'layer'], 'waterway'],
      palette.mapWater,
    ),
    buildWay('path', ['==', ['get', 'layer'], 'path'], palette.mapRoad),
    buildWay('minorRoad', ['==', ['get', 'rank'], 1], palette.mapRoad),
    buildWay('middleRoad', ['==', ['get', 'rank'], 2], palette.mapRoad),
    buildWay('majorRoad', ['==', ['get', 'rank'], 3], palette.mapRoad),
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

function buildWay(
  id: keyof typeof WAY_WIDTHS,
  filter: FilterSpecification,
  colour: string,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'basemap',
    filter,
    layout: { 'line-cap': 'round' },
    paint: {
      'line-color': colour,
      'line-width': buildWayWidth(WAY_WIDTHS[id]),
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
