import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getWallpaper } from 'constants/wallpapers';
import { WALLPAPER_SOURCES } from './wallpaperSources';

interface Props {
  wallpaperId: string;
  style?: StyleProp<ViewStyle>;
}

/** Fills its box and crops around the centre. */
export function WallpaperImage({ wallpaperId, style }: Props): ReactElement {
  const { id } = getWallpaper(wallpaperId);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        testID={`wallpaper-${id}`}
        source={WALLPAPER_SOURCES[id]}
        resizeMode='cover'
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
