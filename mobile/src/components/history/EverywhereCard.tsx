import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BackdropPaths, buildViewBox } from 'components/library/BackdropPaths';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useBackdrop } from 'hooks/history/useBackdrop';
import { useStreetSummary } from 'hooks/history/useStreetSummary';
import { loadBackdrop } from 'store/history/backdropThunks';
import { historyApi } from 'store/history/historyApi';
import { CORNER, SPACE, usePalette, useStyles, type Palette } from 'theme';
import type { WalkLines } from 'types/history';
import {
  computeWalkBounds,
  RECENT_WALK_COUNT,
  selectMainAreaWalks,
} from 'utils/history/mainArea';
import { unpackLine } from 'utils/packedLine';
import {
  buildFramePath,
  computeFrame,
  type ViewSize,
} from 'utils/routeOutline';

const PICTURE_HEIGHT = 148;
/** Wider than the widest phone's card, which crops it. */
const VIEW: ViewSize = { width: 340, height: 116 };

/** Drawn as SVG, since a map view inside the list would slow its opening. */
function OverviewPicture({ walks }: { walks: WalkLines[] }): ReactElement {
  const palette = usePalette();
  const { south, west, north, east } = computeWalkBounds(walks);
  const frame = computeFrame([
    [south, west],
    [north, east],
  ]);
  const backdrop = useBackdrop(JSON.stringify(frame), () =>
    loadBackdrop({ type: 'overview', id: walks[0].recordingId }, frame, VIEW),
  );
  const lines = walks.flatMap((walk) => walk.lines.map(unpackLine));

  return (
    <Svg
      testID='overview'
      width='100%'
      height={PICTURE_HEIGHT}
      viewBox={buildViewBox(VIEW)}
      preserveAspectRatio='xMidYMid slice'
    >
      <BackdropPaths backdrop={backdrop ?? []} />
      <Path
        d={buildFramePath(lines, frame)}
        fill='none'
        stroke={palette.trace}
        strokeOpacity={0.8}
        strokeWidth={1.3}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}

/** Pictures the recent walks, and opens the map of all walks. */
export function EverywhereCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const { text } = useStreetSummary();
  const { data: recentWalks = [] } = historyApi.useListWalkLinesQuery({
    maxCount: RECENT_WALK_COUNT,
  });

  return (
    <Touchable
      aria-label={`${t('everywhere.title')}, ${text}`}
      onPress={() => navigation.navigate('Everywhere')}
      style={styles.card}
    >
      <View aria-hidden style={styles.picture}>
        {recentWalks.length > 0 ? (
          <OverviewPicture walks={selectMainAreaWalks(recentWalks)} />
        ) : (
          <Icon name='map-outline' size={32} colour='secondaryText' />
        )}
        <AppText
          colour='secondaryText'
          maxFontSizeMultiplier={1}
          style={styles.credit}
        >
          {t('map.credit')}
        </AppText>
      </View>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant='rowTitle'>{t('everywhere.title')}</AppText>
          <AppText variant='detail' colour='secondaryText'>
            {text}
          </AppText>
        </View>
        <Icon name='chevron-forward' size={18} colour='secondaryText' />
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: CORNER.card,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.card,
    },
    picture: {
      height: PICTURE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.mapLand,
    },
    credit: { position: 'absolute', left: SPACE.x3, bottom: 0, fontSize: 10 },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.x4,
      paddingVertical: SPACE.x3,
    },
    texts: { flex: 1 },
  });
