import { DEFAULT_AUTO_START_SPEED_KMH } from 'constants/walking';
import { DEFAULT_WALLPAPER_ID } from 'constants/wallpapers';
import type {
  Preferences,
  PreferencesInput,
  PreferredWalkOptions,
} from 'types/domain';
import {
  computeClockCorrection,
  computeEditTime,
  UNMEASURED_CLOCK,
  type ClockSample,
  type ServerClock,
} from 'utils/serverClock';

export type PreferenceValues = Omit<
  Preferences,
  'userId' | 'updatedAt' | 'settingUpdatedAt'
>;

export interface PreferenceChanges extends Partial<
  Omit<PreferenceValues, 'walkOptions'>
> {
  walkOptions?: Partial<PreferredWalkOptions>;
}

/** Server times in milliseconds, by setting. Each walk option is a setting of its own. */
type SettingTimes = Record<string, number>;

/** One phone's preferences. The newest edit of each setting wins. */
export interface LocalPreferences {
  values: PreferenceValues;
  /** The times that the server last reported. */
  serverTimes: SettingTimes;
  /** The times of the edits that the server lacks. */
  pendingTimes: SettingTimes;
  serverClock: ServerClock;
}

export const DEFAULT_PREFERENCES: LocalPreferences = {
  values: {
    categories: [],
    units: 'km',
    theme: 'system',
    autoRecord: false,
    autoStartSpeedKmh: DEFAULT_AUTO_START_SPEED_KMH,
    voiceCuesEnabled: true,
    widgetWallpaperId: DEFAULT_WALLPAPER_ID,
    walkOptions: {
      stepFree: false,
      firmGround: false,
      lighting: 'after_dark',
      hills: 'any',
    },
    weeklyGoalKm: null,
  },
  serverTimes: {},
  pendingTimes: {},
  serverClock: UNMEASURED_CLOCK,
};

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, name: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      mapValue(value, name),
    ]),
  );
}

function pickSettings<Settings extends object>(
  settings: Settings,
  isPicked: (name: string) => boolean,
): Partial<Settings> {
  const entries = Object.entries(settings).filter(([name]) => isPicked(name));
  return Object.fromEntries(entries) as Partial<Settings>;
}

function applyChanges(
  values: PreferenceValues,
  changes: PreferenceChanges,
): PreferenceValues {
  const walkOptions = { ...values.walkOptions, ...changes.walkOptions };
  return { ...values, ...changes, walkOptions };
}

export function editPreferences(
  local: LocalPreferences,
  changes: PreferenceChanges,
  deviceNowMs: number,
): LocalPreferences {
  const { walkOptions, ...otherChanges } = changes;
  const nowMs = deviceNowMs + local.serverClock.offsetMs;
  const editTimes = mapValues(
    { ...otherChanges, ...walkOptions },
    (_value, name) =>
      computeEditTime(
        nowMs,
        local.pendingTimes[name] ?? local.serverTimes[name],
      ),
  );
  return {
    ...local,
    values: applyChanges(local.values, changes),
    pendingTimes: { ...local.pendingTimes, ...editTimes },
  };
}

export function correctPreferenceTimes(
  local: LocalPreferences,
  sample: ClockSample,
  deviceNowMs: number,
): LocalPreferences {
  const { clock, correctEditTime } = computeClockCorrection(
    local.serverClock,
    sample,
    deviceNowMs,
  );
  const pendingTimes = mapValues(local.pendingTimes, (timeMs, name) =>
    correctEditTime(timeMs, local.serverTimes[name] ?? 0),
  );
  return { ...local, pendingTimes, serverClock: clock };
}

/** A setting that is newer here stays pending, also if a restore from backup removed it there. */
export function mergeServerPreferences(
  local: LocalPreferences,
  {
    userId: _userId,
    updatedAt: _updatedAt,
    settingUpdatedAt,
    ...serverValues
  }: Preferences,
): LocalPreferences {
  const serverTimes = mapValues(settingUpdatedAt, (time) => Date.parse(time));
  const localTimes = { ...local.serverTimes, ...local.pendingTimes };
  const isPending = (name: string): boolean =>
    localTimes[name] > (serverTimes[name] ?? 0);
  return {
    ...local,
    values: applyChanges(serverValues, {
      ...pickSettings(local.values, isPending),
      walkOptions: pickSettings(local.values.walkOptions, isPending),
    }),
    serverTimes,
    pendingTimes: pickSettings(localTimes, isPending) as SettingTimes,
  };
}

/** Returns null if the server lacks no edit. */
export function createPreferencesUpload({
  values,
  pendingTimes,
}: LocalPreferences): PreferencesInput | null {
  if (Object.keys(pendingTimes).length === 0) return null;
  const editedAt = mapValues(pendingTimes, (timeMs) =>
    new Date(timeMs).toISOString(),
  );
  return { ...values, editedAt };
}
