import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MINUTE_MS} from '../../../shared/lib/time';
import {spacing, Text} from '../../../shared/ui';
import {AxisLabel} from './AxisLabel';
import {ChartBars} from './ChartBars';
import {
  getBarHeight,
  getScaleMs,
  MAX_LABEL_FONT_SCALE,
  usePlotHeight,
  type ChartProps,
} from './chartLayout';
import {formatBarLabel} from './formatDay';

/** A shorter bar has its value above it. */
const MIN_LABELLED_BAR_HEIGHT = 28;

interface BarValueProps {
  usedMs: number;
  isToday: boolean;
  barHeight: number;
}

function BarValue({usedMs, isToday, barHeight}: BarValueProps): ReactElement {
  const isInside = barHeight >= MIN_LABELLED_BAR_HEIGHT;
  const insideColor = isToday ? 'onReward' : 'onPrimary';
  const position = {marginBottom: isInside ? 6 : barHeight + spacing.xs};
  return (
    <Text
      variant="labelMedium"
      color={isInside ? insideColor : 'onSurface'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={position}>
      {Math.floor(usedMs / MINUTE_MS)}
    </Text>
  );
}

export function WeekChart({days, capMin}: ChartProps): ReactElement {
  const {t} = useTranslation();
  const plotHeight = usePlotHeight();
  const scaleMs = getScaleMs({days, capMin});

  return (
    <View style={styles.chart}>
      <ChartBars days={days} capMin={capMin} />
      {days.map(day => (
        <View
          key={day.date}
          accessible
          role="img"
          aria-label={formatBarLabel(day)}
          style={styles.column}>
          <View style={[styles.plot, {height: plotHeight}]}>
            {day.usedMs !== null && (
              <BarValue
                usedMs={day.usedMs}
                isToday={day.isToday}
                barHeight={getBarHeight(day.usedMs, scaleMs, plotHeight)}
              />
            )}
          </View>
          <View style={styles.axisLabel}>
            <AxisLabel day={day} pattern={t('history.chart.weekdayPattern')} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  column: {flex: 1, alignItems: 'center', gap: spacing.sm},
  plot: {justifyContent: 'flex-end'},
  // Wider than a column on a narrow screen, so that the label never wraps.
  axisLabel: {width: 56, alignItems: 'center'},
});
