import {
  PermissionDeniedError,
  type DeviceServices,
  type LaunchableApp,
  type Scheduler,
  type UsageEvent,
  type UsageSource,
} from '../../src/shared/device';
import type {SettingsPage} from './ActivityStack';
import type {AndroidSystem} from './AndroidSystem';
import {LAUNCHER_PACKAGE_NAME} from './AppCatalog';
import type {AppProcess} from './AppProcess';
import {consumeFault} from './faults';
import {DAY_MS} from './TimeZone';

function queryEvents(
  system: AndroidSystem,
  sinceMs: number,
  untilMs: number,
): UsageEvent[] {
  const {faults, measurements, permissions} = system.environment;
  measurements.appQueryCount += 1;
  if (!(untilMs - sinceMs <= DAY_MS)) {
    throw new RangeError(
      `The range from sinceMs ${sinceMs} to untilMs ${untilMs} exceeds one day`,
    );
  }
  if (!permissions.usage) {
    throw new PermissionDeniedError('Usage access is not granted');
  }
  if (!system.screen.hasUnlockedSinceBoot) {
    throw new Error('Usage events are unavailable before the first unlock');
  }
  if (consumeFault(faults, 'failingQueryCount')) {
    throw new Error('Simulated query failure');
  }
  return system.history.queryEvents(sinceMs, untilMs);
}

function listApps({catalog, environment}: AndroidSystem): LaunchableApp[] {
  if (consumeFault(environment.faults, 'failingAppListCount')) {
    throw new Error('Simulated app list failure');
  }
  catalog.hasCachedIcons = true;
  return catalog.listApps();
}

function openSettings(system: AndroidSystem, page: SettingsPage): void {
  if (system.environment.faults.lacksSettingsScreens) {
    throw new Error(`No activity handles the ${page} settings`);
  }
  system.stack.setForeground({kind: 'settings', page});
  system.commitChanges();
}

function createUsageSource(
  system: AndroidSystem,
  process: AppProcess,
): UsageSource {
  const {faults, permissions} = system.environment;
  return {
    listLaunchableApps: () =>
      process.runDelayedRequest(faults.appListDelayMs, () => listApps(system)),
    clearIconCache: () =>
      process.runRequest(() => {
        system.catalog.hasCachedIcons = false;
      }),
    getForegroundEvents: (sinceMs, untilMs) => {
      const isDelayed =
        process.isAlive && consumeFault(faults, 'delayedQueryCount');
      return process.runDelayedRequest(
        isDelayed ? faults.queryDelayMs : 0,
        () => queryEvents(system, sinceMs, untilMs),
      );
    },
    hasUsageAccess: () => process.readValue(permissions.usage),
    hasOverlay: () => process.readValue(permissions.overlay),
    readDeviceStatus: () =>
      process.readValue({
        isScreenOn: system.screen.isOn,
        isCallActive: system.isCallActive,
        homePackageName: LAUNCHER_PACKAGE_NAME,
        phonePackageName: system.catalog.findPhonePackageName(),
      }),
    openUsageSettings: () =>
      process.runRequest(() => openSettings(system, 'usage')),
    openOverlaySettings: () =>
      process.runRequest(() => openSettings(system, 'overlay')),
    setPollInterval: intervalMs =>
      process.runCommand(() => process.poll.setIntervalMs(intervalMs)),
    subscribe: listener => process.addListener('usage', listener),
  };
}

function createScheduler(
  system: AndroidSystem,
  process: AppProcess,
): Scheduler {
  const {backgroundWork, environment} = system;
  return {
    scheduleTimer: (delayMs, callback) => {
      if (!Number.isFinite(delayMs)) {
        throw new RangeError(`delayMs must be finite: ${delayMs}`);
      }
      const dueMs = environment.clock.awakeMs + Math.max(0, Math.ceil(delayMs));
      return process.readValue(
        process.timers.addTask(dueMs, () => process.invokeCallback(callback)),
      );
    },
    cancelTimer: timerId =>
      process.runCommand(() => process.timers.removeTask(timerId)),
    scheduleMaintenanceTask: () =>
      process.runCommand(() => backgroundWork.scheduleJob()),
    cancelMaintenanceTask: () =>
      process.runCommand(() => backgroundWork.cancelJob()),
    subscribeToMaintenanceTask: handler =>
      backgroundWork.setJobHandler(process, handler),
    startMonitoring: () =>
      process.runCommand(() => backgroundWork.setMonitoringEnabled(true)),
    stopMonitoring: () =>
      process.runCommand(() => backgroundWork.setMonitoringEnabled(false)),
    isMonitoring: () => process.readValue(backgroundWork.isServiceRunning),
    openBatterySettings: () =>
      process.runRequest(() => openSettings(system, 'battery')),
  };
}

/** Builds the services of one process. They stop working when it dies. */
export function createDeviceServices(
  system: AndroidSystem,
  process: AppProcess,
): DeviceServices {
  const {appRandom, clock, measurements, notifyObservers} = system.environment;
  return {
    usageSource: createUsageSource(system, process),
    overlayHost: system.overlay.createService(process),
    scheduler: createScheduler(system, process),
    clock: {
      readClock: () => process.readValue(clock.readClock()),
      getUtcOffsetMin: epochMs => clock.timeZone.getUtcOffsetMin(epochMs),
    },
    notifier: system.notifier.createService(process),
    storage: system.storage.createService(process),
    timePicker: system.timePicker.createService(process),
    haptics: {
      triggerFeedback: feedback =>
        process.runCommand(() => {
          measurements.haptics.push(feedback);
          notifyObservers();
        }),
    },
    random: appRandom,
  };
}
