import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { reportClockGain } from 'tracking/tracker';
import type { RouteStatus } from 'tracking/trackerStatus';
import type { DistanceRange } from 'tracking/trimRecording';
import type { Route } from 'types/domain';
import type { LocationFix } from 'types/location';
import { createTaskQueue } from 'utils/taskQueue';
import {
  applyFixes,
  beginReturnPathRequest,
  completeReturnPathRequest,
  configureAutoMode,
  finishWalk,
  pauseWalk,
  resumeWalk,
  startWalk,
} from './activeWalkCommands';
import { createClockMonitor } from './clockMonitor';
import { createDirectLineRetry } from './directLineRetry';
import {
  addNote,
  discardWalk,
  endWalksAtSignOut,
  renameWalk,
  restoreWalks,
  saveWalk,
  trimWalk,
  type NoteTarget,
} from './draftCommands';
import type { HeadBackPath } from './headBack';
import {
  cancelHeadBack,
  measurePlannedRoute,
  startHeadBack,
} from './headBackCommands';
import {
  createSessionState,
  type AutoModeSettings,
  type WalkSessionOptions,
} from './sessionState';
import { buildActiveWalk, type WalkSnapshot } from './snapshot';

const TICK_INTERVAL_MS = 1000;

/**
 * One user's active and unsaved walks. Commands and fixes run in the order of their
 * calls. Each resolves after its checkpoint is written and `onSnapshot` has run.
 */
export interface WalkSession {
  getSnapshot(): WalkSnapshot;
  /** Continues the newest draft if it was in progress, and lists the others as unsaved. */
  restoreWalks(): Promise<void>;
  /** An empty batch evaluates the timeouts. */
  receiveFixes(fixes: LocationFix[]): Promise<void>;
  /** Arms or disarms Auto mode. A walk in progress continues. */
  configureAutoMode(settings: AutoModeSettings): Promise<void>;
  /** Starts navigating `route`, or recording without one. Does nothing during a walk. */
  startWalk(route: Route | null): Promise<void>;
  pauseWalk(): Promise<void>;
  resumeWalk(): Promise<void>;
  /** Resolves to the id of the unsaved walk, or to null when no walk was in progress. */
  finishWalk(): Promise<string | null>;
  /** Does nothing on the route. Fixes do not wait for the request. */
  findReturnPath(): Promise<void>;
  /** Replaces the active line with the path, and ends a pause. The recording continues. */
  startHeadBack(headBackPath: HeadBackPath): Promise<void>;
  /** Restores the planned route, or a plain recording, and ends a pause. */
  cancelHeadBack(): Promise<void>;
  /** Null unless the walker is heading back from a planned route. */
  measurePlannedRoute(): RouteStatus | null;
  /** The target walk may have ended. Rejects if it has been saved or discarded. */
  addNote(text: string, target: NoteTarget): Promise<void>;
  /** Sets the part of an unsaved walk that Save keeps; null keeps all of it. */
  trimWalk(walkId: string, range: DistanceRange | null): Promise<void>;
  /** Rejects if the walk has been saved or discarded. */
  renameWalk(walkId: string, name: string): Promise<void>;
  saveWalk(walkId: string): Promise<void>;
  discardWalk(walkId: string): Promise<void>;
  /** Drops queued commands and stops all output. Kept drafts are listed as unsaved by the user's next session. */
  close(options: { keepsDrafts: boolean }): Promise<void>;
}

export function createWalkSession(options: WalkSessionOptions): WalkSession {
  const state = createSessionState(options, {
    isEnabled: false,
    startSpeedKmh: DEFAULT_AUTO_START_SPEED_KMH,
  });
  const enqueueTask = createTaskQueue();
  const measureClockGainMs = createClockMonitor(options.clock);
  const retryDirectLine = createDirectLineRetry({
    state,
    enqueueCommand,
    findReturnPath,
  });
  let isClosed = false;
  let tickTimer: ReturnType<typeof setInterval> | null = null;

  function getSnapshot(): WalkSnapshot {
    const { activeWalk, unsavedWalks, writeFailure } = state;
    const nowMs = options.clock.getNowMs();
    const active = activeWalk && buildActiveWalk(activeWalk, nowMs);
    return { active, unsavedWalks, writeFailure };
  }

  function updateTickTimer(): void {
    if (state.activeWalk && !isClosed) {
      tickTimer ??= setInterval(() => receiveFixes([]), TICK_INTERVAL_MS);
    } else if (tickTimer !== null) {
      clearInterval(tickTimer);
      tickTimer = null;
    }
  }

  /** Resolves to null, without running `command`, once the session is closed. */
  function enqueueCommandWithResult<Result>(
    command: () => Result | Promise<Result>,
  ): Promise<Result | null> {
    return enqueueTask(async () => {
      if (isClosed) return null;
      const clockGainMs = measureClockGainMs();
      if (state.activeWalk)
        reportClockGain(state.activeWalk.tracker, clockGainMs);
      const result = await command();
      updateTickTimer();
      if (!isClosed) options.onSnapshot(getSnapshot());
      return result;
    });
  }

  async function enqueueCommand(command: () => unknown): Promise<void> {
    await enqueueCommandWithResult(command);
  }

  async function receiveFixes(fixes: LocationFix[]): Promise<void> {
    await enqueueCommand(() => applyFixes(state, fixes));
    if (!isClosed) void retryDirectLine();
  }

  async function findReturnPath(): Promise<void> {
    const request = await enqueueCommandWithResult(() =>
      beginReturnPathRequest(state),
    );
    if (!request) return;
    const path = await options.fetchReturnPath(request);
    await enqueueCommand(() => completeReturnPathRequest(state, request, path));
  }

  return {
    getSnapshot,
    receiveFixes,
    findReturnPath,
    restoreWalks: () => enqueueCommand(() => restoreWalks(state)),
    configureAutoMode: (settings) =>
      enqueueCommand(() => configureAutoMode(state, settings)),
    startWalk: (route) => enqueueCommand(() => startWalk(state, route)),
    pauseWalk: () => enqueueCommand(() => pauseWalk(state)),
    resumeWalk: () => enqueueCommand(() => resumeWalk(state)),
    finishWalk: () => enqueueCommandWithResult(() => finishWalk(state)),
    startHeadBack: (headBackPath) =>
      enqueueCommand(() => startHeadBack(state, headBackPath)),
    cancelHeadBack: () => enqueueCommand(() => cancelHeadBack(state)),
    measurePlannedRoute: () => measurePlannedRoute(state),
    addNote: (text, target) =>
      enqueueCommand(() => addNote(state, text, target)),
    trimWalk: (walkId, range) =>
      enqueueCommand(() => trimWalk(state, walkId, range)),
    renameWalk: (walkId, name) =>
      enqueueCommand(() => renameWalk(state, walkId, name)),
    saveWalk: (walkId) => enqueueCommand(() => saveWalk(state, walkId)),
    discardWalk: (walkId) => enqueueCommand(() => discardWalk(state, walkId)),
    async close({ keepsDrafts }) {
      isClosed = true;
      updateTickTimer();
      if (keepsDrafts) await enqueueTask(() => endWalksAtSignOut(state));
    },
  };
}
