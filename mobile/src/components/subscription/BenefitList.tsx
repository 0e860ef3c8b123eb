import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import {
  FREE_MAX_DISTANCE_KM,
  FREE_MAX_FAVOURITE_COUNT,
  MAX_DISTANCE_KM,
} from 'constants/limits';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import { buildScaleSteps, findNearestStep } from 'utils/distanceScale';
import { joinQuantity, KM_PER_UNIT } from 'utils/format';

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormat();
  const steps = buildScaleSteps(units, KM_PER_UNIT[units]);

  /** Returns the last step of Home's slider within `maxKm`. */
  const formatDistanceLimit = (maxKm: number): string =>
    joinQuantity({
      value: String(findNearestStep(steps, maxKm, maxKm).amount),
      unit: t(`units.distance.${units}`),
    });

  const benefits = [
    {
      icon: 'trail-sign',
      title: t('subscription.benefits.distance', {
        distance: formatDistanceLimit(MAX_DISTANCE_KM),
      }),
      detail: t('subscription.benefits.distanceDetail', {
        distance: formatDistanceLimit(FREE_MAX_DISTANCE_KM),
      }),
    },
    {
      icon: 'star',
      title: t('subscription.benefits.favourites'),
      detail: t('subscription.benefits.favouritesDetail', {
        maxCount: FREE_MAX_FAVOURITE_COUNT,
      }),
    },
    {
      icon: 'image',
      title: t('subscription.benefits.wallpapers'),
      detail: t('subscription.benefits.wallpapersDetail'),
    },
  ] as const;

  return (
    <View style={styles.list}>
      {benefits.map(({ icon, title, detail }) => (
        <View key={icon} accessible style={styles.row}>
          <IconTile icon={icon} fill='selected' />
          <View style={styles.text}>
            <AppText variant='rowTitle'>{title}</AppText>
            <AppText variant='detail' colour='secondaryText'>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.x3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3 },
  text: { flex: 1 },
});
