import {
  clipIntervals,
  splitByDate,
  subtractIntervals,
  sumIntervals,
  type Calendar,
  type ElapsedTime,
  type Interval,
} from '../../../shared/lib/time';
import {closeLeftSitting} from '../../Block';
import {adjustDailyUse} from '../../DailyUsage';
import {selectAppLocks} from '../../Lock';
import {
  addSittingUse,
  adjustSittingUse,
  archiveSittings,
  createSitting,
  getSittingCloseAt,
  setSitting,
  type Sitting,
} from '../../Sitting';
import type {UsageContext, UsageState} from './usageReading';

function excludeLockedTime(
  state: UsageState,
  appId: string,
  intervals: readonly Interval[],
): readonly Interval[] {
  const lockIntervals = selectAppLocks(state, appId).map(lock => ({
    start: lock.startsAt,
    end: lock.endsAt,
  }));
  return subtractIntervals(intervals, lockIntervals);
}

/** Adds `intervals` to the totals of their dates, or subtracts them if `sign` is -1. */
function adjustDailyTotals<State extends UsageState>(
  state: State,
  appId: string,
  intervals: readonly Interval[],
  calendar: Calendar,
  sign: 1 | -1,
): State {
  const first = intervals[0];
  const last = intervals[intervals.length - 1];
  if (!first || !last) {
    return state;
  }
  let {dailyUsage} = state;
  for (const day of splitByDate(calendar, {
    start: first.start,
    end: last.end,
  })) {
    const durationMs = sign * sumIntervals(clipIntervals(intervals, day));
    dailyUsage = adjustDailyUse(dailyUsage, {
      date: day.date,
      appId,
      durationMs,
      updatedAt: day.end,
    });
  }
  return {...state, dailyUsage};
}

/** Adds the leading `intervals` that arrive before `sitting` times out, and counts them. */
function continueSitting(
  sitting: Sitting,
  intervals: readonly Interval[],
): {sitting: Sitting; intervalCount: number} {
  let continuedSitting = sitting;
  let intervalCount = 0;
  for (const interval of intervals) {
    if (interval.start >= getSittingCloseAt(continuedSitting)) {
      break;
    }
    continuedSitting = addSittingUse(continuedSitting, interval);
    intervalCount += 1;
  }
  return {sitting: continuedSitting, intervalCount};
}

/** Groups `intervals` into new sittings. These have no block, so none of them leads to a lock. */
function startSittings<State extends UsageState>(
  state: State,
  appId: string,
  intervals: readonly Interval[],
  untilAt: ElapsedTime,
): State {
  const sittings: Sitting[] = [];
  for (const interval of intervals) {
    const last = sittings[sittings.length - 1];
    if (last && interval.start < getSittingCloseAt(last)) {
      sittings[sittings.length - 1] = addSittingUse(last, interval);
    } else {
      sittings.push(
        addSittingUse(createSitting(appId, interval.start), interval),
      );
    }
  }
  const last = sittings[sittings.length - 1];
  const isLastOpen =
    last &&
    untilAt < getSittingCloseAt(last) &&
    state.watchedApps[appId]?.removedAt === null;
  return isLastOpen
    ? setSitting(archiveSittings(state, sittings.slice(0, -1)), last)
    : archiveSittings(state, sittings);
}

/** Credits the app's new `useIntervals` to its sittings and daily totals, and closes timed-out sittings. */
export function creditUse<State extends UsageState>(
  state: State,
  appId: string,
  useIntervals: readonly Interval[],
  {reading: {calendar, untilAt}, random}: UsageContext,
): State {
  let nextState = state;
  let intervals = excludeLockedTime(state, appId, useIntervals);
  const openSitting = state.sittings[appId];
  if (openSitting) {
    const {sitting, intervalCount} = continueSitting(openSitting, intervals);
    if (intervalCount > 0) {
      nextState = adjustDailyTotals(
        setSitting(state, sitting),
        appId,
        intervals.slice(0, intervalCount),
        calendar,
        1,
      );
    }
    if (untilAt < getSittingCloseAt(sitting)) {
      return nextState;
    }
    nextState = closeLeftSitting(nextState, sitting, calendar, random);
    intervals = excludeLockedTime(
      nextState,
      appId,
      intervals.slice(intervalCount),
    );
  }
  return adjustDailyTotals(
    startSittings(nextState, appId, intervals, untilAt),
    appId,
    intervals,
    calendar,
    1,
  );
}

/** Takes back `useIntervals`, which were credited before a late event showed the app had closed. */
export function refundUse<State extends UsageState>(
  state: State,
  appId: string,
  useIntervals: readonly Interval[],
  calendar: Calendar,
): State {
  const intervals = excludeLockedTime(state, appId, useIntervals);
  if (intervals.length === 0) {
    return state;
  }
  const sitting = state.sittings[appId];
  const nextState = sitting
    ? setSitting(state, adjustSittingUse(sitting, -sumIntervals(intervals)))
    : state;
  return adjustDailyTotals(nextState, appId, intervals, calendar, -1);
}
