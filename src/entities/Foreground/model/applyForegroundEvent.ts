import {OVERLAY_ACTIVITY_CLASS_NAME} from '../../../shared/device';
import {MINUTE_MS, SECOND_MS, type ElapsedTime} from '../../../shared/lib/time';
import {
  EMPTY_FOREGROUND,
  isHomeResumed,
  isSameActivity,
  type Foreground,
  type ForegroundEvent,
  type ResumedActivity,
} from './foreground';

/** Android stops a paused activity within seconds, or not at all while it stays visible. */
const STOP_TIMEOUT_MS = MINUTE_MS;
/** An app that is opened from the home screen resumes within this time of the home app's pause. */
const LAUNCH_TIMEOUT_MS = 3 * SECOND_MS;
/** The overlay pauses both apps of a split screen within this time. */
const SAME_SWITCH_MS = 100;

/** Whether the overlay was already in front at `at`, so that an event then comes from the other pane. */
function isOverlayInPane(
  {resumedActivities}: Foreground,
  at: ElapsedTime,
): boolean {
  return resumedActivities.some(
    ({className, resumedAt}) =>
      className === OVERLAY_ACTIVITY_CLASS_NAME &&
      at - resumedAt > SAME_SWITCH_MS,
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
      isOverlay || (!isHome && isOverlayInPane(foreground, at))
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
  const isOverlay = event.className === OVERLAY_ACTIVITY_CLASS_NAME;
  if (isOverlay && isReplaced(activity, event)) {
    // The app that seemed to be in the other pane has replaced the overlay.
    return {...foreground, resumedActivities, packagesBehindOverlay: []};
  }
  if (isOverlay || isReplaced(activity, event)) {
    return {...foreground, resumedActivities};
  }
  // An app that closed earlier had left the split screen before the overlay came.
  const isSameSwitch = event.at - foreground.appClosedAt <= SAME_SWITCH_MS;
  const earlierPackages =
    isSameSwitch || isOverlayInPane(foreground, event.at)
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
  return {
    ...(matchingPause ? foreground : removeActivity(foreground, event)),
    pausesAwaitingStop: pausesAwaitingStop.filter(
      pause => pause !== matchingPause,
    ),
    hasStopEvents: true,
  };
}

function recordHomeClose(
  foreground: Foreground,
  event: ForegroundEvent,
  homePackageName: string | null,
): Foreground {
  return event.packageName === homePackageName
    ? {...foreground, homeClosedAt: event.at}
    : foreground;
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
      return applyPause(
        recordHomeClose(foreground, event, homePackageName),
        event,
      );
    case 'stopped':
      return applyStop(
        recordHomeClose(foreground, event, homePackageName),
        event,
      );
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
