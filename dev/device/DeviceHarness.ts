import type {
  ClockReading,
  StorageItems,
  Unsubscribe,
  UsageEvent,
} from '../../src/shared/device';
import {sumIntervals, type Interval} from '../../src/shared/lib/time/intervals';
import {AndroidSystem, type ApplicationStart} from './AndroidSystem';
import {readDeviceState, type DeviceState} from './deviceState';
import {EventLoop} from './EventLoop';
import type {Faults} from './faults';
import type {Measurements} from './measurements';
import type {SimulatedDeviceOptions} from './options';
import type {KillTiming} from './SimulatedStorage';
import type {RecordedEvent} from './UsageHistory';

export interface AppSession {
  packageName: string;
  /** Wall-clock epoch time. */
  startMs: number;
  durationMs: number;
}

function createSessionEvents(session: AppSession): UsageEvent[] {
  const {packageName, startMs, durationMs} = session;
  const activity = {packageName, className: `${packageName}.MainActivity`};
  return [
    {...activity, type: 'resumed', timestampMs: startMs},
    {...activity, type: 'paused', timestampMs: startMs + durationMs},
    {...activity, type: 'stopped', timestampMs: startMs + durationMs},
  ];
}

/** The synchronous half of `SimulatedDevice`: set-up, fault injection and inspection. */
export class DeviceHarness {
  readonly measurements: Readonly<Measurements>;
  protected readonly system: AndroidSystem;
  protected readonly eventLoop: EventLoop;
  private readonly observers = new Set<() => void>();
  private state: DeviceState | null = null;

  constructor(options: SimulatedDeviceOptions) {
    this.system = new AndroidSystem(options, () => this.notifyObservers());
    this.eventLoop = new EventLoop(this.system);
    this.measurements = this.system.environment.measurements;
  }

  /** Registers what runs at each process start. It does not start the process. */
  installApplication(start: ApplicationStart): void {
    this.system.startApplication = start;
  }

  /** Calls `listener` after each action, and whenever the app changes what the phone shows. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.observers.add(listener);
    return () => this.observers.delete(listener);
  };

  /** Returns the same object until the next notification, as `useSyncExternalStore` requires. */
  readonly getState = (): DeviceState => {
    this.state ??= readDeviceState(this.system);
    return this.state;
  };

  setFaults(faults: Partial<Faults>): void {
    Object.assign(this.system.environment.faults, faults);
    this.notifyObservers();
  }

  /** Kills the process at the `writeNumber`th write or removal from now, counted from 1. */
  killProcessAtWrite(writeNumber: number, timing: KillTiming): void {
    this.system.storage.killProcessAtWrite(writeNumber, timing);
  }

  /** The next time picker closes at once with `time` ("HH:mm"), or is dismissed for null. */
  queueTimePickerAnswer(time: string | null): void {
    this.system.timePicker.queueAnswer(time);
  }

  /** Adds past events. They send no signal and are not part of `getUsedMs`. */
  seedUsageEvents(events: readonly UsageEvent[]): void {
    this.system.history.seedEvents(events);
  }

  seedAppSessions(sessions: readonly AppSession[]): void {
    this.seedUsageEvents(sessions.flatMap(createSessionEvents));
  }

  getStorageItems(): StorageItems {
    return this.system.storage.getItems();
  }

  /** Changes the stored data behind the app's back. A null value removes the key. */
  editStorageItems(items: Record<string, string | null>): void {
    this.system.storage.editItems(items);
  }

  /** True time since the simulation started, whatever happened to the clock or the power. */
  getElapsedMs(): number {
    return this.system.environment.clock.elapsedMs;
  }

  /** Unlike `getState().clock`, this is also current in the middle of `advanceTime`. */
  readClock(): ClockReading {
    return this.system.environment.clock.readClock();
  }

  getWallMs(): number {
    return this.system.environment.clock.getWallMs();
  }

  /** Converts a local time in the current time zone to epoch time. */
  parseLocalTime(localTime: string): number {
    return this.system.environment.clock.timeZone.parseLocalTime(localTime);
  }

  /** Ground truth: resumed, on a lit and unlocked screen, and neither covered nor a tile in Recents. */
  listPackagesInUse(): string[] {
    return this.system.listPackagesInUse();
  }

  /** Ground truth: the total time for which `listPackagesInUse` has held `packageName`. */
  getUsedMs(packageName: string): number {
    return sumIntervals(this.getUseIntervals(packageName));
  }

  /** Ground truth: when `listPackagesInUse` held `packageName`, in true elapsed time. */
  getUseIntervals(packageName: string): readonly Interval[] {
    return this.eventLoop.groundTruth.getUseIntervals(packageName);
  }

  /** Ground truth: when the cover window was added, whether or not Android showed it. */
  getCoverIntervals(): readonly Interval[] {
    return this.eventLoop.groundTruth.coverIntervals;
  }

  /** Ground truth: every event, with the time at which it became or will become readable. */
  getRecordedEvents(): readonly RecordedEvent[] {
    return this.system.history.getRecords();
  }

  private notifyObservers(): void {
    this.state = null;
    this.observers.forEach(listener => listener());
  }
}
