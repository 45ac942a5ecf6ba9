import type {ReactElement} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppStatusChip, AppStatusRing} from '../../../entities/Block/ui';
import {selectTodayUsedMin} from '../../../entities/DailyUsage';
import {selectRule} from '../../../entities/Rule';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration, MINUTE_MS} from '../../../shared/lib/time';
import {spacing, Text} from '../../../shared/ui';

export function AppSummary({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const capMin = useAppSelector(state => selectRule(state, app.id).dailyCapMin);
  const usedMin = useAppSelector(state => selectTodayUsedMin(state, app.id));

  return (
    <View style={styles.summary}>
      <AppStatusRing appId={app.id} size="editor" />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="headlineMedium" numberOfLines={2}>
            {app.label}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {capMin === null ? (
              t('rules.editor.usedToday', {
                duration: formatDuration(usedMin * MINUTE_MS),
              })
            ) : (
              <Trans
                i18nKey="rules.editor.usedOfCap"
                values={{usedMin, capMin}}
                components={{used: <Text variant="titleSmall" />}}
              />
            )}
          </Text>
        </View>
        <View>
          <AppStatusChip appId={app.id} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: {flexShrink: 1},
});
