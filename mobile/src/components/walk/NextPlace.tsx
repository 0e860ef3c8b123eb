import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { CATEGORY_ICONS } from 'constants/categories';
import { useFormat } from 'hooks/common/useFormat';
import { MAX_COMPACT_FONT_SCALE, SPACE } from 'theme';
import type { UpcomingWaypoint } from 'tracking/trackerStatus';
import { joinQuantity } from 'utils/format';

/** A nearer place is shown without its distance. */
const MIN_SHOWN_DISTANCE_M = 10;

export function NextPlace({
  name,
  category,
  distanceM,
}: UpcomingWaypoint): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useFormat();
  const distance = joinQuantity(formatShortDistance(distanceM));
  const text =
    distanceM < MIN_SHOWN_DISTANCE_M
      ? name
      : t('guidance.placeAhead', { name, distance });

  return (
    <View
      accessible
      aria-label={t('guidance.nextPlace', { text })}
      style={styles.row}
    >
      {category === 'neutral' ? (
        <Icon name='location' size={16} colour='action' />
      ) : (
        <Icon name={CATEGORY_ICONS[category]} size={16} colour={category} />
      )}
      <AppText
        variant='detail'
        colour='secondaryText'
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  text: { flex: 1 },
});
