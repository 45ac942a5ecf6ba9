import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useLayout} from '../hooks';
import {createStyleHook} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Moves under the title with large text, unless it is the mark of a checkable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  /** Draws a line above the row. */
  hasDivider?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Has its own horizontal padding, so it goes in a Card with `padding={0}`. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  hasDivider = false,
  isDestructive = false,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const isStacked =
    isLargeText && accessibilityProps['aria-checked'] === undefined;
  const content = (
    <>
      {hasDivider && (
        <View style={[styles.divider, icon && styles.dividerAfterIcon]} />
      )}
      {leading}
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'error' : 'onSurfaceVariant'}
        />
      )}
      <View style={styles.texts}>
        <Text variant="bodyLarge" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text color="onSurfaceVariant">{description}</Text>
        )}
        {isStacked && trailing && (
          <View style={styles.stackedTrailing}>{trailing}</View>
        )}
      </View>
      {!isStacked && trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={onPress}
      style={[styles.row, style]}
      {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.outlineVariant,
  },
  dividerAfterIcon: {left: 52},
  texts: {flex: 1},
  stackedTrailing: {alignItems: 'flex-start', marginTop: spacing.xs},
}));
