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

const NO_FEATURES: BasemapFeatures = {
  type: 'FeatureCollection',
  features: [],
};

/** Mapbox stacks layers in the order they are added, so every source stays mounted. */
export const Basemap = memo(function Basemap({
  savedBasemap = NO_FEATURES,
}: Pick<MapViewProps, 'savedBasemap'>): ReactElement {
  const palette = usePalette();
  const savedLayers = buildGeoJsonBasemapLayers(palette, LABEL_FONTS, 'saved');

  return (
    <>
      <BackgroundLayer id='land' style={{ backgroundColor: palette.mapLand }} />
      {/* A source draws nothing until its glyphs load, so the labels have their own. */}
      <ShapeSource id='savedGround' shape={savedBasemap}>
        {savedLayers
          .filter((layer) => layer.type !== 'symbol')
          .map((layer) => renderLayer(layer))}
      </ShapeSource>
      <VectorSource id='streets' url={TILESET_URLS.streets}>
        {buildStreetsLayers(palette).map((layer) => renderLayer(layer))}
      </VectorSource>
      <ShapeSource id='savedLabels' shape={savedBasemap}>
        {savedLayers
          .filter((layer) => layer.type === 'symbol')
          .map((layer) => renderLayer(layer))}
      </ShapeSource>
      <RasterDemSource id='elevation' url={TILESET_URLS.elevation}>
        {renderLayer(buildHillshadeLayer(palette), 'water')}
      </RasterDemSource>
      <VectorSource id='terrain' url={TILESET_URLS.terrain}>
        {renderLayer(buildContourLayer(palette), 'water')}
      </VectorSource>
    </>
  );
});
