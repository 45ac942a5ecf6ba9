import type {Foreground} from '../entities/Foreground';
import type {DeviceStatus, OverlayStatus} from '../shared/device';
import type {Calendar} from '../shared/lib/time';
import type {QueryOutcome} from './usage/UsageMonitor';

/** What one run knows about the phone. */
export interface Situation extends DeviceStatus, OverlayStatus {
  calendar: Calendar;
  /** As of the last successful query. */
  packagesInUse: readonly string[];
  foreground: Foreground;
  lastQueryOutcome: QueryOutcome;
  /** This run follows a prompt answer, so `packagesInUse` is safe to cover. */
  isForegroundFresh: boolean;
  hasUsageAccess: boolean;
  hasOverlay: boolean;
}
