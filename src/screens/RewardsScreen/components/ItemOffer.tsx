import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeepItem} from '../../../entities/KeepItem';
import {getItemName} from '../../../entities/KeepItem/ui';
import {ItemAction} from '../../../features/Rewards';
import {spacing, Text, useDisplay, useLayout} from '../../../shared/ui';
import type {SectionProps} from '../types';
import {ItemCost} from './ItemCost';

/** In dp at font scale 1. With less room beside it, the button moves under the name. */
const MIN_NAME_WIDTH = 96;

/** An item's name, cost and button, filling the rest of a row. */
export function ItemOffer({
  item,
  onBuy,
}: SectionProps & {item: KeepItem}): ReactElement {
  const {fontScale} = useDisplay();
  const {isNarrow} = useLayout();
  const nameWidth = {
    flexBasis: isNarrow ? ('100%' as const) : MIN_NAME_WIDTH * fontScale,
  };

  return (
    <View style={styles.offer}>
      <View accessible style={[styles.texts, nameWidth]}>
        <Text variant="titleMedium">{getItemName(item)}</Text>
        <ItemCost item={item} />
      </View>
      <ItemAction item={item} onBuy={onBuy} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    // Android delivers no touch outside a parent, so the button's hit slop needs room.
    padding: spacing.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
});
