import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getUsedMs} from '../../../entities/DailyUsage';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration} from '../../../shared/lib/time';
import {spacing, Text, useAppTheme, useLayout} from '../../../shared/ui';

/** A unit with the no-break space before it. */
const UNIT_PATTERN = /([^\d ]+)/;

function selectTodayTotalMs(state: RootState): number {
  return selectWatchedApps(state).reduce(
    (totalMs, app) =>
      totalMs + getUsedMs(state.dailyUsage, state.time.date, app.id),
    0,
  );
}

export function TodayTotal(): ReactElement {
  const {t} = useTranslation();
  const {typography} = useAppTheme();
  const {isLandscape, isLargeText} = useLayout();
  const variant = isLandscape ? 'displaySmall' : 'displayLarge';
  // Android applies a nested Text's line height to the whole line, which would clip the digits.
  const unitStyle = {lineHeight: typography[variant].lineHeight};
  const total = useAppSelector(state =>
    formatDuration(selectTodayTotalMs(state)),
  );

  return (
    <View
      accessible
      style={[
        isLandscape ? styles.row : styles.column,
        isLargeText && styles.aboveHorizon,
      ]}>
      <Text variant="labelLarge">{t('apps.todayTotal')}</Text>
      <Text variant={variant}>
        {total.split(UNIT_PATTERN).map((part, index) =>
          UNIT_PATTERN.test(part) ? (
            <Text key={index} variant="titleLarge" style={unitStyle}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {marginTop: spacing.sm},
  // Large text would reach the bright band of the sunset, and lose contrast.
  aboveHorizon: {marginBottom: spacing.xl},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
