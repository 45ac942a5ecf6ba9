import {selectPendingChanges} from '../../entities/PendingChange';
import {selectWatchedApps} from '../../entities/WatchedApp';
import type {DeviceServices, TimerId} from '../../shared/device';
import type {EngineState} from '../engineState';
import {IDLE_POLL_INTERVAL_MS} from './getPollIntervalMs';

/** Owns everything that wakes the engine: the deadline timer, the native poll, the service and the task. */
export class WakeUpScheduler {
  private timerId: TimerId | null = null;
  private isRetryScheduled = false;
  // Undefined until the first run, which must always tell the native side.
  private pollIntervalMs: number | null | undefined;
  private needsService: boolean | undefined;
  private needsTask: boolean | undefined;

  constructor(
    private readonly device: DeviceServices,
    private readonly onTimer: () => void,
  ) {}

  /** Replaces the deadline timer. Null cancels it. */
  setTimer(delayMs: number | null): void {
    const {scheduler} = this.device;
    const previousId = this.timerId;
    this.timerId =
      delayMs === null
        ? null
        : scheduler.scheduleTimer(Math.max(1, delayMs), this.onTimer);
    if (previousId !== null) {
      scheduler.cancelTimer(previousId);
    }
  }

  /** Wakes the engine 5 s after an error, whatever becomes of the deadline timer. */
  scheduleRetry(): void {
    if (this.isRetryScheduled) {
      return;
    }
    this.device.scheduler.scheduleTimer(IDLE_POLL_INTERVAL_MS, () => {
      this.isRetryScheduled = false;
      this.onTimer();
    });
    this.isRetryScheduled = true;
  }

  setPollInterval(intervalMs: number | null): void {
    if (intervalMs !== this.pollIntervalMs) {
      this.device.usageSource.setPollInterval(intervalMs);
      this.pollIntervalMs = intervalMs;
    }
  }

  updateBackgroundWork(state: EngineState): void {
    const {scheduler} = this.device;
    const needsService = selectWatchedApps(state).length > 0;
    // Android can refuse or stop the service, so each run tries again until it is running.
    if (needsService && !(this.needsService && scheduler.isMonitoring())) {
      scheduler.startMonitoring();
    } else if (!needsService && this.needsService !== false) {
      scheduler.stopMonitoring();
    }
    this.needsService = needsService;

    const needsTask = needsService || selectPendingChanges(state).length > 0;
    if (needsTask && !this.needsTask) {
      scheduler.scheduleMaintenanceTask();
    } else if (!needsTask && this.needsTask !== false) {
      scheduler.cancelMaintenanceTask();
    }
    this.needsTask = needsTask;
  }
}
