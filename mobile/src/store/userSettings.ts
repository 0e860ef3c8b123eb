import type { KeyValueStorage } from 'services/storage/keyValueStorage';

const SETTING_NAMES = [
  'onboarding',
  'pendingPurchase',
  'plan',
  'preferences',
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
}

function getKey(userId: string, name: SettingName): string {
  return `user.${userId}.${name}`;
}

export function createUserSettings(storage: KeyValueStorage): UserSettings {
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
  };
}
