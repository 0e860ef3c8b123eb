import { Dimensions } from 'react-native';

/** Sets the system's text size. jest.setup.js restores the default before each test. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
