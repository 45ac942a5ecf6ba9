import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyleHook, darkColors, DarkTheme, spacing} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface HeaderChipProps extends AccessibilityProps {
  label?: string;
  icon?: IconName;
  /** A picture of 28 dp, such as an app icon or the coin. */
  leading?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Follows the label. */
  children?: ReactNode;
}

/** A dark pill that stays readable over art. */
export function HeaderChip({
  label,
  icon,
  leading,
  onPress,
  style,
  children,
  ...accessibilityProps
}: HeaderChipProps): ReactElement {
  const styles = useStyles();
  const chipStyle = [
    styles.chip,
    leading !== undefined && styles.withLeading,
    style,
  ];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={18} color="onSurface" />}
      {label !== undefined && (
        <Text variant="labelLarge" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </>
  );

  return (
    <DarkTheme>
      {onPress ? (
        <Touchable
          onPress={onPress}
          hitSlop={spacing.xs}
          style={chipStyle}
          {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={chipStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
    </DarkTheme>
  );
}

const useStyles = createStyleHook(({radii}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: darkColors.outlineVariant,
    backgroundColor: darkColors.surface,
  },
  withLeading: {paddingLeft: 5, gap: spacing.sm},
  label: {flexShrink: 1},
}));
