import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from 'components/ui/Icon';
import { CORNER, usePalette, type ColourRole } from 'theme';
import type { Backdrop } from 'types/history';
import { THUMBNAIL_VIEW, type Outline } from 'utils/routeOutline';
import { BackdropPaths, buildViewBox } from './BackdropPaths';

const THUMBNAIL_SIZE = 76;

interface Props {
  /** Null while the line is still to be downloaded. */
  outline: Outline | null;
  colour: ColourRole;
  backdrop?: Backdrop;
}

export function OutlineThumbnail({
  outline,
  colour,
  backdrop = [],
}: Props): ReactElement {
  const palette = usePalette();
  const start = outline?.at(0)?.at(0);
  const fill = backdrop.length > 0 ? palette.mapLand : palette.control;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: fill }]}>
      {outline && start ? (
        <Svg
          testID='outline'
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          viewBox={buildViewBox(THUMBNAIL_VIEW)}
        >
          <BackdropPaths backdrop={backdrop} />
          <Path
            d={outline.map((line) => `M${line.join(' ')}`).join('')}
            fill='none'
            stroke={palette[colour]}
            strokeWidth={4.5}
            strokeLinecap='round'
            strokeLinejoin='round'
          />
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={7}
            fill={palette.text}
            stroke={fill}
            strokeWidth={2.5}
          />
        </Svg>
      ) : (
        <Icon
          name={outline ? 'footsteps-outline' : 'cloud-download-outline'}
          size={24}
          colour='secondaryText'
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CORNER.tile,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
