import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { useFormat } from 'hooks/common/useFormat';
import { usePreferenceEditor } from 'hooks/settings/usePreferenceEditor';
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

  return (
    <RowGroup title={t('settings.walking')}>
      <SwitchRow
        icon='radio-button-on'
        title={t('settings.autoRecord')}
        detail={t('settings.autoRecordDetail')}
        isOn={preferences.autoRecord}
        onChange={(autoRecord) => changePreferences({ autoRecord })}
      />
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
