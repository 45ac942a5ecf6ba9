import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MENAGERIE_ITEMS} from '../../../entities/KeepItem';
import {getItemName, ItemTile} from '../../../entities/KeepItem/ui';
import {ItemAction} from '../../../features/Rewards';
import {Card, spacing, Text, useLayout} from '../../../shared/ui';
import type {SectionProps} from '../types';
import {ItemCost} from './ItemCost';

export function MenagerieSection({onBuy}: SectionProps): ReactElement {
  const {isLargeText, isWide} = useLayout();
  const hasTwoColumns = isWide || !isLargeText;

  return (
    <View style={[styles.list, hasTwoColumns && styles.twoColumns]}>
      {MENAGERIE_ITEMS.map(item => (
        <Card
          key={item.id}
          padding={spacing.sm}
          style={[styles.card, hasTwoColumns && styles.column]}>
          <ItemTile itemId={item.id} style={styles.tile} />
          <View accessible style={styles.texts}>
            <Text variant="titleMedium">{getItemName(item)}</Text>
            <ItemCost item={item} />
          </View>
          <ItemAction item={item} onBuy={onBuy} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  twoColumns: {flexDirection: 'row'},
  column: {flex: 1},
  card: {gap: spacing.sm},
  tile: {height: 156},
  texts: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
