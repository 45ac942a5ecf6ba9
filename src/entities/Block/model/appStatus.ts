import {getMinuteOfWeek} from '../../../shared/lib/time';
import {getDayUsage} from '../../DailyUsage';
import {selectActiveLock} from '../../Lock';
import {getCurfewPhase, selectRule} from '../../Rule';
import {getDailyRemainingMs, getSittingRemainingMs} from './blockReasons';
import type {BlockState} from './blockState';

export type AppStatus = 'locked' | 'curfew' | 'limitReached' | 'free';

function isInCurfew(state: BlockState, appId: string): boolean {
  return getCurfewPhase(
    selectRule(state, appId).curfews,
    getMinuteOfWeek(state.time.localTime),
  ).isActive;
}

/** The use left before the extension runs out or, with none running, before a limit is reached. */
export function selectAllowanceMs(state: BlockState, appId: string): number {
  const extension = state.sittings[appId]?.extension;
  return (
    extension?.remainingMs ??
    Math.min(
      getSittingRemainingMs(state, appId),
      getDailyRemainingMs(state, appId, state.time.date),
    )
  );
}

export function selectAppStatus(state: BlockState, appId: string): AppStatus {
  if (selectActiveLock(state, appId)) {
    return 'locked';
  }
  if (isInCurfew(state, appId)) {
    return 'curfew';
  }
  return state.sittings[appId]?.block || selectAllowanceMs(state, appId) <= 0
    ? 'limitReached'
    : 'free';
}

export function selectIsBlocked(state: BlockState, appId: string): boolean {
  return selectAppStatus(state, appId) !== 'free';
}

export function selectIsCapUsedUp(state: BlockState, appId: string): boolean {
  return getDailyRemainingMs(state, appId, state.time.date) <= 0;
}

export function selectCanExtend(state: BlockState, appId: string): boolean {
  const sitting = state.sittings[appId];
  const hadExtensionPastCap = getDayUsage(
    state.dailyUsage,
    state.time.date,
  ).extendedAppIds.includes(appId);
  return (
    sitting?.block?.step === 'limitReached' &&
    !sitting.extensionUsed &&
    selectAppStatus(state, appId) === 'limitReached' &&
    !(hadExtensionPastCap && selectIsCapUsedUp(state, appId))
  );
}
