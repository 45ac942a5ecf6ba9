import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../../shared/hooks';
import {HeaderChip, spacing, Text} from '../../../shared/ui';
import {Coin} from '../../../shared/ui/art';
import {selectGoldEarnedToday} from '../model/wallet';

export function GoldTodayChip(): ReactElement {
  const {t} = useTranslation();
  const gold = useAppSelector(selectGoldEarnedToday);

  return (
    <HeaderChip
      aria-label={t('rewards.todayChip.label', {gold})}
      leading={<Coin size={28} />}>
      <View style={styles.labels}>
        <Text variant="titleMedium" color="onRewardContainer">
          {t('rewards.todayChip.amount', {gold})}
        </Text>
        <Text variant="labelLarge">{t('rewards.todayChip.suffix')}</Text>
      </View>
    </HeaderChip>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs},
});
