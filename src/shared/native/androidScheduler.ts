import type {Scheduler, TimerId, Unsubscribe} from '../device';
import NativeScheduler from './specs/NativeScheduler';

function subscribeToMaintenanceTask(handler: () => Promise<void>): Unsubscribe {
  async function runUnclaimedTask(): Promise<void> {
    if (!NativeScheduler.claimMaintenanceTask()) {
      return;
    }
    try {
      await handler();
    } catch (error) {
      console.error('The maintenance task failed.', error);
    }
    NativeScheduler.finishMaintenanceTask();
  }

  const subscription =
    NativeScheduler.onMaintenanceTaskStarted(runUnclaimedTask);
  // A task that started the process emitted its event before this subscription existed.
  runUnclaimedTask();
  return () => subscription.remove();
}

export function createAndroidScheduler(): Scheduler {
  const timerCallbacks = new Map<TimerId, () => void>();
  let lastTimerId = 0;

  NativeScheduler.onTimerFired(timerId => {
    // There is no callback if the timer was cancelled while its event was queued.
    const callback = timerCallbacks.get(timerId);
    timerCallbacks.delete(timerId);
    callback?.();
  });

  return {
    scheduleTimer(delayMs, callback) {
      lastTimerId += 1;
      timerCallbacks.set(lastTimerId, callback);
      NativeScheduler.scheduleTimer(lastTimerId, Math.ceil(delayMs));
      return lastTimerId;
    },
    cancelTimer(timerId) {
      if (timerCallbacks.delete(timerId)) {
        NativeScheduler.cancelTimer(timerId);
      }
    },
    scheduleMaintenanceTask: () => NativeScheduler.scheduleMaintenanceTask(),
    cancelMaintenanceTask: () => NativeScheduler.cancelMaintenanceTask(),
    subscribeToMaintenanceTask,
    startMonitoring: () => NativeScheduler.startMonitoring(),
    stopMonitoring: () => NativeScheduler.stopMonitoring(),
    isMonitoring: () => NativeScheduler.isMonitoring(),
    openBatterySettings: () => NativeScheduler.openBatterySettings(),
  };
}
