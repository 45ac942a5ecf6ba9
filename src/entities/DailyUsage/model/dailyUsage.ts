import {isPlainObject} from '@reduxjs/toolkit';
import {z} from 'zod/v3';
import {omitKey} from '../../../shared/lib/collections';
import {createRecordSlice} from '../../../shared/lib/recordSlice';

const MAX_DATE_COUNT = 90;

function isDurationRecord(value: unknown): boolean {
  return (
    isPlainObject(value) &&
    Object.values(value).every(
      durationMs => Number.isFinite(durationMs) && durationMs >= 0,
    )
  );
}

export const dayUsageSchema = z.object({
  // Start-up validates 90 of these, and `z.record` is slow for that many entries.
  usedMsByApp: z.custom<Record<string, number>>(isDurationRecord),
  /** The apps that had their one extension past the daily cap. */
  extendedAppIds: z.array(z.string()),
  /** The elapsed time of the last change. Pruning uses it, so a wrong clock deletes nothing. */
  updatedAt: z.number(),
});

export type DayUsage = z.infer<typeof dayUsageSchema>;

/** By local date, "YYYY-MM-DD". */
export type DailyUsage = Record<string, DayUsage>;

export const dailyUsageSlice = createRecordSlice<DailyUsage, 'dailyUsage'>(
  'dailyUsage',
  {},
);

export const EMPTY_DAY: DayUsage = {
  usedMsByApp: {},
  extendedAppIds: [],
  updatedAt: 0,
};

export function getDayUsage(dailyUsage: DailyUsage, date: string): DayUsage {
  return dailyUsage[date] ?? EMPTY_DAY;
}

export function getUsedMs(
  dailyUsage: DailyUsage,
  date: string,
  appId: string,
): number {
  return dailyUsage[date]?.usedMsByApp[appId] ?? 0;
}

/** Keeps the 90 dates that were written last. */
export function setDayUsage(
  dailyUsage: DailyUsage,
  date: string,
  day: DayUsage,
): DailyUsage {
  if (date in dailyUsage || Object.keys(dailyUsage).length < MAX_DATE_COUNT) {
    return {...dailyUsage, [date]: day};
  }
  const [oldestDate] = Object.entries(dailyUsage).reduce((oldest, entry) =>
    entry[1].updatedAt < oldest[1].updatedAt ? entry : oldest,
  );
  return setDayUsage(omitKey(dailyUsage, oldestDate), date, day);
}

/** A negative `durationMs` takes back use that a late event has disproved. */
export function adjustDailyUse(
  dailyUsage: DailyUsage,
  use: {date: string; appId: string; durationMs: number; updatedAt: number},
): DailyUsage {
  if (use.durationMs === 0) {
    return dailyUsage;
  }
  const day = getDayUsage(dailyUsage, use.date);
  const usedMs = Math.max(
    0,
    getUsedMs(dailyUsage, use.date, use.appId) + use.durationMs,
  );
  return setDayUsage(dailyUsage, use.date, {
    ...day,
    usedMsByApp: {...day.usedMsByApp, [use.appId]: usedMs},
    updatedAt: use.updatedAt,
  });
}
