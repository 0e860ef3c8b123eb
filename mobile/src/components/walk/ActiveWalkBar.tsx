import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useFormat } from 'hooks/common/useFormat';
import { useAppSelector } from 'hooks/common/useStore';
import { selectUnsavedWalks, selectWalkInProgress } from 'store/walk/walkSlice';
import {
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { GlyphName } from 'types/common';
import { joinQuantity } from 'utils/format';
import { getWalkTitle } from 'utils/walk/recordingText';
import { describeWalkMetrics, describeWalkState } from 'store/walk/statusText';

interface BarProps {
  icon: GlyphName;
  title: string;
  detail: string;
  actionLabel: string;
  onPress: () => void;
}

/** Keeps the walk in progress, or else an unsaved one, a tap away on every tab. */
export function ActiveWalkBar({
  isRecordingTab,
}: {
  isRecordingTab: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { units, formatDistance } = useFormat();
  const walk = useAppSelector(selectWalkInProgress);
  const recording = useAppSelector(selectUnsavedWalks).at(-1)?.recording;

  if (walk) {
    return isRecordingTab ? null : (
      <Bar
        icon={walk.route ? 'navigate' : 'radio-button-on'}
        title={describeWalkState(walk.status, walk.headBack !== null)}
        detail={describeWalkMetrics(walk.status, units)}
        actionLabel={t('walk.bar.open')}
        onPress={() =>
          walk.route
            ? navigation.navigate('Navigation')
            : navigation.navigate('Tabs', { screen: 'Recording' })
        }
      />
    );
  }
  if (!recording) return null;
  const distance = joinQuantity(formatDistance(recording.distanceKm));
  return (
    <Bar
      icon='footsteps'
      title={t('walk.bar.unsaved')}
      detail={`${getWalkTitle(recording)} · ${distance}`}
      actionLabel={t('walk.bar.review')}
      onPress={() =>
        navigation.navigate('WalkSummary', { walkId: recording.id })
      }
    />
  );
}

function Bar({
  icon,
  title,
  detail,
  actionLabel,
  onPress,
}: BarProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Icon name={icon} colour='action' />
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
        <View style={styles.text}>
          <AppText variant='detailBold' numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant='footnote' numberOfLines={1} style={styles.detail}>
            {detail}
          </AppText>
        </View>
        <AppText variant='rowTitle' colour='action'>
          {actionLabel}
        </AppText>
      </MaxFontScaleContext>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      paddingHorizontal: SPACE.side,
      paddingTop: SPACE.x2,
      // Clears the tab bar's raised centre button.
      paddingBottom: SPACE.x3,
      backgroundColor: palette.selected,
    },
    text: { flex: 1 },
    detail: { fontVariant: ['tabular-nums'] },
  });
