import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration, MINUTE_MS} from '../../../shared/lib/time';
import {DurationPicker, type DurationOption} from '../../../shared/ui';
import {useNow, useTimeFormat} from '../../Time/ui';
import {getLockEndAt, type LockDuration} from '../model/lockDuration';

interface LockDurationPickerProps {
  /** Names the group for screen readers. */
  label: string;
  durations: readonly LockDuration[];
  value: LockDuration | null;
  onChange: (duration: LockDuration) => void;
  tone?: 'primary' | 'reward';
  isDense?: boolean;
}

/** Each option shows both the length and the end of a lock that starts now. */
export function LockDurationPicker({
  durations,
  ...pickerProps
}: LockDurationPickerProps): ReactElement {
  const {t} = useTranslation();
  const {calendar, formatEndTime} = useTimeFormat();
  const nowAt = useNow();

  function createOption(value: LockDuration): DurationOption<LockDuration> {
    const endsAt = getLockEndAt(value, nowAt, calendar);
    if (value === 'midnight') {
      const durationMin = Math.ceil((endsAt - nowAt) / MINUTE_MS);
      return {
        value,
        title: t('time.untilMidnight'),
        caption: formatDuration(durationMin * MINUTE_MS),
      };
    }
    return {
      value,
      title: formatDuration(value * MINUTE_MS),
      caption: t('time.until', {end: formatEndTime(endsAt)}),
    };
  }

  return (
    <DurationPicker {...pickerProps} options={durations.map(createOption)} />
  );
}
