import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes';

/** Options of the expo-splash-screen plugin. */
export const SPLASH_OPTIONS = {
  image: './assets/splash.png',
  imageWidth: 128,
  backgroundColor: LIGHT_PALETTE.action,
  dark: { image: './assets/splash.png', backgroundColor: DARK_PALETTE.page },
};
