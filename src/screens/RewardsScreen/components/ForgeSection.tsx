import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FORGE_ITEMS} from '../../../entities/KeepItem';
import {ItemTile} from '../../../entities/KeepItem/ui';
import {Card, spacing} from '../../../shared/ui';
import type {SectionProps} from '../types';
import {ItemOffer} from './ItemOffer';

export function ForgeSection({onBuy}: SectionProps): ReactElement {
  return (
    <View style={styles.list}>
      {FORGE_ITEMS.map(item => (
        <Card key={item.id} padding={spacing.sm} style={styles.card}>
          <ItemTile itemId={item.id} style={styles.tile} />
          <ItemOffer item={item} onBuy={onBuy} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  tile: {width: 68, minHeight: 68, alignSelf: 'stretch'},
});
