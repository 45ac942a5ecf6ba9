import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook} from '../../../shared/ui';
import {AxisLabel} from './AxisLabel';
import {ChartBars} from './ChartBars';
import {usePlotHeight, type ChartProps} from './chartLayout';
import {ChartTouchArea} from './ChartTouchArea';
import {DayReadout} from './DayReadout';
import {formatBarLabel} from './formatDay';

/** The bars are too narrow for their values, so the selected one is read out below them. */
export function MonthChart({days, capMin}: ChartProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const plotHeight = usePlotHeight();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedDay = days[selectedIndex];
  const labelledIndexes = [0, Math.floor(days.length / 2), lastIndex];

  return (
    <View style={styles.chart}>
      <View style={[styles.plot, {height: plotHeight}]}>
        {days.map((day, index) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={formatBarLabel(day)}
            style={[styles.column, index === selectedIndex && styles.selected]}
          />
        ))}
        <ChartBars days={days} capMin={capMin} />
        <ChartTouchArea columnCount={days.length} onSelect={setSelectedIndex} />
      </View>
      <View aria-hidden style={styles.axis}>
        {days
          .filter((_, index) => labelledIndexes.includes(index))
          .map(day => (
            <AxisLabel
              key={day.date}
              day={day}
              pattern={t('history.chart.datePattern')}
            />
          ))}
      </View>
      {selectedDay && (
        <DayReadout
          day={selectedDay}
          hasPrevious={selectedIndex > 0}
          hasNext={selectedIndex < lastIndex}
          onStep={offset => setSelectedIndex(selectedIndex + offset)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  chart: {gap: spacing.sm},
  plot: {flexDirection: 'row'},
  column: {flex: 1, marginVertical: -spacing.xs, borderRadius: radii.full},
  selected: {backgroundColor: colors.outlineVariant},
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
}));
