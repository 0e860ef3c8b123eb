import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  selectPreferences,
  type PreferenceValues,
} from 'store/preferences/preferencesSlice';
import {
  updatePreferences,
  type PreferenceChanges,
} from 'store/preferences/preferencesThunks';
import { showToast } from 'utils/toast';

export function usePreferenceEditor(): {
  preferences: PreferenceValues;
  changePreferences(changes: PreferenceChanges): void;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return {
    preferences: useAppSelector(selectPreferences),
    changePreferences(changes) {
      dispatch(updatePreferences(changes)).catch(() =>
        showToast('error', t('errors.saveFailed')),
      );
    },
  };
}
