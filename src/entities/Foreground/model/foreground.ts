import {
  OVERLAY_ACTIVITY_CLASS_NAME,
  type UsageEventType,
} from '../../../shared/device';
import {MINUTE_MS, SECOND_MS, type ElapsedTime} from '../../../shared/lib/time';

/** Android stops a paused activity within seconds, or not at all while it stays visible. */
const STOP_TIMEOUT_MS = MINUTE_MS;
/** An app that is opened from the home screen resumes within this time of the home app's pause. */
const LAUNCH_TIMEOUT_MS = 3 * SECOND_MS;
/** The overlay pauses both apps of a split screen within this time. */
const SAME_SWITCH_MS = 100;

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

function isHomeResumed(
  {resumedActivities}: Foreground,
  homePackageName: string | null,
): boolean {
  return resumedActivities.some(
    ({packageName}) => packageName === homePackageName,
  );
}

/** While it is, the events of other apps come from the other pane of a split screen. */
function isOverlayResumed({resumedActivities}: Foreground): boolean {
  return resumedActivities.some(
    ({className}) => className === OVERLAY_ACTIVITY_CLASS_NAME,
  );
}

function applyResume(
  foreground: Foreground,
  event: ForegroundEvent,
  homePackageName: string | null,
): Foreground {
  const {packageName, className, at} = event;
  const {resumedActivities, packagesBehindOverlay, hasStopEvents} = foreground;
  const isOverlay = className === OVERLAY_ACTIVITY_CLASS_NAME;
  const isHome = packageName === homePackageName;
  // The home app closed a while ago and launched nothing, so Recents returned to the live apps.
  const isReturnFromHome =
    !isHomeResumed(foreground, homePackageName) &&
    at - foreground.homeClosedAt > LAUNCH_TIMEOUT_MS;
  const otherActivities = resumedActivities
    .filter(
      other =>
        !isSameActivity(other, event) &&
        (isHome ? hasStopEvents : isReturnFromHome || !other.isUnderHome),
    )
    .map(other => ({
      ...other,
      joinedAt:
        !isOverlay && other.packageName !== packageName && other.resumedAt < at
          ? at
          : other.joinedAt,
      isUnderHome: isHome && other.packageName !== homePackageName,
    }));
  // A second instance of a resumed class implies that the first has paused, and will stop.
  const isPauseMissing = resumedActivities.some(
    other =>
      isSameActivity(other, event) &&
      other.resumedAt < at &&
      !other.isUnderHome,
  );
  return {
    ...(isPauseMissing ? applyPause(foreground, event) : foreground),
    resumedActivities: [
      ...otherActivities,
      {
        packageName,
        className,
        resumedAt: at,
        joinedAt: null,
        isUnderHome: false,
      },
    ],
    packagesBehindOverlay:
      isOverlay || (!isHome && isOverlayResumed(foreground))
        ? packagesBehindOverlay
        : [],
  };
}

/** Whether `event` closes `activity` because another app replaced it, and not the overlay. */
function isReplaced(
  {isUnderHome, joinedAt}: ResumedActivity,
  event: ForegroundEvent,
): boolean {
  // The pause of a switch can be swapped with its resume, or be missing before the stop.
  return (
    isUnderHome ||
    (joinedAt !== null && (event.type === 'stopped' || event.at === joinedAt))
  );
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
  const resumedActivities = foreground.resumedActivities.filter(
    resumed => resumed !== activity,
  );
  if (
    event.className === OVERLAY_ACTIVITY_CLASS_NAME ||
    isReplaced(activity, event)
  ) {
    return {...foreground, resumedActivities};
  }
  // An app that closed earlier had left the split screen before the overlay came.
  const isSameSwitch = event.at - foreground.appClosedAt <= SAME_SWITCH_MS;
  const earlierPackages =
    isSameSwitch || isOverlayResumed(foreground)
      ? foreground.packagesBehindOverlay
      : [];
  return {
    ...foreground,
    resumedActivities,
    packagesBehindOverlay: earlierPackages.includes(event.packageName)
      ? earlierPackages
      : [...earlierPackages, event.packageName],
    appClosedAt: event.at,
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
  const homeClosedAt =
    event.packageName === homePackageName ? event.at : foreground.homeClosedAt;
  switch (event.type) {
    case 'resumed':
      return applyResume(foreground, event, homePackageName);
    case 'paused':
      return {...applyPause(foreground, event), homeClosedAt};
    case 'stopped':
      return {
        ...applyStop(foreground, event),
        homeClosedAt,
        hasStopEvents: true,
      };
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
      return {...EMPTY_FOREGROUND, hasStopEvents: foreground.hasStopEvents};
  }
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
