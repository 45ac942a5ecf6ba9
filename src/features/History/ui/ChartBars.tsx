import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {MINUTE_MS} from '../../../shared/lib/time';
import {useAppTheme} from '../../../shared/ui';
import {
  getBarHeight,
  getScaleMs,
  usePlotHeight,
  type ChartProps,
} from './chartLayout';

/** The part of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.74;
const MAX_BAR_WIDTH = 48;
const MAX_BAR_RADIUS = 8;

export function CapLine({y}: {y: number}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.onSurfaceVariant}
      strokeWidth={1.25}
      strokeDasharray={[4, 4]}
    />
  );
}

/** Draws a bar per day across the top of its parent. Decorative: the parent labels each column. */
export const ChartBars = memo(({days, capMin}: ChartProps): ReactElement => {
  const {colors} = useAppTheme();
  const [width, setWidth] = useState(0);
  const plotHeight = usePlotHeight();
  const scaleMs = getScaleMs({days, capMin});
  const columnWidth = width / days.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <View
      aria-hidden
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={plotHeight}>
        {days.map(({date, usedMs, isToday}, index) => {
          const height = getBarHeight(usedMs ?? 0, scaleMs, plotHeight);
          const color = isToday ? colors.reward : colors.primary;
          return (
            <Rect
              key={date}
              x={(index + 0.5) * columnWidth - barWidth / 2}
              y={plotHeight - height}
              width={barWidth}
              height={height}
              rx={Math.min(MAX_BAR_RADIUS, barWidth / 2, height / 2)}
              fill={usedMs === null ? colors.outlineVariant : color}
            />
          );
        })}
        {capMin !== null && (
          <CapLine
            y={
              plotHeight - getBarHeight(capMin * MINUTE_MS, scaleMs, plotHeight)
            }
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
