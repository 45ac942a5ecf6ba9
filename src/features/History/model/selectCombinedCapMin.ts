import {selectRule, type Rules} from '../../../entities/Rule';
import {MINUTES_PER_DAY} from '../../../shared/lib/time';

/** The sum of the daily caps. Null when it limits nothing: an app has no cap, or it exceeds a day. */
export function selectCombinedCapMin(
  state: {rules: Rules},
  appIds: readonly string[],
): number | null {
  const totalMin = appIds.reduce(
    (total, appId) =>
      total + (selectRule(state, appId).dailyCapMin ?? Infinity),
    0,
  );
  return totalMin <= MINUTES_PER_DAY ? totalMin : null;
}
