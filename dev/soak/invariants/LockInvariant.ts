import assert from 'node:assert/strict';
import {selectActiveLock} from '../../../src/entities/Lock';
import {selectIsWatched} from '../../../src/entities/WatchedApp';
import type {Action} from '../day';
import {WATCHED_APP_IDS, type DayRun, type Invariant} from '../DayRun';
import {isProcessEnd} from './interruptions';
import {WriteTracker} from './WriteTracker';

/**
 * A lock holds for its full duration in true time, unless an unwatch or an erase applies. The one
 * tolerance: a process that dies while storage fails or lags loses the locks that it never wrote.
 */
export class LockInvariant implements Invariant {
  private readonly endMsByAppId = new Map<string, number>();
  private readonly writes: WriteTracker;

  constructor(private readonly run: DayRun) {
    this.writes = new WriteTracker(run);
  }

  recordAction(action: Action): void {
    if (!isProcessEnd(action) || !this.writes.isStorageBehind()) {
      return;
    }
    const storedLocks = this.run.readStoredGroup('locks') ?? [];
    for (const {appId, endsAt} of this.run.harness.getState().locks) {
      if (!storedLocks.some(l => l.appId === appId && l.endsAt === endsAt)) {
        this.endMsByAppId.delete(appId);
      }
    }
  }

  checkSample(): void {
    this.writes.recordSample();
  }

  checkTransition(_previous: RootState, state: RootState): void {
    const {checkpoint, time} = state;
    const runMs = this.run.toTrueTime(checkpoint, time.nowAt);
    for (const appId of WATCHED_APP_IDS) {
      const lock = selectActiveLock(state, appId);
      const endMs = lock ? this.run.toTrueTime(checkpoint, lock.endsAt) : runMs;
      const expectedEndMs = this.endMsByAppId.get(appId) ?? 0;
      assert(
        endMs >= expectedEndMs || !selectIsWatched(state, appId),
        `The lock of ${appId} ends ${expectedEndMs - endMs} ms early`,
      );
      this.endMsByAppId.set(appId, lock ? endMs : 0);
    }
  }
}
