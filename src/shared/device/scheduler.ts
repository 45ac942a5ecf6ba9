import type {Unsubscribe} from './subscription';

export type TimerId = number;

export interface Scheduler {
  /** A native one-shot timer. It fires with no activity resumed, and stalls in deep sleep. */
  scheduleTimer(delayMs: number, callback: () => void): TimerId;
  cancelTimer(timerId: TimerId): void;
  /** Schedules the 15-minute task, which survives a reboot. Idempotent. */
  scheduleMaintenanceTask(): void;
  cancelMaintenanceTask(): void;
  /**
   * Sets the work of the 15-minute task. Android keeps the phone awake until the promise settles,
   * for at most 60 s. A task that started the process calls `handler` before this returns.
   */
  subscribeToMaintenanceTask(handler: () => Promise<void>): Unsubscribe;
  /**
   * Starts the foreground service, now and after each boot and update. Idempotent. Android may
   * refuse the start; `isMonitoring` tells.
   */
  startMonitoring(): void;
  stopMonitoring(): void;
  /** Whether the foreground service is running. Still false right after `startMonitoring`. */
  isMonitoring(): boolean;
  /** Opens Android's battery optimisation list. Rejects when there is no screen to open. */
  openBatterySettings(): Promise<void>;
}
