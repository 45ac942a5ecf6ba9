import {
  clipIntervals,
  DAY_MS,
  splitByDate,
  sumIntervals,
} from '../../../shared/lib/time';
import {adjustDailyUse, getUsedMs} from '../../DailyUsage';
import type {WatchedApp} from '../../WatchedApp';
import type {UsageReading, UsageState} from './usageReading';

/**
 * Credits an app with its use between midnight and the start of its unsettled time: the moment it
 * was added or, after a date's record was unreadable, the checkpoint.
 */
export function backfillUse<State extends UsageState>(
  state: State,
  app: WatchedApp,
  reading: UsageReading,
): State {
  const nextState = {
    ...state,
    watchedApps: {
      ...state.watchedApps,
      [app.id]: {...app, needsBackfill: false},
    },
  };
  const untilAt = Math.max(app.addedAt, state.checkpoint.settledAt);
  // A date lasts up to 25 hours.
  const day = splitByDate(reading.calendar, {
    start: untilAt - 2 * DAY_MS,
    end: untilAt,
  }).pop();
  if (!day || (untilAt === app.addedAt && day.date !== app.addedDate)) {
    return nextState;
  }
  const historyMs = sumIntervals(
    clipIntervals(reading.useIntervals.get(app.id) ?? [], day),
  );
  // An app that is added again has part of this use stored already.
  const durationMs = Math.max(
    0,
    historyMs - getUsedMs(state.dailyUsage, day.date, app.id),
  );
  const use = {
    date: day.date,
    appId: app.id,
    durationMs,
    updatedAt: untilAt,
  };
  return {...nextState, dailyUsage: adjustDailyUse(state.dailyUsage, use)};
}
