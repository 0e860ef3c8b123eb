import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from 'components/settings/ChoiceRow';
import { SwitchRow } from 'components/settings/SwitchRow';
import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { DialogFrame } from 'components/ui/DialogFrame';
import type { WalkOptionsChoice } from 'hooks/plan/useWalkOptions';
import { SPACE, useStyles, type Palette } from 'theme';
import { formatTimeOfDay } from 'utils/walk/recordingText';

const LIGHTING_CHOICES = ['after_dark', 'always', 'never'] as const;
const HILL_CHOICES = ['flatter', 'any', 'hillier'] as const;

interface Props {
  choice: WalkOptionsChoice;
  onClose: () => void;
}

/** An option without data in this area stays editable, since it also applies to other areas. */
export function WalkOptionsDialog({ choice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { options, daylight, hasElevation, hasWayAttributes, changeOptions } =
    choice;

  const describeWayOption = (detail: string): string =>
    hasWayAttributes ? detail : t('walkOptions.noData');
  const daylightText =
    daylight.status === 'beforeDusk'
      ? t('walkOptions.daylight.beforeDusk', {
          time: formatTimeOfDay(daylight.duskMs),
        })
      : t(`walkOptions.daylight.${daylight.status}`);

  return (
    <DialogFrame
      variant='sheet'
      title={t('walkOptions.title')}
      onDismiss={onClose}
    >
      <View style={styles.rows}>
        <SwitchRow
          icon='accessibility'
          title={t('walkOptions.stepFree')}
          detail={t(
            hasWayAttributes
              ? 'walkOptions.stepFreeDetail'
              : 'walkOptions.noStepData',
          )}
          isOn={options.stepFree}
          onChange={(stepFree) => changeOptions({ stepFree })}
        />
        <SwitchRow
          icon='footsteps'
          title={t('walkOptions.firmGround')}
          detail={describeWayOption(t('walkOptions.firmGroundDetail'))}
          isOn={options.firmGround}
          onChange={(firmGround) => changeOptions({ firmGround })}
        />
        <View style={styles.divider} />
        <ChoiceRow
          icon='moon'
          title={t('walkOptions.lighting')}
          detail={describeWayOption(daylightText)}
          segments={LIGHTING_CHOICES.map((value) => ({
            value,
            label: t(`walkOptions.lightingChoices.${value}`),
          }))}
          value={options.lighting}
          onChange={(lighting) => changeOptions({ lighting })}
        />
        <View style={styles.divider} />
        <ChoiceRow
          icon='trending-up'
          title={t('walkOptions.hills')}
          detail={t(
            hasElevation
              ? 'walkOptions.hillsDetail'
              : 'walkOptions.noElevation',
          )}
          segments={HILL_CHOICES.map((value) => ({
            value,
            label: t(`walkOptions.hillChoices.${value}`),
          }))}
          value={options.hills}
          onChange={(hills) => changeOptions({ hills })}
        />
      </View>
      <AppText variant='footnote' colour='secondaryText'>
        {t('walkOptions.disclaimer')}
      </AppText>
      <ActionButton
        label={t('walkOptions.done')}
        isThrottled
        onPress={onClose}
      />
    </DialogFrame>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    // The rows have padding of their own.
    rows: {
      marginHorizontal: -SPACE.x4,
      marginTop: -SPACE.x2,
      marginBottom: -SPACE.x4,
    },
    divider: {
      height: StyleSheet.hairlineWidth,
      marginHorizontal: SPACE.x4,
      backgroundColor: palette.divider,
    },
  });
