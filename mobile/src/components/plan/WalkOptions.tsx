import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from 'components/route/CategoryPicker';
import { AppText } from 'components/ui/AppText';
import { SegmentSwitch } from 'components/ui/SegmentSwitch';
import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import { useFormat } from 'hooks/common/useFormat';
import { usePreferredCategories } from 'hooks/common/usePreferredCategories';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useDistanceChoice } from 'hooks/plan/useDistanceChoice';
import { planOptionsChanged, selectPlanOptions } from 'store/plan/planSlice';
import { SPACE } from 'theme';
import { formatDurationText } from 'utils/format';
import { DistanceSlider } from './DistanceSlider';

/** Distance, shape and places: the body of Home's sheet. */
export function WalkOptions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const choice = useDistanceChoice();
  const { loop } = useAppSelector(selectPlanOptions);
  const { categories, setCategories } = usePreferredCategories();
  const distance = format.formatDistance(choice.displayedKm);
  const duration = formatDurationText(
    (choice.displayedKm / DEFAULT_WALKING_SPEED_KMH) * 60,
  );

  return (
    <>
      <View style={styles.header}>
        <View>
          <AppText variant='detail' colour='secondaryText'>
            {t('home.estimate', { duration })}
          </AppText>
          <View style={styles.distance}>
            <AppText testID='requested-distance' variant='figureLarge'>
              {distance.value}
            </AppText>
            <AppText colour='secondaryText'>{distance.unit}</AppText>
          </View>
        </View>
        <SegmentSwitch
          label={t('home.shape')}
          segments={[
            { value: true, label: t('home.loop'), icon: 'sync' },
            { value: false, label: t('home.oneWay'), icon: 'arrow-forward' },
          ]}
          value={loop}
          onChange={(value) => dispatch(planOptionsChanged({ loop: value }))}
        />
      </View>
      <DistanceSlider choice={choice} />
      <CategoryPicker categories={categories} onChange={setCategories} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.x2,
  },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
