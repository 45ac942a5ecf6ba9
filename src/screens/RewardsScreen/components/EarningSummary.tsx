import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AWAY_MS_PER_GOLD,
  EARNING_END_HOUR,
  EARNING_START_HOUR,
  selectGoldEarnedToday,
} from '../../../entities/Wallet';
import {useEarningHours} from '../../../entities/Wallet/ui';
import {selectWatchedApps} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {formatDuration, HOUR_MS} from '../../../shared/lib/time';
import {Button, Card, ProgressRing, spacing, Text} from '../../../shared/ui';
import {Coin} from '../../../shared/ui/art';

/** What a whole day away earns. It fills the ring. */
const FULL_DAY_GOLD =
  ((EARNING_END_HOUR - EARNING_START_HOUR) * HOUR_MS) / AWAY_MS_PER_GOLD;

function useEarningTerms(): {duration: string; start: string; end: string} {
  return {duration: formatDuration(AWAY_MS_PER_GOLD), ...useEarningHours()};
}

function NoWatchedAppsCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<{Apps: undefined}>>();
  const terms = useEarningTerms();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Coin size={40} />
        <View style={styles.texts}>
          <Text role="heading" variant="titleMedium">
            {t('rewards.earning.noAppsTitle')}
          </Text>
          <Text color="onSurfaceVariant">
            {t('rewards.earning.noAppsMessage', terms)}
          </Text>
        </View>
      </View>
      <Button
        size="compact"
        variant="tonal"
        label={t('rewards.earning.openApps')}
        onPress={() => navigation.navigate('Apps')}
      />
    </Card>
  );
}

function GoldTodayRow(): ReactElement {
  const {t} = useTranslation();
  const terms = useEarningTerms();
  const gold = useAppSelector(selectGoldEarnedToday);
  const hasUsageAccess = useAppSelector(state => state.permissions.usage);

  return (
    <View accessible style={styles.row}>
      <ProgressRing
        size={40}
        strokeWidth={4}
        color="reward"
        progress={gold / FULL_DAY_GOLD}>
        <Coin size={24} />
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="labelLarge">{t('rewards.earning.today', {gold})}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {hasUsageAccess
            ? t('rewards.earning.rate', terms)
            : t('rewards.earning.paused')}
        </Text>
      </View>
    </View>
  );
}

export function EarningSummary(): ReactElement {
  const hasWatchedApps = useAppSelector(
    state => selectWatchedApps(state).length > 0,
  );
  return hasWatchedApps ? <GoldTodayRow /> : <NoWatchedAppsCard />;
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});
