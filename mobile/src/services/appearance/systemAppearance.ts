import type { ThemeChoice } from 'types/domain';

/** What the system draws for the app: the share sheet, menus and navigation bar. */
export interface SystemAppearance {
  setThemeMode(themeMode: ThemeChoice): void;
}
