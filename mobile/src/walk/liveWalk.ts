import type { WalkDraft } from 'database/walk/draftRepository';
import { createCourses, selectCourse, type Courses } from 'tracking/course';
import type { MeasuredLine } from 'tracking/measuredLine';
import { finishTracker } from 'tracking/tracker';
import {
  appendToChunks,
  createTraceChunks,
  type SegmentChunk,
} from 'tracking/traceChunks';
import type { TracePoint } from 'tracking/traceStep';
import type { Checkpoint, WalkEnding } from './checkpoint';
import type { FollowedRoute, HeadBack } from './headBack';
import type { ReturnPathRequest } from './returnPath';

export type WalkData = Omit<WalkDraft<HeadBack>, 'checkpointJson'> & Checkpoint;

/** A walk in memory, with what is derived from it. Only its session changes it. */
export interface LiveWalk extends WalkData {
  /** The active line. Null without one, and for a direct line, which gives no guidance. */
  courses: Courses | null;
  traceChunks: SegmentChunk[];
  /** Null unless a request is in flight. */
  returnPathRequest: ReturnPathRequest | null;
}

export function getFollowedRoute({
  headBack,
  route,
}: WalkData): FollowedRoute | null {
  return headBack?.route ?? route;
}

export function createFollowedCourses(walk: WalkData): Courses | null {
  const route = getFollowedRoute(walk);
  return route && !walk.headBack?.isDirect ? createCourses(route) : null;
}

export function createLiveWalk(data: WalkData): LiveWalk {
  return {
    ...data,
    courses: createFollowedCourses(data),
    traceChunks: createTraceChunks(data.points),
    returnPathRequest: null,
  };
}

/** The active line in the direction of travel, or null for a walk with no route. */
export function getActiveLine({
  courses,
  tracker,
}: LiveWalk): MeasuredLine | null {
  const { isReversed } = tracker.guidance.progress;
  return courses && selectCourse(courses, isReversed).line;
}

export function appendPoints(walk: LiveWalk, points: TracePoint[]): void {
  if (points.length > 0) {
    points.forEach((point) => walk.points.push(point));
    walk.traceChunks = appendToChunks(walk.traceChunks, points);
  }
}

export function endLiveWalk(
  walk: LiveWalk,
  ending: WalkEnding,
  nowMs: number,
): void {
  if (walk.tracker.recorder.state !== 'finished') {
    appendPoints(walk, finishTracker(walk.tracker, nowMs));
  }
  walk.ending = ending;
}
