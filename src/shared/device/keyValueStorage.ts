export type StorageItems = Record<string, string>;

export interface KeyValueStorage {
  listKeys(): Promise<string[]>;
  /** Omits the keys that have no value. */
  readItems(keys: string[]): Promise<StorageItems>;
  /** Writes all of `items` or none. */
  writeItems(items: StorageItems): Promise<void>;
  /** Removes all of `keys` or none. */
  removeItems(keys: string[]): Promise<void>;
}
