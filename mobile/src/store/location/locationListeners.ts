import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, appLaunched } from 'store/lifecycle';
import type { StartListening } from 'store/types';
import { refreshLocationPermission } from './locationThunks';

export function addLocationListeners(startListening: StartListening): void {
  // The user can change the permission in system settings at any time.
  startListening({
    matcher: isAnyOf(appLaunched, appForegrounded),
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshLocationPermission());
    },
  });
}
