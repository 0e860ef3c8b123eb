import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureCode } from 'api/apiFailure';
import type { RequiredStop, Route } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { ChosenPlace, Measure, RequestChanges } from 'types/plan';

/** What the user chose on Home, as stored on the phone. Categories and walk options are synced preferences. */
export interface PlanOptions {
  requestedKm: number;
  loop: boolean;
  /** Null means the device's position. */
  manualStart: ChosenPlace | null;
}

export interface UnreachablePlace extends RequiredStop {
  /** Undefined for the end. */
  stopIndex?: number;
}

export interface GenerationFailure {
  code: FailureCode | 'offline';
  /** For `distance_too_short`, the length of the shortest walk through the itinerary. */
  minimumKm?: number;
  unreachablePlace?: UnreachablePlace;
  /** For `no_step_free_route`, the start of the request. */
  start?: Coordinate;
  /** Those of the failed request, which a further retry keeps. */
  changes?: RequestChanges;
}

interface PlanState {
  options: PlanOptions;
  measure: Measure;
  route: Route | null;
  isGenerating: boolean;
  failure: GenerationFailure | null;
  /** The widget's shortcut was opened, and Home has not acted on it yet. */
  isShortcutPending: boolean;
}

const initialState: PlanState = {
  options: { requestedKm: 3, loop: true, manualStart: null },
  measure: 'distance',
  route: null,
  isGenerating: false,
  failure: null,
  isShortcutPending: false,
};

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    planOptionsChanged(state, action: PayloadAction<Partial<PlanOptions>>) {
      Object.assign(state.options, action.payload);
      state.failure = null;
    },
    measureToggled(state) {
      state.measure = state.measure === 'distance' ? 'time' : 'distance';
    },
    generationStarted(state) {
      state.isGenerating = true;
      state.failure = null;
    },
    startLocated(state) {
      state.isGenerating = false;
    },
    generationSucceeded(state, action: PayloadAction<Route>) {
      state.isGenerating = false;
      state.route = action.payload;
    },
    generationFailed(state, action: PayloadAction<GenerationFailure>) {
      state.isGenerating = false;
      state.failure = action.payload;
    },
    failureDismissed(state) {
      state.failure = null;
    },
    shortcutOpened(state) {
      state.isShortcutPending = true;
    },
    shortcutHandled(state) {
      state.isShortcutPending = false;
    },
  },
  selectors: {
    selectPlanOptions: (state) => state.options,
    selectMeasure: (state) => state.measure,
    selectGeneratedRoute: (state) => state.route,
    selectIsGenerating: (state) => state.isGenerating,
    selectGenerationFailure: (state) => state.failure,
    selectIsShortcutPending: (state) => state.isShortcutPending,
  },
});

export const {
  failureDismissed,
  generationFailed,
  generationStarted,
  generationSucceeded,
  measureToggled,
  planOptionsChanged,
  shortcutHandled,
  shortcutOpened,
  startLocated,
} = planSlice.actions;

export const {
  selectGeneratedRoute,
  selectGenerationFailure,
  selectIsGenerating,
  selectIsShortcutPending,
  selectMeasure,
  selectPlanOptions,
} = planSlice.selectors;
