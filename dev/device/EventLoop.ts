import type {AndroidSystem} from './AndroidSystem';
import {GroundTruth} from './GroundTruth';

/** More callbacks than this at one instant mean that a zero-delay timer reschedules itself. */
const MAX_STEPS_PER_INSTANT = 10_000;

/** Moves virtual time from one due callback to the next, and lets the app finish after each. */
export class EventLoop {
  readonly groundTruth = new GroundTruth();
  private lastAction: Promise<unknown> = Promise.resolve();
  private readonly system: AndroidSystem;

  constructor(system: AndroidSystem) {
    this.system = system;
  }

  /** Runs `action` after all earlier ones, with the app idle before and after it. */
  runAction(action: () => void | Promise<void>): Promise<void> {
    const result = this.lastAction
      .then(async () => {
        await this.advanceTime(0);
        await action();
        await this.advanceTime(0);
      })
      .finally(this.system.environment.notifyObservers);
    // The caller receives the error through `result`. Later actions still run.
    this.lastAction = result.catch(() => undefined);
    return result;
  }

  async advanceTime(durationMs: number): Promise<void> {
    if (!Number.isFinite(durationMs) || durationMs < 0) {
      throw new RangeError(`durationMs must be 0 or more: ${durationMs}`);
    }
    const {clock, microtasks} = this.system.environment;
    const endMs = clock.elapsedMs + Math.round(durationMs);
    let stepCount = 0;
    await microtasks.flushMicrotasks();
    for (
      let dueMs = this.getNextDueMs();
      dueMs <= endMs;
      dueMs = this.getNextDueMs()
    ) {
      stepCount = dueMs > clock.elapsedMs ? 0 : stepCount + 1;
      if (stepCount > MAX_STEPS_PER_INSTANT) {
        throw new Error(`Timers loop without delay at elapsedMs ${dueMs}`);
      }
      this.moveClockTo(dueMs);
      this.runDueCallback();
      await microtasks.flushMicrotasks();
    }
    this.moveClockTo(endMs);
  }

  private isAwake(): boolean {
    return this.system.screen.isOn || this.system.backgroundWork.isJobRunning();
  }

  private getNextTimerMs(): number {
    const {environment, process} = this.system;
    const {awakeMs, elapsedMs} = environment.clock;
    const remainingMs = (process?.timers.getNextDueMs() ?? Infinity) - awakeMs;
    return remainingMs <= 0 || this.isAwake()
      ? elapsedMs + remainingMs
      : Infinity;
  }

  private getNextDueMs(): number {
    const {backgroundWork, environment, isPoweredOn, process} = this.system;
    if (!isPoweredOn) {
      return Infinity;
    }
    const dueMs = Math.min(
      environment.systemTasks.getNextDueMs(),
      process?.poll.getNextSignalMs() ?? Infinity,
      this.getNextTimerMs(),
      backgroundWork.getNextJobMs(),
    );
    return Math.max(dueMs, environment.clock.elapsedMs);
  }

  private moveClockTo(elapsedMs: number): void {
    const {clock} = this.system.environment;
    const durationMs = elapsedMs - clock.elapsedMs;
    if (durationMs === 0) {
      return;
    }
    this.groundTruth.recordPeriod(
      {start: clock.elapsedMs, end: elapsedMs},
      this.system.listPackagesInUse(),
      this.system.overlay.hasCoverWindow(),
    );
    clock.advanceTime(durationMs, this.isAwake());
    this.system.process?.poll.runDueChecks();
  }

  private runDueCallback(): void {
    const {backgroundWork, environment, process} = this.system;
    const {clock, systemTasks} = environment;
    if (systemTasks.getNextDueMs() <= clock.elapsedMs) {
      systemTasks.runNextTask();
    } else if (this.getNextTimerMs() <= clock.elapsedMs) {
      process?.timers.runNextTask();
    } else if (backgroundWork.getNextJobMs() <= clock.elapsedMs) {
      this.system.runMaintenanceJob();
    }
  }
}
