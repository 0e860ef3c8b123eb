import {
  CircleLayer,
  FillLayer,
  HillshadeLayer,
  LineLayer,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { ComponentProps, ComponentType, ReactElement } from 'react';

import type { MapLayer } from '../style/mapLayer';

const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  hillshade: HillshadeLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

type LayerProps = ComponentProps<typeof LineLayer>;

/** Not a component, since a source passes its ID only to its direct children. */
export function renderLayer(
  layer: MapLayer,
  belowLayerId?: string,
): ReactElement {
  const Layer = LAYER_COMPONENTS[layer.type] as ComponentType<LayerProps>;
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  return (
    <Layer
      key={layer.id}
      id={layer.id}
      sourceLayerID={layer['source-layer']}
      belowLayerID={belowLayerId}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      filter={layer.filter as LayerProps['filter']}
      style={Object.fromEntries(
        properties.map(([name, value]) => [convertToCamelCase(name), value]),
      )}
    />
  );
}

function convertToCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}
