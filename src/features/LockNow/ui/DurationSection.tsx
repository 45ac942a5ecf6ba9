import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {LockDurationPicker} from '../../../entities/Lock/ui';
import {useNow, useTimeFormat} from '../../../entities/Time/ui';
import {useAppSelector} from '../../../shared/hooks';
import {SectionHeader, spacing, Text} from '../../../shared/ui';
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
  const nowAt = useNow();
  const longerLockCount = useAppSelector(state =>
    selectLongerLockCount(
      state,
      appIds,
      getLockEndAt(duration, nowAt, calendar),
    ),
  );

  return (
    <View style={styles.section}>
      <SectionHeader title={t('lockNow.duration')} variant="labelLarge" />
      <LockDurationPicker
        label={t('lockNow.duration')}
        durations={LOCK_NOW_DURATIONS}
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
