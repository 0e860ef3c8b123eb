import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Route } from 'types/domain';
import type { NoteTarget } from 'walk/draftCommands';
import type { ActiveWalk, UnsavedWalk, WalkSnapshot } from 'walk/snapshot';

/** The walk session's latest snapshot, and the state of the screens around it. */
interface WalkState extends WalkSnapshot {
  /** A walk that ended without the user, whose summary has yet to open. */
  pendingSummaryWalkId: string | null;
  /** The walk whose summary is open. */
  summaryWalkId: string | null;
  /** A route that starts as soon as the location permission allows. */
  pendingRoute: Route | null;
  /** A route that the user asked to start during another walk. */
  conflictingRoute: Route | null;
  /** The `walkId` and `position` for the note dialog; null while it is closed. */
  noteTarget: NoteTarget | null;
  hasUpdatesFailed: boolean;
  /** Lasts until the next walk ends. */
  isBackgroundNoticeDismissed: boolean;
}

const initialState: WalkState = {
  active: null,
  unsavedWalks: [],
  writeFailure: null,
  pendingSummaryWalkId: null,
  summaryWalkId: null,
  pendingRoute: null,
  conflictingRoute: null,
  noteTarget: null,
  hasUpdatesFailed: false,
  isBackgroundNoticeDismissed: false,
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

function findPendingSummaryWalkId(
  state: WalkState,
  { unsavedWalks }: WalkSnapshot,
): string | null {
  const walk = unsavedWalks.findLast(
    ({ recording: { id }, ending }) =>
      id === state.pendingSummaryWalkId ||
      (ending !== 'user' && !findUnsavedWalk(state, id)),
  );
  return walk?.recording.id ?? null;
}

export const walkSlice = createSlice({
  name: 'walk',
  initialState,
  reducers: {
    snapshotPublished(state, { payload }: PayloadAction<WalkSnapshot>) {
      state.pendingSummaryWalkId = findPendingSummaryWalkId(state, payload);
      if (payload.active?.route) state.pendingRoute = null;
      if (payload.unsavedWalks.length > state.unsavedWalks.length) {
        state.isBackgroundNoticeDismissed = false;
      }
      Object.assign(state, payload);
    },
    summaryOpened(state, { payload: walkId }: PayloadAction<string>) {
      state.summaryWalkId = walkId;
      state.pendingSummaryWalkId = null;
    },
    summaryClosed(state) {
      state.summaryWalkId = null;
    },
    backgroundNoticeDismissed(state) {
      state.isBackgroundNoticeDismissed = true;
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
    selectPendingSummaryWalkId: (state) => state.pendingSummaryWalkId,
    /** The unsaved walks that a later walk has replaced in the bar above the tabs. */
    selectSupersededWalks: (state) =>
      getWalkInProgress(state)
        ? state.unsavedWalks
        : state.unsavedWalks.slice(0, -1),
    selectSummaryWalkId: (state) => state.summaryWalkId,
    selectIsBackgroundNoticeDismissed: (state) =>
      state.isBackgroundNoticeDismissed,
    selectNoteTarget: (state) => state.noteTarget,
    selectPendingRoute: (state) => state.pendingRoute,
    selectConflictingRoute: (state) => state.conflictingRoute,
    selectWriteFailure: (state) => state.writeFailure,
    selectHasUpdatesFailed: (state) => state.hasUpdatesFailed,
  },
});

export const {
  backgroundNoticeDismissed,
  conflictingRouteChanged,
  noteTargetChanged,
  pendingRouteChanged,
  snapshotPublished,
  summaryClosed,
  summaryOpened,
  updatesStartSettled,
} = walkSlice.actions;

export const {
  selectActiveWalk,
  selectConflictingRoute,
  selectHasUnsavedWalk,
  selectHasUpdatesFailed,
  selectIsBackgroundNoticeDismissed,
  selectNoteTarget,
  selectPendingRoute,
  selectSummaryWalkId,
  selectSupersededWalks,
  selectUnsavedWalk,
  selectUnsavedWalks,
  selectPendingSummaryWalkId,
  selectWalkInProgress,
  selectWriteFailure,
} = walkSlice.selectors;
