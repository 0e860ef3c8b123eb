import { sessionOpened } from 'store/lifecycle';
import { selectUserId } from 'store/session/sessionSlice';
import type { StartListening } from 'store/types';
import { orientationChanged, type MapOrientation } from './mapOrientationSlice';

export function addMapOrientationListeners(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: sessionOpened,
    effect: async ({ payload: { userId } }, { dispatch, extra }) => {
      const orientation = await extra.userSettings.readSetting<MapOrientation>(
        userId,
        'mapOrientation',
      );
      if (orientation) dispatch(orientationChanged(orientation));
    },
  });

  startListening({
    actionCreator: orientationChanged,
    effect: async ({ payload }, { getState, extra }) => {
      const userId = selectUserId(getState());
      if (!userId) return;
      await extra.userSettings.writeSetting(userId, 'mapOrientation', payload);
    },
  });
}
