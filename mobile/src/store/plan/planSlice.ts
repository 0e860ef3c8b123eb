import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureCode } from 'api/apiFailure';
import type { Route } from 'types/domain';
import type { Coordinate } from 'types/geo';

export interface ManualStart extends Coordinate {
  name: string;
}

/** What the user chose on Home. The categories are a synced preference. */
export interface PlanOptions {
  requestedKm: number;
  loop: boolean;
  /** Null means the device's position. */
  manualStart: ManualStart | null;
}

export type GenerationFailure = FailureCode | 'offline';

interface PlanState {
  options: PlanOptions;
  route: Route | null;
  isGenerating: boolean;
  failure: GenerationFailure | null;
  /** The widget's shortcut was opened, and Home has not acted on it yet. */
  isShortcutPending: boolean;
}

const initialState: PlanState = {
  options: { requestedKm: 3, loop: true, manualStart: null },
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
  selectPlanOptions,
} = planSlice.selectors;
