import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePalette } from 'theme';
import { drawLandscape, type LandscapeScene } from './scenes/landscapes';

interface Props {
  scene: LandscapeScene;
  style?: StyleProp<ViewStyle>;
}

/** Fills its box by cropping. Every scene but `paywall` ends in the page colour. */
export function LandscapeArtwork({ scene, style }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml
          xml={drawLandscape(scene, palette)}
          width='100%'
          height='100%'
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
