import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HALL_STAGES} from '../../../entities/KeepItem';
import {
  createStyleHook,
  Icon,
  MIN_TOUCH_TARGET,
  Text,
  Touchable,
} from '../../../shared/ui';

interface HallProgressProps {
  stageCount: number;
  isExpanded: boolean;
  /** Shows or hides the earlier stages. Undefined when there are none. */
  onToggle: (() => void) | undefined;
}

export function HallProgress({
  stageCount,
  isExpanded,
  onToggle,
}: HallProgressProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const progress = (
    <View style={styles.progress}>
      <Text variant="labelLarge">
        {t('rewards.hall.progress', {
          stageCount,
          totalCount: HALL_STAGES.length,
        })}
      </Text>
      <View style={styles.segments}>
        {HALL_STAGES.map(({stage}) => (
          <View
            key={stage}
            style={[styles.segment, stage <= stageCount && styles.restored]}
          />
        ))}
      </View>
    </View>
  );

  return onToggle ? (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
      {progress}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  ) : (
    <View style={styles.row}>{progress}</View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  progress: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  segments: {flexGrow: 1, flexBasis: 120, flexDirection: 'row', gap: 3},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  restored: {backgroundColor: colors.success},
}));
