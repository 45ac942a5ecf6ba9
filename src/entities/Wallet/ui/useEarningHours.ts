import {useAppSelector} from '../../../shared/hooks';
import {formatTime, HOUR_MS} from '../../../shared/lib/time';
import {EARNING_END_HOUR, EARNING_START_HOUR} from '../model/accrueGold';

/** The times of day between which gold is earned, in the phone's hour format. */
export function useEarningHours(): {start: string; end: string} {
  const is24HourFormat = useAppSelector(({time}) => time.is24HourFormat);
  return {
    start: formatTime(EARNING_START_HOUR * HOUR_MS, is24HourFormat),
    end: formatTime(EARNING_END_HOUR * HOUR_MS, is24HourFormat),
  };
}
