import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from 'api/baseApi';
import { deviceSlice } from './device/deviceSlice';
import { dialogsSlice } from './dialogs/dialogsSlice';
import { gpxImportSlice } from './gpxImport/gpxImportSlice';
import { libraryApi } from './library/libraryApi';
import { librarySlice } from './library/librarySlice';
import { sessionClosed } from './lifecycle';
import { locationSlice } from './location/locationSlice';
import { mapOrientationSlice } from './mapOrientation/mapOrientationSlice';
import { offlineMapsSlice } from './offline/offlineMapsSlice';
import { itinerarySlice } from './plan/itinerarySlice';
import { planSlice } from './plan/planSlice';
import { recentPlacesSlice } from './plan/recentPlacesSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionSlice } from './session/sessionSlice';
import { subscriptionSlice } from './subscription/subscriptionSlice';
import { walkSlice } from './walk/walkSlice';

const combinedReducer = combineSlices(
  baseApi,
  deviceSlice,
  dialogsSlice,
  gpxImportSlice,
  itinerarySlice,
  libraryApi,
  librarySlice,
  locationSlice,
  mapOrientationSlice,
  offlineMapsSlice,
  planSlice,
  preferencesSlice,
  recentPlacesSlice,
  sessionSlice,
  subscriptionSlice,
  walkSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionClosed.match(action)) {
    const { device, location } = state;
    return combinedReducer({ device, location }, action);
  }
  return combinedReducer(state, action);
}
