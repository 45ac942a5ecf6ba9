import assert from 'node:assert/strict';
import type {Lock} from '../../../src/entities/Lock';
import {
  subtractIntervals,
  sumIntervals,
  type Interval,
} from '../../../src/shared/lib/time';
import type {Action} from '../day';
import {WATCHED_APP_IDS, type DayRun, type Invariant} from '../DayRun';
import {
  isEngineImpaired,
  isProcessEnd,
  isUnshiftedClockChange,
} from './interruptions';

function sumUsedMs({dailyUsage}: RootState, appId: string): number {
  return Object.values(dailyUsage).reduce(
    (totalMs, day) => totalMs + (day.usedMsByApp[appId] ?? 0),
    0,
  );
}

/**
 * Each app's usage equals the ground truth to the millisecond, and never exceeds elapsed time.
 * The tolerances, each for something that no engine could know:
 *
 * - The event lateness, either way, once per interruption: the engine restarts from its checkpoint
 *   and cannot tell which events of the last 3 s it had seen.
 * - Covered time since the last write may count after an interruption: no event records the window.
 * - Use since the last write may be lost at a power cut, which records no closing event, and at a
 *   reboot without automatic time, after which only the uptime has elapsed.
 * - If the clock moved and the events did not, use may be lost after an interruption: events from
 *   the two clocks cannot be told apart.
 *
 * Use during a lock does not count, by rule.
 */
export class UsageInvariant implements Invariant {
  private interruptionCount = 0;
  private readonly replayedIntervals: Interval[] = [];
  private readonly lostIntervals: Interval[] = [];
  private readonly lockIntervals = new Map<Lock, Interval>();
  private hasMixedClocks = false;
  private wasImpaired = false;

  constructor(private readonly run: DayRun) {}

  recordAction(action: Action): void {
    const deviceState = this.run.device.getState();
    const isUnshifted = isUnshiftedClockChange(action, deviceState);
    this.hasMixedClocks ||= isUnshifted;
    const isUnobserved = this.wasImpaired || deviceState.isLocked;
    if (isProcessEnd(action) || (isUnshifted && isUnobserved)) {
      this.recordInterruption();
    }
    if (action.action === 'restartDevice') {
      const {isAutomaticTime} = deviceState.clock;
      const recordsShutdown = action.isOrderly && isAutomaticTime;
      if (!recordsShutdown) {
        this.lostIntervals.push(this.getUnwrittenInterval());
      }
    }
  }

  checkTransition(_previous: RootState, {locks, checkpoint}: RootState): void {
    for (const lock of locks) {
      // A reboot without automatic time makes a running lock end later in true time.
      const start = this.lockIntervals.get(lock)?.start;
      this.lockIntervals.set(lock, {
        start: start ?? this.run.toTrueTime(checkpoint, lock.startsAt),
        end: this.run.toTrueTime(checkpoint, lock.endsAt),
      });
    }
  }

  checkSample(): void {
    const isImpaired = isEngineImpaired(this.run.device.getState());
    if (isImpaired) {
      this.recordInterruption(this.wasImpaired ? 0 : 1);
    }
    this.wasImpaired = isImpaired;

    const state = this.run.harness.getState();
    const elapsedMs = this.run.device.getElapsedMs();
    for (const appId of WATCHED_APP_IDS) {
      const usedMs = sumUsedMs(state, appId);
      assert(
        usedMs <= elapsedMs,
        `${appId} has usedMs ${usedMs} after elapsedMs ${elapsedMs}`,
      );
    }
  }

  checkEnd(): void {
    const {device, harness, day} = this.run;
    const latenessMs =
      (day.faults.maxEventLatenessMs ?? 0) * this.interruptionCount;
    const coverIntervals = device.getCoverIntervals();
    const replayedCoverMs =
      sumIntervals(coverIntervals) -
      sumIntervals(subtractIntervals(coverIntervals, this.replayedIntervals));
    for (const appId of WATCHED_APP_IDS) {
      const trueUse = device.getUseIntervals(appId);
      const certainUse = subtractIntervals(trueUse, [
        ...coverIntervals,
        ...this.lostIntervals,
        ...this.getLockIntervals(appId),
      ]);
      const usedMs = sumUsedMs(harness.getState(), appId);
      const maxMs = sumIntervals(trueUse) + replayedCoverMs + latenessMs;
      const minMs = sumIntervals(certainUse) - latenessMs;
      assert(usedMs <= maxMs, `${appId} overcounted: ${usedMs} > ${maxMs} ms`);
      assert(usedMs >= minMs, `${appId} undercounted: ${usedMs} < ${minMs} ms`);
    }
  }

  private getLockIntervals(appId: string): Interval[] {
    return [...this.lockIntervals]
      .filter(([lock]) => lock.appId === appId)
      .map(([, interval]) => interval);
  }

  /** From the stored `settledAt` until now, in true time. */
  private getUnwrittenInterval(): Interval {
    const checkpoint = this.run.readStoredGroup('checkpoint');
    assert(checkpoint, 'Storage holds no checkpoint');
    const {clock} = this.run.device.getState();
    const end = this.run.device.getElapsedMs();
    const isSettledSinceBoot =
      checkpoint.bootCount === clock.bootCount &&
      checkpoint.takenAt - checkpoint.settledAt <= checkpoint.monotonicMs;
    const start =
      isSettledSinceBoot || clock.isAutomaticTime
        ? this.run.toTrueTime(checkpoint, checkpoint.settledAt)
        : (this.replayedIntervals.at(-1)?.start ?? 0);
    return {start, end};
  }

  private recordInterruption(count: number = 1): void {
    const interval = this.getUnwrittenInterval();
    this.interruptionCount += count;
    this.replayedIntervals.push(interval);
    if (this.hasMixedClocks) {
      this.lostIntervals.push({start: interval.start, end: Infinity});
    }
  }
}
