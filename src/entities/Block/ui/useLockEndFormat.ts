import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {
  DAY_MS,
  getStartOfDay,
  MINUTE_MS,
  type ElapsedTime,
} from '../../../shared/lib/time';
import {useTimeFormat} from '../../Time/ui';

/** Returns a formatter for the text after "until": "14:30", "midnight" or "01:15 tomorrow". */
export function useLockEndFormat(): (endsAt: ElapsedTime) => string {
  const {t} = useTranslation();
  const {calendar, formatTime, formatDateTime} = useTimeFormat();
  const nextMidnight = useAppSelector(
    ({time}) => getStartOfDay(time.localTime) + DAY_MS,
  );

  return endsAt => {
    const msAfterMidnight = calendar.toLocalTime(endsAt) - nextMidnight;
    if (msAfterMidnight < 0) {
      return formatTime(endsAt);
    }
    if (msAfterMidnight < MINUTE_MS) {
      return t('apps.lockEnd.midnight');
    }
    return msAfterMidnight < DAY_MS
      ? t('apps.lockEnd.tomorrow', {time: formatTime(endsAt)})
      : formatDateTime(endsAt);
  };
}
