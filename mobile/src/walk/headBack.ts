import { ARRIVAL_DISTANCE_M } from 'tracking/arrival';
import { createCourses } from 'tracking/course';
import { createGuidance, type Guidance } from 'tracking/guidance';
import type { Tracker } from 'tracking/tracker';
import { getRouteStatus, type RouteStatus } from 'tracking/trackerStatus';
import type { Route, WalkingPath } from 'types/domain';
import type { Coordinate } from 'types/geo';
import {
  computeCumulativeDistancesM,
  computeDistanceM,
  convertToCoordinate,
  convertToLatLon,
} from 'utils/geo';

/** A line with its description: a planned route, or the path of Head back. */
export type FollowedRoute = Omit<WalkingPath, 'distanceKm'> &
  Pick<Route, 'loop' | 'waypoints' | 'actualKm'>;

export interface HeadBackPath {
  path: WalkingPath;
  /** True for a straight line, which replaces a path that could not be found. */
  isDirect: boolean;
}

/** The path that replaces the planned route. It does not change once chosen. */
export interface HeadBack {
  /** Its `actualKm` includes the distance walked before it. */
  route: FollowedRoute;
  isDirect: boolean;
  /** The guidance along the planned route when the walker left it. */
  plannedGuidance: Guidance;
}

export function buildDirectPath(
  start: Coordinate,
  end: Coordinate,
): WalkingPath {
  return {
    geometry: [start, end].map(convertToLatLon),
    instructions: [],
    distanceKm: computeDistanceM(start, end) / 1000,
  };
}

/** Extends a path between two ways to `start` and `end`, so that the walker begins on it. Keeps what the guidance uses. */
export function connectPath(
  path: WalkingPath,
  start: Coordinate,
  end: Coordinate,
): WalkingPath {
  const geometry = [
    convertToLatLon(start),
    ...path.geometry,
    convertToLatLon(end),
  ];
  const shiftRange = <Range extends { startIndex: number; endIndex: number }>(
    range: Range,
  ): Range => ({
    ...range,
    startIndex: range.startIndex + 1,
    endIndex: range.endIndex + 1,
  });
  return {
    geometry,
    instructions: path.instructions.map((instruction) => ({
      ...instruction,
      pointIndex: instruction.pointIndex + 1,
    })),
    sections: path.sections?.map(shiftRange),
    warnings: path.warnings?.map(shiftRange),
    distanceKm:
      computeCumulativeDistancesM(geometry)[geometry.length - 1] / 1000,
  };
}

export function buildFollowedRoute(
  { distanceKm, ...description }: WalkingPath,
  walkedKm: number,
): FollowedRoute {
  return {
    ...description,
    loop: false,
    waypoints: [],
    actualKm: walkedKm + distanceKm,
  };
}

export function getRouteEnd({ geometry }: FollowedRoute): Coordinate {
  return convertToCoordinate(geometry[geometry.length - 1]);
}

export function isAtDestination(
  position: Coordinate,
  destination: Coordinate,
): boolean {
  return computeDistanceM(position, destination) <= ARRIVAL_DISTANCE_M;
}

/** A direct line is not walked along, so its figures are measured from `position` to its end. */
export function measureDirectLine(
  tracker: Tracker,
  route: FollowedRoute,
  position: Coordinate,
  nowMs: number,
): RouteStatus {
  const courses = createCourses(route);
  const { hasArrived } = tracker.guidance.progress;
  const distanceM = computeDistanceM(position, getRouteEnd(route));
  const guidance = createGuidance();
  guidance.progress.hasArrived = hasArrived;
  guidance.progress.offsetM =
    courses.forward.line.lengthM - (hasArrived ? 0 : distanceM);
  return getRouteStatus({ ...tracker, guidance }, courses, nowMs);
}
