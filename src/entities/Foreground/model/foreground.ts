import {
  OVERLAY_ACTIVITY_CLASS_NAME,
  type UsageEventType,
} from '../../../shared/device';
import {MINUTE_MS, type ElapsedTime} from '../../../shared/lib/time';

/** Android stops a paused activity within seconds, or not at all while it stays visible. */
const STOP_TIMEOUT_MS = MINUTE_MS;

/** A usage event on the elapsed timeline. */
export interface ForegroundEvent {
  type: UsageEventType;
  at: ElapsedTime;
  packageName: string;
  className: string;
}

interface ResumedActivity {
  packageName: string;
  className: string;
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
  /** The packages that paused since an activity other than the overlay last resumed. */
  packagesBehindOverlay: readonly string[];
  isScreenOn: boolean;
  isKeyguardShown: boolean;
}

export const EMPTY_FOREGROUND: Foreground = {
  resumedActivities: [],
  pausesAwaitingStop: [],
  packagesBehindOverlay: [],
  isScreenOn: true,
  isKeyguardShown: false,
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

function applyResume(
  foreground: Foreground,
  event: ForegroundEvent,
  homePackageName: string | null,
): Foreground {
  const {packageName, className} = event;
  const {resumedActivities, packagesBehindOverlay} = foreground;
  const isHome = packageName === homePackageName;
  const isReturnFromHome = resumedActivities.some(
    other => other.isUnderHome && other.packageName === packageName,
  );
  const otherActivities = resumedActivities
    .filter(
      other =>
        !isSameActivity(other, event) &&
        (isHome || isReturnFromHome || !other.isUnderHome),
    )
    .map(other => ({
      ...other,
      isUnderHome: isHome && other.packageName !== homePackageName,
    }));
  return {
    ...foreground,
    resumedActivities: [
      ...otherActivities,
      {packageName, className, isUnderHome: false},
    ],
    packagesBehindOverlay:
      className === OVERLAY_ACTIVITY_CLASS_NAME ? packagesBehindOverlay : [],
  };
}

function removeActivity(
  foreground: Foreground,
  event: ForegroundEvent,
): Foreground {
  const activity = foreground.resumedActivities.find(resumed =>
    isSameActivity(resumed, event),
  );
  if (!activity) {
    return foreground;
  }
  const {resumedActivities, packagesBehindOverlay} = foreground;
  return {
    ...foreground,
    resumedActivities: resumedActivities.filter(
      resumed => resumed !== activity,
    ),
    packagesBehindOverlay: activity.isUnderHome
      ? packagesBehindOverlay
      : [...packagesBehindOverlay, event.packageName],
  };
}

function applyPause(
  foreground: Foreground,
  event: ForegroundEvent,
): Foreground {
  const recentPauses = foreground.pausesAwaitingStop.filter(
    pause => event.at - pause.at < STOP_TIMEOUT_MS,
  );
  return {
    ...removeActivity(foreground, event),
    pausesAwaitingStop: [...recentPauses, event],
  };
}

function applyStop(foreground: Foreground, event: ForegroundEvent): Foreground {
  const {pausesAwaitingStop} = foreground;
  const matchingPause = pausesAwaitingStop.find(
    pause =>
      isSameActivity(pause, event) && event.at - pause.at < STOP_TIMEOUT_MS,
  );
  return matchingPause
    ? {
        ...foreground,
        pausesAwaitingStop: pausesAwaitingStop.filter(
          pause => pause !== matchingPause,
        ),
      }
    : removeActivity(foreground, event);
}

export function applyForegroundEvent(
  foreground: Foreground,
  event: ForegroundEvent,
  homePackageName: string | null,
): Foreground {
  switch (event.type) {
    case 'resumed':
      return applyResume(foreground, event, homePackageName);
    case 'paused':
      return applyPause(foreground, event);
    case 'stopped':
      return applyStop(foreground, event);
    case 'screenOn':
      return {...foreground, isScreenOn: true};
    case 'screenOff':
      return {
        ...foreground,
        resumedActivities: [],
        packagesBehindOverlay: [],
        isScreenOn: false,
      };
    case 'keyguardShown':
      return {...foreground, isKeyguardShown: true};
    case 'keyguardHidden':
      return {...foreground, isKeyguardShown: false};
    case 'shutdown':
    case 'startup':
      return EMPTY_FOREGROUND;
  }
}

export function getPackagesInUse(
  foreground: Foreground,
  homePackageName: string | null,
): string[] {
  const packageNames: string[] = [];
  if (!foreground.isScreenOn || foreground.isKeyguardShown) {
    return packageNames;
  }
  const isHomeResumed = foreground.resumedActivities.some(
    ({packageName}) => packageName === homePackageName,
  );
  for (const {packageName, isUnderHome} of foreground.resumedActivities) {
    if (
      !(isUnderHome && isHomeResumed) &&
      !packageNames.includes(packageName)
    ) {
      packageNames.push(packageName);
    }
  }
  return packageNames;
}
