import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack` in place of leaving the screen, while mounted. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
