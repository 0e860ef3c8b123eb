import type { RecordingMode } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { computeAverageSpeedMps } from './averageSpeed';
import { selectCourse, type Courses, type Turn } from './course';
import { findNextTurn } from './guidance';
import { computeSmoothedSpeedMps } from './motion';
import { getElapsedMs, type Recorder, type RecorderState } from './recorder';
import { findSegmentIndex } from './measuredLine';
import type { Tracker } from './tracker';

const SIGNAL_TIMEOUT_MS = 20_000;

export interface RouteStatus {
  lengthM: number;
  remainingM: number;
  remainingMs: number;
  /** The first point of the current segment, in the direction of travel. */
  pointIndex: number;
  isReversed: boolean;
  isOffRoute: boolean;
  hasArrived: boolean;
  /** Null on the last leg, where `nextTurnDistanceM` is the distance to the end. */
  nextTurn: Turn | null;
  nextTurnDistanceM: number;
}

/** The figures that screens and the live activity show. */
export interface TrackerStatus {
  mode: RecordingMode;
  state: RecorderState;
  signal: 'searching' | 'good' | 'weak';
  position: Coordinate | null;
  elapsedMs: number;
  movingMs: number;
  distanceM: number;
  speedKmh: number;
  route: RouteStatus | null;
}

function getSignal(recorder: Recorder, nowMs: number): TrackerStatus['signal'] {
  const { lastAcceptedFix, lastTimestampMs } = recorder.filter;
  if (nowMs - lastTimestampMs > SIGNAL_TIMEOUT_MS) {
    return 'weak';
  }
  return lastAcceptedFix ? 'good' : 'searching';
}

export function getRouteStatus(
  { recorder, guidance }: Tracker,
  courses: Courses,
  nowMs: number,
): RouteStatus {
  const { offsetM, isReversed, hasArrived } = guidance.progress;
  const course = selectCourse(courses, isReversed);
  const { lengthM } = courses.forward.line;
  const remainingM = Math.max(lengthM - offsetM, 0);
  const nextTurn = findNextTurn(course, offsetM);
  return {
    lengthM,
    remainingM,
    remainingMs:
      (remainingM / computeAverageSpeedMps(recorder.trace, nowMs)) * 1000,
    pointIndex: findSegmentIndex(course.line, offsetM),
    isReversed,
    isOffRoute: guidance.isOffRoute,
    hasArrived,
    nextTurn,
    nextTurnDistanceM: nextTurn ? nextTurn.offsetM - offsetM : remainingM,
  };
}

export function getTrackerStatus(
  tracker: Tracker,
  courses: Courses | null,
  nowMs: number,
): TrackerStatus {
  const { recorder } = tracker;
  const signal = getSignal(recorder, nowMs);
  const position = recorder.history.at(-1)?.smoothed ?? recorder.pausePosition;
  const isMeasuring = recorder.state === 'recording' && signal === 'good';
  return {
    mode: recorder.mode,
    state: recorder.state,
    signal,
    position: position && { lat: position.lat, lon: position.lon },
    elapsedMs: getElapsedMs(recorder, nowMs),
    movingMs: recorder.trace.movingMs,
    distanceM: recorder.trace.distanceM,
    speedKmh: isMeasuring ? computeSmoothedSpeedMps(recorder.history) * 3.6 : 0,
    route: courses && getRouteStatus(tracker, courses, nowMs),
  };
}
