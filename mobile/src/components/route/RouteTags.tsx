import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import type { GlyphName } from 'types/common';
import type { Route } from 'types/domain';
import { formatPercentage } from 'utils/format';
import { MIN_SHOWN_RATIO, sumSections } from 'utils/route/sectionTotals';

interface Props {
  route: Route;
  isReversed: boolean;
}

/** What the route is like, in a few words each. */
export function RouteTags({ route, isReversed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const greenRatio = route.greenRatio ?? 0;
  const quietRatio = sumSections(route.sections ?? [], 'traffic', [
    'none',
    'quiet',
  ]).reduce((sum, { ratio }) => sum + ratio, 0);

  const tags: { icon: GlyphName; text: string }[] = [];
  if (isReversed) {
    tags.push({ icon: 'swap-horizontal', text: t('routePreview.reversed') });
  }
  if (greenRatio >= MIN_SHOWN_RATIO) {
    const percentage = formatPercentage(greenRatio).value;
    tags.push({ icon: 'leaf', text: t('routePreview.green', { percentage }) });
  }
  if (quietRatio >= MIN_SHOWN_RATIO) {
    const percentage = formatPercentage(quietRatio).value;
    tags.push({
      icon: 'volume-low',
      text: t('routePreview.quiet', { percentage }),
    });
  }
  if (route.options?.stepFree) {
    tags.push({ icon: 'accessibility', text: t('routePreview.noSteps') });
  }
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map(({ icon, text }) => (
        <View key={icon} style={styles.tag}>
          <Icon name={icon} size={14} colour='action' />
          <AppText variant='footnoteBold'>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x1,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: CORNER.round,
      backgroundColor: palette.selected,
    },
  });
