import * as ExpoHaptics from 'expo-haptics';
import { AppState, Vibration } from 'react-native';

import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

it('uses a feedback generator in the foreground', () => {
  AppState.currentState = 'active';
  deviceHaptics.playPattern('warning');
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('warning');
});

it('uses the vibration motor in the background', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();
  AppState.currentState = 'background';
  deviceHaptics.playPattern('warning');
  expect(vibrate).toHaveBeenCalledWith(900);
});
