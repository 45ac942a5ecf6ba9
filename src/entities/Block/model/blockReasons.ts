import {
  DAY_MS,
  getDate,
  getMinuteOfWeek,
  getStartOfDay,
  MINUTE_MS,
  type LocalTime,
} from '../../../shared/lib/time';
import {getUsedMs} from '../../DailyUsage';
import {getCurfewPhase, selectRule} from '../../Rule';
import {SITTING_TIMEOUT_MS, type BlockReason} from '../../Sitting';
import type {BlockState} from './blockState';

export interface ActiveReason {
  reason: BlockReason;
  /** How long the reason lasts by the local clock. Infinity for a curfew that fills the week. */
  remainingMs: number;
}

function getRemainingMs(limitMin: number | null, usedMs: number): number {
  return limitMin === null ? Infinity : limitMin * MINUTE_MS - usedMs;
}

export function getSittingRemainingMs(
  state: BlockState,
  appId: string,
): number {
  return getRemainingMs(
    selectRule(state, appId).sittingLimitMin,
    state.sittings[appId]?.usedMs ?? 0,
  );
}

export function getDailyRemainingMs(
  state: BlockState,
  appId: string,
  date: string,
): number {
  return getRemainingMs(
    selectRule(state, appId).dailyCapMin,
    getUsedMs(state.dailyUsage, date, appId),
  );
}

/** The reasons that apply at `localTime`, the longest first. A tie goes to curfew, then daily cap. */
export function getActiveReasons(
  state: BlockState,
  appId: string,
  localTime: LocalTime,
): ActiveReason[] {
  const reasons: ActiveReason[] = [];
  const curfew = getCurfewPhase(
    selectRule(state, appId).curfews,
    getMinuteOfWeek(localTime),
  );
  if (curfew.isActive) {
    reasons.push({reason: 'curfew', remainingMs: curfew.remainingMs});
  }
  if (getDailyRemainingMs(state, appId, getDate(localTime)) <= 0) {
    reasons.push({
      reason: 'daily',
      remainingMs: getStartOfDay(localTime) + DAY_MS - localTime,
    });
  }
  if (getSittingRemainingMs(state, appId) <= 0) {
    reasons.push({reason: 'sitting', remainingMs: SITTING_TIMEOUT_MS});
  }
  return reasons.sort((a, b) => b.remainingMs - a.remainingMs);
}

/** The curfew or daily cap that will still block the app at `localTime`, when a lock ends. */
export function getOutlastingReason(
  state: BlockState,
  appId: string,
  localTime: LocalTime,
): ActiveReason | null {
  return (
    getActiveReasons(state, appId, localTime).find(
      ({reason}) => reason !== 'sitting',
    ) ?? null
  );
}
