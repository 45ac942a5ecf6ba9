import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, Icon} from '../../../shared/ui';
import {getMemorySymbol} from './memorySymbols';

/** The symbols of a memory quest, in order. */
export function SymbolSequence({
  sequence,
}: {
  sequence: readonly number[];
}): ReactElement {
  const styles = useStyles();
  const symbols = sequence.map(getMemorySymbol);
  return (
    <View
      accessible
      role="img"
      aria-label={symbols.map(({name}) => name).join(', ')}
      style={styles.row}>
      {symbols.map(({icon, color}, index) => (
        <View key={index} style={styles.tile}>
          <Icon name={icon} color={color} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
