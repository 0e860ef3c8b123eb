import type { Region } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { containsCoordinate } from 'utils/geo';
import { useCoveredAreas } from './useCoveredAreas';

export type AreaData = Pick<Region, 'hasElevation' | 'hasWayAttributes'>;

/** Which data the regions at `point` have. Both are true while `point` or the regions are unknown. */
export function useAreaData(point: Coordinate | null): AreaData {
  const regions = useCoveredAreas().filter(
    ({ bounds }) => point && containsCoordinate(bounds, point),
  );
  const isUnknown = regions.length === 0;
  return {
    hasElevation: isUnknown || regions.some((region) => region.hasElevation),
    hasWayAttributes:
      isUnknown || regions.some((region) => region.hasWayAttributes),
  };
}
