import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectTodayUsedMin} from '../../../entities/DailyUsage';
import {selectRule} from '../../../entities/Rule';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {MINUTE_MS} from '../../../shared/lib/time';
import {Skeleton, spacing, Text} from '../../../shared/ui';

interface UsageFigureProps {
  label: string;
  usedMin: number;
  limitMin: number | null;
}

function UsageFigure({
  label,
  usedMin,
  limitMin,
}: UsageFigureProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Text color="onSurfaceVariant" style={styles.figure}>
      {label} <Text variant="labelLarge">{usedMin}</Text>
      {limitMin === null
        ? t('apps.card.minutes')
        : t('apps.card.minutesOfLimit', {limitMin})}
    </Text>
  );
}

export function UsageFigures({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const rule = useAppSelector(state => selectRule(state, app.id));
  const todayMin = useAppSelector(state => selectTodayUsedMin(state, app.id));
  const sittingMin = useAppSelector(({sittings}) =>
    Math.floor((sittings[app.id]?.usedMs ?? 0) / MINUTE_MS),
  );
  const isLoading = useAppSelector(
    state => app.needsBackfill && state.permissions.usage,
  );

  if (!app.isInstalled) {
    return <Text color="onSurfaceVariant">{t('apps.card.limitsKept')}</Text>;
  }
  if (isLoading) {
    return (
      <View
        aria-label={t('apps.card.counting')}
        role="img"
        style={styles.loading}>
        <Skeleton width={112} height={12} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <UsageFigure
        label={t('apps.card.today')}
        usedMin={todayMin}
        limitMin={rule.dailyCapMin}
      />
      {rule.sittingLimitMin !== null && (
        <UsageFigure
          label={t('apps.card.sitting')}
          usedMin={sittingMin}
          limitMin={rule.sittingLimitMin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  // The minimum width aligns the second figure from card to card.
  figure: {minWidth: '47%', maxWidth: '100%'},
  loading: {paddingVertical: spacing.xs},
});
