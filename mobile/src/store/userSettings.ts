import type { ListableStorage } from 'services/storage/keyValueStorage';

const SETTING_NAMES = [
  'mapOrientation',
  'matchRejections',
  'onboarding',
  'pendingPurchase',
  'plan',
  'preferences',
  'recentPlaces',
] as const;

type SettingName = (typeof SETTING_NAMES)[number];

/** Small JSON values that belong to one user on this phone. */
export interface UserSettings {
  readSetting<Value>(userId: string, name: SettingName): Promise<Value | null>;
  writeSetting(
    userId: string,
    name: SettingName,
    value: unknown,
  ): Promise<void>;
  eraseSettings(userId: string): Promise<void>;
  /** Returns the users who have settings, which includes everyone who has saved anything. */
  listUserIds(): Promise<string[]>;
}

const KEY_PATTERN = /^user\.([^.]+)\./;

function getKey(userId: string, name: SettingName): string {
  return `user.${userId}.${name}`;
}

export function createUserSettings(storage: ListableStorage): UserSettings {
  return {
    async readSetting(userId, name) {
      const json = await storage.getItem(getKey(userId, name));
      return json === null ? null : JSON.parse(json);
    },
    writeSetting: (userId, name, value) =>
      storage.setItem(getKey(userId, name), JSON.stringify(value)),
    async eraseSettings(userId) {
      await Promise.all(
        SETTING_NAMES.map((name) => storage.removeItem(getKey(userId, name))),
      );
    },
    async listUserIds() {
      const keys = await storage.getAllKeys();
      return [
        ...new Set(keys.flatMap((key) => KEY_PATTERN.exec(key)?.[1] ?? [])),
      ];
    },
  };
}
