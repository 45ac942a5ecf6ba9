import type {UsageEventType} from '../../../shared/device';
import type {ElapsedTime} from '../../../shared/lib/time';

/** A usage event on the elapsed timeline. */
export interface ForegroundEvent {
  type: UsageEventType;
  at: ElapsedTime;
  packageName: string;
  className: string;
}

export interface ResumedActivity {
  packageName: string;
  className: string;
  resumedAt: ElapsedTime;
  /** When another app resumed later than this activity, beside it or replacing it. */
  joinedAt: ElapsedTime | null;
  /**
   * The home app resumed while this activity was resumed. Either Recents shows the activity live
   * and will return to it with no event, or its closing events were lost.
   */
  isUnderHome: boolean;
}

export interface Foreground {
  resumedActivities: readonly ResumedActivity[];
  /** Two instances can share a class, so the stop that follows a pause must close nothing. */
  pausesAwaitingStop: readonly ForegroundEvent[];
  /** The packages that closed last, at `appClosedAt`, if only the overlay has resumed since. */
  packagesBehindOverlay: readonly string[];
  appClosedAt: ElapsedTime;
  /** The time of the home app's latest pause or stop. */
  homeClosedAt: ElapsedTime;
  isScreenOn: boolean;
  isKeyguardShown: boolean;
  /** False before Android 10, which records no stops and has no live view in Recents. */
  hasStopEvents: boolean;
}

export const EMPTY_FOREGROUND: Foreground = {
  resumedActivities: [],
  pausesAwaitingStop: [],
  packagesBehindOverlay: [],
  appClosedAt: -Infinity,
  homeClosedAt: -Infinity,
  isScreenOn: true,
  isKeyguardShown: false,
  hasStopEvents: false,
};

type ActivityName = Pick<ForegroundEvent, 'packageName' | 'className'>;

export function isSameActivity(
  first: ActivityName,
  second: ActivityName,
): boolean {
  return (
    first.className === second.className &&
    first.packageName === second.packageName
  );
}

export function isHomeResumed(
  {resumedActivities}: Foreground,
  homePackageName: string | null,
): boolean {
  return resumedActivities.some(
    ({packageName}) => packageName === homePackageName,
  );
}

export function hasResumedSince(
  foreground: Foreground,
  packageName: string,
  sinceAt: ElapsedTime,
): boolean {
  return foreground.resumedActivities.some(
    activity =>
      activity.packageName === packageName && activity.resumedAt >= sinceAt,
  );
}

export function getPackagesInUse(
  foreground: Foreground,
  homePackageName: string | null,
): string[] {
  const packageNames: string[] = [];
  if (!foreground.isScreenOn || foreground.isKeyguardShown) {
    return packageNames;
  }
  const isHomeInFront = isHomeResumed(foreground, homePackageName);
  for (const {packageName, isUnderHome} of foreground.resumedActivities) {
    if (
      !(isUnderHome && isHomeInFront) &&
      !packageNames.includes(packageName)
    ) {
      packageNames.push(packageName);
    }
  }
  return packageNames;
}
