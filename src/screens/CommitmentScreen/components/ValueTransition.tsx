import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, spacing} from '../../../shared/ui';

interface ValueTransitionProps {
  from: string;
  to: string;
  /** Sets the values one above the other in body text, for lists of curfews. */
  isStacked: boolean;
}

export function ValueTransition({
  from,
  to,
  isStacked,
}: ValueTransitionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('commitment.pending.transition', {from, to})}
      style={isStacked ? styles.column : styles.wrappingRow}>
      <Text
        variant={isStacked ? 'bodyMedium' : 'titleLarge'}
        color="onSurfaceVariant"
        style={styles.value}>
        {from}
      </Text>
      <View style={styles.row}>
        <Icon name="arrow-right" size={20} />
        <Text
          variant={isStacked ? 'titleSmall' : 'titleLarge'}
          style={styles.value}>
          {to}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.xs},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  value: {flexShrink: 1},
});
