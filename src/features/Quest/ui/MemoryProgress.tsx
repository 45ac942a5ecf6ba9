import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, Text} from '../../../shared/ui';

interface MemoryProgressProps {
  completedCount: number;
  totalCount: number;
}

export function MemoryProgress({
  completedCount,
  totalCount,
}: MemoryProgressProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({length: totalCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < completedCount && styles.completedDot]}
        />
      ))}
      <Text variant="labelLarge" color="onSurfaceVariant">
        {t('quest.memory.progress', {completedCount, totalCount})}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.outline,
  },
  completedDot: {borderColor: colors.reward, backgroundColor: colors.reward},
}));
