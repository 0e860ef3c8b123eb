import * as ExpoHaptics from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import type { HapticPattern, Haptics } from './haptics';

const FOREGROUND_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  turn: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  success: () =>
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () =>
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

/** Android's duration of one vibration; iOS has a fixed one. */
const BACKGROUND_DURATIONS_MS: Record<HapticPattern, number> = {
  selection: 50,
  turn: 300,
  success: 150,
  warning: 900,
};

export const deviceHaptics: Haptics = {
  playPattern(pattern) {
    // iOS ignores feedback generators while the app is in the background.
    if (AppState.currentState === 'background') {
      Vibration.vibrate(BACKGROUND_DURATIONS_MS[pattern]);
    } else {
      void FOREGROUND_EFFECTS[pattern]();
    }
  },
};
