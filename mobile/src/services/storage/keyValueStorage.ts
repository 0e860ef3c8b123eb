export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}
