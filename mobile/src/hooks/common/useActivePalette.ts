import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from 'services/servicesContext';
import { selectThemeMode } from 'store/preferences/preferencesSlice';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from 'theme';
import { useAppSelector } from './useStore';

/** Resolves the theme preference against the device's appearance, live. */
export function useActivePalette(): Palette {
  const { systemAppearance } = useServices();
  const themeMode = useAppSelector(selectThemeMode);
  const deviceScheme = useColorScheme();
  const scheme = themeMode === 'system' ? deviceScheme : themeMode;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    systemAppearance.setThemeMode(themeMode);
  }, [systemAppearance, themeMode]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return palette;
}
