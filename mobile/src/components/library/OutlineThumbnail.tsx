import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from 'components/ui/Icon';
import { CORNER, usePalette, type ColourRole } from 'theme';
import { OUTLINE_SIZE, type Outline } from 'utils/routeOutline';

const THUMBNAIL_SIZE = 76;
const MARGIN_UNITS = 17;
const VIEW_SIZE = OUTLINE_SIZE + 2 * MARGIN_UNITS;
const VIEW_BOX = `${-MARGIN_UNITS} ${-MARGIN_UNITS} ${VIEW_SIZE} ${VIEW_SIZE}`;

interface Props {
  /** Null while the line is still to be downloaded. */
  outline: Outline | null;
  colour: ColourRole;
}

export function OutlineThumbnail({ outline, colour }: Props): ReactElement {
  const palette = usePalette();
  const start = outline?.at(0)?.at(0);
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: palette.control }]}
    >
      {outline && start ? (
        <Svg
          testID='outline'
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          viewBox={VIEW_BOX}
        >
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
            stroke={palette.control}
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
    alignItems: 'center',
    justifyContent: 'center',
  },
});
