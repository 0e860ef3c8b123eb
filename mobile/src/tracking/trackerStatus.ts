import type { RecordingMode, Waypoint } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { computeBearing } from 'utils/angles';
import { computeAverageSpeedMps } from './averageSpeed';
import { selectCourse, type Course, type Courses, type Turn } from './course';
import {
  findFollowingTurn,
  findNextTurn,
  MIN_REPORTED_SKIP_M,
  type Guidance,
} from './guidance';
import { listNearbyHazards, type HazardType } from './hazards';
import {
  computeCurrentSpeedMps,
  MIN_REPORTED_SPEED_MPS,
  type TimedPosition,
} from './motion';
import { getElapsedMs, type Recorder, type RecorderState } from './recorder';
import {
  findSegmentIndex,
  getCoordinateAt,
  type MeasuredLine,
} from './measuredLine';
import { matchNearest } from './routeMatching';
import { getWalkTimeMs, type Tracker } from './tracker';

const SIGNAL_TIMEOUT_MS = 20_000;

/** The part of a return path that is still to walk. */
export interface WayBack {
  end: Coordinate;
  lengthM: number;
}

/** Where a walker who is off route will meet the line. */
export interface Rejoin {
  position: Coordinate;
  offsetM: number;
  /** The length of the way there. */
  distanceM: number;
  /** The length of the route that this leaves out; negative if it repeats a part, and 0 if either is short. */
  skippedM: number;
}

export interface UpcomingWaypoint extends Pick<Waypoint, 'name' | 'category'> {
  distanceM: number;
}

export interface RouteStatus {
  lengthM: number;
  /** Off route, both include the way back. */
  remainingM: number;
  remainingMs: number;
  /** The expected time of arrival, by the device's clock. */
  arrivalMs: number;
  /** The first point of the current segment, in the direction of travel. */
  pointIndex: number;
  isReversed: boolean;
  /** The walker has turned back along the line. */
  isWrongWay: boolean;
  isOffRoute: boolean;
  /** Null on route. */
  rejoin: Rejoin | null;
  hasArrived: boolean;
  /** Null on the last leg, where `nextTurnDistanceM` is the distance to the end. */
  nextTurn: Turn | null;
  nextTurnDistanceM: number;
  /** The turn after `nextTurn`, if it follows closely. */
  followingTurn: Turn | null;
  /** The hazards that begin just ahead. */
  hazardTypes: HazardType[];
  /** Null off route and after the last waypoint. */
  nextWaypoint: UpcomingWaypoint | null;
}

/** The figures that screens and the live activity show. */
export interface TrackerStatus {
  mode: RecordingMode;
  state: RecorderState;
  signal: 'searching' | 'good' | 'weak';
  /** The last known position, however old. */
  position: Coordinate | null;
  /** Null when `position` is too old to say where the walker is. */
  currentPosition: Coordinate | null;
  isRiding: boolean;
  elapsedMs: number;
  movingMs: number;
  distanceM: number;
  speedKmh: number;
  /** The direction of travel, clockwise from north. Null at rest. */
  courseDegrees: number | null;
  route: RouteStatus | null;
}

function getSignal(recorder: Recorder, nowMs: number): TrackerStatus['signal'] {
  const { lastAcceptedFix, lastTimestampMs } = recorder.filter;
  if (nowMs - lastTimestampMs > SIGNAL_TIMEOUT_MS) {
    return 'weak';
  }
  return lastAcceptedFix ? 'good' : 'searching';
}

function getLastPosition(recorder: Recorder): TimedPosition | null {
  const sample = recorder.history.at(-1);
  return sample
    ? { ...sample.smoothed, timestampMs: sample.fix.timestampMs }
    : recorder.pausePosition;
}

function findRejoin(
  { recorder, guidance }: Tracker,
  line: MeasuredLine,
  wayBack: WayBack | undefined,
): Rejoin | null {
  const position = wayBack?.end ?? getLastPosition(recorder);
  const leftAtOffsetM = guidance.onRouteOffsetM ?? 0;
  const match =
    guidance.isOffRoute &&
    position &&
    matchNearest(line, position, leftAtOffsetM);
  if (!match) {
    return null;
  }
  const changeM = match.offsetM - leftAtOffsetM;
  return {
    offsetM: match.offsetM,
    position: getCoordinateAt(line, match.offsetM),
    distanceM: wayBack?.lengthM ?? match.distanceM,
    skippedM: Math.abs(changeM) >= MIN_REPORTED_SKIP_M ? changeM : 0,
  };
}

