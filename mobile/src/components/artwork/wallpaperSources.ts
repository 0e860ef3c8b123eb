import type { ImageRequireSource } from 'react-native';

import type { WallpaperId } from 'constants/wallpapers';

export const WALLPAPER_SOURCES: Record<WallpaperId, ImageRequireSource> = {
  meadow: require('../../../assets/wallpapers/meadow.png'),
  harbour: require('../../../assets/wallpapers/harbour.png'),
  autumn: require('../../../assets/wallpapers/autumn.png'),
  winter: require('../../../assets/wallpapers/winter.png'),
  dusk: require('../../../assets/wallpapers/dusk.png'),
  summit: require('../../../assets/wallpapers/summit.png'),
};
