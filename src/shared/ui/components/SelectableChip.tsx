import type {ReactElement} from 'react';
import {
  createStyleHook,
  MIN_TOUCH_TARGET,
  tones,
  useAppTheme,
  type Tone,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface SelectableChipProps extends Omit<
  TouchableProps,
  'children' | 'role'
> {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  tone?: Tone;
  icon?: IconName;
}

/**
 * A circle for a short label and a pill for a longer one. Not Paper's Chip, which cannot report a
 * checked state, so screen readers would announce every radio and checkbox as unchecked.
 */
export function SelectableChip({
  label,
  isSelected,
  role = 'radio',
  tone = 'primary',
  icon,
  style,
  ...touchableProps
}: SelectableChipProps): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {accent, onAccent} = tones[tone];
  const foreground = isSelected ? onAccent : 'onSurface';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      rippleColor={foreground}
      style={[
        styles.chip,
        icon && styles.withIcon,
        role === 'checkbox' ? styles.outlined : styles.filled,
        isSelected && {
          backgroundColor: colors[accent],
          borderColor: colors[accent],
        },
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="labelLarge" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  withIcon: {paddingHorizontal: spacing.md},
  filled: {backgroundColor: colors.surfaceVariant},
  outlined: {borderWidth: 1, borderColor: colors.outline},
}));
