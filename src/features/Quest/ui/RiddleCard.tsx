import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, Text, useLayout} from '../../../shared/ui';

/** Below this window height, a keyboard leaves room only for the compact card. */
const MIN_REGULAR_HEIGHT = 760;

export function RiddleCard({question}: {question: string}): ReactElement {
  const styles = useStyles();
  const {height, isLargeText} = useLayout();
  const isCompact = height < MIN_REGULAR_HEIGHT || isLargeText;

  return (
    <View style={styles.card}>
      <View style={[styles.frame, isCompact && styles.compactFrame]}>
        <Text
          variant={isCompact ? 'titleMedium' : 'titleLarge'}
          color="onParchment"
          align="center">
          {question}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  card: {
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.parchment,
  },
  frame: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.parchmentOutline,
  },
  compactFrame: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
}));
