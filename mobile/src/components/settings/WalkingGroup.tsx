import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TrackingNotice } from 'components/walk/TrackingNotice';
import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { useFormat } from 'hooks/common/useFormat';
import { usePreferenceEditor } from 'hooks/settings/usePreferenceEditor';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { SPACE } from 'theme';
import { joinQuantity } from 'utils/format';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';
import { SwitchRow } from './SwitchRow';

/** A higher sensitivity starts at a lower speed. */
const SENSITIVITIES = [
  { level: 'low', speedKmh: 3.5 },
  { level: 'medium', speedKmh: DEFAULT_AUTO_START_SPEED_KMH },
  { level: 'high', speedKmh: 1.5 },
] as const;

export function WalkingGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useFormat();
  const { preferences, changePreferences } = usePreferenceEditor();
  const permission = useTrackingPermission();

  return (
    <RowGroup title={t('settings.walking')}>
      <View>
        <SwitchRow
          icon='radio-button-on'
          title={t('settings.autoRecord')}
          detail={t('settings.autoRecordDetail')}
          isOn={preferences.autoRecord}
          onChange={(autoRecord) => changePreferences({ autoRecord })}
        />
        {preferences.autoRecord && permission.issue && (
          <View style={styles.notice}>
            <TrackingNotice />
          </View>
        )}
      </View>
      <ChoiceRow<number>
        icon='walk'
        title={t('settings.sensitivity')}
        detail={t('settings.sensitivityDetail', {
          speed: joinQuantity(formatSpeed(preferences.autoStartSpeedKmh)),
        })}
        segments={SENSITIVITIES.map(({ level, speedKmh }) => ({
          value: speedKmh,
          label: t(`settings.sensitivities.${level}`),
        }))}
        value={preferences.autoStartSpeedKmh}
        onChange={(autoStartSpeedKmh) =>
          changePreferences({ autoStartSpeedKmh })
        }
      />
      <SwitchRow
        icon='volume-high'
        title={t('settings.voiceCues')}
        detail={t('settings.voiceCuesDetail')}
        isOn={preferences.voiceCuesEnabled}
        onChange={(voiceCuesEnabled) => changePreferences({ voiceCuesEnabled })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.x4, paddingBottom: SPACE.x3 },
});
