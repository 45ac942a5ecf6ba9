import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../../../shared/lib/time';
import {Card, spacing, Text, useLayout} from '../../../shared/ui';
import type {UsageHistory} from '../model';
import {ChartLegend} from './ChartLegend';
import {ComparisonChip} from './ComparisonChip';
import {MonthChart} from './MonthChart';
import {WeekChart} from './WeekChart';

const DAYS_PER_WEEK = 7;

interface UsageCardProps {
  usage: UsageHistory;
  capMin: number | null;
  /** Undefined for all apps. */
  appLabel: string | undefined;
}

function getAverageNoteKey({
  days,
  averageMs,
}: UsageHistory): 'todayOnly' | 'today' | 'todayAndBlankDays' {
  if (averageMs === null) {
    return 'todayOnly';
  }
  return days.some(day => day.usedMs === null) ? 'todayAndBlankDays' : 'today';
}

function AverageNotes({usage}: {usage: UsageHistory}): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t(`history.notes.${getAverageNoteKey(usage)}`)}
      </Text>
      {usage.comparison?.hasExcludedApps && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('history.notes.newApps')}
        </Text>
      )}
    </View>
  );
}

export function UsageCard({
  usage,
  capMin,
  appLabel,
}: UsageCardProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {days, todayUsedMs, averageMs, comparison} = usage;
  const metricKey = averageMs === null ? 'todayOnly' : 'average';
  const Chart = days.length > DAYS_PER_WEEK ? MonthChart : WeekChart;

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <View style={isWide && styles.wideSummary}>
        <View style={styles.summary}>
          <Text color="onSurfaceVariant">
            {appLabel === undefined
              ? t(`history.${metricKey}.allApps`)
              : t(`history.${metricKey}.oneApp`, {app: appLabel})}
          </Text>
          <Text variant="displaySmall">
            {formatDuration(averageMs ?? todayUsedMs)}
          </Text>
          {comparison && (
            <ComparisonChip
              differenceMs={comparison.differenceMs}
              dayCount={comparison.previousDayCount}
            />
          )}
        </View>
        {isWide && <AverageNotes usage={usage} />}
      </View>
      <View style={[styles.chart, isWide && styles.wideChart]}>
        <ChartLegend capMin={capMin} isCombined={appLabel === undefined} />
        <Chart days={days} capMin={capMin} />
      </View>
      {!isWide && <AverageNotes usage={usage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  summary: {alignItems: 'flex-start', gap: 2},
  chart: {gap: spacing.sm},
  wideCard: {flexDirection: 'row', gap: spacing.xl},
  wideSummary: {flex: 2, gap: spacing.md},
  wideChart: {flex: 3},
});
