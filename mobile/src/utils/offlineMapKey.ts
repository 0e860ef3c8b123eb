import { v5 as createNameBasedUuid } from 'uuid';

import type { Route } from 'types/domain';
import { packLine } from './packedLine';

const KEY_NAMESPACE = '5f0c1c5e-7a0b-4d53-9b0e-3c1d6f2a8e47';

/** The fields of a route that its offline map depends on. */
export type MappedRoute = Pick<Route, 'geometry' | 'options'>;

/** Equal for equal lines and options, so that a favourite and its walks share one map. */
export function computeOfflineMapKey({
  geometry,
  options,
}: MappedRoute): string {
  const optionEntries = Object.entries(options ?? {}).sort();
  return createNameBasedUuid(
    JSON.stringify([packLine(geometry), optionEntries]),
    KEY_NAMESPACE,
  );
}

/** The key of the route's own map, then that of the same line in the other direction. */
export function listOfflineMapKeys({
  geometry,
  options,
}: MappedRoute): string[] {
  return [geometry, [...geometry].reverse()].map((line) =>
    computeOfflineMapKey({ geometry: line, options }),
  );
}
