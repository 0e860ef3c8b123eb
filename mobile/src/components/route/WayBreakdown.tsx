import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { useFormat } from 'hooks/common/useFormat';
import { CORNER, SPACE, usePalette, type ColourRole } from 'theme';
import type { Route, Traffic } from 'types/domain';
import { formatPercentage, joinQuantity } from 'utils/format';
import { sumSections } from 'utils/route/sectionTotals';

const TRAFFIC_COLOURS: Record<Traffic, ColourRole> = {
  none: 'park',
  quiet: 'water',
  busy: 'caution',
};
const DOT_SIZE = 8;

/** The shares of paths, quiet streets and busy roads, and the length of each known surface. */
export function WayBreakdown({ route }: { route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const sections = route.sections ?? [];
  const ways = sumSections(sections, 'traffic', ['none', 'quiet', 'busy']);
  if (ways.length === 0) return null;

  const surfaces = sumSections(sections, 'surface', [
    'paved',
    'gravel',
    'soft',
  ]).map(({ value, distanceM }) =>
    t(`routeWays.surfaces.${value}`, {
      distance: joinQuantity(format.formatDistance(distanceM / 1000)),
    }),
  );

  return (
    <View style={styles.breakdown}>
      <View style={styles.row}>
        <AppText role='heading' variant='rowTitle'>
          {t('routeWays.title')}
        </AppText>
        <AppText variant='detail' colour='secondaryText'>
          {surfaces.join(' · ')}
        </AppText>
      </View>
      <View style={styles.bar}>
        {ways.map(({ value, distanceM }) => (
          <View
            key={value}
            style={[
              styles.dot,
              {
                flexGrow: distanceM,
                backgroundColor: palette[TRAFFIC_COLOURS[value]],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {ways.map(({ value, ratio }) => (
          <View key={value} style={styles.legendItem}>
            <View
              style={[
                styles.dot,
                { backgroundColor: palette[TRAFFIC_COLOURS[value]] },
              ]}
            />
            <AppText variant='footnote' colour='secondaryText'>
              {t(`routeWays.traffic.${value}`, {
                percentage: formatPercentage(ratio).value,
              })}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant='footnote' colour='secondaryText'>
        {t('routePreview.dataCaveat')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACE.x2, paddingBottom: SPACE.x2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.x2,
  },
  bar: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: CORNER.round },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
});
