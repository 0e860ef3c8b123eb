import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import type { Route } from 'types/domain';
import { joinQuantity } from 'utils/format';
import { groupHighlights } from 'utils/route/places';

/** Toilets, drinking water, playgrounds and notable places beside the line. */
export function HighlightList({
  route,
}: {
  route: Route;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = groupHighlights(route.highlights ?? []);
  if (groups.length === 0) return null;

  function formatOffsets(offsetsM: number[]): string {
    const texts = offsetsM.map((offsetM) =>
      offsetM === 0
        ? t('routePlaces.atStart')
        : joinQuantity(format.formatDistance(offsetM / 1000)),
    );
    return [...new Set(texts)].join(', ');
  }

  return (
    <View style={styles.list}>
      <AppText role='heading' variant='rowTitle'>
        {t('routePlaces.highlights')}
      </AppText>
      {groups.map(({ name, offsetsM }) => (
        <AppText key={name} variant='detail' colour='secondaryText'>
          {t('routePlaces.highlight', {
            name,
            distances: formatOffsets(offsetsM),
          })}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.x1 } });
