import type { Bounds, Coordinate } from 'types/geo';
import type { WalkLines } from 'types/history';
import { computeBounds, computeDistanceM } from 'utils/geo';

const AREA_RADIUS_M = 8000;

/** The number of recent walks that decide the main area. */
export const RECENT_WALK_COUNT = 40;

function getCentre({ bounds }: WalkLines): Coordinate {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
}

function selectWalksNear(walks: WalkLines[], target: WalkLines): WalkLines[] {
  const centre = getCentre(target);
  return walks.filter(
    (walk) => computeDistanceM(centre, getCentre(walk)) <= AREA_RADIUS_M,
  );
}

/** Returns the walks of the area with the most recent walks. `walks` must be newest first. */
export function selectMainAreaWalks(walks: WalkLines[]): WalkLines[] {
  if (walks.length === 0) return [];
  const recentWalks = walks.slice(0, RECENT_WALK_COUNT);
  const counts = recentWalks.map(
    (walk) => selectWalksNear(recentWalks, walk).length,
  );
  return selectWalksNear(walks, walks[counts.indexOf(Math.max(...counts))]);
}

export function computeWalkBounds(walks: Pick<WalkLines, 'bounds'>[]): Bounds {
  return computeBounds(
    walks.flatMap(({ bounds }) => [
      [bounds.south, bounds.west],
      [bounds.north, bounds.east],
    ]),
  );
}
