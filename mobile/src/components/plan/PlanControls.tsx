import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryPicker } from 'components/route/CategoryPicker';
import { SegmentSwitch } from 'components/ui/SegmentSwitch';
import { usePreferredCategories } from 'hooks/common/usePreferredCategories';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useDistanceChoice } from 'hooks/plan/useDistanceChoice';
import { loopChosen } from 'store/plan/itinerarySlice';
import { selectIsLoop } from 'store/plan/planSelectors';
import { planOptionsChanged } from 'store/plan/planSlice';
import { SPACE } from 'theme';
import { DistanceFigure } from './DistanceFigure';
import { DistanceSlider } from './DistanceSlider';
import { ItineraryList } from './ItineraryList';

/** On a shorter screen, two rows of categories would leave the map too little room. */
const MIN_FULL_SIZE_HEIGHT = 720;

/** Length, shape, stops and categories: the body of Home's sheet. */
export function PlanControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const choice = useDistanceChoice();
  const isLoop = useAppSelector(selectIsLoop);
  const isShortScreen = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const { categories, setCategories } = usePreferredCategories();

  function changeShape(loop: boolean): void {
    if (loop) dispatch(loopChosen());
    dispatch(planOptionsChanged({ loop }));
  }

  return (
    <>
      <View style={styles.header}>
        <DistanceFigure step={choice.displayedStep} />
        <SegmentSwitch
          label={t('home.shape')}
          segments={[
            { value: true, label: t('home.loop'), icon: 'sync' },
            { value: false, label: t('home.oneWay'), icon: 'arrow-forward' },
          ]}
          value={isLoop}
          onChange={changeShape}
        />
      </View>
      <DistanceSlider choice={choice} />
      <ItineraryList />
      <CategoryPicker
        categories={categories}
        onChange={setCategories}
        isSingleRow={isShortScreen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: SPACE.x2,
  },
});
