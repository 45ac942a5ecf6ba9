import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** `timerId` and `delayMs` are integers, and `timerId` is positive. */
  scheduleTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  scheduleMaintenanceTask(): void;
  cancelMaintenanceTask(): void;
  /** Returns true once for each run of the task. The caller must then finish that run. */
  claimMaintenanceTask(): boolean;
  finishMaintenanceTask(): void;
  startMonitoring(): void;
  stopMonitoring(): void;
  isMonitoring(): boolean;
  openBatterySettings(): Promise<void>;
  /** The payload is the `timerId`. */
  readonly onTimerFired: CodegenTypes.EventEmitter<number>;
  readonly onMaintenanceTaskStarted: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Scheduler');
