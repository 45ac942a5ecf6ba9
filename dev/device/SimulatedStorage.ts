import type {KeyValueStorage, StorageItems} from '../../src/shared/device';
import type {AppProcess} from './AppProcess';
import type {Environment} from './environment';
import {consumeFault, type CountedFault} from './faults';

export type KillTiming = 'beforeCommit' | 'afterCommit';

/** In UTF-8 a code unit takes a second byte from U+0080, and a third from U+0800. */
const SECOND_BYTE_PATTERN = /[\u0080-\uffff]/g;
/** Excludes surrogates: a pair takes four bytes. */
const THIRD_BYTE_PATTERN = /[\u0800-\ud7ff\ue000-\uffff]/g;

/** Returns the length of `text` in UTF-8. */
export function countBytes(text: string): number {
  return (
    text.length +
    (text.match(SECOND_BYTE_PATTERN)?.length ?? 0) +
    (text.match(THIRD_BYTE_PATTERN)?.length ?? 0)
  );
}

/** AsyncStorage: atomic calls that run one at a time, in order. */
export class SimulatedStorage {
  private readonly items: Map<string, string>;
  private plannedKill: {remainingCount: number; timing: KillTiming} | null =
    null;
  private readonly environment: Environment;
  private readonly killProcess: () => void;

  constructor(
    environment: Environment,
    items: StorageItems,
    killProcess: () => void,
  ) {
    this.environment = environment;
    this.items = new Map(Object.entries(items));
    this.killProcess = killProcess;
  }

  getItems(): StorageItems {
    return Object.fromEntries(this.items);
  }

  /** Changes the stored data behind the app's back. A null value removes the key. */
  editItems(items: Record<string, string | null>): void {
    for (const [key, value] of Object.entries(items)) {
      if (value === null) {
        this.items.delete(key);
      } else {
        this.items.set(key, value);
      }
    }
  }

  /** Kills the process at the `writeNumber`th write or removal from now, counted from 1. */
  killProcessAtWrite(writeNumber: number, timing: KillTiming): void {
    this.plannedKill = {remainingCount: writeNumber, timing};
  }

  createService(process: AppProcess): KeyValueStorage {
    const {clock, faults} = this.environment;
    let queuedCallCount = 0;
    let busyUntilMs = 0;

    const enqueueCall = <T>(delayMs: number, call: () => T): Promise<T> =>
      process.runRequest(() => {
        if (delayMs === 0 && queuedCallCount === 0) {
          return call();
        }
        queuedCallCount += 1;
        busyUntilMs = Math.max(busyUntilMs, clock.elapsedMs) + delayMs;
        return new Promise<T>(resolve =>
          process.scheduleTask(busyUntilMs - clock.elapsedMs, () => {
            queuedCallCount -= 1;
            resolve(process.runRequest(call));
          }),
        );
      });

    return {
      listKeys: () => enqueueCall(0, () => this.listKeys()),
      readItems: keys => enqueueCall(0, () => this.readItems(keys)),
      writeItems: items =>
        enqueueCall(faults.writeDelayMs, () => this.writeItems(items)),
      removeItems: keys =>
        enqueueCall(faults.writeDelayMs, () => this.removeItems(keys)),
    };
  }

  private listKeys(): string[] {
    this.throwIfFailing('failingReadCount');
    return Array.from(this.items.keys());
  }

  private readItems(keys: string[]): StorageItems {
    this.throwIfFailing('failingReadCount');
    const result: StorageItems = {};
    for (const key of keys) {
      const value = this.items.get(key);
      if (value !== undefined) {
        result[key] = value;
      }
    }
    return result;
  }

  private writeItems(items: StorageItems): void {
    const {clock, measurements} = this.environment;
    const record = {
      elapsedMs: clock.elapsedMs,
      keys: Object.keys(items),
      byteCount: countBytes(Object.entries(items).flat().join('')),
      isCommitted: false,
    };
    measurements.writes.push(record);
    this.runTransaction('failingWriteCount', () => {
      this.editItems(items);
      record.isCommitted = true;
    });
  }

  private removeItems(keys: string[]): void {
    this.environment.measurements.removalCount += 1;
    this.runTransaction('failingRemovalCount', () =>
      keys.forEach(key => this.items.delete(key)),
    );
  }

  private runTransaction(fault: CountedFault, commitChanges: () => void): void {
    const killTiming = this.consumePlannedKill();
    if (killTiming !== null) {
      this.killProcess();
    }
    if (killTiming !== 'beforeCommit') {
      this.throwIfFailing(fault);
      commitChanges();
    }
  }

  private consumePlannedKill(): KillTiming | null {
    if (!this.plannedKill) {
      return null;
    }
    this.plannedKill.remainingCount -= 1;
    const {remainingCount, timing} = this.plannedKill;
    return remainingCount === 0 ? timing : null;
  }

  private throwIfFailing(fault: CountedFault): void {
    if (consumeFault(this.environment.faults, fault)) {
      throw new Error(`Simulated storage failure (${fault})`);
    }
  }
}
