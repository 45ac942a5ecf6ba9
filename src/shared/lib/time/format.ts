import moment from 'moment';
import {i18n} from '../../config/i18n';
import {getStartOfDay} from './calendar';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type LocalTime} from './units';

// moment runs in UTC mode only: its local mode relies on Hermes's cached time zone.

/** "14:30" or "2:30 PM". */
export function formatTime(
  localTime: LocalTime,
  is24HourFormat: boolean,
): string {
  const pattern = i18n.t(
    is24HourFormat ? 'time.patterns.time24' : 'time.patterns.time12',
  );
  return moment.utc(localTime).format(pattern);
}

/** Formats a stored "HH:mm". */
export function formatTimeOfDay(
  timeOfDay: string,
  is24HourFormat: boolean,
): string {
  return formatTime(
    moment.duration(timeOfDay).asMilliseconds(),
    is24HourFormat,
  );
}

/** "18" or "6 PM". */
export function formatHour(hour: number, is24HourFormat: boolean): string {
  const pattern = i18n.t(
    is24HourFormat ? 'time.patterns.hour24' : 'time.patterns.hour12',
  );
  return moment.utc(hour * HOUR_MS).format(pattern);
}

/** "Wed 13 Jan". */
export function formatDate(localTime: LocalTime): string {
  return moment.utc(localTime).format(i18n.t('time.patterns.date'));
}

/** "today, 19:05" or "Wed 13 Jan, 10:20". */
export function formatDateTime(
  localTime: LocalTime,
  localNow: LocalTime,
  is24HourFormat: boolean,
): string {
  const isToday = getStartOfDay(localTime) === getStartOfDay(localNow);
  return i18n.t('time.dateTime', {
    date: isToday ? i18n.t('time.today') : formatDate(localTime),
    time: formatTime(localTime, is24HourFormat),
  });
}

/** The text after "until": "14:30", "midnight", "01:15 tomorrow" or "Mon 18 Jan, 06:00". */
export function formatEndTime(
  localEndTime: LocalTime,
  localNow: LocalTime,
  is24HourFormat: boolean,
): string {
  const time = formatTime(localEndTime, is24HourFormat);
  const msAfterMidnight = localEndTime - (getStartOfDay(localNow) + DAY_MS);
  if (msAfterMidnight < 0) {
    return time;
  }
  if (msAfterMidnight < MINUTE_MS) {
    return i18n.t('time.midnight');
  }
  return msAfterMidnight < DAY_MS
    ? i18n.t('time.timeTomorrow', {time})
    : formatDateTime(localEndTime, localNow, is24HourFormat);
}

/** "45 min", "2 h" or "1 h 12 min", rounded down to the minute. */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return i18n.t('time.minutes', {minutes});
  }
  return minutes === 0
    ? i18n.t('time.hours', {hours})
    : i18n.t('time.hoursAndMinutes', {hours, minutes});
}

/** "6 d", "5 h" or "12 min": the largest unit that fits, for waits of up to a month. */
export function formatCoarseDuration(durationMs: number): string {
  const duration = moment.duration(durationMs);
  if (durationMs >= 2 * DAY_MS) {
    return i18n.t('time.days', {days: Math.round(duration.asDays())});
  }
  if (durationMs >= HOUR_MS) {
    return i18n.t('time.hours', {hours: Math.round(duration.asHours())});
  }
  return i18n.t('time.minutes', {
    minutes: Math.max(1, Math.ceil(duration.asMinutes())),
  });
}

/** "24:42" or "1:45:00", rounded up so that it reaches zero when the wait ends. */
export function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.max(0, Math.ceil(remainingMs / SECOND_MS)) * SECOND_MS;
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutesAndSeconds = moment.utc(roundedMs).format('mm:ss');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
