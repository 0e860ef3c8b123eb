import {
  DEFAULT_PREFERENCES,
  editPreferences,
  type LocalPreferences,
  type PreferenceValues,
} from 'sync/localPreferences';

/** The format of app version 1.0, with one time for all settings. */
interface PreferencesVersion1 {
  values: Omit<PreferenceValues, 'walkOptions' | 'weeklyGoalKm'> & {
    updatedAt: string;
  };
  isSynced: boolean;
}

export type StoredPreferences = LocalPreferences | PreferencesVersion1;

export function upgradeStoredPreferences(
  stored: StoredPreferences,
): LocalPreferences {
  if (!('isSynced' in stored)) return stored;
  // Version 1.0 also stored the response fields that it did not know, so each is named.
  const { values } = stored;
  const upgraded = editPreferences(
    DEFAULT_PREFERENCES,
    {
      categories: values.categories,
      units: values.units,
      theme: values.theme,
      autoRecord: values.autoRecord,
      autoStartSpeedKmh: values.autoStartSpeedKmh,
      voiceCuesEnabled: values.voiceCuesEnabled,
      widgetWallpaperId: values.widgetWallpaperId,
    },
    Date.parse(values.updatedAt),
  );
  return stored.isSynced ? { ...upgraded, pendingTimes: {} } : upgraded;
}
