import { createCourses, type Turn } from 'tracking/course';
import type { Cue } from 'tracking/guidance';
import {
  createMeasuredLine,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { TrackerStatus, WayBack } from 'tracking/trackerStatus';
import type { Route, WalkingPath } from 'types/domain';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapReturnPath } from 'types/map';
import { convertToCoordinate, convertToLatLon } from 'utils/geo';
import { buildFollowedRoute } from './headBack';

const TURN_CUE_DISTANCE_M = 30;
/** A turn stays the next one for this distance beyond it. */
const TURN_PASS_DISTANCE_M = 6;
/** Further from the path, its turns do not apply. */
const MAX_PATH_DISTANCE_M = 40;

/** The result of "Return to route". It lasts until the walker is back on the route. */
export interface ReturnPath {
  /** Null when no path was available. A direct line from the current position replaces it. */
  geometry: Geometry | null;
  turns: Turn[];
  /** Turns up to this offset need no further cue. */
  cuedTurnOffsetM: number;
}

export interface UpcomingTurn {
  turn: Turn;
  distanceM: number;
}

export interface ReturnPathRequest {
  position: Coordinate;
  /** The active line, in the direction of travel. */
  line: MeasuredLine;
  /** Holds the walk's options and identifies its offline map. */
  plannedRoute: Route | null;
  /** If true, `line` is not that of `plannedRoute`. */
  isHeadingBack: boolean;
}

export function createReturnPath(path: WalkingPath | null): ReturnPath {
  return {
    geometry: path?.geometry ?? null,
    turns: path ? createCourses(buildFollowedRoute(path, 0)).forward.turns : [],
    cuedTurnOffsetM: 0,
  };
}

export function findReturnTurn(
  { geometry, turns }: ReturnPath,
  position: Coordinate,
): UpcomingTurn | null {
  const match =
    geometry &&
    matchToLine(createMeasuredLine(geometry), position, {
      maxDistanceM: MAX_PATH_DISTANCE_M,
    });
  if (!match) return null;
  const turn = turns.find(
    ({ offsetM }) => offsetM > match.offsetM - TURN_PASS_DISTANCE_M,
  );
  return turn
    ? { turn, distanceM: Math.max(turn.offsetM - match.offsetM, 0) }
    : null;
}

/** Returns the cue of a near turn, once. */
export function collectReturnCues(
  returnPath: ReturnPath,
  position: Coordinate,
): Cue[] {
  const next = findReturnTurn(returnPath, position);
  const isDue =
    next &&
    next.distanceM <= TURN_CUE_DISTANCE_M &&
    next.turn.offsetM > returnPath.cuedTurnOffsetM;
  if (!isDue) return [];
  returnPath.cuedTurnOffsetM = next.turn.offsetM;
  return [{ type: 'turn', ...next, followingTurn: null }];
}

/** Returns the part of the path that is left from `position`, with the distance to reach it. */
export function measureWayBack(
  geometry: Geometry,
  position: Coordinate,
): WayBack {
  const line = createMeasuredLine(geometry);
  const { offsetM = 0, distanceM = 0 } = matchToLine(line, position) ?? {};
  return {
    end: convertToCoordinate(geometry[geometry.length - 1]),
    lengthM: distanceM + line.lengthM - offsetM,
  };
}

export function resolveReturnPath(
  { geometry }: ReturnPath,
  { position, route }: TrackerStatus,
): MapReturnPath | null {
  if (geometry) return { geometry, isDirect: false };
  if (!position || !route?.rejoin) return null;
  return {
    geometry: [position, route.rejoin.position].map(convertToLatLon),
    isDirect: true,
  };
}
