import {selectIsBlocked} from '../../entities/Block';
import {selectIsWatched} from '../../entities/WatchedApp';
import type {EngineState} from '../engineState';
import type {Situation} from '../situation';

export interface OverlayPlan {
  appId: string;
  /** The app has a resumed activity, so the cover window must be up. */
  needsCover: boolean;
}

function shouldBlock(
  state: EngineState,
  situation: Situation,
  packageName: string,
): boolean {
  const isInCall =
    situation.isCallActive && packageName === situation.phonePackageName;
  return (
    selectIsWatched(state, packageName) &&
    packageName !== situation.homePackageName &&
    !isInCall &&
    selectIsBlocked(state, packageName)
  );
}

/** Chooses the app that the overlay is for, or null to hide it. */
export function planOverlay(
  state: EngineState,
  situation: Situation,
  isCoverUp: boolean,
): OverlayPlan | null {
  if (
    !situation.isScreenOn ||
    !situation.hasUsageAccess ||
    !situation.hasOverlay
  ) {
    return null;
  }
  const {appId} = state.overlay;
  const blockedAppIds = situation.packagesInUse.filter(packageName =>
    shouldBlock(state, situation, packageName),
  );
  if (appId !== null && blockedAppIds.includes(appId)) {
    // After a failed query anything but our own activity may be under the window, even a call.
    const isFrontUnknown =
      situation.lastQueryOutcome === 'failed' && !situation.isActivityVisible;
    const keepsCover = isCoverUp && !isFrontUnknown;
    return {appId, needsCover: keepsCover || situation.isForegroundFresh};
  }
  if (blockedAppIds[0] !== undefined && situation.isForegroundFresh) {
    return {appId: blockedAppIds[0], needsCover: true};
  }
  // The overlay's own activity pauses the blocked app. That pause must not dismiss it.
  const isStillShown =
    appId !== null &&
    (situation.isStandalone ||
      situation.foreground.packagesBehindOverlay.includes(appId));
  return isStillShown && shouldBlock(state, situation, appId)
    ? {appId, needsCover: false}
    : null;
}
