import {
  BackgroundLayer,
  RasterDemSource,
  ShapeSource,
  VectorSource,
} from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { usePalette } from 'theme';
import type { BasemapFeatures, MapViewProps } from 'types/map';
import { buildGeoJsonBasemapLayers } from '../style/basemapLayers';
import { renderLayer } from './renderLayer';
import {
  LABEL_FONTS,
  TILESET_URLS,
  buildContourLayer,
  buildHillshadeLayer,
  buildStreetsLayers,
} from './tilesetLayers';

const LOWEST_TILE_LAYER_ID = 'park';
const LOWEST_POINT_LAYER_ID = 'facility';

/** Mapbox stacks layers in the order they are added, unless they name an existing layer to go below. */
export const Basemap = memo(function Basemap({
  savedBasemap,
}: Pick<MapViewProps, 'savedBasemap'>): ReactElement {
  const palette = usePalette();

  return (
    <>
      <BackgroundLayer id='land' style={{ backgroundColor: palette.mapLand }} />
      <VectorSource id='streets' url={TILESET_URLS.streets}>
        {buildStreetsLayers(palette).map((layer) => renderLayer(layer))}
      </VectorSource>
      <RasterDemSource id='elevation' url={TILESET_URLS.elevation}>
        {renderLayer(buildHillshadeLayer(palette), 'water')}
      </RasterDemSource>
      <VectorSource id='terrain' url={TILESET_URLS.terrain}>
        {renderLayer(buildContourLayer(palette), 'water')}
      </VectorSource>
      {savedBasemap && <SavedBasemap features={savedBasemap} />}
    </>
  );
});

/** A source draws nothing until its glyphs load, so the labels have their own. */
function SavedBasemap({
  features,
}: {
  features: BasemapFeatures;
}): ReactElement {
  const layers = buildGeoJsonBasemapLayers(usePalette(), LABEL_FONTS, 'saved');

  return (
    <>
      <ShapeSource id='savedGround' shape={features}>
        {layers
          .filter((layer) => layer.type !== 'symbol')
          .map((layer) => renderLayer(layer, LOWEST_TILE_LAYER_ID))}
      </ShapeSource>
      <ShapeSource id='savedLabels' shape={features}>
        {layers
          .filter((layer) => layer.type === 'symbol')
          .map((layer) => renderLayer(layer, LOWEST_POINT_LAYER_ID))}
      </ShapeSource>
    </>
  );
}
