import {weakMapMemoize} from '@reduxjs/toolkit';
import moment from 'moment';
import {z} from 'zod/v3';
import {
  mergeIntervals,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  subtractIntervals,
  type Interval,
} from '../../../shared/lib/time';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const curfewWindowSchema = z.object({
  start: timeOfDaySchema,
  /** Exclusive. At or before `start`, it falls on the next day. */
  end: timeOfDaySchema,
  /** The weekdays on which the window starts. 0 is Sunday. */
  days: z.array(z.number().int().min(0).max(6)).min(1),
});

export type CurfewWindow = z.infer<typeof curfewWindowSchema>;
type Curfews = readonly CurfewWindow[];

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return moment.duration(timeOfDay).asMinutes();
}

function toTimeOfDay(minuteOfWeek: number): string {
  return moment.utc(minuteOfWeek * MINUTE_MS).format('HH:mm');
}

/** Equal start and end mean 24 hours. */
export function getCurfewDurationMin({
  start,
  end,
}: Pick<CurfewWindow, 'start' | 'end'>): number {
  const differenceMin = parseTimeOfDay(end) - parseTimeOfDay(start);
  return differenceMin > 0 ? differenceMin : differenceMin + MINUTES_PER_DAY;
}

/** The blocked minutes of the week, from Sunday 00:00, sorted and joined where they touch. */
export const getWeekIntervals = weakMapMemoize(
  (curfews: Curfews): Interval[] => {
    const intervals: Interval[] = [];
    for (const curfew of curfews) {
      const startMin = parseTimeOfDay(curfew.start);
      const durationMin = getCurfewDurationMin(curfew);
      for (const day of curfew.days) {
        const start = day * MINUTES_PER_DAY + startMin;
        const end = start + durationMin;
        intervals.push({start, end: Math.min(end, MINUTES_PER_WEEK)});
        if (end > MINUTES_PER_WEEK) {
          intervals.push({start: 0, end: end - MINUTES_PER_WEEK});
        }
      }
    }
    return mergeIntervals(intervals);
  },
);

export interface CurfewPhase {
  isActive: boolean;
  /** Time until the curfew ends if it is active, otherwise until it starts. Infinity for never. */
  remainingMs: number;
}

export function getCurfewPhase(
  curfews: Curfews,
  minuteOfWeek: number,
): CurfewPhase {
  const intervals = getWeekIntervals(curfews);
  const first = intervals[0];
  if (!first) {
    return {isActive: false, remainingMs: Infinity};
  }
  const createPhase = (isActive: boolean, edgeMin: number): CurfewPhase => ({
    isActive,
    remainingMs: Math.round((edgeMin - minuteOfWeek) * MINUTE_MS),
  });
  const next = intervals.find(interval => interval.end > minuteOfWeek);
  if (!next) {
    return createPhase(false, first.start + MINUTES_PER_WEEK);
  }
  if (next.start > minuteOfWeek) {
    return createPhase(false, next.start);
  }
  if (next.end === MINUTES_PER_WEEK && first.start === 0) {
    return createPhase(
      true,
      next === first ? Infinity : first.end + MINUTES_PER_WEEK,
    );
  }
  return createPhase(true, next.end);
}

/** Whether `curfews` block a minute of the week that `otherCurfews` leave free. */
export function hasMinutesOutside(
  curfews: Curfews,
  otherCurfews: Curfews,
): boolean {
  return (
    subtractIntervals(getWeekIntervals(curfews), getWeekIntervals(otherCurfews))
      .length > 0
  );
}

/** Joins the interval that ends the week to the one that starts it. */
function joinAcrossWeekEnd(intervals: Interval[]): Interval[] {
  const first = intervals[0];
  const last = intervals[intervals.length - 1];
  if (first?.start !== 0 || last?.end !== MINUTES_PER_WEEK || first === last) {
    return intervals;
  }
  return [
    ...intervals.slice(1, -1),
    {start: last.start, end: first.end + MINUTES_PER_WEEK},
  ];
}

/** Returns windows that block every minute of `curfews`, with the overlaps joined. */
export function mergeCurfews(curfews: Curfews): CurfewWindow[] {
  const windows: CurfewWindow[] = [];
  for (const interval of joinAcrossWeekEnd(getWeekIntervals(curfews))) {
    for (
      let startMin = interval.start;
      startMin < interval.end;
      startMin += MINUTES_PER_DAY
    ) {
      const start = toTimeOfDay(startMin);
      const end = toTimeOfDay(
        Math.min(interval.end, startMin + MINUTES_PER_DAY),
      );
      const day = Math.floor(startMin / MINUTES_PER_DAY) % 7;
      const sameHours = windows.find(
        window => window.start === start && window.end === end,
      );
      if (sameHours) {
        sameHours.days = [...sameHours.days, day].sort();
      } else {
        windows.push({start, end, days: [day]});
      }
    }
  }
  return windows;
}
