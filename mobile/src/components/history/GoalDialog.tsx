import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { DialogFrame } from 'components/ui/DialogFrame';
import { TextField } from 'components/ui/TextField';
import { usePreferenceEditor } from 'hooks/settings/usePreferenceEditor';
import { SPACE } from 'theme';
import { KM_PER_UNIT } from 'utils/format';
import {
  formatGoalValue,
  MAX_WEEKLY_GOAL_KM,
  parseGoalKm,
} from 'utils/history/progress';

const SUGGESTED_GOALS = { km: '15', mi: '10' };

export function GoalDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { preferences, changePreferences } = usePreferenceEditor();
  const { units, weeklyGoalKm } = preferences;
  const [text, setText] = useState(
    weeklyGoalKm
      ? formatGoalValue(weeklyGoalKm, units)
      : SUGGESTED_GOALS[units],
  );
  const [isInvalid, setIsInvalid] = useState(false);
  const maxGoal = Math.floor(MAX_WEEKLY_GOAL_KM / KM_PER_UNIT[units]);

  function saveGoal(goalKm: number | null): void {
    changePreferences({ weeklyGoalKm: goalKm });
    onClose();
  }

  function submitText(): void {
    const goalKm = parseGoalKm(text, units);
    if (goalKm === null) setIsInvalid(true);
    else saveGoal(goalKm);
  }

  return (
    <DialogFrame title={t('progress.goal.title')} onDismiss={onClose}>
      <AppText colour='secondaryText'>{t('progress.goal.detail')}</AppText>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode='decimal'
        label={t(`progress.goal.field.${units}`)}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitText}
        errorMessage={
          isInvalid ? t('progress.goal.invalid', { max: maxGoal }) : null
        }
        accessory={
          <AppText aria-hidden colour='secondaryText' style={styles.unit}>
            {t(`units.distance.${units}`)}
          </AppText>
        }
      />
      <View style={styles.actions}>
        <ActionButton
          variant='secondary'
          label={t('common.cancel')}
          isThrottled
          onPress={onClose}
          style={styles.action}
        />
        <ActionButton
          label={t('common.save')}
          isThrottled
          onPress={submitText}
          style={styles.action}
        />
      </View>
      {weeklyGoalKm ? (
        <ActionButton
          variant='destructiveLink'
          label={t('progress.goal.remove')}
          isThrottled
          onPress={() => saveGoal(null)}
        />
      ) : null}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  unit: { marginRight: SPACE.x3 },
  actions: { flexDirection: 'row', gap: SPACE.x2 },
  action: { flex: 1 },
});
