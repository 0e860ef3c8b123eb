import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from 'theme';

/** True if the system's text size calls for a layout that gives text more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
