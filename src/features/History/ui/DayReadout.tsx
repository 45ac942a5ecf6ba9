import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, IconButton, Text} from '../../../shared/ui';
import type {HistoryDay} from '../model';
import {formatDayName, formatDayValue} from './formatDay';

interface DayReadoutProps {
  day: HistoryDay;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (dayOffset: number) => void;
}

/** The selected day's value, with full-size buttons for those who cannot hit a narrow bar. */
export function DayReadout({
  day,
  hasPrevious,
  hasNext,
  onStep,
}: DayReadoutProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.readout}>
      <IconButton
        icon="chevron-left"
        label={t('history.chart.previousDay')}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" style={styles.labels}>
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {formatDayName(day)}
        </Text>
        <Text variant="titleMedium" align="center">
          {formatDayValue(day)}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('history.chart.nextDay')}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  labels: {flex: 1},
}));
