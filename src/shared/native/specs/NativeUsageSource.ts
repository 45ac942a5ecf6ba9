import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

// Codegen cannot follow imports, so each spec repeats the records of `shared/device`.

type UsageEvent = {
  type:
    | 'resumed'
    | 'paused'
    | 'stopped'
    | 'screenOn'
    | 'screenOff'
    | 'keyguardShown'
    | 'keyguardHidden'
    | 'shutdown'
    | 'startup';
  timestampMs: number;
  packageName: string;
  className: string;
};

type LaunchableApp = {
  packageName: string;
  label: string;
  iconUri: string | null;
  role: 'phone' | 'settings' | 'other';
};

type DeviceStatus = {
  isScreenOn: boolean;
  isCallActive: boolean;
  homePackageName: string | null;
  phonePackageName: string | null;
};

export interface Spec extends TurboModule {
  listLaunchableApps(): Promise<LaunchableApp[]>;
  clearIconCache(): Promise<void>;
  getForegroundEvents(sinceMs: number, untilMs: number): Promise<UsageEvent[]>;
  hasUsageAccess(): boolean;
  hasOverlay(): boolean;
  readDeviceStatus(): DeviceStatus;
  openUsageSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
  setPollInterval(intervalMs: number | null): void;
  readonly onDeviceChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UsageSource');
