import assert from 'node:assert/strict';
import {
  selectPendingChanges,
  type PendingChange,
} from '../../../src/entities/PendingChange';
import {HOUR_MS} from '../../../src/shared/lib/time';
import type {DayRun, Invariant} from '../DayRun';

/** The changes that were waiting in `previous` and are applied in `next`. */
export function listAppliedChanges(
  previous: RootState,
  next: RootState,
): PendingChange[] {
  const isErased =
    previous.settings.onboardingDone && !next.settings.onboardingDone;
  return selectPendingChanges(previous).filter(({id, kind}) =>
    isErased
      ? kind === 'erase'
      : next.pendingChanges.some(
          change => change.id === id && change.state === 'applied',
        ),
  );
}

/** No change applies before the delay in force at its request has passed in true time. No tolerance. */
export class DelayInvariant implements Invariant {
  private readonly dueMsById = new Map<string, number>();

  constructor(private readonly run: DayRun) {}

  checkTransition(previous: RootState, next: RootState): void {
    const nowMs = this.run.device.getElapsedMs();
    for (const {id} of listAppliedChanges(previous, next)) {
      const earlyMs = (this.dueMsById.get(id) ?? Infinity) - nowMs;
      assert(earlyMs <= 0, `Change ${id} applied ${earlyMs} ms early`);
    }
    for (const {id} of selectPendingChanges(next)) {
      if (!this.dueMsById.has(id)) {
        const delayMs = next.settings.commitmentDelayHours * HOUR_MS;
        // The store gets an edit after its write, so the request is as old as the run.
        const requestMs = this.run.toTrueTime(next.checkpoint, next.time.nowAt);
        this.dueMsById.set(id, requestMs + delayMs);
      }
    }
  }
}
