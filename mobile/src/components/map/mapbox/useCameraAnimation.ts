import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_DURATION_MS } from '../mapAppearance';

/** Focus precedes the transition that puts the screen back in the window. */
const SCREEN_TRANSITION_MS = 500;

interface CameraAnimation {
  animationMode: 'easeTo' | 'none';
  animationDuration: number;
}

/**
 * iOS cancels the camera animation of a map that has no window, so a covered map jumps.
 * `Camera` applies its stop again whenever these props change, as they do after focus.
 */
export function useCameraAnimation(): CameraAnimation {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isInWindow, setIsInWindow] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setIsInWindow(true), SCREEN_TRANSITION_MS);
    return () => {
      clearTimeout(timer);
      setIsInWindow(false);
    };
  }, [isFocused]);

  return isInWindow && !isMotionReduced
    ? { animationMode: 'easeTo', animationDuration: CAMERA_DURATION_MS }
    : { animationMode: 'none', animationDuration: 0 };
}
