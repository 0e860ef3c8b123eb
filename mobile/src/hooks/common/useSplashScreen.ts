import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { selectSessionStatus } from 'store/session/sessionSlice';
import { FONT } from 'theme';
import { useAppSelector } from './useStore';

const FONT_FILES = {
  ...Ionicons.font,
  [FONT.medium]: PlusJakartaSans_500Medium,
  [FONT.bold]: PlusJakartaSans_700Bold,
  [FONT.extraBold]: PlusJakartaSans_800ExtraBold,
};

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
export function useSplashScreen(): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useAppSelector(selectSessionStatus);
  const isReady =
    (areFontsLoaded || fontError !== null) && status !== 'launching';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { isReady };
}
