import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_STOP_COUNT } from 'constants/limits';
import type { Coordinate } from 'types/geo';
import type { ChosenPlace } from 'types/plan';
import { isSameCoordinate } from 'utils/geo';

/** The places that the next walk must visit. Each coordinate appears once. */
export interface Itinerary {
  /** In walking order. */
  stops: ChosenPlace[];
  end: ChosenPlace | null;
}

const initialState: Itinerary = { stops: [], end: null };

function removePlace(state: Itinerary, place: Coordinate): void {
  state.stops = state.stops.filter((stop) => !isSameCoordinate(stop, place));
  if (state.end && isSameCoordinate(state.end, place)) state.end = null;
}

function addStop(state: Itinerary, place: ChosenPlace): void {
  if (state.stops.length >= MAX_STOP_COUNT) return;
  removePlace(state, place);
  state.stops.push(place);
}

export const itinerarySlice = createSlice({
  name: 'itinerary',
  initialState,
  reducers: {
    stopAdded: (state, { payload }: PayloadAction<ChosenPlace>) =>
      addStop(state, payload),
    stopMoved(
      { stops },
      { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>,
    ) {
      stops.splice(payload.toIndex, 0, ...stops.splice(payload.fromIndex, 1));
    },
    endChosen(state, { payload }: PayloadAction<ChosenPlace>) {
      removePlace(state, payload);
      state.end = payload;
    },
    /** A loop has no end, so the end becomes the last stop if there is room. */
    loopChosen(state) {
      if (state.end) addStop(state, state.end);
      state.end = null;
    },
    placeRemoved: (state, { payload }: PayloadAction<Coordinate>) =>
      removePlace(state, payload),
    itineraryCleared: () => initialState,
  },
  selectors: {
    selectItinerary: (state) => state,
    selectCanAddStop: (state) => state.stops.length < MAX_STOP_COUNT,
  },
});

export const {
  endChosen,
  itineraryCleared,
  loopChosen,
  placeRemoved,
  stopAdded,
  stopMoved,
} = itinerarySlice.actions;

export const { selectCanAddStop, selectItinerary } = itinerarySlice.selectors;
