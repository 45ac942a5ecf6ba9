import type {ReactElement} from 'react';
import {Chip} from 'react-native-paper';
import {createStyleHook, useAppTheme} from '../theme';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A picture of 24 dp. */
  leading?: ReactElement;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  leading,
}: FilterChipProps): ReactElement {
  const {colors, spacing} = useAppTheme();
  const styles = useStyles();

  return (
    <Chip
      mode="outlined"
      avatar={leading}
      selected={isSelected}
      showSelectedCheck={false}
      selectedColor={isSelected ? colors.onPrimaryContainer : colors.onSurface}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
      textStyle={styles.label}>
      {label}
    </Chip>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  chip: {
    maxWidth: 240,
    borderRadius: radii.field,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: {marginVertical: 9},
}));
