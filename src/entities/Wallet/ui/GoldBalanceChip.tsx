import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {HeaderChip, Text} from '../../../shared/ui';
import {Coin} from '../../../shared/ui/art';

interface GoldBalanceChipProps {
  /** Drawn instead of the balance during an animation. Screen readers always get the balance. */
  displayedGold?: number;
}

export function GoldBalanceChip({
  displayedGold,
}: GoldBalanceChipProps): ReactElement {
  const {t} = useTranslation();
  const gold = useAppSelector(state => state.wallet.gold);

  return (
    <HeaderChip
      aria-label={t('rewards.balance', {gold})}
      leading={<Coin size={28} />}>
      <Text variant="titleMedium" color="onRewardContainer">
        {displayedGold ?? gold}
      </Text>
    </HeaderChip>
  );
}
