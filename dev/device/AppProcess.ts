import type {Unsubscribe} from '../../src/shared/device';
import type {Environment} from './environment';
import {NativePoll, type PollInputs} from './NativePoll';
import {TaskQueue} from './TaskQueue';

export type SignalName = 'usage' | 'overlay';

/** One run of the app's process. Every call between the app and the phone passes through it. */
export class AppProcess {
  isAlive = true;
  /** Native timers, on `clock.awakeMs`. */
  readonly timers = new TaskQueue();
  readonly poll: NativePoll;
  private readonly listeners: Record<SignalName, Set<() => void>> = {
    usage: new Set(),
    overlay: new Set(),
  };
  private readonly environment: Environment;

  constructor(
    environment: Environment,
    pollInputs: Omit<PollInputs, 'onChange'>,
  ) {
    this.environment = environment;
    this.poll = new NativePoll(environment, {
      ...pollInputs,
      onChange: () => this.emitSignal('usage'),
    });
  }

  /** A synchronous call with no effect. */
  readValue<T>(value: T): T {
    this.environment.microtasks.recordCall();
    return value;
  }

  /** A synchronous call with an effect, which a dead process does not have. */
  runCommand(command: () => void): void {
    this.environment.microtasks.recordCall();
    if (this.isAlive) {
      command();
    }
  }

  /** An asynchronous call. Its promise never settles once the process is dead. */
  runRequest<T>(request: () => T | Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.runCommand(() => {
        new Promise<T>(resolveRequest => resolveRequest(request())).then(
          value => this.runCommand(() => resolve(value)),
          error => this.runCommand(() => reject(error)),
        );
      });
    });
  }

  /** Runs `operation` now, and withholds its result or error for `delayMs`. */
  runDelayedRequest<T>(delayMs: number, operation: () => T): Promise<T> {
    return this.runRequest(() => {
      const result = new Promise<T>(resolve => resolve(operation()));
      return delayMs > 0 ? result.finally(() => this.waitFor(delayMs)) : result;
    });
  }

  /** Runs `task` after `delayMs` of true time, unless the process has died by then. */
  scheduleTask(delayMs: number, task: () => void): void {
    const {clock, systemTasks} = this.environment;
    systemTasks.addTask(clock.elapsedMs + delayMs, () => this.runCommand(task));
  }

  /** Runs code of the app. What it throws rejects the current device action. */
  invokeCallback(callback: () => void): void {
    try {
      this.runCommand(callback);
    } catch (error) {
      this.environment.microtasks.recordUncaughtError(error);
    }
  }

  addListener(name: SignalName, listener: () => void): Unsubscribe {
    this.runCommand(() => this.listeners[name].add(listener));
    return () => this.runCommand(() => this.listeners[name].delete(listener));
  }

  /** Delivers asynchronously, as a native event does. A later subscriber misses the signal. */
  emitSignal(name: SignalName): void {
    this.environment.microtasks.recordCall();
    for (const listener of this.listeners[name]) {
      Promise.resolve().then(() => {
        if (this.listeners[name].has(listener)) {
          this.invokeCallback(listener);
        }
      });
    }
  }

  private waitFor(delayMs: number): Promise<void> {
    return new Promise(resolve => this.scheduleTask(delayMs, resolve));
  }
}
