import type { KeyValueStorage } from 'services/storage/keyValueStorage';
import type { User } from 'types/domain';

const USER_KEY = 'signedInUser';

export async function readStoredUser(
  storage: KeyValueStorage,
): Promise<User | null> {
  const json = await storage.getItem(USER_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredUser(
  storage: KeyValueStorage,
  user: User,
): Promise<void> {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export function removeStoredUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(USER_KEY);
}
