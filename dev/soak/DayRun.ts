import type {Core} from '../../src/app/createCore';
import {getElapsedTime, type Checkpoint} from '../../src/entities/Time';
import {SECOND_MS, type ElapsedTime} from '../../src/shared/lib/time';
import type {SimulatedDevice} from '../device';
import {AppHarness} from '../scenarioRunner/AppHarness';
import {getPackageName} from '../scenarioRunner/scenarioSchema';
import {WATCHED_APP_NAMES, type Action, type Day, type DayStep} from './day';
import {performAction} from './performAction';

export const WATCHED_APP_IDS = WATCHED_APP_NAMES.map(getPackageName);

const INITIAL_GOLD = 200;
/** The first sample after an action falls just past the 1 s that blocking may take. */
const SAMPLE_INTERVAL_MS = SECOND_MS + 1;
const DENSE_SAMPLE_COUNT = 6;

/** Each method throws when the invariant is violated. */
export interface Invariant {
  /** Called for each state that the store takes, in any process. */
  checkTransition?(previous: RootState, next: RootState): void;
  recordAction?(action: Action): void;
  /** Called after each action, each second for the next six, then at doubling intervals. */
  checkSample?(): void;
  /** Called once the faults are over and the engine has caught up. */
  checkEnd?(): void;
}

export type InvariantClass = new (run: DayRun) => Invariant;

/** Runs one day with the real engine on the simulated phone, and checks invariants on the way. */
export class DayRun {
  readonly harness: AppHarness;
  readonly device: SimulatedDevice;

  private invariants: Invariant[] = [];
  private lastState: RootState | null = null;
  private transitionError: unknown = null;

  constructor(readonly day: Day) {
    const {timeZone, startTime, seed, apiLevel, faults} = day;
    this.harness = new AppHarness(
      {timeZone, startTime, seed, apiLevel, faults},
      core => this.observeCore(core),
    );
    this.device = this.harness.device;
  }

  async runDay(invariantClasses: readonly InvariantClass[]): Promise<void> {
    await this.setUpApps();
    this.invariants = invariantClasses.map(Class => new Class(this));
    for (const step of [...this.day.steps, ...this.getRecoverySteps()]) {
      await this.runStep(step);
    }
    this.invariants.forEach(invariant => invariant.checkEnd?.());
  }

  /** Converts a time on the timeline of `checkpoint` to true elapsed time. */
  toTrueTime(checkpoint: Checkpoint, at: ElapsedTime): number {
    const nowAt = getElapsedTime(checkpoint, this.device.readClock());
    return at + this.device.getElapsedMs() - nowAt;
  }

  /** Null until the running process has loaded its state. */
  getLiveState(): RootState | null {
    const state = this.harness.getState();
    const isAlive = this.device.getState().processId !== null;
    return isAlive && state.loadStatus === 'ready' ? state : null;
  }

  readStoredGroup<Name extends keyof RootState>(
    name: Name,
  ): RootState[Name] | undefined {
    const text = this.device.getStorageItems()[name];
    return text && JSON.parse(text).data;
  }

  private async setUpApps(): Promise<void> {
    // A real phone has a history, from which the engine knows what its Android version records.
    await this.device.openMainActivity();
    await this.device.advanceTime(5 * SECOND_MS);
    await this.device.navigateHome();
    await this.device.advanceTime(5 * SECOND_MS);
    await this.harness.startOnboarded(INITIAL_GOLD);
    for (const app of WATCHED_APP_NAMES) {
      const rule = this.day.rules[app] ?? {};
      await performAction(this.harness, {action: 'watchApp', app});
      await performAction(this.harness, {action: 'saveRule', app, rule});
    }
    await this.device.advanceTime(5 * SECOND_MS);
  }

  private getRecoverySteps(): DayStep[] {
    const faults = {
      failingQueryCount: 0,
      delayedQueryCount: 0,
      failingReadCount: 0,
      failingWriteCount: 0,
      failingCallCount: 0,
      writeDelayMs: 0,
    };
    return [
      {action: 'setFaults', faults, waitMs: 0},
      {
        action: 'setPermission',
        permission: 'usage',
        isGranted: true,
        waitMs: 0,
      },
      {action: 'navigateHome', waitMs: 5 * SECOND_MS},
      {action: 'openMainActivity', waitMs: 70 * SECOND_MS},
    ];
  }

  private async runStep(step: DayStep): Promise<void> {
    this.invariants.forEach(invariant => invariant.recordAction?.(step));
    await performAction(this.harness, step);
    this.checkSample();
    let waitedMs = 0;
    while (waitedMs < step.waitMs) {
      const {isScreenOn} = this.device.getState();
      const intervalMs =
        waitedMs < DENSE_SAMPLE_COUNT * SECOND_MS
          ? SAMPLE_INTERVAL_MS
          : waitedMs;
      const remainingMs = step.waitMs - waitedMs;
      const durationMs = isScreenOn
        ? Math.min(intervalMs, remainingMs)
        : remainingMs;
      await this.device.advanceTime(durationMs);
      waitedMs += durationMs;
      this.checkSample();
    }
  }

  private checkSample(): void {
    if (this.transitionError) {
      throw this.transitionError;
    }
    this.invariants.forEach(invariant => invariant.checkSample?.());
  }

  /** The engine would catch an error thrown here, so it waits for the next sample. */
  private observeCore({store, engine}: Core): void {
    engine.events.on('runFailed', error => {
      if (!String(error).includes('Simulated')) {
        this.transitionError ??= error;
      }
    });
    store.subscribe(() => {
      const previous = this.lastState;
      const next = this.getLiveState();
      // The store of a killed process can still finish its run.
      if (!next || store !== this.harness.core.store) {
        return;
      }
      this.lastState = next;
      try {
        for (const invariant of this.invariants) {
          invariant.checkTransition?.(previous ?? next, next);
        }
      } catch (error) {
        this.transitionError ??= error;
      }
    });
  }
}
