import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getUsedMs} from '../../../entities/DailyUsage';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration} from '../../../shared/lib/time';
import {spacing, Text, useAppTheme, useLayout} from '../../../shared/ui';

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
  const {isLandscape} = useLayout();
  const variant = isLandscape ? 'displaySmall' : 'displayLarge';
  // Android applies a nested Text's line height to the whole line, which would clip the digits.
  const unitStyle = {lineHeight: typography[variant].lineHeight};
  const total = useAppSelector(state =>
    formatDuration(selectTodayTotalMs(state)),
  );

  return (
    <View accessible style={isLandscape ? styles.row : styles.column}>
      <Text variant="labelLarge">{t('apps.todayTotal')}</Text>
      <Text variant={variant}>
        {total.split(/(\d+)/).map((part, index) =>
          /\d/.test(part) ? (
            part
          ) : (
            <Text key={index} variant="titleLarge" style={unitStyle}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {marginTop: spacing.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
