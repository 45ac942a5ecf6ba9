import {
  DAY_MS,
  formatDateTime,
  formatTime,
  type LocalTime,
} from '../../../shared/lib/time';
import type {CurrentTime} from '../../Time';

/** "06:00", or "Mon 18 Jan, 06:00" when `localTime` is a day or more away. */
export function formatUpcomingTime(
  localTime: LocalTime,
  now: CurrentTime,
): string {
  return localTime - now.localTime < DAY_MS
    ? formatTime(localTime, now.is24HourFormat)
    : formatDateTime(localTime, now.localTime, now.is24HourFormat);
}
