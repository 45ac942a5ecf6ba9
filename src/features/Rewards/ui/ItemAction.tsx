import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectItemStatus, type KeepItem} from '../../../entities/KeepItem';
import {getItemName} from '../../../entities/KeepItem/ui';
import {useAppDispatch, useAppSelector, useDevice} from '../../../shared/hooks';
import {
  Button,
  createStyleHook,
  Icon,
  InlineButton,
  Text,
} from '../../../shared/ui';
import {equipItem} from '../model';

interface ItemActionProps {
  /** An arm, a pet or the next hall stage. */
  item: KeepItem;
  onBuy: (item: KeepItem) => void;
}

function EquippedBadge({item}: {item: KeepItem}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t('rewards.actions.equippedLabel', {item: getItemName(item)})}
      style={styles.badge}>
      <Icon name="check" size={18} color="onSuccessContainer" />
      <Text variant="labelLarge" color="onSuccessContainer">
        {t('rewards.actions.equipped')}
      </Text>
    </View>
  );
}

function EquipButton({item}: {item: KeepItem}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useDevice();

  async function handlePress(): Promise<void> {
    if ((await dispatch(equipItem(item.id))) === 'applied') {
      haptics.triggerFeedback('selection');
    }
  }

  return (
    <InlineButton
      variant="tonal"
      label={t('rewards.actions.equip')}
      aria-label={t('rewards.actions.equipLabel', {item: getItemName(item)})}
      onPress={handlePress}
    />
  );
}

function BuyButton({item, onBuy}: ItemActionProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const missingGold = useAppSelector(({wallet}) =>
    Math.max(0, item.cost - wallet.gold),
  );
  const isAffordable = missingGold === 0;
  const action = isAffordable ? 'buy' : 'need';
  const values = {
    item: getItemName(item),
    gold: isAffordable ? item.cost : missingGold,
  };

  return (
    <Button
      size="compact"
      variant="reward"
      disabled={!isAffordable}
      label={t(`rewards.actions.${action}`, values)}
      aria-label={t(`rewards.actions.${action}Label`, values)}
      onPress={() => onBuy(item)}
      style={styles.buyButton}
    />
  );
}

export function ItemAction({item, onBuy}: ItemActionProps): ReactElement {
  const status = useAppSelector(state => selectItemStatus(state, item));
  switch (status) {
    case 'equipped':
      return <EquippedBadge item={item} />;
    case 'owned':
      return <EquipButton item={item} />;
    default:
      return <BuyButton item={item} onBuy={onBuy} />;
  }
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  buyButton: {minWidth: 80, paddingHorizontal: spacing.md},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.successContainer,
  },
}));
