import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TrackerStatus } from 'tracking/trackerStatus';
import type { Note, Route } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { RecordingWithPoints } from 'types/library';
import type { TraceChunk } from 'types/map';

/** A walk that is armed, recording or paused. */
export interface ActiveWalk {
  route: Route | null;
  status: TrackerStatus;
  traceChunks: TraceChunk[];
  notes: Note[];
}

export interface UnsavedWalk {
  recording: RecordingWithPoints;
  /** `recovered` walks come from an earlier process or session. */
  ending: 'user' | 'timeout' | 'recovered';
}

export interface NoteTarget {
  walkId: string;
  position: Coordinate | null;
}

interface WalkState {
  active: ActiveWalk | null;
  unsavedWalks: UnsavedWalk[];
  /** A walk that ended without the user, whose summary has yet to open. */
  unseenWalkId: string | null;
  /** A route that starts as soon as the location permission allows. */
  pendingRoute: Route | null;
  /** A route that the user asked to start during another walk. */
  conflictingRoute: Route | null;
  /** The `walkId` and `position` for the note dialog; null while it is closed. */
  noteTarget: NoteTarget | null;
  hasStorageFailed: boolean;
  hasUpdatesFailed: boolean;
}

const initialState: WalkState = {
  active: null,
  unsavedWalks: [],
  unseenWalkId: null,
  pendingRoute: null,
  conflictingRoute: null,
  noteTarget: null,
  hasStorageFailed: false,
  hasUpdatesFailed: false,
};

function getWalkInProgress({ active }: WalkState): ActiveWalk | null {
  return active?.status.state === 'armed' ? null : active;
}

function findUnsavedWalk(
  { unsavedWalks }: WalkState,
  walkId: string,
): UnsavedWalk | undefined {
  return unsavedWalks.find(({ recording }) => recording.id === walkId);
}

export const walkSlice = createSlice({
  name: 'walk',
  initialState,
  reducers: {
    activeWalkChanged(state, { payload }: PayloadAction<ActiveWalk | null>) {
      state.active = payload;
      if (payload?.route) state.pendingRoute = null;
    },
    walkEnded(state, { payload }: PayloadAction<UnsavedWalk>) {
      state.unsavedWalks.push(payload);
      if (payload.ending !== 'user') state.unseenWalkId = payload.recording.id;
    },
    summaryOpened(state) {
      state.unseenWalkId = null;
    },
    unsavedWalkNoteAdded(state, { payload: note }: PayloadAction<Note>) {
      findUnsavedWalk(state, note.recordingId)?.recording.notes.push(note);
    },
    unsavedWalkRemoved(state, { payload: walkId }: PayloadAction<string>) {
      state.unsavedWalks = state.unsavedWalks.filter(
        ({ recording }) => recording.id !== walkId,
      );
    },
    pendingRouteChanged(state, { payload }: PayloadAction<Route | null>) {
      state.pendingRoute = payload;
    },
    conflictingRouteChanged(state, { payload }: PayloadAction<Route | null>) {
      state.conflictingRoute = payload;
    },
    noteTargetChanged(state, { payload }: PayloadAction<NoteTarget | null>) {
      state.noteTarget = payload;
    },
    draftWriteSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = action.payload.hasFailed;
    },
    updatesStartSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasUpdatesFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectActiveWalk: (state) => state.active,
    selectWalkInProgress: getWalkInProgress,
    selectUnsavedWalks: (state) => state.unsavedWalks,
    selectUnsavedWalk: findUnsavedWalk,
    selectHasUnsavedWalk: (state) =>
      getWalkInProgress(state) !== null || state.unsavedWalks.length > 0,
    selectUnseenWalkId: (state) => state.unseenWalkId,
    selectNoteTarget: (state) => state.noteTarget,
    selectPendingRoute: (state) => state.pendingRoute,
    selectConflictingRoute: (state) => state.conflictingRoute,
    selectHasStorageFailed: (state) => state.hasStorageFailed,
    selectHasUpdatesFailed: (state) => state.hasUpdatesFailed,
  },
});

export const {
  activeWalkChanged,
  conflictingRouteChanged,
  draftWriteSettled,
  noteTargetChanged,
  pendingRouteChanged,
  summaryOpened,
  unsavedWalkNoteAdded,
  unsavedWalkRemoved,
  updatesStartSettled,
  walkEnded,
} = walkSlice.actions;

export const {
  selectActiveWalk,
  selectConflictingRoute,
  selectHasStorageFailed,
  selectHasUnsavedWalk,
  selectHasUpdatesFailed,
  selectNoteTarget,
  selectPendingRoute,
  selectUnsavedWalk,
  selectUnsavedWalks,
  selectUnseenWalkId,
  selectWalkInProgress,
} = walkSlice.selectors;
