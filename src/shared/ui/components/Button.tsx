import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, useAppTheme} from '../theme';
import {getButtonColors, type ButtonVariant} from './buttonColors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'rippleColor'
> {
  label: string;
  /** A second line that says what follows from the press. */
  caption?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
}

/**
 * For a label that may wrap, or has a caption. It is built on Paper's ripple, because Paper's
 * Button always truncates to one line. A label of a word or two takes `InlineButton`.
 */
export function Button({
  label,
  caption,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors, spacing} = useAppTheme();
  const styles = useStyles();
  const {background, foreground} = getButtonColors(variant, disabled);
  const isCompact = size === 'compact';

  return (
    <Touchable
      disabled={disabled}
      hitSlop={isCompact ? spacing.xs : undefined}
      rippleColor={foreground}
      style={[
        styles.button,
        background ? {backgroundColor: colors[background]} : styles.textOnly,
        isCompact && styles.compact,
        isCompact && background && styles.compactFilled,
        caption !== undefined && styles.twoLine,
        style,
      ]}
      {...touchableProps}>
      {icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />
      )}
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'labelLarge' : 'titleSmall'}
          color={foreground}
          align="center">
          {label}
        </Text>
        {caption !== undefined && (
          <Text
            variant="bodySmall"
            color={variant === 'neutral' ? 'onSurfaceVariant' : foreground}
            align="center">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({spacing, radii}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    // Half the minimum height: a pill on one line, and no clipped corners on several.
    borderRadius: radii.panel,
  },
  textOnly: {minHeight: 48, paddingHorizontal: spacing.md},
  compact: {minHeight: 40, gap: 6},
  compactFilled: {minWidth: 72, paddingHorizontal: spacing.lg},
  twoLine: {
    minHeight: 64,
    paddingHorizontal: spacing.md,
    borderRadius: radii.twoLineButton,
  },
  labels: {flexShrink: 1},
}));
