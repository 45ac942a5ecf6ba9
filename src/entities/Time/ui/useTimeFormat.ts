import {useMemo} from 'react';
import {useAppSelector, useDevice} from '../../../shared/hooks';
import {
  createCalendar,
  formatDateTime,
  formatEndTime,
  formatTimeOfDay,
  getStartOfDay,
  type Calendar,
  type ElapsedTime,
} from '../../../shared/lib/time';

export interface TimeFormat {
  calendar: Calendar;
  is24HourFormat: boolean;
  /** The text after "until": "14:30", "midnight" or "01:15 tomorrow" */
  formatEndTime(at: ElapsedTime): string;
  /** "today, 19:05" or "Wed 13 Jan, 10:20" */
  formatDateTime(at: ElapsedTime): string;
  /** Formats a stored "HH:mm". */
  formatTimeOfDay(timeOfDay: string): string;
}

/** Re-renders the caller only when the date, the clock, the time zone or the hour format changes. */
export function useTimeFormat(): TimeFormat {
  const {clock} = useDevice();
  const wallOffsetMs = useAppSelector(({time}) => time.wallOffsetMs);
  const is24HourFormat = useAppSelector(({time}) => time.is24HourFormat);
  const startOfToday = useAppSelector(({time}) =>
    getStartOfDay(time.localTime),
  );
  // The calendar reads the zone from the device. This subscription re-renders when it changes.
  useAppSelector(({time}) => time.localTime - time.nowAt);

  const calendar = useMemo(
    () => createCalendar(wallOffsetMs, clock),
    [wallOffsetMs, clock],
  );
  return {
    calendar,
    is24HourFormat,
    formatEndTime: at =>
      formatEndTime(calendar.toLocalTime(at), startOfToday, is24HourFormat),
    formatDateTime: at =>
      formatDateTime(calendar.toLocalTime(at), startOfToday, is24HourFormat),
    formatTimeOfDay: timeOfDay => formatTimeOfDay(timeOfDay, is24HourFormat),
  };
}
