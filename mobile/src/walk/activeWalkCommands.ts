import type { Cue } from 'tracking/guidance';
import {
  createNextTracker,
  createTracker,
  pauseTracker,
  resumeTracker,
  trackFixes,
} from 'tracking/tracker';
import type { Route, WalkingPath } from 'types/domain';
import type { LocationFix } from 'types/location';
import { getRouteEnd, isAtDestination } from './headBack';
import { appendPoints, getActiveLine, type LiveWalk } from './liveWalk';
import {
  collectReturnCues,
  createReturnPath,
  type ReturnPathRequest,
} from './returnPath';
import {
  endWalk,
  getWalkInProgress,
  openWalk,
  writeWalk,
  type AutoModeSettings,
  type SessionState,
} from './sessionState';
import { buildActiveWalk } from './snapshot';

/** Returns the cues of a direct line and of a return path, which the tracker does not follow. */
function collectDetourCues({ tracker, headBack, returnPath }: LiveWalk): Cue[] {
  const position = tracker.recorder.history.at(-1)?.smoothed;
  const { progress } = tracker.guidance;
  if (
    !position ||
    progress.hasArrived ||
    tracker.recorder.state !== 'recording'
  )
    return [];
  if (headBack?.isDirect) {
    progress.hasArrived = isAtDestination(
      position,
      getRouteEnd(headBack.route),
    );
    return progress.hasArrived ? [{ type: 'arrival' }] : [];
  }
  return returnPath ? collectReturnCues(returnPath, position) : [];
}

export async function applyFixes(
  state: SessionState,
  fixes: LocationFix[],
): Promise<void> {
  const { activeWalk: walk, options } = state;
  if (!walk) return;
  const { tracker } = walk;
  const previousState = tracker.recorder.state;
  const previousFixMs = tracker.recorder.filter.lastTimestampMs;
  const nowMs = options.clock.getNowMs();
  const { points, cues } = trackFixes(tracker, walk.courses, fixes, nowMs);
  appendPoints(walk, points);
  if (!tracker.guidance.isOffRoute) {
    walk.returnPath = null;
    walk.returnPathRequest = null;
  }
  [...cues, ...collectDetourCues(walk)]
    .filter((cue) => !walk.headBack || cue.type !== 'skipped')
    .forEach((cue) => options.onCue(cue));

  const { state: recorderState, filter } = tracker.recorder;
  if (recorderState === 'finished') {
    await endWalk(state, walk, 'timeout');
    if (state.autoMode.isEnabled) {
      openWalk(state, createNextTracker(tracker), null);
      await applyFixes(state, fixes);
    }
    return;
  }
  const hasRecordedFix =
    recorderState === 'recording' && filter.lastTimestampMs !== previousFixMs;
  if (hasRecordedFix || recorderState !== previousState) {
    await writeWalk(state, walk);
  }
}

export function configureAutoMode(
  state: SessionState,
  settings: AutoModeSettings,
): void {
  const { isEnabled, startSpeedKmh } = settings;
  state.autoMode = settings;
  const recorder = state.activeWalk?.tracker.recorder;
  if (!recorder && isEnabled) {
    const nowMs = state.options.clock.getNowMs();
    openWalk(state, createTracker('auto', nowMs, startSpeedKmh), null);
  } else if (recorder?.state === 'armed' && !isEnabled) {
    state.activeWalk = null;
  } else if (recorder) {
    recorder.autoStart.speedKmh = startSpeedKmh;
  }
}

export async function startWalk(
  state: SessionState,
  route: Route | null,
): Promise<void> {
  if (getWalkInProgress(state)) return;
  const nowMs = state.options.clock.getNowMs();
  const tracker = createTracker('manual', nowMs, state.autoMode.startSpeedKmh);
  await writeWalk(state, openWalk(state, tracker, route));
}

export async function pauseWalk(state: SessionState): Promise<void> {
  const walk = getWalkInProgress(state);
  if (!walk) return;
  const nowMs = state.options.clock.getNowMs();
  appendPoints(walk, pauseTracker(walk.tracker, nowMs));
  await writeWalk(state, walk);
}

export async function resumeWalk(state: SessionState): Promise<void> {
  const walk = getWalkInProgress(state);
  if (!walk) return;
  resumeTracker(walk.tracker, state.options.clock.getNowMs());
  await writeWalk(state, walk);
}

export async function finishWalk(state: SessionState): Promise<string | null> {
  const walk = getWalkInProgress(state);
  if (walk) await endWalk(state, walk, 'user');
  return walk?.id ?? null;
}

/** Returns null unless the walker is off the route. */
export function beginReturnPathRequest(
  state: SessionState,
): ReturnPathRequest | null {
  const walk = getWalkInProgress(state);
  if (!walk?.tracker.guidance.isOffRoute) return null;
  const line = getActiveLine(walk);
  const nowMs = state.options.clock.getNowMs();
  const { position } = buildActiveWalk(walk, nowMs).status;
  walk.returnPathRequest = line &&
    position && {
      position,
      line,
      plannedRoute: walk.route,
      isHeadingBack: walk.headBack !== null,
    };
  return walk.returnPathRequest;
}

/** Ignores the result of a `request` that a newer one, or a return to the route, has cancelled. */
export async function completeReturnPathRequest(
  state: SessionState,
  request: ReturnPathRequest,
  path: WalkingPath | null,
): Promise<void> {
  const walk = state.activeWalk;
  if (walk?.returnPathRequest !== request) return;
  walk.returnPathRequest = null;
  walk.returnPath = createReturnPath(path);
  await writeWalk(state, walk);
}
