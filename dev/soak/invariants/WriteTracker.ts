import type {DayRun} from '../DayRun';
import {isStorageImpaired} from './interruptions';

/** Tells whether a storage fault can have kept a change from being written. */
export class WriteTracker {
  private lastImpairedMs = -Infinity;
  private wasImpaired = false;

  constructor(private readonly run: DayRun) {}

  recordSample(): void {
    const isImpaired = isStorageImpaired(this.run.device.getState());
    if (isImpaired || this.wasImpaired) {
      this.lastImpairedMs = this.run.device.getElapsedMs();
    }
    this.wasImpaired = isImpaired;
  }

  /** True until a state from after the last fault has been written. */
  isStorageBehind(): boolean {
    const checkpoint = this.run.readStoredGroup('checkpoint');
    return (
      !checkpoint ||
      this.run.toTrueTime(checkpoint, checkpoint.takenAt) <= this.lastImpairedMs
    );
  }
}
