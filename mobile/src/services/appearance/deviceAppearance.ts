import { Appearance } from 'react-native';

import type { SystemAppearance } from './systemAppearance';

export const deviceAppearance: SystemAppearance = {
  setThemeMode: (themeMode) =>
    Appearance.setColorScheme(
      themeMode === 'system' ? 'unspecified' : themeMode,
    ),
};
