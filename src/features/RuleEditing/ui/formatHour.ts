import moment from 'moment';
import {i18n} from '../../../shared/config/i18n';
import {HOUR_MS} from '../../../shared/lib/time';

/** "18" or "6 PM", for the scale of the curfew bar and the dial. */
export function formatHour(hour: number, is24HourFormat: boolean): string {
  const pattern = i18n.t(
    `rules.curfew.hourPatterns.${is24HourFormat ? 'hour24' : 'hour12'}`,
  );
  return moment.utc(hour * HOUR_MS).format(pattern);
}
