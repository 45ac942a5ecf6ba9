import type {UsageSource} from '../device';
import {rethrowNativeError} from './errors';
import NativeUsageSource from './specs/NativeUsageSource';

export function createAndroidUsageSource(): UsageSource {
  return {
    listLaunchableApps: () => NativeUsageSource.listLaunchableApps(),
    clearIconCache: () => NativeUsageSource.clearIconCache(),
    getForegroundEvents: (sinceMs, untilMs) =>
      NativeUsageSource.getForegroundEvents(sinceMs, untilMs).catch(
        rethrowNativeError,
      ),
    hasUsageAccess: () => NativeUsageSource.hasUsageAccess(),
    hasOverlay: () => NativeUsageSource.hasOverlay(),
    readDeviceStatus: () => NativeUsageSource.readDeviceStatus(),
    openUsageSettings: () => NativeUsageSource.openUsageSettings(),
    openOverlaySettings: () => NativeUsageSource.openOverlaySettings(),
    setPollInterval: intervalMs =>
      NativeUsageSource.setPollInterval(intervalMs),
    subscribe(listener) {
      const subscription = NativeUsageSource.onDeviceChanged(() => listener());
      return () => subscription.remove();
    },
  };
}
