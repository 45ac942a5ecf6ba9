import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage, StorageItems} from '../device';

/** `multiSet` and `multiRemove` reject with an array of errors. */
function rethrowFirstError(errors: Error | Error[]): never {
  throw Array.isArray(errors) ? errors[0] : errors;
}

/** `multiSet` and `multiRemove` are each one SQLite transaction. */
export function createAndroidStorage(): KeyValueStorage {
  return {
    async listKeys() {
      return [...(await AsyncStorage.getAllKeys())];
    },
    async readItems(keys) {
      const items: StorageItems = {};
      for (const [key, value] of await AsyncStorage.multiGet(keys)) {
        if (value !== null) {
          items[key] = value;
        }
      }
      return items;
    },
    async writeItems(items) {
      const entries = Object.entries(items);
      // `multiSet` throws on an empty array.
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries).catch(rethrowFirstError);
      }
    },
    removeItems: keys =>
      AsyncStorage.multiRemove(keys).catch(rethrowFirstError),
  };
}
