import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWeekdays, WEEKDAYS} from '../../../entities/Rule/ui';
import {toggleItem} from '../../../shared/lib/collections';
import {
  FieldError,
  SectionHeader,
  SelectableChip,
  spacing,
  useLayout,
} from '../../../shared/ui';

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({
  days,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText, isNarrow} = useLayout();
  const isWrapped = isLargeText || isNarrow;

  return (
    <View style={styles.picker}>
      <SectionHeader
        title={t('rules.curfew.startsOn')}
        variant="labelLarge"
        caption={formatWeekdays(days)}
      />
      <View style={[styles.days, isWrapped && styles.wrappedDays]}>
        {WEEKDAYS.map(day => (
          <SelectableChip
            key={day}
            role="checkbox"
            tone="curfew"
            label={moment.weekdaysMin(day)}
            aria-label={moment.weekdays(day)}
            hitSlop={2}
            isSelected={days.includes(day)}
            onPress={() => onChange(toggleItem(days, day).sort())}
            style={isWrapped ? styles.wrappedDay : styles.day}
          />
        ))}
      </View>
      {days.length === 0 && (
        <FieldError message={t('rules.curfew.noDaysError')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm},
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  // Seven must fit a 360 dp window. The hit slop brings each target to 48 dp.
  day: {minWidth: 44, minHeight: 44, paddingHorizontal: 0},
  wrappedDays: {
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  wrappedDay: {width: '22%', paddingHorizontal: 0},
});
