import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';
import {createStyleHook, useAppTheme} from '../theme';
import {getButtonColors, type ButtonVariant} from './buttonColors';
import {Icon, type IconName} from './Icon';

interface InlineButtonProps {
  /** Never wraps, so it must fit one line at 200% text. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A compact action at the end of a row or a header. */
export function InlineButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  'aria-label': accessibilityLabel,
  style,
}: InlineButtonProps): ReactElement {
  const {colors, spacing} = useAppTheme();
  const styles = useStyles();
  const {background, foreground} = getButtonColors(variant, disabled);
  const renderIcon = (): ReactElement | undefined =>
    icon && <Icon name={icon} size={18} color={foreground} />;

  return (
    <PaperButton
      compact
      mode={background ? 'contained' : 'text'}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      icon={icon && renderIcon}
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.button, style]}
      contentStyle={background ? styles.filledContent : styles.textContent}
      labelStyle={styles.label}>
      {label}
    </PaperButton>
  );
}

const useStyles = createStyleHook(({spacing, radii, typography}) => ({
  button: {maxWidth: '100%', borderRadius: radii.panel},
  filledContent: {minWidth: 72, paddingHorizontal: spacing.sm},
  textContent: {paddingHorizontal: spacing.xs},
  label: {...typography.labelLarge, flexShrink: 1},
}));
