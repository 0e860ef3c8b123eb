import { createCourses } from 'tracking/course';
import { resetGuidance } from 'tracking/tracker';
import { getRouteStatus, type RouteStatus } from 'tracking/trackerStatus';
import type { WalkingPath } from 'types/domain';
import { resumeWalk } from './activeWalkCommands';
import {
  buildFollowedRoute,
  type HeadBack,
  type HeadBackPath,
} from './headBack';
import { createFollowedCourses, type LiveWalk } from './liveWalk';
import {
  getWalkInProgress,
  writeWalk,
  type SessionState,
} from './sessionState';

function setHeadBack(walk: LiveWalk, headBack: HeadBack | null): void {
  walk.headBack = headBack;
  walk.courses = createFollowedCourses(walk);
  walk.returnPath = null;
  walk.returnPathRequest = null;
}

function followPath(walk: LiveWalk, { path, isDirect }: HeadBackPath): void {
  const { tracker, headBack } = walk;
  setHeadBack(walk, {
    route: buildFollowedRoute(path, tracker.recorder.trace.distanceM / 1000),
    isDirect,
    plannedGuidance: headBack?.plannedGuidance ?? tracker.guidance,
  });
  resetGuidance(tracker);
}

export async function startHeadBack(
  state: SessionState,
  headBackPath: HeadBackPath,
): Promise<void> {
  const walk = getWalkInProgress(state);
  if (!walk) return;
  followPath(walk, headBackPath);
  await resumeWalk(state);
}

/** Does nothing if the walker has arrived, or no longer follows `directLine`. A pause continues. */
export async function replaceDirectLine(
  state: SessionState,
  directLine: HeadBack,
  path: WalkingPath,
): Promise<void> {
  const walk = getWalkInProgress(state);
  if (walk?.headBack !== directLine) return;
  if (walk.tracker.guidance.progress.hasArrived) return;
  followPath(walk, { path, isDirect: false });
  await writeWalk(state, walk);
}

export async function cancelHeadBack(state: SessionState): Promise<void> {
  const walk = getWalkInProgress(state);
  if (!walk?.headBack) return;
  walk.tracker.guidance = walk.headBack.plannedGuidance;
  setHeadBack(walk, null);
  await resumeWalk(state);
}

/** Measures what is left of the planned route while the walker is heading back. */
export function measurePlannedRoute(state: SessionState): RouteStatus | null {
  const walk = getWalkInProgress(state);
  if (!walk?.headBack || !walk.route) return null;
  const guidance = { ...walk.headBack.plannedGuidance, isOffRoute: true };
  return getRouteStatus(
    { ...walk.tracker, guidance },
    createCourses(walk.route),
    state.options.clock.getNowMs(),
  );
}
