import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLockEndAt, type LockDuration} from '../../../entities/Lock';
import {LockDurationPicker, OutlastingNotice} from '../../../entities/Lock/ui';
import {useNow, useTimeFormat} from '../../../entities/Time/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppDispatch, useDevice} from '../../../shared/hooks';
import {
  Button,
  Sheet,
  spacing,
  TapGuard,
  Text,
  useLayout,
} from '../../../shared/ui';
import {chooseLockDuration, QUEST_LOCK_DURATIONS} from '../model';

export function DurationSheet({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useDevice();
  const {isWide} = useLayout();
  const {calendar, formatEndTime} = useTimeFormat();
  // Ticks each second, because a minute of elapsed time is not aligned with the wall clock's.
  const nowAt = useNow();
  const [duration, setDuration] = useState<LockDuration | null>(null);
  const endsAt = duration && getLockEndAt(duration, nowAt, calendar);

  function selectDuration(value: LockDuration): void {
    haptics.triggerFeedback('selection');
    setDuration(value);
  }

  const leavingLine = (
    <Text color="onSurfaceVariant" align="center">
      {t('overlay.leaving.shortLock')}
    </Text>
  );

  const outlastingNotice = endsAt !== null && (
    <OutlastingNotice
      appId={app.id}
      endsAt={endsAt}
      style={isWide && styles.column}
    />
  );

  return (
    <Sheet
      title={t('quest.duration.title')}
      hasBackdrop={false}
      header={
        <View style={[styles.header, isWide && styles.wideHeader]}>
          <Text role="heading" variant="headlineMedium" align="center">
            {t('quest.duration.title')}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
            {t('quest.duration.question', {app: app.label})}
          </Text>
          {isWide && leavingLine}
        </View>
      }
      footer={
        <View style={isWide && styles.wideFooter}>
          {isWide && outlastingNotice}
          <Button
            variant="reward"
            icon="lock"
            style={isWide && styles.column}
            label={
              endsAt === null
                ? t('quest.duration.choose')
                : t('quest.duration.confirm', {time: formatEndTime(endsAt)})
            }
            disabled={duration === null}
            onPress={() => duration && dispatch(chooseLockDuration(duration))}
          />
        </View>
      }>
      <TapGuard style={styles.options}>
        {/* The sheet grows upwards, so a notice above the options does not move them. */}
        {!isWide && outlastingNotice}
        <LockDurationPicker
          tone="reward"
          label={t('quest.duration.label')}
          isDense={isWide}
          durations={QUEST_LOCK_DURATIONS}
          value={duration}
          onChange={selectDuration}
        />
        {!isWide && leavingLine}
      </TapGuard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs},
  wideHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wideFooter: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
  options: {gap: spacing.md, marginBottom: -spacing.md},
});
