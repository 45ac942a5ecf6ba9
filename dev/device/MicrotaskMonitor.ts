/**
 * The longest promise chain without a device call that a flush waits for. One engine run, with its
 * mutex and Babel's async helpers, has gaps of a few dozen turns.
 */
const IDLE_TURN_COUNT = 200;

/** Microtasks starve the event loop, so a test timeout could not end an infinite loop. */
const MAX_TURN_COUNT = 5_000_000;

/** Detects the end of the app's asynchronous work with no timer, so fake timers cannot stall it. */
export class MicrotaskMonitor {
  private callCount = 0;
  private uncaughtErrors: unknown[] = [];

  recordCall(): void {
    this.callCount += 1;
  }

  recordUncaughtError(error: unknown): void {
    this.uncaughtErrors.push(error);
  }

  /** Rejects with the first error that a callback of the app has thrown since the last flush. */
  flushMicrotasks(): Promise<void> {
    return new Promise((resolve, reject) => {
      const resolvedPromise = Promise.resolve();
      let lastCallCount = this.callCount;
      let lastCallTurn = 0;
      let turn = 0;

      const runTurn = (): void => {
        turn += 1;
        if (this.callCount !== lastCallCount) {
          lastCallCount = this.callCount;
          lastCallTurn = turn;
        }
        if (turn > MAX_TURN_COUNT) {
          reject(new Error(`The app is not idle after ${turn} microtasks`));
        } else if (turn - lastCallTurn < IDLE_TURN_COUNT) {
          resolvedPromise.then(runTurn);
        } else if (this.uncaughtErrors.length > 0) {
          reject(this.uncaughtErrors.splice(0)[0]);
        } else {
          resolve();
        }
      };
      runTurn();
    });
  }
}
