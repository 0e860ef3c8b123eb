import type { UnknownAction } from '@reduxjs/toolkit';

import {
  endChosen,
  itinerarySlice,
  loopChosen,
  placeRemoved,
  stopAdded,
  stopMoved,
} from './itinerarySlice';

const [PARK, CASTLE, CAFE, STATION] = ['Park', 'Castle', 'Café', 'Station'].map(
  (name, index) => ({ name, lat: 60 + index / 100, lon: 25 }),
);

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(
    (state, action) => itinerarySlice.reducer(state, action),
    itinerarySlice.getInitialState(),
  );
}

it('holds at most three stops', () => {
  const actions = [PARK, CASTLE, CAFE, STATION].map((stop) => stopAdded(stop));

  expect(reduceActions(...actions).stops).toEqual([PARK, CASTLE, CAFE]);
});

it('lists a place once when it is added twice', () => {
  expect(reduceActions(stopAdded(PARK), stopAdded(PARK)).stops).toEqual([PARK]);
});

it('reorders stops', () => {
  const { stops } = reduceActions(
    stopAdded(PARK),
    stopAdded(CASTLE),
    stopMoved({ fromIndex: 1, toIndex: 0 }),
  );

  expect(stops).toEqual([CASTLE, PARK]);
});

it('takes a stop off the list when it becomes the end', () => {
  expect(reduceActions(stopAdded(PARK), endChosen(PARK))).toEqual({
    stops: [],
    end: PARK,
  });
});

it('keeps the end as the last stop of a loop', () => {
  expect(
    reduceActions(endChosen(STATION), stopAdded(PARK), loopChosen()),
  ).toEqual({ stops: [PARK, STATION], end: null });
});

it('removes only the given place', () => {
  expect(
    reduceActions(stopAdded(PARK), endChosen(STATION), placeRemoved(STATION)),
  ).toEqual({ stops: [PARK], end: null });
});
