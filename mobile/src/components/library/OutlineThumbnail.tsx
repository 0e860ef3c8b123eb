import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from 'components/ui/Icon';
import { useBackdrop } from 'hooks/history/useBackdrop';
import { loadThumbnailBackdrop } from 'store/history/backdropThunks';
import { CORNER, usePalette } from 'theme';
import type { RecordingListItem } from 'types/library';
import { THUMBNAIL_VIEW } from 'utils/routeOutline';
import { BackdropPaths, buildViewBox } from './BackdropPaths';

const THUMBNAIL_SIZE = 76;

interface Props {
  type: 'recording' | 'favourite';
  item: Pick<RecordingListItem, 'id' | 'outline' | 'backdrop'>;
}

export function OutlineThumbnail({ type, item }: Props): ReactElement {
  const palette = usePalette();
  const { id, outline } = item;
  const start = outline?.at(0)?.at(0);
  const path = outline?.map((line) => `M${line.join(' ')}`).join('') ?? '';
  const fetchedBackdrop = useBackdrop(
    start && !item.backdrop ? path : null,
    () => loadThumbnailBackdrop({ type, id }),
  );
  const backdrop = item.backdrop ?? fetchedBackdrop ?? [];
  const fill = backdrop.length > 0 ? palette.mapLand : palette.control;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: fill }]}>
      {start ? (
        <Svg
          testID='outline'
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
          viewBox={buildViewBox(THUMBNAIL_VIEW)}
        >
          <BackdropPaths backdrop={backdrop} />
          <Path
            d={path}
            fill='none'
            stroke={type === 'recording' ? palette.trace : palette.plannedLine}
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