function findNextWaypoint(
  { waypoints }: Course,
  { progress, passedOffsetM, isOffRoute }: Guidance,
): UpcomingWaypoint | null {
  const waypoint = waypoints.find(({ offsetM }) => offsetM > passedOffsetM);
  if (!waypoint || isOffRoute || progress.hasArrived) {
    return null;
  }
  const { name, category, offsetM } = waypoint;
  return { name, category, distanceM: Math.max(offsetM - progress.offsetM, 0) };
}

function listHazardTypes(
  { hazards, line }: Course,
  { progress, passedOffsetM }: Guidance,
  nowMs: number,
): HazardType[] {
  return listNearbyHazards(
    hazards.filter(({ offsetM }) => offsetM >= passedOffsetM),
    progress.offsetM,
    line.origin,
    nowMs,
  ).map(({ type }) => type);
}

/** Without `wayBack`, the way back is the straight line to the nearest point of the route. */
export function getRouteStatus(
  tracker: Tracker,
  courses: Courses,
  nowMs: number,
  wayBack?: WayBack,
): RouteStatus {
  const { recorder, guidance } = tracker;
  const { offsetM, isReversed, isWrongWay, hasArrived } = guidance.progress;
  const course = selectCourse(courses, isReversed);
  const { lengthM } = courses.forward.line;
  const rejoin = findRejoin(tracker, course.line, wayBack);
  const remainingM =
    Math.max(lengthM - (rejoin?.offsetM ?? offsetM), 0) +
    (rejoin?.distanceM ?? 0);
  const speedMps = computeAverageSpeedMps(
    recorder.trace,
    getWalkTimeMs(tracker, nowMs),
  );
  const remainingMs = (remainingM / speedMps) * 1000;
  const nextTurn = findNextTurn(course, guidance.passedOffsetM);
  return {
    lengthM,
    remainingM,
    remainingMs,
    arrivalMs: nowMs + remainingMs,
    pointIndex: findSegmentIndex(course.line, offsetM),
    isReversed,
    isWrongWay,
    isOffRoute: guidance.isOffRoute,
    rejoin,
    hasArrived,
    nextTurn,
    nextTurnDistanceM: nextTurn
      ? Math.max(nextTurn.offsetM - offsetM, 0)
      : remainingM,
    followingTurn: nextTurn && findFollowingTurn(course, nextTurn),
    hazardTypes: listHazardTypes(course, guidance, nowMs),
    nextWaypoint: findNextWaypoint(course, guidance),
  };
}

export function getTrackerStatus(
  tracker: Tracker,
  courses: Courses | null,
  nowMs: number,
  wayBack?: WayBack,
): TrackerStatus {
  const { recorder } = tracker;
  const walkTimeMs = getWalkTimeMs(tracker, nowMs);
  const signal = getSignal(recorder, walkTimeMs);
  const last = getLastPosition(recorder);
  const position = last && { lat: last.lat, lon: last.lon };
  const isCurrent =
    last !== null && walkTimeMs - last.timestampMs <= SIGNAL_TIMEOUT_MS;
  const isMeasuring = recorder.state === 'recording' && isCurrent;
  const speedMps = isMeasuring ? computeCurrentSpeedMps(recorder.history) : 0;
  const velocity = recorder.history.at(-1)?.heading;
  return {
    mode: recorder.mode,
    state: recorder.state,
    signal,
    position,
    currentPosition: isCurrent ? position : null,
    isRiding: recorder.movement.lastRideFix !== null,
    elapsedMs: getElapsedMs(recorder, walkTimeMs),
    movingMs: recorder.trace.movingMs,
    distanceM: recorder.trace.distanceM,
    speedKmh: speedMps * 3.6,
    courseDegrees:
      velocity && speedMps >= MIN_REPORTED_SPEED_MPS
        ? computeBearing(velocity)
        : null,
    route: courses && getRouteStatus(tracker, courses, nowMs, wayBack),
  };
}
