import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useAppDispatch } from 'hooks/common/useStore';
import { useScaleFormat } from 'hooks/plan/useScaleFormat';
import { useServices } from 'services/servicesContext';
import { measureToggled } from 'store/plan/planSlice';
import {
  CORNER,
  MIN_FULL_SIZE_WIDTH,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { ScaleStep } from 'utils/distanceScale';

/** The walk's length. A tap switches it between distance and time. */
export function DistanceFigure({ step }: { step: ScaleStep }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(buildStyles);
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const { measure, formatFigure, formatStep, formatEquivalent } =
    useScaleFormat();
  const { value, unit } = formatFigure(step);
  const equivalent = formatEquivalent(step);

  function toggleMeasure(): void {
    haptics.playPattern('selection');
    dispatch(measureToggled());
  }

  return (
    <Touchable
      aria-label={t(`home.switchMeasure.${measure}`, {
        length: formatStep(step),
        equivalent,
      })}
      isThrottled
      onPress={toggleMeasure}
    >
      <AppText variant='detail' colour='secondaryText'>
        {t('home.estimate', { equivalent })}
      </AppText>
      <View style={styles.row}>
        <View style={styles.figure}>
          <AppText
            testID='requested-distance'
            variant={width < MIN_FULL_SIZE_WIDTH ? 'figure' : 'figureLarge'}
          >
            {value}
          </AppText>
          <AppText colour='secondaryText'>{unit}</AppText>
        </View>
        <View style={styles.badge}>
          <Icon name='swap-horizontal' size={15} colour='secondaryText' />
        </View>
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
    figure: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
    badge: {
      padding: 5,
      borderRadius: CORNER.round,
      backgroundColor: palette.control,
    },
  });
