import type {Environment} from './environment';

export interface PollInputs {
  /** Returns a value that differs whenever a permission or the call state differs. */
  readStatusKey: () => string;
  canReadEvents: () => boolean;
  onChange: () => void;
}

/** The Kotlin poll of one process. Checks that would find nothing are counted, not run. */
export class NativePoll {
  private intervalMs: number | null = null;
  private isScreenOn = true;
  private nextCheckMs = Infinity;
  private unseenEventTimesMs: number[] = [];
  private seenStatusKey: string;
  private readonly environment: Environment;
  private readonly inputs: PollInputs;

  constructor(environment: Environment, inputs: PollInputs) {
    this.environment = environment;
    this.inputs = inputs;
    this.seenStatusKey = inputs.readStatusKey();
  }

  setIntervalMs(intervalMs: number | null): void {
    if (intervalMs !== null && !(intervalMs > 0)) {
      throw new RangeError(`intervalMs must be positive: ${intervalMs}`);
    }
    if (intervalMs !== this.intervalMs) {
      this.intervalMs = intervalMs;
      this.restartPhase();
    }
  }

  getIntervalMs(): number | null {
    return this.intervalMs;
  }

  setScreenOn(isScreenOn: boolean): void {
    if (isScreenOn !== this.isScreenOn) {
      this.isScreenOn = isScreenOn;
      this.restartPhase();
    }
  }

  addUnseenEvent(readableAtMs: number): void {
    const {elapsedMs} = this.environment.clock;
    // One check finds all events that are readable by now, so one entry stands for them.
    const isRedundant =
      readableAtMs <= elapsedMs &&
      this.unseenEventTimesMs.some(timeMs => timeMs <= elapsedMs);
    if (!isRedundant) {
      this.unseenEventTimesMs.push(readableAtMs);
    }
  }

  /** Returns the time of the next check that will find something. */
  getNextSignalMs(): number {
    if (this.intervalMs === null || !this.isScreenOn) {
      return Infinity;
    }
    if (this.inputs.readStatusKey() !== this.seenStatusKey) {
      return this.nextCheckMs;
    }
    const waitMs = this.getFirstReadableMs() - this.nextCheckMs;
    const skippedCount = Math.max(0, Math.ceil(waitMs / this.intervalMs));
    return this.nextCheckMs + skippedCount * this.intervalMs;
  }

  /** Runs the checks up to now. The clock must not have passed `getNextSignalMs()`. */
  runDueChecks(): void {
    const {clock, measurements} = this.environment;
    if (this.intervalMs === null || this.nextCheckMs > clock.elapsedMs) {
      return;
    }
    const hasFoundChange = this.getNextSignalMs() <= clock.elapsedMs;
    const checkCount =
      Math.floor((clock.elapsedMs - this.nextCheckMs) / this.intervalMs) + 1;
    measurements.nativeQueryCount += checkCount;
    this.nextCheckMs += checkCount * this.intervalMs;
    if (hasFoundChange) {
      this.seenStatusKey = this.inputs.readStatusKey();
      this.unseenEventTimesMs = this.unseenEventTimesMs.filter(
        timeMs => timeMs > clock.elapsedMs,
      );
      this.inputs.onChange();
    }
  }

  private getFirstReadableMs(): number {
    return this.inputs.canReadEvents()
      ? Math.min(...this.unseenEventTimesMs)
      : Infinity;
  }

  private restartPhase(): void {
    this.nextCheckMs =
      this.intervalMs !== null && this.isScreenOn
        ? this.environment.clock.elapsedMs + this.intervalMs
        : Infinity;
  }
}
