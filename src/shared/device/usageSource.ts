import type {Unsubscribe} from './subscription';

export type UsageEventType =
  | 'resumed'
  | 'paused'
  | 'stopped'
  | 'screenOn'
  | 'screenOff'
  | 'keyguardShown'
  | 'keyguardHidden'
  | 'shutdown'
  | 'startup';

export interface UsageEvent {
  type: UsageEventType;
  /** Wall-clock epoch time. */
  timestampMs: number;
  packageName: string;
  /** The activity's class. Empty for screen, keyguard and power events. */
  className: string;
}

export interface LaunchableApp {
  packageName: string;
  label: string;
  /** Null when the icon could not be drawn. The file is a cache entry that Android may evict. */
  iconUri: string | null;
  role: 'phone' | 'settings' | 'other';
}

export interface DeviceStatus {
  isScreenOn: boolean;
  /** A phone call is ringing or active. */
  isCallActive: boolean;
  homePackageName: string | null;
  phonePackageName: string | null;
}

export interface UsageSource {
  /** Excludes Blocker Quests and the current home app. Needs no permission. */
  listLaunchableApps(): Promise<LaunchableApp[]>;
  clearIconCache(): Promise<void>;
  /**
   * Returns the events in [`sinceMs`, `untilMs`), a range of at most one day, in Android's order.
   * Rejects with `PermissionDeniedError` without usage access, and with another error before the
   * first unlock.
   */
  getForegroundEvents(sinceMs: number, untilMs: number): Promise<UsageEvent[]>;
  hasUsageAccess(): boolean;
  hasOverlay(): boolean;
  readDeviceStatus(): DeviceStatus;
  /** Rejects when the phone has no settings screen to open. */
  openUsageSettings(): Promise<void>;
  /** Rejects when the phone has no settings screen to open. */
  openOverlaySettings(): Promise<void>;
  /**
   * Sets how often the native side checks for unseen events, permission changes and the start or
   * end of a call. The interval counts from the last check, so the next one may run at once.
   * Null stops the checks. None runs while the screen is off.
   */
  setPollInterval(intervalMs: number | null): void;
  /**
   * Signals whatever a check finds. Whatever the poll interval, it also signals at once when the
   * screen turns on or off, the user unlocks, the clock or time zone changes, the main activity
   * resumes, or the foreground service starts. The signal has no payload: the listener reads the
   * current state.
   */
  subscribe(listener: () => void): Unsubscribe;
}
