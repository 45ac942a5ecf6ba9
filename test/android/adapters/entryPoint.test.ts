import {
  nativeClock,
  nativeOverlayHost,
  nativeScheduler,
  nativeStorage,
  nativeUsageSource,
} from './fakeNativeModules';
import {AppRegistry} from 'react-native';

const LOAD_TIMEOUT_MS = 180_000;

const errors: unknown[] = [];

function arrangeFreshInstall() {
  nativeClock.readClock.mockReturnValue({
    wallMs: Date.parse('2026-03-02T12:00:00Z'),
    monotonicMs: 60_000,
    bootCount: 1,
    isAutomaticTime: true,
    is24HourFormat: true,
  });
  nativeClock.getUtcOffsetMin.mockReturnValue(0);
  nativeUsageSource.hasUsageAccess.mockReturnValue(true);
  nativeUsageSource.hasOverlay.mockReturnValue(true);
  nativeUsageSource.listLaunchableApps.mockResolvedValue([]);
  nativeUsageSource.getForegroundEvents.mockResolvedValue([]);
  nativeUsageSource.readDeviceStatus.mockReturnValue({
    isScreenOn: false,
    isCallActive: false,
    homePackageName: 'com.example.launcher',
    phonePackageName: null,
  });
  nativeOverlayHost.readOverlayStatus.mockReturnValue({
    hasCoverWindow: false,
    isActivityVisible: false,
    isStandalone: false,
  });
  nativeStorage.getAllKeys.mockImplementation(callback => callback(null, []));
  nativeStorage.multiGet.mockImplementation((_keys, callback) => callback(null, []));
  nativeStorage.multiSet.mockImplementation((_entries, callback) => callback());
}

/** Loads index.js as the 15-minute job does: with no root mounted and JavaScript timers frozen. */
async function startFromMaintenanceTask() {
  const taskFinished = new Promise(resolve =>
    nativeScheduler.finishMaintenanceTask.mockImplementation(resolve),
  );
  nativeScheduler.claimMaintenanceTask.mockReturnValueOnce(true);
  // On the phone, these are microtasks and go on running.
  jest.useFakeTimers({doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick']});
  require('../../../index');
  await taskFinished;
}

beforeAll(async () => {
  jest.spyOn(console, 'error').mockImplementation(error => errors.push(error));
  arrangeFreshInstall();
  await startFromMaintenanceTask();
}, LOAD_TIMEOUT_MS);

it('finishes a task that started the process, with no error', () => {
  expect(errors).toEqual([]);
});

it('registers both roots', () => {
  expect(AppRegistry.getAppKeys()).toEqual(
    expect.arrayContaining(['BlockerQuests', 'BlockerQuestsOverlay']),
  );
});
