import type { Database } from 'database/database';
import type { Services } from 'services/services';
import type { Cue } from 'tracking/guidance';
import type { Tracker } from 'tracking/tracker';
import type { Route, WalkingPath } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import type { WalkEnding } from './checkpoint';
import {
  createDraftStore,
  type DraftStore,
  type WriteFailure,
} from './draftStore';
import type { HeadBackPath } from './headBack';
import { createLiveWalk, endLiveWalk, type LiveWalk } from './liveWalk';
import type { ReturnPathRequest } from './returnPath';
import {
  buildUnsavedWalk,
  type UnsavedWalk,
  type WalkSnapshot,
} from './snapshot';

export interface WalkSessionOptions extends Pick<
  Services,
  'clock' | 'crashReporter' | 'generateId'
> {
  openDatabase(): Promise<Database>;
  /** Resolves to null when no path is available. */
  fetchReturnPath(request: ReturnPathRequest): Promise<WalkingPath | null>;
  /** Resolves to the direct line when no path is available. */
  fetchHeadBackPath(
    start: Coordinate,
    end: Coordinate,
    plannedRoute: Route | null,
  ): Promise<HeadBackPath>;
  /** Must be idempotent by id. */
  saveRecording(recording: RecordingWithPoints): Promise<void>;
  onSnapshot(snapshot: WalkSnapshot): void;
  onCue(cue: Cue): void;
}

export interface AutoModeSettings {
  isEnabled: boolean;
  startSpeedKmh: number;
}

/** What a session's commands read and change. The session runs them one at a time. */
export interface SessionState {
  options: WalkSessionOptions;
  drafts: DraftStore;
  autoMode: AutoModeSettings;
  /** Armed, recording or paused. */
  activeWalk: LiveWalk | null;
  endedWalks: LiveWalk[];
  /** `endedWalks` in their snapshot form. */
  unsavedWalks: UnsavedWalk[];
  writeFailure: WriteFailure | null;
}

export function createSessionState(
  options: WalkSessionOptions,
  autoMode: AutoModeSettings,
): SessionState {
  return {
    options,
    drafts: createDraftStore(options),
    autoMode,
    activeWalk: null,
    endedWalks: [],
    unsavedWalks: [],
    writeFailure: null,
  };
}

/** Null while no walk is active or Auto mode is only armed. */
export function getWalkInProgress({
  activeWalk,
}: SessionState): LiveWalk | null {
  return activeWalk?.tracker.recorder.state === 'armed' ? null : activeWalk;
}

/** Call this after any change to an ended walk. */
export function setEndedWalks(state: SessionState, walks: LiveWalk[]): void {
  state.endedWalks = walks;
  state.unsavedWalks = walks.map(buildUnsavedWalk);
}

export async function writeWalk(
  state: SessionState,
  walk: LiveWalk,
): Promise<void> {
  state.writeFailure = await state.drafts.writeWalk(walk);
}

export function openWalk(
  state: SessionState,
  tracker: Tracker,
  route: Route | null,
): LiveWalk {
  state.activeWalk = createLiveWalk({
    id: state.options.generateId(),
    route,
    headBack: null,
    tracker,
    points: [],
    notes: [],
    returnPath: null,
    ending: null,
    trimRange: null,
  });
  return state.activeWalk;
}

/** Moves the active `walk` to the ended walks. */
export async function endWalk(
  state: SessionState,
  walk: LiveWalk,
  ending: WalkEnding,
): Promise<void> {
  endLiveWalk(walk, ending, state.options.clock.getNowMs());
  state.activeWalk = null;
  setEndedWalks(state, [...state.endedWalks, walk]);
  await writeWalk(state, walk);
}
