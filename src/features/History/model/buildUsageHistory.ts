import type {DailyUsage} from '../../../entities/DailyUsage';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {DAY_MS, getDate, type LocalTime} from '../../../shared/lib/time';

type HistoryApp = Pick<WatchedApp, 'id' | 'addedDate'>;

export interface HistoryQuery {
  dailyUsage: DailyUsage;
  apps: readonly HistoryApp[];
  startOfToday: LocalTime;
  /** The length of the period, today included. */
  dayCount: number;
}

export interface HistoryDay {
  date: string;
  startOfDay: LocalTime;
  isToday: boolean;
  /** Null when none of the apps was watched on `date`. */
  usedMs: number | null;
}

export interface PeriodComparison {
  /** The daily average minus that of the previous period. */
  differenceMs: number;
  /** How many days of the previous period have data. */
  previousDayCount: number;
  /** True when an app is left out because it has no data in one of the periods. */
  hasExcludedApps: boolean;
}

export interface UsageHistory {
  /** Oldest first. The last is today. */
  days: HistoryDay[];
  todayUsedMs: number;
  /** The mean of the finished days that have data, or null when there is none. */
  averageMs: number | null;
  comparison: PeriodComparison | null;
}

/** Returns the sum of the values that are not null, or null when there is none. */
function sumKnownValues(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0
    ? null
    : knownValues.reduce((total, value) => total + value, 0);
}

function averageKnownValues(values: readonly (number | null)[]): number | null {
  const total = sumKnownValues(values);
  return total === null
    ? null
    : total / values.filter(value => value !== null).length;
}

/** Before `addedDate`, only the usage stored during an earlier watch is known. */
function findUsedMs(
  dailyUsage: DailyUsage,
  app: HistoryApp,
  date: string,
): number | null {
  const storedMs = dailyUsage[date]?.usedMsByApp[app.id];
  return storedMs ?? (date >= app.addedDate ? 0 : null);
}

function listDayStarts(startOfLastDay: LocalTime, dayCount: number): number[] {
  return Array.from(
    {length: dayCount},
    (_, index) => startOfLastDay - (dayCount - 1 - index) * DAY_MS,
  );
}

/** Compares each app with itself, so that watching one more app does not read as a rise. */
function comparePeriods(query: HistoryQuery): PeriodComparison | null {
  const {dailyUsage, apps, startOfToday, dayCount} = query;
  const finishedDates = listDayStarts(startOfToday - DAY_MS, dayCount - 1).map(
    getDate,
  );
  const previousDates = listDayStarts(
    startOfToday - dayCount * DAY_MS,
    dayCount,
  ).map(getDate);

  const differencesMs = apps.map(app => {
    const getAverageMs = (dates: string[]): number | null =>
      averageKnownValues(dates.map(date => findUsedMs(dailyUsage, app, date)));
    const currentMs = getAverageMs(finishedDates);
    const previousMs = getAverageMs(previousDates);
    return currentMs === null || previousMs === null
      ? null
      : currentMs - previousMs;
  });
  const differenceMs = sumKnownValues(differencesMs);
  if (differenceMs === null) {
    return null;
  }
  const comparedApps = apps.filter((_, index) => differencesMs[index] !== null);
  return {
    differenceMs,
    previousDayCount: previousDates.filter(date =>
      comparedApps.some(app => findUsedMs(dailyUsage, app, date) !== null),
    ).length,
    hasExcludedApps: comparedApps.length < apps.length,
  };
}

export function buildUsageHistory(query: HistoryQuery): UsageHistory {
  const {dailyUsage, apps, startOfToday, dayCount} = query;
  const days = listDayStarts(startOfToday, dayCount).map(startOfDay => {
    const date = getDate(startOfDay);
    const isToday = startOfDay === startOfToday;
    const usedMs = sumKnownValues(
      apps.map(app => findUsedMs(dailyUsage, app, date)),
    );
    // The apps are watched today, even if the clock was set back to before `addedDate`.
    return {date, startOfDay, isToday, usedMs: usedMs ?? (isToday ? 0 : null)};
  });

  return {
    days,
    todayUsedMs: days[dayCount - 1]?.usedMs ?? 0,
    averageMs: averageKnownValues(days.slice(0, -1).map(day => day.usedMs)),
    comparison: comparePeriods(query),
  };
}
