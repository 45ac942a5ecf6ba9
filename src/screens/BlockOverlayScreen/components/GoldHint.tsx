import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EARNING_END_HOUR, EARNING_START_HOUR} from '../../../entities/Wallet';
import {useEarningHours} from '../../../entities/Wallet/ui';
import {useAppSelector} from '../../../shared/hooks';
import {getStartOfDay, HOUR_MS} from '../../../shared/lib/time';
import {spacing, Text} from '../../../shared/ui';
import {Coin} from '../../../shared/ui/art';

export function GoldHint(): ReactElement {
  const {t} = useTranslation();
  const {start} = useEarningHours();
  const isEarningNow = useAppSelector(({time: {localTime}}) => {
    const hour = (localTime - getStartOfDay(localTime)) / HOUR_MS;
    return hour >= EARNING_START_HOUR && hour < EARNING_END_HOUR;
  });

  return (
    <View style={styles.row}>
      <Coin size={20} />
      <Text variant="labelLarge" color="onRewardContainer" style={styles.hint}>
        {isEarningNow
          ? t('overlay.locked.gold')
          : t('overlay.locked.goldLater', {time: start})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hint: {flexShrink: 1},
});
