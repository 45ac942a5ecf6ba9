import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../theme';

/** Replaces the library's handle, which screen readers announce as a slider. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  area: {alignItems: 'center', paddingVertical: spacing.md},
  indicator: {
    width: 32,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
}));
