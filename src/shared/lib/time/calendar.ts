import type {Clock} from '../../device';
import type {Interval} from './intervals';
import {DAY_MS, MINUTE_MS, type ElapsedTime, type LocalTime} from './units';

/** Maps elapsed time to what the device's clock shows then. */
export interface Calendar {
  toLocalTime(at: ElapsedTime): LocalTime;
}

/** `wallOffsetMs` is wall-clock time minus elapsed time. */
export function createCalendar(
  wallOffsetMs: number,
  clock: Pick<Clock, 'getUtcOffsetMin'>,
): Calendar {
  return {
    toLocalTime: at => {
      const wallMs = at + wallOffsetMs;
      return wallMs + clock.getUtcOffsetMin(wallMs) * MINUTE_MS;
    },
  };
}

/** Returns "YYYY-MM-DD". */
export function getDate(localTime: LocalTime): string {
  return new Date(localTime).toISOString().slice(0, 10);
}

export function getStartOfDay(localTime: LocalTime): LocalTime {
  return Math.floor(localTime / DAY_MS) * DAY_MS;
}

/** Minutes since Sunday 00:00, with the seconds as a fraction. */
export function getMinuteOfWeek(localTime: LocalTime): number {
  const msOfDay = localTime - getStartOfDay(localTime);
  return (new Date(localTime).getUTCDay() * DAY_MS + msOfDay) / MINUTE_MS;
}

/** Returns the instant in `range` at which daylight saving starts or ends, or null. */
export function findOffsetChange(
  calendar: Calendar,
  range: Interval,
): ElapsedTime | null {
  const getOffsetMs = (at: ElapsedTime): number =>
    calendar.toLocalTime(at) - at;
  const initialOffsetMs = getOffsetMs(range.start);
  if (getOffsetMs(range.end) === initialOffsetMs) {
    return null;
  }
  let {start, end} = range;
  while (end - start > 1) {
    const middle = Math.floor((start + end) / 2);
    if (getOffsetMs(middle) === initialOffsetMs) {
      start = middle;
    } else {
      end = middle;
    }
  }
  return end;
}

/** Returns the first instant from `fromAt` at which the clock shows `target` or has skipped it. */
export function findLocalTime(
  calendar: Calendar,
  fromAt: ElapsedTime,
  target: LocalTime,
): ElapsedTime {
  const estimatedAt =
    fromAt + Math.max(0, target - calendar.toLocalTime(fromAt));
  const changeAt = findOffsetChange(calendar, {
    start: fromAt,
    end: estimatedAt,
  });
  return changeAt === null
    ? estimatedAt
    : findLocalTime(calendar, changeAt, target);
}

export function findNextMidnight(
  calendar: Calendar,
  fromAt: ElapsedTime,
): ElapsedTime {
  return findLocalTime(
    calendar,
    fromAt,
    getStartOfDay(calendar.toLocalTime(fromAt)) + DAY_MS,
  );
}

export interface DateInterval extends Interval {
  date: string;
}

/** Splits `range` wherever the local date changes. */
export function splitByDate(
  calendar: Calendar,
  range: Interval,
): DateInterval[] {
  const parts: DateInterval[] = [];
  let start = range.start;
  while (start < range.end) {
    const date = getDate(calendar.toLocalTime(start));
    const dateEnd = Math.min(findNextMidnight(calendar, start), range.end);
    // A clock that is moved back leaves the date without reaching its midnight.
    const changeAt = findOffsetChange(calendar, {start, end: dateEnd});
    const end =
      changeAt !== null && getDate(calendar.toLocalTime(changeAt)) !== date
        ? changeAt
        : dateEnd;
    parts.push({start, end, date});
    start = end;
  }
  return parts;
}
