import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import type { GlyphName } from 'types/common';
import type { Highlight, Route } from 'types/domain';
import { joinQuantity } from 'utils/format';

const ROWS: { type: Highlight['type']; icon: GlyphName }[] = [
  { type: 'toilets', icon: 'woman' },
  { type: 'drinking_water', icon: 'water' },
  { type: 'playground', icon: 'happy' },
  { type: 'notable_place', icon: 'camera' },
];

/** The amenities beside the line, by distance from the start, and the notable places, by name. */
export function HighlightList({
  route: { highlights = [] },
}: {
  route: Route;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (highlights.length === 0) return null;

  function formatHighlight({ type, name, kind, offsetM }: Highlight): string {
    if (type === 'notable_place') return name ?? t(`placeKinds.${kind}`);
    return offsetM === 0
      ? t('routeHighlights.start')
      : joinQuantity(format.formatDistance(offsetM / 1000));
  }

  return (
    <View style={styles.list}>
      <AppText role='heading' variant='rowTitle'>
        {t('routeHighlights.title')}
      </AppText>
      {ROWS.map(({ type, icon }) => {
        const texts = highlights
          .filter((highlight) => highlight.type === type)
          .map(formatHighlight);
        if (texts.length === 0) return null;
        return (
          <View key={type} style={styles.row}>
            <Icon name={icon} size={16} colour='secondaryText' />
            <AppText variant='detail' style={styles.text}>
              {t(`routeHighlights.${type}`, {
                list: [...new Set(texts)].join(', '),
              })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.x2 },
  row: { flexDirection: 'row', gap: SPACE.x2 },
  text: { flex: 1 },
});
