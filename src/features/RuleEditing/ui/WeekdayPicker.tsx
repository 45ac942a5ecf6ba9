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
  // Seven 48 dp targets need 336 dp, so the row takes some of the sheet's padding.
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
  },
  day: {paddingHorizontal: 0},
  wrappedDays: {
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    marginHorizontal: 0,
  },
  wrappedDay: {width: '22%', paddingHorizontal: 0},
});
