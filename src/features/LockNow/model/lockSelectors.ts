import type {EngineState} from '../../../engine';
import {selectActiveLock, selectAppLocks} from '../../../entities/Lock';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import type {ElapsedTime} from '../../../shared/lib/time';

interface ManualLockSummary {
  endsAt: ElapsedTime;
  appCount: number;
}

/** The running manual lock that ends first, among the latest one of each watched app. */
export function selectManualLockSummary(
  state: EngineState,
): ManualLockSummary | null {
  const endTimes = selectWatchedApps(state).flatMap(app => {
    const lock = selectAppLocks(state, app.id).find(
      ({reason}) => reason === 'manual',
    );
    return lock && lock.endsAt > state.time.nowAt ? [lock.endsAt] : [];
  });
  const endsAt = Math.min(...endTimes);
  const appCount = endTimes.filter(endTime => endTime === endsAt).length;
  return appCount > 0 ? {endsAt, appCount} : null;
}

/** How many of `appIds` have a running lock that ends after `endsAt`. */
export function selectLongerLockCount(
  state: EngineState,
  appIds: readonly string[],
  endsAt: ElapsedTime,
): number {
  return appIds.filter(appId => {
    const lock = selectActiveLock(state, appId);
    return lock !== null && lock.endsAt > endsAt;
  }).length;
}
