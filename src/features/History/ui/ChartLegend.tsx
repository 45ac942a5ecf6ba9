import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {spacing, Text} from '../../../shared/ui';
import {CapLine} from './ChartBars';

interface ChartLegendProps {
  capMin: number | null;
  /** True when `capMin` is the sum of several caps. */
  isCombined: boolean;
}

export function ChartLegend({
  capMin,
  isCombined,
}: ChartLegendProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.legend}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('history.chart.unit')}
      </Text>
      {capMin !== null && (
        <View style={styles.cap}>
          <View aria-hidden>
            <Svg width={20} height={2}>
              <CapLine y={1} />
            </Svg>
          </View>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.capLabel}>
            {t(isCombined ? 'history.chart.combinedCap' : 'history.chart.cap', {
              minutes: capMin,
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  cap: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  capLabel: {flexShrink: 1},
});
