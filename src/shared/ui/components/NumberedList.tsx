import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {Text} from './Text';

/** Instructions to follow in order. */
export function NumberedList({
  items,
}: {
  items: readonly string[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible role="listitem" style={styles.item}>
          <View style={styles.marker}>
            <Text
              variant="labelMedium"
              color="onPrimaryContainer"
              maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  list: {gap: spacing.md},
  item: {flexDirection: 'row', gap: spacing.md},
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  text: {flex: 1, paddingTop: 2},
}));
