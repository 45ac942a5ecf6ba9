import moment from 'moment';
import type {DeviceState} from '../device';

/** Formats the phone's local time with a moment `pattern`, whatever the browser's time zone. */
export function formatLocalTime(state: DeviceState, pattern: string): string {
  return moment.utc(state.localTime).format(pattern);
}

export function formatClockTime(state: DeviceState): string {
  return formatLocalTime(state, state.clock.is24HourFormat ? 'HH:mm' : 'h:mm');
}
