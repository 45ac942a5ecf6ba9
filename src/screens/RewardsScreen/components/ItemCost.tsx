import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {KeepItem} from '../../../entities/KeepItem';
import {GoldPrice} from '../../../entities/Wallet/ui';
import {useAppSelector} from '../../../shared/hooks';
import {Text} from '../../../shared/ui';

/** The price, or "Owned" once it is paid. */
export function ItemCost({item}: {item: KeepItem}): ReactElement {
  const {t} = useTranslation();
  const isOwned = useAppSelector(({inventory}) =>
    inventory.ownedItemIds.includes(item.id),
  );
  return isOwned ? (
    <Text color="onSurfaceVariant">{t('rewards.owned')}</Text>
  ) : (
    <GoldPrice gold={item.cost} />
  );
}
