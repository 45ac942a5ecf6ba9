import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLockEndFormat} from '../../../entities/Block/ui';
import {getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {useNow, useTimeFormat} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration, MINUTE_MS} from '../../../shared/lib/time';
import {
  DurationPicker,
  SectionHeader,
  spacing,
  Text,
  type DurationOption,
} from '../../../shared/ui';
import {LOCK_NOW_DURATIONS} from '../hooks/useLockNowForm';
import {selectLongerLockCount} from '../model/lockSelectors';

interface DurationSectionProps {
  appIds: readonly string[];
  duration: LockDuration;
  onChange: (duration: LockDuration) => void;
}

export function DurationSection({
  appIds,
  duration,
  onChange,
}: DurationSectionProps): ReactElement {
  const {t} = useTranslation();
  const {calendar} = useTimeFormat();
  const formatLockEnd = useLockEndFormat();
  const nowAt = useNow();
  const longerLockCount = useAppSelector(state =>
    selectLongerLockCount(
      state,
      appIds,
      getLockEndAt(duration, nowAt, calendar),
    ),
  );

  const createOption = (value: LockDuration): DurationOption<LockDuration> => {
    const endsAt = getLockEndAt(value, nowAt, calendar);
    return value === 'midnight'
      ? {
          value,
          title: t('lockNow.untilMidnight'),
          caption: formatDuration(
            Math.ceil((endsAt - nowAt) / MINUTE_MS) * MINUTE_MS,
          ),
        }
      : {
          value,
          title: formatDuration(value * MINUTE_MS),
          caption: t('lockNow.until', {end: formatLockEnd(endsAt)}),
        };
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t('lockNow.duration')} variant="labelLarge" />
      <DurationPicker
        label={t('lockNow.duration')}
        options={LOCK_NOW_DURATIONS.map(createOption)}
        value={duration}
        onChange={onChange}
      />
      {longerLockCount > 0 && (
        <Text color="onSurfaceVariant">
          {t('lockNow.longerLocks', {count: longerLockCount})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.sm}});
