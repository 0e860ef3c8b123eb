import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CORNER, usePalette, useStyles, type Palette } from 'theme';

const HALO_SIZE = 42;
const DOT_SIZE = 20;
const CONE_SIZE = 88;
/** A sector of 70 degrees that opens upwards from the middle. */
const CONE_PATH = 'M44 44 18.8 8A44 44 0 0 1 69.2 8Z';

interface Props {
  /** Degrees clockwise from north; without it the dot has a round halo. */
  heading?: number;
  mapBearing: number;
}

export function PositionDot({ heading, mapBearing }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(buildStyles);

  return (
    <View
      accessible
      role='img'
      aria-label={t('map.position')}
      style={styles.container}
    >
      {heading === undefined ? (
        <View style={styles.halo} />
      ) : (
        <View
          testID='heading-cone'
          style={[
            styles.cone,
            { transform: [{ rotate: `${heading - mapBearing}deg` }] },
          ]}
        >
          <Svg width={CONE_SIZE} height={CONE_SIZE}>
            <Path d={CONE_PATH} fill={palette.trace} opacity={0.3} />
          </Svg>
        </View>
      )}
      <View style={styles.dot} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      width: CONE_SIZE,
      height: CONE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    cone: StyleSheet.absoluteFill,
    halo: {
      position: 'absolute',
      width: HALO_SIZE,
      height: HALO_SIZE,
      borderRadius: CORNER.round,
      backgroundColor: palette.trace,
      opacity: 0.2,
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: CORNER.round,
      borderWidth: 3,
      borderColor: palette.isDark ? palette.text : palette.card,
      backgroundColor: palette.trace,
    },
  });
