import type { FeatureCollection } from 'geojson';
import type {
  GeoJSONSource,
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
import { FONT, type Palette } from 'theme';

/** From bottom to top. */
const SOURCE_IDS = ['savedBasemap', 'basemap', ...LINE_IDS] as const;
type SourceId = (typeof SOURCE_IDS)[number];

const ARROW_PIXEL_RATIO = 3;

/** The style has no `glyphs`, so MapLibre draws labels with the page's own fonts. */
export function buildBlankStyle(palette: Palette): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': palette.mapLand },
      },
    ],
  };
}

/** Adds a source and its layers with its first features, since empty ones take time to load too. */
export function setSourceData(
  map: LibreMap,
  id: SourceId,
  data: FeatureCollection,
  palette: Palette,
): void {
  const source = map.getSource<GeoJSONSource>(id);
  if (source) {
    source.setData(data);
    return;
  }
  if (data.features.length === 0) return;

  const upperSourceId = SOURCE_IDS.slice(SOURCE_IDS.indexOf(id) + 1).find(
    (otherId) => map.getSource(otherId),
  );
  const upperLayerId =
    upperSourceId && buildLayers(upperSourceId, palette)[0].id;
  map.addSource(id, { type: 'geojson', data });
  for (const layer of buildLayers(id, palette)) {
    map.addLayer(layer, upperLayerId);
  }
}

export function applyPalette(map: LibreMap, palette: Palette): void {
  addArrowImages(map, palette);
  map.setPaintProperty('land', 'background-color', palette.mapLand);
  const layers = SOURCE_IDS.filter((id) => map.getSource(id)).flatMap((id) =>
    buildLayers(id, palette),
  );
  for (const layer of layers) {
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name, value);
    }
    for (const [name, value] of Object.entries(layer.layout ?? {})) {
      map.setLayoutProperty(layer.id, name, value);
    }
  }
}

export function listDrawnSourceIds(map: LibreMap): string[] {
  const layers = [
    ...LINE_IDS,
    'savedBasemap-street',
    'savedBasemap-path',
  ].filter((id) => map.getLayer(id));
  return [
    ...new Set(
      map.queryRenderedFeatures({ layers }).map((feature) => feature.source),
    ),
  ];
}

function addArrowImages(map: LibreMap, palette: Palette): void {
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
}

function buildLayers(id: SourceId, palette: Palette): LayerSpecification[] {
  const layers =
    id === 'basemap' || id === 'savedBasemap'
      ? buildGeoJsonBasemapLayers(palette, [FONT.medium], id)
      : buildLineLayers(id, palette);
  return layers.map(
    (layer) => ({ ...layer, source: id }) as LayerSpecification,
  );
}
