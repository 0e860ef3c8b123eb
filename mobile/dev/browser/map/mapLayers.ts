import type {
  LayerSpecification,
  Map as LibreMap,
  StyleSpecification,
} from 'maplibre-gl';

import { ARROW_SIZE, drawArrow } from 'components/artwork/drawing/arrow';
import { buildGeoJsonBasemapLayers } from 'components/map/style/basemapLayers';
import {
  ARROW_ROLES,
  LINE_IDS,
  buildLineLayers,
  getArrowImageName,
} from 'components/map/style/lineLayers';
import type { MapLayer } from 'components/map/style/mapLayer';
import { FONT, type Palette } from 'theme';
import { toLineFeatures } from 'utils/geoJson';

const BASEMAP_IDS = ['savedBasemap', 'basemap'];
const ARROW_PIXEL_RATIO = 3;

/** The style has no `glyphs`, so MapLibre draws labels with the page's own fonts. */
export function buildStyle(palette: Palette): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: Object.fromEntries(
      [...BASEMAP_IDS, ...LINE_IDS].map((id) => [
        id,
        { type: 'geojson', data: toLineFeatures([]) },
      ]),
    ),
    layers: buildLayers(palette),
  };
}

export function applyPalette(map: LibreMap, palette: Palette): void {
  for (const role of ARROW_ROLES) {
    const name = getArrowImageName(palette, role);
    const pixelSize = ARROW_SIZE * ARROW_PIXEL_RATIO;
    const image = new Image(pixelSize, pixelSize);
    image.onload = () => {
      if (map.style && !map.hasImage(name))
        map.addImage(name, image, { pixelRatio: ARROW_PIXEL_RATIO });
    };
    image.src = `data:image/svg+xml,${encodeURIComponent(drawArrow(palette, role))}`;
  }
  for (const layer of buildLayers(palette)) {
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name, value);
    }
    for (const [name, value] of Object.entries(layer.layout ?? {})) {
      map.setLayoutProperty(layer.id, name, value);
    }
  }
}

export function listDrawnSourceIds(map: LibreMap): string[] {
  const layers = [...LINE_IDS, 'savedBasemap-street', 'savedBasemap-path'];
  return [
    ...new Set(
      map.queryRenderedFeatures({ layers }).map((feature) => feature.source),
    ),
  ];
}

function buildLayers(palette: Palette): LayerSpecification[] {
  const attachSource = (
    source: string,
    layers: MapLayer[],
  ): LayerSpecification[] =>
    layers.map((layer) => ({ ...layer, source }) as LayerSpecification);

  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.mapLand },
    },
    ...BASEMAP_IDS.flatMap((id) =>
      attachSource(id, buildGeoJsonBasemapLayers(palette, [FONT.medium], id)),
    ),
    ...LINE_IDS.flatMap((id) => attachSource(id, buildLineLayers(id, palette))),
  ];
}
