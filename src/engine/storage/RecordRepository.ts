import {Mutex} from 'async-mutex';
import type {KeyValueStorage, StorageItems} from '../../shared/device';
import {INITIAL_STATE, type EngineState} from '../engineState';
import {
  isGroupKey,
  joinGroups,
  parseGroup,
  serializeGroup,
  splitIntoGroups,
  type RecordGroups,
} from './recordGroups';
import {repairState} from './repairState';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** Resolves with whether `operation` succeeded at the first or second attempt. */
function runWithRetry(operation: () => Promise<void>): Promise<boolean> {
  // The async wrapper turns a synchronous exception into a rejection.
  const tryOperation = async (): Promise<void> => operation();
  return tryOperation()
    .catch(tryOperation)
    .then(
      () => true,
      () => false,
    );
}

/** Loads the state from storage, and writes the record groups that have changed since. */
export class RecordRepository {
  private readonly writeMutex = new Mutex();
  private savedGroups: RecordGroups = new Map();
  /** Copies of unreadable groups. They go into the same write that replaces the originals. */
  private unsavedCopies: StorageItems = {};

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves with null when a newer version of the app wrote the data. */
  async loadState(): Promise<EngineState | null> {
    const keys = await this.storage.listKeys();
    const items = await this.storage.readItems(keys.filter(isGroupKey));
    const validGroups: RecordGroups = new Map();
    const unreadableKeys: string[] = [];
    const copyCount = keys.filter(key =>
      key.startsWith(UNREADABLE_KEY_PREFIX),
    ).length;
    for (const [key, text] of Object.entries(items)) {
      const group = parseGroup(key, text);
      if (group.status === 'newerVersion') {
        return null;
      }
      if (group.value !== undefined) {
        validGroups.set(key, group.value);
      }
      if (group.status === 'unreadable') {
        unreadableKeys.push(key);
        this.unsavedCopies[`${UNREADABLE_KEY_PREFIX}${copyCount}/${key}`] =
          text;
      }
    }

    const state = joinGroups(validGroups);
    this.savedGroups = splitIntoGroups(state);
    for (const key of unreadableKeys) {
      this.savedGroups.set(key, null);
    }
    return repairState(state, unreadableKeys);
  }

  /** Writes every changed group in one transaction. Resolves with whether that succeeded. */
  saveState(state: EngineState): Promise<boolean> {
    return this.writeMutex.runExclusive(async () => {
      const groups = splitIntoGroups(state);
      const items = {...this.unsavedCopies};
      for (const [key, value] of groups) {
        if (value !== this.savedGroups.get(key)) {
          items[key] = serializeGroup(value);
        }
      }
      if (!(await runWithRetry(() => this.storage.writeItems(items)))) {
        return false;
      }
      const prunedKeys = [...this.savedGroups.keys()].filter(
        key => !groups.has(key),
      );
      this.savedGroups = groups;
      this.unsavedCopies = {};
      if (prunedKeys.length > 0) {
        // A date that survives a failed removal is pruned again after the next start.
        await runWithRetry(() => this.storage.removeItems(prunedKeys));
      }
      return true;
    });
  }

  /** Removes every key. Resolves with whether that succeeded. */
  eraseAll(): Promise<boolean> {
    return this.writeMutex.runExclusive(() =>
      runWithRetry(async () => {
        await this.storage.removeItems(await this.storage.listKeys());
        this.savedGroups = splitIntoGroups(INITIAL_STATE);
        this.unsavedCopies = {};
      }),
    );
  }

  waitForWrites(): Promise<void> {
    return this.writeMutex.waitForUnlock();
  }
}
