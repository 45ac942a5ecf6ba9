import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getUsedMs} from '../../../entities/DailyUsage';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration} from '../../../shared/lib/time';
import {createStyleHook, Text} from '../../../shared/ui';

function selectTodayTotalMs(state: RootState): number {
  return selectWatchedApps(state).reduce(
    (totalMs, app) =>
      totalMs + getUsedMs(state.dailyUsage, state.time.date, app.id),
    0,
  );
}

export function TodayTotal(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const total = useAppSelector(state =>
    formatDuration(selectTodayTotalMs(state)),
  );

  return (
    <View accessible style={styles.summary}>
      <Text variant="labelLarge">{t('apps.todayTotal')}</Text>
      <Text variant="displayLarge">
        {total.split(/(\d+)/).map((part, index) =>
          /\d/.test(part) ? (
            part
          ) : (
            <Text key={index} variant="titleLarge" style={styles.unit}>
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({spacing, typography}) => ({
  summary: {marginTop: spacing.sm},
  // Android applies a nested Text's line height to the whole line, which would clip the digits.
  unit: {lineHeight: typography.displayLarge.lineHeight},
}));
