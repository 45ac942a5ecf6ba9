import {selectAllowanceMs} from '../../entities/Block';
import {getCurfewPhase, selectAllCurfews} from '../../entities/Rule';
import {selectWatchedApps} from '../../entities/WatchedApp';
import {getMinuteOfWeek, SECOND_MS} from '../../shared/lib/time';
import type {EngineState} from '../engineState';
import type {Situation} from '../situation';

export const IDLE_POLL_INTERVAL_MS = 5 * SECOND_MS;

const HOME_POLL_INTERVAL_MS = 100;
const APP_POLL_INTERVAL_MS = 500;
/** With less left, an app could pass its limit before an idle poll found it open. */
const LOW_ALLOWANCE_MS = 10 * SECOND_MS;

/** Must agree with `selectAppStatus`, which is too slow to call for each of 200 apps at every run. */
function isAnyAppBlockedOrNearLimit(state: EngineState): boolean {
  const {locks, sittings, time} = state;
  return (
    locks.some(lock => lock.endsAt > time.nowAt) ||
    getCurfewPhase(selectAllCurfews(state), getMinuteOfWeek(time.localTime))
      .isActive ||
    selectWatchedApps(state).some(
      ({id}) =>
        sittings[id]?.block || selectAllowanceMs(state, id) < LOW_ALLOWANCE_MS,
    )
  );
}

/** How often the native side checks for new events. Null for never. */
export function getPollIntervalMs(
  state: EngineState,
  situation: Situation,
): number | null {
  if (!situation.isScreenOn || selectWatchedApps(state).length === 0) {
    return null;
  }
  const needsFastDetection =
    situation.hasUsageAccess &&
    situation.hasOverlay &&
    isAnyAppBlockedOrNearLimit(state);
  if (!needsFastDetection) {
    return IDLE_POLL_INTERVAL_MS;
  }
  const isHomeInFront = situation.packagesInUse.every(
    packageName => packageName === situation.homePackageName,
  );
  return isHomeInFront ? HOME_POLL_INTERVAL_MS : APP_POLL_INTERVAL_MS;
}
