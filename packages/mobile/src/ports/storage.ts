// Persistent key-value storage on the device. It has no transactions.

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Rejects when the storage is full. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
