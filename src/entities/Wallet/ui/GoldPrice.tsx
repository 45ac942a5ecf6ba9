import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, Text} from '../../../shared/ui';
import {Coin} from '../../../shared/ui/art';

export function GoldPrice({gold}: {gold: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.price}>
      <Coin size={18} />
      <Text
        variant="labelLarge"
        color="onRewardContainer"
        aria-label={t('rewards.gold', {gold})}>
        {gold}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  price: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
