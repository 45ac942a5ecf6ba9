// Import this before an adapter: specs and libraries look up their native modules when they load.
import {NativeModules} from 'react-native';

/** Stands in for a codegen event emitter. `emitEvent` plays the Kotlin side. */
function createEventEmitter() {
  const listeners = new Set<(payload: unknown) => void>();
  function addListener(listener: (payload: unknown) => void) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  }
  afterEach(() => listeners.clear());
  return Object.assign(addListener, {
    emitEvent: (payload: unknown = null) =>
      listeners.forEach(listener => listener(payload)),
  });
}

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), {code});
}

export const nativeUsageSource = {
  listLaunchableApps: jest.fn(),
  getForegroundEvents: jest.fn(),
  hasUsageAccess: jest.fn(),
  hasOverlay: jest.fn(),
  readDeviceStatus: jest.fn(),
  setPollInterval: jest.fn(),
  onDeviceChanged: createEventEmitter(),
};

export const nativeOverlayHost = {
  showBlockOverlay: jest.fn(),
  openStandaloneOverlay: jest.fn(),
  hideCoverWindow: jest.fn(),
  hideBlockOverlay: jest.fn(),
  readOverlayStatus: jest.fn(),
  onOverlayChanged: createEventEmitter(),
};

export const nativeScheduler = {
  scheduleTimer: jest.fn(),
  cancelTimer: jest.fn(),
  cancelMaintenanceTask: jest.fn(),
  claimMaintenanceTask: jest.fn(),
  finishMaintenanceTask: jest.fn(),
  stopMonitoring: jest.fn(),
  isMonitoring: jest.fn(),
  onTimerFired: createEventEmitter(),
  onMaintenanceTaskStarted: createEventEmitter(),
};

export const nativeClock = {readClock: jest.fn(), getUtcOffsetMin: jest.fn()};

export const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  openNotificationSettings: jest.fn(),
};

export const nativeStorage = {getAllKeys: jest.fn(), multiGet: jest.fn(), multiSet: jest.fn(), multiRemove: jest.fn()};
export const nativeTimePicker = {open: jest.fn()};
export const nativeHaptics = {trigger: jest.fn()};

const fakeModules = {
  UsageSource: nativeUsageSource,
  OverlayHost: nativeOverlayHost,
  Scheduler: nativeScheduler,
  Clock: nativeClock,
  NotifeeApiModule: nativeNotifee,
  RNCAsyncStorage: nativeStorage,
  RNCTimePicker: nativeTimePicker,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNHapticFeedback: nativeHaptics,
};

Object.assign(NativeModules, fakeModules);

afterEach(() => {
  Object.values(fakeModules)
    .flatMap(Object.values)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset());
});
