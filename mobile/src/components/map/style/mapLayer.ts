/** A layer of the Mapbox style specification, without its source. MapLibre reads it too. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'symbol' | 'circle' | 'hillshade';
  minzoom?: number;
  maxzoom?: number;
  'source-layer'?: string;
  filter?: Expression;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

export type Expression = unknown[];

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

export function buildMatchFilter(
  field: string,
  values: (string | number)[],
): Expression {
  return ['match', ['get', field], values, true, false];
}
