import {MINUTE_MS} from '../../../shared/lib/time';
import type {CurrentTime} from '../../Time';
import {getUsedMs, type DailyUsage} from './dailyUsage';

/** Rounded down, so that a subscriber re-renders once a minute and never shows a cap as reached early. */
export function selectTodayUsedMin(
  state: {dailyUsage: DailyUsage; time: CurrentTime},
  appId: string,
): number {
  return Math.floor(
    getUsedMs(state.dailyUsage, state.time.date, appId) / MINUTE_MS,
  );
}
